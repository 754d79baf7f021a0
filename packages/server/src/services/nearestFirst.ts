// Orders a short list of places by their distance from a point.
import { distanceMetres, type Point } from '@sydney-transit/shared';

export function nearestFirst<Item extends Point>(
  items: readonly Item[],
  near: Point,
  { withinMetres = Infinity, limit = Infinity } = {}
): (Item & { distanceMetres: number })[] {
  return items
    .map(item => ({ item, metres: distanceMetres(near, item) }))
    .filter(({ metres }) => metres <= withinMetres)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, limit)
    .map(({ item, metres }) => ({
      distanceMetres: Math.round(metres),
      ...item,
    }));
}
