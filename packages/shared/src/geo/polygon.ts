// How far a point is from a small polygon.
import { METRES_PER_DEGREE, metresPerDegreeOfLongitude } from './distance';
import type { LatLon, Point } from '../model/places';

/** Metres in a straight line; 0 from inside. */
export function distanceToPolygon(polygon: LatLon[], point: Point): number {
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
