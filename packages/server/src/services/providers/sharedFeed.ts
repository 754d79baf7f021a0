// One copy of a provider's feed for all requests: fetched on demand, kept warm
// while in use, and left alone for longer after each failure.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import { elapsedSince } from '../../config/clock';
import type { ServerContext } from '../../config/context';
import { messageOf } from '../errors';
import type { FeedCall, FeedCopies } from './feedCopies';
import { ProviderError } from './providerError';

/** Under 2 s, to leave a request time for its own work. */
const LONGEST_WAIT_MS = 1800;
const IN_USE_FOR_MS = MINUTE;
/** With the call's own time limit, a feed is back within a minute of its provider. */
const LONGEST_BACK_OFF_MS = 40 * SECOND;

/** When quota is short, a lower priority slows down more. */
export type FeedPriority = 'high' | 'normal' | 'low';

export interface FeedTiming {
  /** The time between fetches while the quota allows it. */
  refreshMs: number;
  /** Older than this, a copy is no longer live. */
  maxAgeMs: number;
  priority: FeedPriority;
}

export interface FeedSpec<Value> extends FeedTiming {
  /** Shown in `/health` and in the log. */
  name: string;
  path: string;
  /** Throws on garbage. Never runs twice at once, and may keep the bytes. */
  decode(bytes: Uint8Array): Value | Promise<Value>;
  /** When the provider says that it made this copy; shows up a frozen feed. */
  producedAt?(value: Value): number | null;
}

export interface FeedCopy<Value> {
  /** The same object until the next good fetch. */
  value: Value;
  fetchedAt: number;
  /** False once the copy is too old to be presented as live. */
  isLive: boolean;
}

export interface Feed<Value> {
  /**
   * Never rejects, and waits (under 2 s) only when the copy is not live or
   * has lain unused. Null means that no fetch has succeeded yet.
   */
  read(): Promise<FeedCopy<Value> | null>;
  /** The copy at hand. It starts no fetch and does not count as use. */
  peek(): FeedCopy<Value> | null;
  /** A fetch is queued or under way, and the one before it did not fail. */
  readonly isLoading: boolean;
}

export interface FeedHealth {
  /** Since the provider made the copy; null before the first, or if the clock is now behind it. */
  ageSeconds: number | null;
  isLive: boolean;
  /** Why the last fetch failed; null when it did not. */
  failure: string | null;
}

export interface FeedSupply {
  fetch(path: string, priority: FeedPriority): Promise<Uint8Array>;
  copies: FeedCopies;
  /** The time between fetches that the quota allows just now. */
  intervalOf(timing: FeedTiming): number;
}

interface Held<Value> {
  value: Value;
  fetchedAt: number;
  producedAt: number;
}

/** Settles with the fetch, or once a request has waited long enough. */
export function withinPatience(fetching: Promise<void>): Promise<unknown> {
  return Promise.race([fetching, sleep(LONGEST_WAIT_MS, null, { ref: false })]);
}

export class SharedFeed<Value> implements Feed<Value> {
  private held: Held<Value> | null = null;
  private isExpired = false;
  private expiries = 0;
  private lastReadAt = -Infinity;
  private lastTriedAt = -Infinity;
  /** The least time from the last try to the next. */
  private pauseMs = 0;
  private failures = 0;
  private failure: string | null = null;
  /** Set during a fetch; settles when it ends or has taken too long. */
  private worthWaitingFor: Promise<unknown> | null = null;

  constructor(
    readonly spec: FeedSpec<Value>,
    private readonly supply: FeedSupply,
    private readonly context: Pick<ServerContext, 'clock' | 'log'>
  ) {}

  get isInUse(): boolean {
    return this.since(this.lastReadAt) <= IN_USE_FOR_MS;
  }

  get isLoading(): boolean {
    return this.worthWaitingFor !== null && this.failures === 0;
  }

  async read(): Promise<FeedCopy<Value> | null> {
    this.lastReadAt = this.context.clock.now();
    this.refreshIfDue();
    if (!this.isLive() || this.hasGoneCold()) await this.worthWaitingFor;
    return this.peek();
  }

