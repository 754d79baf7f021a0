// Vehicles as the API gives them: those in a box, and the one on a run.
import {
  MINUTE,
  boundsContain,
  type Bounds,
  type VehiclePosition,
} from '@sydney-transit/shared';
import { textAt } from '../collections/packed';
import { isoTime } from '../timetable/isoTime';
import type { Run } from '../timetable/liveTimes';
import { headsignOfRun, lineOfRun, publicTripId } from '../timetable/runs';
import { VEHICLE, type VehicleFeedData } from './applyVehiclePositions';
import { delayAt, nextPosition } from './progress';
import {
  fieldOf,
  locatedRun,
  runOfVehicle,
  vehicleRowOf,
  type TransitSnapshot,
  type VehicleRow,
} from './snapshot';

/** Old markers only clutter a map, but tell someone who tracks a trip something. */
const OLDEST_ON_MAP_MS = 10 * MINUTE;
const OLDEST_TRACKED_MS = 60 * MINUTE;

/** To about a metre, which is all that the feed's 32-bit floats hold. */
const roundDegrees = (degrees: number): number =>
  Math.round(degrees * 1e5) / 1e5;

function describe(
  { timetable, now }: TransitSnapshot,
  vehicle: VehicleRow,
  run: Run
): VehiclePosition {
  const { routeName, colour, mode } = lineOfRun(timetable, run);
  const next = nextPosition(timetable, run, now) ?? run.calls.length - 1;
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
    timestamp: isoTime(fieldOf(vehicle, VEHICLE.timestamp)),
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
    const run = runOfVehicle(snapshot, vehicle);
    if (!run || run.cancelled) continue;
    if (vehicles.length === limit) return { vehicles, isThinned: true };
    vehicles.push(describe(snapshot, vehicle, locatedRun(snapshot, run)));
  }
  return { vehicles, isThinned: false };
}

export function vehicleOn(
  snapshot: TransitSnapshot,
  run: Run
): VehiclePosition | null {
  const vehicle = !run.cancelled && vehicleRowOf(snapshot, run);
  return vehicle &&
    snapshot.now - fieldOf(vehicle, VEHICLE.timestamp) <= OLDEST_TRACKED_MS
    ? describe(snapshot, vehicle, run)
    : null;
}
