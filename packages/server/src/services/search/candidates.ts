// Fetches the few entries that some terms might mean, for ranking to judge.
import type { Point } from '@sydney-transit/shared';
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

/** One term as FTS5 alternatives. Words hold only letters and digits. */
interface Spellings {
  asTyped: string[];
  corrected: string[];
}

const HITS_PER_LOOKUP = 25;
const MOST_LEADING_TERMS = 6;
const LONGEST_INITIALS = 5;

const quoted = (word: string): string => `"${word}"`;
const anyOf = (parts: string[]): string =>
  `(${[...new Set(parts)].join(' OR ')})`;

/** One search's look-ups in one gazetteer. */
export class Candidates {
  private readonly spellings = new Map<Term, Spellings>();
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
    const isKnown = (term: Term): boolean =>
      scope.isStrict
        ? this.asTyped(term).length > 0
        : this.spellingsOf(term).corrected.length > 0;
    const needed = terms.filter((term, at) => at === 0 || !term.isOptional);
    const unknownAt = needed.findIndex(term => !isKnown(term));
    if (unknownAt === 0 || (unknownAt > 0 && !leading)) return [];

    let length = unknownAt < 0 ? needed.length : unknownAt;
    if (leading) length = Math.min(length, MOST_LEADING_TERMS);
    const hits = this.lookUp(needed.slice(0, length), scope);
    if (hits.length >= limit && needed.length < terms.length && unknownAt < 0)
      hits.push(...this.lookUp(terms.filter(isKnown), scope));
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
    if (isStrict) return hits;

    const corrected = terms.map(term =>
      anyOf(this.spellingsOf(term).corrected)
    );
    // Among many exact hits, only a typo for something close by could rank.
    const areas = hits.length < limit ? this.areas : this.areas.slice(-1);
    if (corrected.join() !== asTyped.join())
      hits.push(...hitsFor(corrected, areas));
    if (hits.length > 0 || terms.length === 1 || kind || leading) return hits;
    // The suburb may have come first: "parramatta westfield".
    return hitsFor([anyOf(corrected.slice(1)), ...corrected], this.areas);
  }

  private asTyped(term: Term): string[] {
    return (
      this.spellings.get(term)?.asTyped ?? [
        ...this.known(term.forms),
        // Initials such as "unsw" are indexed, but not in the vocabulary.
        ...(term.text.length <= LONGEST_INITIALS ? [quoted(term.text)] : []),
        ...(term.isUnfinished ? this.beginningWith(term.text) : []),
      ]
    );
  }

  private spellingsOf(term: Term): Spellings {
    let spellings = this.spellings.get(term);
    if (!spellings) {
      const { text, forms, joins } = term;
      const asTyped = this.asTyped(term);
      const mayBeShort = forms.length === 1 && /^\D{3}/.test(text);
      const corrected = [
        ...asTyped,
        ...(mayBeShort && !term.isUnfinished ? this.beginningWith(text) : []),
        ...this.known(joins),
        ...this.gazetteer.vocabulary().correctionsOf(term).map(quoted),
        ...this.splitsOf(text),
      ];
      this.spellings.set(term, (spellings = { asTyped, corrected }));
    }
    return spellings;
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
