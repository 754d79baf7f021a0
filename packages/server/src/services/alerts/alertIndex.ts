// Finds the alerts that bear on one leg of a journey.
import { currentAlerts, type Alert } from '@sydney-transit/shared';
import { alertDuring, type Notice, type Period, type Subject } from './notice';

export interface LegQuery {
  lineId: string;
  /** Where the passenger boards and alights: platforms or stations. */
  stopIds: readonly string[];
  /** Without it, alerts about single trips are left out. */
  gtfsTripId?: string;
  /** Instants. */
  from: number;
  to: number;
}

interface Entry {
  notice: Notice;
  subject: Subject;
  periods: Period[];
}

function concerns({ stopIds, gtfsTripId }: Subject, leg: LegQuery): boolean {
  return (
    (!gtfsTripId || gtfsTripId === leg.gtfsTripId) &&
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

  /** Worst first, each over the period that the leg falls in. */
  forLeg(leg: LegQuery): Alert[] {
    const found = new Map<Notice, Alert>();
    for (const lineId of [leg.lineId, undefined]) {
      for (const { notice, subject, periods } of this.byLine.get(lineId) ??
        []) {
        if (found.has(notice) || !concerns(subject, leg)) continue;
        const period = periods.find(
          ({ from, to }) => from <= leg.to && to > leg.from
        );
        if (period) found.set(notice, alertDuring(notice, period));
      }
    }
    return currentAlerts([...found.values()], leg.from);
  }
}
