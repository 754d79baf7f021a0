// Makes one call to a provider serve every replica, whether it works or fails.
import { MINUTE } from '@sydney-transit/shared';
import type { Redis } from 'ioredis';
import { messageOf } from '../errors';
import { withRedisLock } from '../redis';
import { ProviderError } from './providerError';

/** Longer than any call for a feed. */
const LONGEST_WAIT_MS = 3 * MINUTE;

export interface FeedCall {
  fetch(): Promise<Uint8Array>;
  /** How long its outcome stands, counted from when the call began. */
  standsForMs(failure: Error | null): number;
}

export type Outcome = (
  { bytes: Uint8Array; failure: null } | { bytes: null; failure: Error }
) & {
  /** When another replica made the call, or an earlier run of this one. */
  earlier?: { ageMs: number; standsForMs: number };
};

/** Never rejects. */
export type FeedCopies = (name: string, call: FeedCall) => Promise<Outcome>;

const failed = (error: unknown): Outcome => ({
  bytes: null,
  failure: error instanceof Error ? error : new Error(messageOf(error)),
});

/** For a server on its own, whose callers already share the copy in memory. */
const ownCopies: FeedCopies = (_name, call) =>
  call.fetch().then(bytes => ({ bytes, failure: null }), failed);

/** Redis's expiry does the timing, so the replicas' clocks need not agree. */
function redisCopies(redis: Redis): FeedCopies {
  async function standing(key: string): Promise<Outcome | undefined> {
    const [leftMs, fields] = await Promise.all([
      redis.pttl(key),
      redis.hgetallBuffer(key),
    ]);
    if (leftMs < 0 || !fields.standsForMs) return undefined;
    const standsForMs = Number(fields.standsForMs);
    return {
      ...(fields.failure
        ? failed(String(fields.failure))
        : { bytes: fields.bytes, failure: null }),
      earlier: { ageMs: standsForMs - leftMs, standsForMs },
    };
  }

  async function callForAll(key: string, call: FeedCall): Promise<Outcome> {
    const startedAt = performance.now();
    const outcome = await ownCopies(key, call);
    const { bytes, failure } = outcome;
    const standsForMs = Math.round(call.standsForMs(failure));
    const fields = failure
      ? { failure: failure.message }
      : { bytes: Buffer.from(bytes) };
    await redis
      .multi()
      .hset(key, { ...fields, standsForMs })
      .pexpire(key, Math.floor(standsForMs - (performance.now() - startedAt)))
      .exec();
    return outcome;
  }

  async function share(key: string, call: FeedCall): Promise<Outcome> {
    const lock = { name: key, waitMs: LONGEST_WAIT_MS };
    const outcome =
      (await standing(key)) ??
      (await withRedisLock(
        redis,
        lock,
        async () => (await standing(key)) ?? callForAll(key, call)
      ));
    return outcome ?? failed("another replica's call has not ended");
  }

  return (name, call) =>
    share(`feed:${name}`, call).catch(() =>
      failed(new ProviderError('unreachable', 'Redis cannot be used'))
    );
}

export const copiesOver = (redis?: Redis): FeedCopies =>
  redis ? redisCopies(redis) : ownCopies;
