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
import { VEHICLE, type VehicleFeedData } from './layVehicles';
import { delayAt, nextPosition, signOfRun } from './progress';

/** A map has no room to say "stale", so it gives up on a position sooner. */
const OLDEST_ON_MAP_MS = 10 * MINUTE;
const OLDEST_TRACKED_MS = 60 * MINUTE;

/** All that is known at one instant. */
export interface Scene {
  timetable: Timetable;
  live: LiveTimes;
  vehicles: VehicleFeedData[];
  now: number;
}

interface Listing {
  feed: VehicleFeedData;
  index: number;
}

function fieldOf({ feed, index }: Listing, field: number): number {
  return feed.rows[index * VEHICLE.size + field];
}

function runOf({ timetable, live }: Scene, listing: Listing): Run | undefined {
  const trip = fieldOf(listing, VEHICLE.trip);
  const day = fieldOf(listing, VEHICLE.day);
  if (trip !== NONE) return currentRun(timetable, live, trip as TripIndex, day);
  const gtfsId = textAt(listing.feed.gtfsTripIds, listing.index);
  // An added train carries no date, and may have set out before midnight.
  return live.findAdded(gtfsId, day) ?? live.findAdded(gtfsId, day - 1);
}

/** To about a metre, which is all that the feed's 32-bit floats hold. */
const tidyDegrees = (degrees: number): number =>
  Math.round(degrees * 1e5) / 1e5;

function describe(
  { timetable, now }: Scene,
  listing: Listing,
  run: Run
): VehiclePosition {
  const { routeName, colour, mode } = signOfRun(timetable, run);
  const next = Math.min(
    nextPosition(timetable, run, now),
    run.calls.length - 1
  );
  const bearing = Math.round(fieldOf(listing, VEHICLE.bearing));
  return {
    vehicleId: textAt(listing.feed.vehicleIds, listing.index),
    tripId: publicTripId(timetable, run),
    routeName,
    colour,
    headsign: headsignOfRun(timetable, run, next),
    mode,
    lat: tidyDegrees(fieldOf(listing, VEHICLE.lat)),
    lon: tidyDegrees(fieldOf(listing, VEHICLE.lon)),
    bearing: Number.isFinite(bearing) ? ((bearing % 360) + 360) % 360 : null,
    timestamp: toIso(fieldOf(listing, VEHICLE.timestamp)),
    delaySeconds: delayAt(run, next),
  };
}

function listingsIn(
  feed: VehicleFeedData,
  box: Bounds,
  now: number
): Listing[] {
  const { rows } = feed;
  const found: Listing[] = [];
  for (let row = 0; row < rows.length; row += VEHICLE.size) {
    const point = {
      lat: rows[row + VEHICLE.lat],
      lon: rows[row + VEHICLE.lon],
    };
    const isShown =
      boundsContain(box, point) &&
      rows[row + VEHICLE.isRepeat] === 0 &&
      now - rows[row + VEHICLE.timestamp] <= OLDEST_ON_MAP_MS;
    if (isShown) found.push({ feed, index: row / VEHICLE.size });
  }
  return found;
}

/** `isThinned` says that the box holds more vehicles than are given. */
export function vehiclesIn(
  scene: Scene,
  box: Bounds,
  limit: number
): { vehicles: VehiclePosition[]; isThinned: boolean } {
  const listings = scene.vehicles
    .map(feed => listingsIn(feed, box, scene.now))
    .reduce((all, some) => all.concat(some), [])
    .sort((a, b) => fieldOf(a, VEHICLE.rank) - fieldOf(b, VEHICLE.rank));
  const vehicles: VehiclePosition[] = [];
  for (const listing of listings) {
    const run = runOf(scene, listing);
    if (!run || run.cancelled) continue;
    if (vehicles.length === limit) return { vehicles, isThinned: true };
    vehicles.push(describe(scene, listing, run));
  }
  return { vehicles, isThinned: false };
}

export function vehicleOn(scene: Scene, run: Run): VehiclePosition | null {
  if (run.cancelled) return null;
  const { timetable, vehicles, now } = scene;
  const { trip } = run;
  const gtfsId =
    typeof trip === 'number' ? timetable.tripGtfsId(trip) : trip.gtfsId;
  const listing = vehicles
    .flatMap(feed =>
      findTexts(feed.gtfsTripIds, feed.byGtfsTripId, gtfsId).map(index => ({
        feed,
        index,
      }))
    )
    .find(candidate => {
      const own = runOf(scene, candidate);
      const age = now - fieldOf(candidate, VEHICLE.timestamp);
      return (
        own?.trip === trip && own.day === run.day && age <= OLDEST_TRACKED_MS
      );
    });
  return listing ? describe(scene, listing, run) : null;
}
