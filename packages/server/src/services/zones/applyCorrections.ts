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

/** Only a sign seen on the street afterwards brings a removed zone back. */
export function removedIds(corrections: Correction[]): Set<string> {
  const removed = new Set<string>();
  for (const { zoneId, effect } of corrections) {
    if (effect === 'removed') removed.add(zoneId);
    if (effect === 'replaced') removed.delete(zoneId);
  }
  return removed;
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

function correctedZone(kerb: Kerb, corrections: Correction[]): LoadingZone {
  let readings: Reading[] = [
    {
      kind: 'recorded',
      ...parseRecordedHours(kerb),
      source: PUBLISHER,
      date: kerb.date,
    },
  ];
  let limits: (number | null)[] = [USUAL_STAY_MIN];
  const notices: Sourced[] = [];
  for (const { effect, sign, source, date } of corrections) {
    if (effect === 'notice') notices.push({ source, date });
    else if (effect === 'maybe-removed')
      readings.push({ kind: effect, text: '', panels: [], source, date });
    else if (effect !== 'removed') {
      if (effect === 'replaced') [readings, limits] = [[], []];
      const { panels, maxStayMin } = parseSign(sign);
      readings.push({ kind: effect, text: sign, panels, source, date });
      limits.push(maxStayMin);
    }
  }
  const stated = limits.filter(limit => limit !== null);
  const { id, polygon, street, side, crossStreets, spaces } = kerb;
  return {
    id,
    polygon,
    hours: readings[0].text,
    maxStayMin: stated.length > 0 ? Math.min(...stated) : USUAL_STAY_MIN,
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

/** Corrections apply in the order given. */
export function applyCorrections(
  kerbs: Kerb[],
  corrections: Correction[]
): LoadingZone[] {
  const removed = removedIds(corrections);
  return kerbs
    .filter(({ id }) => !removed.has(id))
    .map(kerb => correctedZone(kerb, correctionsOf(kerb, corrections)));
}
