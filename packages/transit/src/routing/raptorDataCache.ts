// Keeps the RAPTOR data of the dates last asked about.
import type { TripIndex } from '../timetable/layout';
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import type { RaptorData } from './raptorData';
import { RaptorDataBuilder, type BuildContext } from './raptorDataBuilder';
import { RoutePacker } from './routePacker';

const ENTRIES_KEPT = 3;
/** After this many, the builder runs as optimised code. */
const WARM_UP_BUILDS = 3;

function patternEndsOf(timetable: Timetable): Int32Array {
  const ends = new Int32Array(timetable.patternCount);
  for (let trip = 0 as TripIndex; trip < timetable.tripCount; trip++) {
    const pattern = timetable.tripPattern(trip);
    const end = timetable.arrival(trip, timetable.callCount(pattern) - 1);
    ends[pattern] = Math.max(ends[pattern], end);
  }
  return ends;
}

interface CacheEntry {
  /** A date's live data is kept apart from its planned data. */
  key: string;
  /** Null where the data is to be built again. */
  feedIds: string | null;
  data: RaptorData;
  /** Owns the memory of `data`, which the entry that replaces it reuses. */
  packer: RoutePacker;
}

export class RaptorDataCache {
  /** The one used last comes first. */
  private readonly entries: CacheEntry[] = [];
  private readonly context: BuildContext;

  constructor(timetable: Timetable, nodes: Nodes) {
    this.context = { timetable, nodes, patternEnds: patternEndsOf(timetable) };
  }

  /** Leaves the date's planned data, and makes the next date's quicker to build. */
  warmUp(date: number): void {
    for (let build = 1; build < WARM_UP_BUILDS; build++) {
      this.get(date, []);
      this.entries[0].feedIds = null;
    }
    this.get(date, []);
  }

  /** The data may be overwritten by the next call. */
  get(date: number, feeds: readonly LiveFeedData[]): RaptorData {
    const { entries, context } = this;
    const key = `${date} ${feeds.length > 0}`;
    const feedIds = feeds.map(feed => feed.id).join();
    const at = entries.findIndex(entry => entry.key === key);
    let entry = entries.splice(at === -1 ? ENTRIES_KEPT - 1 : at, 1).at(0);
    if (entry?.key !== key || entry.feedIds !== feedIds) {
      const packer = entry?.packer ?? new RoutePacker(context.timetable.data);
      const data = new RaptorDataBuilder(context, packer, date).build(feeds);
      entry = { key, feedIds, data, packer };
    }
    entries.unshift(entry);
    return entry.data;
  }
}
