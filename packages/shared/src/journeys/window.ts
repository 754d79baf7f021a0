// The times that a trip may be planned for.
import { DAY, HOUR, floorToMinute } from '../time/sydney';

/** A sentence for the user, or null when the time will do. */
export function planTimeProblem(time: number, now: number): string | null {
  // Pickers offer whole minutes, so the window opens on one.
  return time >= floorToMinute(now) - HOUR && time <= now + 28 * DAY
    ? null
    : 'Choose a time from 1 hour ago to 28 days ahead.';
}
