// Clears away what a killed process could not: its scratch folder, and files
// that it had begun to write.
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE } from '@sydney-transit/shared';
import { UNFINISHED } from './replaceFile';

const SCRATCH_PREFIX = 'sydney-transit-scratch-';
const SCRATCH_OWNER = new RegExp(`^${SCRATCH_PREFIX}(\\d+)-`);

const LONGEST_WRITE_MS = MINUTE;

async function removeWhere(
  folder: string,
  pattern: RegExp,
  isLeftOver: (match: RegExpExecArray, modifiedAt: number) => boolean
): Promise<void> {
  const names = await readdir(folder).catch(() => []);
  // One may belong to another user, or be removed by another process just now.
  await Promise.allSettled(
    names.map(async name => {
      const match = pattern.exec(name);
      const entry = path.join(folder, name);
      if (match && isLeftOver(match, (await stat(entry)).mtimeMs))
        await rm(entry, { recursive: true });
    })
  );
}

function hasEnded(pid: number): boolean {
  try {
    // Signal 0 is not sent; it only asks whether the process exists.
    return !process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** The caller removes it; if it is killed first, the next to want one does. */
export async function makeScratchFolder(): Promise<string> {
  await removeWhere(tmpdir(), SCRATCH_OWNER, ([, pid], modifiedAt) =>
    // A restarted container runs under the same number as before.
    Number(pid) === process.pid
      ? modifiedAt < performance.timeOrigin
      : hasEnded(Number(pid))
  );
  return mkdtemp(path.join(tmpdir(), `${SCRATCH_PREFIX}${process.pid}-`));
}

export async function removeUnfinishedWrites(dataDir: string): Promise<void> {
  // Files are dated by the system's clock, whatever the server's says.
  const cutOff = Date.now() - LONGEST_WRITE_MS;
  for (const folder of [dataDir, path.join(dataDir, 'timetables')])
    await removeWhere(folder, UNFINISHED, (_, modified) => modified < cutOff);
}
