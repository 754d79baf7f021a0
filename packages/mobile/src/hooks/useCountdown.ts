// The time left of a stop, to the second.
import {
  SECOND,
  formatClockFrom,
  formatCountdown,
  stopWarningAt,
} from '@sydney-transit/shared';
import type { Tone } from '../theme/palettes';
import { useNow } from './useNow';

interface Countdown {
  /** "Leave by 10:42", or that the time is up. */
  headline: string;
  /** "12:05 left" or "3:10 over". */
  remaining: string;
  tone: Tone;
}

export function useCountdown(endsAt: number): Countdown {
  const now = useNow(SECOND);
  const span = formatCountdown(Math.abs(endsAt - now));
  if (now >= endsAt)
    return {
      headline: 'Time to leave',
      remaining: `${span} over`,
      tone: 'bad',
    };
  return {
    headline: `Leave by ${formatClockFrom(endsAt, now)}`,
    remaining: `${span} left`,
    tone: stopWarningAt(endsAt, now) === now ? 'warning' : 'good',
  };
}
