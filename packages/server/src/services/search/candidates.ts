// Fetches the few entries that a query might mean, for ranking to judge.
import type { PlaceKind, Point } from '@sydney-transit/shared';
import type { Entry } from './entry';
import type { Gazetteer } from './gazetteer';
import type { Term } from './query';
import { INDEXED_PREFIX_LENGTH } from './schema';
import { SHORTEST_CORRECTED_START } from './spelling';
import { kindTag, squaresAround } from './wordIndex';

export interface Scope {
  near: Point;
  kind?: PlaceKind;
  /** Finds nothing, rather than leave out the last words. */
  needsEveryWord?: boolean;
}

/** One term as FTS5 expressions. Words hold only letters and digits. */
interface Spellings {
  term: Term;
  asTyped: string;
  corrected: string;
}

const HITS_PER_LOOKUP = 25;
const MOST_WORDS_DROPPED = 4;

const quoted = (word: string): string => `"${word}"`;
const anyOf = (parts: string[]): string =>
  `(${[...new Set(parts)].join(' OR ')})`;

function beginningWith(start: string, gazetteer: Gazetteer): string[] {
  return start.length <= INDEXED_PREFIX_LENGTH
    ? [`${quoted(start)}*`]
    : gazetteer.wordsStarting(start).map(quoted);
}

/** "townhall" as "town" and "hall". */
function splitsOf({ text }: Term, gazetteer: Gazetteer): string[] {
  const heads = Array.from(text.slice(2), (_, cut) => text.slice(0, cut + 2));
  return gazetteer.knownAmong(heads).flatMap(head => {
    const tails = beginningWith(text.slice(head.length), gazetteer);
    return tails.length > 0 ? [`(${quoted(head)} AND ${anyOf(tails)})`] : [];
  });
}

function correctionsOf(
  term: Term,
  isUnfinished: boolean,
  gazetteer: Gazetteer
): string[] {
  if (term.slips.size === 0) return [];
  const words = gazetteer.wordsShaped(term.slips, false);
  if (isUnfinished && term.text.length >= SHORTEST_CORRECTED_START)
    words.push(...gazetteer.wordsShaped(term.slips, true));
  return [...words.map(quoted), ...splitsOf(term, gazetteer)];
}

function spellingsOf(
  terms: Term[],
  index: number,
  gazetteer: Gazetteer
): Spellings {
  const term = terms[index];
  const { text, synonyms, isLast } = term;
  const completions =
    isLast || synonyms.length === 1 ? beginningWith(text, gazetteer) : [];
  const asTyped = [...synonyms.map(quoted), ...(isLast ? completions : [])];
  const joined = gazetteer.knownAmong([
    ...(index > 0 ? [terms[index - 1].text + text] : []),
    ...(isLast ? [] : [text + terms[index + 1].text]),
  ]);
  // A typo in a later word that makes a real word is caught by dropping it.
  const isTrusted = index > 0 && completions.includes(quoted(text));
  const corrections = isTrusted
    ? []
    : correctionsOf(term, isLast && completions.length === 0, gazetteer);
  return {
    term,
    asTyped: anyOf(asTyped),
    corrected: anyOf([
      ...asTyped,
      ...completions,
      ...joined.map(quoted),
      ...corrections,
    ]),
  };
}

/** The best known hits in each area in turn, until one gives all that it has. */
function lookUp(
  parts: string[],
  areas: string[][],
  gazetteer: Gazetteer
): Entry[] {
  const hits: Entry[] = [];
  for (const area of areas) {
    const expression = [...parts, ...area].join(' AND ');
    const found = gazetteer.matching(expression, HITS_PER_LOOKUP);
    hits.push(...found);
    if (found.length < HITS_PER_LOOKUP) break;
  }
  return hits;
}

/** Conditions for everywhere, for the region and for the neighbourhood. */
function areasOf({ near, kind }: Scope): string[][] {
  const ofKind = kind ? [quoted(kindTag(kind))] : [];
  const squares = squaresAround(near).map(tags => anyOf(tags.map(quoted)));
  return [ofKind, ...squares.reverse().map(tags => [...ofKind, tags])];
}

function lookUpSpellings(
  spellings: Spellings[],
  gazetteer: Gazetteer,
  scope: Scope
): Entry[] {
  const areas = areasOf(scope);
  const firstInName = ([first, ...others]: string[]): string[] => [
    `name:${first}`,
    ...others,
  ];
  const asTyped = spellings.map(spelling => spelling.asTyped);
  const corrected = spellings.map(spelling => spelling.corrected);
  const hits = lookUp(firstInName(asTyped), areas, gazetteer);
  // Among many exact hits, only a typo for something close by could rank.
  const typoAreas = hits.length < HITS_PER_LOOKUP ? areas : areas.slice(-1);
  if (corrected.join() !== asTyped.join())
    hits.push(...lookUp(firstInName(corrected), typoAreas, gazetteer));
  if (hits.length > 0 || spellings.length === 1 || scope.kind) return hits;
  // The suburb may have come first: "parramatta westfield".
  return lookUp(
    [...corrected, `name:${anyOf(corrected.slice(1))}`],
    areas,
    gazetteer
  );
}

export function findCandidates(
  terms: Term[],
  gazetteer: Gazetteer,
  scope: Scope
): Entry[] {
  if (terms.length === 0) return [];
  const all = terms.map((_, index) => spellingsOf(terms, index, gazetteer));
  const needed = all.filter(({ term }) => !term.isOptional);
  const find = (spellings: Spellings[]): Entry[] =>
    lookUpSpellings(spellings, gazetteer, scope);
  const hits = find(needed);
  if (hits.length >= HITS_PER_LOOKUP && needed.length < all.length)
    hits.push(...find(all));

  const mostDropped = scope.needsEveryWord
    ? 0
    : Math.min(MOST_WORDS_DROPPED, needed.length - 1);
  for (let drop = 1; hits.length === 0 && drop <= mostDropped; drop++)
    hits.push(...find(needed.slice(0, -drop)));
  return [...new Map(hits.map(hit => [hit.id, hit])).values()];
}
