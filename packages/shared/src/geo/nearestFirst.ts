// Orders a short list of places by their distance from a point.
import { distanceMetres } from './distance';
import type { Point } from '../model/places';

interface Limits {
  withinMetres?: number;
  limit?: number;
}

/** Nearest first, each with its distance in whole metres. */
export function nearestFirst<Item extends Point>(
  items: readonly Item[],
  near: Point,
  { withinMetres = Infinity, limit = Infinity }: Limits = {}
): (Item & { distanceMetres: number })[] {
  const nearest = items
    .map(item => ({ item, metres: distanceMetres(near, item) }))
    .filter(({ metres }) => metres <= withinMetres)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, limit);
  // A spread with a field after it is twice as slow to make and to serialise.
  return nearest.map(({ item, metres }) =>
    Object.assign({}, item, { distanceMetres: Math.round(metres) })
  );
}
