// GET /trips/:tripId: a trip as it stands now, with or without its vehicle.
import type { TripProgress } from '@sydney-transit/shared';
import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { idParameter } from '../middleware/parameters';
import {
  lineLabelFields,
  stopCallSchema,
  transitMode,
} from '../services/schemas';
import type { LiveTransit } from '../services/transit/liveTransit';
import { vehicleSchema } from './vehicles';

const progressSchema = z.object({
  tripId: z.string(),
  ...lineLabelFields,
  headsign: z.string(),
  mode: transitMode,
  cancelled: z.boolean(),
  remainingStops: z.array(stopCallSchema),
  encodedShape: z.string(),
  vehicle: vehicleSchema.nullable(),
}) satisfies z.ZodType<TripProgress>;

export function tripProgressEndpoint(transit: LiveTransit): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/trips/:tripId',
    summary:
      "A trip's remaining stops and shape, and its vehicle if it has one",
    params: z.object({ tripId: idParameter }),
    data: progressSchema,
    handle: ({ params }) => transit.progress(params.tripId),
  });
}
