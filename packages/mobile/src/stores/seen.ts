// What the driver has found at the kerb: a full zone, a sign, or something to note.
import {
  FULL_FOR,
  sightingDate,
  withNote,
  type NoteSubject,
  type Sighting,
} from '@sydney-transit/shared';
import { now } from './clock';
import { updateStored } from './stored';

/** Returns the function that undoes it. */
export function markFull(zoneId: string): () => void {
  const mark = { zoneId, until: now() + FULL_FOR };
  updateStored('fullZones', marks => [
    ...marks.filter(({ until }) => until > now()),
    mark,
  ]);
  return () => unmarkFull(zoneId);
}

export function unmarkFull(zoneId: string): void {
  updateStored('fullZones', marks =>
    marks.filter(mark => mark.zoneId !== zoneId)
  );
}

/** A sighting made today. With no sign, the zone is gone. */
export function sightingOf(zoneId: string, sign: string | null): Sighting {
  return {
    zoneId,
    effect: sign === null ? 'removed' : 'replaced',
    sign: sign ?? '',
    date: sightingDate(now()),
    source: 'Seen by a driver',
  };
}

/** Returns the function that undoes it. */
export function saveSighting(sighting: Sighting): () => void {
  updateStored('sightings', sightings => [...sightings, sighting]);
  return () => forgetSighting(sighting);
}

export function forgetSighting(sighting: Sighting): void {
  updateStored('sightings', sightings =>
    sightings.filter(other => other !== sighting)
  );
}

export function saveNote(subject: NoteSubject, text: string): void {
  updateStored('notes', notes => withNote(notes, subject, text));
}
