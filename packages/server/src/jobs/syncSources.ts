// What `sync` downloads, in order, and how each download is imported.
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { NoWantedRoutes } from '@sydney-transit/transit';
import {
  COMPLETE_BUNDLE,
  NETWORKS,
  type Network,
} from '../services/providers/networks';
import { networkPath } from '../services/transit/networkFiles';
import { importGtfs } from './importGtfs';
import { importZones } from './importZones';
import type { JobContext } from './job';

export interface SyncSource {
  name: string;
  path: string;
  /** Imported again when a source before it first arrives, changed or not. */
  fillsGaps?: boolean;
  /** Whether its last import has since been deleted. */
  isLost?(dataDir: string): boolean;
  /** False when the file is sound, but not yet fit to replace what is stored. */
  import(file: string, job: JobContext): Promise<boolean>;
}

function timetable(
  { name, staticPath }: Pick<Network, 'name' | 'staticPath'>,
  fillsGaps = false
): SyncSource {
  const options = {
    mustCoverToday: true,
    skipAgenciesOfOtherNetworks: fillsGaps,
  };
  return {
    name,
    path: staticPath,
    fillsGaps,
    isLost: dataDir => !existsSync(networkPath(dataDir, name)),
    async import(file, job) {
      try {
        return (await importGtfs(file, name, job, options)).stored;
      } catch (error) {
        if (!(error instanceof NoWantedRoutes)) throw error;
        // An earlier copy would now list those operators' trips twice.
        await rm(networkPath(job.dataDir, name), { force: true });
        job.report(`${name}: the other networks have all of its operators.`);
        return true;
      }
    },
  };
}

export const SYNC_SOURCES: readonly SyncSource[] = [
  {
    name: 'loading-zones',
    path: '/v1/roads/static/loadingzones',
    import: (file, job) => importZones(file, job).then(() => true),
  },
  ...NETWORKS.map(network => timetable(network)),
  timetable(COMPLETE_BUNDLE, true),
];
