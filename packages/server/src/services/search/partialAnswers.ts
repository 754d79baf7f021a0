// What to offer, and say, when no place answers all that was typed.
import { distanceMetres, type Place } from '@sydney-transit/shared';
import { businessReadings, readQuery, type Query, type Term } from './query';
import type { Result } from './ranking';
import { FIT, WordClaims } from './wordClaims';
import { nameKey, wordsOf } from './words';

export interface Find {
  places(query: Query): Result[];
  streets(terms: Term[]): Result[];
}

/** A part of the query ranks below a typo in the whole. */
const PART_POINTS = -30;
/** People name the suburb next door, and some lists name none. */
const SAME_AREA_METRES = 1500;

const bestOf = (results: Result[]): Result | undefined =>
  results.toSorted((a, b) => b.score - a.score).at(0);

function noted(place: Place, note: string): Place {
  const notes = [note, place.note].filter(Boolean);
  return { ...place, approximate: true, note: notes.join('. ') };
}

function hasEveryWord({ name, detail = '' }: Place, terms: Term[]): boolean {
  const words = new WordClaims(wordsOf(`${name} ${detail}`));
  return terms.every(
    term => term.isOptional || words.bestFit(term) >= FIT.beingTyped
  );
}

function asPart({ place, score }: Result, missing: string): Result {
  return {
    score: score + PART_POINTS,
    place: noted(place, `${missing} not found; showing the ${place.kind}`),
  };
}

/** With no corner to bear out a typo, a street spelt as typed comes first. */
function streetNamed(terms: Term[], find: Find): Result | undefined {
  const streets = find.streets(terms).filter(({ unmatched }) => !unmatched);
  const asTyped = streets.filter(({ place }) => hasEveryWord(place, terms));
  return bestOf(asTyped) ?? bestOf(streets);
}

function streetsOfCorner(sides: Term[][], find: Find): Result[] {
  const streets = sides.map(terms => streetNamed(terms, find));
  return streets.every(street => street !== undefined)
    ? streets.map(street => asPart(street, 'Corner'))
    : [];
}

/** Shops are not in the data, but the street in "Woolworths George St" is. */
function streetsOfBusiness(text: string, find: Find): Result[] {
  for (const { business, rest } of businessReadings(text)) {
    const results = find
      .places(readQuery(rest))
      .filter(
        ({ place, unmatched }) =>
          place.kind === 'corner' || (place.kind === 'street' && !unmatched)
      );
    if (results.length > 0) return results.map(one => asPart(one, business));
  }
  return [];
}

function placesNamed(words: string, find: Find): Place[] {
  const query = readQuery(words);
  return find
    .places(query)
    .map(({ place }) => place)
    .filter(
      place => place.kind !== 'street' && hasEveryWord(place, query.terms)
    );
}

/** Another town's street of the same name must not pass for the one typed. */
function withSuburbChecked(results: Result[], find: Find): Result[] {
  const best = bestOf(results);
  const words = best?.unmatched ?? '';
  const named = placesNamed(words, find);
  const suburb = named.find(
    ({ kind, name }) => kind === 'suburb' && nameKey(name) === nameKey(words)
  );
  const isThere = ({ place }: Result): boolean =>
    (suburb ? [suburb] : named).some(
      area => distanceMetres(area, place) <= SAME_AREA_METRES
    );
  const checked = results.map(result => {
    if (!result.unmatched || isThere(result)) return result;
    const doubt = `No match for "${result.unmatched}"; check the suburb`;
    return { ...result, place: noted(result.place, doubt) };
  });
  if (!best || !suburb || isThere(best)) return checked;
  const place = noted(suburb, 'Street not found there; showing the suburb');
  return [{ place, score: best.score + 1 }, ...checked];
}

export function withPartialAnswers(
  results: Result[],
  { text, query }: { text: string; query: Query },
  find: Find
): Result[] {
  const isAnswered = results.some(
    ({ place, street }) =>
      street || place.kind === 'corner' || hasEveryWord(place, query.terms)
  );
  if (isAnswered) return withSuburbChecked(results, find);
  const corner = query.corner ? streetsOfCorner(query.corner, find) : [];
  const parts = corner.length > 0 ? corner : streetsOfBusiness(text, find);
  return withSuburbChecked([...results, ...parts], find);
}
