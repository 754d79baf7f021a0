// The next departures from a station or platform, on live times where known.
import {
  BOARD_ROWS,
  DAY,
  HOUR,
  SECOND,
  isSameSign,
  toWallTime,
  type Departure,
  type SignedRoute,
} from '@sydney-transit/shared';
import { lineOfRun } from '../realtime/progress';
import { CAN_BOARD, type StopIndex, type TripIndex } from '../timetable/layout';
import {
  SKIPPED,
  expectedDeparture,
  type LiveTimes,
  type Run,
  type RunCall,
} from '../timetable/liveTimes';
import { NONE } from '../collections/packed';
import {
  currentRun,
  describeCall,
  headsignOfRun,
  publicTripId,
  routeOfRun,
  runDayStart,
  type RunKey,
} from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import { boardingPoints, type BoardingPoint } from './boardingPoints';

/** A week finds the rarest coach. */
const HORIZON_MS = 7 * DAY;
/** An overnight train still calls two service days after it set out. */
const DAYS_BEHIND = 2;

export interface BoardQuery extends Partial<SignedRoute> {
  stop: StopIndex;
  now: number;
}

interface Row extends RunKey {
  position: number;
  plannedAt: number;
  expectedAt: number;
  /** Read only where needed: most rows are pushed off the board again. */
  run?: Run;
}

/** Gathers the soonest rows, in order. */
class Rows {
  readonly kept: Row[] = [];
  /** Nothing expected after this can get onto the board. */
  private cutOff: number;

  constructor(
    private readonly timetable: Timetable,
    private readonly live: LiveTimes,
    private readonly query: BoardQuery
  ) {
    this.cutOff = query.now + HORIZON_MS;
    const points = boardingPoints(timetable, query.stop).filter(({ route }) =>
      this.isWantedRoute(route.name)
    );
    this.addRerouted();
    for (const point of points) this.addLive(point);
    let day = toWallTime(query.now).day - DAYS_BEHIND;
    for (; day <= toWallTime(this.cutOff + HOUR).day; day++)
      for (const point of points) this.addScheduled(point, day);
  }

  runOf({ run, trip, day }: Row): Run {
    return run ?? currentRun(this.timetable, this.live, trip as TripIndex, day);
  }

  private addRerouted(): void {
    const stops = this.timetable.stopsWithin(this.query.stop);
    for (const run of this.live.reroutedAt(stops)) {
      if (!this.isWantedRoute(routeOfRun(this.timetable, run).name)) continue;
      run.calls.slice(0, -1).forEach(({ stop, flags }, position) => {
        if (flags & CAN_BOARD && stops.includes(stop))
          this.offerCall(run, position);
      });
    }
  }

  private addLive({ pattern, position }: BoardingPoint): void {
    const { timetable, live } = this;
    const trips = timetable.patternTrips(pattern);
    live.forEachCall(trips, position, (trip, day, call) => {
      if (call) this.offer(this.rowOf({ trip, day }, position, call));
      else this.offerMoved(trip, day, position);
    });
  }

  private addScheduled(
    { route, pattern, position }: BoardingPoint,
    day: number
  ): void {
    const { timetable, live, query } = this;
    const dayStart = timetable.dayStart(timetable.networks[route.network], day);
    const { first, end } = timetable.patternTrips(pattern);
    for (let trip = first; trip < end; trip++) {
      if (dayStart + timetable.data.tripStart[trip] * SECOND > this.cutOff)
        return;
      const at = dayStart + timetable.departure(trip, position) * SECOND;
      if (at < query.now || !timetable.runsOn(trip, day)) continue;
      if (!live.mentions(trip, day))
        this.offer({ trip, day, position, plannedAt: at, expectedAt: at });
    }
  }

  /** Follows a planned call to its new platform, so the old one's board says so. */
  private offerMoved(trip: TripIndex, day: number, planned: number): void {
    const { timetable } = this;
    const run = currentRun(timetable, this.live, trip, day);
    const stop = timetable.callStop(timetable.tripPattern(trip), planned);
    const position = run.calls.findIndex(
      call =>
        call.plannedDeparture === timetable.departure(trip, planned) &&
        timetable.stationOf(call.stop) === timetable.stationOf(stop)
    );
    if (position !== NONE) this.offerCall(run, position);
  }

  private offerCall(run: Run, position: number): void {
    const { trip, day, calls } = run;
    const isKept = this.kept.some(
      row => row.trip === trip && row.day === day && row.position === position
    );
    if (!isKept)
      this.offer({ ...this.rowOf(run, position, calls[position]), run });
  }

  private rowOf(run: RunKey, position: number, call: RunCall): Row {
    const dayStart = runDayStart(this.timetable, run);
    return {
      trip: run.trip,
      day: run.day,
      position,
      plannedAt: dayStart + call.plannedDeparture * SECOND,
      expectedAt: dayStart + expectedDeparture(call) * SECOND,
    };
  }

  private offer(row: Row): void {
    const { kept } = this;
    const { plannedAt, expectedAt } = row;
    if (expectedAt < this.query.now || expectedAt > this.cutOff) return;
    if (!this.isWantedHeadsign(row)) return;
    const after = kept.findLastIndex(
      other =>
        (other.expectedAt - expectedAt || other.plannedAt - plannedAt) <= 0
    );
    kept.splice(after + 1, 0, row);
    if (kept.length < BOARD_ROWS) return;
    kept.length = BOARD_ROWS;
    this.cutOff = kept[BOARD_ROWS - 1].expectedAt;
  }

  private isWantedRoute(name: string): boolean {
    const { routeName } = this.query;
    return !routeName || isSameSign(name, routeName);
  }

  private isWantedHeadsign(row: Row): boolean {
    const { timetable, query } = this;
    if (!query.headsign) return true;
    const shown = row.run
      ? headsignOfRun(timetable, row.run, row.position)
      : timetable.headsign(row.trip as TripIndex, row.position);
    return isSameSign(shown, query.headsign);
  }
}

function describeRow(
  timetable: Timetable,
  run: Run,
  position: number
): Departure {
  const call = describeCall(timetable, run, position, 'Departure');
  const endsHere = run.calls
    .slice(position + 1)
    .every(({ flags }) => flags & SKIPPED);
  const cancelled = call.cancelled || endsHere;
  return {
    stopId: call.stopId,
    tripId: publicTripId(timetable, run),
    ...lineOfRun(timetable, run),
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
  const rows = new Rows(timetable, live, query);
  if (rows.kept.length === 0 && query.routeName && query.headsign)
    return departureBoard(timetable, live, { ...query, headsign: undefined });
  return rows.kept.map(row =>
    describeRow(timetable, rows.runOf(row), row.position)
  );
}
