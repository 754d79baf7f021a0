// Matches typed text to the user's own places, which works with no signal.
import type { Place } from '../model/places';
import {
  isStreetType,
  JOINING_WORDS,
  nameKey,
  synonymsOf,
  wordsOf,
} from '../helpers/words';

const ADDRESS = /(?:^|, )(\d+[a-z]?)(?:-(\d+[a-z]?))? ([^,]+)/i;

/** Each typed word begins a word of the place. "32 Pitt" is not 320 Pitt Street. */
export function isBeingTyped(
  { name, detail = '' }: Place,
  text: string
): boolean {
  const words = wordsOf(`${name} ${detail}`).flatMap(synonymsOf);
  const typed = wordsOf(text);
  return typed.every(start =>
    /^\d/.test(start) && typed.length > 1
      ? words.includes(start)
      : words.some(word => word.startsWith(start))
  );
}

const keyOf = (text: string): string =>
  wordsOf(text)
    .filter(word => !JOINING_WORDS.has(word) && word !== 'sydney')
    .map(nameKey)
    .join(' ');

function hasAddress(docket: string, address: string): boolean {
  const [, first, last = first, street] = ADDRESS.exec(address) ?? [];
  if (!street) return false;
  const [low, high] = [parseInt(first), parseInt(last)];
  const written = new RegExp(`(\\d+[a-z]?) ${keyOf(street)}\\b`, 'g');
  return [...keyOf(docket).matchAll(written)].some(([, label]) => {
    const number = Number(label);
    const isInRange =
      number >= low && number <= high && (number - low) % 2 === 0;
    return isInRange || label === first.toLowerCase();
  });
}

/** The docket has the place's address, or its name and no other address. */
export function isOnDocket(place: Place, docket: string): boolean {
  const { kind, name, detail = '' } = place;
  if (hasAddress(docket, name) || hasAddress(docket, detail)) return true;
  const words = wordsOf(docket);
  const namesStreet = words.some(
    (word, index) =>
      index > 1 && isStreetType(word) && /^\d/.test(words[index - 2])
  );
  const key = keyOf(name);
  return (
    kind === 'landmark' &&
    key !== '' &&
    !namesStreet &&
    ` ${keyOf(docket)} `.includes(` ${key} `)
  );
}
