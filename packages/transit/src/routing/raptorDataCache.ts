// Keeps the RAPTOR data of the dates last asked about.
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import { liveData } from './liveData';
import type { Nodes } from './nodes';
import { plannedData } from './plannedData';
import type { RaptorData } from './raptorData';

const DATES_KEPT = 3;

interface CacheEntry {
  date: number;
  planned: RaptorData;
  live?: { feedIds: string; data: RaptorData };
}

export class RaptorDataCache {
  /** The one used last comes first. */
  private entries: CacheEntry[] = [];

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes
  ) {}

  get(date: number, feeds: readonly LiveFeedData[]): RaptorData {
    const { timetable, nodes, entries } = this;
    const entry = entries.find(kept => kept.date === date) ?? {
      date,
      planned: plannedData(timetable, nodes, date),
    };
    const others = entries.filter(kept => kept !== entry);
    this.entries = [entry, ...others].slice(0, DATES_KEPT);
    if (feeds.length === 0) return entry.planned;
    const feedIds = feeds.map(feed => feed.id).join();
    if (entry.live?.feedIds !== feedIds) {
      const data = liveData(timetable, nodes, entry.planned, feeds);
      entry.live = { feedIds, data };
    }
    return entry.live.data;
  }
}
