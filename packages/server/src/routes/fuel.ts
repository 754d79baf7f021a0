// GET /fuel: the stations near a point that sell a fuel, cheapest first.
import {
  nearestFirst,
  DEFAULT_FUEL_RADIUS_KM,
  DEFAULT_FUEL_TYPE,
  FUEL_RADII_KM,
  FUEL_TYPES,
  rankFuelOffers,
  toIso,
  type FuelStation,
} from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { liveDataUnavailable, notConfigured } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { numberParameter, pointParameter } from '../middleware/parameters';
import { FUEL_KEY_FIX } from '../services/drive/drive';
import type { FuelPrices } from '../services/drive/fuelPrices';
import { stationRecordSchema } from '../services/drive/fuelStore';

const stationSchema = stationRecordSchema.extend({
  distanceMetres: z.number(),
}) satisfies z.ZodType<FuelStation>;

export function fuelEndpoint(
  prices: FuelPrices | null,
  clock: Clock
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/fuel',
    summary: 'Stations that sell a fuel, cheapest first and then nearest',
    query: z.object({
      near: pointParameter,
      fuelType: z
        .enum(FUEL_TYPES, `expected one of ${FUEL_TYPES.join(', ')}`)
        .default(DEFAULT_FUEL_TYPE),
      radiusKm: numberParameter(0.1, Math.max(...FUEL_RADII_KM)).default(
        DEFAULT_FUEL_RADIUS_KM
      ),
    }),
    data: z.array(stationSchema),
    async handle({ query: { near, fuelType, radiusKm } }) {
      if (!prices) throw notConfigured(FUEL_KEY_FIX);
      const snapshot = await prices.read();
      if (!snapshot) throw liveDataUnavailable();
      const nearby = nearestFirst(snapshot.stations, near, {
        withinMetres: radiusKm * 1000,
      });
      const offers = rankFuelOffers(nearby, fuelType, clock.now());
      return {
        data: offers.map(({ station }) => station),
        meta: {
          updatedAt: toIso(snapshot.seenAt),
          source: 'live',
          ...(!snapshot.isLive && { liveUnavailable: true }),
        },
      };
    },
  });
}
