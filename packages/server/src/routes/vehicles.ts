// GET /vehicles: the vehicles in a box, or the one on a trip.
import {
  MAX_VEHICLE_BOX_DEGREES,
  fitsVehicleBox,
  type VehiclePosition,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { badParameter, notConfigured } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import {
  boundsParameter,
  idParameter,
  integerParameter,
} from '../middleware/parameters';
import {
  isoTime,
  pointFields,
  stopCallSchema,
  transitMode,
} from '../services/schemas';
import { TFNSW_KEY_FIX } from '../services/providers/providers';
import type { LiveTransit } from '../services/transit/liveTransit';

/** Suits a phone's map. */
const DEFAULT_LIMIT = 300;
/** About twice the buses of a morning peak. */
const MAX_LIMIT = 10_000;

export const vehicleSchema = z.object({
  vehicleId: z.string(),
  tripId: z.string(),
  routeName: z.string(),
  colour: z.string().nullable(),
  headsign: z.string(),
  mode: transitMode,
  ...pointFields,
  bearing: z.number().nullable(),
  timestamp: isoTime,
  delaySeconds: z.number().nullable(),
  remainingStops: z.array(stopCallSchema).optional(),
}) satisfies z.ZodType<VehiclePosition>;

const boxParameter = boundsParameter.refine(fitsVehicleBox, {
  error: `at most ${MAX_VEHICLE_BOX_DEGREES} degrees each way`,
});

export function vehiclesEndpoint(
  transit: LiveTransit,
  hasKey: boolean
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/vehicles',
    summary:
      'The vehicles in a box, or the one on a trip with its remaining stops',
    query: z.object({
      bbox: boxParameter.optional(),
      tripId: idParameter.optional(),
      limit: integerParameter(1, MAX_LIMIT).default(DEFAULT_LIMIT),
    }),
    data: z.array(vehicleSchema),
    async handle({ query: { bbox, tripId, limit } }) {
      const wanted = bbox ?? tripId;
      if (!wanted || (bbox && tripId)) {
        throw badParameter('bbox', 'give either bbox or tripId');
      }
      if (!hasKey) throw notConfigured(TFNSW_KEY_FIX);
      if (typeof wanted !== 'string') return transit.vehiclesIn(wanted, limit);
      const { data, meta } = await transit.progress(wanted);
      const { vehicle, remainingStops } = data;
      return { data: vehicle ? [{ ...vehicle, remainingStops }] : [], meta };
    },
  });
}
