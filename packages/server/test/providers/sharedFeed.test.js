// A shared feed over the real client and a loopback provider.
import { MINUTE, SECOND } from '@sydney-transit/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { openProviders } from '../../src/services/providers/providers';
import { TEST_KEY, openFakeProvider } from '../support/fakeProvider';
import { openApi, testContext } from '../support/testApi';

const closers = [];
afterEach(async () => {
  for (const close of closers.splice(0)) await close();
});

async function openFeed() {
  const fake = await openFakeProvider();
  const context = testContext({ env: fake.env });
  const providers = await openProviders(context);
  closers.push(providers.close, fake.close);
  const { clock, logged } = context;
  const serve = (edition, madeAt = clock.now()) =>
    fake.answer('/feed', JSON.stringify({ edition, madeAt }));
  const feedAt = path =>
    providers.tfnsw.feed({
      name: path.slice(1),
      path,
      refreshMs: 15 * SECOND,
      maxAgeMs: MINUTE,
      priority: 'high',
      decode: bytes => JSON.parse(Buffer.from(bytes)),
      producedAt: value => value.madeAt,
    });
  serve(1);
  return {
    fake,
    providers,
    clock,
    logged,
    serve,
    feedAt,
    feed: feedAt('/feed'),
  };
}

const never = () => new Promise(() => {});

test('many readers share one call, made with the key and only on demand', async () => {
  const { fake, feed, clock } = await openFeed();
  expect(feed.peek()).toBeNull();
  const copies = await Promise.all(
    Array.from({ length: 200 }, () => feed.read())
  );
  expect(new Set(copies.map(copy => copy.value)).size).toBe(1);
  expect(copies[0]).toMatchObject({ fetchedAt: clock.now(), isLive: true });
  expect(fake.calls.map(call => call.headers.authorization)).toEqual([
    `apikey ${TEST_KEY}`,
  ]);
});

test('a live copy is given at once while the next is fetched', async () => {
  const { feed, clock, serve } = await openFeed();
  await feed.read();
  clock.advance(15 * SECOND);
  serve(2);
  expect((await feed.read()).value.edition).toBe(1);
  await expect.poll(() => feed.peek().value.edition).toBe(2);
});

test('a copy that lay unused is replaced before the next read returns', async () => {
  const { feed, clock, serve } = await openFeed();
  await feed.read();
  clock.advance(45 * SECOND);
  serve(2);
  expect((await feed.read()).value.edition).toBe(2);
});

test('an expired copy is replaced before the next read returns', async () => {
  const { feed, providers, serve } = await openFeed();
  await feed.read();
  serve(2);
  providers.tfnsw.expireCopies();
  expect((await feed.read()).value.edition).toBe(2);
});

test('a provider that never answers holds up neither the first read nor later ones', async () => {
  const { fake, feed } = await openFeed();
  fake.answer('/feed', never);
  expect(await feed.read()).toBeNull();
  const nextTick = new Promise(resolve => setImmediate(resolve, 'waited'));
  expect(await Promise.race([feed.read(), nextTick])).toBeNull();
  expect(fake.calls).toHaveLength(1);
});

describe.each([
  [
    '401',
    { status: 401, body: TEST_KEY },
    'answered 401 (the key was refused)',
  ],
  [
    '403',
    { status: 403, headers: { 'X-Error-Detail': 'Account Over Rate Limit' } },
    'answered 403 (over the rate limit)',
  ],
  ['429', { status: 429 }, 'answered 429 (over the rate limit)'],
  ['503', { status: 503 }, 'answered 503'],
  ['garbage', TEST_KEY, 'could not be read'],
  ['a frozen feed', '{"edition":1,"madeAt":0}', 'stopped updating'],
  [
    'an oversized answer',
    { headers: { 'Content-Length': 2 ** 30 }, body: 'x' },
    'over 64 MB',
  ],
])('after %s', (_name, answer, failure) => {
  test('the copy is not live, retries grow further apart, and it recovers', async () => {
    const { fake, feed, providers, clock, logged, serve } = await openFeed();
    await feed.read();
    fake.answer('/feed', answer);
    clock.advance(2 * MINUTE);
    const triedAt = [];
    for (let second = 0; second < 100; second += 5) {
      const before = fake.calls.length;
      expect(await feed.read()).toMatchObject({
        value: { edition: 1 },
        isLive: false,
      });
      if (fake.calls.length > before) triedAt.push(second);
      clock.advance(5 * SECOND);
    }
    expect(triedAt).toEqual([0, 15, 45, 85]);
    expect(providers.health().feeds.feed.failure).toContain(failure);
    expect(logged).toHaveLength(1);
    expect(JSON.stringify([logged, providers.health()])).not.toContain(
      TEST_KEY
    );

    clock.advance(25 * SECOND);
    serve(2);
    expect(await feed.read()).toMatchObject({
      value: { edition: 2 },
      isLive: true,
    });
  });
});

