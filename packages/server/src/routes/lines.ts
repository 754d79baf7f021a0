// GET /lines: the lines that can be followed.
import { toIso, type Line } from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { searchParameter } from '../middleware/parameters';
import { transitMode } from '../services/schemas';
import { findLines } from '../services/search/lineFinder';

const lineSchema = z.object({
  lineId: z.string(),
  name: z.string(),
  mode: transitMode,
  colour: z.string().nullable(),
  description: z.string(),
}) satisfies z.ZodType<Line>;

export function linesEndpoint(
  timetable: () => Timetable,
  clock: Clock
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/lines',
    summary:
      'Lines by number, place, operator or mode; with no text, all but buses and coaches',
    query: z.object({
      q: z.preprocess(text => text || undefined, searchParameter.optional()),
    }),
    data: z.array(lineSchema),
    handle: ({ query }) => ({
      data: findLines(timetable(), query.q ?? ''),
      meta: { updatedAt: toIso(clock.now()), source: 'scheduled' },
    }),
  });
}
