// Loading zones, which work with no key and no import.
import type { LoadingZone } from '@sydney-transit/shared';
import { messageOf } from '../errors';
import { loadingZonesEndpoint } from '../../routes/loadingZones';
import { ZoneStore, type ZoneData } from './zoneStore';
import type { Feature, ServerContext } from '../../config/context';

export interface ZonesFeature extends Feature {
  /** The same array until an import changes the zones. */
  zones(): LoadingZone[];
}

export function openZones({
  dataDir,
  clock,
  log,
}: ServerContext): Promise<ZonesFeature> {
  const store = new ZoneStore(dataDir);
  let data = store.read();
  let problem: string | null = null;

  /** A file damaged while the server runs leaves the last good zones served. */
  function current(): ZoneData {
    try {
      data = store.read();
      problem = null;
    } catch (error) {
      if (problem === null) log.error(messageOf(error));
      problem = messageOf(error);
    }
    return data;
  }

  return Promise.resolve({
    endpoints: [loadingZonesEndpoint(current, clock)],
    zones: () => current().zones,
  });
}
