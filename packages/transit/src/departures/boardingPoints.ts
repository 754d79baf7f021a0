// Where services take on passengers at a station or platform.
import {
  CAN_BOARD,
  type PatternIndex,
  type Route,
  type StopIndex,
} from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';

export interface BoardingPoint {
  route: Route;
  pattern: PatternIndex;
  position: number;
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
