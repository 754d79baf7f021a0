// Small sums on points and boxes.
import {
  distanceMetres,
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  nearestWithin,
  pointBetween,
  type Bounds,
  type Point,
} from '@sydney-transit/shared';

/** Zero inside the box. */
export function metresToBounds(point: Point, bounds: Bounds): number {
  return distanceMetres(point, nearestWithin(bounds, point));
}

export function pointBounds({ lat, lon }: Point): Bounds {
  return { south: lat, west: lon, north: lat, east: lon };
}

export function closestPair<A extends Point, B extends Point>(
  first: readonly A[],
  second: readonly B[]
): { a: A; b: B; metres: number } | null {
  let best: { a: A; b: B; metres: number } | null = null;
  for (const a of first)
    for (const b of second) {
      const metres = distanceMetres(a, b);
      if (!best || metres < best.metres) best = { a, b, metres };
    }
  return best;
}

export function meanOf(points: Point[]): Point {
  return points.reduce((mean, point, index) =>
    pointBetween(mean, point, 1 / (index + 1))
  );
}

export function offsetMetres(
  point: Point,
  from: Point
): [east: number, north: number] {
  return [
    (point.lon - from.lon) * metresPerDegreeOfLongitude(from.lat),
    (point.lat - from.lat) * METRES_PER_DEGREE,
  ];
}

export function nearestOnLine(line: Point[], point: Point): Point {
  const feet = line.slice(1).map((end, index) => {
    const start = line[index];
    const [east, north] = offsetMetres(end, start);
    const [x, y] = offsetMetres(point, start);
    const share = (x * east + y * north) / (east ** 2 + north ** 2 || 1);
    return pointBetween(start, end, Math.min(1, Math.max(0, share)));
  });
  return closestPair([point], feet)?.b ?? line[0];
}
