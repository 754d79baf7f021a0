// The planner's threads, and how callers share them.
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { TRANSIT_MODES } from '@sydney-transit/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FairQueue } from '../../src/services/fairQueue';
import { openThreads } from '../../src/services/threads';
import {
  MAX_WAITING_PLANS,
  openPlanners,
} from '../../src/services/transit/pool';
import { openTimetables } from '../../src/services/transit/timetables';
import { importFeeds } from '../support/gtfs';
import { scratchDir } from '../support/scratch';
import { testContext } from '../support/testApi';

test("a flood's excess is refused, and none of the plans that others ask for after it", async () => {
  const dataDir = await importFeeds({
    test: { trips: { t: 'A 09:10, B 09:30' } },
  });
  const context = testContext({ dataDir });
  const timetables = openTimetables(context);
  const planners = openPlanners(timetables, context.clock);
  await timetables.refresh();
  onTestFinished(() => Promise.all([planners.close(), timetables.close()]));
  const request = {
    from: timetables.required().findStop('A'),
    to: timetables.required().findStop('B'),
    time: context.clock.now(),
    timeMode: 'depart',
    modes: TRANSIT_MODES,
    maxWalk: 800,
  };
  const plans = (count, callerOf) =>
    Promise.all(
      Array.from({ length: count }, (_, i) =>
        planners
          .poolFor(callerOf(i))
          .plan({ request, feeds: [] })
          .then(
            plan => plan.journeys[0].legs[0].plannedDep,
            error => error.code
          )
      )
    );
  const room = Math.min(availableParallelism(), 2) + MAX_WAITING_PLANS;
  const [flood, others] = await Promise.all([
    plans(room + 5, () => 'flood'),
    plans(20, i => `phone ${i}`),
  ]);
  expect(others).toEqual(Array(20).fill('2027-01-12T22:10:00.000Z'));
  expect(flood.filter(outcome => outcome === 'planner_busy')).toHaveLength(25);
});

test('callers take turns by what their tasks cost, not by their number', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const queue = new FairQueue({ slots: () => 1, maxWaiting: 100 });
  let order = '';
  const run = (caller, cost) =>
    queue.run(caller, async () => {
      order += caller;
      vi.advanceTimersByTime(cost);
    });
  await Promise.all([
    ...Array.from({ length: 3 }, () => run('D', 35)),
    ...Array.from({ length: 8 }, () => run('c', 10)),
  ]);
  expect(order).toBe('DccccDcccDc');
});

test('a stream of newcomers does not hold up a caller with several tasks', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const queue = new FairQueue({ slots: () => 1, maxWaiting: 100 });
  const order = [];
  const newcomers = [];
  const run = caller =>
    queue.run(caller, async () => {
      order.push(caller);
      vi.advanceTimersByTime(10);
      if (order.length < 50) newcomers.push(run(`new ${order.length}`));
    });
  await Promise.all([run('carrier'), run('carrier')]);
  for (const newcomer of newcomers) await newcomer;
  // They join at 0, 5 and 8 ms, and the fourth after the carrier's 10.
  expect(order.lastIndexOf('carrier')).toBe(4);
});

test('a waiting task takes a thread that comes free, not one that is starting', async () => {
  const filename = path.join(scratchDir(), 'worker.mjs');
  // Every thread but the first stays at its start.
  writeFileSync(
    filename,
    `import { workerData } from 'node:worker_threads';
    if (Atomics.add(workerData, 0, 1) > 0) Atomics.wait(workerData, 1, 0);
    export default task => task;`
  );
  const workerData = new Int32Array(new SharedArrayBuffer(8));
  const threads = openThreads('', { filename, workerData, maxThreads: 2 });
  onTestFinished(() => threads.destroy());
  await threads.run('first');
  expect(await Promise.all([threads.run('a'), threads.run('b')])).toEqual([
    'a',
    'b',
  ]);
  expect([threads.threads.length, threads.startedCount()]).toEqual([2, 1]);
});
