// The state's fuel prices: asked for once an hour, restarts included, and kept
// through a provider failure.
import {
  FUEL_REFRESH_MS,
  MINUTE,
  SECOND,
  isFuelSightingRecent,
} from '@sydney-transit/shared';
import { messageOf } from '../errors';
import { elapsedSince } from '../../config/clock';
import type { ServerContext } from '../../config/context';
import { StoredJson } from '../files/storedJson';
import { copiesOver } from '../providers/feedCopies';
import type { FuelCheck } from '../providers/fuelCheckClient';
import { HeldBack } from '../providers/holdBack';
import { withinPatience, type FeedHealth } from '../providers/sharedFeed';
import { readFuelCheckPrices } from './fuelCheckPrices';
import {
  FUEL_LAST_CALL,
  FUEL_PRICES,
  type FuelCall,
  type FuelSnapshot,
} from './fuelStore';
import {
  heldBackProblem,
  holdBackLesserList,
  readSharedList,
  shareList,
} from './lastGoodFuel';

/** Allows for the hourly call being under way. */
const LIVE_FOR_MS = FUEL_REFRESH_MS + 5 * MINUTE;

const pauseAfter = (failures: number): number =>
  Math.min(MINUTE * 2 ** (failures - 1), FUEL_REFRESH_MS);

export class FuelPrices {
  private readonly stored: StoredJson<FuelSnapshot>;
  private readonly storedCall: StoredJson<FuelCall>;
  private readonly closing = new AbortController();
  private readonly timer: NodeJS.Timeout;
  private snapshot: FuelSnapshot | null;
  private lastCall: FuelCall;
  private signInFailures = 0;
  private retryAt = -Infinity;
  private failure: string | null;
  private refreshing: Promise<void> | null = null;
  private worthWaitingFor: Promise<unknown> | null = null;

  constructor(
    private readonly fuelCheck: FuelCheck,
    private readonly context: ServerContext
  ) {
    this.stored = new StoredJson(context.dataDir, FUEL_PRICES);
    this.storedCall = new StoredJson(context.dataDir, FUEL_LAST_CALL);
    this.snapshot = this.stored.readIfSound();
    this.failure = this.snapshot?.heldBack ?? null;
    this.lastCall = this.storedCall.readIfSound() ?? {
      calledAt: this.snapshot?.seenAt ?? -Infinity,
      inVain: 0,
    };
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
    const seenAt = this.snapshot?.seenAt ?? -Infinity;
    const age = elapsedSince(seenAt, this.context.clock);
    return {
      ageSeconds: age === Infinity ? null : Math.round(age / SECOND),
      isLive: age <= LIVE_FOR_MS && this.failure === null,
      failure: this.failure,
    };
  }

  problems(): string[] {
    const heldBack = this.snapshot?.heldBack;
    return [
      ...this.stored.problems(),
      ...this.storedCall.problems(),
      ...(heldBack ? [heldBackProblem(heldBack, this.context.redis)] : []),
    ];
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    this.closing.abort();
    await this.refreshing;
  }

  private refreshIfDue(): void {
    const { clock } = this.context;
    const isDue = elapsedSince(this.lastCall.calledAt, clock) >= this.pause();
    const untilRetry = this.retryAt - clock.now();
    // No wait is longer than the hour, unless the clock has been put back.
    const isWaiting = untilRetry > 0 && untilRetry <= FUEL_REFRESH_MS;
    if (this.refreshing || !isDue || isWaiting) return;
    this.refreshing = this.refresh()
      .catch((error: unknown) => this.noteFailure(error))
      .finally(() => (this.refreshing = null));
    this.worthWaitingFor = withinPatience(this.refreshing);
  }

  /** With nothing to show, it is worth a few more of the month's calls. */
  private pause(): number {
    return this.snapshot ? FUEL_REFRESH_MS : pauseAfter(this.lastCall.inVain);
  }

  private async call(): Promise<Uint8Array> {
    const { clock } = this.context;
    await this.signIn();
    // Recorded first, so that a crash during the call cannot repeat it.
    const inVain = this.snapshot ? 0 : this.lastCall.inVain + 1;
    this.lastCall = { calledAt: clock.now(), inVain };
    await this.storedCall.save(this.lastCall);
    return this.fuelCheck.fetchPrices(this.closing.signal);
  }

  private async refresh(): Promise<void> {
    const { clock, redis } = this.context;
    if (redis) this.snapshot ??= await readSharedList(redis);
    const { bytes, failure, earlier } = await copiesOver(redis)('fuel', {
      fetch: () => this.call(),
      standsForMs: failed => {
        if (!failed) return FUEL_REFRESH_MS;
        return this.signInFailures
          ? pauseAfter(this.signInFailures)
          : this.pause();
      },
    });
    const seenAt = clock.now() - (earlier?.ageMs ?? 0);
    const waitMs = earlier?.standsForMs ?? (failure && redis ? MINUTE : 0);
    if (waitMs > 0) this.retryAt = Math.max(this.retryAt, seenAt + waitMs);
    if (failure) throw failure;
    const stations = readFuelCheckPrices(bytes, seenAt);
    try {
      holdBackLesserList(this.snapshot?.stations ?? [], stations);
    } catch (error) {
      if (error instanceof HeldBack && this.snapshot)
        await this.keep({ ...this.snapshot, heldBack: error.message });
      throw error;
    }
    await this.keep({ seenAt, stations });
  }

  private async keep(snapshot: FuelSnapshot): Promise<void> {
    const { redis } = this.context;
    this.snapshot = snapshot;
    this.failure = snapshot.heldBack ?? null;
    await this.stored.save(snapshot);
    if (redis) await shareList(redis, snapshot);
  }

  /** A failed sign-in leaves the hour's call unspent, so a mended key works at once. */
  private async signIn(): Promise<void> {
    try {
      await this.fuelCheck.signIn(this.closing.signal);
      this.signInFailures = 0;
    } catch (error) {
      this.retryAt =
        this.context.clock.now() + pauseAfter(++this.signInFailures);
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
