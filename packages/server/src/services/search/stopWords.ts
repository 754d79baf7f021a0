// Matches typed words to the words of stop names, forgiving slips and spacing.
import { synonymsOf, wordsOf } from './words';

/** The words of names that one typed word fits. */
export interface WordFits {
  words: number[];
  /** For every word, how well: from 0 for not at all to 1 for perfectly. */
  byWord: Float64Array;
}

const MAX_TYPED_WORDS = 10;
const MAX_WORD_LENGTH = 40;
const PREFIX_FIT = 0.85;
const FIT_LOST_PER_SLIP = 0.3;

/** The position of the first word that does not sort before `text`. */
function firstFrom(words: string[], text: string): number {
  let [low, high] = [0, words.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (words[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

const isWord = (words: string[], text: string): boolean =>
  words[firstFrom(words, text)] === text;

const startsAWord = (words: string[], text: string): boolean =>
  words[firstFrom(words, text)]?.startsWith(text) ?? false;

/** Whether so many slips explain the rest of `typed` as the start of `word`. */
function isWithin(
  typed: string,
  word: string,
  slips: number,
  i = 0,
  j = 0
): boolean {
  for (; i < typed.length && typed[i] === word[j]; j++) i++;
  if (i === typed.length) return true;
  if (slips === 0) return false;
  const isSwap = typed[i] === word[j + 1] && typed[i + 1] === word[j];
  return (
    (isSwap && isWithin(typed, word, slips - 1, i + 2, j + 2)) ||
    isWithin(typed, word, slips - 1, i + 1, j + 1) ||
    isWithin(typed, word, slips - 1, i + 1, j) ||
    isWithin(typed, word, slips - 1, i, j + 1)
  );
}

/** One bit for each letter that occurs. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let i = 0; i < word.length; i++) letters |= 1 << word.charCodeAt(i);
  return letters;
}

const lettersByList = new WeakMap<string[], Int32Array>();

/** Each typed letter that a word lacks costs a slip, which rules most words out. */
function wordsWithin(words: string[], typed: string, slips: number): number[] {
  const letters = lettersByList.get(words) ?? Int32Array.from(words, lettersOf);
  lettersByList.set(words, letters);
  const wanted = lettersOf(typed);
  const found: number[] = [];
  for (let i = 0; i < letters.length; i++) {
    let lacking = wanted & ~letters[i];
    for (let slip = 0; slip < slips; slip++) lacking &= lacking - 1;
    if (lacking === 0 && isWithin(typed, words[i], slips)) found.push(i);
  }
  return found;
}

/** A word of four letters may have a slip; of eight, two. */
export function slipsAllowedIn(typed: string): number {
  return /\d/.test(typed) ? 0 : Math.min(2, typed.length >> 2);
}

export function fitsOf(
  words: string[],
  typed: string,
  forgiving: boolean
): WordFits {
  const fits: WordFits = { words: [], byWord: new Float64Array(words.length) };
  const note = (word: number, fit: number): void => {
    if (fits.byWord[word] === 0) fits.words.push(word);
    fits.byWord[word] = fit;
  };
  for (let slips = forgiving ? slipsAllowedIn(typed) : 0; slips > 0; slips--) {
    for (const i of wordsWithin(words, typed, slips)) {
      const isWhole = words[i].length <= typed.length + slips;
      note(i, (isWhole ? 1 : PREFIX_FIT) - slips * FIT_LOST_PER_SLIP);
    }
  }
  for (let i = firstFrom(words, typed); words[i]?.startsWith(typed); i++) {
    note(i, words[i] === typed ? 1 : PREFIX_FIT);
  }
  for (const form of synonymsOf(typed)) {
    if (isWord(words, form)) note(firstFrom(words, form), 1);
  }
  return fits;
}

/** Ways to read `text` as up to `parts` words, the last perhaps unfinished. */
function splitsOf(words: string[], text: string, parts: number): string[][] {
  const splits = startsAWord(words, text) ? [[text]] : [];
  for (let cut = text.length - 1; parts > 1 && cut >= 2; cut--) {
    const head = text.slice(0, cut);
    if (!isWord(words, head)) continue;
    for (const rest of splitsOf(words, text.slice(cut), parts - 1))
      splits.push([head, ...rest]);
  }
  return splits;
}

export function typedWords(query: string): string[] {
  return wordsOf(query)
    .slice(0, MAX_TYPED_WORDS)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
}

/** Other ways to read the words, had a space been missed out or added. */
export function respacingsOf(words: string[], typed: string[]): string[][] {
  const readings: string[][] = [];
  const replace = (at: number, count: number, parts: string[]): number =>
    readings.push([
      ...typed.slice(0, at),
      ...parts,
      ...typed.slice(at + count),
    ]);
  typed.forEach((word, i) => {
    if (!isWord(words, word) && !/^\d+$/.test(word)) {
      for (const parts of splitsOf(words, word, 3).slice(0, 4))
        if (parts.length > 1) replace(i, 1, parts);
    }
    const joined = word + typed[i + 1];
    if (i + 1 < typed.length && startsAWord(words, joined))
      replace(i, 2, [joined]);
  });
  return readings;
}
