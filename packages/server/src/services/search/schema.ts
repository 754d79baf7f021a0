// The gazetteer's SQLite file: where it is, its tables and its version.
import path from 'node:path';
import Database from 'better-sqlite3';
import { InputError } from '../errors';

const VERSION = 1;

/** `skeleton` is a word's normalised key. */
const TABLES = `
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY, kind TEXT, key TEXT, name TEXT, suburb TEXT,
    postcode TEXT, about TEXT, prominence REAL, lat REAL, lon REAL,
    south REAL, west REAL, north REAL, east REAL
  );
  CREATE INDEX entries_by_key ON entries (key, kind, south, north, west, east);
  CREATE TABLE addresses (
    streetId INTEGER, first INTEGER, label TEXT, last INTEGER, lat REAL, lon REAL,
    PRIMARY KEY (streetId, first, label)
  ) WITHOUT ROWID;
  CREATE VIRTUAL TABLE entry_bounds USING rtree(id, south, north, west, east);
  CREATE VIRTUAL TABLE entry_words USING fts5(
    name, context, content='', columnsize=0, detail=column,
    tokenize='ascii', prefix='1 2 3'
  );
  CREATE TABLE words (word TEXT PRIMARY KEY, skeleton TEXT, uses INTEGER) WITHOUT ROWID;
  CREATE TABLE summary (importedAt INTEGER, addresses INTEGER, entries INTEGER);
  PRAGMA user_version = ${VERSION};
`;

/** The longest prefix that `entry_words` has an index for. */
export const INDEXED_PREFIX_LENGTH = 3;

export function gazetteerFile(dataDir: string): string {
  return path.join(dataDir, 'places.sqlite');
}

/** False until a first import has finished. Refuses an unknown version. */
export function hasTables(db: Database.Database): boolean {
  const version = db.pragma('user_version', { simple: true }) as number;
  if (version !== 0 && version !== VERSION)
    throw unreadable(db.name, `is in format ${version}, not ${VERSION}`);
  return version === VERSION;
}

export function createTables(db: Database.Database): void {
  db.exec(TABLES);
}

function unreadable(file: string, cause: string): InputError {
  return new InputError(
    `${file} ${cause}. Delete it and run "import places" again.`
  );
}

/** Rewords the failures of SQLite that an operator can mend. */
export function explained(error: unknown, file: string): unknown {
  if (!(error instanceof Database.SqliteError)) return error;
  if (/^SQLITE_(NOTADB|CORRUPT)/.test(error.code))
    return unreadable(file, 'is damaged');
  if (error.code.startsWith('SQLITE_BUSY'))
    return new InputError('Another "import places" is running; wait for it.');
  if (/^SQLITE_(FULL|CANTOPEN|READONLY|IOERR)/.test(error.code))
    return new InputError(
      `${file}: ${error.message}. Its folder must be writable and have room.`
    );
  return error;
}
