// What a driver reads about a zone.
import { joinFacts } from '../helpers/facts';
import {
  formatClockFrom,
  formatCount,
  formatDate,
  formatDuration,
  formatMinuteOfDay,
} from '../time/format';
import { dayOf } from '../time/sydney';
import { holidayOn } from './holidays';
import type {
  LoadingZone,
  Reading,
  ReadingKind,
  Sourced,
} from '../model/zones';
import { minutesAllowed, type ZoneDay, type ZoneStatus } from './status';
import type { Verdict, ZoneReason } from './verdict';

export const ZONE_WORDING = {
  outsideCbd: 'Only CBD zones available',
  passenger:
    'A passenger vehicle may not load in a loading zone. It may only set down or pick up passengers.',
  signWins: 'The sign on the street always wins.',
  ticket: 'Take a free ticket if the sign says Ticket.',
  towAway: 'Outside loading hours this kerb may be tow-away.',
  limitsSource:
    "Maximum stay and vehicle types come from the NSW Road Rules, not from Transport for NSW's data.",
  credit:
    'Zones: Transport for NSW (CC BY). Later changes and proposed zones: City of Sydney decisions and OpenStreetMap, whose matching to kerbs is model-labelled and unchecked on the street.',
} as const;

const REASONS: Record<ZoneReason, string> = {
  outsideHours: 'Outside loading hours',
  publicHoliday: "Public holiday: loading hours don't apply",
  unrecorded: 'Hours unrecorded',
  unreadable: "The sign's wording is not fully understood",
  overnight: 'Overnight hours may not cover this morning',
  maybeHoliday: 'Hours may be affected by a public holiday',
  proposed: 'Council proposed a zone here',
  maybeRemoved: 'Probably removed',
  maybeChanged: 'Hours may have changed',
  maybeProhibited: 'May now be',
};

const READING_TITLES: Record<ReadingKind, string> = {
  recorded: 'Recorded hours',
  replaced: 'Sign seen on the street',
  'maybe-replaced': 'The sign may now read',
  'maybe-removed': 'Probably removed',
};

export interface StatusWording {
  headline: string;
  /** The line beneath the headline. */
  detail: string;
  /** For a list's row. */
  short: string;
}

function reasonText({ reason, use, proposedOn }: ZoneStatus): string {
  const text = REASONS[reason ?? 'outsideHours'];
  if (reason === 'proposed' && proposedOn)
    return `${text} in ${proposedOn.slice(0, 4)}`;
  return reason === 'maybeProhibited' ? `${text} ${use}` : text;
}

function whatFollows({ state, use }: Verdict): string {
  if (state === 'closed') return use ? `, then ${use}` : '';
  return use ? `, then possibly ${use}` : ', then check the sign';
}

/** `at` is the time asked about; it differs from `now` when one was picked. */
export function describeStatus(
  status: ZoneStatus,
  at: number,
  now: number = at
): StatusWording {
  const { state, leaveBy, nextOpenAt, follows, reason } = status;
  const clock = (instant: number): string => formatClockFrom(instant, now);
  const when = at === now ? 'now' : `at ${clock(at)}`;
  if (leaveBy !== null) {
    const stay = formatDuration(minutesAllowed(status, at));
    const closes = `Closes ${at === now ? 'in' : 'after'} ${stay}`;
    return {
      headline: `Load ${when} · leave by ${formatClockFrom(leaveBy, at)}`,
      detail: follows ? closes + whatFollows(follows) : `Up to ${stay}`,
      short: `Leave by ${formatClockFrom(leaveBy, at)}${follows ? ` · ${closes.toLowerCase()}` : ''}`,
    };
  }
  if (state === 'notPermitted') {
    const headline = 'Goods vehicles only';
    return { headline, detail: ZONE_WORDING.passenger, short: headline };
  }
  const why = reasonText(status);
  if (state === 'unknown')
    return { headline: 'Check the sign', detail: why, short: 'Check the sign' };

  const headline = `Not a loading zone ${when}`;
  if (nextOpenAt === null) return { headline, detail: why, short: headline };
  const next = `Loading from ${clock(nextOpenAt)}`;
  const detail = reason === 'publicHoliday' ? `${why}. ${next}` : next;
  return { headline, detail, short: next };
}

/** Null on an ordinary day. */
export function holidayBanner(day: number): string | null {
  const holiday = holidayOn(day);
  if (!holiday) return null;
  return holiday.isCertain
    ? `${holiday.name}: most loading hours don't apply on a public holiday`
    : `${holiday.name} may be a public holiday: check the sign`;
}

/** "North side"; empty if not recorded. */
export function describeSide({ side }: LoadingZone): string {
  return /^(North|South|East|West)/.test(side) ? `${side} side` : side;
}

/** "North side · George St and Pitt St". */
export function describeKerb(zone: LoadingZone): string {
  return joinFacts(describeSide(zone), zone.crossStreets);
}

export function describeSpaces({ spaces }: LoadingZone): string {
  return spaces === null ? 'Spaces unrecorded' : formatCount(spaces, 'space');
}

/** "18 Apr 2018", "Apr 2018", "2018" or "undated". */
export function formatSourceDate(date: string | null): string {
  if (date === null) return 'undated';
  const parts = date.split('-').map(Number);
  const [year, month = 1, dayOfMonth = 1] = parts;
  const words = formatDate(dayOf({ year, month, dayOfMonth })).split(' ');
  return words.slice(-parts.length).join(' ');
}

const dated = (text: string, date: string | null): string =>
  `${text} (${formatSourceDate(date)})`;

/** The heading above a reading's text. */
export function describeReading({ kind, date, isProposal }: Reading): string {
  if (!isProposal) return dated(READING_TITLES[kind], date);
  return kind === 'maybe-removed'
    ? 'The sign may never have gone up'
    : dated('Proposed sign', date);
}

export function describeNotice({ date }: Sourced): string {
  return dated('Signs on this stretch changed', date);
}

/** One day of the week strip in words: "06:00–18:00", "No loading". */
export function describeZoneDay({ spans }: ZoneDay): string {
  const parts = spans
    .filter(({ state }) => state !== 'closed')
    .map(({ from, to, state }) => {
      const hours = `${formatMinuteOfDay(from)}–${formatMinuteOfDay(to)}`;
      if (state === 'open') return hours;
      return `${hours} ${state === 'unknown' ? 'check the sign' : 'goods vehicles only'}`;
    });
  return parts.join(', ') || 'No loading';
}
