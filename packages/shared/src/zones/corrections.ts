// Applies what is known of a zone since it was recorded. The server's
// corrections and a driver's own sightings follow this one rule.
import { isText, oneOf, shaped } from '../helpers/guards';
import { DAY, toWallTime } from '../time/sydney';
import type { LoadingZone, Reading, Sourced } from '../model/zones';
import { parseSign } from './sign/parseSign';
import { USUAL_STAY_MIN } from '../model/vehicles';

export const EFFECTS = [
  'removed',
  'replaced',
  'maybe-replaced',
  'maybe-removed',
  'notice',
  /** The council proposed this sign, and nobody has seen it. */
  'proposed',
] as const;
export type Effect = (typeof EFFECTS)[number];

export interface Correction extends Sourced {
  zoneId: string;
  effect: Effect;
  /** Empty where the effect has none. */
  sign: string;
}

/** What a driver saw at the pole. */
export interface Sighting extends Correction {
  effect: 'replaced' | 'removed';
  /** `2027-01-12`, in Sydney. */
  date: string;
}

export const isSighting = shaped<Sighting>({
  zoneId: isText,
  effect: oneOf(['replaced', 'removed']),
  sign: isText,
  date: value => /^\d{4}-\d\d-\d\d$/.test(String(value)),
  source: isText,
});

/** The date in Sydney at an instant, as a sighting holds it. */
export function sightingDate(instant: number): string {
  return new Date(toWallTime(instant).day * DAY).toISOString().slice(0, 10);
}

/** The headings that `import corrections` reads. */
export const CORRECTION_COLUMNS = [
  'zone_id',
  'effect',
  'sign',
  'date',
  'source',
];

export function correctionCells(correction: Correction): string[] {
  const { zoneId, effect, sign, date, source } = correction;
  return [zoneId, effect, sign, date ?? '', source];
}

/** Compared only as exactly as both are dated. */
export function isLater({ date }: Sourced, than: Sourced): boolean {
  return (
    date !== null &&
    than.date !== null &&
    date.slice(0, than.date.length) > than.date
  );
}

/** Settles whether the zone is there, as only someone who knows can. */
export function isDecisive({ effect }: Correction): boolean {
  return effect === 'removed' || effect === 'replaced';
}

/** Among one zone's corrections: the last decisive one that none outdates. */
export function lastWord(
  corrections: readonly Correction[]
): Correction | null {
  return corrections
    .filter(isDecisive)
    .reduce<Correction | null>(
      (before, row) => (before && isLater(before, row) ? before : row),
      null
    );
}

function readingsOf({ effect, sign, source, date }: Correction): Reading[] {
  const gone: Reading = {
    kind: 'maybe-removed',
    text: '',
    panels: [],
    source,
    date,
  };
  if (effect === 'notice' || effect === 'removed') return [];
  if (effect === 'maybe-removed') return [gone];
  const signed = { text: sign, panels: parseSign(sign).panels, source, date };
  if (effect !== 'proposed') return [{ kind: effect, ...signed }];
  // Two readings that disagree, so that no version of the app can call it open.
  return [
    { kind: 'maybe-replaced', ...signed, isProposal: true },
    { ...gone, isProposal: true },
  ];
}

function withCorrection(
  readings: Reading[],
  correction: Correction
): Reading[] {
  const [main] = readings;
  if (main?.kind === 'replaced' && isLater(main, correction)) return readings;
  return correction.effect === 'replaced'
    ? [
        ...readingsOf(correction),
        ...readings.filter(reading => isLater(reading, correction)),
      ]
    : [...readings, ...readingsOf(correction)];
}

/** The shortest that any reading allows. */
function maxStayOf(readings: Reading[]): number {
  const limits = readings.flatMap(({ kind, text }) =>
    kind === 'recorded' ? USUAL_STAY_MIN : (parseSign(text).maxStayMin ?? [])
  );
  return limits.length > 0 ? Math.min(...limits) : USUAL_STAY_MIN;
}

/**
 * Corrections apply in the order given, but none undoes a later-dated one.
 * Null if the zone is gone.
 */
export function withCorrections(
  zone: LoadingZone,
  corrections: readonly Correction[]
): LoadingZone | null {
  const readings = corrections.reduce(withCorrection, zone.readings);
  const [main] = readings;
  const last = lastWord(corrections);
  const isSeenSince = last && main?.kind === 'replaced' && isLater(main, last);
  if (!main || (last?.effect === 'removed' && !isSeenSince)) return null;
  const notices = corrections
    .filter(({ effect }) => effect === 'notice')
    .map(({ source, date }) => ({ source, date }));
  return {
    ...zone,
    hours: main.text,
    maxStayMin: maxStayOf(readings),
    readings,
    notices: [...zone.notices, ...notices],
  };
}

/** `sightings` are oldest first. A zone with none is the same object. */
export function withSightings(
  zones: readonly LoadingZone[],
  sightings: readonly Sighting[]
): LoadingZone[] {
  return zones.flatMap(zone => {
    const own = sightings.filter(({ zoneId }) => zoneId === zone.id);
    return own.length === 0 ? zone : (withCorrections(zone, own) ?? []);
  });
}
