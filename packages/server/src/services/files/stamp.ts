// Tells when a file has changed, without reading it.
import { statSync } from 'node:fs';

/** It may well exist, but its folder cannot be entered. */
export const OUT_OF_REACH = 'out of reach';

/** Null when there is no such file. Never throws. */
export function stampOf(file: string): string | null {
  try {
    const stats = statSync(file, { throwIfNoEntry: false });
    return stats ? `${stats.ino} ${stats.ctimeMs} ${stats.size}` : null;
  } catch {
    return OUT_OF_REACH;
  }
}
