// The words of one gazetteer, in memory, for correcting typos.
import {
  editsAllowed,
  mayBeMistypedStart,
  typoFit,
  type TypedWord,
} from './spelling';

export const MOST_ALTERNATIVES = 24;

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

export class Vocabulary {
  private readonly known: Set<string>;
  private readonly letters: Int32Array;

  /** Commonest first, each with its normalised key. */
  constructor(private readonly words: { word: string; key: string }[]) {
    this.known = new Set(words.map(({ word }) => word));
    this.letters = Int32Array.from(words, ({ key }) => lettersOf(key));
  }

  has(word: string): boolean {
    return this.known.has(word);
  }

  /** The words that this may be a typo for, likeliest first. */
  correctionsOf(typed: TypedWord): string[] {
    const edits = editsAllowed(typed);
    if (edits < 0) return [];
    const { letters, words } = this;
    const wanted = lettersOf(typed.key);
    const mayRunOn = mayBeMistypedStart(typed);
    const found: { word: string; fit: number }[] = [];
    // Each letter that only one of the two has costs an edit, which rules out most.
    for (let i = 0; i < letters.length; i++) {
      const lacking = wanted & ~letters[i];
      if (!hasAtMostBits(lacking, edits)) continue;
      const isClose =
        hasAtMostBits(letters[i] & ~wanted, edits) ||
        (mayRunOn && hasAtMostBits(lacking, 1));
      const fit = isClose ? typoFit(typed, words[i].key) : 0;
      if (fit > 0) found.push({ word: words[i].word, fit });
    }
    return found
      .sort((a, b) => b.fit - a.fit)
      .slice(0, MOST_ALTERNATIVES)
      .map(({ word }) => word);
  }
}
