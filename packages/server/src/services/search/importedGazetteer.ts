// The operator's gazetteer as a server reads it. A damaged file is set aside,
// with the reason, until it changes.
import Database from 'better-sqlite3';
import { InputError, messageOf } from '../errors';
import { OUT_OF_REACH, stampOf } from '../files/stamp';
import { Gazetteer } from './gazetteer';
import { explained, gazetteerFile, hasTables } from './schema';

export class ImportedGazetteer {
  /** Why the file is not in use, and how to mend it. */
  problem: string | null = null;
  private readonly file: string;
  private db: Database.Database | null = null;
  private gazetteer: Gazetteer | null = null;
  /** What the file was like when it was opened, or when it failed. */
  private stamp: string | null = null;
  private version: unknown;

  constructor(dataDir: string) {
    this.file = gazetteerFile(dataDir);
  }

  /** Asks with null if nothing is imported, and again with null if the file fails. */
  use<Answer>(ask: (gazetteer: Gazetteer | null) => Answer): Answer {
    try {
      return ask(this.current());
    } catch (error) {
      const failure = explained(error, this.file);
      if (!(failure instanceof InputError)) throw error;
      this.close();
      this.problem = messageOf(failure);
      return ask(null);
    }
  }

  close(): void {
    this.db?.close();
    this.db = this.gazetteer = null;
  }

  private current(): Gazetteer | null {
    const stamp = stampOf(this.file);
    // A file that is already open can still be read.
    if (stamp !== this.stamp && stamp !== OUT_OF_REACH) {
      this.close();
      [this.stamp, this.problem] = [stamp, null];
      if (stamp) this.db = new Database(this.file, { readonly: true });
    }
    if (!this.db || !hasTables(this.db)) return null;
    // An import shows in the log before the file itself changes.
    const version = this.db.pragma('data_version', { simple: true });
    if (!this.gazetteer || version !== this.version)
      this.gazetteer = new Gazetteer(this.db, 'import');
    this.version = version;
    return this.gazetteer.summary() ? this.gazetteer : null;
  }
}
