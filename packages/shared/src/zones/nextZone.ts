// Where to go when a zone turns out to be full, or no use.
import type { Point } from '../model/places';
import { MINUTE } from '../time/sydney';
import {
  zoneRoutes,
  type Door,
  type StreetGraph,
  type Travel,
} from '../streets';
import type { LoadingZone } from '../model/zones';
import { distanceToZone, isInCbd } from './outline';
import { minutesAllowed, zoneStatus } from './status';
import { stayLimitMin, type Vehicle } from '../model/vehicles';

export const FULL_FOR = 10 * MINUTE;
/** A van this near a zone is at its kerb, facing the way that it runs. */
const AT_KERB_METRES = 50;
export const DRIVE_METRES_PER_MIN = 250;
export const WALK_METRES_PER_MIN = 70;

export interface NextZoneQuery {
  /** The zone that is no use; one of `zones`. */
  from: LoadingZone;
  van: Point | null;
  door: Door | null;
  vehicle: Vehicle;
  at: number;
  minutes: number;
  fullIds: ReadonlySet<string>;
}

export interface NextZone {
  zone: LoadingZone;
  drive: Travel;
}

/** Whether a drive starts from where the van is, rather than from this zone's kerb. */
export function hasMovedOn(zone: LoadingZone, van: Point | null): van is Point {
  return !!van && isInCbd(van) && distanceToZone(zone, van) > AT_KERB_METRES;
}

/** The zone that costs least time, driving there and walking to the door and back, and allows the stop on arrival. */
export function nextBestZone(
  zones: readonly LoadingZone[],
  { from, van, door, vehicle, at, minutes, fullIds }: NextZoneQuery,
  streets: StreetGraph | null
): NextZone | null {
  const routes = zoneRoutes(streets, zones);
  const drives = routes.drivesFrom(
    hasMovedOn(from, van) ? van : zones.indexOf(from)
  );
  const walks = door && routes.walksFrom(door);
  const driveMin = (index: number): number =>
    drives.metres[index] / DRIVE_METRES_PER_MIN;
  const cost = (index: number): number =>
    driveMin(index) + (2 * (walks?.metres[index] ?? 0)) / WALK_METRES_PER_MIN;

  const best = [...zones.keys()]
    .sort((a, b) => cost(a) - cost(b))
    .find(index => {
      const zone = zones[index];
      if (zone === from || fullIds.has(zone.id)) return false;
      const needed = Math.min(minutes, stayLimitMin(zone, vehicle));
      const arrival = at + Math.ceil(driveMin(index)) * MINUTE;
      const status = zoneStatus(zone, vehicle, arrival);
      return (
        status.state === 'open' && minutesAllowed(status, arrival) >= needed
      );
    });
  if (best === undefined) return null;
  const isStraight = drives.isStraight[best] === 1;
  return {
    zone: zones[best],
    drive: { by: 'drive', metres: drives.metres[best], isStraight },
  };
}
