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

function spellingsOf(
  term: Term,
  [before, after]: (Term | undefined)[],
  gazetteer: Gazetteer
): Spellings {
  const { text, synonyms, slips, isLast } = term;
  const completions = beginningWith(text, gazetteer);
  const asTyped = [...synonyms.map(quoted), ...(isLast ? completions : [])];
  const isUnfinishedTypo =
    isLast &&
    completions.length === 0 &&
    text.length >= SHORTEST_CORRECTED_START;
  const joined = [
    `${before?.text ?? ''}${text}`,
    `${text}${after?.text ?? ''}`,
  ];
  const corrected = [
    ...asTyped,
    ...joined.map(quoted),
    ...(synonyms.length > 1 ? [] : completions),
    ...(slips.size > 0
      ? [
          ...gazetteer.wordsShaped(slips, false).map(quoted),
          ...(isUnfinishedTypo ? gazetteer.wordsShaped(slips, true) : []).map(
            quoted
          ),
          ...splitsOf(term, gazetteer),
        ]
      : []),
  ];
  return { term, asTyped: anyOf(asTyped), corrected: anyOf(corrected) };
}

/** The best known hits anywhere and, if there are more, those close by. */
function lookUp(parts: string[], gazetteer: Gazetteer, scope: Scope): Entry[] {
  const required = scope.kind ? [...parts, quoted(kindTag(scope.kind))] : parts;
  const find = (...more: string[]): Entry[] =>
    gazetteer.matching([...required, ...more].join(' AND '), HITS_PER_LOOKUP);
  const [local, regional] = squaresAround(scope.near).map(tags =>
    anyOf(tags.map(quoted))
  );
  const hits: Entry[] = [];
  for (const squares of [[], [regional], [local]]) {
    const found = find(...squares);
    hits.push(...found);
    if (found.length < HITS_PER_LOOKUP) break;
  }
  return hits;
}

function lookUpSpellings(
  spellings: Spellings[],
  gazetteer: Gazetteer,
  scope: Scope
): Entry[] {
  const [first, ...others] = spellings.map(({ asTyped }) => asTyped);
  const corrected = spellings.map(spelling => spelling.corrected);
  const [firstCorrected, ...othersCorrected] = corrected;
  const hits = lookUp([`name:${first}`, ...others], gazetteer, scope);
  if (hits.length < HITS_PER_LOOKUP || spellings[0].term.text.length > 3)
    hits.push(
      ...lookUp(
        [`name:${firstCorrected}`, ...othersCorrected],
        gazetteer,
        scope
      )
    );
  if (hits.length > 0 || others.length === 0) return hits;
  // The suburb may have come first: "parramatta westfield".
  return lookUp(
    [...corrected, `name:${anyOf(othersCorrected)}`],
    gazetteer,
    scope
  );
}

export function findCandidates(
  terms: Term[],
  gazetteer: Gazetteer,
  scope: Scope
): Entry[] {
  if (terms.length === 0) return [];
  const all = terms.map((term, index) =>
    spellingsOf(term, [terms[index - 1], terms[index + 1]], gazetteer)
  );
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