test('a spent quota stops calls for every feed for a while', async () => {
  const { fake, feed, feedAt, clock } = await openFeed();
  fake.answer('/other', {
    status: 403,
    headers: { 'X-Error-Detail': 'Account Over Quota Limit' },
  });
  await feedAt('/other').read();
  expect(await feed.read()).toBeNull();
  expect(fake.callsTo('/feed')).toHaveLength(0);
  clock.advance(40 * SECOND);
  expect((await feed.read()).value.edition).toBe(1);
});

test('however long an outage, the next try is under a minute away', async () => {
  const { fake, feed, clock, serve } = await openFeed();
  fake.answer('/feed', { status: 503 });
  for (let tries = 0; tries < 9; tries++) {
    await feed.read();
    await expect
      .poll(() => feed.read().then(() => fake.calls.length))
      .toBe(tries + 1);
    clock.advance(40 * SECOND);
  }
  serve(2);
  await expect.poll(async () => (await feed.read())?.value.edition).toBe(2);
});

test('after the clock is set back, the copy is not called live until it is fetched again', async () => {
  const { feed, clock, serve } = await openFeed();
  await feed.read();
  clock.advance(-60 * MINUTE);
  expect(feed.peek().isLive).toBe(false);
  expect(feed.health().ageSeconds).toBeNull();
  serve(2);
  expect(await feed.read()).toMatchObject({
    value: { edition: 2 },
    isLive: true,
  });
});

test('Retry-After is obeyed', async () => {
  const { fake, feed, clock } = await openFeed();
  fake.answer('/feed', { status: 503, headers: { 'Retry-After': 600 } });
  await feed.read();
  clock.advance(599 * SECOND);
  await feed.read();
  expect(fake.calls).toHaveLength(1);
});

test('a redirect carries the key within the provider, and never to another server', async () => {
  const { fake, feed } = await openFeed();
  const elsewhere = await openFakeProvider({ '/file': '{"edition":7}' });
  closers.push(elsewhere.close);
  const to = location => ({ status: 302, headers: { location } });
  fake.answer('/feed', to('/moved'));
  fake.answer('/moved', to(`${elsewhere.url}/file`));
  expect((await feed.read()).value.edition).toBe(7);
  expect(fake.callsTo('/moved')[0].headers.authorization).toContain(TEST_KEY);
  expect(JSON.stringify(elsewhere.calls)).not.toContain(TEST_KEY);
});

test("/health gives each feed's age and a quota count that outlives a restart", async () => {
  const fake = await openFakeProvider({
    '/v1/carpark/full-list': { status: 503 },
  });
  const first = await openApi({ env: fake.env });
  await first.get('/parking');
  const before = (await first.get('/health')).body.data;
  await first.close();
  expect(before.feeds.carParks).toEqual({
    ageSeconds: null,
    isLive: false,
    failure: 'the provider answered 503',
  });
  const second = await openApi({ env: fake.env, dataDir: first.dataDir });
  closers.push(second.close, fake.close);
  const { quota } = (await second.get('/health')).body.data;
  expect(quota).toMatchObject({
    limit: 60_000,
    resetsAt: '2027-01-13T13:00:00.000Z',
  });
  expect(quota.used).toBeGreaterThanOrEqual(1);
});