  peek(): FeedCopy<Value> | null {
    if (!this.held) return null;
    const { value, fetchedAt } = this.held;
    return { value, fetchedAt, isLive: this.isLive() };
  }

  refreshIfDue(): void {
    const gap = Math.max(this.supply.intervalOf(this.spec), this.pauseMs);
    if (this.worthWaitingFor || this.since(this.lastTriedAt) < gap) return;
    this.worthWaitingFor = withinPatience(
      this.refresh().finally(() => (this.worthWaitingFor = null))
    );
  }

  expire(): void {
    this.isExpired = true;
    this.expiries += 1;
    this.lastTriedAt = -Infinity;
  }

  health(): FeedHealth {
    const age = this.held ? this.since(this.held.producedAt) : Infinity;
    return {
      ageSeconds: age === Infinity ? null : Math.round(age / SECOND),
      isLive: this.isLive(),
      failure: this.failure,
    };
  }

  private since(instant: number): number {
    return elapsedSince(instant, this.context.clock);
  }

  private isLive(): boolean {
    if (!this.held || this.isExpired) return false;
    return this.since(this.held.producedAt) <= this.spec.maxAgeMs;
  }

  /** Nobody was reading, so the copy missed a refresh through no fault. */
  private hasGoneCold(): boolean {
    if (!this.held || this.failures > 0) return false;
    const idle = this.since(this.held.fetchedAt);
    return idle > 2 * this.supply.intervalOf(this.spec);
  }

  private async refresh(): Promise<void> {
    let expiries: number;
    // A fetch that began before an expiry may hold what was expired.
    do {
      expiries = this.expiries;
      this.lastTriedAt = this.context.clock.now();
      this.pauseMs = 0;
      try {
        await this.fetchCopy();
        this.noteSuccess();
      } catch (error) {
        this.backOff(error);
      }
    } while (expiries !== this.expiries);
  }

  private async fetchCopy(): Promise<void> {
    const { spec, supply } = this;
    const call: FeedCall = {
      fetch: () => supply.fetch(spec.path, spec.priority),
      standsForMs: failure =>
        Math.max(
          supply.intervalOf(spec),
          failure ? this.pauseAfter(failure) : 0
        ),
    };
    const { bytes, failure, earlier } = await supply.copies(spec.path, call);
    const fetchedAt = this.context.clock.now() - (earlier?.ageMs ?? 0);
    if (earlier) {
      this.lastTriedAt = fetchedAt;
      this.pauseMs = earlier.standsForMs;
    }
    if (failure) throw failure;
    const value = await this.decode(bytes);
    const claimed = spec.producedAt?.(value) ?? fetchedAt;
    this.held = { value, fetchedAt, producedAt: Math.min(claimed, fetchedAt) };
    this.isExpired = false;
    if (!this.isLive()) throw new Error('the feed has stopped updating');
  }

  /** A parser's message can quote the body, and a body can echo the key. */
  private async decode(bytes: Uint8Array): Promise<Value> {
    try {
      return await this.spec.decode(bytes);
    } catch {
      throw new Error('the answer could not be read');
    }
  }

  private noteSuccess(): void {
    if (this.failures > 0) {
      this.context.log.info({ feed: this.spec.name }, 'Feed recovered');
    }
    this.failures = 0;
    this.failure = null;
  }

  private pauseAfter(error: unknown): number {
    const pause = Math.min(
      this.spec.refreshMs * 2 ** this.failures,
      LONGEST_BACK_OFF_MS
    );
    const asked = error instanceof ProviderError ? error.retryAfterMs : 0;
    return Math.max(pause, asked);
  }

  private backOff(error: unknown): void {
    this.pauseMs = Math.max(this.pauseMs, this.pauseAfter(error));
    this.failures += 1;
    const failure = messageOf(error);
    if (failure !== this.failure) {
      this.context.log.warn({ feed: this.spec.name, failure }, 'Feed failed');
    }
    this.failure = failure;
  }
}
