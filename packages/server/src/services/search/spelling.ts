// How well a typed word fits a word of a name, forgiving typos.
import { synonymsOf, typedFormsOf } from '@sydney-transit/shared';

export interface TypedWord {
  text: string;
  /** The word and every other way to write it. */
  forms: string[];
  key: string;
  /** As `editsAllowed`. */
  edits: number;
  /** The last word, which may still be being typed. */
  isUnfinished: boolean;
}

export const FIT = {
  exact: 1,
  spacedOtherwise: 0.92,
  beingTyped: 0.88,
  alias: 0.85,
  shortened: 0.72,
  /** By the number of edits between the normalised keys. */
  typo: [0.78, 0.64, 0.54],
  typoBeingTyped: 0.5,
};

/** An unfinished word shorter than this resembles too many others. */
const SHORTEST_CORRECTED_START = 5;

/** Without doubled letters, so "woolloomooloo" and "wooloomoloo" share one. */
export function normalisedKey(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** One in a word of four letters, two from eight. Below 0 it must be as typed. */
export function editsAllowed(word: string): number {
  const { length } = normalisedKey(word);
  const isFixed =
    length < 3 || typedFormsOf(word).length > 1 || /[^a-z]/.test(word);
  return isFixed ? -1 : Math.min(2, Math.min(word.length, length + 1) >> 2);
}

export const mayBeMistypedStart = (typed: TypedWord): boolean =>
  typed.isUnfinished && typed.text.length >= SHORTEST_CORRECTED_START;

/** An edit is a letter added, lost or changed, or two swapped. */
function isWithinEdits(
  typed: string,
  word: string,
  edits: number,
  asStart: boolean
): boolean {
  function from(i: number, j: number, left: number): boolean {
    for (; i < typed.length && typed[i] === word[j]; j++) i++;
    if (i >= typed.length) return asStart || word.length - j <= left;
    if (left === 0) return false;
    const isSwap = typed[i] === word[j + 1] && typed[i + 1] === word[j];
    return (
      (isSwap && from(i + 2, j + 2, left - 1)) ||
      from(i + 1, j + 1, left - 1) ||
      from(i + 1, j, left - 1) ||
      from(i, j + 1, left - 1)
    );
  }
  return from(0, 0, edits);
}

export function typoFit(typed: TypedWord, key: string): number {
  const hasSameInitial = typed.key[0] === key[0];
  const most = Math.min(typed.edits, hasSameInitial ? 2 : 1);
  for (
    let edits = Math.abs(typed.key.length - key.length);
    edits <= most;
    edits++
  )
    if (isWithinEdits(typed.key, key, edits, false)) return FIT.typo[edits];
  const mayStart = most > 0 && hasSameInitial && mayBeMistypedStart(typed);
  return mayStart && isWithinEdits(typed.key, key, 1, true)
    ? FIT.typoBeingTyped
    : 0;
}

export function fitOf(typed: TypedWord, word: string): number {
  const { text, forms, isUnfinished } = typed;
  if (forms.includes(word)) return FIT.exact;
  if (isUnfinished && synonymsOf(word).some(form => form.startsWith(text)))
    return FIT.beingTyped;
  if (word.startsWith(text) && /\D{3}/.test(text)) return FIT.shortened;
  return typed.edits < 0 ? 0 : typoFit(typed, normalisedKey(word));
}
