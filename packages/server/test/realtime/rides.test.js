// GET /rides: a planned journey is followed by its own trips.
import { expect, test } from 'vitest';
import {
  HOUR,
  MINUTE,
  breakageOf,
  formatClock,
  rideKeysOf,
  withRideUpdates,
} from '@sydney-transit/shared';
import { at, openLiveApi } from '../support/liveNetwork';

const clock = time => time && formatClock(Date.parse(time));

/** Plans from A, and returns the way to follow that journey once the feed has changed. */
async function planned(network, toStop) {
  const updates = [];
  const { api } = await openLiveApi({ buses: network }, at('09:00'), {
    updates,
  });
  const reply = await api.get('/trips', { fromStop: 'A', toStop });
  const [journey] = reply.body.data;
  const keys = rideKeysOf([journey]).join(',');
  async function follow(after, ...changes) {
    updates.push(...changes);
    api.clock.advance(after);
    const { body } = await api.get('/rides', { keys }).expect(200);
    return withRideUpdates(journey, body.data, api.clock.now());
  }
  return { api, journey, keys, follow };
}

const twoBuses = {
  trips: { first: 'A 09:10, B 10:40', second: 'B 10:45, C 11:30' },
};

test('a delay breaks the connection, over an hour after boarding', async () => {
  const { follow } = await planned(twoBuses, 'C');
  expect(breakageOf(await follow(0))).toBeNull();
  const late = await follow(1.5 * HOUR, { tripId: 'first', delay: 600 });
  expect(clock(late.legs[0].estimatedArr)).toBe('10:50');
  expect(breakageOf(late)).toEqual({
    cause: 'missed',
    lastGood: late.legs[0],
    ride: late.legs[1],
  });
});

test.each([
  { relationship: 'cancelled' },
  { stops: [{ stopId: 'C', relationship: 'skipped' }] },
])('a ride that is not made is cancelled: %j', async change => {
  const { follow } = await planned(twoBuses, 'C');
  const journey = await follow(5 * MINUTE, { tripId: 'second', ...change });
  expect(journey.legs.map(leg => leg.cancelled)).toEqual([false, true]);
});

test('a loop is followed at the call that was planned, whatever its stop is named', async () => {
  const trips = { loop: 'A 08:50, X 08:55, A 09:10, C/1% 09:20' };
  const { follow } = await planned({ trips }, 'C/1%');
  const { legs } = await follow(5 * MINUTE, { tripId: 'loop', delay: 120 });
  expect(legs).toMatchObject([{ stops: [] }]);
  expect(clock(legs[0].estimatedDep)).toBe('09:12');
});

test('two stands of one station, in one minute, are told apart', async () => {
  const stops = { S1: { parent: 'S' }, A: { parent: 'S' } };
  const trips = { t: 'S1 09:10 noPickup, A 09:10, C 09:20' };
  const { follow } = await planned({ stops, trips }, 'C');
  expect((await follow(0)).legs).toMatchObject([{ stops: [] }]);
});

test('a trip that has left the timetable is said to have, and a bad key is refused', async () => {
  const { api, keys } = await planned(twoBuses, 'C');
  const { body } = await api.get('/rides', { keys: `x${keys}` }).expect(200);
  expect(body.data).toHaveLength(1);
  expect(body.meta.notices[0]).toMatch(/no longer in the timetable/);
  for (const bad of ['a/b', 'a/%/1/c/2', ''])
    await api.get('/rides', { keys: bad }).expect(400);
});
