// A driver's private notes, each on a zone or a door.
import { distanceMetres } from '../geo/distance';
import { isNumber, isText, shaped } from '../helpers/guards';
import type { PlaceRef } from '../model/places';

export const LONGEST_NOTE = 300;
/** A name can repeat across town, and a door can move a little between editions. */
const SAME_DOOR_METRES = 150;

export type NoteSubject = { zoneId: string; name: string } | PlaceRef;

export interface Note {
  subject: NoteSubject;
  text: string;
}

const isZone = shaped({ zoneId: isText, name: isText });
const isDoor = shaped({ name: isText, lat: isNumber, lon: isNumber });

export const isNote = shaped<Note>({
  subject: value => isZone(value) || isDoor(value),
  text: isText,
});

function isSameSubject(a: NoteSubject, b: NoteSubject): boolean {
  if ('zoneId' in a) return 'zoneId' in b && a.zoneId === b.zoneId;
  return (
    'lat' in b && a.name === b.name && distanceMetres(a, b) <= SAME_DOOR_METRES
  );
}

export function noteOn(
  notes: readonly Note[],
  subject: NoteSubject
): string | null {
  return notes.find(note => isSameSubject(note.subject, subject))?.text ?? null;
}

/** Blank text removes the note. */
export function withNote(
  notes: readonly Note[],
  subject: NoteSubject,
  typed: string
): Note[] {
  const text = typed.trim();
  const others = notes.filter(note => !isSameSubject(note.subject, subject));
  return text === '' ? others : [{ subject, text }, ...others];
}
