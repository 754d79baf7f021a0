// Vehicles as the API gives them: those in a box, and the one on a run.
import {
  MINUTE,
  boundsContain,
  toIso,
  type Bounds,
  type VehiclePosition,
} from '@sydney-transit/shared';
import type { TripIndex } from '../timetable/layout';
import type { LiveTimes, Run } from '../timetable/liveTimes';
import { findTexts, NONE, textAt } from '../collections/packed';
import { currentRun, headsignOfRun, publicTripId } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import { VEHICLE, type VehicleFeedData } from './applyVehiclePositions';
import { delayAt, nextPosition, lineOfRun } from './progress';

/** A map has no room to say "stale", so it gives up on a position sooner. */
const OLDEST_ON_MAP_MS = 10 * MINUTE;
const OLDEST_TRACKED_MS = 60 * MINUTE;

/** The timetable and the realtime feeds, as of one instant. */
export interface TransitSnapshot {
  timetable: Timetable;
  live: LiveTimes;
  vehicles: VehicleFeedData[];
  now: number;
}

interface VehicleRow {
  feed: VehicleFeedData;
  index: number;
}

function fieldOf({ feed, index }: VehicleRow, field: number): number {
  return feed.rows[index * VEHICLE.size + field];
}

function runOf(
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

/** To about a metre, which is all that the feed's 32-bit floats hold. */
const roundDegrees = (degrees: number): number =>
  Math.round(degrees * 1e5) / 1e5;

function describe(
  { timetable, now }: TransitSnapshot,
  vehicle: VehicleRow,
  run: Run
): VehiclePosition {
  const { routeName, colour, mode } = lineOfRun(timetable, run);
  const next = Math.min(
    nextPosition(timetable, run, now),
    run.calls.length - 1
  );
  const bearing = Math.round(fieldOf(vehicle, VEHICLE.bearing));
  return {
    vehicleId: textAt(vehicle.feed.vehicleIds, vehicle.index),
    tripId: publicTripId(timetable, run),
    routeName,
    colour,
    headsign: headsignOfRun(timetable, run, next),
    mode,
    lat: roundDegrees(fieldOf(vehicle, VEHICLE.lat)),
    lon: roundDegrees(fieldOf(vehicle, VEHICLE.lon)),
    bearing: Number.isFinite(bearing) ? ((bearing % 360) + 360) % 360 : null,
    timestamp: toIso(fieldOf(vehicle, VEHICLE.timestamp)),
    delaySeconds: delayAt(run, next),
  };
}

function vehicleRowsIn(
  feed: VehicleFeedData,
  box: Bounds,
  now: number
): VehicleRow[] {
  const { rows } = feed;
  const found: VehicleRow[] = [];
  for (let row = 0; row < rows.length; row += VEHICLE.size) {
    const point = {
      lat: rows[row + VEHICLE.lat],
      lon: rows[row + VEHICLE.lon],
    };
    const isShown =
      boundsContain(box, point) &&
      rows[row + VEHICLE.isDuplicate] === 0 &&
      now - rows[row + VEHICLE.timestamp] <= OLDEST_ON_MAP_MS;
    if (isShown) found.push({ feed, index: row / VEHICLE.size });
  }
  return found;
}

/** `isThinned` says that the box holds more vehicles than are given. */
export function vehiclesIn(
  snapshot: TransitSnapshot,
  box: Bounds,
  limit: number
): { vehicles: VehiclePosition[]; isThinned: boolean } {
  const found = snapshot.vehicles
    .map(feed => vehicleRowsIn(feed, box, snapshot.now))
    .reduce((all, some) => all.concat(some), [])
    .sort((a, b) => fieldOf(a, VEHICLE.rank) - fieldOf(b, VEHICLE.rank));
  const vehicles: VehiclePosition[] = [];
  for (const vehicle of found) {
    const run = runOf(snapshot, vehicle);
    if (!run || run.cancelled) continue;
    if (vehicles.length === limit) return { vehicles, isThinned: true };
    vehicles.push(describe(snapshot, vehicle, run));
  }
  return { vehicles, isThinned: false };
}

export function vehicleOn(
  snapshot: TransitSnapshot,
  run: Run
): VehiclePosition | null {
  if (run.cancelled) return null;
  const { timetable, vehicles, now } = snapshot;
  const { trip } = run;
  const gtfsId =
    typeof trip === 'number' ? timetable.tripGtfsId(trip) : trip.gtfsId;
  const vehicle = vehicles
    .flatMap(feed =>
      findTexts(feed.gtfsTripIds, feed.byGtfsTripId, gtfsId).map(index => ({
        feed,
        index,
      }))
    )
    .find(candidate => {
      const own = runOf(snapshot, candidate);
      const age = now - fieldOf(candidate, VEHICLE.timestamp);
      return (
        own?.trip === trip && own.day === run.day && age <= OLDEST_TRACKED_MS
      );
    });
  return vehicle ? describe(snapshot, vehicle, run) : null;
}
