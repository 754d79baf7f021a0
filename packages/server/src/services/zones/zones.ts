// Loading zones, which work with no key and no import.
import type { ServerContext } from '../../config/context';
import type { Service } from '../service';
import { ZoneStore, type ZoneData } from './zoneStore';

export interface Zones extends Service {
  /** The same object until an import changes the zones. */
  current: () => ZoneData;
}

/** A damaged file is left as it is, and the zones are served without it. */
export function openZones({ dataDir }: ServerContext): Zones {
  const store = new ZoneStore(dataDir);
  const current = (): ZoneData => store.readWhatIsSound();
  // The first driver does not wait for the zones to be placed on their streets.
  current();
  return {
    current,
    health: () => ({ zones: current().zones.length }),
    problems: () => store.problems(),
  };
}
