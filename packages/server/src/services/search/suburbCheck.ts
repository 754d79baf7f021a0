// Stops another town's street or shop from passing for the one that was typed.
import { isStreetType } from '@sydney-transit/shared';
import { metresToBounds } from './geometry';
import { byScore, doubted, resultOf, type Result } from './result';
import type { Hit, Search } from './search';
import type { Term } from './terms';

/** People name the suburb next door, and some lists name none. */
const SAME_AREA_METRES = 1500;
const OTHER_SUBURB_POINTS = -45;
/** Smaller places, with under about 2,000 addresses, are often surnames too. */
const WELL_KNOWN = 0.78;
/** A shorter word that only resembles a suburb is likely something else. */
const SHORTEST_MISSPELT_SUBURB = 8;

/** The suburbs that the terms open with, by name or else by postcode. */
function suburbsIn(terms: Term[], search: Search): Hit[] {
  const isStrict = terms[0].text.length < SHORTEST_MISSPELT_SUBURB;
  const named = search
    .hits(terms, { kind: 'suburb', leading: 1, isStrict })
    .filter(({ isWhole, isExact }) => isWhole && (isExact || !isStrict))
    .filter(({ nameLength }) => !isStreetType(terms[nameLength]?.text ?? ''));
  const longest = Math.max(...named.map(hit => hit.nameLength));
  const suburbs = named.filter(hit => hit.nameLength === longest);
  // "Sydney" may mean any part of the city.
  if (suburbs.length > 0 && suburbs[0].entry.name !== 'Sydney') return suburbs;
  const end = terms.findIndex(term => !term.isOptional);
  const postcode = terms
    .slice(0, end < 0 ? undefined : end)
    .find(({ text }) => /^2\d{3}$/.test(text));
  return postcode
    ? search.hits([postcode], { kind: 'suburb', isStrict: true })
    : [];
}

/** The results all begin at the first of the terms. */
export function withSuburbChecked(
  results: Result[],
  terms: Term[],
  search: Search
): Result[] {
  const [best] = results.toSorted(byScore);
  const isSettled = !best || (best.namesSuburb && best.length === terms.length);
  const after = isSettled ? [] : terms.slice(best.nameLength);
  const suburbs = after.length > 0 ? suburbsIn(after, search) : [];
  if (suburbs.length === 0) return results;

  const [suburb] = suburbs;
  const isThere = ({ entry, place }: Result): boolean =>
    suburbs.some(
      ({ entry: area }) =>
        area.name === entry.suburb ||
        metresToBounds(place, area) <= SAME_AREA_METRES
    );
  const doubt = `Not in ${suburb.entry.name}; check the suburb`;
  const checked = results.map(result =>
    isThere(result) ? result : doubted(result, doubt, OTHER_SUBURB_POINTS)
  );
  const endsPhrase = after[suburb.length]?.opensPhrase ?? true;
  const isMeant = endsPhrase && suburb.entry.prominence >= WELL_KNOWN;
  if (results.some(isThere) || !isMeant) return checked;
  const note = `${best.entry.name} not found there; showing the suburb`;
  const score = best.score + OTHER_SUBURB_POINTS + 1;
  return [doubted(resultOf({ ...suburb, score }), note), ...checked];
}
