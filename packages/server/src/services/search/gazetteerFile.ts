// The gazetteer on disk. An import is one transaction in a write-ahead log, so
// a running server sees all of it or none, even if the import is killed.
import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import type { Clock } from '../../config/clock';
import { GazetteerWriter, type Totals } from './gazetteerWriter';
import { explained, gazetteerFile, hasTables } from './schema';

const IMPORT_CACHE_KILOBYTES = 256 * 1024;
const LOCK_WAIT_MS = 200;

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
  try {
    const writer = new GazetteerWriter(db);
    await fill(writer);
    const totals = writer.finish(clock.now());
    db.exec('COMMIT');
    return totals;
  } catch (error) {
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
