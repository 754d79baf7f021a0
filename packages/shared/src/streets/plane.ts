// The CBD as a flat plane, in metres east and north of its centre.
import {
  METRES_PER_DEGREE,
  SYDNEY_CENTRE,
  metresPerDegreeOfLongitude,
} from '../geo/distance';
import type { LatLon, Point } from '../model/places';

export interface Xy {
  x: number;
  y: number;
}

const METRES_PER_DEGREE_EAST = metresPerDegreeOfLongitude(SYDNEY_CENTRE.lat);

export function toPlane({ lat, lon }: Point): Xy {
  return {
    x: (lon - SYDNEY_CENTRE.lon) * METRES_PER_DEGREE_EAST,
    y: (lat - SYDNEY_CENTRE.lat) * METRES_PER_DEGREE,
  };
}

export function fromPlane({ x, y }: Xy): LatLon {
  return [
    SYDNEY_CENTRE.lat + y / METRES_PER_DEGREE,
    SYDNEY_CENTRE.lon + x / METRES_PER_DEGREE_EAST,
  ];
}

/** How far `point` lies from `origin` in the direction of the unit vector. */
export function metresAhead(origin: Xy, direction: Xy, point: Xy): number {
  return (
    (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y
  );
}
