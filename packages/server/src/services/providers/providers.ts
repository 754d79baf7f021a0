// The outside sources that services read, each absent when it has no key.
import type { ServerContext } from '../../config/context';
import { makeDataFolder } from '../files/dataFolder';
import type { Service } from '../service';
import { FeedSource } from './feedSource';
import { openFuelCheck, type FuelCheck } from './fuelCheckClient';
import { TfnswClient } from './tfnswClient';

/** For `notConfigured` and `missingSetup`, wherever `tfnsw` is needed. */
export const TFNSW_KEY_FIX =
  'Set TFNSW_API_KEY for timetables, live transit, alerts and car park counts (free at opendata.transport.nsw.gov.au)';

export interface Providers extends Service {
  tfnsw: FeedSource | null;
  fuelCheck: FuelCheck | null;
}

export function providersOver(
  tfnsw: FeedSource | null,
  fuelCheck: FuelCheck | null,
  client: TfnswClient | null = null
): Providers {
  return {
    tfnsw,
    fuelCheck,
    health: () => ({
      feeds: tfnsw?.health() ?? {},
      quota: client?.usage() ?? null,
    }),
    problems: () => client?.problems() ?? [],
    missingSetup: () => (tfnsw ? [] : [TFNSW_KEY_FIX]),
    close() {
      tfnsw?.close();
      client?.close();
    },
  };
}

export async function openProviders(
  context: ServerContext
): Promise<Providers> {
  await makeDataFolder(context.dataDir);
  const client = context.settings.TFNSW_API_KEY
    ? new TfnswClient(context)
    : null;
  return providersOver(
    client && new FeedSource(client, context),
    openFuelCheck(context),
    client
  );
}
