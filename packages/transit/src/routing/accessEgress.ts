// Access and egress: the walks between a journey's ends and nearby stops.
import type { PlaceRef } from '@sydney-transit/shared';
import type { StopIndex } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import type { AccessEgress } from './raptor';
import type { PlanRequest } from './request';
import {
  accessSeconds,
  walkMetres,
  type WalkEnd,
  type Walking,
} from './walking';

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

export function findEnds(
  timetable: Timetable,
  walking: Walking,
  { from, to, maxWalk }: PlanRequest
): JourneyEnd[] {
  return [from, to].map((end, i) => {
    const isStop = typeof end === 'number';
    const spot = isStop ? walking.spotOf(end) : end;
    const stops = walking.metresToStops(spot, maxWalk);
    const name = i === 0 ? 'Start' : 'Destination';
    if (!isStop) return { place: { name, ...end }, spot, stops };
    for (const stop of timetable.stopsWithin(end)) stops.set(stop, 0);
    return { place: placeOfStop(timetable, end), spot, stops };
  });
}

/** The walk the whole way, if within the limit. Zero for the same place. */
export function plainWalkMetres(
  timetable: Timetable,
  walking: Walking,
  [{ spot: from }, { spot: to }]: JourneyEnd[],
  maxWalk: number
): number | undefined {
  const [a, b] = [from.stop, to.stop];
  if (a !== undefined && b !== undefined) {
    if (timetable.stationOf(a) === b || timetable.stationOf(b) === a) return 0;
  }
  const metres = walkMetres(from, to);
  const isWalkable = metres <= maxWalk && walking.isPossible(from, to, metres);
  return isWalkable ? metres : undefined;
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
