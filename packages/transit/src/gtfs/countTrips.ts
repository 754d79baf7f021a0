// How much service a compiled network has, to judge one edition against another.
import { runsOn } from './calendar';
import type { CompiledNetwork } from './compile';
import type { FeedRoute } from './routes';

/** Each trip counts once for each of `days` on which it runs. */
export function countTrips(
  network: CompiledNetwork,
  days: number[],
  isWanted: (route: FeedRoute) => boolean
): number {
  const { services, routes, patternRoute, tripService } = network;
  const runs = services.map(
    service => days.filter(day => runsOn(service, day)).length
  );
  let [trip, count] = [0, 0];
  network.patternTripCount.forEach((trips, pattern) => {
    if (isWanted(routes[patternRoute[pattern]]))
      for (const service of tripService.subarray(trip, trip + trips))
        count += runs[service];
    trip += trips;
  });
  return count;
}
