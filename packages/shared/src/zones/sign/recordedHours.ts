// Reads a zone's recorded hours: one text for weekdays and one for weekends.
import { WEEKDAY_NAMES, formatMinuteOfDay } from '../../time/format';
import { MINUTES_PER_DAY } from '../../time/sydney';
import {
  EVERY_DAY,
  HOLIDAYS,
  WEEKDAYS,
  WEEKEND,
  WHOLE_WEEK,
  type Hours,
  type Panel,
  type Reading,
  type Span,
} from '../../model/zones';
import { MAX_SIGN_LENGTH } from './parseSign';
import { mayLackDash, mergeSpans, readSchedule } from './schedule';
import { mayEndTooLate } from './timeRange';
import { ALL_DAY, isAllDay, tokenise } from './tokens';

export type WeekPart = 'weekday' | 'weekend';

const PART_DAYS = { weekday: WEEKDAYS, weekend: WEEKEND };
const PART_NAMES = { weekday: 'Weekday', weekend: 'Weekend' };

function spansOf(text: string | null, part: WeekPart): Span[] | null {
  const tokens = text && text.length <= MAX_SIGN_LENGTH && tokenise(text);
  if (!tokens || mayLackDash(tokens)) return null;
  if (!tokens.every(({ type }) => /^(hours|days|joiner)$/.test(type)))
    return null;
  const spans = readSchedule(tokens);
  if (!spans || !tokens.some(({ type }) => type === 'hours')) return null;
  if (spans.some(mayEndTooLate)) return null;
  if (tokens.some(({ type }) => type === 'days')) return spans;
  // Weekend hours with no day may be Saturday's alone.
  if (part === 'weekend' && !spans.every(isAllDay)) return null;
  return spans.map(span => ({ ...span, days: PART_DAYS[part] }));
}

function formatDays(days: number): string {
  const bits = WEEKDAY_NAMES.map((_, day) => (days >> day) & 1).join('');
  const names = [...bits.matchAll(/1+/g)].map(({ 0: run, index }) =>
    run.length === 1
      ? WEEKDAY_NAMES[index]
      : `${WEEKDAY_NAMES[index]}–${WEEKDAY_NAMES[index + run.length - 1]}`
  );
  return [...names, ...(days & HOLIDAYS ? ['Public Holidays'] : [])].join(
    ' & '
  );
}

function formatHours(hours: Hours): string {
  if (isAllDay(hours)) return 'All day';
  return `${formatMinuteOfDay(hours.from)}–${formatMinuteOfDay(hours.to % MINUTES_PER_DAY)}`;
}

function formatSpans(spans: Span[]): string {
  return [...new Set(spans.map(({ days }) => days))]
    .map(days => {
      const hours = spans.filter(span => span.days === days).map(formatHours);
      return `${hours.join(' and ')} ${formatDays(days)}`;
    })
    .join(', ');
}

/** "600-1800 Mon - Fri" as "06:00–18:00 Mon–Fri"; null if not understood. */
export function tidyRecordedHours(text: string, part: WeekPart): string | null {
  const spans = spansOf(text, part);
  return spans && formatSpans(spans);
}

/** The sign that would say what a reading does; null if it has no hours to confirm. */
export function signWording({ kind, text, panels }: Reading): string | null {
  if (kind !== 'recorded') return text || null;
  const loading = panels.find(panel => panel.kind === 'loading');
  return loading ? `Loading Zone ${formatSpans(loading.spans)}` : null;
}

/** A text that is null or not understood leaves its days unrecorded. */
export function parseRecordedHours(texts: Record<WeekPart, string | null>): {
  text: string;
  panels: Panel[];
} {
  const loading: Span[] = [];
  const unrecorded: Span[] = [];
  const wording = (['weekday', 'weekend'] as const).map(part => {
    const spans = spansOf(texts[part], part);
    if (spans) loading.push(...spans);
    else unrecorded.push({ days: PART_DAYS[part], ...ALL_DAY });
    return spans ? texts[part] : `${PART_NAMES[part]} hours unrecorded`;
  });
  // All day, all week names no days, so it holds on public holidays.
  const spans = mergeSpans(loading).map(span =>
    isAllDay(span) && span.days === WHOLE_WEEK
      ? { ...span, days: EVERY_DAY }
      : span
  );
  const panels: Panel[] = [
    { kind: 'loading', label: null, spans },
    { kind: 'unrecorded', label: null, spans: mergeSpans(unrecorded) },
  ];
  return {
    text: wording.join(', '),
    panels: panels.filter(panel => panel.spans.length > 0),
  };
}
