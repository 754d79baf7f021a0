// `sync` on the command line, and the same once a day inside `serve`.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@sydney-transit/shared';
import { InputError, messageOf } from '../services/errors';
import { workerFile } from '../config/paths';
import type { ServerContext } from '../config/context';
import { makeScratchFolder } from '../services/files/leftovers';
import { StoredJson } from '../services/files/storedJson';
import { TFNSW_KEY_FIX, type Providers } from '../services/providers/providers';
import { SYNC_STATE, isSyncDue } from '../services/providers/syncState';
import type { JobContext } from './job';
import { runSync } from './syncRun';
import { SYNC_SOURCES } from './syncSources';

const CHECK_EVERY_MS = 30 * MINUTE;

/** What the worker in `workers/sync.ts` is started with. */
export interface SyncOrder extends Pick<ServerContext, 'dataDir' | 'settings'> {
  downloadDir: string;
  now: number;
}

async function withDownloadDir(
  use: (dir: string) => Promise<unknown>
): Promise<void> {
  const dir = await makeScratchFolder();
  try {
    await use(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

export async function syncOnce(
  context: ServerContext,
  job: JobContext
): Promise<void> {
  if (!context.settings.TFNSW_API_KEY) throw new InputError(TFNSW_KEY_FIX);
  await withDownloadDir(downloadDir =>
    runSync(context, job, { sources: SYNC_SOURCES, downloadDir })
  );
}

/** Returns the function that stops it, along with any run under way. */
export function syncDaily(
  { dataDir, clock, settings, log }: ServerContext,
  providers: Providers
): () => Promise<void> {
  if (!providers.tfnsw) return () => Promise.resolve();
  const state = new StoredJson(dataDir, SYNC_STATE);
  let worker: Worker | undefined;
  let running: Promise<void> | null = null;
  let isStopped = false;

  async function runIfDue(): Promise<void> {
    if (!isSyncDue(state.readIfSound(), clock.now())) return;
    await withDownloadDir(async downloadDir => {
      if (isStopped) return;
      const order: SyncOrder = {
        dataDir,
        settings,
        downloadDir,
        now: clock.now(),
      };
      worker = new Worker(workerFile('sync'), { workerData: order });
      worker.on('message', (line: string) => log.info({ job: 'sync' }, line));
      await once(worker, 'exit');
    });
  }

  function check(): void {
    running ??= runIfDue()
      .catch((error: unknown) => log.warn({ job: 'sync' }, messageOf(error)))
      .finally(() => (running = null));
  }

  check();
  const timer = setInterval(check, CHECK_EVERY_MS).unref();
  return async () => {
    isStopped = true;
    clearInterval(timer);
    await worker?.terminate();
    await running;
  };
}
