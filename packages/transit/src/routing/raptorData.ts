// What RAPTOR reads: every run (a trip on one service day) around one date,
// with live times in place of planned ones, in seconds after `origin`.
// As in the paper, a route's runs make the same calls and never overtake.
import type { TimetableData, TripIndex } from '../timetable/layout';
import { readRun, type LiveFeedData, type Run } from '../timetable/liveTimes';
import { lowerBound, type PackedLists } from '../collections/packed';
import { plannedRun } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';

/** Marks a route of cancelled or stop-skipping runs, timed as if they ran. */
export const DISRUPTED = 1 << 7;
/** Marks a route with a run that carries on as another, or from one. */
export const CARRIES_ON = 1 << 8;

/** Which of a call's two times. */
export const ARRIVAL = 0;
export const DEPARTURE = 1;

export interface LiveRow {
  feed: LiveFeedData;
  row: number;
}

export interface RaptorData {
  origin: number;
  firstDay: number;
  dayCount: number;

  /** The route's `modeBits`, perhaps with DISRUPTED and CARRIES_ON. */
  routeKind: Int32Array;
  /** Route `r` has calls `routeCalls[r]` to `routeCalls[r + 1] - 1`. */
  routeCalls: Int32Array;
  /** Likewise its runs, earliest first. */
  routeRuns: Int32Array;

  callNode: Int32Array;
  /** CAN_BOARD and CAN_ALIGHT. */
  callFlags: Uint8Array;
  callRoute: Int32Array;
  nodeCalls: PackedLists;

  runStart: Int32Array;
  /** Where its times begin in `timings`, or `~offset` in `liveTimings`. */
  runTiming: Int32Array;
  /** `trip * dayCount + day - firstDay`, or `~index` in `liveRows`. */
  runSource: Int32Array;
  /** The run that it carries on as, and the reverse, or NONE. */
  runNext: Int32Array;
  runPrevious: Int32Array;

  /** Both hold an arrival and a departure for each call, after `runStart`. */
  timings: TimetableData['timings'];
  liveTimings: Int32Array;
  liveRows: LiveRow[];
}

/** Part of one run, between two positions among its calls. */
export interface TripSegment {
  run: number;
  from: number;
  to: number;
}

/** Time aboard one vehicle: several segments where it changes trip. */
export type Ride = TripSegment[];

/** `slot` is twice the position, plus ARRIVAL or DEPARTURE. */
export function timeAt(data: RaptorData, run: number, slot: number): number {
  const timing = data.runTiming[run];
  return (
    data.runStart[run] +
    (timing >= 0
      ? data.timings[timing + slot]
      : data.liveTimings[~timing + slot])
  );
}

export function departureAt(data: RaptorData, run: number, at: number): number {
  return timeAt(data, run, at * 2 + DEPARTURE);
}

export function arrivalAt(data: RaptorData, run: number, at: number): number {
  return timeAt(data, run, at * 2 + ARRIVAL);
}

export function routeOf({ routeRuns }: RaptorData, run: number): number {
  return lowerBound(routeRuns, run + 1, 0, routeRuns.length - 1) - 1;
}

export function lastPosition(data: RaptorData, run: number): number {
  const route = routeOf(data, run);
  return data.routeCalls[route + 1] - data.routeCalls[route] - 1;
}

export function callOf(
  data: RaptorData,
  run: number,
  position: number
): number {
  return data.routeCalls[routeOf(data, run)] + position;
}

export function runOf(
  timetable: Timetable,
  data: RaptorData,
  run: number
): Run {
  const source = data.runSource[run];
  if (source < 0) {
    const { feed, row } = data.liveRows[~source];
    return readRun(feed, row);
  }
  const trip = Math.floor(source / data.dayCount) as TripIndex;
  return plannedRun(timetable, trip, data.firstDay + (source % data.dayCount));
}
