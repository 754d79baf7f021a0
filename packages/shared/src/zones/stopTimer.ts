// When a stop in a zone must end.
import {
  HOUR,
  MINUTE,
  floorToMinute,
  fromWallTime,
  toWallTime,
} from '../time/sydney';
import { bansBetween } from './kerbUse';
import type { LoadingZone } from '../model/zones';
import { zoneStatus } from './status';
import { firstMoment } from './timeline';
import { stayLimitMin, type Vehicle } from '../model/vehicles';

const LONGEST_STOP_HOURS = 12;
/** Long enough to set down a passenger, or to read a sign and move on. */
const SET_DOWN_MIN = 2;

/** Leave-by if open; else the stay limit, or sooner if loading surely ends or a ban starts. */
export function defaultStopEnd(
  zone: LoadingZone,
  vehicle: Vehicle,
  now: number
): number {
  const { state, leaveBy } = zoneStatus(zone, vehicle, now);
  if (leaveBy !== null) return leaveBy;
  const start = floorToMinute(now);
  const limit = start + (stayLimitMin(zone, vehicle) || SET_DOWN_MIN) * MINUTE;
  const [ban] = bansBetween(zone, now, limit);
  if (ban?.from === start) return start + SET_DOWN_MIN * MINUTE;
  const closing =
    state === 'unknown'
      ? firstMoment(zone, now, verdict => verdict.state === 'closed')
      : null;
  return Math.min(ban?.from ?? limit, closing?.at ?? limit);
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
