// Coarse lines down the middle of the harbour, its bays and the wide rivers,
// which no estimated walk may cross. A model drew them for this project.
import {
  boundsOf,
  boundsOverlap,
  toPoint,
  type Bounds,
  type LatLon,
  type Point,
} from '@sydney-transit/shared';
import waterways from './waterways.json';

interface WaterSegment extends Bounds {
  from: Point;
  to: Point;
}

const SEGMENTS: WaterSegment[] = Object.values(waterways).flatMap(line => {
  const points = (line as LatLon[]).map(toPoint);
  return points.slice(1).map((to, i) => {
    const from = points[i];
    return { from, to, ...boundsOf([from, to]) };
  });
});

export const waterWithin = (box: Bounds): WaterSegment[] =>
  SEGMENTS.filter(segment => boundsOverlap(segment, box));

function isLeftOf(from: Point, to: Point, { lat, lon }: Point): boolean {
  return (
    (to.lon - from.lon) * (lat - from.lat) >
    (to.lat - from.lat) * (lon - from.lon)
  );
}

export function crossesWater(
  water: WaterSegment[],
  a: Point,
  b: Point
): boolean {
  return water.some(
    ({ from, to }) =>
      isLeftOf(from, to, a) !== isLeftOf(from, to, b) &&
      isLeftOf(a, b, from) !== isLeftOf(a, b, to)
  );
}
