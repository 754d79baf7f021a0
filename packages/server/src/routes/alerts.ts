// GET /alerts: the alerts in force and to come.
import {
  MAX_FOLLOWED_LINES,
  alertsOnLines,
  currentAlerts,
  toIso,
} from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { liveDataUnavailable, notConfigured } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { idParameter, listParameter } from '../middleware/parameters';
import { alertSchema } from '../services/schemas';
import type { AlertBoard } from '../services/alerts/alertBoard';
import { alertAt } from '../services/alerts/notice';
import { TFNSW_KEY_FIX } from '../services/providers/providers';

export function alertsEndpoint(board: AlertBoard, clock: Clock): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/alerts',
    summary: 'Alerts in force, worst first, then those to come',
    query: z.object({
      lines: listParameter(idParameter, MAX_FOLLOWED_LINES).optional(),
    }),
    data: z.array(alertSchema),
    async handle({ query: { lines } }) {
      if (!board.hasFeed) throw notConfigured(TFNSW_KEY_FIX);
      const reading = await board.read();
      if (!reading) throw liveDataUnavailable();
      const now = clock.now();
      const all = reading.notices.flatMap(notice => alertAt(notice, now) ?? []);
      return {
        data: currentAlerts(lines ? alertsOnLines(all, lines) : all, now),
        meta: {
          updatedAt: toIso(reading.fetchedAt),
          ...(reading.isLive
            ? { source: 'live' }
            : { source: 'published', liveUnavailable: true }),
        },
      };
    },
  });
}
