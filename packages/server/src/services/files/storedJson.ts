// A JSON file in the data folder that states its format, is written atomically
// and is read again whenever another process replaces it.
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { InputError, messageOf } from '../errors';
import { takeLock } from './fileLock';
import { replaceFile, replaceFileSync } from './replaceFile';
import { stampOf } from './stamp';

export interface JsonFormat<Content> {
  fileName: string;
  version: number;
  schema: z.ZodType<Content>;
}

const LOCK_WAIT_MS = 30_000;

const versioned = z.object({ version: z.number(), content: z.unknown() });

export class StoredJson<Content> {
  readonly file: string;
  private last: { stamp: string; content: Content | InputError } | null = null;
  private saveFailure: string | null = null;

  constructor(
    dataDir: string,
    readonly format: JsonFormat<Content>
  ) {
    this.file = path.join(dataDir, format.fileName);
  }

  /** Null when there is no file. The same object until the file changes. */
  read(): Content | null {
    const content = this.load();
    if (content instanceof InputError) throw content;
    return content;
  }

  /** Like `read`, but a damaged file counts as none, and `problems` names it. */
  readIfSound(): Content | null {
    const content = this.load();
    return content instanceof InputError ? null : content;
  }

  /** What is wrong with the file, or with the last `save`, and the fix. */
  problems(): string[] {
    const content = this.load();
    return [
      ...(content instanceof InputError ? [content.message] : []),
      ...(this.saveFailure ? [this.saveFailure] : []),
    ];
  }

  /** A damaged file is first kept beside the new one, as `NAME.damaged`. */
  async write(content: Content): Promise<void> {
    if (this.load() instanceof InputError)
      copyFileSync(this.file, `${this.file}.damaged`);
    await replaceFile(this.file, this.textOf(content));
  }

  writeSync(content: Content): void {
    replaceFileSync(this.file, this.textOf(content));
  }

  /** Like `write`, for what the server can do without: a failure is only a problem. */
  async save(content: Content): Promise<void> {
    this.saveFailure = await this.write(content).then(
      () => null,
      (error: unknown) =>
        `${this.format.fileName} cannot be saved (${messageOf(error)}); free some space in the data folder, or make it writable`
    );
  }

  /**
   * For content made from what is stored: processes take turns, so that none
   * loses another's change. `change` gives null to leave the file alone.
   */
  update(change: () => Content | null): void {
    const lock = takeLock(`${this.file}.lock`, LOCK_WAIT_MS);
    try {
      this.last = null;
      const content = change();
      if (content) this.writeSync(content);
    } finally {
      lock.close();
    }
  }

  private textOf(content: Content): string {
    return JSON.stringify({ version: this.format.version, content });
  }

  /** Like `read`, but gives the fault in place of throwing it. */
  load(): Content | InputError | null {
    const stamp = stampOf(this.file);
    if (!stamp) return null;
    if (stamp !== this.last?.stamp)
      this.last = { stamp, content: this.parse() };
    return this.last.content;
  }

  private parse(): Content | InputError {
    const { fileName, version, schema } = this.format;
    const fault = (cause: string): InputError =>
      new InputError(`${fileName} in the data folder ${cause}`);
    try {
      const stored = versioned.parse(
        JSON.parse(readFileSync(this.file, 'utf8'))
      );
      return stored.version === version
        ? schema.parse(stored.content)
        : fault(
            `has format ${stored.version}, and this program reads format ${version}; run the version that wrote it`
          );
    } catch (error) {
      return error instanceof Error && 'syscall' in error
        ? fault(`cannot be read (${error.message})`)
        : fault('is damaged; restore it, delete it or import it again');
    }
  }
}
