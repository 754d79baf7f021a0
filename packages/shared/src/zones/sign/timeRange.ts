// Reads "6am-6pm", "6-10am" or "0600-1800", and refuses what is ambiguous.
import { MINUTES_PER_DAY } from '../../time/sydney';
import type { Hours } from '../../model/zones';

const NOON = 720;
const DAWN = 360;
const NAMED_TIME = '(?:12(?:[.:]00)? ?)?(?:noon|midday|midnight)';
const TIME = `${NAMED_TIME}|\\d{1,2}(?: ?[.:] ?\\d\\d|\\d\\d)?(?: ?[ap]m)?`;

export const TIME_RANGE = `(?:from )?(${TIME}) ?(?:-|to|until|till) ?(${TIME})`;

interface Time {
  /** As written where there is no am or pm. */
  minute: number;
  /** `padded` can only be the 24-hour clock; `bare` could be either. */
  form: 'am' | 'pm' | 'midnight' | 'padded' | 'bare';
  hasMinutes: boolean;
}

function readTime(text: string): Time | null {
  if (text.endsWith('midnight'))
    return { minute: 0, form: 'midnight', hasMinutes: true };
  if (/noon|midday/.test(text))
    return { minute: NOON, form: 'pm', hasMinutes: true };
  const digits = text.replace(/\D/g, '');
  const hasMinutes = digits.length > 2;
  const hour = Number(hasMinutes ? digits.slice(0, -2) : digits);
  const past = hasMinutes ? Number(digits.slice(-2)) : 0;
  const minute = hour * 60 + past;
  if (past > 59 || minute > MINUTES_PER_DAY) return null;
  if (!text.endsWith('m')) {
    const isPadded = hour > 12 || /^0|^\d{3}/.test(text);
    return { minute, form: isPadded ? 'padded' : 'bare', hasMinutes };
  }
  if (hour < 1 || hour > 12) return null;
  return text.endsWith('am')
    ? { minute: minute % NOON, form: 'am', hasMinutes }
    : { minute: (minute % NOON) + NOON, form: 'pm', hasMinutes };
}

/** A start with no am or pm takes the end's, unless that puts it too late. */
function bareStart(start: Time, end: Time, to: number): number | null {
  const morning = start.minute % NOON;
  if (end.form === 'pm' && morning + NOON < to) return morning + NOON;
  // "3-12pm" is likelier a slip for midnight than a start at 3 am.
  if (end.form === 'pm') return morning >= DAWN ? morning : null;
  if (end.form === 'am') return morning < end.minute ? morning : null;
  const isAfternoonEnd = end.form === 'padded' && end.minute > NOON;
  const isTwoDigitStart = start.minute >= 600 && end.form !== 'midnight';
  return start.hasMinutes && (isAfternoonEnd || isTwoDigitStart)
    ? start.minute
    : null;
}

export function readTimeRange(first: string, second: string): Hours | null {
  const start = readTime(first);
  const end = readTime(second);
  if (!start || !end) return null;
  // "0000-0000" may stand for no hours at all.
  if (end.form === 'padded' && start.minute + end.minute === 0) return null;
  const to = end.minute || MINUTES_PER_DAY;
  const from = start.form === 'bare' ? bareStart(start, end, to) : start.minute;
  if (from === null || from === MINUTES_PER_DAY) return null;
  // The "pm" of "03:00-06:00pm" may be meant for both.
  const mayBeAfternoon = end.form === 'pm' && from + NOON < to;
  if (start.form === 'padded' && mayBeAfternoon) return null;
  const isOnTwentyFourHours = start.form === 'padded' || start.form === 'bare';
  if (end.form === 'bare' && !(isOnTwentyFourHours && end.hasMinutes))
    return null;
  // Anything else that wraps, such as "6pm-12pm", is likelier a slip.
  const isOvernight = from > NOON ? to < NOON : from > to && to <= DAWN;
  return from < to || isOvernight ? { from, to } : null;
}

/** "8am-6am" may be a slip for 6pm, which only a ban can safely ignore. */
export function mayEndTooLate({ from, to }: Hours): boolean {
  return to < from && from <= NOON;
}
