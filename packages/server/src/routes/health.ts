// GET /health: how fresh each feed and timetable is.
import { toIso } from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import type { Feature } from '../config/context';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';

export function healthEndpoint(features: Feature[], clock: Clock): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/health',
    summary:
      "Each feed's age, each timetable's last day and the day's quota use",
    open: true,
    data: z.record(z.string(), z.unknown()),
    handle: () => ({
      data: Object.fromEntries([
        ['status', 'ok'],
        ...features.flatMap(feature =>
          Object.entries(feature.health?.() ?? {})
        ),
      ]),
      meta: { updatedAt: toIso(clock.now()), source: 'live' },
    }),
  });
}
