// Finds where two streets meet anywhere in the state, from their addresses.
import type { Point } from '@sydney-transit/shared';
import { PROMINENCE, type Entry, type NewEntry } from './entry';
import { closestPair, grownBounds, pointBetween } from './geometry';
import type { Gazetteer } from './gazetteer';

/** Two streets with doors this close together are taken to meet. */
const FARTHEST_DOORS_METRES = 90;
const MOST_DOORS = 400;

export function cornerEntry(
  streets: string[],
  { lat, lon }: Point,
  { suburb, postcode }: Pick<NewEntry, 'suburb' | 'postcode'>
): NewEntry {
  return {
    kind: 'corner',
    name: streets.join(' & '),
    suburb,
    postcode,
    about: '',
    prominence: PROMINENCE.corner,
    lat,
    lon,
  };
}

export function cornerOfStreets(
  a: Entry,
  b: Entry,
  gazetteer: Gazetteer
): NewEntry | null {
  if (a.name === b.name) return null;
  const doorsOf = (street: Entry, other: Entry): Point[] =>
    gazetteer
      .addressesWithin(street, grownBounds(other, FARTHEST_DOORS_METRES))
      .slice(0, MOST_DOORS);
  const doors = doorsOf(a, b);
  const pair = doors.length > 0 && closestPair(doors, doorsOf(b, a));
  return pair && pair.metres <= FARTHEST_DOORS_METRES
    ? cornerEntry(
        [a.name, b.name],
        pointBetween(pair.a, pair.b),
        a.suburb ? a : b
      )
    : null;
}
