// Loading zones, which work with no key and no import.
import type { ServerContext } from '../../config/context';
import type { Service } from '../service';
import { ZoneStore, type ZoneData } from './zoneStore';

export interface Zones extends Service {
  /** The same object until an import changes the zones. */
  current: () => ZoneData;
  /** Sentences for the driver, if `current` had to do without a file. */
  notices: () => string[];
}

/** A damaged file is left as it is, and the zones are served from its last good copy. */
export function openZones({ dataDir }: ServerContext): Zones {
  const store = new ZoneStore(dataDir);
  const current = (): ZoneData => store.readWhatIsSound();
  // The first driver does not wait for the zones to be placed on their streets.
  current();
  return {
    current,
    notices: () => store.notices(),
    health: () => ({ zones: current().zones.length }),
    problems: () => store.problems(),
  };
}
