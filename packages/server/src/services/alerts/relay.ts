// Holds each phone's poll open until the log has something for it.
import {
  SECOND,
  hasAlertEnded,
  RELAY_HOLD_MS,
  type AlertBatch,
} from '@sydney-transit/shared';
import type { Clock } from '../../config/clock';
import type { AlertLog } from './alertLog';
import type { Caller, Registrations } from './registrations';

/** Leaves time for the reply to travel within the promised hold. */
const HOLD_MS = RELAY_HOLD_MS - SECOND / 2;

export class Relay {
  /** By registration. A waiting poll costs one timer and touches no storage. */
  private readonly waiting = new Map<number, Set<() => void>>();
  private isClosed = false;

  constructor(
    private readonly registrations: Registrations,
    private readonly log: AlertLog,
    private readonly clock: Clock
  ) {
    log.onEntries(lineIds =>
      registrations.followersOf(lineIds).forEach(id => this.wake(id))
    );
  }

  async poll(
    caller: Caller,
    cursor: string | undefined,
    hangUp: AbortSignal
  ): Promise<AlertBatch> {
    const after = this.entryAt(cursor);
    const registration = this.registrations.authorise(caller);
    const ready = this.batchFor(registration, after);
    if (ready.alerts.length > 0 || hangUp.aborted) return ready;
    await this.wait(registration, hangUp);
    if (hangUp.aborted || this.isClosed) return ready;
    // The registration may have been deleted meanwhile.
    return this.batchFor(this.registrations.authorise(caller), after);
  }

  unregister(caller: Caller): void {
    const registration = this.registrations.remove(caller);
    if (registration !== undefined) this.wake(registration);
  }

  /** No cursor means from the start; one that this log never gave, from now. */
  private entryAt(cursor: string | undefined): number {
    if (!cursor) return 0;
    const last = this.log.lastNumber();
    const [, name, number] = /^(\w+)-(\d+)$/.exec(cursor) ?? [];
    return name === this.log.name ? Math.min(Number(number), last) : last;
  }

  private batchFor(registration: number, after: number): AlertBatch {
    return {
      alerts: this.registrations
        .newsFor(registration, after)
        .filter(alert => !hasAlertEnded(alert, this.clock.now())),
      cursor: `${this.log.name}-${this.log.lastNumber()}`,
    };
  }

  private wait(registration: number, hangUp: AbortSignal): Promise<void> {
    const waiters = this.waiting.get(registration) ?? new Set();
    this.waiting.set(registration, waiters);
    return new Promise(resolve => {
      const finish = (): void => {
        clearTimeout(timer);
        hangUp.removeEventListener('abort', finish);
        waiters.delete(finish);
        if (waiters.size === 0) this.waiting.delete(registration);
        resolve();
      };
      const timer = setTimeout(finish, HOLD_MS).unref();
      hangUp.addEventListener('abort', finish);
      waiters.add(finish);
    });
  }

  private wake(registration: number): void {
    this.waiting.get(registration)?.forEach(finish => finish());
  }

  /** Ends every wait without another look at the file. */
  close(): void {
    this.isClosed = true;
    for (const registration of this.waiting.keys()) this.wake(registration);
  }
}
