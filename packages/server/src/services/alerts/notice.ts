// A provider's notice, with the periods and places that an `Alert` leaves out.
import { toIso, type Alert, type AlertPeriod } from '@sydney-transit/shared';

/** Instants. `to` is Infinity until further notice. */
export interface Period {
  from: number;
  to: number;
}

export interface NamedTrip {
  gtfsId: string;
  /** The service day; null where the provider gives none. */
  day: number | null;
  /** Seconds into that day. */
  start: number;
  name: string;
}

/** What a notice is about. A leg must match every field that is present. */
export interface Subject {
  lineId?: string;
  /** A stop and, for a station, its platforms. */
  stopIds?: string[];
  directionId?: number;
  trip?: NamedTrip;
}

/** One of the provider's repeats of a notice. */
export interface Occurrence {
  periods: Period[];
  subjects: Subject[];
}

export interface Notice {
  summary: Omit<Alert, keyof AlertPeriod>;
  /** It reports no change to a service or a facility. */
  isAdvice?: boolean;
  /** The provider's words, where the summary has added its trips' names. */
  fragment?: Pick<Alert, 'title' | 'body'>;
  occurrences: Occurrence[];
}

function alertPeriodOf({ from, to }: Period): AlertPeriod {
  return {
    activeFrom: toIso(from),
    activeTo: to === Infinity ? null : toIso(to),
  };
}

export function alertDuring({ summary }: Notice, period: Period): Alert {
  return Object.assign({}, summary, alertPeriodOf(period));
}

/** In order, with those that touch or overlap joined. */
export function periodsOf({
  occurrences,
}: Pick<Notice, 'occurrences'>): Period[] {
  const joined: Period[] = [];
  const periods = occurrences.flatMap(occurrence => occurrence.periods);
  for (const period of periods.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && period.from <= last.to) last.to = Math.max(last.to, period.to);
    else joined.push({ ...period });
  }
  return joined;
}

/** Over the period in force or else the next; undefined once all have ended. */
export function alertAt(notice: Notice, now: number): Alert | undefined {
  const [period, ...later] = periodsOf(notice).filter(({ to }) => to > now);
  return (
    period && {
      ...alertDuring(notice, period),
      ...(later.length > 0 && { laterPeriods: later.map(alertPeriodOf) }),
    }
  );
}

export function noticeOf({ activeFrom, activeTo, ...summary }: Alert): Notice {
  const period = {
    from: Date.parse(activeFrom),
    to: activeTo === null ? Infinity : Date.parse(activeTo),
  };
  const subjects = summary.lines.map(lineId => ({ lineId }));
  return { summary, occurrences: [{ periods: [period], subjects }] };
}
