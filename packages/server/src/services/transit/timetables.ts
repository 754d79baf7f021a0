// The merged timetable, kept in step with the data folder, and stop search.
import { DAY, SECOND, toIso } from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import { notConfigured } from '../errors';
import type { StopFinder } from '../search/stopFinder';
import type { Service } from '../service';
import { listNetworkFiles } from './networkFiles';
import {
  TimetableStore,
  type LoadedTimetable,
  type SwapListener,
} from './store';
import type { ServerContext } from '../../config/context';

const CHECK_INTERVAL = SECOND;

export interface Timetables extends Service {
  /** Hold the result for a whole request: indexes fit only their timetable. */
  current: () => Timetable | null;
  /** Like `current`, but throws `not_configured`. */
  required: () => Timetable;
  stops: () => StopFinder;
  /** The next timetable comes into use once the listener has readied for it. */
  beforeSwap(listener: SwapListener): void;
  /** The listener is given each timetable as it goes out of use. */
  afterSwap(listener: SwapListener): void;
  /** Takes up an import now, rather than within the second. */
  refresh(): Promise<void>;
}

const isoDate = (day: number): string => toIso(day * DAY).slice(0, 10);

/** A folder that cannot be read may have one. */
export function hasTimetable(dataDir: string): boolean {
  try {
    return listNetworkFiles(dataDir).length > 0;
  } catch {
    return true;
  }
}

/** Holds none until the first `refresh`, so that listeners can be added before. */
export function openTimetables(context: ServerContext): Timetables {
  const store = new TimetableStore(context);
  const timer = setInterval(() => void store.refresh(), CHECK_INTERVAL).unref();
  const bySync = context.settings.TFNSW_API_KEY
    ? 'Run `sync` or wait for one under way'
    : 'Set TFNSW_API_KEY and run `sync`';
  const fix = `No timetable is loaded. ${bySync}, or run \`import gtfs FILE --network NAME\`.`;
  const missingSetup = (): string[] =>
    store.loaded || store.problems.length > 0 ? store.problems : [fix];
  const loaded = (): LoadedTimetable => {
    if (!store.loaded) throw notConfigured(missingSetup()[0]);
    return store.loaded;
  };
  return {
    stops: () => loaded().stops,
    current: () => store.loaded?.timetable ?? null,
    required: () => loaded().timetable,
    beforeSwap: listener => store.preparers.push(listener),
    afterSwap: listener => store.releasers.push(listener),
    refresh: () => store.refresh(),
    health: () => ({
      timetables: (store.loaded?.timetable.networks ?? []).map(network => ({
        network: network.name,
        firstDay: isoDate(network.firstDay),
        lastDay: isoDate(network.lastDay),
      })),
    }),
    missingSetup,
    problems: () => store.problems,
    async close() {
      clearInterval(timer);
      await store.settled();
    },
  };
}
