// Damaged realtime feeds, and the worker that applies them.
import { expect, test } from 'vitest';
import { applyFeed } from '@sydney-transit/transit';
import { LayingThread } from '../../src/services/transit/layingThread';
import { writeTripUpdates, writeVehicles } from '../../src/standIn/feedWriter';
import { timetableOf } from '../support/gtfs';
import { at, transitOver } from '../support/liveNetwork';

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

test('damaged feeds are refused or served, and never crash a request', async () => {
  const timetable = await smallNetwork();
  const trip = { tripId: 't', routeId: 'R', startDate: '20270113' };
  const feeds = {
    updates: writeTripUpdates(NOW, [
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
    const kind = round % 2 ? 'updates' : 'vehicles';
    const { transit, rows } = transitOver(timetable, NOW - 60_000, {
      ...feeds,
      [kind]: damaged(feeds[kind]),
    });
    const box = { south: -34, west: 151, north: -33, east: 152 };
    const { data, meta } = await transit.vehiclesIn(box, 300);
    outcomes.add(meta.liveUnavailable);
    for (const { tripId } of [...data, (await rows('A'))[0]]) {
      await transit.progress(tripId);
    }
  }
  expect(outcomes).toEqual(new Set([true, false]));
});

test('the thread gives what the main thread would, and outlives garbage', async () => {
  const timetable = await smallNetwork();
  const updates = Array(4000).fill({ tripId: 't', stops });
  const bytes = writeTripUpdates(NOW, updates);
  expect(bytes.length).toBeGreaterThan(128 * 1024);
  const feed = {
    kind: 'tripUpdates',
    feedName: 'buses',
    networks: ['buses'],
    bytes,
    producedAt: NOW,
  };
  const thread = new LayingThread();
  const cutOff = thread.lay(timetable, { ...feed, bytes: bytes.slice(0, -3) });
  const laid = thread.lay(timetable, feed);
  thread.retire();
  await expect(cutOff).rejects.toThrow('could not be decoded');
  expect((await laid).runs).toEqual(applyFeed(timetable, feed).runs);
});
