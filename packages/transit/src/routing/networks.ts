// The networks whose live times could change a plan.
import type { Journey } from '@sydney-transit/shared';
import { modeBits, routeModeBits, type Network } from '../timetable/layout';
import { readPublicTripId } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import type { JourneyEnd } from './accessEgress';
import type { PlanRequest } from './request';

function networksNear(
  timetable: Timetable,
  { stops }: JourneyEnd,
  { modes }: PlanRequest
): Set<Network> {
  const networks = new Set<Network>();
  const allowed = modeBits(modes);
  for (const stop of stops.keys()) {
    for (const { pattern } of timetable.patternsAt(stop)) {
      const route = timetable.routes[timetable.patternRoute(pattern)];
      if (routeModeBits(route) & allowed) {
        networks.add(timetable.networks[route.network]);
      }
    }
  }
  return networks;
}

/**
 * Those ridden, and those that serve both ends, where a late service could be
 * the better one. With no journey, those that serve either end.
 */
export function networksTouched(
  timetable: Timetable,
  request: PlanRequest,
  ends: JourneyEnd[],
  journeys: Journey[]
): string[] {
  const [first, last] = ends.map(end => networksNear(timetable, end, request));
  const nearby =
    journeys.length === 0
      ? [...first, ...last]
      : [...first].filter(network => last.has(network));
  const ridden = journeys
    .flatMap(journey => journey.legs)
    .flatMap(
      leg => readPublicTripId(timetable, leg.tripId ?? '')?.network ?? []
    );
  return [...new Set([...ridden, ...nearby.map(network => network.name)])];
}
