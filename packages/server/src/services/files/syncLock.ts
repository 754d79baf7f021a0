// Tells every process on a data folder that its timetables are being replaced.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LockHeld, takeLock } from './fileLock';

const lockFile = (dataDir: string): string => path.join(dataDir, 'sync.lock');

export async function withSyncLock(
  dataDir: string,
  replace: () => Promise<void>
): Promise<void> {
  const ifHeld = 'Another sync of this data folder is under way';
  // Long enough to outlast another process's look at the lock.
  const lock = takeLock(lockFile(dataDir), 200, ifHeld);
  await replace().finally(() => lock.close());
}

export function isSyncUnderWay(dataDir: string): boolean {
  try {
    if (existsSync(lockFile(dataDir))) takeLock(lockFile(dataDir), 0).close();
    return false;
  } catch (error) {
    return error instanceof LockHeld;
  }
}
