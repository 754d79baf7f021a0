// Makes the zones that are served from an edition's kerbs and the corrections.
import {
  LOADING_VEHICLES,
  USUAL_STAY_MIN,
  parseRecordedHours,
  parseSign,
  type LoadingZone,
  type Reading,
  type Sourced,
} from '@sydney-transit/shared';
import type { Correction, Kerb } from './formats';

const PUBLISHER = 'Transport for NSW';

/** What a correction is worth to a zone that only partly covers its kerb. */
const IN_DOUBT: Record<Correction['effect'], Correction['effect']> = {
  removed: 'maybe-removed',
  replaced: 'maybe-replaced',
  'maybe-replaced': 'maybe-replaced',
  'maybe-removed': 'maybe-removed',
  notice: 'notice',
};

const isDecisive = ({ effect }: Correction): boolean =>
  effect === 'removed' || effect === 'replaced';

/** The last word on each zone. */
function decidingRows(corrections: Correction[]): Map<string, Correction> {
  const deciding = new Map<string, Correction>();
  for (const row of corrections.filter(isDecisive)) {
    const before = deciding.get(row.zoneId);
    if (!before || !isLater(before, row)) deciding.set(row.zoneId, row);
  }
  return deciding;
}

/** Each of `rows` that gives way to a later-dated correction, with that one. */
export function outdatedRows(
  rows: Correction[],
  corrections: Correction[]
): { row: Correction; later: Correction }[] {
  const deciding = decidingRows(corrections);
  return rows.filter(isDecisive).flatMap(row => {
    const later = deciding.get(row.zoneId);
    return later && isLater(later, row) ? { row, later } : [];
  });
}

/** Only a sign seen on the street afterwards brings a removed zone back. */
export function removedIds(corrections: Correction[]): Set<string> {
  return new Set(
    [...decidingRows(corrections).values()]
      .filter(({ effect }) => effect === 'removed')
      .map(({ zoneId }) => zoneId)
  );
}

function correctionsOf(
  { id, overlaps = [] }: Kerb,
  all: Correction[]
): Correction[] {
  return all.flatMap(row => {
    if (row.zoneId === id) return [row];
    return overlaps.includes(row.zoneId)
      ? [{ ...row, effect: IN_DOUBT[row.effect] }]
      : [];
  });
}

/** Compared only as exactly as both are dated. */
function isLater({ date }: Sourced, than: Sourced): boolean {
  return (
    date !== null &&
    than.date !== null &&
    date.slice(0, than.date.length) > than.date
  );
}

function withCorrection(
  readings: Reading[],
  correction: Correction
): Reading[] {
  const { effect: kind, sign: text, source, date } = correction;
  if (kind === 'notice' || kind === 'removed') return readings;
  if (kind === 'maybe-removed')
    return [...readings, { kind, text: '', panels: [], source, date }];
  const reading = { kind, text, panels: parseSign(text).panels, source, date };
  if (kind !== 'replaced') return [...readings, reading];
  const [main, ...further] = readings;
  if (main.kind === 'replaced' && isLater(main, reading)) return readings;
  return [reading, ...further.filter(other => isLater(other, reading))];
}

/** The shortest that any reading allows. */
function maxStayOf(readings: Reading[]): number {
  const limits = readings.flatMap(({ kind, text }) =>
    kind === 'recorded' ? USUAL_STAY_MIN : (parseSign(text).maxStayMin ?? [])
  );
  return limits.length > 0 ? Math.min(...limits) : USUAL_STAY_MIN;
}

function correctedZone(kerb: Kerb, corrections: Correction[]): LoadingZone {
  const readings = corrections.reduce(withCorrection, [
    {
      kind: 'recorded',
      ...parseRecordedHours(kerb),
      source: PUBLISHER,
      date: kerb.date,
    },
  ]);
  const notices = corrections
    .filter(({ effect }) => effect === 'notice')
    .map(({ source, date }) => ({ source, date }));
  const { id, polygon, street, side, crossStreets, spaces } = kerb;
  return {
    id,
    polygon,
    hours: readings[0].text,
    maxStayMin: maxStayOf(readings),
    vehicleTypes: LOADING_VEHICLES,
    street,
    side,
    crossStreets,
    spaces,
    readings,
    notices,
    dataDate: kerb.date,
  };
}

/** Corrections apply in the order given, but none undoes a later-dated one. */
export function applyCorrections(
  kerbs: Kerb[],
  corrections: Correction[]
): LoadingZone[] {
  const removed = removedIds(corrections);
  return kerbs
    .filter(({ id }) => !removed.has(id))
    .map(kerb => correctedZone(kerb, correctionsOf(kerb, corrections)));
}
