// Fuel, parking and rest areas.
import { InputError, notConfigured } from '../errors';
import { FUEL_KEY_FIX, fuelEndpoint } from '../../routes/fuel';
import { parkingEndpoint } from '../../routes/parking';
import { REST_AREAS_FIX, restAreasEndpoint } from '../../routes/restAreas';
import { StoredJson, type JsonFormat } from '../files/storedJson';
import { FuelPrices } from './fuelPrices';
import { carParkFeedSpec } from './carParkCounts';
import { GARAGES } from './garages';
import type { Providers } from '../providers/providers';
import { REST_AREAS } from './restAreaStore';
import type { Feature, ServerContext } from '../../config/context';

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

export function openDrive(
  context: ServerContext,
  { providers }: { providers: Providers }
): Feature {
  const { dataDir, clock } = context;
  const readGarages = readerOf(dataDir, GARAGES);
  const readRestAreas = readerOf(dataDir, REST_AREAS);
  const counts = providers.tfnsw?.feed(carParkFeedSpec(clock)) ?? null;
  const fuel =
    providers.fuelCheck && new FuelPrices(providers.fuelCheck, context);
  return {
    endpoints: [
      fuelEndpoint(fuel, clock),
      parkingEndpoint(counts, readGarages),
      restAreasEndpoint(readRestAreas),
    ],
    health: () => ({ fuel: fuel?.health() ?? null }),
    missingSetup: () => [
      ...(fuel ? [] : [FUEL_KEY_FIX]),
      ...(readRestAreas() ? [] : [REST_AREAS_FIX]),
    ],
    close: () => fuel?.close(),
  };
}
