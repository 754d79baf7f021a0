// Keeps the relay's records in the data folder, for a server on its own.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { HOUR, SECOND } from '@sydney-transit/shared';
import { elapsedSince, type Clock } from '../../config/clock';
import { messageOf } from '../errors';
import { openDatabase, type OpenedDatabase } from '../files/database';
import { openThreads } from '../threads';
import type { LogState, Registration, RelayStore } from './relayStore';
import { RELAY_FILE, RelayTables } from './relayTables';

/** What `workers/scrub.ts` is given. */
export interface ScrubOrder {
  file: string;
  whateverSize: boolean;
}

const sizeOf = (registration?: Registration): number =>
  registration ? 1 + registration.follows.length : 0;

export class FileRelayStore implements RelayStore {
  onChange: RelayStore['onChange'];
  readonly hasRecordsOutOfReach: boolean;
  private readonly opened: OpenedDatabase;
  private readonly tables: RelayTables;
  private readonly scrubber = openThreads<ScrubOrder, boolean>('scrub', {
    minThreads: 0,
    idleTimeout: 10 * SECOND,
  });
  private rows: number;
  private log: LogState;
  private logInFile: LogState;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private writeFailure: string | null = null;
  private nextScrub: Promise<void> | null = null;
  private isRewriteOwed: boolean;
  private rewrittenAt = -Infinity;

  constructor(
    dataDir: string,
    private readonly clock: Clock
  ) {
    // The last process may have ended with a rewrite owing.
    this.isRewriteOwed = existsSync(path.join(dataDir, RELAY_FILE.fileName));
    this.opened = openDatabase(dataDir, RELAY_FILE);
    this.hasRecordsOutOfReach = this.isRewriteOwed && this.opened.db.memory;
    this.tables = new RelayTables(this.opened.db);
    this.rows = this.tables.size();
    this.log = this.logInFile = this.tables.readLog();
  }

  get(installHash: string): Promise<Registration | undefined> {
    return Promise.resolve(this.tables.get(installHash));
  }

  async put(installHash: string, registration: Registration): Promise<void> {
    await this.write(() => {
      const growth =
        sizeOf(registration) - sizeOf(this.tables.get(installHash));
      this.tables.put(installHash, registration);
      this.rows += growth;
    });
    this.onChange?.(installHash);
  }

  markUsed(installHash: string, day: number): Promise<void> {
    return this.write(() => this.tables.markUsed(installHash, day));
  }

  async remove(installHash: string): Promise<void> {
    await this.write(() => {
      const freed = sizeOf(this.tables.get(installHash));
      this.tables.remove(installHash);
      this.rows -= freed;
    });
    this.onChange?.(installHash);
    await (this.nextScrub ??= this.scrub(false));
  }

  size(): Promise<number> {
    return Promise.resolve(this.rows);
  }

  async tidy(oldestKeptDay: number): Promise<void> {
    await this.inTurn(() => {
      if (!this.tables.removeUnusedSince(oldestKeptDay)) return;
      this.rows = this.tables.size();
      this.isRewriteOwed = true;
    });
    const isDue = elapsedSince(this.rewrittenAt, this.clock) >= HOUR;
    if (!this.isRewriteOwed || !isDue) return;
    this.rewrittenAt = this.clock.now();
    await this.scrub(true);
  }

  logAtHand(): LogState {
    return this.log;
  }

  latestLog(): Promise<LogState> {
    return Promise.resolve(this.log);
  }

  /** Alerts go out even on a full disk, and the file catches up when it can. */
  async replaceLog(from: LogState, to: LogState): Promise<boolean> {
    if (from !== this.log) return false;
    this.log = to;
    await this.write(() => {
      this.tables.writeLog(this.logInFile, to);
      this.logInFile = to;
    }).catch(() => {});
    this.onChange?.(null);
    return true;
  }

  problems(): string[] {
    return [this.opened.problem ?? [], this.writeFailure ?? []].flat();
  }

  async close(): Promise<void> {
    await this.inTurn(() => this.opened.db.close());
    await this.scrubber.destroy();
  }

  /** A write would block this thread if it met the scrubber's lock. */
  private inTurn(work: () => unknown): Promise<unknown> {
    const done = this.lastWrite.then(work);
    this.lastWrite = done.catch(() => {});
    return done;
  }

  private async write(work: () => unknown): Promise<void> {
    try {
      await this.inTurn(work);
      this.writeFailure = null;
    } catch (error) {
      this.writeFailure = `${RELAY_FILE.fileName} cannot be written (${messageOf(error)}), so followed lines cannot be changed. Free some space in the data folder, or make it writable.`;
      throw error;
    }
  }

  /** One that fails stays owed. */
  private scrub(whateverSize: boolean): Promise<void> {
    const { name: file, memory } = this.opened.db;
    return this.write(async () => {
      this.nextScrub = null;
      this.isRewriteOwed = !memory;
      if (memory) return;
      this.isRewriteOwed = !(await this.scrubber.run({ file, whateverSize }));
    }).catch(() => {});
  }
}
