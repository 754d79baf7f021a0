// Where zones are: the CBD's box, and distances to a zone's outline.
import {
  METRES_PER_DEGREE,
  boundsCentre,
  boundsContain,
  boundsOf,
  metresPerDegreeOfLongitude,
  toPoint,
} from '../geo';
import type { Bounds, LatLon, Point } from '../model/places';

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
  const lonScale = metresPerDegreeOfLongitude(point.lat);
  let nearestSquared = Infinity;
  let isInside = false;
  // Each edge runs from a to b, in metres east and north of the point.
  let previous = polygon[polygon.length - 1];
  for (const corner of polygon) {
    const ax = (previous[1] - point.lon) * lonScale;
    const ay = (previous[0] - point.lat) * METRES_PER_DEGREE;
    const by = (corner[0] - point.lat) * METRES_PER_DEGREE;
    const dx = (corner[1] - previous[1]) * lonScale;
    const dy = by - ay;
    if (ay > 0 !== by > 0 && ax - (ay * dx) / dy > 0) isInside = !isInside;
    const along = -(ax * dx + ay * dy) / (dx * dx + dy * dy || 1);
    const share = Math.max(0, Math.min(1, along));
    const x = ax + share * dx;
    const y = ay + share * dy;
    nearestSquared = Math.min(nearestSquared, x * x + y * y);
    previous = corner;
  }
  return isInside ? 0 : Math.sqrt(nearestSquared);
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
