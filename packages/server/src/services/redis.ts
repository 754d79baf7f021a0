// The connection through which replicas share state, and locks on it.
import { once } from 'node:events';
import { SECOND } from '@sydney-transit/shared';
import { Redis } from 'ioredis';
import { Mutex } from 'redis-semaphore';
import type { ServerContext } from '../config/context';
import type { Service } from './service';

/** A lock outlives the replica that held it by this long at most. */
const LOCK_MS = 5 * SECOND;
const TRY_WRITING_EVERY_MS = 2 * SECOND;

export const REDIS_DOWN =
  'Redis cannot be reached, so live data and alert polls are off until it is back. Check REDIS_URL and that server.';

/** While Redis is away, commands fail at once and the client keeps reconnecting. */
export async function connectRedis(url?: string): Promise<Redis | undefined> {
  if (!url) return undefined;
  const redis = new Redis(url, {
    keyPrefix: 'sydney-transit:',
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    connectTimeout: 3 * SECOND,
    socketTimeout: 5 * SECOND,
    retryStrategy: () => SECOND / 2,
  });
  // Each command reports its own failure, and `/health` the connection's.
  redis.on('error', () => {});
  await once(redis, 'ready').catch(() => {});
  return redis;
}

export function redisService({ redis, log }: ServerContext): Service {
  if (!redis) return {};
  let wasUp = redis.status === 'ready';
  function noteStatus(isUp: boolean): void {
    if (isUp && !wasUp) log.info('Redis is back');
    if (wasUp && !isUp) log.error(REDIS_DOWN);
    wasUp = isUp;
  }
  redis.on('ready', () => noteStatus(true));
  redis.on('reconnecting', () => noteStatus(false));

  // A Redis that is full, or cannot save, stays connected and refuses writes.
  let refusal: string | null = null;
  const tryWriting = async (): Promise<void> => {
    const before = refusal;
    refusal = await redis.set('writable', '').then(
      () => null,
      (error: unknown) =>
        error instanceof Error && error.name === 'ReplyError'
          ? `Redis refuses writes (${error.message}), so live data and registering are off. Give it more memory or disk.`
          : null
    );
    if (refusal && !before) log.error(refusal);
  };
  const timer = setInterval(
    () => void tryWriting(),
    TRY_WRITING_EVERY_MS
  ).unref();

  return {
    health: () => ({ redis: wasUp && !refusal ? 'up' : 'down' }),
    problems: () => (wasUp ? [refusal ?? []].flat() : [REDIS_DOWN]),
    close() {
      clearInterval(timer);
      redis.disconnect();
    },
  };
}

/**
 * Runs `work` on one replica at a time. Gives undefined, without running it,
 * if another has held the lock for all of `waitMs`.
 */
export async function withRedisLock<Result>(
  redis: Redis,
  { name, waitMs }: { name: string; waitMs: number },
  work: (lockLost: AbortSignal) => Promise<Result>
): Promise<Result | undefined> {
  // The library's own renewal would end the process if Redis went away.
  const options = { lockTimeout: LOCK_MS, refreshInterval: 0 };
  const lock = new Mutex(redis, name, {
    ...options,
    retryInterval: 25,
    ...(waitMs > 0 ? { acquireTimeout: waitMs } : { acquireAttemptsLimit: 1 }),
  });
  if (!(await lock.tryAcquire())) return undefined;

  const lost = new AbortController();
  const { identifier } = lock;
  const renew = (): Promise<void> =>
    new Mutex(redis, name, { ...options, identifier, acquiredExternally: true })
      .acquire()
      .catch(() => lost.abort());
  const renewing = setInterval(() => void renew(), SECOND).unref();
  try {
    return await work(lost.signal);
  } finally {
    clearInterval(renewing);
    await lock.release().catch(() => {});
  }
}
