// Finds what a realtime feed's ids mean in the timetable. Ids are private to a
// feed, so only the networks that it serves are searched.
import { dayOf, HOUR, SECOND, toWallTime } from '@sydney-transit/shared';
import type { RouteIndex, StopIndex, TripIndex } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import type { TripDescriptor } from './generated/gtfsRealtime';

const SECONDS_PER_DAY = 86_400;
/** A run this near is the one meant, whichever service day it belongs to. */
const NEAR_AHEAD_MS = 3 * HOUR;
const NEAR_BEHIND_MS = 6 * HOUR;
/** Until this hour, services belong to the day before. */
const OPERATING_DAY_START_MS = 3 * HOUR;

export interface DatedTrip {
  trip: TripIndex;
  day: number;
  /** From the instant asked about to the run: negative once it has ended. */
  msAhead: number;
}

export function startSecondsOf({ startTime }: TripDescriptor): number | null {
  const parts = /^(\d{1,3}):(\d\d):(\d\d)$/.exec(startTime);
  return parts && +parts[1] * 3600 + +parts[2] * 60 + +parts[3];
}

export function startDayOf({ startDate }: TripDescriptor): number | null {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(startDate);
  return (
    parts && dayOf({ year: +parts[1], month: +parts[2], dayOfMonth: +parts[3] })
  );
}

export function leastBy<Item>(
  items: Item[],
  cost: (item: Item) => number
): Item | undefined {
  let best = items.at(0);
  for (const item of items.slice(1)) {
    if (cost(item) < cost(best as Item)) best = item;
  }
  return best;
}

export class FeedIndex {
  private readonly stops = new Map<string, StopIndex>();
  private readonly routes = new Map<string, RouteIndex>();
  private readonly servesNetwork: boolean[];

  constructor(
    readonly timetable: Timetable,
    readonly feedName: string,
    networks: string[]
  ) {
    this.servesNetwork = timetable.networks.map(({ name }) =>
      networks.includes(name)
    );
    timetable.routes.forEach(({ network, gtfsId }, route) => {
      if (this.servesNetwork[network]) {
        this.routes.set(gtfsId, route as RouteIndex);
      }
    });
  }

  stop(id: string): StopIndex | undefined {
    let stop = this.stops.get(id);
    if (stop === undefined) {
      stop = this.timetable.findStop(id);
      if (stop !== undefined) this.stops.set(id, stop);
    }
    return stop;
  }

  route(id: string): RouteIndex | undefined {
    return this.routes.get(id);
  }

  /** The run that a message means when it speaks of the instant `at`. */
  run(descriptor: TripDescriptor, at: number): DatedTrip | undefined {
    const runs = this.tripsOf(descriptor).flatMap(trip =>
      this.daysOf(descriptor, trip, at)
        .filter(day => this.timetable.runsOn(trip, day))
        .map(day => ({ trip, day, msAhead: this.msAhead(trip, day, at) }))
    );
    const nearest = (some: DatedTrip[]): DatedTrip | undefined =>
      leastBy(some, run => Math.abs(run.msAhead));
    if (startDayOf(descriptor) !== null) return nearest(runs);

    // A morning's cancellation is still listed that evening, when tomorrow's
    // run of the same trip is the nearer of the two.
    const operatingDay = toWallTime(at - OPERATING_DAY_START_MS).day;
    return nearest(
      runs.filter(
        ({ day, msAhead }) =>
          day === operatingDay ||
          (msAhead <= NEAR_AHEAD_MS && msAhead >= -NEAR_BEHIND_MS)
      )
    );
  }

  private tripsOf(descriptor: TripDescriptor): TripIndex[] {
    const { timetable } = this;
    const startTime = startSecondsOf(descriptor);
    const trips = timetable
      .tripsWithId(descriptor.tripId)
      .filter(trip => this.servesNetwork[timetable.tripRoute(trip).network]);
    // The repeats of a trip in frequencies.txt differ only in their start.
    const starting = trips.filter(
      trip => timetable.departure(trip, 0) === startTime
    );
    return starting.length > 0 ? starting : trips;
  }

  private daysOf(
    descriptor: TripDescriptor,
    trip: TripIndex,
    at: number
  ): number[] {
    const startDay = startDayOf(descriptor);
    const startTime = startSecondsOf(descriptor);
    if (startDay === null) {
      const { day } = toWallTime(at);
      return [day - 2, day - 1, day, day + 1];
    }
    // Tuesday's 24:40 may be given as Wednesday's 00:40.
    const mayBeCalendarDate =
      startTime !== null &&
      startTime + SECONDS_PER_DAY === this.timetable.departure(trip, 0);
    return mayBeCalendarDate ? [startDay - 1, startDay] : [startDay];
  }

  private msAhead(trip: TripIndex, day: number, at: number): number {
    const { timetable } = this;
    const last = timetable.callCount(timetable.tripPattern(trip)) - 1;
    const dayStart = timetable.dayStart(timetable.tripNetwork(trip), day);
    const start = dayStart + timetable.departure(trip, 0) * SECOND;
    const end = dayStart + timetable.arrival(trip, last) * SECOND;
    return Math.min(end - at, Math.max(start - at, 0));
  }
}
