// A thread that plans journeys on the timetable that it was started with.
import { parentPort, workerData } from 'node:worker_threads';
import {
  Planner,
  Timetable,
  type TimetableData,
} from '@sydney-transit/transit';
import type { PlanOrder } from '../services/transit/pool';
import { releaseSharedMemorySoon } from '../services/releaseSharedMemory';

const planner = new Planner(new Timetable(workerData as TimetableData));

parentPort?.on('message', ({ request, feeds }: PlanOrder) => {
  parentPort?.postMessage(planner.plan(request, feeds));
  if (feeds.length > 0) releaseSharedMemorySoon();
});
