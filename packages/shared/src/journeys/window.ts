// The times that a trip may be planned for.
import { DAY, HOUR, floorToMinute } from '../time/sydney';

interface PlanWindow {
  earliest: number;
  latest: number;
}

/** Pickers offer whole minutes, so the window opens on one. */
function planWindow(now: number): PlanWindow {
  return { earliest: floorToMinute(now) - HOUR, latest: now + 28 * DAY };
}

/** A sentence for the user, or null when the time will do. */
export function planTimeProblem(time: number, now: number): string | null {
  const { earliest, latest } = planWindow(now);
  return time >= earliest && time <= latest
    ? null
    : 'Choose a time from 1 hour ago to 28 days ahead.';
}
