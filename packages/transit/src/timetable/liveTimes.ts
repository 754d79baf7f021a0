// The realtime layer over a timetable: one immutable snapshot for each feed,
// in shared memory. A run is a trip on one service day. A snapshot holds
// indexes, so it fits only the timetable that it was built on.
import { randomUUID } from 'node:crypto';
import { IntList } from '../collections/pools';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  type RouteIndex,
  type StopIndex,
  type TripIndex,
} from './layout';
import { NONE, sharedCopy } from '../collections/packed';

/** A call's flag, beside CAN_BOARD and CAN_ALIGHT, which stay as planned. */
export const SKIPPED = 4;

/** In `LiveFeedData.calls`, an estimate that does not exist. */
const NO_ESTIMATE = -0x8000_0000;

/** Times are seconds from the start of the run's service day. */
export interface RunCall {
  /** The platform really used. */
  stop: StopIndex;
  /** CAN_BOARD, CAN_ALIGHT and SKIPPED. */
  flags: number;
  /** A call that was never planned repeats its estimates here. */
  plannedArrival: number;
  plannedDeparture: number;
  /** Null when there is no prediction. */
  estimatedArrival: number | null;
  estimatedDeparture: number | null;
}

export function expectedDeparture(call: RunCall): number {
  return call.estimatedDeparture ?? call.plannedDeparture;
}

/** Passengers can board or alight, or could have if it were not skipped. */
export function isPublic({ flags }: RunCall): boolean {
  return (flags & (CAN_BOARD | CAN_ALIGHT)) !== 0;
}

export function isServed(call: RunCall): boolean {
  return isPublic(call) && (call.flags & SKIPPED) === 0;
}

/** A trip that only the realtime feed knows. */
export interface AddedTrip {
  gtfsId: string;
  route: RouteIndex;
  headsign: string;
}

export interface Run {
  trip: TripIndex | AddedTrip;
  day: number;
  cancelled: boolean;
  /** Its stops are not its pattern's: replaced, re-platformed or added. */
  rerouted: boolean;
  /** Every call from first to last, those already made and cancelled too. */
  calls: RunCall[];
  /** The first call that its vehicle has yet to reach, where that is known. */
  firstUnreached?: number;
}

/** Offsets in a row of `LiveFeedData.runs`. */
export const RUN = {
  /** A TripIndex, or `-1 - i` for `added[i]`. */
  trip: 0,
  day: 1,
  cancelled: 2,
  rerouted: 3,
  /** Its first row in `calls`. */
  firstCall: 4,
  callCount: 5,
  /** Seconds since the feed last predicted it. */
  age: 6,
  size: 7,
} as const;

/** Offsets in a row of `LiveFeedData.calls`. */
const CALL = {
  stop: 0,
  flags: 1,
  plannedArrival: 2,
  plannedDeparture: 3,
  estimatedArrival: 4,
  estimatedDeparture: 5,
  size: 6,
} as const;

export interface LiveFeedData {
  /** Differs for every snapshot, so that readers can cache by it. */
  id: string;
  /** Ordered by trip, then day. */
  runs: Int32Array;
  calls: Int32Array;
  added: AddedTrip[];
}

/** Packs runs one by one, so that a large feed never exists as objects. */
export class LiveFeedBuilder {
  private readonly runs = new Map<string, number[]>();
  private readonly added: AddedTrip[] = [];
  private readonly calls = new IntList();

  /** A later run of the same timetabled trip and day replaces the earlier. */
  add({ trip, day, cancelled, rerouted, calls }: Run, age = 0): void {
    const code = typeof trip === 'number' ? trip : -this.added.push(trip);
    const firstCall = this.calls.length / CALL.size;
    const row = [code, day, +cancelled, +rerouted, firstCall];
    this.runs.set(`${code} ${day}`, [...row, calls.length, age]);
    for (const call of calls) this.addCall(call);
  }

  has({ trip, day }: { trip: number; day: number }): boolean {
    return this.runs.has(`${trip} ${day}`);
  }

  finish(): LiveFeedData {
    const rows = [...this.runs.values()].sort(
      (a, b) => a[RUN.trip] - b[RUN.trip] || a[RUN.day] - b[RUN.day]
    );
    return {
      id: randomUUID(),
      runs: sharedCopy(Int32Array, rows.flat()),
      calls: sharedCopy(Int32Array, this.calls.view()),
      added: this.added,
    };
  }

  /** In the order of CALL. */
  private addCall(call: RunCall): void {
    const { calls } = this;
    calls.push(call.stop);
    calls.push(call.flags);
    calls.push(call.plannedArrival);
    calls.push(call.plannedDeparture);
    calls.push(call.estimatedArrival ?? NO_ESTIMATE);
    calls.push(call.estimatedDeparture ?? NO_ESTIMATE);
  }
}

