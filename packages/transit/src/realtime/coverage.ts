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

/** For each network, the box around each of its routes. */
const routeBoundsOf = oncePer((timetable: Timetable): Bounds[][] => {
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
  return timetable.networks.map((_, network) =>
    all.filter((_, route) => timetable.routes[route].network === network)
  );
});

export function networksIn(timetable: Timetable, box: Bounds): string[] {
  const routeBounds = routeBoundsOf(timetable);
  const reach = grownBounds(box, MARGIN_METRES);
  return timetable.networks
    .filter((_, i) => routeBounds[i].some(route => boundsOverlap(route, reach)))
    .map(({ name }) => name);
}
