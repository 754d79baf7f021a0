// Walks a zone's periods forward in real time, across clock changes.
import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  floorToMinute,
  nextClockChange,
  toWallTime,
} from '../time/sydney';
import { dayPlans, kindOfDay, type DayKind } from './dayPlan';
import type { Hours, LoadingZone } from '../model/zones';
import type { Verdict } from './verdict';

const LOOK_AHEAD = 8 * DAY;

/** Part of one day, during which the clocks run evenly. */
interface Stretch extends Hours {
  startsAt: number;
  kind: DayKind;
}

export interface Moment {
  at: number;
  verdict: Verdict;
}

function stretchesFrom(start: number): Stretch[] {
  const stretches: Stretch[] = [];
  const end = start + LOOK_AHEAD + MINUTE;
  for (let startsAt = start; startsAt < end;) {
    const { day, minute: from } = toWallTime(startsAt);
    const minutes = Math.min(
      MINUTES_PER_DAY - from,
      (Math.min(nextClockChange(startsAt), end) - startsAt) / MINUTE
    );
    stretches.push({
      startsAt,
      from,
      to: from + minutes,
      kind: kindOfDay(day),
    });
    startsAt += minutes * MINUTE;
  }
  return stretches;
}

// Every zone is asked about the same minute in turn.
let latest = { start: NaN, stretches: [] as Stretch[] };

/** The first minute from `instant`'s, within 8 days, whose verdict `matches`. */
export function firstMoment(
  { readings }: LoadingZone,
  instant: number,
  matches: (verdict: Verdict) => boolean
): Moment | null {
  const start = floorToMinute(instant);
  if (latest.start !== start)
    latest = { start, stretches: stretchesFrom(start) };
  const planOf = dayPlans(readings);
  for (const { startsAt, from, to, kind } of latest.stretches) {
    for (const period of planOf(kind)) {
      if (period.to <= from || period.from >= to || !matches(period)) continue;
      const wait = Math.max(0, period.from - from) * MINUTE;
      return { at: startsAt + wait, verdict: period };
    }
  }
  return null;
}

export function verdictNow(zone: LoadingZone, instant: number): Verdict {
  const moment = firstMoment(zone, instant, () => true);
  if (!moment) throw new RangeError(`${instant} is not an instant`);
  return moment.verdict;
}
