// Makes the zones that are served from the kerbs and the corrections.
import {
  LOADING_VEHICLES,
  USUAL_STAY_MIN,
  approachTo,
  isDecisive,
  isLater,
  lastWord,
  parseRecordedHours,
  withCorrections,
  type Correction,
  type Effect,
  type LoadingZone,
  type Reading,
} from '@sydney-transit/shared';
import { bundledStreets } from '../streets/bundledStreets';
import type { Kerb } from './formats';
import { occupants } from './matchKerbs';

const PUBLISHER = 'Transport for NSW';

/** What a correction is worth to a zone that only partly covers its kerb. */
const IN_DOUBT: Partial<Record<Effect, Effect>> = {
  removed: 'maybe-removed',
  replaced: 'maybe-replaced',
};

const lastWordOn = (id: string, all: Correction[]): Correction | null =>
  lastWord(all.filter(({ zoneId }) => zoneId === id));

/** Each of `rows` that gives way to a later-dated correction, with that one. */
export function outdatedRows(
  rows: Correction[],
  corrections: Correction[]
): { row: Correction; later: Correction }[] {
  return rows.filter(isDecisive).flatMap(row => {
    const later = lastWordOn(row.zoneId, corrections);
    return later && isLater(later, row) ? { row, later } : [];
  });
}

/** Only a sign seen on the street afterwards brings a removed zone back. */
export function removedIds(corrections: Correction[]): Set<string> {
  const ids = new Set(corrections.filter(isDecisive).map(row => row.zoneId));
  return new Set(
    [...ids].filter(id => lastWordOn(id, corrections)?.effect === 'removed')
  );
}

function correctionsOf(
  id: string,
  overlaps: string[],
  all: Correction[]
): Correction[] {
  return all.flatMap(row => {
    if (row.zoneId === id) return [row];
    return overlaps.includes(row.zoneId)
      ? [{ ...row, effect: IN_DOUBT[row.effect] ?? row.effect }]
      : [];
  });
}

function uncorrectedZone(kerb: Kerb, readings: Reading[]): LoadingZone {
  const { id, polygon, street, side, crossStreets, spaces } = kerb;
  return {
    id,
    polygon,
    hours: '',
    maxStayMin: USUAL_STAY_MIN,
    vehicleTypes: LOADING_VEHICLES,
    street,
    side,
    crossStreets,
    spaces,
    readings,
    notices: [],
    dataDate: kerb.date,
    approach: approachTo(bundledStreets(), kerb),
  };
}

/** Once the publisher lists a zone, a proposal for it can only doubt its hours. */
const onceRecorded = (row: Correction): Correction =>
  row.effect === 'proposed' ? { ...row, effect: 'maybe-replaced' } : row;

/** An added zone gives way, with its corrections, to the edition's on its kerb. */
export function applyCorrections(
  kerbs: Kerb[],
  added: Kerb[],
  corrections: Correction[]
): LoadingZone[] {
  const removed = removedIds(corrections);
  const standing = kerbs.filter(({ id }) => !removed.has(id));
  const unlisted = added.filter(({ id }) => !kerbs.some(k => k.id === id));
  const covering = occupants(unlisted, standing);

  const recorded = standing.flatMap(kerb => {
    const reading: Reading = {
      kind: 'recorded',
      ...parseRecordedHours(kerb),
      source: PUBLISHER,
      date: kerb.date,
    };
    const covered = unlisted.filter(other => covering.get(other) === kerb);
    const overlaps = [...(kerb.overlaps ?? []), ...covered.map(({ id }) => id)];
    const rows = correctionsOf(kerb.id, overlaps, corrections).map(
      onceRecorded
    );
    return withCorrections(uncorrectedZone(kerb, [reading]), rows) ?? [];
  });
  const unrecorded = unlisted
    .filter(kerb => !covering.has(kerb))
    .flatMap(kerb => {
      const rows = correctionsOf(kerb.id, [], corrections);
      return withCorrections(uncorrectedZone(kerb, []), rows) ?? [];
    });
  return [...recorded, ...unrecorded];
}
