// A trip on one service day as it stands now, and its id in the API.
import {
  oncePer,
  boundedCache,
  SECOND,
  type LineLabel,
  type StopCall,
  type TransitMode,
} from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import { isoTime } from './isoTime';
import type { Route, StopIndex, TripIndex } from './layout';
import {
  isPublic,
  isServed,
  SKIPPED,
  type LiveTimes,
  type Run,
  type RunCall,
} from './liveTimes';
import type { Timetable } from './timetable';

export function plannedRun(
  timetable: Timetable,
  trip: TripIndex,
  day: number
): Run {
  const pattern = timetable.tripPattern(trip);
  const calls: RunCall[] = [];
  for (let position = 0; position < timetable.callCount(pattern); position++) {
    calls.push({
      stop: timetable.callStop(pattern, position),
      flags: timetable.callFlags(pattern, position),
      plannedArrival: timetable.arrival(trip, position),
      plannedDeparture: timetable.departure(trip, position),
      estimatedArrival: null,
      estimatedDeparture: null,
    });
  }
  return { trip, day, cancelled: false, rerouted: false, calls };
}

export function currentRun(
  timetable: Timetable,
  live: LiveTimes,
  trip: TripIndex,
  day: number
): Run {
  return live.find(trip, day) ?? plannedRun(timetable, trip, day);
}

export type RunKey = Pick<Run, 'trip' | 'day'>;

export function routeOfRun(timetable: Timetable, { trip }: RunKey): Route {
  return typeof trip === 'number'
    ? timetable.tripRoute(trip)
    : timetable.routes[trip.route];
}

export function lineOfRun(
  timetable: Timetable,
  run: RunKey
): LineLabel & { mode: TransitMode } {
  const { lineId, name, colour, mode } = routeOfRun(timetable, run);
  return { lineId, routeName: name, colour, mode };
}

/** The instant from which the run's times are counted. */
export function runDayStart(timetable: Timetable, run: RunKey): number {
  const network = timetable.networks[routeOfRun(timetable, run).network];
  return timetable.dayStart(network, run.day);
}

/** Where one of `run.calls` stands in the trip's pattern; NONE if nowhere. */
export function plannedPosition(
  timetable: Timetable,
  { trip, rerouted, calls }: Run,
  position: number
): number {
  if (typeof trip !== 'number') return NONE;
  if (!rerouted) return position;
  const { stop, plannedDeparture } = calls[position];
  return plannedRun(timetable, trip, 0).calls.findIndex(
    call =>
      call.plannedDeparture === plannedDeparture &&
      timetable.stationOf(call.stop) === timetable.stationOf(stop)
  );
}

/** What the timetable has the vehicle show at one of `run.calls`. */
export function plannedHeadsign(
  timetable: Timetable,
  run: Run,
  position: number
): string {
  if (typeof run.trip !== 'number') return run.trip.headsign;
  // A call that was never planned keeps the sign of the one before.
  let planned = NONE;
  for (let at = position; at >= 0 && planned === NONE; at--)
    planned = plannedPosition(timetable, run, at);
  return timetable.headsign(run.trip, Math.max(planned, 0));
}

/** The station where a run now ends, if it was cut short, diverted or extended. */
function changedTerminus(timetable: Timetable, run: Run): StopIndex | null {
  const last = run.calls.findLast(isServed);
  if (!last || typeof run.trip !== 'number') return null;
  const { calls } = run.rerouted ? plannedRun(timetable, run.trip, 0) : run;
  const station = timetable.stationOf(last.stop);
  const planned = calls.findLast(isPublic) ?? last;
  return station === timetable.stationOf(planned.stop) ? null : station;
}

/** Where the run is going from one of its calls, as things stand. */
export function headsignOfRun(
  timetable: Timetable,
  run: Run,
  position: number
): string {
  const terminus = changedTerminus(timetable, run);
  const goesOn = run.calls.findLastIndex(isServed) > position;
  return terminus !== null && goesOn
    ? timetable.stopName(terminus)
    : plannedHeadsign(timetable, run, position);
}

/** A call as the API gives it, timed by its arrival or its departure. */
export function describeCall(
  timetable: Timetable,
  run: Run,
  position: number,
  event: 'Arrival' | 'Departure'
): StopCall {
  const call = run.calls[position];
  const dayStart = runDayStart(timetable, run);
  const cancelled = run.cancelled || (call.flags & SKIPPED) !== 0;
  const isArrival = event === 'Arrival';
  const planned = isArrival ? call.plannedArrival : call.plannedDeparture;
  const estimate = isArrival ? call.estimatedArrival : call.estimatedDeparture;
  return {
    stopId: timetable.stopId(call.stop),
    name: timetable.stopName(timetable.stationOf(call.stop)),
    lat: timetable.data.stopLat[call.stop],
    lon: timetable.data.stopLon[call.stop],
    plannedTime: isoTime(dayStart + planned * SECOND),
    estimatedTime:
      cancelled || estimate === null
        ? null
        : isoTime(dayStart + estimate * SECOND),
    platform: timetable.stopPlatform(call.stop),
    cancelled,
  };
}

/** More than one where frequencies.txt repeats the trip. */
function repeatsOn(
  timetable: Timetable,
  network: string,
  gtfsId: string,
  day: number
): TripIndex[] {
  return timetable
    .findTrips(network, gtfsId)
    .filter(trip => timetable.runsOn(trip, day));
}

function writeTripId(timetable: Timetable, run: RunKey): string {
  const { trip, day } = run;
  const { name } = timetable.networks[routeOfRun(timetable, run).network];
  const isAdded = typeof trip !== 'number';
  const gtfsId = isAdded ? trip.gtfsId : timetable.tripGtfsId(trip);
  const repeat = isAdded
    ? 0
    : repeatsOn(timetable, name, gtfsId, day).indexOf(trip);
  const parts = [day, repeat, name, gtfsId];
  return Buffer.from(parts.join('\n')).toString('base64url');
}

/** Boards and maps keep asking for the same few thousand ids. */
const idsOf = oncePer((_: Timetable) => boundedCache<number, string>(50_000));

/** Holds no index, so it still works after a new timetable is swapped in. */
export function publicTripId(timetable: Timetable, run: RunKey): string {
  if (typeof run.trip !== 'number') return writeTripId(timetable, run);
  // Counted from the first day, to stay a small integer, which a Map finds fastest.
  const days = run.day - timetable.networks[0].firstDay;
  return idsOf(timetable)(days * timetable.tripCount + run.trip, () =>
    writeTripId(timetable, run)
  );
}

export interface TripReference {
  network: string;
  gtfsId: string;
  day: number;
  /** Undefined for an added trip, and for one that does not run that day. */
  trip: TripIndex | undefined;
}

/** Undefined when the text is not one of our ids. */
export function readPublicTripId(
  timetable: Timetable,
  id: string
): TripReference | undefined {
  const text = Buffer.from(id, 'base64url').toString();
  const parts = /^(\d{1,6})\n(\d{1,6})\n([^\n]+)\n(.+)$/s.exec(text);
  if (!parts) return undefined;
  const [, dayText, repeat, network, gtfsId] = parts;
  const day = Number(dayText);
  const trip = repeatsOn(timetable, network, gtfsId, day).at(Number(repeat));
  return { network, gtfsId, day, trip };
}

/** Undefined when neither the timetable nor a feed has the trip. */
export function referencedRun(
  timetable: Timetable,
  live: LiveTimes,
  { trip, gtfsId, day }: TripReference
): Run | undefined {
  return trip === undefined
    ? live.findAdded(gtfsId, day)
    : currentRun(timetable, live, trip, day);
}
