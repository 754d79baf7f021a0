// Runs one sync away from the thread that answers requests.
import { parentPort } from 'node:worker_threads';
import { clockStartingAt } from '../config/clock';
import { backgroundJob } from '../jobs/job';
import type { SyncOrder } from '../jobs/sync';
import { runSync } from '../jobs/syncRun';
import { SYNC_SOURCES } from '../jobs/syncSources';
import { connectRedis } from '../services/redis';

export default async function sync({
  dataDir,
  downloadDir,
  settings,
  now,
}: SyncOrder): Promise<void> {
  const redis = await connectRedis(settings.REDIS_URL);
  const context = { dataDir, settings, redis, clock: clockStartingAt(now) };
  const job = backgroundJob(context, line => parentPort?.postMessage(line));
  await runSync(context, job, { sources: SYNC_SOURCES, downloadDir }).finally(
    () => redis?.disconnect()
  );
}
