// How the last sync went, for `/health` and start-up.
import { toIso } from '@sydney-transit/shared';
import { StoredJson } from '../files/storedJson';
import type { Service } from '../service';
import { SYNC_STATE, type SyncState } from './syncState';

export interface SyncStatus extends Service {
  /** For the daily sync, which may fail before it can record anything. */
  noteFailure: (cause: string) => void;
}

export function openSyncStatus(dataDir: string): SyncStatus {
  const stored = new StoredJson(dataDir, SYNC_STATE);
  const lastRun = (): SyncState['lastRun'] =>
    stored.readIfSound()?.lastRun ?? null;
  let noted: { cause: string; lastEndedAt?: number } | undefined;

  function failures(): string[] {
    const { endedAt, failed = [] } = lastRun() ?? {};
    // A later run, by any process or replica, outdates the note.
    if (noted && noted.lastEndedAt === endedAt)
      return [`The daily sync failed, and will be tried again: ${noted.cause}`];
    if (failed.length === 0) return [];
    return [
      `Sync failed for ${failed.join(', ')}, so the stored data is kept. Run \`sync\` to try again and see why.`,
    ];
  }

  return {
    noteFailure(cause) {
      noted = { cause, lastEndedAt: lastRun()?.endedAt };
    },
    health() {
      const run = lastRun();
      return { sync: run && { ...run, endedAt: toIso(run.endedAt) } };
    },
    problems: () => [
      ...failures(),
      ...Object.entries(lastRun()?.heldBack ?? {}).map(
        ([source, cause]) =>
          `Sync held back ${source}: ${cause}. If that is right, download and \`import\` it.`
      ),
      ...stored.problems(),
    ],
  };
}
