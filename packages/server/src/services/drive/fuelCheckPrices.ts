// Turns FuelCheck's all-prices body into stations.
import {
  FUEL_TYPES,
  isFuelPriceShown,
  toIso,
  type FuelPrice,
  type FuelType,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { parseJson, readableRecords } from '../providers/readJson';
import type { StationRecord } from './fuelStore';

const PREMIUM_DIESEL = 'PDL';
const TYPE_OF_CODE = new Map<string, FuelType>([
  ['E10', 'E10'],
  ['U91', 'U91'],
  ['P95', 'P95'],
  ['P98', 'P98'],
  ['DL', 'Diesel'],
  [PREMIUM_DIESEL, 'Diesel'],
  ['LPG', 'LPG'],
]);

const stationCode = z.union([z.string(), z.number()]).transform(String);
const label = z.string().trim().catch('');
/** Codes repeat in Tasmania, which a body may also list. */
const notTasmanian = z
  .string()
  .nullish()
  .refine(state => state !== 'TAS');

/** `dd/MM/yyyy HH:mm:ss`, or the same with the year first. Always UTC. */
const utcStamp = z
  .string()
  .transform(text => text.replace(/^(\d\d)\/(\d\d)\/(\d{4})/, '$3-$2-$1'))
  .transform(text => `${text.replace(' ', 'T')}Z`)
  .pipe(z.iso.datetime());

const bodySchema = z.object({
  stations: z.array(z.unknown()),
  prices: z.array(z.unknown()),
});

const stationSchema = z.object({
  code: stationCode,
  brand: label,
  name: label,
  address: label,
  state: notTasmanian,
  location: z.object({ latitude: z.number(), longitude: z.number() }),
});

const priceSchema = z.object({
  stationcode: stationCode,
  fueltype: z.string(),
  price: z.number().min(1).max(10_000),
  lastupdated: utcStamp,
  state: notTasmanian,
});

function pricesByStation(
  records: unknown[],
  seenAt: number
): Map<string, FuelPrice[]> {
  const lastUpdated = toIso(seenAt);
  const byStation = new Map<string, FuelPrice[]>();
  for (const record of readableRecords(records, priceSchema)) {
    const fuelType = TYPE_OF_CODE.get(record.fueltype);
    if (!fuelType) continue;
    const price: FuelPrice = {
      fuelType,
      centsPerLitre: Math.round(record.price * 10) / 10,
      lastUpdated,
      lastChanged: record.lastupdated,
      ...(record.fueltype === PREMIUM_DIESEL && { premium: true }),
    };
    // Dropped first, so that an abandoned diesel never hides a current one.
    if (!isFuelPriceShown(price, seenAt)) continue;
    const others = byStation.get(record.stationcode) ?? [];
    byStation.set(record.stationcode, [...others, price]);
  }
  return byStation;
}

/** Of two diesels at one price, the ordinary one is kept. */
function cheapestOfEachType(prices: FuelPrice[]): FuelPrice[] {
  const cheapestFirst = prices.toSorted(
    (a, b) =>
      a.centsPerLitre - b.centsPerLitre ||
      Number(a.premium ?? false) - Number(b.premium ?? false)
  );
  return FUEL_TYPES.flatMap(
    type => cheapestFirst.find(price => price.fuelType === type) ?? []
  );
}

function stationsIn(bytes: Uint8Array, seenAt: number): StationRecord[] {
  const body = bodySchema.parse(parseJson(bytes));
  const prices = pricesByStation(body.prices, seenAt);
  return readableRecords(body.stations, stationSchema)
    .map(({ code, brand, name, address, location }) => ({
      code,
      brand,
      name,
      address,
      lat: location.latitude,
      lon: location.longitude,
      prices: cheapestOfEachType(prices.get(code) ?? []),
    }))
    .filter(station => station.prices.length > 0);
}

/** Throws unless the body has a price to show, so the last good ones stay. */
export function readFuelCheckPrices(
  bytes: Uint8Array,
  seenAt: number
): StationRecord[] {
  let stations: StationRecord[];
  try {
    stations = stationsIn(bytes, seenAt);
  } catch {
    throw new Error('the answer could not be read');
  }
  if (stations.length === 0) throw new Error('the answer has no current price');
  return stations;
}
