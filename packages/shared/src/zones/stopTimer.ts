// When a stop in a zone must end, and when to warn the driver.
import {
  HOUR,
  MINUTE,
  floorToMinute,
  fromWallTime,
  toWallTime,
} from '../time/sydney';
import type { LoadingZone } from './model';
import { zoneStatus } from './status';
import { firstMoment } from './timeline';
import { stayLimitMin, type Vehicle } from './vehicles';

const WARNING_LEAD = 5 * MINUTE;
const LONGEST_STOP_HOURS = 12;
/** Long enough to set down a passenger. */
const SET_DOWN_MIN = 2;

export interface StopEnd {
  endsAt: number;
  /** False unless the zone is open: the driver must read the sign. */
  isLeaveBy: boolean;
}

/** Leave-by if open; else the stay limit, or sooner if loading surely ends. */
export function defaultStopEnd(
  zone: LoadingZone,
  vehicle: Vehicle,
  now: number
): StopEnd {
  const { state, leaveBy } = zoneStatus(zone, vehicle, now);
  if (leaveBy !== null) return { endsAt: leaveBy, isLeaveBy: true };
  const minutes = stayLimitMin(zone, vehicle) || SET_DOWN_MIN;
  const closing =
    state === 'unknown'
      ? firstMoment(zone, now, verdict => verdict.state === 'closed')
      : null;
  const limit = floorToMinute(now) + minutes * MINUTE;
  return { endsAt: Math.min(limit, closing?.at ?? limit), isLeaveBy: false };
}

/** Five minutes before the end, or `now` on a shorter stay. */
export function stopWarningAt(endsAt: number, now: number): number {
  return Math.max(now, endsAt - WARNING_LEAD);
}

/** The next instant at which Sydney's clocks read this minute of the day. */
export function stopEndAtClock(minute: number, now: number): number {
  const { day } = toWallTime(now);
  return (
    [
      fromWallTime({ day, minute }),
      fromWallTime({ day, minute }, 'later'),
    ].find(instant => instant > now) ?? fromWallTime({ day: day + 1, minute })
  );
}

/** Why an edited end is refused; null if it is fine. */
export function stopEndProblem(endsAt: number, now: number): string | null {
  return endsAt > now && endsAt <= now + LONGEST_STOP_HOURS * HOUR
    ? null
    : `Choose a time in the next ${LONGEST_STOP_HOURS} hours`;
}
