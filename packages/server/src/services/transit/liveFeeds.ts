// The shared copies of the realtime feeds, each applied to the timetable in use.
import { MINUTE, SECOND } from '@sydney-transit/shared';
import {
  cancellationsOf,
  LiveTimes,
  readFeedTimestamp,
  type FeedKind,
  type LiveFeedData,
  type RawFeed,
  type FeedSnapshots,
  type Timetable,
  type VehicleFeedData,
} from '@sydney-transit/transit';
import type { Clock } from '../../config/clock';
import type { FeedSource } from '../providers/feedSource';
import { realtimeFeedsOf, type RealtimeFeeds } from '../providers/networks';
import type { Feed, FeedTiming } from '../providers/sharedFeed';
import { RealtimeWorkers } from './realtimeWorkers';

export const FEED_TIMINGS: Record<
  FeedKind,
  Record<'major' | 'minor', FeedTiming>
> = {
  vehicles: {
    major: { refreshMs: 10 * SECOND, maxAgeMs: 2 * MINUTE, priority: 'high' },
    minor: { refreshMs: 15 * SECOND, maxAgeMs: 2 * MINUTE, priority: 'low' },
  },
  tripUpdates: {
    major: { refreshMs: 20 * SECOND, maxAgeMs: 3 * MINUTE, priority: 'normal' },
    minor: { refreshMs: 60 * SECOND, maxAgeMs: 5 * MINUTE, priority: 'low' },
  },
};

export interface Freshness {
  /** A feed that was needed has no live copy. */
  liveUnavailable: boolean;
  /** Such a feed is failing, frozen or out of quota, and not just loading. */
  isFailing: boolean;
  /** When the oldest copy used was made; null when none was used. */
  producedAt: number | null;
}

export interface LiveReading extends Freshness {
  live: LiveTimes;
}

export interface VehicleReading extends Freshness {
  vehicles: VehicleFeedData[];
  hasLiveFeed: boolean;
}

/** The bytes are kept so that a new timetable needs no new fetch. */
interface Copy<Kind extends FeedKind> {
  raw: Omit<RawFeed<Kind>, 'networks'>;
  snapshots: WeakMap<
    Timetable,
    FeedSnapshots[Kind] | Promise<FeedSnapshots[Kind]>
  >;
}

interface Applied<Kind extends FeedKind> {
  snapshot: FeedSnapshots[Kind];
  producedAt: number;
  isLive: boolean;
}

interface Outcome<Kind extends FeedKind> {
  copy: Applied<Kind> | null;
  isLoading: boolean;
}

function freshnessOf(
  used: Applied<FeedKind>[],
  outcomes: Outcome<FeedKind>[]
): Freshness {
  const times = used.map(({ producedAt }) => producedAt);
  const lacking = outcomes.filter(({ copy }) => !copy?.isLive);
  return {
    liveUnavailable: lacking.length > 0,
    isFailing: lacking.some(({ isLoading }) => !isLoading),
    producedAt: times.length > 0 ? Math.min(...times) : null,
  };
}

/** An old copy's predictions are dropped, but what it cancelled stays cancelled. */
function trusted(snapshot: LiveFeedData, isLive: boolean): LiveFeedData[] {
  const kept = isLive ? snapshot : cancellationsOf(snapshot);
  return kept ? [kept] : [];
}

function readySnapshot<Kind extends FeedKind>(
  { snapshots }: Copy<Kind>,
  timetable: Timetable
): FeedSnapshots[Kind] | undefined {
  const snapshot = snapshots.get(timetable);
  return snapshot instanceof Promise ? undefined : snapshot;
}

export class LiveFeeds {
  private readonly feeds: {
    [Kind in FeedKind]: Map<RealtimeFeeds, Feed<Copy<Kind>>>;
  } = { tripUpdates: new Map(), vehicles: new Map() };

  /** `source` is null without a key, and then no feed is needed. */
  constructor(
    private readonly source: FeedSource | null,
    private readonly currentTimetable: () => Timetable,
    private readonly clock: Clock,
    private readonly workers = new RealtimeWorkers()
  ) {}

  async liveTimes(
    timetable: Timetable,
    networks: Iterable<string>
  ): Promise<LiveReading> {
    const read = await this.readAll('tripUpdates', timetable, networks);
    const used = read.flatMap(({ copy }) => (copy?.isLive ? copy : []));
    return {
      live: new LiveTimes(
        read.flatMap(({ copy }) =>
          copy ? trusted(copy.snapshot, copy.isLive) : []
        )
      ),
      ...freshnessOf(used, read),
    };
  }

  /** Every snapshot that is ready. Fetches nothing, keeps nothing warm. */
  liveTimesAtHand(timetable: Timetable): LiveTimes {
    return new LiveTimes(
      [...this.feeds.tripUpdates.values()].flatMap(feed => {
        const copy = feed.peek();
        const snapshot = copy && readySnapshot(copy.value, timetable);
        return snapshot ? trusted(snapshot, copy.isLive) : [];
      })
    );
  }

