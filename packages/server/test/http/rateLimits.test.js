// The limits on calls by one install and from one address.
import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import { expect, onTestFinished, test } from 'vitest';
import { RateLimits, networkOf } from '../../src/middleware/rateLimits';
import { openApi, testContext } from '../support/testApi';

const CARRIER = '203.0.113.7';

function limitsOf(perInstall) {
  const context = testContext({
    env: { RATE_LIMIT_PER_MINUTE: `${perInstall}` },
  });
  const { clock } = context;
  const limits = new RateLimits(context);
  /** How many of `count` calls are admitted. */
  async function admitted(count, installOf, addressOf = () => CARRIER) {
    let total = 0;
    for (let i = 0; i < count; i++) {
      const outcome = await limits.admit(installOf(i), networkOf(addressOf(i)));
      if (!outcome.status) total++;
    }
    return total;
  }
  return { clock, admitted };
}

const madeUp = () => randomUUID();
const oneOf = phones => i => `phone ${i % phones}`;

test("one install's flood uses up none of its neighbours' allowance", async () => {
  const { admitted } = limitsOf(300);
  expect(await admitted(40_000, () => 'greedy')).toBe(300);
  expect(await admitted(2000, oneOf(200))).toBe(2000);
});

test("2,000 phones that open the app on one carrier's address are all served", async () => {
  const { admitted } = limitsOf(300);
  expect(await admitted(2000 * 15, oneOf(2000))).toBe(30_000);
});

test('made-up ids are capped each minute, and phones in use carry on', async () => {
  const { admitted, clock } = limitsOf(10);
  expect(await admitted(100, oneOf(100))).toBe(100);
  for (let minute = 1; minute <= 3; minute++) {
    clock.advance(MINUTE);
    expect(await admitted(2000, madeUp)).toBe(1000);
    expect(await admitted(900, oneOf(100))).toBe(900);
    expect(await admitted(1, madeUp, () => '203.0.113.8')).toBe(1);
  }
});

test('a pool of reused ids is capped too', async () => {
  const { admitted, clock } = limitsOf(10);
  expect(await admitted(3000, oneOf(500))).toBe(1000);
  clock.advance(MINUTE);
  expect(await admitted(3000, oneOf(500))).toBe(1000);
});

test('an IPv6 network is one address, and mapped IPv4 addresses are many', async () => {
  const { admitted } = limitsOf(1);
  expect(await admitted(150, madeUp, i => `2001:db8:0:1::${i}`)).toBe(100);
  expect(await admitted(150, madeUp, i => `::ffff:198.51.100.${i}`)).toBe(150);
});

test('a clock that is set back locks nobody out', async () => {
  const { admitted, clock } = limitsOf(1);
  expect(await admitted(2, oneOf(1))).toBe(1);
  clock.advance(-60 * MINUTE);
  expect(await admitted(2, oneOf(1))).toBe(1);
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
  ['ignored with no proxy', '0', i => `198.51.100.${i}`, 100],
  ['followed behind a proxy', '1', i => `198.51.100.${i}`, 102],
  [
    "ignored before the proxy's entry",
    '1',
    i => `198.51.100.${i}, ${CARRIER}`,
    100,
  ],
])('X-Forwarded-For is %s', async (_, TRUSTED_PROXIES, forwarded, expected) => {
  const api = await limitedApi({ TRUSTED_PROXIES });
  let admitted = 0;
  for (let i = 0; i < 102; i++) {
    const headers = {
      'X-Install-Id': madeUp(),
      'X-Forwarded-For': forwarded(i),
    };
    if ((await api.get('/places?near=-33.87,151.2').set(headers)).ok)
      admitted++;
  }
  expect(admitted).toBe(expected);
});
