// Fetches the few entries that some terms might mean, for ranking to judge.
import { boundedCache, type Point } from '@sydney-transit/shared';
import type { Entry } from './entry';
import type { Gazetteer } from './gazetteer';
import { INDEXED_PREFIX_LENGTH } from './schema';
import type { Term } from './terms';
import { kindTag, squaresAround } from './wordIndex';

export interface Scope {
  kind?: Entry['kind'];
  /** Later terms may be about something else. This many, at least, are not. */
  leading?: number;
  /** Forgives no typos. */
  isStrict?: boolean;
  limit?: number;
}

const HITS_PER_LOOKUP = 25;
const MOST_LEADING_TERMS = 6;
const MOST_TYPOS = 3;
const MOST_TERMS = 100;
const LONGEST_INITIALS = 5;

const quoted = (word: string): string => `"${word}"`;
const anyOf = (parts: string[]): string =>
  `(${[...new Set(parts)].join(' OR ')})`;

/** One search's look-ups in one gazetteer. */
export class Candidates {
  /** Each term as FTS5 alternatives. Words hold only letters and digits. */
  private readonly typed = boundedCache<Term, string[]>(MOST_TERMS);
  private readonly corrections = boundedCache<Term, string[]>(MOST_TERMS);
  /** Conditions for everywhere, for the region and for the neighbourhood. */
  private readonly areas: string[][];

  constructor(
    readonly gazetteer: Gazetteer,
    near: Point
  ) {
    const squares = squaresAround(near).map(tags => [anyOf(tags.map(quoted))]);
    this.areas = [[], ...squares.reverse()];
  }

  find(terms: Term[], scope: Scope): Entry[] {
    const { leading, limit = HITS_PER_LOOKUP } = scope;
    let typosLeft = scope.isStrict ? 0 : MOST_TYPOS;
    const isKnown = (term: Term): boolean =>
      this.asTyped(term).length > 0 ||
      (typosLeft-- > 0 && this.corrected(term).length > 0);
    const needed = terms.filter((term, at) => at === 0 || !term.isOptional);
    const unknownAt = needed.findIndex(term => !isKnown(term));
    if (unknownAt === 0 || (unknownAt > 0 && !leading)) return [];

    let length = unknownAt < 0 ? needed.length : unknownAt;
    if (leading) length = Math.min(length, MOST_LEADING_TERMS);
    const hits = this.lookUp(needed.slice(0, length), scope);
    if (hits.length >= limit && needed.length < terms.length && unknownAt < 0)
      hits.push(
        ...this.lookUp(
          terms.filter(
            term => needed.includes(term) || this.asTyped(term).length > 0
          ),
          scope
        )
      );
    while (leading && --length > 0)
      if (hits.length === 0 || length === leading)
        hits.push(...this.lookUp(needed.slice(0, length), scope));
    return [...new Map(hits.map(hit => [hit.id, hit])).values()];
  }

  private lookUp(terms: Term[], scope: Scope): Entry[] {
    const { kind, leading, isStrict, limit = HITS_PER_LOOKUP } = scope;
    const hitsFor = (parts: string[], areas: string[][]): Entry[] => {
      const hits: Entry[] = [];
      // The best known in each area in turn, until one gives all that it has.
      for (const area of areas) {
        const tags = kind ? [quoted(kindTag(kind)), ...area] : area;
        const expression = `name:${[...parts, ...tags].join(' AND ')}`;
        const found = this.gazetteer.matching(expression, limit);
        hits.push(...found);
        if (found.length < limit) break;
      }
      return hits;
    };
    const asTyped = terms.map(term => anyOf(this.asTyped(term)));
    const hits = asTyped.includes('()') ? [] : hitsFor(asTyped, this.areas);
    if (isStrict || (hits.length > 0 && terms.length > 1)) return hits;

    const corrected = terms.map(term => anyOf(this.corrected(term)));
    // Beside a word found as typed, only a typo for something close by could rank.
    const areas = hits.length === 0 ? this.areas : this.areas.slice(-1);
    if (corrected.join() !== asTyped.join())
      hits.push(...hitsFor(corrected, areas));
    if (hits.length > 0 || terms.length === 1 || kind || leading) return hits;
    // The suburb may have come first: "parramatta westfield".
    return hitsFor([anyOf(corrected.slice(1)), ...corrected], this.areas);
  }

  private asTyped(term: Term): string[] {
    const { text, forms, isUnfinished } = term;
    return this.typed(term, () => [
      ...this.known(forms),
      // Initials such as "unsw" are indexed, but not in the vocabulary.
      ...(text.length <= LONGEST_INITIALS ? [quoted(text)] : []),
      ...(isUnfinished ? this.beginningWith(text) : []),
    ]);
  }

  private corrected(term: Term): string[] {
    const { text, forms, joins, isUnfinished } = term;
    const mayBeShort =
      !isUnfinished && forms.length === 1 && /^\D{3}/.test(text);
    const vocabulary = this.gazetteer.vocabulary();
    return this.corrections(term, () => [
      ...this.asTyped(term),
      ...(mayBeShort ? this.beginningWith(text) : []),
      ...this.known(joins),
      ...vocabulary.correctionsOf(term).map(quoted),
      ...(vocabulary.has(text) ? [] : this.splitsOf(text)),
    ]);
  }

  private known(words: string[]): string[] {
    return words
      .filter(word => this.gazetteer.vocabulary().has(word))
      .map(quoted);
  }

  private beginningWith(start: string): string[] {
    return start.length <= INDEXED_PREFIX_LENGTH
      ? [`${quoted(start)}*`]
      : this.gazetteer.wordsStarting(start).map(quoted);
  }

  /** "townhall" as "town" and "hall". */
  private splitsOf(text: string): string[] {
    return Array.from(text.slice(2), (_, at) => at + 2).flatMap(cut => {
      const [head] = this.known([text.slice(0, cut)]);
      const tails = head ? this.beginningWith(text.slice(cut)) : [];
      return tails.length > 0 ? `(${head} AND ${anyOf(tails)})` : [];
    });
  }
}
