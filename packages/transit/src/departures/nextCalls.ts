// Finds the calls that leave a station or platform soonest, on live times.
import {
  BOARD_ROWS,
  DAY,
  HOUR,
  SECOND,
  toWallTime,
} from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import { LONGEST_LOCATED_DELAY_SECONDS } from '../realtime/locateVehicle';
import { hasLeft } from '../realtime/progress';
import {
  locatedRun,
  vehicleRowOf,
  type TransitSnapshot,
} from '../realtime/snapshot';
import {
  CAN_BOARD,
  type Route,
  type StopIndex,
  type TripIndex,
} from '../timetable/layout';
import { expectedDeparture, type Run } from '../timetable/liveTimes';
import {
  currentRun,
  plannedHeadsign,
  routeOfRun,
  runDayStart,
  type RunKey,
} from '../timetable/runs';
import { MAX_DAYS_RUNNING } from '../timetable/serviceDays';
import { stopServices, type BoardingPoint } from './stopServices';

/** A week finds the rarest coach. */
const HORIZON_MS = 7 * DAY;
const LOOK_BACK_MS = LONGEST_LOCATED_DELAY_SECONDS * SECOND;

export interface CallFilter {
  route(route: Route): boolean;
  /** Is given the timetable's headsign. */
  headsign?(headsign: string): boolean;
}

export interface RunCallAt {
  run: Run;
  position: number;
}

interface Candidate extends RunKey {
  position: number;
  plannedAt: number;
  expectedAt: number;
  /** Read only where needed: most candidates are pushed off the board again. */
  run?: Run;
}

class NextCalls {
  /** In order. */
  private readonly kept: Candidate[] = [];
  /** Nothing expected after this can get onto the board. */
  private cutOff: number;

  constructor(
    private readonly snapshot: TransitSnapshot,
    private readonly stop: StopIndex,
    private readonly filter: CallFilter
  ) {
    this.cutOff = snapshot.now + HORIZON_MS;
  }

  find(): RunCallAt[] {
    const { timetable, live, now } = this.snapshot;
    const points = stopServices(timetable, this.stop).points.filter(
      ({ route }) => this.filter.route(route)
    );
    this.addRerouted();
    for (const point of points) this.addUpdated(point);
    let day = toWallTime(now).day - MAX_DAYS_RUNNING;
    for (; day <= toWallTime(this.cutOff + HOUR).day; day++) {
      const starts = timetable.networks.map(network =>
        timetable.dayStart(network, day)
      );
      for (const point of points)
        this.addScheduled(point, day, starts[point.route.network]);
    }
    return this.kept.map(({ run, trip, day, position }) => ({
      run: run ?? currentRun(timetable, live, trip as TripIndex, day),
      position,
    }));
  }

  private addRerouted(): void {
    const { timetable, live } = this.snapshot;
    const stops = timetable.stopsWithin(this.stop);
    for (const run of live.reroutedAt(stops)) {
      if (!this.filter.route(routeOfRun(timetable, run))) continue;
      run.calls.slice(0, -1).forEach(({ stop }, position) => {
        if (stops.includes(stop) && run.calls[position + 1].stop !== stop)
          this.offerRun(run, position);
      });
    }
  }

  private addUpdated({ pattern, position, route }: BoardingPoint): void {
    const { timetable, live } = this.snapshot;
    const network = timetable.networks[route.network];
    live.forEachCall(
      timetable.patternTrips(pattern),
      position,
      (trip, day, call) => {
        if (!call) return this.offerMoved(trip, day, position);
        const dayStart = timetable.dayStart(network, day);
        const plannedAt = dayStart + call.plannedDeparture * SECOND;
        const expectedAt = dayStart + expectedDeparture(call) * SECOND;
        this.offerTrip(
          { trip, day, position, plannedAt, expectedAt },
          call.estimatedDeparture !== null
        );
      }
    );
  }

