// Reads TfNSW's Car Park API: live counts for the Park&Ride car parks.
import {
  MINUTE,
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
const CLOCK_SKEW_MS = 5 * MINUTE;
const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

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
  MessageDate: z.iso
    .datetime({ local: true, offset: true })
    .nullable()
    .catch(null),
  location: z.object({
    latitude: numeric.pipe(z.number().min(-90).max(90)),
    longitude: numeric.pipe(z.number().min(-180).max(180)),
    address: label,
    suburb: label,
  }),
});

/** The instants that a stamp can mean, latest first: two in April's repeated hour. */
function readingsOf(stamp: string): number[] {
  if (HAS_OFFSET.test(stamp)) return [Date.parse(stamp)];
  const wall = Date.parse(`${stamp}Z`);
  const time = { day: Math.floor(wall / DAY), minute: (wall % DAY) / MINUTE };
  return [fromWallTime(time, 'later'), fromWallTime(time)].map(Math.round);
}

/** Undefined when the stamp is missing or in the future. */
function countedAt(stamp: string | null, now: number): number | undefined {
  if (stamp === null) return undefined;
  return readingsOf(stamp).find(instant => instant <= now + CLOCK_SKEW_MS);
}

function carParkOf(
  facility: z.infer<typeof facilitySchema>,
  now: number
): CarPark {
  const { spots, location } = facility;
  const at = countedAt(facility.MessageDate, now);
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
      spots && at && vehicles !== null ? Math.max(0, spots - vehicles) : null,
    updatedAt: toIso(Math.min(at ?? now, now)),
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
