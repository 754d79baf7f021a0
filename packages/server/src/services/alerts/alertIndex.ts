// Finds the alerts that bear on one leg of a journey.
import { HOUR, currentAlerts, type Alert } from '@sydney-transit/shared';
import {
  alertDuring,
  type NamedTrip,
  type Notice,
  type Period,
  type Subject,
} from './notice';
import { wordingForTrips } from './tripWording';

/** An alert that gives its trip no date means the run that is this near. */
const UNDATED_REACH = 18 * HOUR;

export interface LegQuery {
  lineId: string;
  /** Where the passenger boards and alights: platforms or stations. */
  stopIds: readonly string[];
  directionId?: number | null;
  /** Without it, alerts about single trips are left out. */
  trip?: { gtfsId: string; day: number };
  /** Instants. */
  from: number;
  to: number;
}

interface Entry {
  notice: Notice;
  subject: Subject;
  periods: Period[];
}

function isRunOf(
  { gtfsId, day }: NamedTrip,
  period: Period,
  leg: LegQuery
): boolean {
  if (gtfsId !== leg.trip?.gtfsId) return false;
  if (day !== null) return day === leg.trip.day;
  return period.to < Infinity || leg.from < period.from + UNDATED_REACH;
}

function concerns(
  { notice, subject }: Entry,
  period: Period,
  leg: LegQuery
): boolean {
  const { stopIds, directionId, trip } = subject;
  const isStandingAdvice = notice.isAdvice && period.to === Infinity;
  return (
    !isStandingAdvice &&
    period.from <= leg.to &&
    period.to > leg.from &&
    (!trip || isRunOf(trip, period, leg)) &&
    (directionId === undefined ||
      directionId === (leg.directionId ?? directionId)) &&
    (!stopIds || stopIds.some(id => leg.stopIds.includes(id)))
  );
}

export class AlertIndex {
  /** Subjects that name no line lie under `undefined`. */
  private readonly byLine = new Map<string | undefined, Entry[]>();

  constructor(notices: readonly Notice[]) {
    for (const notice of notices) {
      for (const { periods, subjects } of notice.occurrences) {
        for (const subject of subjects) {
          const entries = this.byLine.get(subject.lineId) ?? [];
          entries.push({ notice, subject, periods });
          this.byLine.set(subject.lineId, entries);
        }
      }
    }
  }

  /** Worst first, each over the period that the leg falls in, naming only its trip. */
  forLeg(leg: LegQuery): Alert[] {
    const found = new Map<Notice, Alert>();
    for (const lineId of [leg.lineId, undefined]) {
      for (const entry of this.byLine.get(lineId) ?? []) {
        const { notice, subject, periods } = entry;
        const period = periods.find(each => concerns(entry, each, leg));
        if (!period || found.has(notice)) continue;
        found.set(notice, {
          ...alertDuring(notice, period),
          ...(notice.fragment &&
            subject.trip &&
            wordingForTrips(notice.fragment, [subject.trip])),
        });
      }
    }
    return currentAlerts([...found.values()], leg.from);
  }
}
