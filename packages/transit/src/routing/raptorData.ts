// A sheet is what the search reads: every run of the days around one date, on
// one clock, with live times in place of planned ones. Its runs are dealt into
// lanes. A lane's runs make the same calls and never overtake each other.
// A time is seconds after the sheet's `origin`.
import type { TimetableData, TripIndex } from '../timetable/layout';
import { readRun, type LiveFeedData, type Run } from '../timetable/liveTimes';
import type { PackedLists } from '../collections/packed';
import { plannedRun } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';

/** Added to a lane's `modeBits` where its runs are as they would have been. */
export const DISRUPTED = 1 << 7;

/** Which of a call's two times. */
export const ARRIVAL = 0;
export const DEPARTURE = 1;

export interface LiveRow {
  feed: LiveFeedData;
  row: number;
}

export interface Sheet {
  origin: number;
  firstDay: number;
  dayCount: number;

  /** The lane's `modeBits`, perhaps with DISRUPTED. */
  laneKind: Uint8Array;
  /** The pattern whose calls it makes, or NONE. */
  lanePattern: Int32Array;
  /** Lane `l` has calls `laneCalls[l]` to `laneCalls[l + 1] - 1`. */
  laneCalls: Int32Array;
  /** Likewise its runs, earliest first. */
  laneRuns: Int32Array;

  callNode: Int32Array;
  /** CAN_BOARD and CAN_ALIGHT. */
  callFlags: Uint8Array;
  callLane: Int32Array;
  nodeCalls: PackedLists;

  runStart: Int32Array;
  /** Where its times begin in `timings`, or `~offset` in `liveTimings`. */
  runTiming: Int32Array;
  /** `trip * dayCount + day - firstDay`, or `~index` in `liveRows`. */
  runSource: Int32Array;
  /** The run that it carries on as, and the reverse. Empty without blocks. */
  runNext: Int32Array;
  runPrevious: Int32Array;

  /** Both hold an arrival and a departure for each call, after `runStart`. */
  timings: TimetableData['timings'];
  liveTimings: Int32Array;
  liveRows: LiveRow[];
}

/** A stretch of one run, between two positions among its calls. */
export interface Stretch {
  run: number;
  from: number;
  to: number;
}

/** Time aboard one vehicle: several stretches where it changes trip. */
export type Ride = Stretch[];

/** `slot` is twice the position, plus ARRIVAL or DEPARTURE. */
export function timeAt(sheet: Sheet, run: number, slot: number): number {
  const timing = sheet.runTiming[run];
  return (
    sheet.runStart[run] +
    (timing >= 0
      ? sheet.timings[timing + slot]
      : sheet.liveTimings[~timing + slot])
  );
}

export function departureAt(sheet: Sheet, run: number, at: number): number {
  return timeAt(sheet, run, at * 2 + DEPARTURE);
}

export function arrivalAt(sheet: Sheet, run: number, at: number): number {
  return timeAt(sheet, run, at * 2 + ARRIVAL);
}

export function laneOf({ laneRuns }: Sheet, run: number): number {
  let low = 0;
  let high = laneRuns.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (laneRuns[middle] <= run) low = middle;
    else high = middle;
  }
  return low;
}

export function lastPosition(sheet: Sheet, run: number): number {
  const lane = laneOf(sheet, run);
  return sheet.laneCalls[lane + 1] - sheet.laneCalls[lane] - 1;
}

export function callOf(sheet: Sheet, run: number, position: number): number {
  return sheet.laneCalls[laneOf(sheet, run)] + position;
}

export function runOf(timetable: Timetable, sheet: Sheet, run: number): Run {
  const source = sheet.runSource[run];
  if (source < 0) {
    const { feed, row } = sheet.liveRows[~source];
    return readRun(feed, row);
  }
  const trip = Math.floor(source / sheet.dayCount) as TripIndex;
  return plannedRun(
    timetable,
    trip,
    sheet.firstDay + (source % sheet.dayCount)
  );
}