  /** An old copy's positions are kept: each says how old it is. */
  async vehicles(
    timetable: Timetable,
    networks: Iterable<string>
  ): Promise<VehicleReading> {
    const read = await this.readAll('vehicles', timetable, networks);
    const used = read.flatMap(({ copy }) => copy ?? []);
    return {
      vehicles: used.map(({ snapshot }) => snapshot),
      hasLiveFeed: used.some(({ isLive }) => isLive),
      ...freshnessOf(used, read),
    };
  }

  /** Applies the copies at hand to a timetable that is about to come into use. */
  async prepare(timetable: Timetable): Promise<void> {
    const feeds: Feed<Copy<FeedKind>>[] = [
      ...this.feeds.tripUpdates.values(),
      ...this.feeds.vehicles.values(),
    ];
    const copies = feeds.flatMap(feed => feed.peek() ?? []);
    await Promise.allSettled(
      copies.map(({ value }) => this.apply(value, timetable))
    );
  }

  release(timetable: Timetable): void {
    this.workers.release(timetable);
  }

  close(): void {
    this.workers.release();
  }

  private async readAll<Kind extends FeedKind>(
    kind: Kind,
    timetable: Timetable,
    networks: Iterable<string>
  ): Promise<Outcome<Kind>[]> {
    const { source } = this;
    if (!source) return [];
    const pairs = new Set(Array.from(networks, realtimeFeedsOf));
    return Promise.all(
      [...pairs]
        .filter(pair => pair !== null)
        .map(pair => this.read(this.feedOf(source, kind, pair), timetable))
    );
  }

  private async read<Kind extends FeedKind>(
    feed: Feed<Copy<Kind>>,
    timetable: Timetable
  ): Promise<Outcome<Kind>> {
    const held = await feed.read();
    const { isLoading } = feed;
    if (!held) return { copy: null, isLoading };
    const { value, isLive } = held;
    const { producedAt } = value.raw;
    const snapshot = await this.apply(value, timetable).catch(() => null);
    return { copy: snapshot && { snapshot, isLive, producedAt }, isLoading };
  }

  private async apply<Kind extends FeedKind>(
    { raw, snapshots }: Copy<Kind>,
    timetable: Timetable,
    previous?: RawFeed['previous']
  ): Promise<FeedSnapshots[Kind]> {
    const networks = (): string[] =>
      timetable.networks
        .map(({ name }) => name)
        .filter(name => realtimeFeedsOf(name)?.name === raw.feedName);
    const applying =
      snapshots.get(timetable) ??
      this.workers.apply(timetable, { ...raw, networks: networks(), previous });
    snapshots.set(timetable, applying);
    const snapshot = await applying;
    snapshots.set(timetable, snapshot);
    return snapshot;
  }

  private feedOf<Kind extends FeedKind>(
    source: FeedSource,
    kind: Kind,
    pair: RealtimeFeeds
  ): Feed<Copy<Kind>> {
    const feed =
      this.feeds[kind].get(pair) ??
      source.feed({
        name: `${pair.name} ${kind === 'vehicles' ? kind : 'trip updates'}`,
        path: pair[`${kind}Path`],
        ...FEED_TIMINGS[kind][pair.isMinor ? 'minor' : 'major'],
        decode: bytes => this.decode(kind, pair, bytes),
        producedAt: copy => copy.raw.producedAt,
      });
    this.feeds[kind].set(pair, feed);
    return feed;
  }

  private async decode<Kind extends FeedKind>(
    kind: Kind,
    pair: RealtimeFeeds,
    bytes: Uint8Array
  ): Promise<Copy<Kind>> {
    const now = this.clock.now();
    const producedAt = Math.min(readFeedTimestamp(bytes) ?? now, now);
    const held = this.feeds[kind].get(pair)?.peek()?.value;
    const isUnchanged =
      held?.raw.producedAt === producedAt &&
      Buffer.compare(held.raw.bytes, bytes) === 0;
    if (isUnchanged) return held;
    const copy: Copy<Kind> = {
      raw: { kind, feedName: pair.name, bytes, producedAt },
      snapshots: new WeakMap(),
    };
    const timetable = this.currentTimetable();
    const previous =
      kind === 'tripUpdates' ? this.latest(pair, timetable) : undefined;
    await this.apply(copy, timetable, previous);
    return copy;
  }

  private latest(
    pair: RealtimeFeeds,
    timetable: Timetable
  ): RawFeed['previous'] {
    const held = this.feeds.tripUpdates.get(pair)?.peek()?.value;
    const snapshot = held && readySnapshot(held, timetable);
    return snapshot && { snapshot, producedAt: held.raw.producedAt };
  }
}
