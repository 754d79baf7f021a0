// GET /places: finds places by what someone types, or names a point.
import { PLACE_KINDS, toIso, type Place } from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { badParameter } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { pointParameter, searchParameter } from '../middleware/parameters';
import { placeRefSchema, pointFields } from '../services/schemas';
import type { PlaceSearch } from '../services/search/placeSearch';

export const placeSchema = placeRefSchema.extend({
  kind: z.enum(PLACE_KINDS),
  detail: z.string().optional(),
  approximate: z.boolean().optional(),
  note: z.string().optional(),
  door: z.object(pointFields).optional(),
  isSample: z.boolean().optional(),
}) satisfies z.ZodType<Place>;

const NO_ADDRESSES =
  'This server has no address list for the state, so it finds only the CBD, suburbs and stops.';

export function placesEndpoint(places: PlaceSearch, clock: Clock): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/places',
    summary:
      'Addresses, streets, corners, landmarks, suburbs and stops, best first; with only `near`, a name for that point',
    query: z.object({
      q: searchParameter.optional(),
      near: pointParameter.optional(),
      purpose: z.literal('delivery').describe('prefers the CBD').optional(),
    }),
    data: z.array(placeSchema),
    handle({ query: { q, near, purpose } }) {
      const viewpoint = { near, isDelivery: purpose === 'delivery' };
      const data = q
        ? places.search(q, viewpoint)
        : near && [places.name(near)];
      if (!data) throw badParameter('q', 'give q, near or both');
      const isUnexplained = data.length === 0 && !places.hasImport;
      return {
        data,
        meta: {
          updatedAt: toIso(clock.now()),
          source: 'published',
          ...(isUnexplained && { notices: [NO_ADDRESSES] }),
        },
      };
    },
  });
}
