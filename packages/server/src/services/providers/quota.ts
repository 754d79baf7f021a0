// The limits on the TfNSW key, and what any count of its calls must do.
import { DAY, HOUR, fromWallTime, toWallTime } from '@sydney-transit/shared';
import type { Service } from '../service';

export const DAILY_LIMIT = 60_000;
export const CALLS_PER_BURST = 5;
/** Over a second, since calls that leave apart can arrive closer together. */
export const BURST_MS = 1250;
const AEST_OFFSET = 10 * HOUR;

export interface Period {
  start: number;
  end: number;
}

/** TfNSW's day may or may not follow daylight saving, so both readings bind. */
export function quotaDays(now: number): Period[] {
  const { day } = toWallTime(now);
  const standardStart = now - ((now + AEST_OFFSET) % DAY);
  return [
    {
      start: fromWallTime({ day, minute: 0 }),
      end: fromWallTime({ day: day + 1, minute: 0 }),
    },
    { start: standardStart, end: standardStart + DAY },
  ];
}

export interface QuotaDay extends Period {
  used: number;
}

/** 0 when the call has been counted, else the ms to wait, or 'spent'. */
export type Permit = number | 'spent';

export interface Quota extends Pick<Service, 'problems'> {
  take(keepInReserve: number): Permit | Promise<Permit>;
  /** Today's use, by each reading of "today". */
  days(): QuotaDay[];
  close(): void;
}
