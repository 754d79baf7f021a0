// The notices in force: the provider's feed, tied to the timetable's lines and
// entered in the relay's log.
import { MINUTE, type Alert } from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import type { Clock } from '../../config/clock';
import type { FeedSource } from '../providers/feedSource';
import { ALL_ALERTS_PATH } from '../providers/networks';
import type { Feed, FeedCopy } from '../providers/sharedFeed';
import { AlertIndex } from './alertIndex';
import { recordReading } from './alertLog';
import { decodeAlerts, type FeedAlert } from './decodeAlerts';
import { draftsOf, type Draft } from './drafts';
import { linesOf, type Lines } from './lines';
import { noticeOf, type Notice } from './notice';
import type { RelayStore } from './relayStore';

const MAX_POSTED = 200;

export interface CurrentAlerts {
  notices: Notice[];
  index: AlertIndex;
  fetchedAt: number;
  isLive: boolean;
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

  constructor(
    tfnsw: FeedSource | null,
    private readonly timetable: () => Timetable | null,
    private readonly store: RelayStore,
    private readonly clock: Clock
  ) {
    this.feed = tfnsw?.feed({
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

  /**
   * Adds an alert of the stand-in's own, or replaces the one with its id.
   * Lines are named from the timetable unless given.
   */
  async post(given: Omit<Alert, 'lineNames'> & Partial<Alert>): Promise<Alert> {
    const lineNames =
      given.lineNames ?? this.lines()?.namesOf(given.lines) ?? given.lines;
    const alert = { ...given, lineNames };
    const others = this.posted.filter(({ summary }) => summary.id !== alert.id);
    const draft = {
      ...noticeOf(alert),
      keys: [`posted ${alert.id}`],
      postedAt: this.clock.now(),
    };
    this.posted = [...others, draft].slice(-MAX_POSTED);
    this.built = null;
    await this.read();
    return alert;
  }

  private lines(): Lines | null {
    const timetable = this.timetable();
    return timetable && linesOf(timetable);
  }

  private build({ value: alerts, fetchedAt }: FeedCopy<FeedAlert[]>): Built {
    const lines = this.lines();
    if (this.built?.alerts !== alerts || this.built.lines !== lines) {
      const drafts = [...draftsOf(alerts, lines), ...this.posted];
      const reading = { drafts, readAt: fetchedAt, now: this.clock.now() };
      const listing = recordReading(this.store, reading).then(notices => ({
        notices,
        index: new AlertIndex(notices),
      }));
      this.built = { alerts, lines, listing };
    }
    return this.built;
  }
}
