// Counts that lapse after a while, for limits: in memory, or shared by replicas.
import { SECOND } from '@sydney-transit/shared';
import type { Redis } from 'ioredis';
import {
  RLWrapperTimeouts,
  RateLimiterMemory,
  RateLimiterRedis,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

export type Counters = Pick<RateLimiterAbstract, 'get' | 'penalty' | 'reward'>;

/** With Redis slower than this, or away, each replica counts for itself. */
const PATIENCE_MS = 500;

export function openCounters(
  keyPrefix: string,
  lapseAfterMs: number,
  redis?: Redis
): Counters {
  const options = { keyPrefix, points: 1, duration: lapseAfterMs / SECOND };
  const inMemory = new RateLimiterMemory(options);
  if (!redis) return inMemory;
  return new RLWrapperTimeouts({
    limiter: new RateLimiterRedis({ ...options, storeClient: redis }),
    insuranceLimiter: inMemory,
    timeoutMs: PATIENCE_MS,
  });
}
