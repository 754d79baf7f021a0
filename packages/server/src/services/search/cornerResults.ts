// Answers "Moore & Bigge" from imported addresses, or else with both streets.
import { isInCbd } from '@sydney-transit/shared';
import { cornerOfStreets } from './addressCorners';
import type { Query } from './query';
import { doubted, resultOf, type Result } from './result';
import type { Hit, Search } from './search';

const STREETS_TRIED = 12;
/** A street alone ranks below a typo in the whole query. */
const STREET_ONLY_POINTS = -35;

/** With no corner to bear out a typo, a street spelt as typed comes first. */
const likeliest = (streets: Hit[]): Hit =>
  streets.find(street => street.isExact) ?? streets[0];

function estimatedCorner(a: Hit, b: Hit): Result[] {
  const { gazetteer } = a;
  if (gazetteer.origin !== 'import' || b.gazetteer !== gazetteer) return [];
  const entry = cornerOfStreets(a.entry, b.entry, gazetteer);
  // The CBD's corners are all on the map.
  if (!entry || isInCbd(entry)) return [];
  const corner = resultOf({ ...b, entry, score: (a.score + b.score) / 2 });
  return [doubted(corner, 'Corner estimated from the addresses nearby')];
}

export function cornerResults({ corner }: Query, search: Search): Result[] {
  if (!corner) return [];
  const sides = corner.map((terms, side) =>
    search
      .hits(terms, { kind: 'street', leading: side === 1 ? 1 : undefined })
      .filter(
        hit =>
          hit.length === terms.length || (hit.isWhole && !hit.lacksStreetType)
      )
      .slice(0, STREETS_TRIED)
  );
  const [firsts, seconds] = sides;
  if (firsts.length === 0 || seconds.length === 0) return [];
  const corners = firsts.flatMap(a =>
    seconds.flatMap(b => estimatedCorner(a, b))
  );
  if (corners.length > 0) return corners;
  const note = 'Corner not found; showing the street';
  return sides.map(streets =>
    doubted(resultOf(likeliest(streets)), note, STREET_ONLY_POINTS)
  );
}
