// The sentences that explain an empty or partial plan, and what a plan touches.
import {
  formatDate,
  formatDistance,
  toWallTime,
  type Journey,
} from '@sydney-transit/shared';
import { modeBits, routeModeBits, type Network } from '../timetable/layout';
import { readPublicTripId } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import type { JourneyEnd } from './accessEgress';
import type { PlanRequest } from './request';
import type { Walking } from './walking';

/** More networks than this are counted rather than named. */
const MAX_NAMED = 3;

function networksAt(
  timetable: Timetable,
  { stops }: JourneyEnd,
  { modes }: PlanRequest
): Set<Network> {
  const networks = new Set<Network>();
  for (const stop of stops.keys()) {
    for (const { pattern } of timetable.patternsAt(stop)) {
      const route = timetable.routes[timetable.patternRoute(pattern)];
      if (routeModeBits(route) & modeBits(modes)) {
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
  const [first, last] = ends.map(end => networksAt(timetable, end, request));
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

/** For each network with a wanted mode whose timetable misses the day. */
export function coverageNotices(
  timetable: Timetable,
  { time, modes }: PlanRequest
): string[] {
  // A network's days are those of its own time zone.
  const hasStarted = (network: Network): boolean =>
    time >= timetable.dayStart(network, network.firstDay);
  const hasEnded = (network: Network): boolean =>
    time >= timetable.dayStart(network, network.lastDay + 1);
  const missing = timetable.networks.filter(
    (network, i) =>
      (!hasStarted(network) || hasEnded(network)) &&
      timetable.routes.some(
        route => route.network === i && modes.includes(route.mode)
      )
  );
  if (missing.length > MAX_NAMED) {
    return [
      `${missing.length} timetables do not cover ${formatDate(toWallTime(time).day)}, so some services are missing.`,
    ];
  }
  return missing.map(network => {
    const { name, firstDay, lastDay } = network;
    const limit = hasEnded(network)
      ? `ends on ${formatDate(lastDay)}`
      : `starts on ${formatDate(firstDay)}`;
    return `The ${name} timetable ${limit}, so its services are missing.`;
  });
}

/** Why there is no journey. */
export function emptyNotices(
  timetable: Timetable,
  walking: Walking,
  request: PlanRequest,
  ends: JourneyEnd[]
): string[] {
  const modes = modeBits(request.modes);
  const limit = formatDistance(request.maxWalk);
  const outOfReach = ends.flatMap((end, i) => {
    if (networksAt(timetable, end, request).size > 0) return [];
    const nearest = walking.nearest(end.spot, modes);
    if (!nearest) return [];
    const name = timetable.stopName(timetable.stationOf(nearest.stop));
    return `No stop is within your ${limit} walking limit of the ${i === 0 ? 'start' : 'destination'}. The nearest is ${name}, a ${formatDistance(nearest.metres)} walk away.`;
  });
  if (outOfReach.length > 0) return outOfReach;
  const days = request.timeMode === 'depart' ? 'the next' : 'the day before';
  return [
    `No journeys were found for that day or ${days}. Try more modes or a longer walk.`,
  ];
}
