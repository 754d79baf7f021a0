// GET /rides: the live state of rides that /trips gave.
import {
  MAX_FOLLOWED_RIDES,
  readRideKey,
  type RideRef,
  type RideUpdate,
} from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { listParameter } from '../middleware/parameters';
import { alertSchema, isoTime, stopCallSchema } from '../services/schemas';
import type { LiveSources } from '../services/transit/liveTrips';
import { followRides } from '../services/transit/rides';

const rideParameter = z
  .string()
  .transform(readRideKey)
  .pipe(
    z.custom<RideRef>(
      ride => ride !== null,
      'expected tripId/stopId/seconds/stopId/seconds'
    )
  );

const updateSchema = z.object({
  key: z.string(),
  estimatedDep: isoTime.nullable(),
  estimatedArr: isoTime.nullable(),
  platform: z.string().nullable(),
  arrivalPlatform: z.string().nullable(),
  canBoard: z.boolean(),
  canAlight: z.boolean(),
  stops: z.array(stopCallSchema),
  alerts: z.array(alertSchema),
}) satisfies z.ZodType<RideUpdate>;

export function ridesEndpoint(
  currentTimetable: () => Timetable,
  sources: LiveSources,
  clock: Clock
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/rides',
    summary: 'Live times for the rides of journeys already planned',
    query: z.object({ keys: listParameter(rideParameter, MAX_FOLLOWED_RIDES) }),
    data: z.array(updateSchema),
    handle: ({ query }) =>
      followRides(currentTimetable(), sources, query.keys, clock.now()),
  });
}
