// How much of their ground two outlines share.
import {
  METRES_PER_DEGREE,
  boundsOf,
  distanceToZone,
  metresPerDegreeOfLongitude,
  toPoint,
  type Bounds,
  type LatLon,
} from '@sydney-transit/shared';

const SAMPLES_ACROSS = 40;

export interface Footprint {
  polygon: LatLon[];
  bounds: Bounds;
  area: number;
}

/** The common area as a share of each outline. */
export interface Overlap {
  ofSmaller: number;
  ofLarger: number;
}

const squareMetresPerSquareDegree = (lat: number): number =>
  METRES_PER_DEGREE * metresPerDegreeOfLongitude(lat);

/** In square metres. */
export function areaOf(polygon: LatLon[]): number {
  const [[originLat]] = polygon;
  const doubled = polygon.reduce((sum, [lat, lon], index) => {
    const [nextLat, nextLon] = polygon[(index + 1) % polygon.length];
    return sum + (nextLon - lon) * (lat + nextLat - 2 * originLat);
  }, 0);
  return Math.abs((doubled / 2) * squareMetresPerSquareDegree(originLat));
}

export function footprintOf(polygon: LatLon[]): Footprint {
  return {
    polygon,
    bounds: boundsOf(polygon.map(toPoint)),
    area: areaOf(polygon),
  };
}

/** Estimated on a grid over the common box. Null where the boxes are apart. */
export function overlapOf(a: Footprint, b: Footprint): Overlap | null {
  const south = Math.max(a.bounds.south, b.bounds.south);
  const west = Math.max(a.bounds.west, b.bounds.west);
  const latStep =
    (Math.min(a.bounds.north, b.bounds.north) - south) / SAMPLES_ACROSS;
  const lonStep =
    (Math.min(a.bounds.east, b.bounds.east) - west) / SAMPLES_ACROSS;
  if (latStep <= 0 || lonStep <= 0) return null;
  if (a.polygon.join() === b.polygon.join())
    return { ofSmaller: 1, ofLarger: 1 };
  let inBoth = 0;
  for (let row = 0.5; row < SAMPLES_ACROSS; row++) {
    for (let column = 0.5; column < SAMPLES_ACROSS; column++) {
      const point = {
        lat: south + row * latStep,
        lon: west + column * lonStep,
      };
      if (distanceToZone(a, point) === 0 && distanceToZone(b, point) === 0)
        inBoth++;
    }
  }
  const area = inBoth * latStep * lonStep * squareMetresPerSquareDegree(south);
  return {
    ofSmaller: Math.min(1, area / Math.min(a.area, b.area)),
    ofLarger: Math.min(1, area / Math.max(a.area, b.area)),
  };
}
