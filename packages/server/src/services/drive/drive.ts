// Fuel, parking and rest areas.
import type { CarPark } from '@sydney-transit/shared';
import { notConfigured } from '../errors';
import { StoredJson } from '../files/storedJson';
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
const REST_AREAS_FIX =
  'Run "sydney-transit import rest-areas FILE" for rest areas (the CSV is at opendata.transport.nsw.gov.au)';

export interface Drive extends Service {
  fuel: FuelPrices | null;
  carParkCounts: Feed<CarPark[]> | null;
  readGarages: () => CarPark[] | null;
  readRestAreas: () => RestAreaList;
}

export function openDrive(context: ServerContext, providers: Providers): Drive {
  const { dataDir, clock } = context;
  const garages = new StoredJson(dataDir, GARAGES);
  const restAreas = new StoredJson(dataDir, REST_AREAS);
  const carParkCounts = providers.tfnsw?.feed(carParkFeedSpec(clock)) ?? null;
  const fuel =
    providers.fuelCheck && new FuelPrices(providers.fuelCheck, context);
  return {
    fuel,
    carParkCounts,
    readGarages: () => garages.readIfSound(),
    readRestAreas() {
      const list = restAreas.readIfSound();
      if (!list) throw notConfigured(restAreas.problems()[0] ?? REST_AREAS_FIX);
      return list;
    },
    problems: () =>
      [garages, restAreas, fuel].flatMap(source => source?.problems() ?? []),
    health: () => ({ fuel: fuel?.health() ?? null }),
    missingSetup: () => [
      ...(fuel ? [] : [FUEL_KEY_FIX]),
      ...(restAreas.readIfSound() ? [] : [REST_AREAS_FIX]),
    ],
    close: () => fuel?.close(),
  };
}
