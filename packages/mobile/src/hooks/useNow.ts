// The time, for screens whose content changes as it passes.
import { MINUTE } from '@sydney-transit/shared';
import { useEffect, useReducer } from 'react';
import { now } from '../stores/clock';
import { useIsForeground } from '../stores/connection';
import { useStored } from '../stores/stored';

/** Now, rounded down to `step`. It moves on at each step and on return to the app. */
export function useNow(step: number = MINUTE): number {
  const foreground = useIsForeground();
  const clockOffset = useStored('clockOffset');
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const instant = Math.floor(now() / step) * step;
  useEffect(() => {
    if (!foreground) return;
    const timer = setTimeout(tick, instant + step - now());
    return () => clearTimeout(timer);
  }, [foreground, clockOffset, instant, step, ticks]);
  return instant;
}
