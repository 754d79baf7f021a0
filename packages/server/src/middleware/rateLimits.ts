// Limits each install, and each address at a ceiling that fits a carrier's.
// An address has one allowance for installs that called in the previous minute
// and one for the rest, so a flood of made-up ids leaves phones in use alone.
import { hash } from 'node:crypto';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import ipaddr from 'ipaddr.js';
import type { Clock } from '../config/clock';
import type { ServerContext } from '../config/context';
import { openCounters, type Counters } from '../services/counters';
import type { Refusal } from './errorReplies';

/** An address's allowance, as a multiple of one install's: 2,000 busy phones. */
const ADDRESS_SHARE = 100;

/** An IPv6 subscriber is given a whole /56. */
export function networkOf(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4'
    ? parsed.toString()
    : Buffer.from(parsed.toByteArray().slice(0, 7)).toString('hex');
}

export class RateLimits {
  private readonly counts: Counters;
  private readonly perInstall: number;
  private readonly clock: Clock;

  constructor({ settings, clock, redis }: ServerContext) {
    this.counts = openCounters('calls', 2 * MINUTE, redis);
    this.perInstall = settings.RATE_LIMIT_PER_MINUTE;
    this.clock = clock;
  }

  /** Gives the allowance that the call was counted against, or its refusal. */
  async admit(installId: string, network: string): Promise<string | Refusal> {
    const { counts, perInstall } = this;
    const minute = Math.floor(this.clock.now() / MINUTE);
    const keyOf = (who: string, when = minute): string =>
      hash('sha256', `${when} ${who}`, 'base64url');

    const isKnown = (await counts.get(keyOf(installId, minute - 1))) !== null;
    const allowance = `${network} ${isKnown ? 'known' : 'new'}`;
    // The address goes first, so that ids past its limit are not remembered.
    const perAddress = perInstall * ADDRESS_SHARE;
    const byAddress = await counts.penalty(keyOf(allowance));
    if (byAddress.consumedPoints > perAddress)
      return this.refusal(perAddress, 'one address');

    const byInstall = await counts.penalty(keyOf(installId));
    if (byInstall.consumedPoints <= perInstall) return allowance;
    await counts.reward(keyOf(allowance));
    return this.refusal(perInstall, 'one install');
  }

  private refusal(limit: number, who: string): Refusal {
    const left = MINUTE - (this.clock.now() % MINUTE);
    return {
      status: 429,
      code: 'rate_limited',
      message: `Over the limit of ${limit} calls a minute for ${who}`,
      retryAfterSeconds: Math.ceil(left / SECOND),
    };
  }
}
