// What the timetable alone has leaving a station or platform.
import { SECOND } from '@sydney-transit/shared';
import {
  CAN_BOARD,
  type PatternIndex,
  type Route,
  type StopIndex,
  type TripIndex,
} from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';

export interface BoardingPoint {
  route: Route;
  pattern: PatternIndex;
  position: number;
}

export interface PlannedDeparture {
  trip: TripIndex;
  position: number;
  at: number;
}

function callsWithin(timetable: Timetable, stop: StopIndex): BoardingPoint[] {
  return timetable
    .stopsWithin(stop)
    .flatMap(platform => timetable.patternsAt(platform))
    .map(({ pattern, position }) => ({
      route: timetable.routes[timetable.patternRoute(pattern)],
      pattern,
      position,
    }));
}

/** Leaves out services that end here, only set down, or pass through. */
export function boardingPoints(
  timetable: Timetable,
  stop: StopIndex
): BoardingPoint[] {
  return callsWithin(timetable, stop).filter(
    ({ pattern, position }) =>
      timetable.callFlags(pattern, position) & CAN_BOARD &&
      position < timetable.callCount(pattern) - 1
  );
}

/** Takes in the whole station, since a service can move to any platform. */
export function networksAt(timetable: Timetable, stop: StopIndex): Set<string> {
  return new Set(
    callsWithin(timetable, timetable.stationOf(stop)).map(
      ({ route }) => timetable.networks[route.network].name
    )
  );
}

/** One service day's departures between two instants, in order. */
export function plannedDepartures(
  timetable: Timetable,
  points: BoardingPoint[],
  day: number,
  from: number,
  until: number
): PlannedDeparture[] {
  const found: PlannedDeparture[] = [];
  const dayStarts: number[] = [];
  for (const { route, pattern, position } of points) {
    const network = timetable.networks[route.network];
    const dayStart = (dayStarts[route.network] ??= timetable.dayStart(
      network,
      day
    ));
    if (dayStart > until) continue;
    const { first, end } = timetable.patternTrips(pattern);
    for (let trip = first; trip < end; trip++) {
      const at = dayStart + timetable.departure(trip, position) * SECOND;
      if (at >= from && at <= until && timetable.runsOn(trip, day)) {
        found.push({ trip, position, at });
      }
    }
  }
  return found.sort((a, b) => a.at - b.at);
}
