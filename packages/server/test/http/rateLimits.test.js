// The limits on calls by one install and from one address.
import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import { expect, onTestFinished, test } from 'vitest';
import { RateLimits } from '../../src/middleware/rateLimits';
import { openApi, testClock } from '../support/testApi';

const CARRIER = '203.0.113.7';

function limitsOf(perInstall) {
  const clock = testClock();
  const limits = new RateLimits(perInstall, clock);
  /** How many of `count` calls are admitted. */
  const admitted = (count, installOf, addressOf = () => CARRIER) =>
    Array.from({ length: count }, (_, i) =>
      limits.admit(installOf(i), addressOf(i))
    ).filter(refusal => !refusal).length;
  return { clock, admitted };
}

const madeUp = () => randomUUID();
const oneOf = phones => i => `phone ${i % phones}`;

test("one install's flood uses up none of its neighbours' allowance", () => {
  const { admitted } = limitsOf(300);
  expect(admitted(10_000, () => 'greedy')).toBe(300);
  expect(admitted(2000, oneOf(200))).toBe(2000);
});

test('made-up ids are capped each minute, and phones in use carry on', () => {
  const { admitted, clock } = limitsOf(300);
  expect(admitted(500, oneOf(500))).toBe(500);
  for (let minute = 1; minute <= 3; minute++) {
    clock.advance(MINUTE);
    expect(admitted(10_000, madeUp)).toBe(3000);
    expect(admitted(5000, oneOf(500))).toBe(5000);
    expect(admitted(1, madeUp, () => '203.0.113.8')).toBe(1);
  }
});

test('a pool of reused ids is capped too', () => {
  const { admitted, clock } = limitsOf(10);
  expect(admitted(1000, oneOf(50))).toBe(100);
  clock.advance(MINUTE);
  expect(admitted(1000, oneOf(50))).toBe(200);
});

test('an IPv6 network is one address, and mapped IPv4 addresses are many', () => {
  const { admitted } = limitsOf(1);
  expect(admitted(50, madeUp, i => `2001:db8:0:1::${i}`)).toBe(10);
  expect(admitted(50, madeUp, i => `::ffff:198.51.100.${i}`)).toBe(50);
});

test('a clock that is set back locks nobody out', () => {
  const { admitted, clock } = limitsOf(1);
  expect(admitted(2, oneOf(1))).toBe(1);
  clock.advance(-60 * MINUTE);
  expect(admitted(2, oneOf(1))).toBe(1);
});

async function limitedApi(env) {
  const api = await openApi({ env: { RATE_LIMIT_PER_MINUTE: '1', ...env } });
  onTestFinished(api.close);
  return api;
}

test('a refusal says when to call again', async () => {
  const api = await limitedApi();
  await api.get('/loading-zones').expect(200);
  api.clock.advance(45 * SECOND);
  await api
    .get('/places?q=pitt')
    .set('X-Install-Id', api.installId.toUpperCase())
    .expect('Retry-After', '15')
    .expect(429, {
      error: {
        code: 'rate_limited',
        message: 'Over the limit of 1 calls a minute for one install',
      },
    });
  await api.get('/health').expect(200);
  api.clock.advance(15 * SECOND);
  await api.get('/loading-zones').expect(200);
});

test.each([
  ['ignored with no proxy', '0', i => `198.51.100.${i}`, 10],
  ['followed behind a proxy', '1', i => `198.51.100.${i}`, 12],
  [
    "ignored before the proxy's entry",
    '1',
    i => `198.51.100.${i}, ${CARRIER}`,
    10,
  ],
])('X-Forwarded-For is %s', async (_, TRUSTED_PROXIES, forwarded, expected) => {
  const api = await limitedApi({ TRUSTED_PROXIES });
  let admitted = 0;
  for (let i = 0; i < 12; i++) {
    const headers = {
      'X-Install-Id': madeUp(),
      'X-Forwarded-For': forwarded(i),
    };
    if ((await api.get('/places?q=pitt').set(headers)).ok) admitted++;
  }
  expect(admitted).toBe(expected);
});
