// How much of their ground two outlines share.
import { isDeepStrictEqual } from 'node:util';
import {
  boundsOf,
  toPoint,
  type Bounds,
  type LatLon,
} from '@sydney-transit/shared';
import { area } from '@turf/area';
import { featureCollection, polygon } from '@turf/helpers';
import { intersect } from '@turf/intersect';

type Shape = ReturnType<typeof shapeOf>;

export interface Footprint {
  shape: Shape;
  bounds: Bounds;
}

/** The common area as a share of each outline. */
export interface Overlap {
  ofSmaller: number;
  ofLarger: number;
}

const shapeOf = (outline: LatLon[]) =>
  polygon([[...outline, outline[0]].map(([lat, lon]) => [lon, lat])]);

/** In square metres. */
export function areaOf(outline: LatLon[]): number {
  return area(shapeOf(outline));
}

export function footprintOf(outline: LatLon[]): Footprint {
  return { shape: shapeOf(outline), bounds: boundsOf(outline.map(toPoint)) };
}

const areApart = (a: Bounds, b: Bounds): boolean =>
  a.north <= b.south ||
  b.north <= a.south ||
  a.east <= b.west ||
  b.east <= a.west;

/** Null where they share nothing. */
export function overlapOf(a: Footprint, b: Footprint): Overlap | null {
  if (areApart(a.bounds, b.bounds)) return null;
  if (isDeepStrictEqual(a.shape, b.shape)) return { ofSmaller: 1, ofLarger: 1 };
  const common = intersect(featureCollection([a.shape, b.shape]));
  if (!common) return null;
  const shares = [a, b].map(({ shape }) => area(common) / area(shape));
  return { ofSmaller: Math.max(...shares), ofLarger: Math.min(...shares) };
}
