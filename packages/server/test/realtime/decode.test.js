// Damaged realtime feeds, and the worker that applies them.
import { expect, test } from 'vitest';
import {
  applyFeed,
  departureBoard,
  LiveTimes,
  readPublicTripId,
  tripProgress,
  vehiclesIn,
} from '@sydney-transit/transit';
import { RealtimeWorkers } from '../../src/services/transit/realtimeWorkers';
import { writeTripUpdates, writeVehicles } from '../../src/standIn/feedWriter';
import { timetableOf } from '../support/gtfs';
import { at } from '../support/liveNetwork';

const NOW = at('08:00');
const stops = [
  { sequence: 1, stopId: 'A', departure: { delay: -30, time: NOW } },
  { stopId: 'B', arrival: { delay: 60 }, relationship: 'skipped' },
  { stopId: 'C', arrival: { time: NOW + 900_000 } },
];
const smallNetwork = () =>
  timetableOf(
    {
      stops: { A: [-33.9, 151.2] },
      trips: { t: 'A 08:00, B 08:05, C 08:10' },
    },
    'buses'
  );

const raw = (kind, bytes) => ({
  kind,
  feedName: 'buses',
  networks: ['buses'],
  bytes,
  producedAt: NOW,
});

test('damaged feeds are refused or served, and never crash a request', async () => {
  const timetable = await smallNetwork();
  const trip = { tripId: 't', routeId: 'R', startDate: '20270113' };
  const feeds = {
    tripUpdates: writeTripUpdates(NOW, [
      { ...trip, stops },
      { ...trip, stops, relationship: 'replacement' },
      { ...trip, stops, relationship: 'added', tripId: 'u' },
    ]),
    vehicles: writeVehicles(
      NOW,
      ['t', 'u'].map(tripId => ({
        ...trip,
        tripId,
        lat: -33.9,
        lon: 151.2,
        bearing: 90,
        timestamp: NOW,
      }))
    ),
  };
  let seed = 5;
  const random = limit => (seed = (seed * 48_271) % 2_147_483_647) % limit;
  const damaged = bytes => {
    const copy = bytes.slice();
    for (let n = random(3); n >= 0; n--)
      copy[random(copy.length)] = random(256);
    return copy;
  };
  const outcomes = new Set();
  for (let round = 0; round < 1500; round++) {
    const kind = round % 2 ? 'tripUpdates' : 'vehicles';
    const bytes = { ...feeds, [kind]: damaged(feeds[kind]) };
    let snapshot;
    try {
      const [updates, vehicles] = Object.entries(bytes).map(entry =>
        applyFeed(timetable, raw(...entry))
      );
      snapshot = {
        timetable,
        live: new LiveTimes([updates]),
        vehicles: [vehicles],
        now: NOW - 60_000,
      };
    } catch {
      outcomes.add('refused');
      continue;
    }
    const box = { south: -34, west: 151, north: -33, east: 152 };
    const rows = departureBoard(snapshot, timetable.findStop('A'), {});
    for (const { tripId } of [
      ...vehiclesIn(snapshot, box, 300).vehicles,
      rows[0],
    ])
      tripProgress(snapshot, readPublicTripId(timetable, tripId));
    outcomes.add('served');
  }
  expect(outcomes).toEqual(new Set(['refused', 'served']));
});

test('the worker gives what the main thread would, and outlives garbage', async () => {
  const timetable = await smallNetwork();
  const bytes = writeTripUpdates(NOW, [{ tripId: 't', stops }]);
  const feed = raw('tripUpdates', bytes);
  const workers = new RealtimeWorkers();
  await expect(
    workers.apply(timetable, { ...feed, bytes: bytes.slice(0, -3) })
  ).rejects.toThrow();
  expect((await workers.apply(timetable, feed)).calls).toEqual(
    applyFeed(timetable, feed).calls
  );
  workers.release();
});
