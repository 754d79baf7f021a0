// A sheet seen forwards or backwards in time, so that one search serves both.
// Backwards, times are negated, calls and runs are taken last first, and
// boarding swaps with alighting. The search speaks as if it ran forwards.
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { NONE, type PackedLists } from '../collections/packed';
import type { Changes } from './transfers';
import { ARRIVAL, DEPARTURE, timeAt, type Sheet } from './raptorData';

export type Direction = 1 | -1;

export class View {
  readonly boardFlag: number;
  readonly alightFlag: number;
  readonly boardSlot: number;
  readonly alightSlot: number;
  readonly changes: PackedLists;
  /** For each run, the one that it carries on as. Empty without blocks. */
  readonly onward: Int32Array;

  constructor(
    readonly sheet: Sheet,
    changes: Changes,
    readonly sign: Direction,
    /** The bits of `laneKind` that may be used. */
    private readonly kinds: number,
    readonly maxWalk: number
  ) {
    const isForwards = sign === 1;
    this.boardFlag = isForwards ? CAN_BOARD : CAN_ALIGHT;
    this.alightFlag = isForwards ? CAN_ALIGHT : CAN_BOARD;
    this.boardSlot = isForwards ? DEPARTURE : ARRIVAL;
    this.alightSlot = isForwards ? ARRIVAL : DEPARTURE;
    this.changes = isForwards ? changes.onward : changes.inward;
    this.onward = isForwards ? sheet.runNext : sheet.runPrevious;
  }

  allows(lane: number): boolean {
    return (this.sheet.laneKind[lane] & ~this.kinds) === 0;
  }

  /** Of the range that `ranges` gives a lane, the item met first. */
  firstOf(ranges: Int32Array, lane: number): number {
    return this.sign === 1 ? ranges[lane] : ranges[lane + 1] - 1;
  }

  /** One step beyond the item met last. */
  endOf(ranges: Int32Array, lane: number): number {
    return this.sign === 1 ? ranges[lane + 1] : ranges[lane] - 1;
  }

  departure(run: number, position: number): number {
    const time = timeAt(this.sheet, run, position * 2 + this.boardSlot);
    return Math.imul(this.sign, time);
  }

  arrival(run: number, position: number): number {
    const time = timeAt(this.sheet, run, position * 2 + this.alightSlot);
    return Math.imul(this.sign, time);
  }

  /** The first run before `run` to leave at or after `time`, or else `run`. */
  backFrom(run: number, first: number, position: number, time: number): number {
    while (run !== first && this.departure(run - this.sign, position) >= time) {
      run -= this.sign;
    }
    return run;
  }

  /** The lane's first run to leave at or after `time`, or NONE. */
  firstRunFrom(lane: number, position: number, time: number): number {
    const { sheet, sign } = this;
    const { laneRuns, runStart } = sheet;
    // Start times lie together in memory, so they give a cheap first guess.
    let low = laneRuns[lane];
    let high = laneRuns[lane + 1] - 1;
    const underway = timeAt(sheet, low, position * 2) - runStart[low];
    const start = Math.imul(sign, time) - underway;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (runStart[middle] < start) low = middle + 1;
      else high = middle;
    }
    const end = this.endOf(laneRuns, lane);
    let run = low;
    while (run !== end && this.departure(run, position) < time) run += sign;
    if (run === end) return NONE;
    return this.backFrom(run, this.firstOf(laneRuns, lane), position, time);
  }
}
