// The data folder itself, without which the server still serves what is bundled.
import { accessSync, constants } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { messageOf } from '../errors';

/** If it cannot be made, each service that must write says so. */
export async function makeDataFolder(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true }).catch(() => {});
}

export function dataFolderProblems(dataDir: string): string[] {
  try {
    // The closing separator refuses a file.
    accessSync(dataDir + path.sep, constants.R_OK | constants.X_OK);
    return [];
  } catch (error) {
    return [
      `The data folder cannot be opened (${messageOf(error)}). Give it to the server's user, or name another with --data, and restart.`,
    ];
  }
}
