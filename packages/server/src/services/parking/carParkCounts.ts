// Reads TfNSW's Car Park API: live counts for the Park&Ride car parks.
import {
  MINUTE,
  SECOND,
  DAY,
  fromWallTime,
  toIso,
  type CarPark,
} from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../../config/clock';
import { parseJson, readableRecords } from '../providers/readJson';
import type { FeedSpec } from '../providers/sharedFeed';

export const CAR_PARKS_PATH = '/v1/carpark/full-list';

/** The provider's clock may run a little ahead of ours. */
const CLOCK_SKEW_MS = MINUTE;

const numeric = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());
/** A sensor at fault sends null or a negative number. */
const count = numeric.pipe(z.int().min(0)).nullable().catch(null);
const label = z.string().trim().catch('');

const facilitySchema = z.object({
  facility_id: z.union([z.string(), z.number()]).transform(String),
  facility_name: z.string().trim(),
  spots: count,
  occupancy: z.object({ total: count }).catch({ total: null }),
  MessageDate: z.iso.datetime({ local: true }).nullable().catch(null),
  location: z.object({
    latitude: numeric.pipe(z.number().min(-90).max(90)),
    longitude: numeric.pipe(z.number().min(-180).max(180)),
    address: label,
    suburb: label,
  }),
});

/** In the hour that repeats in April, the later reading that is not in the future. */
function countedAt(sydneyStamp: string, now: number): number {
  const wall = Date.parse(`${sydneyStamp.slice(0, 16)}Z`);
  const time = { day: Math.floor(wall / DAY), minute: (wall % DAY) / MINUTE };
  const seconds = Number(sydneyStamp.slice(17, 19)) * SECOND;
  const later = fromWallTime(time, 'later') + seconds;
  const instant =
    later <= now + CLOCK_SKEW_MS ? later : fromWallTime(time) + seconds;
  return Math.min(instant, now);
}

function carParkOf(
  facility: z.infer<typeof facilitySchema>,
  now: number
): CarPark {
  const { spots, MessageDate: stamp, location } = facility;
  const vehicles = facility.occupancy.total;
  return {
    id: facility.facility_id,
    kind: 'parkAndRide',
    name: facility.facility_name,
    address: [location.address, location.suburb].filter(Boolean).join(', '),
    lat: location.latitude,
    lon: location.longitude,
    totalSpots: spots || null,
    // Sensors drift, and can count more vehicles than there are spaces.
    freeSpots:
      spots && stamp && vehicles !== null
        ? Math.max(0, spots - vehicles)
        : null,
    updatedAt: toIso(stamp ? countedAt(stamp, now) : now),
  };
}

/** In order of name. Throws when no car park can be read. */
export function readCarParkCounts(bytes: Uint8Array, now: number): CarPark[] {
  const records = z.array(z.unknown()).parse(parseJson(bytes));
  const facilities = readableRecords(records, facilitySchema);
  if (facilities.length === 0) throw new Error('No car park could be read');
  return facilities
    .map(facility => carParkOf(facility, now))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Each row carries its own age, so a frozen feed shows as "Not live" by row. */
export function carParkFeedSpec(clock: Clock): FeedSpec<CarPark[]> {
  return {
    name: 'carParks',
    path: CAR_PARKS_PATH,
    refreshMs: MINUTE,
    maxAgeMs: 4 * MINUTE,
    priority: 'low',
    decode: bytes => readCarParkCounts(bytes, clock.now()),
  };
}
