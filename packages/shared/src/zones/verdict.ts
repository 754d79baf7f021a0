// What a zone's readings say about one minute of one day.
import { HOLIDAYS, type Panel, type Reading, type Span } from '../model/zones';

export type ZoneReason =
  | 'outsideHours'
  | 'publicHoliday'
  | 'unrecorded'
  | 'unreadable'
  | 'overnight'
  | 'maybeHoliday'
  | 'proposed'
  | 'maybeRemoved'
  | 'maybeChanged'
  | 'maybeProhibited';

export interface Verdict {
  state: 'open' | 'closed' | 'unknown';
  /** Null while open. */
  reason: ZoneReason | null;
  /** What a sign makes the kerb instead of a loading zone. */
  use: string | null;
}

/** A day and its eve, each as the bit that a span must have to cover it. */
export interface DayBits {
  today: number;
  yesterday: number;
  /** Today's bit, were it not a holiday. */
  weekday: number;
}

interface Opinion {
  says: Verdict['state'];
  doubt?: ZoneReason;
  panel?: Panel;
}

/** The morning of an overnight span could be either day's: hence `half`. */
function coverage(
  { days, from, to }: Span,
  { today, yesterday }: DayBits,
  minute: number
): 'full' | 'half' | 'none' {
  if (from < to || minute >= to) {
    const isWithin = minute >= from && (to < from || minute < to);
    return isWithin && days & today ? 'full' : 'none';
  }
  if (days & today && days & yesterday) return 'full';
  return days & (today | yesterday) ? 'half' : 'none';
}

function opinionOf({ panels }: Reading, day: DayBits, minute: number): Opinion {
  const touching = (kind: Panel['kind']): Panel | undefined =>
    panels.find(
      panel =>
        panel.kind === kind &&
        panel.spans.some(span => coverage(span, day, minute) !== 'none')
    );
  const prohibition = touching('prohibition');
  if (prohibition) return { says: 'closed', panel: prohibition };
  if (touching('unreadable')) return { says: 'unknown', doubt: 'unreadable' };

  const loading = touching('loading');
  if (loading?.spans.some(span => coverage(span, day, minute) === 'full'))
    return { says: 'open' };
  const isUnrecorded = panels.some(
    ({ kind, spans }) =>
      kind === 'unrecorded' && spans.some(({ days }) => days & day.weekday)
  );
  if (isUnrecorded) return { says: 'unknown', doubt: 'unrecorded' };
  if (loading) return { says: 'unknown', doubt: 'overnight' };
  return {
    says: 'closed',
    panel:
      touching('parking') ?? panels.find(({ kind }) => kind === 'otherTimes'),
  };
}

function isBan(panel: Panel | undefined): panel is Panel {
  return panel?.kind === 'prohibition' || panel?.kind === 'otherTimes';
}

function closedReason(readings: Reading[], day: DayBits): ZoneReason {
  const lostToHoliday = ({ kind, spans }: Panel): boolean =>
    kind === 'loading' &&
    spans.some(({ days }) => days & day.weekday && !(days & HOLIDAYS));
  return day.today === HOLIDAYS &&
    readings.some(({ panels }) => panels.some(lostToHoliday))
    ? 'publicHoliday'
    : 'outsideHours';
}

/** Open or closed only where every reading agrees. */
export function verdictAt(
  readings: Reading[],
  day: DayBits,
  minute: number
): Verdict {
  const opinions = readings.map(reading => opinionOf(reading, day, minute));
  if (opinions.every(({ says }) => says === 'open'))
    return { state: 'open', reason: null, use: null };

  const panels = opinions.map(({ panel }) => panel);
  const ban = panels.find(isBan);
  const use = (ban ?? panels.find(Boolean))?.label ?? null;
  if (opinions.every(({ says }) => says === 'closed'))
    return { state: 'closed', reason: closedReason(readings, day), use };

  if (readings[0].isProposal)
    return { state: 'unknown', reason: 'proposed', use };
  if (readings.some(({ kind }) => kind === 'maybe-removed'))
    return { state: 'unknown', reason: 'maybeRemoved', use };
  if (ban) return { state: 'unknown', reason: 'maybeProhibited', use };
  const doubt = opinions.find(opinion => opinion.doubt)?.doubt;
  return { state: 'unknown', reason: doubt ?? 'maybeChanged', use };
}
