// DELETE /push/{installId}: erases all that the relay holds about an install.
import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { installIdParameter } from '../http/parameters';
import type { Relay } from '../services/push/relay';

export function pushDeleteEndpoint(relay: Relay): Endpoint {
  return defineEndpoint({
    method: 'delete',
    path: '/push/:installId',
    summary: 'Erases the registration; also 204 when there is none',
    bearer: true,
    params: z.object({ installId: installIdParameter }),
    handle({ params, bearerToken: token }) {
      relay.unregister({ ...params, token });
      return null;
    },
  });
}
