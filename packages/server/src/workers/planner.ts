// A thread that plans journeys on the timetable that it was started with.
import { parentPort, workerData } from 'node:worker_threads';
import { Planner } from '../services/planner/planner';
import type { PlanOrder } from '../services/planner/pool';
import { releaseSharedMemorySoon } from '../services/releaseSharedMemory';
import type { TimetableData } from '../services/timetable/layout';
import { Timetable } from '../services/timetable/timetable';

const planner = new Planner(new Timetable(workerData as TimetableData));

parentPort?.on('message', ({ request, feeds }: PlanOrder) => {
  parentPort?.postMessage(planner.plan(request, feeds));
  if (feeds.length > 0) releaseSharedMemorySoon();
});
