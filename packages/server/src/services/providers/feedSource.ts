// Hands out the shared feeds of one provider, and keeps those in use warm.
import { SECOND } from '@sydney-transit/shared';
import type { ServerContext } from '../../config/context';
import { copiesOver } from './feedCopies';
import { FULL_PACE, paceFor } from './pacing';
import {
  SharedFeed,
  type Feed,
  type FeedHealth,
  type FeedSpec,
  type FeedSupply,
} from './sharedFeed';

const REPACE_EVERY_MS = 15 * SECOND;

export interface FeedTransport extends Pick<FeedSupply, 'fetch'> {
  /** The rate that would spend the rest of the quota by the day's end. */
  affordableCallsPerMs(): number;
}

export class FeedSource {
  private readonly feeds = new Map<string, SharedFeed<unknown>>();
  private readonly timers = [
    setInterval(() => this.keepWarm(), SECOND).unref(),
    setInterval(() => this.repace(), REPACE_EVERY_MS).unref(),
  ];
  private pace = FULL_PACE;

  constructor(
    private readonly transport: FeedTransport,
    private readonly context: Pick<ServerContext, 'clock' | 'log' | 'redis'>
  ) {}

  /**
   * Fetches nothing until the feed is read. Keep the result: asking again by
   * the same name starts afresh, and the earlier feed is no longer kept warm.
   */
  feed<Value>(spec: FeedSpec<Value>): Feed<Value> {
    const supply: FeedSupply = {
      fetch: (path, priority) => this.transport.fetch(path, priority),
      copies: copiesOver(this.context.redis),
      intervalOf: timing => this.pace(timing),
    };
    const feed = new SharedFeed(spec, supply, this.context);
    this.feeds.set(spec.name, feed);
    return feed;
  }

  /** Makes the next read of each feed wait for a fresh fetch. */
  expireCopies(): void {
    for (const feed of this.feeds.values()) feed.expire();
  }

  health(): Record<string, FeedHealth> {
    return Object.fromEntries(
      [...this.feeds].map(([name, feed]) => [name, feed.health()])
    );
  }

  close(): void {
    this.timers.forEach(clearInterval);
  }

  private inUse(): SharedFeed<unknown>[] {
    return [...this.feeds.values()].filter(feed => feed.isInUse);
  }

  private keepWarm(): void {
    for (const feed of this.inUse()) feed.refreshIfDue();
  }

  private repace(): void {
    this.pace = paceFor(
      this.inUse().map(feed => feed.spec),
      this.transport.affordableCallsPerMs()
    );
  }
}
