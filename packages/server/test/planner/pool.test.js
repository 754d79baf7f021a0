// The planner's threads and their queue.
import { TRANSIT_MODES } from '@sydney-transit/shared';
import { expect, test } from 'vitest';
import { PlannerPool } from '../../src/services/transit/pool';
import { timetableOf } from '../support/gtfs';
import { WEDNESDAY_NINE } from '../support/testApi';

test('refuses excess plans, and finishes the rest though retired', async () => {
  const timetable = await timetableOf({ trips: { t: 'A 09:10, B 09:30' } });
  const request = {
    from: timetable.findStop('A'),
    to: timetable.findStop('B'),
    time: Date.parse(WEDNESDAY_NINE),
    timeMode: 'depart',
    modes: TRANSIT_MODES,
    maxWalk: 800,
  };
  const pool = new PlannerPool(timetable);
  const outcomes = Array.from({ length: 40 }, () =>
    pool.plan({ request, feeds: [] }).then(
      plan => plan.journeys.length,
      error => error.code
    )
  );
  pool.retire();
  const settled = await Promise.all(outcomes);
  expect(settled.slice(0, 33)).toEqual(Array(33).fill(2));
  expect(settled.slice(34)).toEqual(Array(6).fill('planner_busy'));
});
