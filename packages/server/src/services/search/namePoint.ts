// Names a point on the map after what stands at it or near it.
import {
  boundsAround,
  distanceMetres,
  type Place,
  type Point,
} from '@sydney-transit/shared';
import { addressPlace, placeOf, PROMINENCE } from './entry';
import type { Gazetteer } from './gazetteer';

/** Within this a point is at a place; beyond it, only near. */
const AT_METRES = 40;
const NEAR_METRES = 300;
const SUBURB_METRES = 4000;

function placesAround(
  point: Point,
  metres: number,
  gazetteer: Gazetteer
): Place[] {
  const bounds = boundsAround(point, metres);
  return gazetteer.within(bounds).flatMap(entry => {
    const isTenant =
      entry.kind === 'landmark' && entry.prominence <= PROMINENCE.tenant;
    if (entry.kind === 'suburb' || isTenant) return [];
    if (entry.kind !== 'street') return placeOf(entry);
    return gazetteer
      .addressesWithin(entry, bounds)
      .map(address => addressPlace(address.label, entry, address));
  });
}

function nearest(
  places: Place[],
  point: Point,
  within: number
): Place | undefined {
  return places
    .map(place => ({ place, metres: distanceMetres(place, point) }))
    .filter(({ metres }) => metres <= within)
    .sort((a, b) => a.metres - b.metres)[0]?.place;
}

/** The answer always keeps the coordinates that were asked about. */
export function namePoint(point: Point, gazetteers: Gazetteer[]): Place {
  const within = (metres: number): Place | undefined =>
    nearest(
      gazetteers.flatMap(gazetteer => placesAround(point, metres, gazetteer)),
      point,
      metres
    );
  const suburbs = (): Place[] =>
    gazetteers
      .flatMap(gazetteer =>
        gazetteer.suburbsWithin(boundsAround(point, SUBURB_METRES))
      )
      .map(placeOf);

  const at = within(AT_METRES);
  const place =
    at ?? within(NEAR_METRES) ?? nearest(suburbs(), point, SUBURB_METRES);
  if (!place) return { kind: 'landmark', name: 'Dropped pin', ...point };
  const { kind, name, detail } = place;
  return { kind, name: at ? name : `Near ${name}`, detail, ...point };
}
