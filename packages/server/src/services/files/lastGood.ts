// Stands in for a JSON file that cannot be read: with its last good content,
// which a copy beside it keeps through a restart.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { InputError } from '../errors';
import { StoredJson } from './storedJson';

export class LastGood<Content> {
  /** At the last `read`, neither the file nor a copy could be read. */
  isLost = false;
  private readonly copy: StoredJson<Content>;
  private content: Content | null = null;

  constructor(private readonly stored: StoredJson<Content>) {
    const { dir, name } = path.parse(stored.file);
    const fileName = `${name}.last-good.json`;
    this.copy = new StoredJson(dir, { ...stored.format, fileName });
  }

  /** Null if the file has been deleted, or `isLost`. */
  read(): Content | null {
    const found = this.stored.load();
    const isUnreadable = found instanceof InputError;
    if (isUnreadable) this.content ??= this.copy.readIfSound();
    else {
      if (found && found !== this.content) this.keep(found);
      this.content = found;
    }
    this.isLost = isUnreadable && !this.content;
    return this.content;
  }

  problems(): string[] {
    return this.stored
      .problems()
      .map(problem =>
        this.copy.readIfSound()
          ? `${problem}. Its last good copy is ${this.copy.format.fileName}`
          : problem
      );
  }

  private keep(content: Content): void {
    if (isDeepStrictEqual(content, this.copy.readIfSound())) return;
    try {
      // Removed first, so that a full disk leaves no copy rather than an old one.
      rmSync(this.copy.file, { force: true });
      this.copy.writeSync(content);
    } catch {
      // The file itself is sound, and the next start tries again.
    }
  }
}
