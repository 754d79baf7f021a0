// V8 does not count shared memory when it decides to collect, so a quiet thread
// would otherwise keep every timetable and live feed that it had ever held.
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { isMainThread } from 'node:worker_threads';
import { SECOND } from '@sydney-transit/shared';

/** Time for the requests that hold the old data to end. */
const DELAY = 2 * SECOND;
/** A busier thread collects by itself, in steps too short to hold up a call. */
const QUIET_SHARE = 0.2;

let collect: (() => void) | undefined;
let isWaiting = false;

export function releaseSharedMemorySoon(): void {
  if (isWaiting) return;
  isWaiting = true;
  const before = performance.eventLoopUtilization();
  setTimeout(() => {
    isWaiting = false;
    const { utilization } = performance.eventLoopUtilization(before);
    if (isMainThread && utilization > QUIET_SHARE) return;
    if (!collect) {
      setFlagsFromString('--expose-gc');
      collect = runInNewContext('gc') as () => void;
    }
    collect();
  }, DELAY).unref();
}
