// Temporary folders for tests.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const scratchDirs = [];

export function scratchDir() {
  scratchDirs.push(mkdtempSync(path.join(tmpdir(), 'sydney-transit-test-')));
  return scratchDirs.at(-1);
}

export function removeScratchDirs() {
  for (const dir of scratchDirs.splice(0))
    rmSync(dir, { recursive: true, force: true });
}
