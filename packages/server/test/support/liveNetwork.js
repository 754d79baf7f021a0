// Realtime feeds over a test timetable: in process, or behind the whole API.
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, onTestFinished } from 'vitest';
import { formatClock, punctualityOf } from '@sydney-transit/shared';
import { FeedSource } from '../../src/services/providers/feedSource';
import { realtimeFeedsOf } from '../../src/services/providers/networks';
import { LiveFeeds } from '../../src/services/transit/liveFeeds';
import { LiveTransit } from '../../src/services/transit/liveTransit';
import { RealtimeWorkers } from '../../src/services/transit/realtimeWorkers';
import { writeTripUpdates, writeVehicles } from '../../src/standIn/feedWriter';
import { openFakeProvider } from './fakeProvider';
import { importFeeds } from './gtfs';
import { openApi, testClock, testContext } from './testApi';

/** An instant on Wednesday 13 January 2027, or on another day of that month. */
export const at = (clock, day = 13) =>
  Date.parse(`2027-01-${day}T${clock}+11:00`);

const clockAt = now => testClock(new Date(now).toISOString());

/** "08:00 +5 min": a board's row or a trip's call, as a rider reads it. */
export const reading = call =>
  `${formatClock(Date.parse(call.plannedTime))} ${punctualityOf(call).label}`;

/** Each feed is a list of drafts (see feedWriter.ts) or ready-made bytes. */
function feedBodies(network, clock, { updates = [], vehicles = [] }) {
  const { tripUpdatesPath, vehiclesPath } = realtimeFeedsOf(network);
  const body = (feed, write) => () =>
    Array.isArray(feed) ? write(clock.now(), feed) : feed;
  return {
    [tripUpdatesPath]: body(updates, writeTripUpdates),
    [vehiclesPath]: body(vehicles, writeVehicles),
  };
}

/** One set for a file's tests, since a thread takes longer to start than a test. */
const workers = new RealtimeWorkers();
afterAll(() => workers.release());

/** The feeds are those of the timetable's first network. */
export function transitOver(timetable, now, feeds = {}) {
  const context = testContext({ dataDir: '', clock: clockAt(now) });
  const network = timetable.networks[0].name;
  const bodies = feedBodies(network, context.clock, feeds);
  const source = new FeedSource(
    {
      fetch: async path => bodies[path](),
      affordableCallsPerMs: () => Infinity,
    },
    context
  );
  const liveFeeds = new LiveFeeds(
    source,
    () => timetable,
    context.clock,
    workers
  );
  onTestFinished(() => source.close());
  const real = new LiveTransit(liveFeeds, () => timetable, context.clock);
  // A request gives up on a slow feed, which must not depend on the machine.
  const isLoading = async () =>
    (
      await Promise.all([
        liveFeeds.liveTimes(timetable, [network]),
        liveFeeds.vehicles(timetable, [network]),
      ])
    ).some(({ liveUnavailable, isFailing }) => liveUnavailable && !isFailing);
  const onceLoaded =
    name =>
    async (...args) => {
      while (await isLoading()) await sleep(10);
      return real[name](...args);
    };
  const transit = Object.fromEntries(
    ['board', 'vehiclesIn', 'progress'].map(name => [name, onceLoaded(name)])
  );
  const rows = async (stopId, route) =>
    (await transit.board(stopId, route)).data;
  return {
    transit,
    rows,
    liveFeeds,
    /** Moves the clock, and has the feeds fetched again. */
    replay(instant, changed) {
      context.clock.set(new Date(instant).toISOString());
      Object.assign(
        bodies,
        feedBodies(network, context.clock, { ...feeds, ...changed })
      );
      source.expireCopies();
    },
    /** The readings of the rows planned within the next few hours. */
    board: async stopId =>
      (await rows(stopId))
        .filter(row => Date.parse(row.plannedTime) < now + 6 * 3_600_000)
        .map(reading),
  };
}

/** Serves `networks`, with `feeds` as the first one's. Closes with the test. */
export async function openLiveApi(networks, now, feeds = {}) {
  const clock = clockAt(now);
  const [network] = Object.keys(networks);
  const provider = await openFakeProvider(feedBodies(network, clock, feeds));
  const dataDir = await importFeeds(networks);
  const api = await openApi({ dataDir, clock, env: provider.env });
  onTestFinished(async () => {
    await api.close();
    provider.close();
  });
  return { api, provider };
}
