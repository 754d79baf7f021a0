// NSW public holidays, by the rules of the Public Holidays Act 2010.
import { boundedCache } from '../helpers/boundedCache';
import { dateOf, dayOf, weekdayOf, weekdayOnOrAfter } from '../time/sydney';

export interface Holiday {
  name: string;
  /** False where it depends on a decision that has not been made. */
  isCertain: boolean;
}

const MONDAY = 0;
/** A weekend Anzac Day gains a Monday in these years, as a trial. */
const ANZAC_TRIAL = { first: 2026, last: 2027 };

const isWeekend = (day: number): boolean => weekdayOf(day) >= 5;
const mondayFrom = (day: number): number => weekdayOnOrAfter(day, MONDAY);

/** Gauss's method, in Lichtenberg's form. */
function easterSunday(year: number): number {
  const century = Math.floor(year / 100);
  const lunarShift =
    15 +
    Math.floor((3 * century + 3) / 4) -
    Math.floor((8 * century + 13) / 25);
  const cycle = year % 19;
  const seed = (19 * cycle + lunarShift) % 30;
  const fullMoon = 21 + seed - Math.floor((seed + Math.floor(cycle / 11)) / 29);
  return weekdayOnOrAfter(
    dayOf({ year, month: 3, dayOfMonth: fullMoon + 1 }),
    6
  );
}

function holidaysOf(year: number): Map<number, Holiday> {
  const holidays = new Map<number, Holiday>();
  const on = (month: number, dayOfMonth: number): number =>
    dayOf({ year, month, dayOfMonth });
  const add = (day: number, name: string, isCertain = true): void => {
    if (!holidays.has(day)) holidays.set(day, { name, isCertain });
  };
  const addWithExtra = (day: number, name: string, extra: number): void => {
    add(day, name);
    if (isWeekend(day)) add(extra, `${name} (additional day)`);
  };

  addWithExtra(on(1, 1), "New Year's Day", mondayFrom(on(1, 1)));
  add(
    isWeekend(on(1, 26)) ? mondayFrom(on(1, 26)) : on(1, 26),
    'Australia Day'
  );
  const easter = easterSunday(year);
  add(easter - 2, 'Good Friday');
  add(easter - 1, 'Easter Saturday');
  add(easter, 'Easter Sunday');
  add(easter + 1, 'Easter Monday');
  add(on(4, 25), 'Anzac Day');
  if (isWeekend(on(4, 25)) && year >= ANZAC_TRIAL.first) {
    const isLaw = year <= ANZAC_TRIAL.last;
    add(mondayFrom(on(4, 25)), 'Anzac Day (additional day)', isLaw);
  }
  add(mondayFrom(on(6, 8)), "King's Birthday");
  add(mondayFrom(on(10, 1)), 'Labour Day');
  addWithExtra(on(12, 25), 'Christmas Day', on(12, 27));
  addWithExtra(on(12, 26), 'Boxing Day', on(12, 28));
  return holidays;
}

const holidaysByYear = boundedCache<number, Map<number, Holiday>>(8);

export function holidayOn(day: number): Holiday | null {
  const { year } = dateOf(day);
  return holidaysByYear(year, () => holidaysOf(year)).get(day) ?? null;
}
