// Keeps the RAPTOR data of the dates last asked about.
import { IntList } from '../collections/pools';
import type { PatternIndex, TripIndex } from '../timetable/layout';
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import type { RaptorData } from './raptorData';
import { RaptorDataBuilder, type BuildContext } from './raptorDataBuilder';
import { RoutePacker } from './routePacker';

const ENTRIES_KEPT = 3;

function patternEndsOf(timetable: Timetable): Int32Array {
  const ends = new Int32Array(timetable.patternCount);
  for (let trip = 0 as TripIndex; trip < timetable.tripCount; trip++) {
    const pattern: PatternIndex = timetable.tripPattern(trip);
    const end = timetable.arrival(trip, timetable.callCount(pattern) - 1);
    ends[pattern] = Math.max(ends[pattern], end);
  }
  return ends;
}

export class RaptorDataCache {
  /** A date's live data and its planned data are apart. Latest used first. */
  private entries: { key: string; feedIds: string; data: RaptorData }[] = [];
  private readonly context: BuildContext;

  constructor(timetable: Timetable, nodes: Nodes) {
    const liveTimings = new IntList();
    const packer = new RoutePacker(timetable.data.timings, liveTimings);
    const patternEnds = patternEndsOf(timetable);
    this.context = { timetable, nodes, packer, liveTimings, patternEnds };
  }

  get(date: number, feeds: readonly LiveFeedData[]): RaptorData {
    const key = `${date} ${feeds.length > 0}`;
    const feedIds = feeds.map(feed => feed.id).join();
    const kept = this.entries.find(entry => entry.key === key);
    const data =
      kept?.feedIds === feedIds
        ? kept.data
        : new RaptorDataBuilder(this.context, date).build(feeds);
    const others = this.entries.filter(entry => entry !== kept);
    this.entries = [{ key, feedIds, data }, ...others].slice(0, ENTRIES_KEPT);
    return data;
  }
}
