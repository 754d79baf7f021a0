// What a sign makes a kerb when it is not a loading zone: a ban, or timed parking.
import { formatClockFrom } from '../time/format';
import { MINUTE } from '../time/sydney';
import type { LoadingZone } from '../model/zones';
import { isProhibition } from './sign/tokens';
import { firstMoment } from './timeline';
import type { Verdict } from './verdict';

export interface KerbUse {
  /** "No Stopping", "4P Ticket". */
  name: string;
  from: number;
  /** Null if it lasts for more than a week. */
  to: number | null;
  /** False where the zone's readings disagree. */
  isCertain: boolean;
}

/** A ban that starts this soon after a stay is named with it. */
export const BAN_NOTICE = 15 * MINUTE;

function firstUse(
  zone: LoadingZone,
  instant: number,
  matches: (verdict: Verdict) => boolean
): KerbUse | null {
  const start = firstMoment(zone, instant, matches);
  if (!start?.verdict.use) return null;
  const { use, state } = start.verdict;
  const end = firstMoment(
    zone,
    start.at,
    later => later.use !== use || later.state !== state
  );
  return {
    name: use,
    from: start.at,
    to: end?.at ?? null,
    isCertain: state === 'closed',
  };
}

export function kerbUseAt(zone: LoadingZone, instant: number): KerbUse | null {
  return firstUse(zone, instant, () => true);
}

/** The bans in force at `from` or starting by `until`, in order. */
export function bansBetween(
  zone: LoadingZone,
  from: number,
  until: number
): KerbUse[] {
  const ban = firstUse(zone, from, ({ use }) => isProhibition(use ?? ''));
  if (!ban || ban.from > until) return [];
  return ban.to === null ? [ban] : [ban, ...bansBetween(zone, ban.to, until)];
}

/** "No Stopping until 20:00" once it is in force at `at`, else "No Stopping from 15:00". */
export function describeKerbUse(
  { name, from, to, isCertain }: KerbUse,
  at: number
): string {
  const what = isCertain
    ? name[0].toUpperCase() + name.slice(1)
    : `Possibly ${name}`;
  if (from > at) return `${what} from ${formatClockFrom(from, at)}`;
  return to === null ? what : `${what} until ${formatClockFrom(to, at)}`;
}
