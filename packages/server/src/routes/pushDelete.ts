// DELETE /push/{installId}: erases all that the relay holds about an install.
import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import { installIdParameter } from '../middleware/parameters';
import type { Relay } from '../services/alerts/relay';

export function pushDeleteEndpoint(relay: Relay): Endpoint {
  return defineEndpoint({
    method: 'delete',
    path: '/push/:installId',
    summary: 'Erases the registration; also 204 when there is none',
    bearer: true,
    params: z.object({ installId: installIdParameter }),
    async handle({ params, bearerToken: token }) {
      await relay.unregister({ ...params, token });
      return null;
    },
  });
}
