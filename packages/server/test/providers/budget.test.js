// The key's limits, on simulated time, with only the network call faked.
import { DAY, HOUR, MINUTE, SECOND } from '@sydney-transit/shared';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from '../../src/config/clock';
import { NETWORKS } from '../../src/services/providers/networks';
import { paceFor } from '../../src/services/providers/pacing';
import { openProviders } from '../../src/services/providers/providers';
import { TfnswClient } from '../../src/services/providers/tfnswClient';
import { FEED_TIMINGS } from '../../src/services/transit/liveFeeds';
import { testContext } from '../support/testApi';

const sent = vi.hoisted(() => []);
vi.mock('../../src/services/providers/providerHttp', async original => ({
  ...(await original()),
  async fetchFromProvider({ path }) {
    sent.push({ path, at: Date.now() });
    return { body: new Uint8Array() };
  },
}));

const MIDNIGHT = Date.parse('2027-06-16T00:00:00+10:00');
const keyed = () =>
  testContext({
    clock: systemClock,
    env: { TFNSW_API_KEY: 'unsent', TFNSW_BASE_URL: 'http://127.0.0.1' },
  });

beforeEach(() => {
  sent.length = 0;
  vi.useFakeTimers({ now: MIDNIGHT });
});
afterEach(() => vi.useRealTimers());

const crowdedSeconds = () =>
  sent.filter(
    (call, index) => index >= 5 && call.at - sent[index - 5].at <= SECOND
  );

/** Vitest's own way waits a turn of the event loop for each timer, which is slow. */
async function runTimersUntil(instant) {
  while (Date.now() < instant) {
    await new Promise(resolve => process.nextTick(resolve));
    vi.advanceTimersToNextTimer();
  }
}

function everyFeed() {
  const pairs = [...new Set(NETWORKS.map(network => network.realtime))];
  const spec = (path, timings, isMinor) => ({
    name: path,
    path,
    ...timings[isMinor ? 'minor' : 'major'],
    decode: () => path,
  });
  return pairs.flatMap(({ vehiclesPath, tripUpdatesPath, isMinor }) => [
    spec(vehiclesPath, FEED_TIMINGS.vehicles, isMinor),
    spec(tripUpdatesPath, FEED_TIMINGS.tripUpdates, isMinor),
  ]);
}

test('with every feed in use all day, the quota lasts and every copy stays live', async () => {
  const specs = everyFeed();
  expect(
    specs.reduce((calls, spec) => calls + DAY / spec.refreshMs, 0)
  ).toBeGreaterThan(120_000);
  const providers = await openProviders(keyed());
  const feeds = specs.map(spec => providers.tfnsw.feed(spec));
  let notLive = 0;
  for (let minute = 0; minute < 24 * 60; minute += 1) {
    for (const feed of feeds) {
      if (minute > 0 && !feed.peek().isLive) notLive += 1;
      void feed.read();
    }
    await runTimersUntil(MIDNIGHT + (minute + 1) * MINUTE);
  }
  providers.close();

  const callsIn = (from, to) =>
    sent.filter(({ at }) => at >= MIDNIGHT + from && at < MIDNIGHT + to).length;
  expect(notLive).toBe(0);
  expect(crowdedSeconds()).toEqual([]);
  expect(callsIn(0, DAY)).toBeLessThanOrEqual(60_000);
  expect(callsIn(0, DAY)).toBeGreaterThan(58_000);
  expect(callsIn(23 * HOUR, DAY)).toBeGreaterThanOrEqual(callsIn(0, HOUR));
  const callsTo = path => sent.filter(call => call.path === path).length;
  expect(callsTo('/v1/gtfs/vehiclepos/buses')).toBeGreaterThan(
    callsTo('/v1/gtfs/realtime/buses')
  );
}, 120_000);

test('a feed is kept warm for a minute after its last read, then left alone', async () => {
  const providers = await openProviders(keyed());
  await providers.tfnsw
    .feed({ ...everyFeed()[0], refreshMs: 15 * SECOND })
    .read();
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  providers.close();
  expect(sent.map(({ at }) => (at - MIDNIGHT) / SECOND)).toEqual([
    0, 15, 30, 45, 60,
  ]);
});

test('two clients on one data folder share the five calls a second', async () => {
  const context = keyed();
  const clients = [new TfnswClient(context), new TfnswClient(context)];
  for (let call = 0; call < 40; call += 1)
    void clients[call % 2].fetch('/feed', 'high');
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(sent).toHaveLength(40);
  expect(crowdedSeconds()).toEqual([]);
  expect(clients[0].usage().used).toBe(40);
  for (const client of clients) client.close();
});

test('waiting calls go by priority, and sync goes last', async () => {
  const client = new TfnswClient(keyed());
  for (let call = 0; call < 5; call += 1) void client.fetch('/first', 'high');
  void client.head('/sync');
  void client.fetch('/low', 'low');
  void client.fetch('/high', 'high');
  await vi.advanceTimersByTimeAsync(MINUTE);
  client.close();
  expect(sent.slice(5).map(call => call.path)).toEqual([
    '/high',
    '/low',
    '/sync',
  ]);
});

test('feeds run at full rate when they can, and stretch to any budget when they cannot', () => {
  const specs = everyFeed();
  expect(paceFor(specs.slice(0, 4), 1 / SECOND)(specs[0])).toBe(
    specs[0].refreshMs
  );
  const pace = paceFor(specs, 100 / HOUR);
  expect(
    specs.reduce((calls, spec) => calls + HOUR / pace(spec), 0)
  ).toBeCloseTo(100, 1);
});
