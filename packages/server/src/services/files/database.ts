// Opens a SQLite file that the server writes as it runs, and never stops on it.
import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { messageOf } from '../errors';

export interface DatabaseFormat {
  fileName: string;
  version: number;
  schema: string;
  /** What an operator should know of starting again with an empty one. */
  ifLost: string;
}

export interface OpenedDatabase {
  db: Database.Database;
  /** Why it is not the file as it was found, and what to do. */
  problem: string | null;
}

const isDamage = (error: unknown): boolean =>
  error instanceof Database.SqliteError && /CORRUPT|NOTADB/.test(error.code);

/** A committed write outlives the process, however that ends. */
function open(
  file: string,
  { version, schema }: DatabaseFormat
): Database.Database {
  const db = new Database(file);
  const createOrCheck = db.transaction(() => {
    const found = Number(db.pragma('user_version', { simple: true }));
    if (found === 0) db.exec(schema);
    else if (found !== version)
      throw new Error(
        `it has format ${found}, and this program reads ${version}`
      );
    if (db.pragma('quick_check(1)', { simple: true }) !== 'ok')
      throw new Database.SqliteError('it is damaged', 'SQLITE_CORRUPT');
    // Written every time, which shows up a file that can only be read.
    db.pragma(`user_version = ${version}`);
  });
  try {
    createOrCheck.immediate();
    return db.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  } catch (error) {
    db.close();
    throw error;
  }
}

function openOrSetAside(file: string, format: DatabaseFormat): OpenedDatabase {
  try {
    return { db: open(file, format), problem: null };
  } catch (error) {
    if (!isDamage(error)) throw error;
    const aside = `${file}.damaged-${Date.now()}`;
    for (const suffix of ['', '-wal', '-shm']) {
      if (existsSync(file + suffix)) renameSync(file + suffix, aside + suffix);
    }
    const problem = `${format.fileName} was damaged, so it is kept as ${path.basename(aside)} and a new one is in use: ${format.ifLost}. Restore a backup or delete the damaged file, and restart.`;
    return { db: open(file, format), problem };
  }
}

/** Stands in for a file that cannot be used, which is left as it is. */
export function openInMemory(
  format: DatabaseFormat,
  cause: unknown
): OpenedDatabase {
  const problem = `${format.fileName} cannot be used (${messageOf(cause)}), so memory stands in for it until a restart: ${format.ifLost}. Check the data folder's free space and permissions, or move the file away, and restart.`;
  return { db: open(':memory:', format), problem };
}

export function openDatabase(
  dataDir: string,
  format: DatabaseFormat
): OpenedDatabase {
  try {
    return openOrSetAside(path.join(dataDir, format.fileName), format);
  } catch (error) {
    return openInMemory(format, error);
  }
}
