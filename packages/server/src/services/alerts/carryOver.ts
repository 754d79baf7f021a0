// Moves the registrations of a server that has become a replica into Redis.
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Redis } from 'ioredis';
import { openDatabase } from '../files/database';
import type { RelayStore } from './relayStore';
import { RELAY_FILE, RelayTables } from './relayTables';

/** The names of the logs whose files have been moved. */
const MOVED = 'relay:carriedOver';

async function copy(tables: RelayTables, store: RelayStore): Promise<void> {
  const own = tables.readLog();
  // With the log goes the meaning of every cursor that phones hold.
  if ((await store.size()) === 0)
    while (!(await store.replaceLog(await store.latestLog(), own)));
  const { name, lastNumber } = await store.latestLog();

  for (const installHash of tables.installHashes()) {
    const registration = tables.get(installHash);
    if (!registration || (await store.get(installHash))) continue;
    if (name !== own.name)
      for (const follow of registration.follows) follow.afterEntry = lastNumber;
    await store.put(installHash, registration);
  }
}

/**
 * The file is then removed, so that a later deletion leaves nothing behind.
 * Gives the reason if the file could not be read.
 */
export async function carryOver(
  dataDir: string,
  redis: Redis,
  store: RelayStore
): Promise<string | null> {
  const file = path.join(dataDir, RELAY_FILE.fileName);
  if (!existsSync(file)) return null;
  const { db, problem } = openDatabase(dataDir, RELAY_FILE);
  try {
    if (db.memory) return problem;
    const tables = new RelayTables(db);
    const { name } = tables.readLog();
    // A copy of the same folder must not bring back those deleted since.
    if (!(await redis.sismember(MOVED, name))) {
      if (tables.size() > 0) await copy(tables, store);
      await redis.sadd(MOVED, name);
    }
  } finally {
    db.close();
  }
  await rm(file);
  return problem;
}
