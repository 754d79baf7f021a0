// What is shared behaves alike in the data folder and in Redis.
import { HOUR, MINUTE } from '@sydney-transit/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newsFor, recordReading } from '../../src/services/alerts/alertLog';
import { FileRelayStore } from '../../src/services/alerts/fileRelayStore';
import { RedisRelayStore } from '../../src/services/alerts/redisRelayStore';
import { hashOf } from '../../src/services/alerts/registrations';
import { openCounters } from '../../src/services/counters';
import { copiesOver } from '../../src/services/providers/feedCopies';
import { openFileQuota } from '../../src/services/providers/fileQuota';
import { openRedisQuota } from '../../src/services/providers/redisQuota';
import { connectRedis } from '../../src/services/redis';
import { startRedis } from '../support/redisServer';
import { testContext } from '../support/testApi';

const closed = thing => (onTestFinished(() => thing.close()), thing);

async function embedded() {
  const { dataDir, clock } = testContext();
  return {
    clock,
    quota: () => closed(openFileQuota(dataDir, clock)),
    store: () => closed(new FileRelayStore(dataDir, clock)),
  };
}

async function inRedis() {
  const { clock } = testContext();
  const redis = await connectRedis((await startRedis()).url);
  onTestFinished(() => redis.disconnect());
  return {
    clock,
    redis,
    quota: () => closed(openRedisQuota(redis, clock)),
    store: () => closed(new RedisRelayStore(redis, clock)),
  };
}

const follow = lineId => ({ lineId, afterEntry: 0, followedAt: 0 });
const registration = (lastUsedDay, ...lineIds) => ({
  tokenHash: hashOf('token'),
  tokenUsed: false,
  lastUsedDay,
  follows: lineIds.map(follow),
});
const draft = (id, severity = 'info') => ({
  keys: [`key of ${id}`],
  summary: { id, severity, lines: ['T1'] },
  occurrences: [{ periods: [{ from: 0, to: Infinity }], subjects: [] }],
});

describe.each([
  ['embedded', embedded],
  ['in Redis', inRedis],
])('%s', (_where, open) => {
  test("two users of the key share the day's calls, until both midnights have passed", async () => {
    const { quota, clock } = await open();
    const [one, other] = [quota(), quota()];
    const allButTwo = 59_998;
    expect(await one.take(allButTwo)).toBe(0);
    expect(await other.take(allButTwo)).toBe(0);
    expect(await one.take(allButTwo)).toBe('spent');
    expect(one.days().map(day => day.used)).toEqual([2, 2]);
    clock.set('2027-01-14T00:30:00+11:00');
    expect(await other.take(allButTwo)).toBe('spent');
    clock.set('2027-01-14T01:00:00+11:00');
    expect(await other.take(allButTwo)).toBe(0);
  });

  test('they share the five calls of a burst too', async () => {
    const { quota } = await open();
    const quotas = [quota(), quota()];
    const waits = await Promise.all(
      Array.from({ length: 7 }, (_, i) => quotas[i % 2].take(0))
    );
    expect(waits.filter(ms => ms === 0)).toHaveLength(5);
    expect(Math.max(...waits)).toBeLessThanOrEqual(1250);
  });

  test('counts add up by key', async () => {
    const counters = openCounters('test', MINUTE, (await open()).redis);
    await counters.penalty('a', 3);
    await counters.reward('a');
    expect((await counters.get('a')).consumedPoints).toBe(2);
    expect(await counters.get('b')).toBeNull();
  });

  test("a provider's answer and its failure both come back as outcomes", async () => {
    const copies = copiesOver((await open()).redis);
    const call = fetch => ({ fetch, standsForMs: () => HOUR });
    const good = await copies(
      'good',
      call(async () => Uint8Array.of(7))
    );
    expect([...good.bytes]).toEqual([7]);
    const bad = await copies(
      'bad',
      call(() => Promise.reject(Error('503')))
    );
    expect(bad.failure.message).toBe('503');
  });

  test('registrations are replaced, counted, removed and dropped when unused', async () => {
    const store = (await open()).store();
    const [a, b, c] = ['a', 'b', 'c'].map(hashOf);
    await store.put(a, registration(100, 'T1', 'T2', 'T3'));
    await store.put(a, registration(100, 'T1', 'T4'));
    await store.put(b, registration(100, 'T1'));
    await store.put(c, registration(100));
    expect(await store.size()).toBe(6);
    await store.markUsed(a, 101);
    await store.remove(c);
    await store.markUsed(c, 101);
    await store.tidy(101);
    expect(await Promise.all([a, b, c].map(id => store.get(id)))).toEqual([
      { ...registration(101, 'T1', 'T4'), tokenUsed: true },
      undefined,
      undefined,
    ]);
    expect(await store.size()).toBe(3);
  });

  test('the log enters an alert once, again when it worsens, and outlives a restart', async () => {
    const { store: openStore, clock } = await open();
    const store = openStore();
    const record = (...drafts) => {
      clock.advance(MINUTE);
      const now = clock.now();
      return recordReading(store, { drafts, readAt: now, now });
    };
    const newsAfter = entry =>
      newsFor(store.logAtHand(), [follow('T1')], entry).map(({ id }) => id);
    await Promise.all([record(draft('a')), record(draft('a'), draft('b'))]);
    expect(newsAfter(0)).toEqual(['a', 'b']);
    await record(draft('a', 'severe'), draft('b'));
    expect(newsAfter(2)).toEqual(['a']);
    await record(draft('b'));
    expect(newsAfter(0)).toEqual(['b']);

    const byId = log => ({
      ...log,
      alerts: Object.fromEntries(log.alerts.map(one => [one.alert.id, one])),
    });
    expect(byId(await openStore().latestLog())).toEqual(
      byId(store.logAtHand())
    );
  });
});

test('of two replicas that replace the same log, one wins and the other learns of it', async () => {
  const { store } = await inRedis();
  const stores = [store(), store()];
  const logs = await Promise.all(stores.map(one => one.latestLog()));
  expect(logs[1]).toEqual(logs[0]);
  const won = await Promise.all(
    stores.map((one, i) =>
      one.replaceLog(logs[i], { ...logs[i], lastNumber: i + 1 })
    )
  );
  expect(won).toEqual([true, false]);
  expect(stores[1].logAtHand().lastNumber).toBe(1);
});
