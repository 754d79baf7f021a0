// GET /push/{installId}/alerts: the long poll that delivers alerts.
import { toIso, type AlertBatch } from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { installIdParameter } from '../middleware/parameters';
import { alertSchema } from '../services/schemas';
import type { Relay } from '../services/alerts/relay';

export function pushAlertsEndpoint(relay: Relay, clock: Clock): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/push/:installId/alerts',
    summary:
      'New alerts on the followed lines since the cursor, waiting up to 25 s for one',
    bearer: true,
    params: z.object({ installId: installIdParameter }),
    query: z.object({ after: z.string().optional() }),
    data: z.object({
      alerts: z.array(alertSchema),
      cursor: z.string(),
    }) satisfies z.ZodType<AlertBatch>,
    async handle({ params, bearerToken: token, query, watchHangUp }) {
      return {
        data: await relay.poll(
          { ...params, token },
          query.after,
          watchHangUp()
        ),
        meta: { updatedAt: toIso(clock.now()), source: 'live' },
      };
    },
  });
}
