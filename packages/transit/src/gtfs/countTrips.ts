// How much service a compiled network has, to judge one edition against another.
import { runsOn } from './calendar';
import { tripRoutesOf, type CompiledNetwork } from './compile';
import type { FeedRoute } from './routes';

/** Each trip counts once for each of `days` on which it runs. */
export function countTrips(
  network: CompiledNetwork,
  days: number[],
  isWanted: (route: FeedRoute) => boolean
): number {
  const { services, routes, tripService } = network;
  const runs = services.map(
    service => days.filter(day => runsOn(service, day)).length
  );
  const wanted = routes.map(isWanted);
  return tripRoutesOf(network)
    .map((route, trip) => (wanted[route] ? runs[tripService[trip]] : 0))
    .reduce((sum, count) => sum + count, 0);
}
