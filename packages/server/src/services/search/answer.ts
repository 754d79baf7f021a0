// Answers a query: as an address, a corner, a name, or the names within it.
import { distanceMetres } from '@sydney-transit/shared';
import { addressResults } from './addressResults';
import { cornerResults } from './cornerResults';
import { mentionedPlaces } from './mentions';
import type { Query } from './query';
import { byScore, resultOf, type Result } from './result';
import type { Search } from './search';
import { withSuburbChecked } from './suburbCheck';

const MOST_TERMS_IN_NAME = 12;
/** How far a named building may be from a guess at its number, or from its street's middle. */
const BUILDING_METRES = { address: 600, street: 1500 };
const TYPED_CORNER_POINTS = 10;

function nameResults({ terms, corner }: Query, search: Search): Result[] {
  if (terms.length > MOST_TERMS_IN_NAME) return [];
  const results = search.hits(terms).map(hit => {
    const points =
      corner && hit.entry.kind === 'corner' ? TYPED_CORNER_POINTS : 0;
    return resultOf(hit, points);
  });
  return withSuburbChecked(results, terms, search);
}

/** A building that the docket names beats a guess at its house number. */
function buildingsAt(guess: Result, query: Query, search: Search): Result[] {
  const streets = query.addresses.flatMap(({ number, terms, streetLength }) =>
    terms.slice(0, number.label === guess.number ? guess.length : streetLength)
  );
  const reach =
    BUILDING_METRES[guess.place.kind === 'address' ? 'address' : 'street'];
  const buildings = mentionedPlaces(query, search, streets)
    .filter(
      ({ place, isWhole, isExact }) =>
        place.kind === 'landmark' && isWhole && isExact
    )
    .filter(({ place }) => distanceMetres(place, guess.place) <= reach)
    .sort(byScore);
  const lift = guess.score + 1 - (buildings.at(0)?.score ?? 0);
  return buildings.map(building => ({
    ...building,
    score: building.score + lift,
  }));
}

/** The text is only an address or a corner, so it mentions nothing else. */
function isAllRead(
  { terms, corner }: Query,
  [address]: Result[],
  corners: Result[]
): boolean {
  const cornerLength =
    corner && corners.length > 0
      ? corner[0].length + corners[corners.length - 1].length
      : 0;
  return (
    cornerLength === terms.length ||
    (address !== undefined && address.length + 1 === terms.length)
  );
}

/** For text that holds no address. */
export function namedPlaces(query: Query, search: Search): Result[] {
  const names = nameResults(query, search);
  return names.length > 0 ? names : mentionedPlaces(query, search);
}

export function answer(query: Query, search: Search): Result[] {
  const addresses = addressResults(query, search).sort(byScore);
  const [best] = addresses;
  if (best?.isExact && !best.place.approximate) return addresses;
  if (best && best.isWhole && !best.lacksStreetType)
    return best.place.approximate && best.place.kind !== 'suburb'
      ? [...buildingsAt(best, query, search), ...addresses]
      : addresses;
  const names = nameResults(query, search);
  const hasCorner = (results: Result[]): boolean =>
    results.some(({ place }) => place.kind === 'corner');
  if (hasCorner(names)) return names;
  const corners = cornerResults(query, search);
  if (names.length > 0 || isAllRead(query, addresses, corners))
    return [...addresses, ...corners, ...names];
  const mentions = mentionedPlaces(query, search);
  if (hasCorner(mentions)) return mentions;
  const others = mentions.filter(
    ({ place }) => corners.length === 0 || place.kind !== 'street'
  );
  return [...addresses, ...corners, ...others];
}
