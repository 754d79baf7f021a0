// The day of a run: when its dockets are due, and when its zones are open.
import { DAY, HOUR, fromWallTime, toWallTime } from '../time/sydney';
import type { Vehicle } from '../model/vehicles';
import { zoneStatus, type LoadingZone } from '../zones';
import { dayPlans } from '../zones/dayPlan';
import type { DocketTimes } from './dockets/times';

/** A time this long before the run began means the next day's. */
const LONGEST_OVERDUE = 12 * HOUR;
/** A run waits for a zone that opens on its own day, or within this long. */
const LONGEST_WAIT = 8 * HOUR;
const LONGEST_RUN = 2 * DAY;

export interface Interval {
  from: number;
  to: number;
}

/** When a docket's door may be reached; an end that it does not name is infinite. */
export function doorWindow(
  { earliest, latest }: DocketTimes,
  beganAt: number
): Interval {
  const { day } = toWallTime(beganAt);
  const dayFor = (minute: number): number =>
    fromWallTime({ day, minute }) < beganAt - LONGEST_OVERDUE ? day + 1 : day;
  if (latest === null) {
    const from =
      earliest === null
        ? -Infinity
        : fromWallTime({ day: dayFor(earliest), minute: earliest });
    return { from, to: Infinity };
  }
  const dueDay = dayFor(latest);
  const from =
    earliest === null
      ? -Infinity
      : fromWallTime({
          day: earliest > latest ? dueDay - 1 : dueDay,
          minute: earliest,
        });
  return { from, to: fromWallTime({ day: dueDay, minute: latest }) };
}

/** Gives the stretches of a run's day in which a zone is open. */
export function openingHours(
  vehicle: Vehicle,
  startsAt: number
): (zone: LoadingZone) => Interval[] {
  const midnight = fromWallTime({
    day: toWallTime(startsAt).day + 1,
    minute: 0,
  });
  const lastOpening = Math.max(midnight - 1, startsAt + LONGEST_WAIT);
  const end = startsAt + LONGEST_RUN;
  const spansOf = (zone: LoadingZone): Interval[] => {
    const spans: Interval[] = [];
    for (let at = startsAt; at <= lastOpening;) {
      const { state, changesAt } = zoneStatus(zone, vehicle, at);
      const to = Math.min(changesAt ?? end, end);
      if (state === 'open') spans.push({ from: at, to });
      at = to;
    }
    return spans;
  };
  // Most zones have the same hours as many others.
  const known = new Map<unknown, Interval[]>();
  return zone => {
    const hours = dayPlans(zone.readings);
    const spans = known.get(hours) ?? spansOf(zone);
    known.set(hours, spans);
    return spans;
  };
}
