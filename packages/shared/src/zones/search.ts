// Finds the zones near a door that allow a stop of a given length.
import {
  zoneRoutes,
  type Door,
  type StreetGraph,
  type Travel,
} from '../streets';
import { HOUR, toWallTime } from '../time/sydney';
import { holidayOn } from './holidays';
import type { LoadingZone } from '../model/zones';
import { distanceToZone, isInCbd } from './outline';
import { minutesAllowed, zoneStatus, type ZoneStatus } from './status';
import { stayLimitMin, type Vehicle } from '../model/vehicles';
import { ZONE_WORDING } from './wording';

export const DEFAULT_STOP_MIN = 15;
const CLOSE_METRES = 250;
/** As far as a door outside the CBD is served from a zone inside it. */
const LONGEST_WALK_METRES = 500;
const FALLBACKS_OF_A_KIND = 3;

export interface ZoneQuery {
  /** The door to walk to or, by `drive`, where the van is. */
  point: Door;
  by?: Travel['by'];
  vehicle: Vehicle;
  /** The arrival time. */
  at: number;
  minutes: number;
  /** The most usable zones wanted. A few are found by a much shorter search. */
  limit?: number;
}

export interface ZoneMatch {
  zone: LoadingZone;
  status: ZoneStatus;
  /** In a straight line, to its outline. */
  distanceMetres: number;
  travel: Travel;
}

export interface ZoneSearch {
  outcome: 'found' | 'noneClose' | 'notPermitted' | 'outsideCbd';
  /** Null with `found`. */
  message: string | null;
  /** Where nothing close is usable: close zones worth knowing of. Listed first. */
  fallbacks: ZoneMatch[];
  /** Every open zone that allows the stop, nearest first. Outside the CBD, those within a walk. */
  usable: ZoneMatch[];
}

/**
 * Zones with their status, nearest first; with no streets, in a straight line.
 * On foot, those beyond `longestWalk` are left out.
 */
export function zonesByDistance(
  zones: readonly LoadingZone[],
  { point, by = 'walk', vehicle, at }: Omit<ZoneQuery, 'minutes'>,
  streets: StreetGraph | null = null,
  longestWalk = Infinity
): ZoneMatch[] {
  const routes = zoneRoutes(streets, zones);
  const { metres, isStraight } =
    by === 'walk'
      ? routes.walksFrom(point, longestWalk)
      : routes.drivesFrom(point);
  return [...zones.keys()]
    .filter(index => metres[index] < Infinity)
    .map(index => ({
      zone: zones[index],
      status: zoneStatus(zones[index], vehicle, at),
      distanceMetres: distanceToZone(zones[index], point),
      travel: { by, metres: metres[index], isStraight: isStraight[index] > 0 },
    }))
    .sort(
      (a, b) =>
        a.travel.metres - b.travel.metres || a.distanceMetres - b.distanceMetres
    );
}

/** One-way streets make the shortest drive long, so a van's reach is a circle. */
const isWithin =
  (metres: number) =>
  ({ travel, distanceMetres }: ZoneMatch): boolean =>
    (travel.by === 'walk' ? travel.metres : distanceMetres) <= metres;

const inState = (matches: ZoneMatch[], state: string): ZoneMatch[] =>
  matches.filter(({ status }) => status.state === state);

const usableAmong = (matches: ZoneMatch[], query: ZoneQuery): ZoneMatch[] =>
  inState(matches, 'open').filter(
    ({ status }) => minutesAllowed(status, query.at) >= query.minutes
  );

/** Looks beyond a walk only from inside the CBD, and only if it must. */
function matchesFor(
  zones: readonly LoadingZone[],
  query: ZoneQuery,
  streets: StreetGraph | null
): ZoneMatch[] {
  const within = (metres: number): ZoneMatch[] =>
    zonesByDistance(zones, query, streets, metres).filter(isWithin(metres));
  if (!isInCbd(query.point)) return within(LONGEST_WALK_METRES);
  if (query.limit && query.by !== 'drive')
    for (const metres of [CLOSE_METRES, LONGEST_WALK_METRES]) {
      const nearby = within(metres);
      if (usableAmong(nearby, query).length >= query.limit) return nearby;
    }
  return within(Infinity);
}

/** A zone that will allow the stop within the hour is worth more than one in doubt. */
function fallbacksAmong(
  close: ZoneMatch[],
  { at, vehicle, minutes }: ZoneQuery
): ZoneMatch[] {
  const opensAt = ({ status }: ZoneMatch): number =>
    status.nextOpenAt ?? Infinity;
  const opening = inState(close, 'closed')
    .filter(({ status }) => status.nextOpenAt !== null)
    .sort((a, b) => opensAt(a) - opensAt(b))
    .slice(0, FALLBACKS_OF_A_KIND);
  const isWorthWaitingFor = (match: ZoneMatch): boolean =>
    opensAt(match) <= at + HOUR && stayLimitMin(match.zone, vehicle) >= minutes;
  return [
    ...opening.filter(isWorthWaitingFor),
    ...inState(close, 'open').slice(0, FALLBACKS_OF_A_KIND),
    ...inState(close, 'unknown').slice(0, FALLBACKS_OF_A_KIND),
    ...opening.filter(match => !isWorthWaitingFor(match)),
  ];
}

function whyNoneClose(
  close: ZoneMatch[],
  { vehicle, at, minutes }: ZoneQuery,
  isOnFoot: boolean
): string {
  const within = isOnFoot
    ? `within a ${CLOSE_METRES} m walk`
    : `within ${CLOSE_METRES} m`;
  if (close.length === 0) return `There is no loading zone ${within}.`;
  const limit = Math.max(
    ...close.map(({ zone }) => stayLimitMin(zone, vehicle))
  );
  if (minutes > limit)
    return `Zones ${within} allow your vehicle ${limit} min at most.`;
  if (inState(close, 'open').length > 0)
    return `No open zone ${within} allows the ${minutes} min that you need.`;
  const holiday = holidayOn(toWallTime(at).day);
  if (holiday && close.some(({ status }) => status.reason === 'publicHoliday'))
    return `${holiday.name}: loading hours ${within} don't apply on a public holiday.`;
  if (inState(close, 'unknown').length === 0)
    return `Every zone ${within} is outside its loading hours.`;
  return `No zone ${within} is certain to be open. Some need their sign read.`;
}

export function findZones(
  zones: readonly LoadingZone[],
  query: ZoneQuery,
  streets: StreetGraph | null = null
): ZoneSearch {
  const isOutside = !isInCbd(query.point);
  if (query.vehicle === 'passengerVehicle' && !isOutside)
    return {
      outcome: 'notPermitted',
      message: ZONE_WORDING.passenger,
      fallbacks: [],
      usable: [],
    };

  const matches = matchesFor(zones, query, streets);
  const usable = usableAmong(matches, query);
  const close = matches.filter(isWithin(CLOSE_METRES));
  const isFound = usable.some(isWithin(CLOSE_METRES));
  const lists = {
    fallbacks: isFound ? [] : fallbacksAmong(close, query),
    usable: usable.slice(0, query.limit),
  };
  if (isOutside)
    return {
      outcome: 'outsideCbd',
      message: ZONE_WORDING.outsideCbd,
      ...lists,
    };
  if (isFound) return { outcome: 'found', message: null, ...lists };
  const isOnFoot = streets !== null && query.by !== 'drive';
  const message = whyNoneClose(close, query, isOnFoot);
  return { outcome: 'noneClose', message, ...lists };
}
