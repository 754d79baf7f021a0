// The state's fuel prices: asked for once an hour at most, restarts included,
// and kept through a provider failure.
import {
  FUEL_REFRESH_MS,
  MINUTE,
  SECOND,
  isFuelSightingRecent,
} from '@sydney-transit/shared';
import { messageOf } from '../errors';
import type { ServerContext } from '../../config/context';
import { StoredJson } from '../files/storedJson';
import type { FuelCheck } from '../providers/fuelCheckClient';
import { withinPatience, type FeedHealth } from '../providers/sharedFeed';
import { readFuelCheckPrices } from './fuelCheckPrices';
import { FUEL_LAST_CALL, FUEL_PRICES, type FuelSnapshot } from './fuelStore';

/** Allows for the hourly call being under way. */
const LIVE_FOR_MS = FUEL_REFRESH_MS + 5 * MINUTE;

export class FuelPrices {
  private readonly stored: StoredJson<FuelSnapshot>;
  private readonly lastCall: StoredJson<{ calledAt: number }>;
  private readonly closing = new AbortController();
  private readonly timer: NodeJS.Timeout;
  private snapshot: FuelSnapshot | null;
  private calledAt: number;
  private signInFailures = 0;
  private retryAt = -Infinity;
  private failure: string | null = null;
  private refreshing: Promise<void> | null = null;
  private worthWaitingFor: Promise<unknown> | null = null;

  constructor(
    private readonly fuelCheck: FuelCheck,
    private readonly context: ServerContext
  ) {
    this.stored = new StoredJson(context.dataDir, FUEL_PRICES);
    this.lastCall = new StoredJson(context.dataDir, FUEL_LAST_CALL);
    this.snapshot = this.stored.read();
    this.calledAt = this.lastCall.read()?.calledAt ?? -Infinity;
    this.timer = setInterval(() => this.refreshIfDue(), MINUTE).unref();
    this.refreshIfDue();
  }

  /** Null when there are no prices recent enough to show. */
  async read(): Promise<(FuelSnapshot & { isLive: boolean }) | null> {
    this.refreshIfDue();
    await this.worthWaitingFor;
    const { snapshot } = this;
    const now = this.context.clock.now();
    if (!snapshot || !isFuelSightingRecent(snapshot.seenAt, now)) return null;
    return { ...snapshot, isLive: this.health().isLive };
  }

  health(): FeedHealth {
    const now = this.context.clock.now();
    const age = this.snapshot && now - this.snapshot.seenAt;
    return {
      ageSeconds: age === null ? null : Math.round(age / SECOND),
      isLive: age !== null && age <= LIVE_FOR_MS && this.failure === null,
      failure: this.failure,
    };
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    this.closing.abort();
    await this.refreshing;
  }

  private refreshIfDue(): void {
    const now = this.context.clock.now();
    // A call stamped in the future, by a clock since put back, must not block.
    const isDue = Math.abs(now - this.calledAt) >= FUEL_REFRESH_MS;
    if (this.refreshing || !isDue || now < this.retryAt) return;
    this.refreshing = this.refresh()
      .catch((error: unknown) => this.noteFailure(error))
      .finally(() => (this.refreshing = null));
    this.worthWaitingFor = withinPatience(this.refreshing);
  }

  private async refresh(): Promise<void> {
    const { clock } = this.context;
    await this.signIn();
    // Recorded first, so that a crash during the call cannot repeat it.
    this.calledAt = clock.now();
    await this.lastCall.write({ calledAt: this.calledAt });
    const bytes = await this.fuelCheck.fetchPrices(this.closing.signal);
    const seenAt = clock.now();
    this.snapshot = { seenAt, stations: readFuelCheckPrices(bytes, seenAt) };
    this.failure = null;
    await this.stored.write(this.snapshot);
  }

  /** A failed sign-in leaves the hour's call unspent, so a mended key works at once. */
  private async signIn(): Promise<void> {
    try {
      await this.fuelCheck.signIn(this.closing.signal);
      this.signInFailures = 0;
    } catch (error) {
      const pause = MINUTE * 2 ** this.signInFailures++;
      this.retryAt =
        this.context.clock.now() + Math.min(pause, FUEL_REFRESH_MS);
      throw error;
    }
  }

  private noteFailure(error: unknown): void {
    if (this.closing.signal.aborted) return;
    this.failure = messageOf(error);
    this.context.log.warn(
      { feed: 'fuel', failure: this.failure },
      'Feed failed'
    );
  }
}
