// Joins a feed of vehicle positions to the timetable, as one snapshot.
import { crc32 } from 'node:zlib';
import { HOUR, MINUTE, SECOND, toWallTime } from '@sydney-transit/shared';
import {
  NONE,
  packTexts,
  sharedCopy,
  type PackedTexts,
} from '../collections/packed';
import { startDayOf, type FeedIndex } from './feedIndex';
import { entitiesOf } from './feedMessage';
import {
  TripDescriptorRelationship,
  type Position,
  type VehiclePosition,
} from './generated/gtfsRealtime';
import { carriesPassengers, SYDNEY_TRAINS } from './passengerTrains';

/** Buses outnumber all else ten to one, and would fill a thinned map. */
const BUS_RANK_WEIGHT = 6;
/** Unmoved this long, and this far from its trip's hours, a train is stabled. */
const STABLED_AFTER_MS = 10 * MINUTE;
const OUT_OF_HOURS_MS = HOUR;

/** Offsets in a row of `VehicleFeedData.rows`. */
export const VEHICLE = {
  lat: 0,
  lon: 1,
  /** NaN where the feed gives none. */
  bearing: 2,
  timestamp: 3,
  /** A TripIndex, or NONE for a trip that only trip updates can supply. */
  trip: 4,
  day: 5,
  /** A map with too many vehicles keeps the lowest. */
  rank: 6,
  /** 1 when the feed also lists this vehicle under a likelier trip. */
  isDuplicate: 7,
  size: 8,
} as const;

/** One vehicle for each run, in order of rank. */
export interface VehicleFeedData {
  rows: Float64Array;
  vehicleIds: PackedTexts;
  gtfsTripIds: PackedTexts;
}

interface MatchedVehicle extends Record<
  Exclude<keyof typeof VEHICLE, 'size'>,
  number
> {
  gtfsTripId: string;
  vehicleId: string;
  plate: string;
  /** Above zero for an extra vehicle, or one still on its previous trip. */
  doubt: number;
}

function isOnEarth({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && lat !== 0 && lon !== 0;
}

/** The same for a trip in every copy of the feed, so that markers stay. */
function rankOf(tripId: string, isBus: boolean): number {
  return crc32(tripId) * (isBus ? BUS_RANK_WEIGHT : 1);
}

function matchVehicle(
  index: FeedIndex,
  { trip, position, timestamp, vehicle }: VehiclePosition,
  now: number
): MatchedVehicle | null {
  const { timetable, feedName } = index;
  if (!trip?.tripId || !position || !isOnEarth(position)) return null;
  if (trip.relationship === TripDescriptorRelationship.duplicated) return null;
  if (!carriesPassengers(feedName, trip.tripId)) return null;
  const run = index.run(trip, now);
  const route = run
    ? timetable.tripRoute(run.trip)
    : timetable.routes[index.route(trip.routeId) ?? NONE];
  if (!route) return null;

  const reportedAt = Math.min(timestamp * SECOND || now, now);
  const isStabled =
    now - reportedAt > STABLED_AFTER_MS &&
    Math.abs(run?.msAhead ?? 0) > OUT_OF_HOURS_MS;
  if (isStabled) return null;
  return {
    lat: position.lat,
    lon: position.lon,
    bearing: position.hasBearing ? position.bearing : NaN,
    // Signalling stamps a train when it moves, so a standing one seems old.
    timestamp: feedName === SYDNEY_TRAINS ? now : reportedAt,
    trip: run?.trip ?? NONE,
    day: run?.day ?? startDayOf(trip) ?? toWallTime(now).day,
    rank: rankOf(trip.tripId, route.mode === 'bus'),
    isDuplicate: 0,
    gtfsTripId: trip.tripId,
    vehicleId: vehicle?.id ?? '',
    plate: vehicle?.plate ?? '',
    doubt:
      Number(vehicle?.tfnsw?.performingPriorTrip ?? false) +
      Number(trip.relationship === TripDescriptorRelationship.added),
  };
}

function onePerRun(matched: MatchedVehicle[]): MatchedVehicle[] {
  const runs = new Map<string, MatchedVehicle>();
  const identities = new Set<string>();
  matched.sort((a, b) => a.doubt - b.doubt || b.timestamp - a.timestamp);
  for (const vehicle of matched) {
    const run = `${vehicle.trip} ${vehicle.day} ${vehicle.gtfsTripId}`;
    if (runs.has(run)) continue;
    const identity = vehicle.plate || vehicle.vehicleId || run;
    vehicle.isDuplicate = Number(identities.has(identity));
    identities.add(identity);
    runs.set(run, vehicle);
  }
  return [...runs.values()];
}

/** In the order of VEHICLE. */
function rowOf(v: MatchedVehicle): number[] {
  return [
    v.lat,
    v.lon,
    v.bearing,
    v.timestamp,
    v.trip,
    v.day,
    v.rank,
    v.isDuplicate,
  ];
}

/** `now` is when the feed was made. */
export function applyVehiclePositions(
  index: FeedIndex,
  bytes: Uint8Array,
  now: number
): VehicleFeedData {
  const matched: MatchedVehicle[] = [];
  for (const entity of entitiesOf(bytes)) {
    const vehicle = entity.vehicle && matchVehicle(index, entity.vehicle, now);
    if (vehicle) matched.push(vehicle);
  }
  const kept = onePerRun(matched).sort((a, b) => a.rank - b.rank);
  return {
    rows: sharedCopy(Float64Array, kept.flatMap(rowOf)),
    vehicleIds: packTexts(
      kept.map(vehicle => vehicle.vehicleId || vehicle.gtfsTripId)
    ),
    gtfsTripIds: packTexts(kept.map(vehicle => vehicle.gtfsTripId)),
  };
}
