// A thread that plans journeys on the timetable that it was started with.
import { parentPort, workerData } from 'node:worker_threads';
import { Planner } from '../../../transit/src/routing/planner';
import type { PlanOrder } from '../services/transit/pool';
import { releaseSharedMemorySoon } from '../services/releaseSharedMemory';
import type { TimetableData } from '../../../transit/src/timetable/layout';
import { Timetable } from '../../../transit/src/timetable/timetable';

const planner = new Planner(new Timetable(workerData as TimetableData));

parentPort?.on('message', ({ request, feeds }: PlanOrder) => {
  parentPort?.postMessage(planner.plan(request, feeds));
  if (feeds.length > 0) releaseSharedMemorySoon();
});
