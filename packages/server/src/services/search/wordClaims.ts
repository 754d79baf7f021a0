// Matches typed words to the words of a name, each word at most once.
import type { Term } from './query';
import { SHORTEST_CORRECTED_START, skeletonOf } from './spelling';
import { synonymsOf } from './words';

/** How well a typed word fits, by the way in which it does. */
export const FIT = {
  exact: 1,
  spacedOtherwise: 0.92,
  beingTyped: 0.88,
  alias: 0.85,
  shortened: 0.72,
  typo: 0.7,
  typoBeingTyped: 0.55,
};

function fitOf(term: Term, word: string): number {
  const { text, slips } = term;
  if (term.synonyms.includes(word)) return FIT.exact;
  if (term.isLast && synonymsOf(word).some(form => form.startsWith(text)))
    return FIT.beingTyped;
  if (word.startsWith(text) && /\D{3}/.test(text)) return FIT.shortened;
  if (slips.size === 0) return 0;
  const skeleton = skeletonOf(word);
  if (slips.has(skeleton)) return FIT.typo;
  if (!term.isLast || text.length < SHORTEST_CORRECTED_START) return 0;
  const lengths = [text.length - 1, text.length, text.length + 1];
  return lengths.some(length => slips.has(skeleton.slice(0, length)))
    ? FIT.typoBeingTyped
    : 0;
}

/** Hands out each word to one term, and records how much of it was typed. */
export class WordClaims {
  readonly typedShare: number[];

  constructor(private readonly words: string[]) {
    this.typedShare = words.map(() => 0);
  }

  /** Takes the free word, or run of two, that fits best and better than `floor`. */
  claim(term: Term, floor = 0): number {
    let best = { fit: floor, at: -1, count: 0 };
    this.words.forEach((word, at) => {
      if (this.typedShare[at] > 0) return;
      const fit = fitOf(term, word);
      if (fit > best.fit) best = { fit, at, count: 1 };
      if (best.fit < FIT.spacedOtherwise && this.runsOn(term, at))
        best = { fit: FIT.spacedOtherwise, at, count: 2 };
    });
    if (best.at < 0) return 0;
    const share =
      best.fit === FIT.beingTyped || best.fit === FIT.shortened ? 0.6 : 1;
    this.typedShare.fill(share, best.at, best.at + best.count);
    return best.fit;
  }

  /** Takes a word that was typed as two. */
  claimJoined(term: Term, next: Term | undefined): boolean {
    const at = next ? this.words.indexOf(term.text + next.text) : -1;
    if (at >= 0) this.typedShare[at] = 1;
    return at >= 0;
  }

  bestFit(term: Term): number {
    return Math.max(0, ...this.words.map(word => fitOf(term, word)));
  }

  private runsOn({ text }: Term, at: number): boolean {
    const word = this.words[at];
    if (this.typedShare[at + 1] !== 0) return false;
    if (text.length <= word.length || !text.startsWith(word)) return false;
    const tail = text.slice(word.length);
    return synonymsOf(this.words[at + 1]).some(form => form.startsWith(tail));
  }
}
