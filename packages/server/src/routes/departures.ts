// GET /departures: the board of a station or platform.
import { BOARD_ROWS, type Departure } from '@sydney-transit/shared';
import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { idParameter } from '../middleware/parameters';
import { isoTime, lineLabelFields, transitMode } from '../services/schemas';
import type { LiveTransit } from '../services/transit/liveTransit';

const departureSchema = z.object({
  stopId: z.string(),
  tripId: z.string(),
  ...lineLabelFields,
  headsign: z.string(),
  mode: transitMode,
  plannedHeadsign: z.string().optional(),
  plannedTime: isoTime,
  estimatedTime: isoTime.nullable(),
  platform: z.string().nullable(),
  platformChanged: z.boolean().optional(),
  cancelled: z.boolean(),
  realtime: z.boolean(),
}) satisfies z.ZodType<Departure>;

/** A service with no headsign is starred with an empty one. */
const signParameter = z.union([z.literal(''), idParameter]).optional();

export function departuresEndpoint(transit: LiveTransit): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/departures',
    summary: `The next ${BOARD_ROWS} departures, of one mode, or one route and headsign, if given`,
    query: z.object({
      stopId: idParameter,
      mode: transitMode.optional(),
      routeName: signParameter,
      headsign: signParameter,
    }),
    data: z.array(departureSchema),
    handle: ({ query: { stopId, ...filter } }) => transit.board(stopId, filter),
  });
}
