// GET /parking: Park&Ride counts and off-street garages.
import {
  nearestFirst,
  toIso,
  type CarPark,
  type Meta,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { liveDataUnavailable, notConfigured } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { pointParameter } from '../middleware/parameters';
import { carParkSchema } from '../services/drive/garages';
import { TFNSW_KEY_FIX } from '../services/providers/providers';
import type { Feed } from '../services/providers/sharedFeed';

export function parkingEndpoint(
  counts: Feed<CarPark[]> | null,
  readGarages: () => CarPark[] | null
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/parking',
    summary: 'Car parks: nearest first, or by name with the counted ones first',
    query: z.object({ near: pointParameter.optional() }),
    data: z.array(carParkSchema),
    async handle({ query: { near } }) {
      const copy = await counts?.read();
      const carParks = [...(copy?.value ?? []), ...(readGarages() ?? [])];
      if (carParks.length === 0) {
        throw counts ? liveDataUnavailable() : notConfigured(TFNSW_KEY_FIX);
      }
      const meta: Meta = copy
        ? { updatedAt: toIso(copy.fetchedAt), source: 'live' }
        : { updatedAt: carParks[0].updatedAt, source: 'published' };
      if (!counts) meta.notices = ['This server has no live car park counts'];
      else if (!copy?.isLive) meta.liveUnavailable = true;
      return { data: near ? nearestFirst(carParks, near) : carParks, meta };
    },
  });
}
