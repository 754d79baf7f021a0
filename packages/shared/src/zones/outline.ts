// Where zones are: the CBD's box, and distances to a zone's outline.
import {
  boundsCentre,
  boundsContain,
  boundsOf,
  toPoint,
} from '../geo/distance';
import type { Bounds, LatLon, Point } from '../model/places';
import { distanceToPolygon } from '../geo/polygon';

export interface Outlined {
  polygon: LatLon[];
}

export const CBD_BOUNDS: Bounds = {
  south: -33.885,
  west: 151.198,
  north: -33.854,
  east: 151.217,
};

export function isInCbd(point: Point): boolean {
  return boundsContain(CBD_BOUNDS, point);
}

export function zoneCentre({ polygon }: Outlined): Point {
  return boundsCentre(boundsOf(polygon.map(toPoint)));
}

/** Metres in a straight line; 0 from inside. */
export function distanceToZone({ polygon }: Outlined, point: Point): number {
  return distanceToPolygon(polygon, point);
}

/** The zone that a tap means, if any is within reach. */
export function nearestZone<Zone extends Outlined>(
  zones: readonly Zone[],
  point: Point,
  withinMetres: number
): Zone | null {
  let nearest: Zone | null = null;
  let reach = withinMetres;
  for (const zone of zones) {
    const metres = distanceToZone(zone, point);
    if (metres <= reach) [nearest, reach] = [zone, metres];
  }
  return nearest;
}
