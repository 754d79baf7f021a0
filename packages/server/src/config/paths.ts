// Where the program finds its own files, built or run from source.
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const here = fileURLToPath(import.meta.url);

export const runsFromSource = here.endsWith('.ts');

/** `src/` when run from source, `dist/` when built. */
export const programDir = path.resolve(here, runsFromSource ? '../..' : '..');

export const previewDir = runsFromSource
  ? path.resolve(programDir, '../../../dist/preview')
  : path.join(programDir, 'preview');
