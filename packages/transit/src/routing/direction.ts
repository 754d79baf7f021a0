// RAPTOR data read forwards or backwards in time, so one search serves both.
// Backwards, times are negated, calls and runs are taken last first, and
// boarding swaps with alighting. The search speaks as if it ran forwards.
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { lowerBound, NONE, type PackedLists } from '../collections/packed';
import type { Transfers } from './transfers';
import {
  ARRIVAL,
  DEPARTURE,
  DISRUPTED,
  timeAt,
  type RaptorData,
} from './raptorData';

export type TimeSign = 1 | -1;

export class Direction {
  readonly boardFlag: number;
  readonly alightFlag: number;
  readonly boardSlot: number;
  readonly alightSlot: number;
  readonly transfers: PackedLists;
  /** For each run, the one that it carries on as, or NONE. */
  readonly onward: Int32Array;

  constructor(
    readonly data: RaptorData,
    transfers: Transfers,
    readonly sign: TimeSign,
    /** The `modeBits` that may be used, with DISRUPTED if those may too. */
    private readonly kinds: number,
    readonly maxWalk: number
  ) {
    const isForwards = sign === 1;
    this.boardFlag = isForwards ? CAN_BOARD : CAN_ALIGHT;
    this.alightFlag = isForwards ? CAN_ALIGHT : CAN_BOARD;
    this.boardSlot = isForwards ? DEPARTURE : ARRIVAL;
    this.alightSlot = isForwards ? ARRIVAL : DEPARTURE;
    this.transfers = isForwards ? transfers.onward : transfers.inward;
    this.onward = isForwards ? data.runNext : data.runPrevious;
  }

  allows(route: number): boolean {
    const kind = this.data.routeKind[route];
    const isExcluded = (kind & DISRUPTED & ~this.kinds) !== 0;
    return !isExcluded && (kind & this.kinds & ~DISRUPTED) !== 0;
  }

  /** Of the range that `ranges` gives a route, the item met first. */
  firstOf(ranges: Int32Array, route: number): number {
    return this.sign === 1 ? ranges[route] : ranges[route + 1] - 1;
  }

  /** One step beyond the item met last. */
  endOf(ranges: Int32Array, route: number): number {
    return this.sign === 1 ? ranges[route + 1] : ranges[route] - 1;
  }

  departure(run: number, position: number): number {
    const time = timeAt(this.data, run, position * 2 + this.boardSlot);
    return Math.imul(this.sign, time);
  }

  arrival(run: number, position: number): number {
    const time = timeAt(this.data, run, position * 2 + this.alightSlot);
    return Math.imul(this.sign, time);
  }

  /** The first run before `run` to leave at or after `time`, or else `run`. */
  backFrom(run: number, first: number, position: number, time: number): number {
    while (run !== first && this.departure(run - this.sign, position) >= time) {
      run -= this.sign;
    }
    return run;
  }

  /** The route's first run to leave at or after `time`, or NONE. */
  earliestRun(route: number, position: number, time: number): number {
    const { data, sign } = this;
    const { routeRuns, runStart } = data;
    // Start times lie together in memory, so they give a cheap first guess.
    const first = routeRuns[route];
    const underway = timeAt(data, first, position * 2) - runStart[first];
    const start = Math.imul(sign, time) - underway;
    let run = lowerBound(runStart, start, first, routeRuns[route + 1] - 1);
    const end = this.endOf(routeRuns, route);
    while (run !== end && this.departure(run, position) < time) run += sign;
    if (run === end) return NONE;
    return this.backFrom(run, this.firstOf(routeRuns, route), position, time);
  }
}
