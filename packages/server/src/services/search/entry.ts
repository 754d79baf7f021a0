// A named thing in the gazetteer, and how well known each sort of thing is.
import {
  JOINING_WORDS,
  wordsOf,
  type Bounds,
  type Place,
  type PlaceKind,
  type Point,
} from '@sydney-transit/shared';

/** A street has one entry for each suburb; its addresses hang from that. */
export interface NewEntry extends Point {
  kind: PlaceKind | 'line';
  name: string;
  suburb: string;
  postcode: string;
  /** A landmark's type or street address. */
  about: string;
  /** From 0 to 1. */
  prominence: number;
}

export interface Entry extends NewEntry, Bounds {
  id: number;
}

export const PROMINENCE = { building: 0.35, tenant: 0.2, corner: 0.2 };

const LANDMARK_PROMINENCE: [RegExp, number][] = [
  [/airport|tourist attraction/i, 0.85],
  [
    /railway station|university|general hospital|beach|shopping|urban place/i,
    0.65,
  ],
  [/museum|gallery|theatre|showground|racecourse|stadium|tower/i, 0.55],
  [/community facility|historic|library|monument|interchange|wharf/i, 0.4],
];

export function landmarkProminence(type: string): number {
  return LANDMARK_PROMINENCE.find(([types]) => types.test(type))?.[1] ?? 0.25;
}

export function suburbProminence(addressCount: number): number {
  return Math.min(0.9, 0.45 + 0.1 * Math.log10(Math.max(1, addressCount)));
}

export function streetProminence(addressCount: number): number {
  return 0.2 + 0.1 * Math.log10(Math.max(1, addressCount));
}

/** A word that stands for the whole name: "qvb", or a suburb's postcode. */
export function aliasOf({ kind, name, postcode }: NewEntry): string {
  if (kind === 'suburb') return postcode;
  if (kind !== 'landmark' && !name.startsWith('University of')) return '';
  const words = wordsOf(name.replace(/ \S+ campus$|,.*/i, '')).filter(
    word => !JOINING_WORDS.has(word)
  );
  return words.length < 3 ? '' : words.map(word => word[0]).join('');
}

/** Words that narrow a search but don't name the entry. */
export function contextWordsOf({
  suburb,
  postcode,
  about,
}: NewEntry): string[] {
  return wordsOf(`${suburb} ${postcode} ${about}`);
}

function areaOf({ kind, suburb, postcode }: NewEntry): string {
  const area = kind === 'suburb' ? 'Suburb' : suburb;
  return area && `${area} ${postcode}`.trim();
}

export function placeOf(entry: NewEntry): Place {
  const { kind, name, about, lat, lon } = entry;
  const detail = [about, areaOf(entry)].filter(Boolean).join(', ');
  return {
    kind: kind as PlaceKind,
    name,
    lat,
    lon,
    ...(detail && { detail }),
  };
}

export function addressPlace(label: string, street: Entry, at: Point): Place {
  return {
    ...placeOf(street),
    kind: 'address',
    name: `${label} ${street.name}`,
    lat: at.lat,
    lon: at.lon,
  };
}
