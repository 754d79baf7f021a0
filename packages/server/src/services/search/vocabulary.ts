// The words of one gazetteer, in memory, for correcting typos.
import {
  FIT,
  mayBeMistypedStart,
  normalisedKey,
  typoFit,
  type TypedWord,
} from './spelling';

export const MOST_ALTERNATIVES = 24;

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

interface Key {
  key: string;
  letters: number;
  /** Those with this normalised key. */
  words: string[];
}

/** One bit for each letter that occurs. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let i = 0; i < word.length; i++) letters |= 1 << word.charCodeAt(i);
  return letters;
}

function hasAtMostBits(bits: number, most: number): boolean {
  for (let cleared = 0; cleared < most; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** The key with its first letter lost, swapped, changed or preceded. */
function withOtherInitial(key: string): string[] {
  const rest = key.slice(1);
  return [
    rest,
    key[1] + key[0] + key.slice(2),
    ...ALPHABET.flatMap(letter => [letter + rest, letter + key]),
  ].filter(other => other[0] !== key[0]);
}

export class Vocabulary {
  private readonly keys = new Map<string, Key>();
  private readonly byInitial = new Map<string, Key[]>();

  /** Commonest first, each with its normalised key. */
  constructor(words: { word: string; key: string }[]) {
    for (const { word, key } of words) {
      if (!this.byInitial.has(key[0])) this.byInitial.set(key[0], []);
      if (!this.keys.has(key)) {
        const added = { key, letters: lettersOf(key), words: [] };
        this.keys.set(key, added);
        this.byInitial.get(key[0])?.push(added);
      }
      this.keys.get(key)?.words.push(word);
    }
  }

  has(word: string): boolean {
    return this.keys.get(normalisedKey(word))?.words.includes(word) ?? false;
  }

  /** The words that this may be a typo for, likeliest first. */
  correctionsOf(typed: TypedWord): string[] {
    const { edits } = typed;
    if (edits < 0) return [];
    const wanted = lettersOf(typed.key);
    const mayRunOn = mayBeMistypedStart(typed);
    // Each letter that only one of the two has costs an edit, which rules out most.
    const mayFit = ({ letters }: Key): boolean =>
      hasAtMostBits(wanted & ~letters, edits) &&
      (hasAtMostBits(letters & ~wanted, edits) ||
        (mayRunOn && hasAtMostBits(wanted & ~letters, 1)));
    const found = [
      ...(this.byInitial.get(typed.key[0]) ?? []).filter(mayFit),
      ...withOtherInitial(typed.key).flatMap(key => this.keys.get(key) ?? []),
    ].map(({ key, words }) => ({ words, fit: typoFit(typed, key) }));
    // A word that fits much worse than the best correction will not rank.
    const best = found.reduce((most, { fit }) => Math.max(most, fit), 0);
    return found
      .filter(({ fit }) => fit > 0 && fit >= Math.min(best, FIT.typo[1]))
      .sort((a, b) => b.fit - a.fit)
      .flatMap(({ words }) => words)
      .slice(0, MOST_ALTERNATIVES);
  }
}
