// Starts one of the scripts in `workers/` on its own thread.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { programDir, runsFromSource } from '../config/paths';

export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (!runsFromSource) {
    return new Worker(path.join(programDir, `${name}.worker.js`), options);
  }
  // A thread does not inherit its parent's TypeScript loader.
  const script = pathToFileURL(path.join(programDir, 'workers', `${name}.ts`));
  return new Worker(
    `import('tsx/esm/api').then(tsx => (tsx.register(), import(${JSON.stringify(script)})))`,
    { ...options, eval: true }
  );
}
