// Answers a query from one gazetteer: as an address, as a corner and as a name.
import { cornerOfStreets } from './addressCorners';
import { findCandidates, type Scope } from './candidates';
import { placeOf, type Entry } from './entry';
import type { Gazetteer } from './gazetteer';
import { findHouseNumber } from './houseNumbers';
import type { Query, Term } from './query';
import type { Result, Viewpoint } from './ranking';
import { textScore, unmatchedWords } from './textMatch';
import { isStreetType } from './words';

const STREETS_TRIED = 16;
const POINTS = { exact: 14, estimated: 8, streetOnly: -4, corner: 10 };

interface ScoredEntry {
  entry: Entry;
  score: number;
}

/** One search of one gazetteer. */
export interface Search {
  gazetteer: Gazetteer;
  viewpoint: Viewpoint;
  /** A corner's streets are wanted again when they prove not to meet. */
  streetsFound: Map<Term[], ScoredEntry[]>;
}

/** Best first. */
function scoredEntries(
  terms: Term[],
  { gazetteer, viewpoint }: Search,
  scope: Omit<Scope, 'near'>
): ScoredEntry[] {
  return findCandidates(terms, gazetteer, { ...scope, near: viewpoint.point })
    .flatMap(entry => {
      const score = textScore(terms, entry);
      return score === null
        ? []
        : { entry, score: score + viewpoint.pointsFor(entry) };
    })
    .sort((a, b) => b.score - a.score);
}

function likelyStreets(terms: Term[], search: Search): ScoredEntry[] {
  const streets =
    search.streetsFound.get(terms) ??
    scoredEntries(terms, search, { kind: 'street' }).slice(0, STREETS_TRIED);
  search.streetsFound.set(terms, streets);
  return streets;
}

function resultsOf(entries: ScoredEntry[], terms: Term[]): Result[] {
  return entries.map(({ entry, score }) => ({
    score,
    place: placeOf(entry),
    unmatched: entry.kind === 'street' ? unmatchedWords(terms, entry) : '',
  }));
}

export function searchStreets(terms: Term[], search: Search): Result[] {
  return resultsOf(likelyStreets(terms, search), terms);
}

function addressResults({ address }: Query, search: Search): Result[] {
  if (!address) return [];
  const { number, terms } = address;
  return likelyStreets(terms, search).map(({ entry, score }) => {
    const answer = findHouseNumber(number, entry, search.gazetteer);
    const place = answer?.place ?? {
      ...placeOf(entry),
      approximate: true,
      note: `Number ${number.label} not found; showing the street`,
    };
    return {
      street: entry.name,
      score: score + POINTS[answer?.precision ?? 'streetOnly'],
      place,
      unmatched: unmatchedWords(terms, entry),
    };
  });
}

function cornerResults({ corner }: Query, search: Search): Result[] {
  if (!corner) return [];
  const [firsts, seconds] = corner.map(terms => likelyStreets(terms, search));
  return firsts.flatMap(a =>
    seconds.flatMap(b => {
      const entry = cornerOfStreets(a.entry, b.entry, search.gazetteer);
      const score = (a.score + b.score) / 2 + POINTS.corner;
      return entry ? { place: placeOf(entry), score } : [];
    })
  );
}

function nameResults(query: Query, search: Search): Result[] {
  const needsEveryWord = query.address !== null || query.corner !== null;
  const entries = scoredEntries(query.terms, search, { needsEveryWord });
  return resultsOf(entries, query.terms);
}

/** "7 Eleven" and "Oak & Vine" are names only if no such address or corner exists. */
export function searchGazetteer(query: Query, search: Search): Result[] {
  const results = [
    ...addressResults(query, search),
    ...cornerResults(query, search),
  ];
  const isSettled =
    results.some(({ place }) => place.kind !== 'street') ||
    query.address?.terms.slice(1).some(term => isStreetType(term.text));
  return isSettled ? results : [...results, ...nameResults(query, search)];
}
