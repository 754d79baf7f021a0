// What leaves a stop or station. A large one has a thousand patterns, so this
// is worked out once for each timetable.
import {
  oncePer,
  boundedCache,
  TRANSIT_MODES,
  type TransitMode,
} from '@sydney-transit/shared';
import type { Network, Route, StopIndex } from '../timetable/layout';
import type { PatternCall, Timetable } from '../timetable/timetable';

const MAX_CACHED_STOPS = 2000;

export interface BoardingPoint extends PatternCall {
  route: Route;
  /** The earliest and latest that any of the pattern's trips leaves here. */
  earliest: number;
  latest: number;
  /** The longest that any takes from its start to leave here. */
  longestRunIn: number;
}

export interface StopServices {
  points: BoardingPoint[];
  modes: TransitMode[];
  /** Those of the whole station, since a service can move to any platform. */
  networks: Network[];
}

function findServices(timetable: Timetable, stop: StopIndex): StopServices {
  const routeOf = ({ pattern }: PatternCall): Route =>
    timetable.routes[timetable.patternRoute(pattern)];
  const points = timetable.boardingPoints(stop).map(call => {
    const { pattern, position } = call;
    const { first, end } = timetable.patternTrips(pattern);
    let [earliest, latest, longestRunIn] = [Infinity, 0, 0];
    for (let trip = first; trip < end; trip++) {
      const leaves = timetable.departure(trip, position);
      earliest = Math.min(earliest, leaves);
      latest = Math.max(latest, leaves);
      longestRunIn = Math.max(
        longestRunIn,
        leaves - timetable.data.tripStart[trip]
      );
    }
    const route = routeOf(call);
    return { pattern, position, route, earliest, latest, longestRunIn };
  });
  const networks = timetable
    .stopsWithin(timetable.stationOf(stop))
    .flatMap(platform => timetable.patternsAt(platform))
    .map(call => timetable.networks[routeOf(call).network]);
  return {
    points,
    modes: TRANSIT_MODES.filter(mode =>
      points.some(({ route }) => route.mode === mode)
    ),
    networks: [...new Set(networks)],
  };
}

const cacheOf = oncePer((_: Timetable) =>
  boundedCache<StopIndex, StopServices>(MAX_CACHED_STOPS)
);

export function stopServices(
  timetable: Timetable,
  stop: StopIndex
): StopServices {
  return cacheOf(timetable)(stop, () => findServices(timetable, stop));
}
