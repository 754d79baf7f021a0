// The next departures from a station or platform, on live times where known.
import {
  BOARD_ROWS,
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  isSameSign,
  toWallTime,
  type Departure,
  type SignedRoute,
} from '@sydney-transit/shared';
import { LONGEST_DELAY_SECONDS } from '../realtime/estimateCalls';
import { signOfRun } from '../realtime/progress';
import { CAN_BOARD, type StopIndex } from '../timetable/layout';
import { SKIPPED, type LiveTimes, type Run } from '../timetable/liveTimes';
import { NONE } from '../timetable/packed';
import {
  describeCall,
  headsignOfRun,
  plannedRun,
  publicTripId,
  routeOfRun,
  runDayStart,
} from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import {
  boardingPoints,
  plannedDepartures,
  type PlannedDeparture,
} from './plannedDepartures';

/** An hour fills a busy board cheaply; a week finds the rarest coach. */
const HORIZONS_MS = [HOUR, 7 * DAY];
/** An overnight train still calls two service days after it set out. */
const DAYS_BEHIND = 2;
const MOST_EARLY_MS = 20 * MINUTE;

export interface BoardQuery extends Partial<SignedRoute> {
  stop: StopIndex;
  now: number;
}

interface Row {
  run: Run;
  position: number;
  expectedAt: number;
}

/** The soonest rows so far, in order. */
class Rows {
  readonly kept: Row[] = [];

  constructor(
    private readonly timetable: Timetable,
    private readonly query: BoardQuery,
    private readonly horizon: number
  ) {}

  /** Nothing expected after this can get onto the board. */
  get cutOff(): number {
    return this.kept[BOARD_ROWS - 1]?.expectedAt ?? this.horizon;
  }

  offer(run: Run, position: number): void {
    const call = run.calls[position];
    const time = call.estimatedDeparture ?? call.plannedDeparture;
    const expectedAt = runDayStart(this.timetable, run) + time * SECOND;
    if (expectedAt < this.query.now || expectedAt > this.cutOff) return;
    if (!this.isWanted(run, position) || this.has(run, position)) return;
    const after = this.kept.findLastIndex(row => row.expectedAt <= expectedAt);
    this.kept.splice(after + 1, 0, { run, position, expectedAt });
    this.kept.splice(BOARD_ROWS);
  }

  private isWanted(run: Run, position: number): boolean {
    const { routeName, headsign } = this.query;
    return (
      (!routeName ||
        isSameSign(routeOfRun(this.timetable, run).name, routeName)) &&
      (!headsign ||
        isSameSign(headsignOfRun(this.timetable, run, position), headsign))
    );
  }

  private has({ trip, day }: Run, position: number): boolean {
    return this.kept.some(
      row =>
        row.run.trip === trip &&
        row.run.day === day &&
        row.position === position
    );
  }
}

/** Follows a planned call to its new platform, so the old one's board says so. */
function positionInRun(
  timetable: Timetable,
  run: Run,
  { trip, position }: PlannedDeparture
): number {
  if (!run.rerouted) return position;
  const stop = timetable.callStop(timetable.tripPattern(trip), position);
  return run.calls.findIndex(
    call =>
      call.plannedDeparture === timetable.departure(trip, position) &&
      timetable.stationOf(call.stop) === timetable.stationOf(stop)
  );
}

function offerRerouted(rows: Rows, live: LiveTimes, stops: StopIndex[]): void {
  for (const run of live.reroutedAt(stops)) {
    run.calls.slice(0, -1).forEach(({ stop, flags }, position) => {
      if (flags & CAN_BOARD && stops.includes(stop)) rows.offer(run, position);
    });
  }
}

function rowsUntil(
  timetable: Timetable,
  live: LiveTimes,
  query: BoardQuery,
  horizon: number
): Row[] {
  const { stop, now, routeName } = query;
  const rows = new Rows(timetable, query, horizon);
  offerRerouted(rows, live, timetable.stopsWithin(stop));

  const points = boardingPoints(timetable, stop).filter(
    ({ route }) => !routeName || isSameSign(route.name, routeName)
  );
  const from =
    live.feeds.length > 0 ? now - LONGEST_DELAY_SECONDS * SECOND : now;
  const lastDay = toWallTime(horizon + HOUR).day;
  for (let day = toWallTime(now).day - DAYS_BEHIND; day <= lastDay; day++) {
    const until = rows.cutOff + MOST_EARLY_MS;
    const departures = plannedDepartures(timetable, points, day, from, until);
    for (const planned of departures) {
      if (planned.at > rows.cutOff + MOST_EARLY_MS) break;
      const run = live.find(planned.trip, day);
      if (run) {
        const position = positionInRun(timetable, run, planned);
        if (position !== NONE) rows.offer(run, position);
      } else if (planned.at >= now && planned.at <= rows.cutOff) {
        rows.offer(plannedRun(timetable, planned.trip, day), planned.position);
      }
    }
  }
  return rows.kept;
}

function findRows(
  timetable: Timetable,
  live: LiveTimes,
  query: BoardQuery
): Row[] {
  let rows: Row[] = [];
  for (const ahead of HORIZONS_MS) {
    rows = rowsUntil(timetable, live, query, query.now + ahead);
    if (rows.length === BOARD_ROWS) break;
  }
  return rows;
}

function describeRow(timetable: Timetable, { run, position }: Row): Departure {
  const call = describeCall(timetable, run, position, 'Departure');
  const endsHere = run.calls
    .slice(position + 1)
    .every(({ flags }) => flags & SKIPPED);
  const cancelled = call.cancelled || endsHere;
  return {
    stopId: call.stopId,
    tripId: publicTripId(timetable, run),
    ...signOfRun(timetable, run),
    headsign: headsignOfRun(timetable, run, position),
    plannedTime: call.plannedTime,
    estimatedTime: cancelled ? null : call.estimatedTime,
    platform: call.platform,
    cancelled,
    realtime: cancelled || call.estimatedTime !== null,
  };
}

/** A headsign that the route no longer shows is ignored: signs get reworded. */
export function departureBoard(
  timetable: Timetable,
  live: LiveTimes,
  query: BoardQuery
): Departure[] {
  let rows = findRows(timetable, live, query);
  if (rows.length === 0 && query.routeName && query.headsign) {
    rows = findRows(timetable, live, { ...query, headsign: undefined });
  }
  return rows.map(row => describeRow(timetable, row));
}
