// POST /places/dockets: finds the door for each of a run's dockets.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import {
  MAX_DOCKET_LENGTH,
  MAX_DOCKETS,
  toIso,
  type DocketMatch,
} from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import type { PlaceSearch } from '../services/search/placeSearch';
import { placeSchema } from './places';

const matchSchema = z.union([
  z.object({ status: z.enum(['sure', 'guess']), place: placeSchema }),
  z.object({ status: z.literal('notFound'), place: z.null() }),
]) satisfies z.ZodType<DocketMatch>;

const docketSchema = z
  .string()
  .max(MAX_DOCKET_LENGTH, `at most ${MAX_DOCKET_LENGTH} characters`);

export function docketsEndpoint(places: PlaceSearch, clock: Clock): Endpoint {
  return defineEndpoint({
    method: 'post',
    path: '/places/dockets',
    summary: 'The place for each docket, in order, and whether it is sure',
    body: z.object({
      dockets: z
        .array(docketSchema)
        .min(1, 'is empty')
        .max(MAX_DOCKETS, `at most ${MAX_DOCKETS} dockets`),
    }),
    data: z.array(matchSchema),
    async handle({ body }) {
      const data: DocketMatch[] = [];
      for (const docket of body.dockets) {
        data.push(places.findDocket(docket));
        await yieldToOthers();
      }
      const updatedAt = toIso(clock.now());
      return { data, meta: { updatedAt, source: 'published' } };
    },
  });
}
