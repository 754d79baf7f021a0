// Gives dockets their doors, and tells which must be put to the driver.
import type { DocketMatch, Place, PlaceRef } from '../model/places';
import { doorOf } from '../streets';
import { isInCbd } from '../zones';
import type { Docket, DocketDoor } from './model';
import { NOT_FOUND, OUTSIDE_CBD } from './reasons';

/** A run sheet gives a door to about a metre, and must paste back exactly. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

export function docketDoorOf(place: Place): DocketDoor {
  const { lat, lon } = doorOf(place);
  const address = [place.name, place.detail].filter(Boolean).join(', ');
  return { lat: rounded(lat), lon: rounded(lon), address };
}

/** As a pin, a note or a stop's record names it. */
export function doorPlace(door: DocketDoor): PlaceRef & DocketDoor {
  return { ...door, name: door.address.split(', ')[0] };
}

export function doorsOf(dockets: readonly Docket[]): DocketDoor[] {
  return dockets.flatMap(({ door }) => door ?? []);
}

export function doorFound({
  status,
  place,
}: DocketMatch): Pick<Docket, 'door' | 'doubt'> {
  if (!place) return { door: null, doubt: NOT_FOUND };
  const door = docketDoorOf(place);
  if (!isInCbd(door)) return { door, doubt: OUTSIDE_CBD };
  const guess = place.note ?? 'This door is a guess';
  return { door, doubt: status === 'guess' ? guess : null };
}

export function doubtfulFirst(dockets: readonly Docket[]): Docket[] {
  return [...dockets].sort((a, b) => Number(!a.doubt) - Number(!b.doubt));
}
