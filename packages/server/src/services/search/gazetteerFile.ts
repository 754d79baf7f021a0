// The gazetteer on disk. An import is one transaction in a write-ahead log, so
// a running server sees all of it or none, even if the import is killed.
// A copy of what it held before the last import lets that be undone.
import { existsSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import type { Clock } from '../../config/clock';
import { InputError } from '../errors';
import { GazetteerWriter, type Totals } from './gazetteerWriter';
import { createTables, explained, gazetteerFile, hasTables } from './schema';

const IMPORT_CACHE_KILOBYTES = 256 * 1024;
const LOCK_WAIT_MS = 200;

const earlierFileOf = (file: string): string => `${file}.before`;

/** As last committed, which another connection sees while an import holds the lock. */
function copyGazetteer(file: string, copy: string, isEmpty: boolean): void {
  rmSync(copy, { force: true });
  const db = new Database(isEmpty ? ':memory:' : file);
  try {
    if (isEmpty) createTables(db);
    db.prepare('VACUUM INTO ?').run(copy);
  } finally {
    db.close();
  }
}

async function writeInTransaction(
  db: Database.Database,
  clock: Clock,
  fill: (writer: GazetteerWriter) => Promise<void>
): Promise<Totals> {
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  db.pragma(`cache_size = -${IMPORT_CACHE_KILOBYTES}`);
  db.exec('BEGIN IMMEDIATE');
  const isFirstImport = !hasTables(db);
  const copy = `${earlierFileOf(db.name)}.new`;
  try {
    const writer = new GazetteerWriter(db);
    await fill(writer);
    const totals = writer.finish(clock.now());
    copyGazetteer(db.name, copy, isFirstImport);
    db.exec('COMMIT');
    renameSync(copy, earlierFileOf(db.name));
    return totals;
  } catch (error) {
    rmSync(copy, { force: true });
    if (isFirstImport)
      for (const ending of ['', '-wal', '-shm'])
        rmSync(db.name + ending, { force: true });
    throw error;
  }
}

/** Keeps what `fill` adds only if it finishes. */
export async function updateGazetteer(
  { dataDir, clock }: { dataDir: string; clock: Clock },
  fill: (writer: GazetteerWriter) => Promise<void>
): Promise<Totals> {
  const file = gazetteerFile(dataDir);
  let db: Database.Database | undefined;
  try {
    db = new Database(file, { timeout: LOCK_WAIT_MS });
    const totals = await writeInTransaction(db, clock, fill);
    // With a server reading, the log would otherwise stay as large as the import.
    db.pragma('wal_checkpoint(TRUNCATE)');
    return totals;
  } catch (error) {
    throw explained(error, file);
  } finally {
    db?.close();
  }
}

/** Puts back what was there before the last import, in one transaction. */
export async function restoreGazetteer(dataDir: string): Promise<void> {
  const file = gazetteerFile(dataDir);
  const earlierFile = earlierFileOf(file);
  if (!existsSync(file) || !existsSync(earlierFile))
    throw new InputError(
      `${dataDir} has no import of places to undo. Only the last can be undone.`
    );
  let db: Database.Database | undefined;
  let earlier: Database.Database | undefined;
  try {
    db = new Database(file, { timeout: LOCK_WAIT_MS });
    // A backup would wait for ever behind a running import.
    db.exec('BEGIN IMMEDIATE; ROLLBACK');
    earlier = new Database(earlierFile, { readonly: true });
    await earlier.backup(file);
    db.pragma('wal_checkpoint(TRUNCATE)');
  } catch (error) {
    throw explained(error, file);
  } finally {
    earlier?.close();
    db?.close();
  }
  rmSync(earlierFile);
}
