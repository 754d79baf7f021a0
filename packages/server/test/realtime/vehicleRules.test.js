// Which reported vehicles are shown, and what is said of them.
import { beforeAll, expect, test } from 'vitest';
import { MINUTE, formatMinuteOfDay } from '@sydney-transit/shared';
import { timetableOf } from '../support/gtfs';
import { at, transitOver } from '../support/liveNetwork';

const BOX = { south: -34, west: 151, north: -33.7, east: 151.4 };
const NOW = at('08:05');
const network = {
  stops: { A: [-33.9, 151.2], B: [-33.85, 151.2], C: [-33.8, 151.2] },
  trips: {
    one: 'A 08:00, B 08:10, C 08:20',
    two: 'C 08:30, A 08:50',
    evening: 'A 20:00, C 20:20',
    ...Object.fromEntries(
      Array.from({ length: 400 }, (_, i) => [
        `crowd${i}`,
        `A ${formatMinuteOfDay(i)}, C 09:00`,
      ])
    ),
  },
};
let buses, trains;

beforeAll(async () => {
  [buses, trains] = await Promise.all(
    ['buses', 'sydneytrains'].map(name => timetableOf(network, name))
  );
});

const on = (tripId, rest) => ({
  tripId,
  routeId: 'R',
  vehicleId: tripId,
  lat: -33.88,
  lon: 151.2,
  timestamp: NOW,
  ...rest,
});

const mapOf = (timetable, vehicles, updates) =>
  transitOver(timetable, NOW, { vehicles, updates }).transit.vehiclesIn(
    BOX,
    300
  );
const idsOn = async (...given) =>
  (await mapOf(...given)).data.map(vehicle => vehicle.vehicleId);

test("a vehicle's delay is that of its next stop", async () => {
  const stops = [
    { stopId: 'B', departure: { delay: 120 } },
    { stopId: 'C', arrival: { delay: 900 } },
  ];
  const { data } = await mapOf(buses, [on('one')], [{ tripId: 'one', stops }]);
  expect(data).toMatchObject([{ delaySeconds: 120, bearing: null }]);
});

test.each([
  ['at 0,0', on('one', { lat: 0, lon: 0 })],
  ['outside the box', on('one', { lat: -33.5 })],
  ['on an unknown trip', on('unknown')],
  ['on no trip', on('', { relationship: 'unscheduled' })],
  ['silent for 11 minutes', on('one', { timestamp: NOW - 11 * MINUTE })],
])('a bus %s is not on the map', async (_, vehicle) => {
  expect(await idsOn(buses, [vehicle, on('two')])).toEqual(['two']);
});

test('nor is one whose trip is cancelled', async () => {
  const updates = [{ tripId: 'one', relationship: 'cancelled' }];
  expect(await idsOn(buses, [on('one')], updates)).toEqual([]);
});

test('a vehicle on an added trip is shown', async () => {
  const stops = ['B', 'C'].map((stopId, i) => ({
    stopId,
    arrival: { time: NOW + (i + 1) * MINUTE },
  }));
  const added = { tripId: 'extra', routeId: 'R', relationship: 'added', stops };
  expect(await idsOn(buses, [on('extra')], [added])).toEqual(['extra']);
});

test('a bus listed under two trips has one marker, and both can be tracked', async () => {
  const vehicles = [
    on('two', { plate: 'MO1', onPriorTrip: true }),
    on('one', { plate: 'MO1' }),
  ];
  expect(await idsOn(buses, vehicles)).toEqual(['one']);
  const { transit, rows } = transitOver(buses, NOW, { vehicles });
  const [{ tripId }] = await rows('C');
  expect((await transit.progress(tripId)).data.vehicle.vehicleId).toBe('two');
});

test("a standing train has the feed's age, but a bus keeps its own", async () => {
  const standing = [on('one', { timestamp: NOW - 5 * MINUTE })];
  const ageOn = async timetable =>
    NOW - Date.parse((await mapOf(timetable, standing)).data[0].timestamp);
  expect(await ageOn(trains)).toBe(0);
  expect(await ageOn(buses)).toBe(5 * MINUTE);
});

test('a train stabled since its last run is not shown', async () => {
  const stabled = on('evening', { timestamp: at('20:25', 12) });
  expect(await idsOn(trains, [stabled])).toEqual([]);
});

test('a crowded box keeps the same 300, however the feed is ordered', async () => {
  const crowd = Array.from({ length: 400 }, (_, i) => on(`crowd${i}`));
  const { data, meta } = await mapOf(buses, crowd);
  expect(data).toHaveLength(300);
  expect(meta.notices).toEqual([expect.stringContaining('Zoom in')]);
  const moved = crowd.map(bus => ({ ...bus, lat: -33.87 })).reverse();
  expect(await idsOn(buses, moved)).toEqual(data.map(bus => bus.vehicleId));
});
