// The searches that move a list of results earlier or later.
import type { Journey, TimeMode } from '../model/transit';
import { MINUTE, floorToMinute } from '../time/sydney';
import { isRide } from './legTimes';
import { planTimeProblem } from './window';

export interface Page {
  timeMode: TimeMode;
  time: number;
}

/**
 * Later journeys leave after the last one listed, and earlier ones arrive before
 * the first. Null when that is outside the times that can be planned for.
 */
export function pageBeside(
  journeys: readonly Journey[],
  side: 'earlier' | 'later',
  now: number
): Page | null {
  // A walk can start at any time, so it marks no edge.
  const riding = journeys.filter(({ legs }) => legs.some(isRide));
  if (riding.length === 0) return null;
  const minutes = (edge: 'departAt' | 'arriveAt'): number[] =>
    riding.map(journey => floorToMinute(Date.parse(journey[edge])));
  const page: Page =
    side === 'later'
      ? { timeMode: 'depart', time: Math.max(...minutes('departAt')) + MINUTE }
      : { timeMode: 'arrive', time: Math.min(...minutes('arriveAt')) - MINUTE };
  return planTimeProblem(page.time, now) ? null : page;
}
