// The thread that lays large realtime feeds over one timetable, in turn.
import { parentPort, workerData } from 'node:worker_threads';
import { layFeed, type RawFeed } from '../../../transit/src/realtime/layFeed';
import { releaseSharedMemorySoon } from '../services/releaseSharedMemory';
import type { TimetableData } from '../../../transit/src/timetable/layout';
import { Timetable } from '../../../transit/src/timetable/timetable';

const timetable = new Timetable(workerData as TimetableData);

parentPort?.on('message', (feed: RawFeed) => {
  try {
    parentPort?.postMessage(layFeed(timetable, feed));
  } catch {
    parentPort?.postMessage(null);
  }
  releaseSharedMemorySoon();
});
