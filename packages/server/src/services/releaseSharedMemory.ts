// V8 does not count shared memory when it decides to collect, so a quiet thread
// would otherwise keep every timetable and live feed that it had ever held.
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { SECOND } from '@sydney-transit/shared';

/** Time for the requests that hold the old data to end. */
const DELAY = 2 * SECOND;

let collect: (() => void) | undefined;
let timer: NodeJS.Timeout | null = null;

export function releaseSharedMemorySoon(): void {
  timer ??= setTimeout(() => {
    timer = null;
    if (!collect) {
      setFlagsFromString('--expose-gc');
      collect = runInNewContext('gc') as () => void;
    }
    collect();
  }, DELAY).unref();
}
