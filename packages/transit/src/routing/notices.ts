// The sentences that explain an empty or partial plan.
import {
  TRANSIT_MODES,
  formatDate,
  formatDistance,
  toWallTime,
  type Journey,
  type TransitMode,
} from '@sydney-transit/shared';
import { modeBits, routeModeBits, type Network } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import type { JourneyEnd } from './accessEgress';
import type { PlanRequest } from './request';
import type { Walking } from './walking';

/** More networks or modes than this are not named one by one. */
const MAX_NAMED = 3;
/** The longer walk that is tried, to see whether the limit is to blame. */
const LONG_WALK_METRES = 2000;

/** "regional train or bus". */
function modeNames(modes: readonly TransitMode[]): string {
  return modes
    .map(mode => mode.replace(/[A-Z]/, letter => ` ${letter.toLowerCase()}`))
    .join(' or ');
}

/** Those with a wanted mode. */
function networksFor(timetable: Timetable, { modes }: PlanRequest): Network[] {
  const wanted = modeBits(modes);
  return timetable.networks.filter((_, i) =>
    timetable.routes.some(
      route => route.network === i && routeModeBits(route) & wanted
    )
  );
}

/** A network's days are those of its own time zone. */
function covers(timetable: Timetable, network: Network, time: number): boolean {
  return (
    time >= timetable.dayStart(network, network.firstDay) &&
    time < timetable.dayStart(network, network.lastDay + 1)
  );
}

export function coverageNotices(
  timetable: Timetable,
  request: PlanRequest
): string[] {
  const { time } = request;
  const missing = networksFor(timetable, request).filter(
    network => !covers(timetable, network, time)
  );
  if (missing.length > MAX_NAMED) {
    return [
      `${missing.length} timetables do not cover ${formatDate(toWallTime(time).day)}, so some services are missing.`,
    ];
  }
  return missing.map(network => {
    const { name, firstDay, lastDay } = network;
    const limit =
      time < timetable.dayStart(network, firstDay)
        ? `starts on ${formatDate(firstDay)}`
        : `ends on ${formatDate(lastDay)}`;
    return `The ${name} timetable ${limit}, so its services are missing.`;
  });
}

export function longWalkNotices(
  journeys: Journey[],
  { maxWalk }: PlanRequest
): string[] {
  const longest = Math.max(
    ...journeys.flatMap(journey => journey.legs).map(leg => leg.walkMetres)
  );
  if (longest <= maxWalk) return [];
  // Rounded up, so that it never reads the same as the limit.
  const walk = formatDistance(Math.ceil(longest / 5) * 5);
  return [
    `These journeys include a walk of ${walk}, which is over your ${formatDistance(maxWalk)} walking limit.`,
  ];
}

/** Why there is no journey. `wouldFind` tries the request with a change. */
export function emptyNotices(
  timetable: Timetable,
  walking: Walking,
  request: PlanRequest,
  ends: JourneyEnd[],
  wouldFind: (change: Partial<PlanRequest>) => boolean
): string[] {
  const { modes, maxWalk, time, timeMode } = request;
  const isEveryMode = TRANSIT_MODES.every(mode => modes.includes(mode));
  const named = modes.length <= MAX_NAMED && modeNames(modes);
  const by = named || 'the chosen modes';
  const networks = networksFor(timetable, request);
  if (networks.length === 0) return [`The timetable has no services by ${by}.`];
  // Here coverageNotices has said it all.
  if (!networks.some(network => covers(timetable, network, time))) return [];

  const wanted = modeBits(modes);
  const limit = `your ${formatDistance(maxWalk)} walking limit`;
  const stop = isEveryMode
    ? 'stop'
    : named
      ? `${named} stop`
      : `stop for ${by}`;
  const outOfReach = ends.flatMap(({ spot, stops }, i) => {
    if ([...stops.keys()].some(near => walking.stopModes[near] & wanted))
      return [];
    const nearest = walking.nearest(spot, wanted);
    const sentence = `No ${stop} is within ${limit} of the ${i === 0 ? 'start' : 'destination'}.`;
    if (!nearest) return sentence;
    const name = timetable.stopName(timetable.stationOf(nearest.stop));
    return `${sentence} The nearest is ${name}, a ${formatDistance(nearest.metres)} walk away.`;
  });
  if (outOfReach.length > 0) return outOfReach;

  const days = `that day or the ${timeMode === 'depart' ? 'next' : 'day before'}`;
  if (!isEveryMode && wouldFind({ modes: TRANSIT_MODES })) {
    return [
      `No journeys by ${by} alone on ${days}. There are some by other modes.`,
    ];
  }
  if (maxWalk < LONG_WALK_METRES && wouldFind({ maxWalk: LONG_WALK_METRES })) {
    return [
      `No journeys keep within ${limit}. There are some with a longer walk.`,
    ];
  }
  return [`No journeys link these places on ${days}.`];
}