  private addScheduled(
    { pattern, position, earliest, latest, longestRunIn }: BoardingPoint,
    day: number,
    dayStart: number
  ): void {
    const { timetable, live, now } = this.snapshot;
    if (dayStart + earliest * SECOND > this.cutOff) return;
    const oldest = (now - LOOK_BACK_MS - dayStart) / SECOND;
    if (latest < oldest) return;
    const first = timetable.firstTripFrom(pattern, oldest - longestRunIn);
    const { end } = timetable.patternTrips(pattern);
    for (let trip = first; trip < end; trip++) {
      if (dayStart + timetable.data.tripStart[trip] * SECOND > this.cutOff)
        return;
      const at = dayStart + timetable.departure(trip, position) * SECOND;
      if (at < now - LOOK_BACK_MS || !timetable.runsOn(trip, day)) continue;
      if (!live.mentions(trip, day))
        this.offerTrip(
          { trip, day, position, plannedAt: at, expectedAt: at },
          false
        );
    }
  }

  /** Follows a planned call to its new platform, so the old one's board says so. */
  private offerMoved(trip: TripIndex, day: number, planned: number): void {
    const { timetable, live } = this.snapshot;
    const run = currentRun(timetable, live, trip, day);
    const stop = timetable.callStop(timetable.tripPattern(trip), planned);
    const position = run.calls.findIndex(
      call =>
        call.plannedDeparture === timetable.departure(trip, planned) &&
        timetable.stationOf(call.stop) === timetable.stationOf(stop)
    );
    if (position !== NONE) this.offerRun(run, position);
  }

  /** The vehicle is consulted only where no prediction puts it in the future. */
  private offerTrip(candidate: Candidate, isPredicted: boolean): void {
    const { timetable, live, now } = this.snapshot;
    const { trip, day, position, expectedAt } = candidate;
    if (expectedAt < now - LOOK_BACK_MS || expectedAt > this.cutOff) return;
    const isAhead = expectedAt >= now;
    if (!(isPredicted && isAhead) && vehicleRowOf(this.snapshot, candidate))
      this.offerRun(
        currentRun(timetable, live, trip as TripIndex, day),
        position
      );
    else if (isAhead) this.keep(candidate);
  }

  private offerRun(current: Run, position: number): void {
    const { timetable, now } = this.snapshot;
    const { trip, day } = current;
    const isKept = this.kept.some(
      other =>
        other.trip === trip && other.day === day && other.position === position
    );
    if (isKept || !(current.calls[position].flags & CAN_BOARD)) return;
    const run = locatedRun(this.snapshot, current);
    if (hasLeft(timetable, run, position, now)) return;
    const dayStart = runDayStart(timetable, run);
    const call = run.calls[position];
    const plannedAt = dayStart + call.plannedDeparture * SECOND;
    const expectedAt = dayStart + expectedDeparture(call) * SECOND;
    this.keep({ trip, day, position, plannedAt, expectedAt, run });
  }

  private keep(candidate: Candidate): void {
    const { kept } = this;
    const { plannedAt, expectedAt } = candidate;
    if (expectedAt > this.cutOff || !this.hasWantedHeadsign(candidate)) return;
    const after = kept.findLastIndex(
      other =>
        (other.expectedAt - expectedAt || other.plannedAt - plannedAt) <= 0
    );
    kept.splice(after + 1, 0, candidate);
    if (kept.length < BOARD_ROWS) return;
    kept.length = BOARD_ROWS;
    this.cutOff = kept[BOARD_ROWS - 1].expectedAt;
  }

  private hasWantedHeadsign({ run, trip, position }: Candidate): boolean {
    const { timetable } = this.snapshot;
    return (
      this.filter.headsign?.(
        run
          ? plannedHeadsign(timetable, run, position)
          : timetable.headsign(trip as TripIndex, position)
      ) ?? true
    );
  }
}

/** A board's worth, in order of expected time. */
export function nextCalls(
  snapshot: TransitSnapshot,
  stop: StopIndex,
  filter: CallFilter
): RunCallAt[] {
  return new NextCalls(snapshot, stop, filter).find();
}
