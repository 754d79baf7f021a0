// Matches terms to the words of a name, each word at most once.
import { isStreetType, synonymsOf } from '@sydney-transit/shared';
import type { NewEntry } from './entry';
import { FIT, fitOf } from './spelling';
import type { Term } from './terms';

const SHARE_OF_SHORTENED = 0.6;

export class WordClaims {
  /** How much of each word has been typed, from 0 to 1. */
  readonly typedShare: number[];
  isInOrder = true;
  private last = -1;

  constructor(
    private readonly words: string[],
    private readonly kind?: NewEntry['kind']
  ) {
    this.typedShare = words.map(() => 0);
  }

  /** Takes the free word, or run of two, that fits best and better than `floor`. */
  claim(term: Term, floor = 0): number {
    // A street type belongs to the word before it: "York St" is not York Lane.
    const isType = this.last >= 0 && isStreetType(term.text);
    let best = { fit: floor, at: -1, count: 0 };
    this.words.forEach((word, at) => {
      if (this.typedShare[at] > 0) return;
      if (this.kind === 'street' && at < this.last) return;
      if (this.kind === 'corner' && isType && at !== this.last + 1) return;
      const fit = fitOf(term, word);
      if (fit > best.fit) best = { fit, at, count: 1 };
      if (best.fit < FIT.spacedOtherwise && this.runsOn(term, at))
        best = { fit: FIT.spacedOtherwise, at, count: 2 };
    });
    if (best.at < 0) return 0;
    this.isInOrder &&= best.at > this.last || term.isOptional;
    this.last = best.at + best.count - 1;
    const isShort = best.fit === FIT.beingTyped || best.fit === FIT.shortened;
    const share = isShort ? SHARE_OF_SHORTENED : 1;
    this.typedShare.fill(share, best.at, best.at + best.count);
    return best.fit;
  }

  /** Takes a word that was typed as two. */
  claimJoined(term: Term, next: Term | undefined): boolean {
    const at = next ? this.words.indexOf(term.text + next.text) : -1;
    if (at >= 0) this.typedShare[at] = 1;
    return at >= 0;
  }

  has(word: string): boolean {
    return this.words.includes(word);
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
