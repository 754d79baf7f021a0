// Where the program finds the files that were built with it.
import path from 'node:path';

/** A thread cannot load TypeScript, so even tests use the built workers. */
const builtDir = import.meta.filename.endsWith('.ts')
  ? path.resolve(import.meta.dirname, '../../../../dist')
  : import.meta.dirname;

export const previewDir = path.join(builtDir, 'preview');

/** The build of a script in `workers/`. */
export const workerFile = (name: string): string =>
  path.join(builtDir, `${name}.worker.js`);
