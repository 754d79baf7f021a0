// Fuel, parking and rest areas.
import type { CarPark } from '@sydney-transit/shared';
import { InputError, notConfigured } from '../errors';
import { StoredJson, type JsonFormat } from '../files/storedJson';
import { FuelPrices } from './fuelPrices';
import { carParkFeedSpec } from './carParkCounts';
import { GARAGES } from './garages';
import type { Providers } from '../providers/providers';
import type { Feed } from '../providers/sharedFeed';
import type { Service } from '../service';
import { REST_AREAS, type RestAreaList } from './restAreaStore';
import type { ServerContext } from '../../config/context';

export const FUEL_KEY_FIX =
  'Set FUELCHECK_API_KEY and FUELCHECK_API_SECRET for fuel prices (free at api.nsw.gov.au)';
export const REST_AREAS_FIX =
  'Run "sydney-transit import rest-areas FILE" for rest areas (the CSV is at opendata.transport.nsw.gov.au)';

export interface Drive extends Service {
  fuel: FuelPrices | null;
  carParkCounts: Feed<CarPark[]> | null;
  readGarages: () => CarPark[] | null;
  readRestAreas: () => RestAreaList | null;
}

/** A file that cannot be read stops the start, or later only its own endpoint. */
function readerOf<Content>(
  dataDir: string,
  format: JsonFormat<Content>
): () => Content | null {
  const stored = new StoredJson(dataDir, format);
  stored.read();
  return () => {
    try {
      return stored.read();
    } catch (error) {
      throw error instanceof InputError ? notConfigured(error.message) : error;
    }
  };
}

export function openDrive(context: ServerContext, providers: Providers): Drive {
  const { dataDir, clock } = context;
  const readGarages = readerOf(dataDir, GARAGES);
  const readRestAreas = readerOf(dataDir, REST_AREAS);
  const carParkCounts = providers.tfnsw?.feed(carParkFeedSpec(clock)) ?? null;
  const fuel =
    providers.fuelCheck && new FuelPrices(providers.fuelCheck, context);
  return {
    fuel,
    carParkCounts,
    readGarages,
    readRestAreas,
    health: () => ({ fuel: fuel?.health() ?? null }),
    missingSetup: () => [
      ...(fuel ? [] : [FUEL_KEY_FIX]),
      ...(readRestAreas() ? [] : [REST_AREAS_FIX]),
    ],
    close: () => fuel?.close(),
  };
}
