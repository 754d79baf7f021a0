// TfNSW publishes no severity, and often no effect, so the wording counts too.
import type { Alert } from '@sydney-transit/shared';
import { gtfsRealtime } from '@sydney-transit/transit';

const { AlertCause: CAUSE, AlertEffect: EFFECT } = gtfsRealtime;

const SEVERE_EFFECTS: number[] = [EFFECT.noService, EFFECT.significantDelays];
const CHANGE_EFFECTS: number[] = [
  EFFECT.noService,
  EFFECT.reducedService,
  EFFECT.detour,
  EFFECT.modifiedService,
  EFFECT.stopMoved,
];

const SEVERE_WORDS =
  /\b(suspended|cancell?(ed|ations?)|not running|no (trains|buses|ferries|services)|(major|significant|extensive) delays?)\b/i;
const OVER_WORDS =
  /\b(no longer (suspended|cancell?ed|closed|delayed|divert\w+)|(have|has) (now )?(resumed|reopened|ended|cleared|been (restored|lifted))|(services?|trains|buses|ferries|line|station) (resumed|restored|reopened)|(running|operating) (again|normally)|(back|returned) to normal)\b/i;
const DELAY_WORDS = /\b(delay(s|ed)?|running late|extra travel time)\b/i;
const CHANGE_WORDS =
  /\b(divert(ed)?|diversions?|detours?|closed|closures?|(?<!may )change[ds]?|altered|relocated|moved)\b/i;
/** These mean a change even in the body, whose other words are often advice. */
const LESS_SERVICE_WORDS =
  /\b((changed|reduced|weekend|saturday|sunday|holiday) timetable|replace[sd]?|not (be )?(running|stopping)|skips?)\b/i;
const TRACKWORK_WORDS = /\btrack ?works?\b/i;
const FACILITY_WORDS = /\b(lifts?|escalators?|toilets?|car ?parks?)\b/i;
const REASON = /\s(due to|because|owing to|following|after|until|while)\s.*/is;

interface Evidence {
  cause: number;
  effect: number;
  title: string;
  body: string;
  /** It names single trips, and nothing else. */
  isAboutTrips: boolean;
}

export interface Classified extends Pick<Alert, 'severity' | 'cause'> {
  /** It reports no change to a service or a facility. */
  isAdvice: boolean;
}

/** What a text says has happened: its first sentence, without the reason. */
export const gistOf = (text: string): string =>
  text.split(/\.(?:\s|$)|\n/)[0].replace(REASON, '');

function causeOf({
  cause,
  effect,
  title,
  body,
  isAboutTrips,
}: Evidence): Alert['cause'] {
  const gists = `${gistOf(title)} ${gistOf(body)}`;
  if (cause === CAUSE.maintenance || TRACKWORK_WORDS.test(`${title} ${body}`))
    return 'trackwork';
  const isChange =
    isAboutTrips ||
    CHANGE_EFFECTS.includes(effect) ||
    SEVERE_WORDS.test(title) ||
    CHANGE_WORDS.test(gistOf(title)) ||
    LESS_SERVICE_WORDS.test(gists);
  if (
    effect === EFFECT.significantDelays ||
    DELAY_WORDS.test(isChange ? title : gists)
  )
    return 'delay';
  return isChange ? 'change' : 'other';
}

export function classify(evidence: Evidence): Classified {
  const { effect, title, isAboutTrips } = evidence;
  const gist = gistOf(title);
  if (OVER_WORDS.test(gist) || effect === EFFECT.additionalService)
    return { severity: 'info', cause: 'change', isAdvice: false };

  // Only the title is read for severity: a body often quotes general advice.
  const stopsService =
    SEVERE_EFFECTS.includes(effect) || SEVERE_WORDS.test(gist);
  const isAboutFacility =
    effect === EFFECT.accessibility ||
    (FACILITY_WORDS.test(gist) && !stopsService);
  if (isAboutFacility)
    return { severity: 'info', cause: 'other', isAdvice: false };

  const cause = causeOf(evidence);
  if (cause === 'other') return { severity: 'info', cause, isAdvice: true };
  // A cancelled train ranks below a closed line.
  const severity = stopsService && !isAboutTrips ? 'severe' : 'warning';
  return { severity, cause, isAdvice: false };
}