/** Where the first row that does not sort before the run begins in `runs`. */
function rowFrom({ runs }: LiveFeedData, trip: number, day: number): number {
  let low = 0;
  let high = runs.length / RUN.size;
  while (low < high) {
    const middle = (low + high) >> 1;
    const row = middle * RUN.size;
    const order = runs[row + RUN.trip] - trip || runs[row + RUN.day] - day;
    if (order < 0) low = middle + 1;
    else high = middle;
  }
  return low * RUN.size;
}

/** Where the run's row begins in `runs`, or NONE. */
function findRow(feed: LiveFeedData, trip: number, day: number): number {
  const { runs } = feed;
  const row = rowFrom(feed, trip, day);
  const isRun =
    row < runs.length &&
    runs[row + RUN.trip] === trip &&
    runs[row + RUN.day] === day;
  return isRun ? row : NONE;
}

function readCall({ calls }: LiveFeedData, call: number): RunCall {
  const at = call * CALL.size;
  const arrival = calls[at + CALL.estimatedArrival];
  const departure = calls[at + CALL.estimatedDeparture];
  return {
    stop: calls[at + CALL.stop] as StopIndex,
    flags: calls[at + CALL.flags],
    plannedArrival: calls[at + CALL.plannedArrival],
    plannedDeparture: calls[at + CALL.plannedDeparture],
    estimatedArrival: arrival === NO_ESTIMATE ? null : arrival,
    estimatedDeparture: departure === NO_ESTIMATE ? null : departure,
  };
}

/** `row` is where the run begins in `feed.runs`. */
export function readRun(feed: LiveFeedData, row: number): Run {
  const { runs, added } = feed;
  const code = runs[row + RUN.trip];
  const calls: RunCall[] = [];
  for (let i = 0; i < runs[row + RUN.callCount]; i++) {
    calls.push(readCall(feed, runs[row + RUN.firstCall] + i));
  }
  return {
    trip: code < 0 ? added[-1 - code] : (code as TripIndex),
    day: runs[row + RUN.day],
    cancelled: runs[row + RUN.cancelled] === 1,
    rerouted: runs[row + RUN.rerouted] === 1,
    calls,
  };
}

/** The snapshots that one request reads. Post `feeds` to reach a worker. */
export class LiveTimes {
  constructor(readonly feeds: readonly LiveFeedData[] = []) {}

  /** Undefined when no feed mentions the run. */
  find(trip: TripIndex, day: number): Run | undefined {
    for (const feed of this.feeds) {
      const row = findRow(feed, trip, day);
      if (row !== NONE) return readRun(feed, row);
    }
    return undefined;
  }

  mentions(trip: TripIndex, day: number): boolean {
    return this.feeds.some(feed => findRow(feed, trip, day) !== NONE);
  }

  /**
   * Visits the runs of one pattern's trips, each with its call at `position`.
   * That is null for a rerouted run, whose calls are not the pattern's.
   */
  forEachCall(
    { first, end }: { first: TripIndex; end: TripIndex },
    position: number,
    visit: (trip: TripIndex, day: number, call: RunCall | null) => void
  ): void {
    for (const feed of this.feeds) {
      const { runs } = feed;
      for (
        let row = rowFrom(feed, first, 0);
        row < runs.length;
        row += RUN.size
      ) {
        if (runs[row + RUN.trip] >= end) break;
        const call = runs[row + RUN.rerouted]
          ? null
          : readCall(feed, runs[row + RUN.firstCall] + position);
        visit(runs[row + RUN.trip] as TripIndex, runs[row + RUN.day], call);
      }
    }
  }

  findAdded(gtfsId: string, day: number): Run | undefined {
    for (const feed of this.feeds) {
      const i = feed.added.findIndex(added => added.gtfsId === gtfsId);
      const row = i === NONE ? NONE : findRow(feed, -1 - i, day);
      if (row !== NONE) return readRun(feed, row);
    }
    return undefined;
  }

  /** The rerouted runs that call at any of these stops. */
  reroutedAt(stops: readonly StopIndex[]): Run[] {
    const wanted = new Set<number>(stops);
    const found: Run[] = [];
    for (const feed of this.feeds) {
      const { runs, calls } = feed;
      for (let row = 0; row < runs.length; row += RUN.size) {
        if (runs[row + RUN.rerouted] === 0) continue;
        let call = runs[row + RUN.firstCall];
        const end = call + runs[row + RUN.callCount];
        while (call < end && !wanted.has(calls[call * CALL.size + CALL.stop])) {
          call++;
        }
        if (call < end) found.push(readRun(feed, row));
      }
    }
    return found;
  }
}
