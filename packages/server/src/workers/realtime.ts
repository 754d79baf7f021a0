// The thread that lays large realtime feeds over one timetable, in turn.
import { parentPort, workerData } from 'node:worker_threads';
import {
  applyFeed,
  Timetable,
  type RawFeed,
  type TimetableData,
} from '@sydney-transit/transit';
import { releaseSharedMemorySoon } from '../services/releaseSharedMemory';

const timetable = new Timetable(workerData as TimetableData);

parentPort?.on('message', (feed: RawFeed) => {
  try {
    parentPort?.postMessage(applyFeed(timetable, feed));
  } catch {
    parentPort?.postMessage(null);
  }
  releaseSharedMemorySoon();
});
