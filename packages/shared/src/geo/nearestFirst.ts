// Orders a short list of places by their distance from a point.
import { distanceMetres } from './distance';
import type { Point } from '../model/places';

interface Limits {
  withinMetres?: number;
  limit?: number;
}

/** Nearest first, each beside its distance in whole metres. */
export function withDistances<Item extends Point>(
  items: readonly Item[],
  near: Point,
  { withinMetres = Infinity, limit = Infinity }: Limits = {}
): { item: Item; distanceMetres: number }[] {
  return items
    .map(item => ({ item, metres: distanceMetres(near, item) }))
    .filter(({ metres }) => metres <= withinMetres)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, limit)
    .map(({ item, metres }) => ({ item, distanceMetres: Math.round(metres) }));
}

export function nearestFirst<Item extends Point>(
  items: readonly Item[],
  near: Point,
  limits?: Limits
): (Item & { distanceMetres: number })[] {
  return withDistances(items, near, limits).map(found => ({
    ...found.item,
    distanceMetres: found.distanceMetres,
  }));
}
