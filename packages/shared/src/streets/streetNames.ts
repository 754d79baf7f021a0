// Street names as drivers shorten them, and as they are compared.
import { oncePer } from '../helpers/oncePer';
import { type StreetGraph } from './graph';

const SHORT_FORMS = new Map([
  ['street', 'St'],
  ['road', 'Rd'],
  ['avenue', 'Ave'],
  ['place', 'Pl'],
  ['lane', 'Ln'],
  ['drive', 'Dr'],
  ['circuit', 'Cct'],
  ['crescent', 'Cres'],
  ['boulevard', 'Blvd'],
  ['parade', 'Pde'],
  ['terrace', 'Tce'],
]);

/** "Essex St" for "Essex Street". */
export function shortStreetName(name: string): string {
  return name.replace(
    / ([a-z]+)/gi,
    (_, word: string) => ` ${SHORT_FORMS.get(word.toLowerCase()) ?? word}`
  );
}

/** Whole words between spaces, so that one key can be sought within another. */
export function streetKey(text: string): string {
  const words = shortStreetName(text).toLowerCase().replace(/['’]/g, '');
  return ` ${words.replace(/[^a-z\d]+/g, ' ').trim()} `;
}

/** By the index of a name. */
export const streetKeysOf = oncePer(({ names }: StreetGraph) =>
  names.map(streetKey)
);
