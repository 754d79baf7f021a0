// Coarse lines down the middle of the harbour, its bays and the wide rivers,
// which no estimated walk may cross. A model drew them for this project.
import type { Bounds, LatLon, Point } from '@sydney-transit/shared';
import waterways from './waterways.json';

interface WaterSegment extends Bounds {
  from: Point;
  to: Point;
}

const SEGMENTS: WaterSegment[] = Object.values(waterways).flatMap(line =>
  (line as LatLon[]).slice(1).map(([lat, lon], i) => ({
    south: Math.min(lat, line[i][0]),
    north: Math.max(lat, line[i][0]),
    west: Math.min(lon, line[i][1]),
    east: Math.max(lon, line[i][1]),
    from: { lat: line[i][0], lon: line[i][1] },
    to: { lat, lon },
  }))
);

export function waterWithin(box: Bounds): WaterSegment[] {
  return SEGMENTS.filter(
    ({ south, north, west, east }) =>
      north >= box.south &&
      south <= box.north &&
      east >= box.west &&
      west <= box.east
  );
}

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
