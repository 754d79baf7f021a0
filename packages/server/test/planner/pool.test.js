// The planner's threads, and how callers share them.
import { availableParallelism } from 'node:os';
import { TRANSIT_MODES } from '@sydney-transit/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FairQueue } from '../../src/services/fairQueue';
import {
  MAX_WAITING_PLANS,
  openPlanners,
} from '../../src/services/transit/pool';
import { openTimetables } from '../../src/services/transit/timetables';
import { importFeeds } from '../support/gtfs';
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
  const room = availableParallelism() + MAX_WAITING_PLANS;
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
  const queue = new FairQueue({ slots: 1, maxWaiting: 100 });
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
