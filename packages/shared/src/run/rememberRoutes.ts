// Keeps the walks and drives that a run has asked for, since it asks again at
// every tick of the clock.
import { boundedCache } from '../helpers/boundedCache';
import { MAX_DOCKETS } from '../model/places';
import type { Distances } from '../streets';
import type { RunRoutes } from './model';

export function rememberRoutes(routes: RunRoutes): RunRoutes {
  // A door may be searched once close by, and once as far as a stay allows.
  const walks = boundedCache<string, Distances>(4 * MAX_DOCKETS);
  const drives: Distances[] = [];
  return {
    walksFrom: (door, within) =>
      walks([door.lat, door.lon, door.address, within].join(), () =>
        routes.walksFrom(door, within)
      ),
    drivesFrom: start =>
      typeof start === 'number'
        ? (drives[start] ??= routes.drivesFrom(start))
        : routes.drivesFrom(start),
  };
}
