// Tells every process on a data folder that its timetables are being replaced.
// SQLite's lock, unlike a marker file, ends with a process that is killed.
import { existsSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { InputError, messageOf } from '../errors';

const lockFile = (dataDir: string): string => path.join(dataDir, 'sync.lock');

const isBusy = (error: unknown): boolean =>
  error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';

function takeLock(dataDir: string, timeout: number): Database.Database {
  const lock = new Database(lockFile(dataDir), { timeout });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
  } catch (error) {
    lock.close();
    throw error;
  }
}

export async function withSyncLock(
  dataDir: string,
  replace: () => Promise<void>
): Promise<void> {
  let lock: Database.Database;
  try {
    // Long enough to outlast another process's look at the lock.
    lock = takeLock(dataDir, 200);
  } catch (error) {
    throw new InputError(
      isBusy(error)
        ? 'Another sync of this data folder is under way'
        : `${lockFile(dataDir)}: ${messageOf(error)}`
    );
  }
  await replace().finally(() => lock.close());
}

export function isSyncUnderWay(dataDir: string): boolean {
  try {
    if (existsSync(lockFile(dataDir))) takeLock(dataDir, 0).close();
    return false;
  } catch (error) {
    return isBusy(error);
  }
}
