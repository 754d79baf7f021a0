// Loading zones, which work with no key and no import.
import type { ServerContext } from '../../config/context';
import { messageOf } from '../errors';
import type { Service } from '../service';
import { ZoneStore, type ZoneData } from './zoneStore';

export interface Zones extends Service {
  /** The same object until an import changes the zones. */
  current: () => ZoneData;
}

export function openZones({ dataDir, log }: ServerContext): Zones {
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

  return { current };
}
