// A ride: the stretch of a run between two of its calls.
import { SECOND, type Leg, type RideEnd } from '@sydney-transit/shared';
import { CAN_ALIGHT, CAN_BOARD } from './layout';
import { SKIPPED, type Run } from './liveTimes';
import {
  describeCall,
  headsignOfRun,
  publicTripId,
  routeOfRun,
  runDayStart,
} from './runs';
import type { Timetable } from './timetable';

/**
 * The position of the call at that stop's station, after `after`, which is
 * planned nearest to that time. So it outlasts a change of platform.
 */
export function findCall(
  timetable: Timetable,
  run: Run,
  { stopId, planned }: RideEnd,
  after = -1
): number | undefined {
  const stop = timetable.findStop(stopId);
  if (stop === undefined) return undefined;
  const station = timetable.stationOf(stop);
  const seconds = (planned - runDayStart(timetable, run)) / SECOND;
  const offBy = (position: number): number => {
    const { plannedArrival, plannedDeparture } = run.calls[position];
    return Math.max(0, plannedArrival - seconds, seconds - plannedDeparture);
  };
  // A bus can call at two stands of one station in the same minute.
  const isElsewhere = (position: number): number =>
    Number(run.calls[position].stop !== stop);
  return [...run.calls.keys()]
    .filter(
      i => i > after && timetable.stationOf(run.calls[i].stop) === station
    )
    .sort((a, b) => offBy(a) - offBy(b) || isElsewhere(a) - isElsewhere(b))
    .at(0);
}

export function stopsAt(run: Run, position: number): boolean {
  return !run.cancelled && (run.calls[position].flags & SKIPPED) === 0;
}

/** As a leg on its own, with no shape or alerts. */
export function describeRide(
  timetable: Timetable,
  run: Run,
  from: number,
  to: number
): Leg {
  const route = routeOfRun(timetable, run);
  const boarding = describeCall(timetable, run, from, 'Departure');
  const alighting = describeCall(timetable, run, to, 'Arrival');
  const [fromStop, toStop] = [boarding, alighting].map(
    ({ name, lat, lon, stopId }) => ({ name, lat, lon, stopId })
  );
  return {
    mode: route.mode,
    ...(route.replaces && { replaces: route.replaces }),
    routeName: route.name,
    headsign: headsignOfRun(timetable, run, from),
    lineId: route.lineId,
    colour: route.colour,
    tripId: publicTripId(timetable, run),
    fromStop,
    toStop,
    plannedDep: boarding.plannedTime,
    estimatedDep: boarding.estimatedTime,
    plannedArr: alighting.plannedTime,
    estimatedArr: alighting.estimatedTime,
    platform: boarding.platform,
    arrivalPlatform: alighting.platform,
    cancelled: boarding.cancelled || alighting.cancelled,
    staysAboard: false,
    walkMetres: 0,
    stops: run.calls.flatMap(({ flags }, position) =>
      position > from && position < to && flags & (CAN_BOARD | CAN_ALIGHT)
        ? describeCall(timetable, run, position, 'Departure')
        : []
    ),
    encodedShape: '',
    alerts: [],
  };
}
