// Which stations have room on the map for their price. The others are dots.
import {
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  type FuelOffer,
} from '@sydney-transit/shared';

/** In points: the widest pill, which is the cheapest's with its tick. */
const PILL = { width: 74, height: 32 };

/** `offers` come cheapest first, so a price gives way only to a lower one. */
export function offersWithRoom(
  offers: readonly FuelOffer[],
  metresPerPoint: number
): FuelOffer[] {
  const overlap = (
    { station: a }: FuelOffer,
    { station: b }: FuelOffer
  ): boolean =>
    Math.abs(a.lon - b.lon) * metresPerDegreeOfLongitude(a.lat) <
      PILL.width * metresPerPoint &&
    Math.abs(a.lat - b.lat) * METRES_PER_DEGREE < PILL.height * metresPerPoint;
  const placed: FuelOffer[] = [];
  for (const offer of offers)
    if (!placed.some(other => overlap(offer, other))) placed.push(offer);
  return placed;
}
