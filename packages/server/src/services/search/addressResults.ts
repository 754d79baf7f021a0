// Answers each reading of a query as an address.
import { displayName, isStreetType } from '@sydney-transit/shared';
import { findHouseNumber } from './houseNumbers';
import type { AddressReading, Query } from './query';
import { doubted, resultOf, type Result } from './result';
import type { Hit, Search } from './search';
import { withSuburbChecked } from './suburbCheck';

const STREETS_TRIED = 12;
const POINTS = {
  exact: 14,
  estimated: 8,
  streetOnly: -4,
  perStreetWord: 2,
  /** "3 Kings Pty Ltd" is not on Kings Lane. */
  notLikeAStreet: -25,
  aside: -30,
  perEarlierAddress: -3,
};

function resultOn(street: Hit, reading: AddressReading): Result {
  const { number, terms, part } = reading;
  const place =
    findHouseNumber(number, street.entry, street.gazetteer) ??
    doubted(
      resultOf(street),
      `Number ${number.label} not found; showing the street`
    ).place;
  const precision =
    place.kind === 'street'
      ? 'streetOnly'
      : place.approximate
        ? 'estimated'
        : 'exact';
  const score =
    street.score + POINTS.perStreetWord * street.nameLength + POINTS[precision];
  let result: Result = { ...street, place, score, number: number.label };
  if (part)
    result = doubted(
      result,
      `${displayName(part)} ${number.label} may not be the house number`
    );

  const next = terms.at(street.length);
  if (!street.lacksStreetType || !next || next.opensPhrase) return result;
  const note = isStreetType(next.text)
    ? `No ${displayName(next.forms[0])} of that name`
    : 'Check the street';
  return doubted(result, note, POINTS.notLikeAStreet);
}

export function addressResults({ addresses }: Query, search: Search): Result[] {
  return addresses.flatMap((reading, index) => {
    const { terms, streetLength, isAside } = reading;
    const points =
      index * POINTS.perEarlierAddress + (isAside ? POINTS.aside : 0);
    const results = search
      .hits(terms, { kind: 'street', leading: streetLength || 1 })
      .filter(hit => hit.isWhole || (terms[hit.length]?.opensPhrase ?? true))
      .slice(0, STREETS_TRIED)
      .map(hit => resultOn({ ...hit, score: hit.score + points }, reading));
    return withSuburbChecked(results, terms, search);
  });
}
