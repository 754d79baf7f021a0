// GET /health: how fresh each feed and timetable is.
import { toIso } from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import type { Service } from '../services/service';

export function healthEndpoint(services: Service[], clock: Clock): Endpoint {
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
        ['problems', services.flatMap(service => service.problems?.() ?? [])],
        ...services.flatMap(service =>
          Object.entries(service.health?.() ?? {})
        ),
      ]),
      meta: { updatedAt: toIso(clock.now()), source: 'live' },
    }),
  });
}
