// A place that a search found, with what ranking needs to know about it.
import type { Place } from '@sydney-transit/shared';
import { placeOf } from './entry';
import type { Hit } from './search';

export interface Result extends Hit {
  place: Place;
  /** The house number that was looked for. */
  number?: string;
}

export const resultOf = (hit: Hit, points = 0): Result =>
  Object.assign({}, hit, {
    score: hit.score + points,
    place: placeOf(hit.entry),
  });

export const byScore = (a: Hit, b: Hit): number => b.score - a.score;

/** Marks a result as a guess, says why, and moves it by `points`. */
export function doubted(result: Result, note: string, points = 0): Result {
  const { place, score } = result;
  const notes = [note, place.note].filter(Boolean).join('. ');
  return {
    ...result,
    score: score + points,
    place: { ...place, approximate: true, note: notes },
  };
}
