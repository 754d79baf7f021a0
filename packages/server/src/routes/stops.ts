// GET /stops: stations and stops by name, or around a point.
import { toIso, type Stop } from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { badParameter } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { pointParameter, searchParameter } from '../middleware/parameters';
import { pointFields, transitMode } from '../services/schemas';
import type { StopFinder } from '../services/search/stopFinder';

const MAX_NEARBY = 40;

const stopSchema = z.object({
  id: z.string(),
  name: z.string(),
  ...pointFields,
  modes: z.array(transitMode),
  services: z.string().optional(),
  distanceMetres: z.number().optional(),
}) satisfies z.ZodType<Stop>;

export function stopsEndpoint(
  finder: () => StopFinder,
  clock: Clock
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/stops',
    summary:
      'Stops that match `q`, best first, or else those nearest to `near`. A station is one stop.',
    query: z.object({
      q: searchParameter.optional(),
      near: pointParameter.optional(),
    }),
    data: z.array(stopSchema),
    handle({ query: { q, near } }) {
      const meta = {
        updatedAt: toIso(clock.now()),
        source: 'scheduled',
      } as const;
      if (q !== undefined) return { data: finder().search(q, near), meta };
      if (near) return { data: finder().nearby(near, MAX_NEARBY), meta };
      throw badParameter('q', 'give q or near');
    },
  });
}
