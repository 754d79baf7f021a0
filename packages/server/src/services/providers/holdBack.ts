// Keeps good data from being replaced by a provider's broken edition.
import {
  distanceMetres,
  isInAustralia,
  type Point,
} from '@sydney-transit/shared';

/** A download that can be read, but is not fit to replace what is stored. */
export class HeldBack extends Error {}

const LEAST_SHARE = 2 / 3;
const SAME_PLACE_METRES = 1000;

/** `what` is plural, such as "zones". */
export function holdBackIfShrunk(
  what: string,
  stored: number,
  offered: number
): void {
  if (offered < stored * LEAST_SHARE)
    throw new HeldBack(`it has ${offered} ${what}, against ${stored} stored`);
}

/** Holds back a list whose places have left Australia, or their stored positions. */
export function holdBackIfMoved<Place extends Point>(
  what: string,
  stored: Place[],
  offered: Place[],
  idOf: (place: Place) => string
): void {
  const before = new Map(stored.map(place => [idOf(place), place]));
  const inPlace = offered.filter(
    place =>
      isInAustralia(place) &&
      distanceMetres(place, before.get(idOf(place)) ?? place) <=
        SAME_PLACE_METRES
  ).length;
  if (inPlace < offered.length * LEAST_SHARE)
    throw new HeldBack(
      `${offered.length - inPlace} of its ${offered.length} ${what} have moved, or are outside Australia`
    );
}
