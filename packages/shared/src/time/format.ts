// Times as the app prints them: always Sydney's, on the 24-hour clock.
import type { IsoTime } from '../model/api';
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  dateOf,
  toWallTime,
  weekdayOf,
} from './sydney';

export const WEEKDAY_NAMES = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');
export const MONTH_NAMES =
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function toIso(instant: number): IsoTime {
  return new Date(instant).toISOString();
}

/** Minutes since midnight as "06:30". */
export function formatMinuteOfDay(minute: number): string {
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

/** "10:42". */
export function formatClock(instant: number): string {
  return formatMinuteOfDay(toWallTime(instant).minute);
}

/** "Wed 13 Jan". */
export function formatDay(day: number): string {
  const { month, dayOfMonth } = dateOf(day);
  return `${WEEKDAY_NAMES[weekdayOf(day)]} ${dayOfMonth} ${MONTH_NAMES[month - 1]}`;
}

/** "18 Apr 2018". */
export function formatDate(day: number): string {
  const { year, month, dayOfMonth } = dateOf(day);
  return `${dayOfMonth} ${MONTH_NAMES[month - 1]} ${year}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Wed 13 Jan". */
export function formatRelativeDay(day: number, now: number): string {
  const daysAhead = day - toWallTime(now).day;
  return ['Yesterday', 'Today', 'Tomorrow'][daysAhead + 1] ?? formatDay(day);
}

/** "10:42" on the day of `now`, "Thu 00:20" within a week after, else dated. */
export function formatClockFrom(instant: number, now: number): string {
  const { day, minute } = toWallTime(instant);
  const daysAhead = day - toWallTime(now).day;
  const clock = formatMinuteOfDay(minute);
  if (daysAhead === 0) return clock;
  if (daysAhead > 0 && daysAhead < 7) {
    return `${WEEKDAY_NAMES[weekdayOf(day)]} ${clock}`;
  }
  return `${formatDay(day)} ${clock}`;
}

/** "45 min", "2 h", "1 h 5 min". */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "just now", "3 min ago", "5 h ago", "2 days ago". */
export function formatAge(instant: number, now: number): string {
  const age = Math.max(0, now - instant);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}

/** To the second for as long as seconds matter: "12 s ago", "3 min ago". */
export function formatExactAge(instant: number, now: number): string {
  const age = Math.max(0, now - instant);
  return age < 3 * MINUTE
    ? `${Math.floor(age / SECOND)} s ago`
    : formatAge(instant, now);
}

/** "1 space", "3 spaces". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "4:05", "29:59", "1:04:05". */
export function formatCountdown(milliseconds: number): string {
  const seconds = twoDigits(Math.floor(milliseconds / SECOND) % 60);
  const minutes = Math.floor(milliseconds / MINUTE);
  if (minutes < 60) return `${minutes}:${seconds}`;
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${seconds}`;
}
