// Coarse lines down the middle of the harbour, its bays and the wide rivers,
// which no estimated walk may cross. A model drew them for this project.
import type { LatLon, Point } from '@sydney-transit/shared';
import waterways from './waterways.json';

interface WaterSegment {
  south: number;
  north: number;
  from: Point;
  to: Point;
}

const SEGMENTS: WaterSegment[] = Object.values(waterways).flatMap(line =>
  (line as LatLon[]).slice(1).map(([lat, lon], i) => ({
    south: Math.min(lat, line[i][0]),
    north: Math.max(lat, line[i][0]),
    from: { lat: line[i][0], lon: line[i][1] },
    to: { lat, lon },
  }))
);

function isLeftOf(from: Point, to: Point, { lat, lon }: Point): boolean {
  return (
    (to.lon - from.lon) * (lat - from.lat) >
    (to.lat - from.lat) * (lon - from.lon)
  );
}

export function crossesWater(a: Point, b: Point): boolean {
  const south = Math.min(a.lat, b.lat);
  const north = Math.max(a.lat, b.lat);
  for (const segment of SEGMENTS) {
    if (segment.north < south || segment.south > north) continue;
    const { from, to } = segment;
    if (
      isLeftOf(from, to, a) !== isLeftOf(from, to, b) &&
      isLeftOf(a, b, from) !== isLeftOf(a, b, to)
    ) {
      return true;
    }
  }
  return false;
}
