// How the last sync went, for `/health` and start-up.
import { toIso } from '@sydney-transit/shared';
import { StoredJson } from '../files/storedJson';
import type { Service } from '../service';
import { SYNC_STATE } from './syncState';

export function openSyncStatus(dataDir: string): Service {
  const stored = new StoredJson(dataDir, SYNC_STATE);
  return {
    health() {
      const run = stored.readIfSound()?.lastRun;
      return { sync: run ? { ...run, endedAt: toIso(run.endedAt) } : null };
    },
    problems: () => [
      ...Object.entries(stored.readIfSound()?.lastRun?.heldBack ?? {}).map(
        ([source, cause]) =>
          `Sync held back ${source}: ${cause}. If that is right, download and \`import\` it.`
      ),
      ...stored.problems(),
    ],
  };
}
