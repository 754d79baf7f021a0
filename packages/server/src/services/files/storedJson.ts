// A JSON file in the data folder that states its format, is written atomically
// and is read again whenever another process replaces it.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { InputError } from '../errors';

export interface JsonFormat<Content> {
  fileName: string;
  version: number;
  schema: z.ZodType<Content>;
}

const LOCK_WAIT_MS = 30_000;

const versioned = z.object({ version: z.number(), content: z.unknown() });

export class StoredJson<Content> {
  private readonly file: string;
  private last: { stamp: string; content: Content } | null = null;

  constructor(
    dataDir: string,
    private readonly format: JsonFormat<Content>
  ) {
    this.file = path.join(dataDir, format.fileName);
  }

  /** Null when there is no file. The same object until the file changes. */
  read(): Content | null {
    const stats = statSync(this.file, { throwIfNoEntry: false });
    if (!stats) return null;
    const stamp = `${stats.ino} ${stats.mtimeMs} ${stats.size}`;
    if (stamp !== this.last?.stamp)
      this.last = { stamp, content: this.parse() };
    return this.last.content;
  }

  write(content: Content): Promise<void> {
    return writeFileAtomic(this.file, this.textOf(content));
  }

  /**
   * For content made from what is stored: processes take turns, so that none
   * loses another's change. `change` gives null to leave the file alone.
   */
  update(change: () => Content | null): void {
    // SQLite's lock, unlike a marker file, ends with a process that is killed.
    const lock = new Database(`${this.file}.lock`, { timeout: LOCK_WAIT_MS });
    try {
      lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
      this.last = null;
      const content = change();
      if (content) writeFileAtomic.sync(this.file, this.textOf(content));
    } finally {
      lock.close();
    }
  }

  private textOf(content: Content): string {
    return JSON.stringify({ version: this.format.version, content });
  }

  private parse(): Content {
    const { fileName, version, schema } = this.format;
    const text = readFileSync(this.file, 'utf8');
    let cause = 'is damaged';
    try {
      const stored = versioned.parse(JSON.parse(text));
      if (stored.version === version) return schema.parse(stored.content);
      cause = `has format ${stored.version}, and this program reads format ${version}`;
    } catch {
      // Reported below, as damage.
    }
    throw new InputError(
      `${fileName} in the data folder ${cause}; delete it or import it again`
    );
  }
}
