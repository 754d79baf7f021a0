// Finds the zones near a door that allow a stop of a given length.
import type { Point } from '../model/places';
import { HOUR, toWallTime } from '../time/sydney';
import { holidayOn } from './holidays';
import type { LoadingZone } from './model';
import { distanceToZone, isInCbd } from './outline';
import { minutesAllowed, zoneStatus, type ZoneStatus } from './status';
import { stayLimitMin, type Vehicle } from './vehicles';
import { ZONE_WORDING } from './wording';

export const DEFAULT_STOP_MIN = 15;
const CLOSE_METRES = 250;
const FALLBACKS_OF_A_KIND = 3;

export interface ZoneQuery {
  point: Point;
  vehicle: Vehicle;
  /** The arrival time. */
  at: number;
  minutes: number;
}

export interface ZoneMatch {
  zone: LoadingZone;
  status: ZoneStatus;
  distanceMetres: number;
}

export interface ZoneSearch {
  outcome: 'found' | 'noneClose' | 'notPermitted' | 'outsideCbd';
  /** Why nothing close is usable; null when something is. */
  message: string | null;
  /** Only with `noneClose`: close zones worth knowing of. Listed first. */
  fallbacks: ZoneMatch[];
  /** Every open zone that allows the stop, nearest first. */
  usable: ZoneMatch[];
}

/** Every zone with its status, nearest first. */
export function zonesByDistance(
  zones: readonly LoadingZone[],
  { point, vehicle, at }: Omit<ZoneQuery, 'minutes'>
): ZoneMatch[] {
  return zones
    .map(zone => ({
      zone,
      status: zoneStatus(zone, vehicle, at),
      distanceMetres: distanceToZone(zone, point),
    }))
    .sort((a, b) => a.distanceMetres - b.distanceMetres);
}

const inState = (matches: ZoneMatch[], state: string): ZoneMatch[] =>
  matches.filter(({ status }) => status.state === state);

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
  { vehicle, at, minutes }: ZoneQuery
): string {
  const within = `within ${CLOSE_METRES} m`;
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
  query: ZoneQuery
): ZoneSearch {
  const nothing = { fallbacks: [], usable: [] };
  if (!isInCbd(query.point))
    return {
      outcome: 'outsideCbd',
      message: ZONE_WORDING.outsideCbd,
      ...nothing,
    };
  if (query.vehicle === 'passengerVehicle')
    return {
      outcome: 'notPermitted',
      message: ZONE_WORDING.passenger,
      ...nothing,
    };

  const matches = zonesByDistance(zones, query);
  const usable = inState(matches, 'open').filter(
    ({ status }) => minutesAllowed(status, query.at) >= query.minutes
  );
  const isClose = (match: ZoneMatch): boolean =>
    match.distanceMetres <= CLOSE_METRES;
  if (usable.some(isClose))
    return { outcome: 'found', message: null, fallbacks: [], usable };
  const close = matches.filter(isClose);
  return {
    outcome: 'noneClose',
    message: whyNoneClose(close, query),
    fallbacks: fallbacksAmong(close, query),
    usable,
  };
}
