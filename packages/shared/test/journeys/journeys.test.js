// The order, badge and time window of trip results.
import { expect, test } from 'vitest';
import {
  journeyAsScheduled,
  journeyBadge,
  orderJourneys,
  planTimeProblem,
} from '../../src';

const at = clock => `2027-01-13T${clock}+11:00`;

const ride = (estimate, cancelled = false) => ({
  mode: 'bus',
  plannedDep: at('08:00:00'),
  estimatedDep: estimate && at(estimate),
  plannedArr: at('08:30:00'),
  estimatedArr: null,
  cancelled,
});

const journey = (id, leaves, arrives, cancelled) => ({
  id,
  departAt: at(`${leaves}:00`),
  arriveAt: at(`${arrives}:00`),
  legs: [ride(null, cancelled)],
});

test.each(['depart', 'arrive'])(
  'orders for %s with cancellations last',
  timeMode => {
    const journeys = [
      journey('gone', '07:50', '09:10', true),
      journey('quick', '08:10', '08:40'),
      journey('slow', '08:00', '09:00'),
    ];
    const ids = orderJourneys(journeys, timeMode).map(({ id }) => id);
    expect(ids).toEqual(['slow', 'quick', 'gone']);
  }
);

test('keeps the six nearest the time asked for', () => {
  const journeys = [3, 1, 7, 5, 2, 6, 4].map(i =>
    journey(i, `08:0${i}`, `09:0${i}`)
  );
  const ids = timeMode => orderJourneys(journeys, timeMode).map(j => j.id);
  expect(ids('depart')).toEqual([1, 2, 3, 4, 5, 6]);
  expect(ids('arrive')).toEqual([7, 6, 5, 4, 3, 2]);
});

test.each([
  [[ride(null)], 'scheduled'],
  [[ride('08:00:00'), ride('08:00:59')], 'on time'],
  [[ride(null), ride('08:00:00')], 'scheduled'],
  [[{ ...ride('08:00:00'), estimatedArr: at('08:45:00') }], '+15 min'],
  [[{ ...ride('08:00:00'), estimatedArr: at('08:25:00') }], 'on time'],
  [[ride('08:02:00'), ride('08:05:00'), ride('07:50:00')], '+5 min'],
  [[ride('08:05:00'), ride(null, true)], 'cancelled'],
  [[{ mode: 'walk' }], undefined],
])('badges journey %# by its most worrying ride', (legs, label) => {
  expect(journeyBadge({ legs })?.label).toBe(label);
});

test.each([
  ['2027-01-13T07:59:59+11:00', false],
  ['2027-01-13T08:00:00+11:00', true],
  ['2027-02-10T09:00:30+11:00', true],
  ['2027-02-10T09:00:31+11:00', false],
])('at 09:00:30, a plan for %s is allowed: %s', (time, isAllowed) => {
  const problem = planTimeProblem(Date.parse(time), Date.parse(at('09:00:30')));
  expect(problem === null).toBe(isAllowed);
});

test('a journey at its planned times lasts as long as they read', () => {
  const leg = { ...ride('08:05:00'), plannedDep: at('08:00:50'), stops: [] };
  expect(journeyAsScheduled({ legs: [leg] })).toMatchObject({
    departAt: '2027-01-12T21:00:50.000Z',
    arriveAt: '2027-01-12T21:30:00.000Z',
    durationMin: 30,
  });
});
