// Every call to Transport for NSW goes through here, within the key's limits.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { setMaxListeners } from 'node:events';
import { join } from 'node:path';
import { MINUTE, SECOND, toIso } from '@sydney-transit/shared';
import { elapsedSince } from '../../config/clock';
import type { ServerContext } from '../../config/context';
import type { FeedTransport } from './feedSource';
import { QUOTA_FILE, openFileQuota } from './fileQuota';
import { ProviderError, type FailureKind } from './providerError';
import {
  MEGABYTE,
  callProvider,
  fetchFromProvider,
  type ProviderCall,
  type ProviderReply,
} from './providerHttp';
import { DAILY_LIMIT, type Quota } from './quota';
import { openRedisQuota } from './redisQuota';
import type { FeedPriority } from './sharedFeed';

const FEED_LIMITS = { timeoutMs: 15 * SECOND, maxBytes: 64 * MEGABYTE };
const BUNDLE_LIMITS = { timeoutMs: 60 * MINUTE, maxBytes: 2048 * MEGABYTE };

/** Feeds leave this many calls a day, so that timetables can always be had. */
const KEPT_FOR_SYNC = 500;

/** These answers are about the key, so they stop calls for every feed. */
const PAUSES: Partial<Record<FailureKind, number>> = {
  rateLimited: 2 * SECOND,
  // The gateway sometimes says so when it is not, and asking again costs nothing.
  quotaSpent: 40 * SECOND,
};

const TURN_ORDER = ['high', 'normal', 'low', 'sync'] as const;
type Turn = (typeof TURN_ORDER)[number];

interface Waiter {
  turn: Turn;
  go(): void;
  fail(error: unknown): void;
}

export type TfnswContext = Pick<
  ServerContext,
  'dataDir' | 'clock' | 'settings' | 'redis'
>;

function openQuota({ dataDir, clock, redis }: TfnswContext): Quota {
  if (!redis) return openFileQuota(dataDir, clock);
  if (!existsSync(join(dataDir, QUOTA_FILE.fileName)))
    return openRedisQuota(redis, clock);
  // A server that has just become a replica brings the day's count with it.
  const own = openFileQuota(dataDir, clock);
  const seen = own.days();
  own.close();
  return openRedisQuota(redis, clock, seen);
}

export class TfnswClient implements FeedTransport {
  private readonly quota: Quota;
  private readonly closing = new AbortController();
  private readonly waiters: Waiter[] = [];
  private timer: NodeJS.Timeout | undefined;
  private isAdmitting = false;
  private pause: {
    from: number;
    lastsMs: number;
    cause: ProviderError;
  } | null = null;

  constructor(private readonly context: TfnswContext) {
    this.quota = openQuota(context);
    setMaxListeners(0, this.closing.signal);
  }

  async fetch(path: string, priority: FeedPriority): Promise<Uint8Array> {
    const call = this.callTo(path);
    return (await this.inTurn(priority, () => fetchFromProvider(call))).body;
  }

  head(path: string): Promise<ProviderReply> {
    const call = { ...this.callTo(path), method: 'HEAD' } as const;
    return this.inTurn('sync', () => fetchFromProvider(call));
  }

  download(
    path: string,
    file: string,
    onProgress: ProviderCall['onProgress']
  ): Promise<ProviderReply> {
    const call = { ...this.callTo(path, BUNDLE_LIMITS), onProgress };
    return this.inTurn('sync', () =>
      callProvider(call, body => writeFile(file, body))
    );
  }

  affordableCallsPerMs(): number {
    const now = this.context.clock.now();
    const rates = this.quota
      .days()
      .map(
        ({ used, end }) => (DAILY_LIMIT - KEPT_FOR_SYNC - used) / (end - now)
      );
    return Math.min(...rates);
  }

  usage(): { used: number; limit: number; resetsAt: string } {
    const [fullest] = this.quota.days().sort((a, b) => b.used - a.used);
    return {
      used: fullest.used,
      limit: DAILY_LIMIT,
      resetsAt: toIso(fullest.end),
    };
  }

  problems(): string[] {
    return this.quota.problems?.() ?? [];
  }

  close(): void {
    this.closing.abort();
    void this.admit();
    this.quota.close();
  }

  private callTo(path: string, limits = FEED_LIMITS): ProviderCall {
    const { TFNSW_BASE_URL, TFNSW_API_KEY } = this.context.settings;
    return {
      baseUrl: TFNSW_BASE_URL,
      path,
      headers: { Authorization: `apikey ${TFNSW_API_KEY}` },
      signal: this.closing.signal,
      ...limits,
    };
  }

  private async inTurn<Reply>(
    turn: Turn,
    call: () => Promise<Reply>
  ): Promise<Reply> {
    await new Promise<void>((go, fail) => {
      this.enqueue({ turn, go, fail });
      void this.admit();
    });
    try {
      return await call();
    } catch (error) {
      if (error instanceof ProviderError) this.pauseAfter(error);
      throw error;
    }
  }

  private pauseAfter(cause: ProviderError): void {
    const pauseMs = PAUSES[cause.kind];
    if (!pauseMs) return;
    const lastsMs = Math.max(pauseMs, cause.retryAfterMs);
    this.pause = { from: this.context.clock.now(), lastsMs, cause };
  }

  private enqueue(waiter: Waiter): void {
    this.waiters.push(waiter);
    this.waiters.sort(
      (a, b) => TURN_ORDER.indexOf(a.turn) - TURN_ORDER.indexOf(b.turn)
    );
  }

  /** Lets waiting calls go, in order, for as long as the limits allow. */
  private async admit(): Promise<void> {
    if (this.isAdmitting) return;
    this.isAdmitting = true;
    clearTimeout(this.timer);
    while (this.waiters.length > 0) {
      const [next] = this.waiters;
      try {
        const waitMs = await this.takeCall(next.turn);
        if (waitMs > 0) {
          this.timer = setTimeout(() => void this.admit(), waitMs);
          break;
        }
        next.go();
      } catch (error) {
        next.fail(error);
      }
      this.waiters.splice(this.waiters.indexOf(next), 1);
    }
    this.isAdmitting = false;
  }

  private async takeCall(turn: Turn): Promise<number> {
    const { pause, context } = this;
    this.closing.signal.throwIfAborted();
    if (pause && elapsedSince(pause.from, context.clock) < pause.lastsMs)
      throw pause.cause;
    const permit = await this.quota.take(turn === 'sync' ? 0 : KEPT_FOR_SYNC);
    if (permit !== 'spent') return permit;
    throw new ProviderError('quotaSpent', "today's quota is spent");
  }
}
