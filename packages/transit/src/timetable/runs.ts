// A trip on one service day as it stands now, and its id in the API.
import { SECOND, toIso, type StopCall } from '@sydney-transit/shared';
import type { Route, TripIndex } from './layout';
import { SKIPPED, type LiveTimes, type Run, type RunCall } from './liveTimes';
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

/** The instant from which the run's times are counted. */
export function runDayStart(timetable: Timetable, run: RunKey): number {
  const network = timetable.networks[routeOfRun(timetable, run).network];
  return timetable.dayStart(network, run.day);
}

/** What the vehicle shows at one of `run.calls`. */
export function headsignOfRun(
  timetable: Timetable,
  { trip, rerouted, calls }: Run,
  position: number
): string {
  if (typeof trip !== 'number') return trip.headsign;
  if (!rerouted) return timetable.headsign(trip, position);
  const station = timetable.stationOf(calls[position].stop);
  const planned = plannedRun(timetable, trip, 0).calls.findIndex(
    call => timetable.stationOf(call.stop) === station
  );
  return timetable.headsign(trip, Math.max(planned, 0));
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
  const estimate = cancelled ? null : call[`estimated${event}`];
  return {
    stopId: timetable.stopId(call.stop),
    name: timetable.stopName(timetable.stationOf(call.stop)),
    lat: timetable.data.stopLat[call.stop],
    lon: timetable.data.stopLon[call.stop],
    plannedTime: toIso(dayStart + call[`planned${event}`] * SECOND),
    estimatedTime:
      estimate === null ? null : toIso(dayStart + estimate * SECOND),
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

/** A cache: boards and maps keep asking for the same few thousand ids. */
const writtenIds = new WeakMap<Timetable, Map<number, string>>();
const MAX_WRITTEN_IDS = 50_000;

/** Holds no index, so it still works after a new timetable is swapped in. */
export function publicTripId(timetable: Timetable, run: RunKey): string {
  if (typeof run.trip !== 'number') return writeTripId(timetable, run);
  let ids = writtenIds.get(timetable);
  if (!ids || ids.size >= MAX_WRITTEN_IDS)
    writtenIds.set(timetable, (ids = new Map<number, string>()));
  const key = run.day * timetable.tripCount + run.trip;
  let id = ids.get(key);
  if (!id) ids.set(key, (id = writeTripId(timetable, run)));
  return id;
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
