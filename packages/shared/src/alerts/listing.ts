// Which alerts are current, their order, and how their periods and lines read.
import {
  ALERT_SEVERITIES,
  type Alert,
  type AlertPeriod,
} from '../model/transit';
import { formatClock, formatDate, formatDay } from '../time/format';
import { DAY, toWallTime } from '../time/sydney';

/** Further off than this, a day and month alone could mean either year. */
const YEAR_SHOWN_BEYOND = 180 * DAY;

/** Higher is worse. */
export function gravityOf({ severity }: Pick<Alert, 'severity'>): number {
  return ALERT_SEVERITIES.indexOf(severity);
}

export function hasAlertEnded({ activeTo }: AlertPeriod, now: number): boolean {
  return activeTo !== null && Date.parse(activeTo) <= now;
}

/**
 * Those in force, worst then newest first; then those to come, soonest first.
 * Those that have ended are left out.
 */
export function currentAlerts(alerts: readonly Alert[], now: number): Alert[] {
  return alerts
    .filter(alert => !hasAlertEnded(alert, now))
    .map(alert => ({
      alert,
      start: Date.parse(alert.activeFrom),
      gravity: gravityOf(alert),
    }))
    .sort(
      (a, b) =>
        Math.max(a.start, now) - Math.max(b.start, now) ||
        b.gravity - a.gravity ||
        b.start - a.start
    )
    .map(({ alert }) => alert);
}

function formatMoment(instant: number, now: number): string {
  const { day } = toWallTime(instant);
  if (Math.abs(instant - now) > YEAR_SHOWN_BEYOND) return formatDate(day);
  const dayName = day === toWallTime(now).day ? 'today' : formatDay(day);
  return `${formatClock(instant)} ${dayName}`;
}

/** "From 21:40 today to 02:00 Mon 18 Jan", "Since …" or "Ended …". */
export function formatAlertPeriod(alert: AlertPeriod, now: number): string {
  const start = Date.parse(alert.activeFrom);
  const from = formatMoment(start, now);
  if (alert.activeTo === null)
    return `${start > now ? 'From' : 'Since'} ${from}, until further notice`;
  const to = formatMoment(Date.parse(alert.activeTo), now);
  return hasAlertEnded(alert, now) ? `Ended ${to}` : `From ${from} to ${to}`;
}
