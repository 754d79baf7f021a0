// Holds each phone's poll open until the log has something for it.
import {
  SECOND,
  hasAlertEnded,
  RELAY_HOLD_MS,
  type AlertBatch,
} from '@sydney-transit/shared';
import type { ServerContext } from '../../config/context';
import { ServiceError } from '../errors';
import { newsFor } from './alertLog';
import {
  Registrations,
  hashOf,
  type Install,
  type Wanted,
} from './registrations';
import type { Registration, RelayStore } from './relayStore';

/** Leaves time for the reply to travel within the promised hold. */
const HOLD_MS = RELAY_HOLD_MS - SECOND / 2;

interface Waiter {
  hasNews(): boolean;
  wake(): void;
}

/** The store's own failures say nothing that a caller could act on. */
function orUnavailable<Result>(call: Promise<Result>): Promise<Result> {
  return call.catch((error: unknown) => {
    if (error instanceof ServiceError) throw error;
    const message = 'Alert notifications are unavailable just now';
    throw new ServiceError('storage_unavailable', message, 5);
  });
}

export class Relay {
  readonly registrations: Registrations;
  /** By install hash. A waiting poll costs one timer and touches no storage. */
  private readonly waiting = new Map<string, Set<Waiter>>();
  private isClosed = false;

  constructor(
    private readonly store: RelayStore,
    private readonly context: ServerContext
  ) {
    this.registrations = new Registrations(store, context);
    store.onChange = installHash => {
      const woken = installHash
        ? [...(this.waiting.get(installHash) ?? [])]
        : this.waiters().filter(waiter => waiter.hasNews());
      for (const waiter of woken) waiter.wake();
    };
  }

  register(
    install: Install,
    wanted: Wanted
  ): ReturnType<Registrations['register']> {
    return orUnavailable(this.registrations.register(install, wanted));
  }

  unregister(install: Install): Promise<void> {
    return orUnavailable(this.registrations.remove(install));
  }

  poll(
    install: Install,
    cursor: string | undefined,
    hangUp: AbortSignal
  ): Promise<AlertBatch> {
    return orUnavailable(this.hold(install, cursor, hangUp));
  }

  /** Ends every wait without another look at the store. */
  close(): void {
    this.isClosed = true;
    for (const waiter of this.waiters()) waiter.wake();
  }

  private async hold(
    install: Install,
    cursor: string | undefined,
    hangUp: AbortSignal
  ): Promise<AlertBatch> {
    const endsAt = performance.now() + HOLD_MS;
    // The cursor may be from a replica that saw an entry before this one did.
    await this.store.latestLog();
    for (;;) {
      // Read each time, since it may have been changed or deleted meanwhile.
      const registration = await this.registrations.authorise(install);
      const batch = this.batchFor(registration, cursor);
      if (batch.alerts.length > 0 || hangUp.aborted) return batch;
      const isWoken = await this.wait(
        hashOf(install.installId),
        () => this.batchFor(registration, batch.cursor).alerts.length > 0,
        { ms: endsAt - performance.now(), hangUp }
      );
      if (!isWoken || this.isClosed) return batch;
      cursor = batch.cursor;
    }
  }

  /** No cursor means from the start; one that this log never gave, from now. */
  private batchFor({ follows }: Registration, cursor?: string): AlertBatch {
    const log = this.store.logAtHand();
    const [, name, number] = /^(\w+)-(\d+)$/.exec(cursor ?? '') ?? [];
    const after = name === log.name ? Number(number) : log.lastNumber;
    const now = this.context.clock.now();
    return {
      alerts: newsFor(log, follows, cursor ? after : 0).filter(
        alert => !hasAlertEnded(alert, now)
      ),
      cursor: `${log.name}-${log.lastNumber}`,
    };
  }

  /** False when the time runs out or the caller hangs up. */
  private wait(
    installHash: string,
    hasNews: () => boolean,
    { ms, hangUp }: { ms: number; hangUp: AbortSignal }
  ): Promise<boolean> {
    const waiters = this.waiting.get(installHash) ?? new Set();
    this.waiting.set(installHash, waiters);
    return new Promise(resolve => {
      const finish = (isWoken: boolean): void => {
        clearTimeout(timer);
        hangUp.removeEventListener('abort', giveUp);
        waiters.delete(waiter);
        if (waiters.size === 0) this.waiting.delete(installHash);
        resolve(isWoken);
      };
      const giveUp = (): void => finish(false);
      const waiter = { hasNews, wake: () => finish(true) };
      const timer = setTimeout(giveUp, Math.max(0, ms)).unref();
      hangUp.addEventListener('abort', giveUp);
      waiters.add(waiter);
    });
  }

  private waiters(): Waiter[] {
    return [...this.waiting.values()].flatMap(waiters => [...waiters]);
  }
}
