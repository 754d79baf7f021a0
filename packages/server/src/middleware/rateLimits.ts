// Limits each install, and each address at a ceiling that fits a carrier's.
// An address has one allowance for installs that called in the previous minute
// and one for the rest, so a flood of made-up ids leaves phones in use alone.
import { MINUTE, SECOND } from '@sydney-transit/shared';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Clock } from '../config/clock';
import type { Refusal } from './errorReplies';

/** An address's allowances, as multiples of one install's. */
const NEW_INSTALLS_SHARE = 10;
const KNOWN_INSTALLS_SHARE = 20;

type Counts = Map<string, number>;

export class RateLimits {
  private startedAt = -Infinity;
  private byInstall: Counts = new Map();
  private byAllowance: Counts = new Map();
  private previousInstalls: Counts = new Map();

  constructor(
    private readonly perInstall: number,
    private readonly clock: Clock
  ) {}

  /** Null admits the call. A refused one is neither counted nor remembered. */
  admit(installId: string, address: string): Refusal | null {
    this.turnMinute();
    const installCalls = this.byInstall.get(installId) ?? 0;
    if (installCalls >= this.perInstall)
      return this.refusal(this.perInstall, 'one install');

    const isKnown = this.previousInstalls.has(installId);
    const allowance = `${ipKeyGenerator(address)} ${isKnown}`;
    const addressCalls = this.byAllowance.get(allowance) ?? 0;
    const perAddress =
      this.perInstall * (isKnown ? KNOWN_INSTALLS_SHARE : NEW_INSTALLS_SHARE);
    if (addressCalls >= perAddress)
      return this.refusal(perAddress, 'one address');

    this.byInstall.set(installId, installCalls + 1);
    this.byAllowance.set(allowance, addressCalls + 1);
    return null;
  }

  private turnMinute(): void {
    const now = this.clock.now();
    const age = now - this.startedAt;
    // The age is negative after the system's clock has been set back.
    if (age >= 0 && age < MINUTE) return;
    this.previousInstalls =
      age < 2 * MINUTE ? this.byInstall : new Map<string, number>();
    this.byInstall = new Map();
    this.byAllowance = new Map();
    this.startedAt = now;
  }

  private refusal(limit: number, who: string): Refusal {
    const left = this.startedAt + MINUTE - this.clock.now();
    return {
      status: 429,
      code: 'rate_limited',
      message: `Over the limit of ${limit} calls a minute for ${who}`,
      retryAfterSeconds: Math.max(1, Math.ceil(left / SECOND)),
    };
  }
}
