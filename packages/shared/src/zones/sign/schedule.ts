// Pairs a panel's hours with its days.
import {
  EVERY_DAY,
  HOLIDAYS,
  WEEKDAYS,
  type Hours,
  type Span,
} from '../../model/zones';
import { ALL_DAY, isAllDay, type Token } from './tokens';

/** Neighbouring tokens of one type. */
interface Run {
  type: 'hours' | 'days';
  hours: Hours[];
  daySets: number[];
}

const daysOf = ({ daySets }: Run): number =>
  daySets.reduce((all, days) => all | days, 0);

function runsOf(tokens: Token[]): Run[] {
  const runs: Run[] = [];
  for (const token of tokens) {
    if (token.type !== 'hours' && token.type !== 'days') continue;
    if (runs[runs.length - 1]?.type !== token.type)
      runs.push({ type: token.type, hours: [], daySets: [] });
    const run = runs[runs.length - 1];
    if (token.type === 'hours') run.hours.push(token.hours);
    else if (token.isAddition && !daysOf(run)) run.daySets.push(EVERY_DAY);
    else run.daySets.push(token.days);
  }
  return runs;
}

/** In "daily Mon-Fri" or "all day 6am-6pm", one narrows the other or stands apart. */
function narrowsItself({ hours, daySets }: Run): boolean {
  return (
    (hours.some(isAllDay) && !hours.every(isAllDay)) ||
    (daySets.includes(EVERY_DAY) && daySets.some(days => !(days & HOLIDAYS)))
  );
}

/** Hours come before their days throughout, or after them throughout. */
function pairUp(runs: Run[]): Span[] | null {
  if (runs.some(narrowsItself)) return null;
  if (runs.length === 1) {
    const [run] = runs;
    return run.type === 'days'
      ? [{ ...ALL_DAY, days: daysOf(run) }]
      : run.hours.map(range => ({ ...range, days: EVERY_DAY }));
  }
  if (runs.length % 2 === 1) return null;
  const spans: Span[] = [];
  for (let index = 0; index < runs.length; index += 2) {
    const [first, second] = runs.slice(index, index + 2);
    for (const range of [...first.hours, ...second.hours])
      spans.push({ ...range, days: daysOf(first) | daysOf(second) });
  }
  return spans;
}

/** "Mon Fri" may have lost its dash; "Sat Sun" and "Mon Wed Fri" are lists. */
export function mayLackDash(tokens: Token[]): boolean {
  const daysAt = (index: number): number => {
    const token = tokens[index];
    return token?.type === 'days' ? token.days & ~HOLIDAYS : 0;
  };
  const isOneDay = (days: number): boolean => Number.isInteger(Math.log2(days));
  return tokens.some((_, index) => {
    const [first, second] = [daysAt(index), daysAt(index + 1)];
    const isPair = !daysAt(index - 1) && !daysAt(index + 2);
    return (
      isPair && isOneDay(first) && isOneDay(second) && second !== first * 2
    );
  });
}

/** Null where the pairing is in doubt; empty where no hours or days are named. */
export function readSchedule(tokens: Token[]): Span[] | null {
  const runs = runsOf(tokens);
  const spans = pairUp(runs);
  const has = (type: Token['type']): boolean =>
    tokens.some(token => token.type === type);
  if (!spans || !(has('notHolidays') || has('holidaysExcepted'))) return spans;

  // "Sat, Sun & Public Holidays Excepted" may except the weekend too.
  const mayExceptDays = (token: Token): boolean =>
    token.type === 'days' && (token.days & WEEKDAYS) !== WEEKDAYS;
  if (runs.length === 0) return null;
  if (has('holidaysExcepted') && tokens.some(mayExceptDays)) return null;
  // So may "except Public Holidays and Sundays".
  const after = tokens.slice(
    tokens.findIndex(({ type }) => /holidays/i.test(type))
  );
  if (runsOf(after).length > 0) return null;
  return spans.map(span => ({ ...span, days: span.days & ~HOLIDAYS }));
}

/** Spans with the same hours become one, which settles overnight mornings. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { days, from, to } of spans) {
    const same = merged.find(span => span.from === from && span.to === to);
    if (same) same.days |= days;
    else merged.push({ days, from, to });
  }
  return merged;
}
