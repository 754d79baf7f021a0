// GET /streets: the graph with which a phone works out walks and drives.
import { STREET_DATA_FORMAT, type StreetData } from '@sydney-transit/shared';
import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { PreparedReply } from '../middleware/preparedReply';
import { BUNDLED_STREETS } from '../services/streets/bundledStreets';

const numbers = z.array(z.number());

const streetsSchema = z.object({
  format: z.literal(STREET_DATA_FORMAT),
  credit: z.string(),
  names: z.array(z.string()),
  nodes: numbers.describe('east and north in decimetres, less the node before'),
  lines: z
    .array(numbers)
    .describe('name, use bits, then nodes, each less the one before'),
  bannedTurns: z.array(numbers).describe('three nodes, in the banned order'),
}) satisfies z.ZodType<StreetData>;

export function streetsEndpoint(): Endpoint {
  const { streets, updatedAt } = BUNDLED_STREETS;
  const reply = new PreparedReply({
    data: streets,
    meta: { updatedAt, source: 'published' },
  });
  return defineEndpoint({
    method: 'get',
    path: '/streets',
    summary: "The CBD's street graph, for walks and drives with no signal",
    data: streetsSchema,
    handle: () => reply,
  });
}
