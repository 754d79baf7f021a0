// What a driver reads during a stop, the same on every screen and notification.
import { formatClock, formatClockFrom } from '../time/format';
import { MINUTE } from '../time/sydney';
import type { KerbLine } from './answer';
import { BAN_NOTICE, describeKerbUse, type KerbUse } from './kerbUse';
import type { ZoneStop } from './stop';

export const WARNING_LEADS_MIN = [5, 10, 15] as const;
export type WarningLead = (typeof WARNING_LEADS_MIN)[number];

export interface StopStanding {
  /** "Leave by 10:42", or that the time is up. */
  headline: string;
  /** Only `clear` is green: every minute to the end is known to be allowed. */
  level: 'clear' | 'doubtful' | 'endingSoon' | 'banned' | 'over';
  caution: KerbLine | null;
}

export interface StopWarning {
  id: (typeof STOP_WARNING_IDS)[number];
  at: number;
  title: string;
  body: string;
}

export const STOP_WARNING_IDS = [
  'stop-ban',
  'stop-warning',
  'stop-end',
] as const;

/** The first ban that is in force, or that the stop runs into or up to. */
function banAhead(
  { terms, endsAt }: ZoneStop,
  now: number
): KerbUse | undefined {
  const until = Math.max(now, endsAt) + BAN_NOTICE;
  return terms?.bans.find(
    ({ from, to }) => from <= until && (to === null || to > now)
  );
}

/** Why the stop's end is not one that the zone is known to allow. */
function doubtOf({ terms, endsAt }: ZoneStop, now: number): string | null {
  if (!terms || terms.leaveBy === null)
    return 'Not a known loading time: go by the sign';
  if (endsAt <= terms.leaveBy) return null;
  const what = terms.isCutShort ? 'Loading hours end' : 'Your stay limit is up';
  return `${what} at ${formatClockFrom(terms.leaveBy, now)}`;
}

export function stopStanding(
  stop: ZoneStop,
  now: number,
  leadMin: WarningLead
): StopStanding {
  const { endsAt } = stop;
  const ban = banAhead(stop, now);
  const doubt = doubtOf(stop, now);
  const banLine = ban && { text: describeKerbUse(ban, now), isBan: true };
  const runsIntoBan = ban !== undefined && ban.from < endsAt;
  const text = [!runsIntoBan && doubt, banLine?.text].filter(Boolean);
  const caution =
    text.length > 0 ? { text: text.join(' · '), isBan: !!ban } : null;
  if (now >= endsAt)
    return { headline: 'Time to leave', level: 'over', caution };

  const headline = `Leave by ${formatClockFrom(endsAt, now)}`;
  if (runsIntoBan) return { headline, level: 'banned', caution };
  if (endsAt - now <= leadMin * MINUTE)
    return { headline, level: 'endingSoon', caution };
  return { headline, level: doubt ? 'doubtful' : 'clear', caution };
}

/** In order. One whose lead is longer than the stay is due as soon as the end is set. */
export function stopWarnings(
  stop: ZoneStop,
  leadMin: WarningLead
): StopWarning[] {
  const { street, endsAt, setAt } = stop;
  const ahead = (instant: number): number =>
    Math.max(setAt, instant - leadMin * MINUTE);
  const warning = (
    id: StopWarning['id'],
    at: number,
    sentence: string
  ): StopWarning => {
    const { headline, caution } = stopStanding(stop, at, leadMin);
    const body = caution ? `${caution.text}. ${sentence}` : sentence;
    return { id, at, title: headline, body };
  };
  const end = formatClock(endsAt);
  const warnings = [
    warning(
      'stop-warning',
      ahead(endsAt),
      `Your stop on ${street} is nearly up.`
    ),
    warning('stop-end', endsAt, `Your stop on ${street} ended at ${end}.`),
  ].filter(({ id, at }) => id === 'stop-end' || at < endsAt);

  // The driver may set an end past a ban, but hears of the ban before it starts.
  const ban = stop.terms?.bans.find(({ from }) => from > setAt);
  if (!ban || ban.from >= endsAt) return warnings;
  const at = ahead(ban.from);
  const title = describeKerbUse(ban, at);
  const body = `Your stop on ${street} runs past it, to ${end}.`;
  return [{ id: 'stop-ban', at, title, body }, ...warnings];
}
