// SQLite's lock, unlike a marker file, ends with a process that is killed.
import Database from 'better-sqlite3';
import { InputError, messageOf } from '../errors';

export class LockHeld extends InputError {}

/** The caller closes it. Throws `LockHeld` if another has it for all of `waitMs`. */
export function takeLock(
  file: string,
  waitMs: number,
  ifHeld = `${file}: another process is using it`
): { close(): void } {
  let lock: Database.Database | undefined;
  try {
    lock = new Database(file, { timeout: waitMs });
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
  } catch (error) {
    lock?.close();
    throw error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY'
      ? new LockHeld(ifHeld)
      : new InputError(
          `${file}: ${messageOf(error)}. Its folder must be writable and have room.`
        );
  }
}
