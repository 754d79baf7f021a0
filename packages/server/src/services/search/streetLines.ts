// Straight lines that stand for streets, and where they cross.
import {
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  type Point,
} from '@sydney-transit/shared';
import { meanOf, offsetMetres } from './geometry';

interface Line {
  through: Point;
  /** In radians from east. */
  angle: number;
}

/** About 45°: a few doors, on either side, give only a rough line. */
const LEAST_SINE = 0.7;

/** The line of best fit, unless the points are too bunched to show one. */
export function lineThrough(points: Point[]): Line | null {
  if (points.length < 2) return null;
  const through = meanOf(points);
  let [difference, product, spread] = [0, 0, 0];
  for (const point of points) {
    const [east, north] = offsetMetres(point, through);
    difference += east ** 2 - north ** 2;
    product += 2 * east * north;
    spread += east ** 2 + north ** 2;
  }
  return Math.hypot(difference, product) < 0.7 * spread
    ? null
    : { through, angle: Math.atan2(product, difference) / 2 };
}

export function crossing(a: Line, b: Line): Point | null {
  const sine = Math.sin(b.angle - a.angle);
  if (Math.abs(sine) < LEAST_SINE) return null;
  const [east, north] = offsetMetres(b.through, a.through);
  const along = (east * Math.sin(b.angle) - north * Math.cos(b.angle)) / sine;
  const { lat, lon } = a.through;
  return {
    lat: lat + (along * Math.sin(a.angle)) / METRES_PER_DEGREE,
    lon: lon + (along * Math.cos(a.angle)) / metresPerDegreeOfLongitude(lat),
  };
}
