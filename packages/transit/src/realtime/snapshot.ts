// The timetable and the realtime feeds as of one instant, and each run's vehicle.
import { oncePer, STALE_POSITION_MS } from '@sydney-transit/shared';
import { NONE, textAt } from '../collections/packed';
import type { TripIndex } from '../timetable/layout';
import type { LiveTimes, Run } from '../timetable/liveTimes';
import { currentRun, type RunKey } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import { VEHICLE, type VehicleFeedData } from './applyVehiclePositions';
import { withPosition } from './locateVehicle';

export interface TransitSnapshot {
  timetable: Timetable;
  live: LiveTimes;
  vehicles: VehicleFeedData[];
  now: number;
}

export interface VehicleRow {
  feed: VehicleFeedData;
  index: number;
}

export function fieldOf({ feed, index }: VehicleRow, field: number): number {
  return feed.rows[index * VEHICLE.size + field];
}

/** Keyed by TripIndex, or by the id of an added trip. */
const rowsByTripOf = oncePer((feed: VehicleFeedData) => {
  const rows = new Map<number | string, number>();
  for (let index = 0; index * VEHICLE.size < feed.rows.length; index++) {
    const trip = fieldOf({ feed, index }, VEHICLE.trip);
    rows.set(trip === NONE ? textAt(feed.gtfsTripIds, index) : trip, index);
  }
  return rows;
});

export function vehicleRowOf(
  { vehicles }: TransitSnapshot,
  { trip, day }: RunKey
): VehicleRow | undefined {
  const isAdded = typeof trip !== 'number';
  for (const feed of vehicles) {
    const index = rowsByTripOf(feed).get(isAdded ? trip.gtfsId : trip);
    if (index === undefined) continue;
    if (isAdded || fieldOf({ feed, index }, VEHICLE.day) === day)
      return { feed, index };
  }
  return undefined;
}

/** The run as its vehicle's position shows it, if that is fresh. */
export function locatedRun(snapshot: TransitSnapshot, run: Run): Run {
  const vehicle = vehicleRowOf(snapshot, run);
  if (!vehicle) return run;
  const timestamp = fieldOf(vehicle, VEHICLE.timestamp);
  if (snapshot.now - timestamp > STALE_POSITION_MS) return run;
  return withPosition(snapshot.timetable, run, {
    lat: fieldOf(vehicle, VEHICLE.lat),
    lon: fieldOf(vehicle, VEHICLE.lon),
    timestamp,
  });
}

/** Undefined for an added trip that the trip updates do not have. */
export function runOfVehicle(
  { timetable, live }: TransitSnapshot,
  vehicle: VehicleRow
): Run | undefined {
  const trip = fieldOf(vehicle, VEHICLE.trip);
  const day = fieldOf(vehicle, VEHICLE.day);
  if (trip !== NONE) return currentRun(timetable, live, trip as TripIndex, day);
  const gtfsId = textAt(vehicle.feed.gtfsTripIds, vehicle.index);
  // An added train carries no date, and may have set out before midnight.
  return live.findAdded(gtfsId, day) ?? live.findAdded(gtfsId, day - 1);
}
