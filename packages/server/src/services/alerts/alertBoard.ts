// The notices in force: the provider's feed, tied to the timetable's lines and
// entered in the relay's log.
import { MINUTE, type Alert } from '@sydney-transit/shared';
import type { Clock } from '../../config/clock';
import type { FeedSource } from '../providers/feedSource';
import { ALL_ALERTS_PATH } from '../providers/networks';
import type { Feed, FeedCopy } from '../providers/sharedFeed';
import { AlertIndex } from './alertIndex';
import { decodeAlerts, type FeedAlert } from './decodeAlerts';
import { draftsOf, type Draft } from './drafts';
import type { Lines } from './lines';
import { noticeOf, type Notice } from './notice';

const MAX_POSTED = 200;

export interface CurrentAlerts {
  notices: Notice[];
  index: AlertIndex;
  fetchedAt: number;
  isLive: boolean;
}

interface Sources {
  tfnsw: FeedSource | null;
  /** Null while there is no timetable. */
  lines(): Lines | null;
  /** Enters a reading in the log, and gives its notices with their lasting ids. */
  record(drafts: Draft[], readAt: number): Promise<Notice[]>;
  clock: Clock;
}

interface Built {
  listing: Promise<Pick<CurrentAlerts, 'notices' | 'index'>>;
  alerts: FeedAlert[];
  lines: Lines | null;
}

export class AlertBoard {
  private readonly feed: Feed<FeedAlert[]> | undefined;
  private posted: Draft[] = [];
  private built: Built | null = null;

  constructor(private readonly sources: Sources) {
    this.feed = sources.tfnsw?.feed({
      name: 'alerts',
      path: ALL_ALERTS_PATH,
      refreshMs: MINUTE,
      maxAgeMs: 5 * MINUTE,
      priority: 'normal',
      decode: decodeAlerts,
    });
  }

  get hasFeed(): boolean {
    return this.feed !== undefined;
  }

  /** Null until the feed has answered once. */
  async read(): Promise<CurrentAlerts | null> {
    const copy = await this.feed?.read();
    if (!copy) return null;
    const { notices, index } = await this.build(copy).listing;
    return { notices, index, fetchedAt: copy.fetchedAt, isLive: copy.isLive };
  }

  /** Adds an alert of the stand-in's own, or replaces the one with its id. */
  async post(alert: Alert): Promise<void> {
    const others = this.posted.filter(({ summary }) => summary.id !== alert.id);
    const draft = {
      ...noticeOf(alert),
      keys: [`posted ${alert.id}`],
      postedAt: this.sources.clock.now(),
    };
    this.posted = [...others, draft].slice(-MAX_POSTED);
    this.built = null;
    await this.read();
  }

  private build({ value: alerts, fetchedAt }: FeedCopy<FeedAlert[]>): Built {
    const lines = this.sources.lines();
    if (this.built?.alerts !== alerts || this.built.lines !== lines) {
      const drafts = [...draftsOf(alerts, lines), ...this.posted];
      const listing = this.sources
        .record(drafts, fetchedAt)
        .then(notices => ({ notices, index: new AlertIndex(notices) }));
      this.built = { alerts, lines, listing };
    }
    return this.built;
  }
}
