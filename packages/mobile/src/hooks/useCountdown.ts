// How a stop stands, and the time left of it to the second.
import {
  SECOND,
  formatCountdown,
  stopStanding,
  type ZoneStop,
  type StopStanding,
} from '@sydney-transit/shared';
import { useStored } from '../stores/stored';
import type { Tone } from '../theme/palettes';
import { useNow } from './useNow';

interface Countdown extends StopStanding {
  /** "12:05 left" or "3:10 over". */
  remaining: string;
  tone: Tone;
}

const TONES: Record<StopStanding['level'], Tone> = {
  clear: 'good',
  doubtful: 'caution',
  endingSoon: 'warning',
  banned: 'bad',
  over: 'bad',
};

export function useCountdown(stop: ZoneStop): Countdown {
  const now = useNow(SECOND);
  const standing = stopStanding(stop, now, useStored('warningLeadMin'));
  const span = formatCountdown(Math.abs(stop.endsAt - now));
  return {
    ...standing,
    remaining: `${span} ${standing.level === 'over' ? 'over' : 'left'}`,
    tone: TONES[standing.level],
  };
}
