// A zone's day as a few periods, worked out once for each kind of day.
import { oncePer } from '../helpers/oncePer';
import { boundedCache } from '../helpers/boundedCache';
import { MINUTES_PER_DAY, weekdayOf } from '../time/sydney';
import { holidayOn } from './holidays';
import { HOLIDAYS, type Hours, type Reading } from '../model/zones';
import { verdictAt, type DayBits, type Verdict } from './verdict';

export type Period = Hours & Verdict;

export interface DayKind {
  /** Equal for days on which every zone behaves the same. */
  key: string;
  /** More than one where the day or its eve may yet be made a holiday. */
  possibilities: DayBits[];
}

const weekdayBit = (day: number): number => 1 << weekdayOf(day);

function possibleBits(day: number): number[] {
  const holiday = holidayOn(day);
  if (!holiday) return [weekdayBit(day)];
  return holiday.isCertain ? [HOLIDAYS] : [weekdayBit(day), HOLIDAYS];
}

export function kindOfDay(day: number): DayKind {
  const weekday = weekdayBit(day);
  const todays = possibleBits(day);
  const eves = possibleBits(day - 1);
  return {
    key: [weekday, todays, eves].join(' '),
    possibilities: todays.flatMap(today =>
      eves.map(yesterday => ({ today, yesterday, weekday }))
    ),
  };
}

function agreedVerdict(
  readings: Reading[],
  { possibilities }: DayKind,
  minute: number
): Verdict {
  const [first, ...others] = possibilities.map(day =>
    verdictAt(readings, day, minute)
  );
  return others.every(({ state }) => state === first.state)
    ? first
    : { state: 'unknown', reason: 'maybeHoliday', use: null };
}

/** No verdict can change between one span's edge and the next. */
function periodsOf(readings: Reading[], kind: DayKind): Period[] {
  const edges = new Set([0, MINUTES_PER_DAY]);
  for (const { panels } of readings)
    for (const { spans } of panels)
      for (const { from, to } of spans) edges.add(from).add(to);
  const sorted = [...edges].sort((a, b) => a - b);
  return sorted.slice(1).map((to, index) => {
    const from = sorted[index];
    const { state, reason, use } = agreedVerdict(readings, kind, from);
    return { from, to, state, reason, use };
  });
}

/** The periods of a kind of day: in order, and covering all of it. */
type DayPlans = (kind: DayKind) => Period[];

function plansFrom(readings: Reading[]): DayPlans {
  const byKind = new Map<string, Period[]>();
  return kind => {
    let periods = byKind.get(kind.key);
    if (!periods) byKind.set(kind.key, (periods = periodsOf(readings, kind)));
    return periods;
  };
}

// Most zones have the same hours as many others, and share their plans.
const plansByHours = boundedCache<string, DayPlans>(2000);

export const dayPlans = oncePer((readings: Reading[]): DayPlans => {
  const hours = JSON.stringify(
    readings.map(({ kind, panels, isProposal }) => [kind, panels, isProposal])
  );
  return plansByHours(hours, () => plansFrom(readings));
});
