// Keeps the sheets of the dates last asked about.
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import { liveSheet } from './liveData';
import type { Nodes } from './nodes';
import { plannedSheet } from './plannedData';
import type { Sheet } from './raptorData';

const DATES_KEPT = 3;

interface Entry {
  date: number;
  planned: Sheet;
  live?: { feedIds: string; sheet: Sheet };
}

export class Sheets {
  /** The one used last comes first. */
  private entries: Entry[] = [];

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes
  ) {}

  get(date: number, feeds: readonly LiveFeedData[]): Sheet {
    const { timetable, nodes, entries } = this;
    const entry = entries.find(kept => kept.date === date) ?? {
      date,
      planned: plannedSheet(timetable, nodes, date),
    };
    const others = entries.filter(kept => kept !== entry);
    this.entries = [entry, ...others].slice(0, DATES_KEPT);
    if (feeds.length === 0) return entry.planned;
    const feedIds = feeds.map(feed => feed.id).join();
    if (entry.live?.feedIds !== feedIds) {
      const sheet = liveSheet(timetable, nodes, entry.planned, feeds);
      entry.live = { feedIds, sheet };
    }
    return entry.live.sheet;
  }
}
