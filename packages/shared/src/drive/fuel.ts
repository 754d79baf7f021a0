// Which fuel prices are shown, in what order, and how they read.
import { distanceMetres } from '../geo/distance';
import type { FuelPrice, FuelStation, FuelType } from '../model/drive';
import type { Point } from '../model/places';
import { DAY, HOUR } from '../time/sydney';

export const FUEL_REFRESH_MS = HOUR;

const SHOWN_FOR_MS = 24 * HOUR;
const LONG_UNCHANGED_MS = 30 * DAY;
const ABANDONED_AFTER_MS = 180 * DAY;

type Seller = Pick<FuelStation, 'prices' | 'distanceMetres'>;

export interface FuelOffer<Station = FuelStation> {
  station: Station;
  price: FuelPrice;
  /** True of every station at the list's lowest price. */
  isCheapest: boolean;
}

export interface FuelSearch {
  near: Point;
  fuelType: FuelType;
  radiusKm: number;
}

/** A position wanders by this much, and a station at the very rim matters little. */
const RIM_METRES = 300;

/** Whether the answer to `earlier` holds every station that `search` would find. */
export function coversFuelSearch(
  earlier: FuelSearch,
  search: FuelSearch
): boolean {
  return (
    earlier.fuelType === search.fuelType &&
    distanceMetres(earlier.near, search.near) <=
      (earlier.radiusKm - search.radiusKm) * 1000 + RIM_METRES
  );
}

/** Whether prices seen in the feed at `seenAt` are recent enough to show. */
export function isFuelSightingRecent(seenAt: number, now: number): boolean {
  return now - seenAt <= SHOWN_FOR_MS;
}

export function isFuelPriceShown(price: FuelPrice, now: number): boolean {
  return (
    isFuelSightingRecent(Date.parse(price.lastUpdated), now) &&
    now - Date.parse(price.lastChanged) < ABANDONED_AFTER_MS
  );
}

/** A row says when such a price last changed, since it may be out of date. */
export function isFuelPriceLongUnchanged(
  price: FuelPrice,
  now: number
): boolean {
  return now - Date.parse(price.lastChanged) > LONG_UNCHANGED_MS;
}

/** Cheapest first, then nearest. Stations with no price to show are left out. */
export function rankFuelOffers<Station extends Seller>(
  stations: readonly Station[],
  fuelType: FuelType,
  now: number
): FuelOffer<Station>[] {
  const offers: FuelOffer<Station>[] = [];
  for (const station of stations) {
    const price = station.prices.find(each => each.fuelType === fuelType);
    if (price && isFuelPriceShown(price, now)) {
      offers.push({ station, price, isCheapest: false });
    }
  }
  offers.sort(
    (a, b) =>
      a.price.centsPerLitre - b.price.centsPerLitre ||
      a.station.distanceMetres - b.station.distanceMetres
  );
  for (const offer of offers) {
    offer.isCheapest =
      offer.price.centsPerLitre === offers[0].price.centsPerLitre;
  }
  return offers;
}

/** "179.9". */
export function formatFuelPrice(price: FuelPrice): string {
  return price.centsPerLitre.toFixed(1);
}

/** "E10", "Diesel", "Premium diesel". */
export function fuelNameOf(price: FuelPrice): string {
  return price.premium ? 'Premium diesel' : price.fuelType;
}
