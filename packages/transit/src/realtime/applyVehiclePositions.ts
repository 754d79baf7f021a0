// Joins a feed of vehicle positions to the timetable, as one snapshot.
import { crc32 } from 'node:zlib';
import { HOUR, MINUTE, toWallTime } from '@sydney-transit/shared';
import {
  indexTexts,
  NONE,
  packTexts,
  sharedCopy,
  type PackedLists,
  type PackedTexts,
} from '../collections/packed';
import { forEachVehicleReport, type VehicleReport } from './decodeVehicles';
import type { FeedIndex } from './feedIndex';
import { TRIP_RELATIONSHIP } from './feedMessage';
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
  byGtfsTripId: PackedLists;
}

interface MatchedVehicle {
  report: VehicleReport;
  trip: number;
  day: number;
  timestamp: number;
  rank: number;
  isDuplicate: boolean;
}

function hasPosition({ lat, lon }: VehicleReport): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && lat !== 0 && lon !== 0;
}

/** The same for a trip in every copy of the feed, so that markers stay. */
function rankOf(tripId: string, isBus: boolean): number {
  return crc32(tripId) * (isBus ? BUS_RANK_WEIGHT : 1);
}

function matchVehicle(
  index: FeedIndex,
  report: VehicleReport,
  now: number
): MatchedVehicle | null {
  const { timetable, feedName } = index;
  const { tripId, routeId, startDay } = report.trip;
  if (!tripId || !hasPosition(report)) return null;
  if (!carriesPassengers(feedName, tripId)) return null;
  const run = index.run(report.trip, now);
  const route = run
    ? timetable.tripRoute(run.trip)
    : timetable.routes[index.route(routeId) ?? NONE];
  if (!route) return null;

  const reportedAt = Math.min(report.timestamp ?? now, now);
  const isStabled =
    now - reportedAt > STABLED_AFTER_MS &&
    Math.abs(run?.msAhead ?? 0) > OUT_OF_HOURS_MS;
  if (isStabled) return null;
  return {
    report,
    trip: run?.trip ?? NONE,
    day: run?.day ?? startDay ?? toWallTime(now).day,
    // Signalling stamps a train when it moves, so a standing one seems old.
    timestamp: feedName === SYDNEY_TRAINS ? now : reportedAt,
    rank: rankOf(tripId, route.mode === 'bus'),
    isDuplicate: false,
  };
}

/** A trip's own vehicle comes before an extra one or one still on its way. */
function byLikelihood(a: MatchedVehicle, b: MatchedVehicle): number {
  const doubt = ({ report }: MatchedVehicle): number =>
    +report.onPriorTrip +
    +(report.trip.relationship === TRIP_RELATIONSHIP.added);
  return doubt(a) - doubt(b) || b.timestamp - a.timestamp;
}

function onePerRun(matched: MatchedVehicle[]): MatchedVehicle[] {
  const runs = new Map<string, MatchedVehicle>();
  const vehicles = new Set<string>();
  for (const vehicle of matched.sort(byLikelihood)) {
    const { trip, plate, vehicleId } = vehicle.report;
    const run = `${vehicle.trip} ${vehicle.day} ${trip.tripId}`;
    if (runs.has(run)) continue;
    const identity = plate || vehicleId || run;
    vehicle.isDuplicate = vehicles.has(identity);
    vehicles.add(identity);
    runs.set(run, vehicle);
  }
  return [...runs.values()];
}

function rowOf({ report, ...vehicle }: MatchedVehicle): number[] {
  const row: number[] = [];
  row[VEHICLE.lat] = report.lat;
  row[VEHICLE.lon] = report.lon;
  row[VEHICLE.bearing] = report.bearing ?? NaN;
  row[VEHICLE.timestamp] = vehicle.timestamp;
  row[VEHICLE.trip] = vehicle.trip;
  row[VEHICLE.day] = vehicle.day;
  row[VEHICLE.rank] = vehicle.rank;
  row[VEHICLE.isDuplicate] = +vehicle.isDuplicate;
  return row;
}

/** `now` is when the feed was made. */
export function applyVehiclePositions(
  index: FeedIndex,
  bytes: Uint8Array,
  now: number
): VehicleFeedData {
  const matched: MatchedVehicle[] = [];
  forEachVehicleReport(bytes, report => {
    const vehicle = matchVehicle(index, report, now);
    if (vehicle) matched.push(vehicle);
  });
  const kept = onePerRun(matched).sort((a, b) => a.rank - b.rank);
  const gtfsTripIds = packTexts(kept.map(({ report }) => report.trip.tripId));
  return {
    rows: sharedCopy(Float64Array, kept.flatMap(rowOf)),
    vehicleIds: packTexts(
      kept.map(({ report }) => report.vehicleId || report.trip.tripId)
    ),
    gtfsTripIds,
    byGtfsTripId: indexTexts(gtfsTripIds),
  };
}
