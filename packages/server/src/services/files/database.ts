// Opens a SQLite file that the server writes as it runs.
import Database from 'better-sqlite3';
import { InputError, messageOf } from '../errors';

/**
 * A new file is given `schema`; one of another version is refused. A committed
 * write outlives the process, however that ends.
 */
export function openDatabase(
  file: string,
  version: number,
  schema: string
): Database.Database {
  let db: Database.Database | undefined;
  try {
    const opened = (db = new Database(file));
    const createOrCheck = opened.transaction(() => {
      const found = Number(opened.pragma('user_version', { simple: true }));
      if (found === 0) opened.exec(schema).pragma(`user_version = ${version}`);
      else if (found !== version)
        throw new Error(
          `it has format ${found}, and this program reads ${version}`
        );
    });
    createOrCheck.immediate();
    return opened.exec(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL'
    );
  } catch (error) {
    db?.close();
    throw new InputError(`${file}: ${messageOf(error)}`);
  }
}
