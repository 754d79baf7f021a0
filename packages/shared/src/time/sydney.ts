// Sydney wall time from the statutory rule in force since 2008. The rule is
// written out because a phone's Intl may lack time zones.
// An instant is milliseconds since the epoch.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 1440;

const STANDARD_OFFSET = 10 * HOUR;
const DAYLIGHT_OFFSET = 11 * HOUR;

/** A reading of a Sydney clock and calendar. */
export interface WallTime {
  /** Days since 1970-01-01. */
  day: number;
  /** Minutes since midnight. */
  minute: number;
}

export interface CalendarDate {
  year: number;
  /** 1 is January. */
  month: number;
  dayOfMonth: number;
}

export function dayOf({ year, month, dayOfMonth }: CalendarDate): number {
  return Date.UTC(year, month - 1, dayOfMonth) / DAY;
}

export function dateOf(day: number): CalendarDate {
  const date = new Date(day * DAY);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: number): number {
  return (((day + 3) % 7) + 7) % 7;
}

/** The first `weekday` on or after `day`. */
export function weekdayOnOrAfter(day: number, weekday: number): number {
  return day + ((weekday - weekdayOf(day) + 7) % 7);
}

/** Clocks change at 02:00 standard time on the month's first Sunday. */
function clockChange(year: number, month: number): number {
  const sunday = weekdayOnOrAfter(dayOf({ year, month, dayOfMonth: 1 }), 6);
  return sunday * DAY + 2 * HOUR - STANDARD_OFFSET;
}

export function sydneyOffset(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const isWinter =
    instant >= clockChange(year, 4) && instant < clockChange(year, 10);
  return isWinter ? STANDARD_OFFSET : DAYLIGHT_OFFSET;
}

/** The first instant after this one at which Sydney's clocks change. */
export function nextClockChange(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const april = clockChange(year, 4);
  if (instant < april) return april;
  const october = clockChange(year, 10);
  return instant < october ? october : clockChange(year + 1, 4);
}

export function toWallTime(instant: number): WallTime {
  const wall = instant + sydneyOffset(instant);
  const day = Math.floor(wall / DAY);
  return { day, minute: Math.floor((wall - day * DAY) / MINUTE) };
}

/**
 * The instant at which Sydney's clocks read this. A time skipped in October
 * falls an hour later; one repeated in April is the `repeated` one of the two.
 */
export function fromWallTime(
  { day, minute }: WallTime,
  repeated: 'earlier' | 'later' = 'earlier'
): number {
  const wall = day * DAY + minute * MINUTE;
  const asDaylight = wall - DAYLIGHT_OFFSET;
  const asStandard = wall - STANDARD_OFFSET;
  if (sydneyOffset(asDaylight) !== DAYLIGHT_OFFSET) return asStandard;
  const isRepeated = sydneyOffset(asStandard) === STANDARD_OFFSET;
  return isRepeated && repeated === 'later' ? asStandard : asDaylight;
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE) * MINUTE;
}
