// Every call to Transport for NSW goes through here, within the key's limits.
import { createWriteStream } from 'node:fs';
import { setMaxListeners } from 'node:events';
import { MINUTE, SECOND, toIso } from '@sydney-transit/shared';
import type { ServerContext } from '../../config/context';
import type { FeedTransport } from './feedSource';
import { ProviderError, type FailureKind } from './providerError';
import {
  MEGABYTE,
  callProvider,
  fetchFromProvider,
  type ProviderCall,
  type ProviderReply,
} from './providerHttp';
import { DAILY_LIMIT, openQuota, type Quota } from './quota';
import type { FeedPriority } from './sharedFeed';

const FEED_LIMITS = { timeoutMs: 15 * SECOND, maxBytes: 64 * MEGABYTE };
const BUNDLE_LIMITS = { timeoutMs: 60 * MINUTE, maxBytes: 2048 * MEGABYTE };

/** Feeds leave this many calls a day, so that timetables can always be had. */
const KEPT_FOR_SYNC = 500;

/** These answers are about the key, so they stop calls for every feed. */
const PAUSES: Partial<Record<FailureKind, number>> = {
  rateLimited: 2 * SECOND,
  quotaSpent: 15 * MINUTE,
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
  'dataDir' | 'clock' | 'settings'
>;

export class TfnswClient implements FeedTransport {
  private readonly quota: Quota;
  private readonly closing = new AbortController();
  private readonly waiters: Waiter[] = [];
  private timer: NodeJS.Timeout | undefined;
  private pause: { until: number; cause: ProviderError } | null = null;

  constructor(private readonly context: TfnswContext) {
    this.quota = openQuota(context.dataDir, context.clock);
    setMaxListeners(0, this.closing.signal);
  }

  async fetch(path: string, priority: FeedPriority): Promise<Uint8Array> {
    const call = { ...this.callTo(path), ...FEED_LIMITS };
    return (await this.inTurn(priority, () => fetchFromProvider(call))).body;
  }

  head(path: string): Promise<ProviderReply> {
    const call = { ...this.callTo(path), ...FEED_LIMITS };
    return this.inTurn('sync', () =>
      fetchFromProvider({ ...call, method: 'HEAD' })
    );
  }

  download(
    path: string,
    file: string,
    onProgress: ProviderCall['onProgress']
  ): Promise<ProviderReply> {
    const call = { ...this.callTo(path), ...BUNDLE_LIMITS, onProgress };
    return this.inTurn('sync', () =>
      callProvider(call, () => createWriteStream(file))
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

  close(): void {
    this.closing.abort();
    this.admit();
    this.quota.close();
  }

  private callTo(path: string): Omit<ProviderCall, keyof typeof FEED_LIMITS> {
    const { TFNSW_BASE_URL, TFNSW_API_KEY } = this.context.settings;
    return {
      baseUrl: TFNSW_BASE_URL,
      path,
      headers: { Authorization: `apikey ${TFNSW_API_KEY}` },
      signal: this.closing.signal,
    };
  }

  private async inTurn<Reply>(
    turn: Turn,
    call: () => Promise<Reply>
  ): Promise<Reply> {
    await new Promise<void>((go, fail) => {
      this.waiters.push({ turn, go, fail });
      this.waiters.sort(
        (a, b) => TURN_ORDER.indexOf(a.turn) - TURN_ORDER.indexOf(b.turn)
      );
      this.admit();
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
    const longest = Math.max(pauseMs, cause.retryAfterMs);
    this.pause = { until: this.context.clock.now() + longest, cause };
  }

  /** Lets waiting calls go, in order, for as long as the limits allow. */
  private admit(): void {
    clearTimeout(this.timer);
    while (this.waiters.length > 0) {
      const [next] = this.waiters;
      try {
        const waitMs = this.takeCall(next.turn);
        if (waitMs > 0) {
          this.timer = setTimeout(() => this.admit(), waitMs);
          return;
        }
        next.go();
      } catch (error) {
        next.fail(error);
      }
      this.waiters.shift();
    }
  }

  private takeCall(turn: Turn): number {
    this.closing.signal.throwIfAborted();
    if (this.pause && this.context.clock.now() < this.pause.until) {
      throw this.pause.cause;
    }
    const waitMs = this.quota.take(turn === 'sync' ? 0 : KEPT_FOR_SYNC);
    if (waitMs !== 'spent') return waitMs;
    throw new ProviderError('quotaSpent', "today's quota is spent");
  }
}
