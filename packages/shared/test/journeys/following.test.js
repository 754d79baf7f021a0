// A journey under live updates: its changes, where it breaks, and when it leaves.
import { expect, test } from 'vitest';
import {
  breakageOf,
  breakageWithoutLive,
  changesOf,
  formatClock,
  journeyAsScheduled,
  leavingOf,
  pageBeside,
  rideKeyOf,
  withRideUpdates,
  withRides,
} from '../../src';

const iso = clock => clock && `2027-01-13T${clock}:00+11:00`;
const at = clock => Date.parse(iso(clock));
const clock = time => formatClock(Date.parse(time));

const leg = (routeName, leaves, arrives, more) => ({
  mode: routeName ? 'bus' : 'walk',
  routeName,
  tripId: routeName || null,
  fromStop: { stopId: 'from' },
  toStop: { stopId: 'to' },
  plannedDep: iso(leaves),
  plannedArr: iso(arrives),
  estimatedDep: null,
  estimatedArr: null,
  cancelled: false,
  stops: [],
  ...more,
});
const journeyOf = (...legs) => withRides({ legs }, ride => ride);
const update = (ride, leaves, arrives, more) => ({
  key: rideKeyOf(ride),
  estimatedDep: iso(leaves),
  estimatedArr: iso(arrives),
  canBoard: true,
  canAlight: true,
  stops: [],
  ...more,
});

const ferry = leg('F1', '08:05', '08:25');
const train = leg('T2', '08:33', '08:50');
const commute = journeyOf(
  leg('', '08:00', '08:05'),
  ferry,
  leg('', '08:25', '08:29'),
  train
);
const lateFerry = withRideUpdates(
  commute,
  [update(ferry, '08:10', '08:30')],
  at('08:00')
);

test('walks move with their rides, and one too long for the gap loses the connection', () => {
  expect(clock(lateFerry.departAt)).toBe('08:05');
  expect(clock(lateFerry.legs[2].estimatedArr)).toBe('08:34');
  expect(breakageOf(commute)).toBeNull();
  expect(breakageOf(lateFerry)).toMatchObject({
    cause: 'missed',
    ride: { routeName: 'T2' },
    lastGood: { routeName: 'F1' },
  });
});

test('an estimate that the feed forgets stands only once its time has come', () => {
  const forgotten = now =>
    withRideUpdates(lateFerry, [update(ferry, null, null)], now);
  expect(breakageOf(forgotten(at('08:31'))).cause).toBe('missed');
  expect(forgotten(at('08:15')).legs[1]).toMatchObject({
    estimatedDep: iso('08:10'),
    estimatedArr: null,
  });
});

test('without live times, a lost connection stays lost, and one that needed a delay is in doubt', () => {
  const offline = live => breakageWithoutLive(live, journeyAsScheduled(live));
  expect(offline(lateFerry).cause).toBe('missed');
  const heldUp = leg('T2', '08:20', '08:40', { estimatedDep: iso('08:35') });
  expect(offline(journeyOf(ferry, heldUp)).cause).toBe('doubtful');
  expect(offline(commute)).toBeNull();
});

test('a skipped stop matters only where the rider gets on or off', () => {
  const cancelled = onward =>
    withRideUpdates(
      journeyOf(ferry, onward),
      [update(ferry, null, null, { canAlight: false })],
      at('08:00')
    ).legs[0].cancelled;
  expect(cancelled(train)).toBe(true);
  expect(cancelled({ ...train, staysAboard: true })).toBe(false);
});

test.each([
  ['08:24', 'lost'],
  ['08:27', 'tight'],
  ['08:28', 'easy'],
  ['09:25', 'easy'],
  ['09:26', 'longWait'],
])('a change at 08:25 to a ride at %s is %s', (leaves, state) => {
  const changes = changesOf(journeyOf(ferry, leg('T2', leaves, '10:00')));
  expect(changes).toMatchObject([{ state }]);
});

test.each([
  ['06:59', null],
  ['07:56', 'Leaves in 4 min'],
  ['08:00', 'Leaves now'],
  ['08:03', 'F1 leaves in 2 min'],
  ['08:07', 'Left 2 min ago'],
])('at %s, an 08:00 walk to the 08:05 reads %s', (now, label) => {
  expect(leavingOf(commute, at(now)).label).toBe(label);
});

test('pages start beyond the rides listed, and stop an hour ago', () => {
  const listed = [
    commute,
    journeyOf(train),
    journeyOf(leg('', '08:40', '08:45')),
  ];
  expect(pageBeside(listed, 'later', at('08:00'))).toEqual({
    timeMode: 'depart',
    time: at('08:34'),
  });
  expect(pageBeside(listed, 'earlier', at('08:00'))).toEqual({
    timeMode: 'arrive',
    time: at('08:49'),
  });
  expect(pageBeside(listed, 'earlier', at('10:00'))).toBeNull();
});
