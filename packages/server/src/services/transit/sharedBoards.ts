// The busiest stations have the dearest boards, and many people ask at once.
// Times are whole seconds, so a board holds for a second, or until a feed changes.
import { SECOND, type Departure } from '@sydney-transit/shared';
import {
  departureBoard,
  type BoardFilter,
  type StopIndex,
  type TransitSnapshot,
} from '@sydney-transit/transit';

export class SharedBoards {
  private readonly boards = new Map<
    string,
    { sources: object[]; rows: Departure[] }
  >();
  private second = NaN;

  rowsOf(
    snapshot: TransitSnapshot,
    stop: StopIndex,
    filter: BoardFilter
  ): Departure[] {
    const { timetable, live, vehicles, now } = snapshot;
    const second = Math.ceil(now / SECOND);
    if (second !== this.second) this.boards.clear();
    this.second = second;

    const key = JSON.stringify([stop, filter]);
    const sources = [timetable, ...live.feeds, ...vehicles];
    const held = this.boards.get(key);
    if (
      held?.sources.length === sources.length &&
      held.sources.every((source, i) => source === sources[i])
    )
      return held.rows;
    const rows = departureBoard(snapshot, stop, filter);
    this.boards.set(key, { sources, rows });
    return rows;
  }
}
