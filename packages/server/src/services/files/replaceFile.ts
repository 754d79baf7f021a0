// Replaces a file whole, or fails and leaves it as it was.
import { randomInt } from 'node:crypto';
import {
  chmodSync,
  chownSync,
  existsSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { writeFile } from 'node:fs/promises';

/** A file's name has a number added until it is complete. */
export const UNFINISHED = /\.(json|timetable)\.\d{5,10}$/;

function namesFor(file: string): { target: string; draft: string } {
  const target = existsSync(file) ? realpathSync(file) : file;
  return { target, draft: `${target}.${randomInt(1e9, 1e10)}` };
}

/** The server must still be able to read a file that root has imported again. */
function putInPlace(draft: string, target: string): void {
  const old = statSync(target, { throwIfNoEntry: false });
  if (old) chmodSync(draft, old.mode);
  if (old && process.getuid?.() === 0) chownSync(draft, old.uid, old.gid);
  renameSync(draft, target);
}

export async function replaceFile(
  file: string,
  content: string | Buffer
): Promise<void> {
  const { target, draft } = namesFor(file);
  try {
    await writeFile(draft, content, { flush: true });
    putInPlace(draft, target);
  } finally {
    rmSync(draft, { force: true });
  }
}

export function replaceFileSync(file: string, content: string): void {
  const { target, draft } = namesFor(file);
  try {
    writeFileSync(draft, content, { flush: true });
    putInPlace(draft, target);
  } finally {
    rmSync(draft, { force: true });
  }
}
