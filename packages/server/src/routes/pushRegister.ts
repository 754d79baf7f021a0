// POST /push/register: sets the lines whose alerts an install is sent.
import { MAX_FOLLOWED_LINES, toIso } from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { idParameter } from '../middleware/parameters';
import type { Alerts } from '../services/alerts/alerts';
import { linesOf } from '../services/alerts/lines';

/** A line's id, or the line as `/lines` gives it. */
const lineSchema = z.union(
  [
    idParameter,
    z.object({ lineId: idParameter }).transform(line => line.lineId),
  ],
  'expected line ids, or lines with a lineId'
);

export function pushRegisterEndpoint(
  { relay, board }: Alerts,
  timetable: () => Timetable,
  clock: Clock
): Endpoint {
  return defineEndpoint({
    method: 'post',
    path: '/push/register',
    summary:
      'Sets the followed lines. Needs the token, once that has been used',
    bearer: true,
    body: z.object({
      lines: z
        .array(lineSchema)
        .max(MAX_FOLLOWED_LINES, `at most ${MAX_FOLLOWED_LINES} lines`),
    }),
    data: z.object({
      pushToken: z.string(),
      unknownLines: z
        .array(z.string())
        .describe('not in the timetable, so not followed'),
    }),
    async handle({ installId, bearerToken: token, body, caller, watchHangUp }) {
      // What is already in the feed must be in the log first, as backlog.
      await board.read();
      // A caller that gave up may since have registered again, or deleted its data.
      if (watchHangUp().aborted) return null;
      // With no timetable this throws a 503, so the phone tries again later.
      const isKnown = (id: string): boolean => linesOf(timetable()).has(id);
      const data = await relay.register(
        { installId, token },
        { lineIds: body.lines, isKnown, caller }
      );
      return {
        data,
        meta: { updatedAt: toIso(clock.now()), source: 'live' },
      };
    },
  });
}
