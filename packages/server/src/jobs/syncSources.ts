// What `sync` downloads, in order, and how each download is imported.
import { tidyRecordedHours } from '@sydney-transit/shared';
import {
  COMPLETE_BUNDLE,
  NETWORKS,
  type Network,
} from '../services/providers/networks';
import {
  isInCurrentFormat,
  networkPath,
} from '../services/transit/networkFiles';
import { holdBackIfShrunk } from '../services/providers/holdBack';
import type { Kerb } from '../services/zones/formats';
import { occupants } from '../services/zones/matchKerbs';
import { importGtfs } from './importGtfs';
import { importZones } from './importZones';
import type { JobContext } from './job';

export interface SyncSource {
  name: string;
  path: string;
  /** Imported again when a source before it first arrives, changed or not. */
  fillsGaps?: boolean;
  /** Whether its last import has since been deleted, or is in an older format. */
  isLost?(dataDir: string): boolean;
  /** Throws `HeldBack` rather than replace good data with worse. */
  import(file: string, job: JobContext): Promise<void>;
}

function timetable(
  { name, staticPath }: Pick<Network, 'name' | 'staticPath'>,
  fillsGaps = false
): SyncSource {
  const options = {
    mustKeepService: true,
    skipAgenciesOfOtherNetworks: fillsGaps,
  };
  return {
    name,
    path: staticPath,
    fillsGaps,
    isLost: dataDir => !isInCurrentFormat(networkPath(dataDir, name)),
    import: (file, job) => importGtfs(file, name, job, options),
  };
}

function holdBackLesserEdition(stored: Kerb[], offered: Kerb[]): void {
  holdBackIfShrunk('zones', stored.length, offered.length);
  for (const part of ['weekday', 'weekend'] as const) {
    const readable = (kerbs: Kerb[]): number =>
      kerbs.filter(kerb => tidyRecordedHours(kerb[part] ?? '', part)).length;
    holdBackIfShrunk(
      `zones with readable ${part} hours`,
      readable(stored),
      readable(offered)
    );
  }
  // A zone that has left its kerb leaves its corrections behind.
  const inPlace = new Set(occupants(stored, offered).values());
  holdBackIfShrunk('zones on known kerbs', stored.length, inPlace.size);
}

export const SYNC_SOURCES: readonly SyncSource[] = [
  {
    name: 'loading-zones',
    path: '/v1/roads/static/loadingzones',
    import: (file, job) => importZones(file, job, holdBackLesserEdition),
  },
  ...NETWORKS.map(network => timetable(network)),
  timetable(COMPLETE_BUNDLE, true),
];
