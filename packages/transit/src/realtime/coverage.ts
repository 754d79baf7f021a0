// Which networks run in a box, so that a map fetches only the feeds it shows.
import {
  boundsOf,
  boundsOverlap,
  grownBounds,
  oncePer,
  type Bounds,
} from '@sydney-transit/shared';
import type { PatternIndex } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';

/** A vehicle strays this far from the box around its stops. */
const MARGIN_METRES = 2000;

const routeBoundsOf = oncePer((timetable: Timetable): Bounds[] => {
  const { stopLat, stopLon } = timetable.data;
  const all = timetable.routes.map(() => boundsOf([]));
  for (let i = 0; i < timetable.patternCount; i++) {
    const pattern = i as PatternIndex;
    const bounds = all[timetable.patternRoute(pattern)];
    for (let at = 0; at < timetable.callCount(pattern); at++) {
      const stop = timetable.callStop(pattern, at);
      bounds.south = Math.min(bounds.south, stopLat[stop]);
      bounds.north = Math.max(bounds.north, stopLat[stop]);
      bounds.west = Math.min(bounds.west, stopLon[stop]);
      bounds.east = Math.max(bounds.east, stopLon[stop]);
    }
  }
  return all;
});

export function networksIn(timetable: Timetable, box: Bounds): string[] {
  const all = routeBoundsOf(timetable);
  const { networks, routes } = timetable;
  const reach = grownBounds(box, MARGIN_METRES);
  const isNear = networks.map(() => false);
  for (let route = 0; route < all.length; route++)
    isNear[routes[route].network] ||= boundsOverlap(all[route], reach);
  return networks.filter((_, i) => isNear[i]).map(({ name }) => name);
}
