// The stand-in's live transit, through its API.
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  MINUTE,
  SECOND,
  distanceMetres,
  isPositionStale,
  nextDepartureOf,
  punctualityOf,
} from '@sydney-transit/shared';
import { openApi } from '../support/testApi';

const CENTRAL = '200060';
let api;

beforeAll(async () => {
  api = await openApi({ standIn: true });
  await vi.waitUntil(
    async () => (await board()).some(row => row.realtime),
    30_000
  );
});
afterAll(() => api.close());

const data = async (url, query) =>
  (await api.get(url, query).expect(200)).body.data;
const board = route => data('/departures', { stopId: CENTRAL, ...route });
const city = () => data('/vehicles', { bbox: '-34.2,150.6,-33.5,151.4' });

test('boards mix every state, and estimates move within 30 s', async () => {
  const states = new Set();
  for (let i = 0; i < 6; i++) {
    api.clock.advance(10 * MINUTE);
    for (const row of await board()) states.add(punctualityOf(row).state);
  }
  expect(states).toEqual(new Set(['onTime', 'late', 'scheduled', 'cancelled']));

  const before = (await board()).findLast(row => row.estimatedTime);
  api.clock.advance(30 * SECOND);
  await expect
    .poll(async () => (await board()).find(row => row.tripId === before.tripId))
    .not.toEqual(before);
});

test('vehicles move, at believable speeds', async () => {
  api.clock.advance(5 * MINUTE);
  const before = new Map((await city()).map(one => [one.vehicleId, one]));
  api.clock.advance(15 * SECOND);
  await expect
    .poll(async () => (await city()).map(one => Date.parse(one.timestamp)))
    .toSatisfy(times => times.every(time => time === api.clock.now()));
  const moves = (await city())
    .filter(one => before.has(one.vehicleId))
    .map(one => distanceMetres(one, before.get(one.vehicleId)));
  expect(moves.filter(metres => metres > 20).length).toBeGreaterThan(30);
  expect(Math.max(...moves)).toBeLessThan(400);
});

test("any starred row's next trip has a fresh position", async () => {
  api.clock.advance(5 * MINUTE);
  for (const { routeName, headsign } of await board()) {
    const favourite = { routeName, headsign };
    const { tripId } = nextDepartureOf(favourite, await board(favourite));
    const { vehicle } = await data(`/trips/${tripId}`);
    expect(Date.parse(vehicle.timestamp)).toBe(api.clock.now());
  }
});

test('a frozen vehicle is still served, and is stale after 120 s', async () => {
  await api.post('/stand-in/switches', { staleVehicles: true });
  const { tripId } = (await board()).findLast(row => !row.cancelled);
  const vehicle = async () => (await data('/vehicles', { tripId }))[0];
  const { lat, lon, timestamp } = await vehicle();
  api.clock.advance(121 * SECOND);
  expect(await vehicle()).toMatchObject({ lat, lon, timestamp });
  expect(isPositionStale(await vehicle(), api.clock.now())).toBe(true);

  await api.post('/stand-in/switches', { staleVehicles: false });
  expect(isPositionStale(await vehicle(), api.clock.now())).toBe(false);
});
