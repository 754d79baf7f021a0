// Slows the feeds in use just enough for the day's quota to last the day.
import type { FeedPriority, FeedTiming } from './sharedFeed';

export type Pace = (timing: FeedTiming) => number;

const SLOWING: Record<FeedPriority, number> = { high: 1, normal: 2, low: 4 };

/** Leaves room for the copy's age on arrival, and for the next fetch. */
const SHARE_OF_MAX_AGE = 2 / 3;
const MOST_STRAIN = 2 ** 16;
const HALVINGS = 24;

export const FULL_PACE: Pace = timing => timing.refreshMs;

function slowed(strain: number): Pace {
  return ({ refreshMs, priority }) =>
    refreshMs * (1 + strain * SLOWING[priority]);
}

function slowedButLive(strain: number): Pace {
  return timing =>
    Math.min(
      slowed(strain)(timing),
      Math.max(timing.refreshMs, timing.maxAgeMs * SHARE_OF_MAX_AGE)
    );
}

/** The fastest pace at which these feeds make at most `callsPerMs`. */
export function paceFor(inUse: FeedTiming[], callsPerMs: number): Pace {
  const fits = (pace: Pace): boolean =>
    inUse.reduce((rate, timing) => rate + 1 / pace(timing), 0) <= callsPerMs;
  if (fits(FULL_PACE)) return FULL_PACE;

  const paceAt = fits(slowedButLive(MOST_STRAIN)) ? slowedButLive : slowed;
  let tooLittle = 0;
  let enough = MOST_STRAIN;
  for (let step = 0; step < HALVINGS; step += 1) {
    const middle = (tooLittle + enough) / 2;
    if (fits(paceAt(middle))) enough = middle;
    else tooLittle = middle;
  }
  return paceAt(enough);
}
