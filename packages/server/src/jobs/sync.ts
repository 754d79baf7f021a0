// `sync` on the command line, and the same once a day inside `serve`.
import { rm } from 'node:fs/promises';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import { elapsedSince } from '../config/clock';
import type { ServerContext } from '../config/context';
import { InputError, messageOf } from '../services/errors';
import { makeScratchFolder } from '../services/files/leftovers';
import { StoredJson } from '../services/files/storedJson';
import { withSyncLock } from '../services/files/syncLock';
import { TFNSW_KEY_FIX } from '../services/providers/providers';
import { SYNC_STATE, isSyncDue } from '../services/providers/syncState';
import { REDIS_DOWN, connectRedis, withRedisLock } from '../services/redis';
import { runOnce } from '../services/threads';
import type { JobContext } from './job';
import { runSync } from './syncRun';
import { SYNC_SOURCES } from './syncSources';

/** How soon a replica takes over from one that was lost while it synced. */
const CHECK_EVERY_MS = 5 * SECOND;
/** For a run that crashed before it could record its end. */
const RETRY_AFTER_MS = 30 * MINUTE;

/** What the worker in `workers/sync.ts` is given. */
export interface SyncOrder extends Pick<ServerContext, 'dataDir' | 'settings'> {
  downloadDir: string;
  now: number;
}

async function withDownloadDir(
  dataDir: string,
  use: (dir: string) => Promise<void>
): Promise<void> {
  const dir = await makeScratchFolder();
  try {
    await withSyncLock(dataDir, () => use(dir));
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

export async function syncOnce(
  context: ServerContext,
  job: JobContext
): Promise<void> {
  const { dataDir, settings } = context;
  if (!settings.TFNSW_API_KEY) throw new InputError(TFNSW_KEY_FIX);
  const redis = await connectRedis(settings.REDIS_URL);
  try {
    if (redis && redis.status !== 'ready') throw new InputError(REDIS_DOWN);
    await withDownloadDir(dataDir, downloadDir =>
      runSync({ ...context, redis }, job, {
        sources: SYNC_SOURCES,
        downloadDir,
      })
    );
  } finally {
    redis?.disconnect();
  }
}

export interface SyncHost {
  /** On a replica, exchanges imported files with the others now. */
  shareFiles: () => Promise<void>;
  /** Shows it in `/health`. */
  noteSyncFailure: (cause: string) => void;
}

/** Returns the function that stops it, along with any run under way. */
export function syncDaily(
  { dataDir, clock, settings, log, redis }: ServerContext,
  { shareFiles, noteSyncFailure }: SyncHost
): () => Promise<void> {
  if (!settings.TFNSW_API_KEY) return () => Promise.resolve();
  const state = new StoredJson(dataDir, SYNC_STATE);
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
  let startedAt = -Infinity;

  const isDue = (): boolean =>
    elapsedSince(startedAt, clock) >= RETRY_AFTER_MS &&
    isSyncDue(state.readIfSound(), clock.now());

  function run(stop: AbortSignal): Promise<void> {
    const now = (startedAt = clock.now());
    return withDownloadDir(dataDir, downloadDir => {
      const order: SyncOrder = { dataDir, settings, downloadDir, now };
      return runOnce<void>('sync', order, {
        priority: 'low',
        signal: stop,
        report: line => log.info({ job: 'sync' }, line),
      }).catch((error: unknown) => {
        if (!stop.aborted) throw error;
      });
    });
  }

  async function runIfDue(): Promise<void> {
    if (!isDue()) return;
    if (!redis) return run(stopping.signal);
    if (redis.status !== 'ready') return;
    await withRedisLock(redis, { name: 'sync', waitMs: 0 }, async lockLost => {
      // Another replica may have just finished.
      await shareFiles();
      if (!isDue()) return;
      await run(AbortSignal.any([stopping.signal, lockLost])).finally(
        shareFiles
      );
      if (lockLost.aborted) startedAt = -Infinity;
    });
  }

  function check(): void {
    running ??= runIfDue()
      .catch((error: unknown) => {
        log.warn({ job: 'sync' }, messageOf(error));
        noteSyncFailure(messageOf(error));
      })
      .finally(() => (running = null));
  }

  check();
  const timer = setInterval(check, CHECK_EVERY_MS).unref();
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  };
}
