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
const DELAY_WORDS = /\b(delay(s|ed)?|running late|extra travel time)\b/i;
const CHANGE_WORDS =
  /\b(divert(ed)?|diversions?|detours?|closed|closures?|replace[sd]?|changed?|changes|relocated|moved)\b/i;
const TRACKWORK_WORDS = /\btrack ?works?\b/i;
const FACILITY_WORDS = /\b(lifts?|escalators?|toilets?|car ?parks?)\b/i;

interface Evidence {
  cause: number;
  effect: number;
  title: string;
  body: string;
}

export function classify({
  cause,
  effect,
  title,
  body,
}: Evidence): Pick<Alert, 'severity' | 'cause'> {
  const stopsService = SEVERE_EFFECTS.includes(effect);
  const isAboutFacility =
    effect === EFFECT.accessibility ||
    (FACILITY_WORDS.test(title) && !stopsService);
  if (isAboutFacility) return { severity: 'info', cause: 'other' };

  // Only the title is read for severity: a body often quotes general advice.
  const isSevere = stopsService || SEVERE_WORDS.test(title);
  const severity = isSevere ? 'severe' : 'warning';
  if (cause === CAUSE.maintenance || TRACKWORK_WORDS.test(`${title} ${body}`))
    return { severity, cause: 'trackwork' };
  if (effect === EFFECT.significantDelays || DELAY_WORDS.test(title))
    return { severity, cause: 'delay' };
  if (isSevere || CHANGE_EFFECTS.includes(effect) || CHANGE_WORDS.test(title))
    return { severity, cause: 'change' };
  return {
    severity: 'info',
    cause: effect === EFFECT.additionalService ? 'change' : 'other',
  };
}
