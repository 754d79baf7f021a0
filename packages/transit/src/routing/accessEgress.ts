// Access and egress: the walks between a journey's ends and nearby stops.
import type { PlaceRef } from '@sydney-transit/shared';
import type { StopIndex } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import type { AccessEgress } from './raptor';
import type { TripEnd } from './request';
import { accessSeconds, type WalkEnd, type Walking } from './walking';

export interface JourneyEnd {
  place: PlaceRef;
  spot: WalkEnd;
  /** The metres to each stop within reach. A station's platforms are at 0. */
  stops: Map<StopIndex, number>;
}

export function placeOfStop(timetable: Timetable, stop: StopIndex): PlaceRef {
  return {
    name: timetable.stopName(timetable.stationOf(stop)),
    ...timetable.stopPoint(stop),
    stopId: timetable.stopId(stop),
  };
}

/** `name` is used where the end is a bare point. */
export function findEnd(
  timetable: Timetable,
  walking: Walking,
  end: TripEnd,
  { name, maxWalk }: { name: string; maxWalk: number }
): JourneyEnd {
  const isStop = typeof end === 'number';
  const spot = isStop ? walking.spotOf(end) : end;
  const stops = new Map(
    walking.walksFrom(spot, maxWalk).map(({ stop, metres }) => [stop, metres])
  );
  if (!isStop) return { place: { name, ...end }, spot, stops };
  for (const stop of timetable.stopsWithin(end)) stops.set(stop, 0);
  return { place: placeOfStop(timetable, end), spot, stops };
}

/** By node. */
export function accessEgressOf(
  nodes: Nodes,
  end: JourneyEnd
): Map<number, AccessEgress> {
  const walks = new Map<number, AccessEgress>();
  for (const [stop, metres] of end.stops) {
    for (const node of nodes.at(stop)) {
      walks.set(node, { node, metres, seconds: accessSeconds(metres) });
    }
  }
  return walks;
}
