// The decoder, on every recorded feed and on damaged ones.
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { forEachTripUpdate } from '../../../transit/src/realtime/decodeTripUpdates';
import { forEachVehicleReport } from '../../../transit/src/realtime/decodeVehicles';
import { readFeedTimestamp } from '../../../transit/src/realtime/feedMessage';
import { applyFeed } from '../../../transit/src/realtime/applyFeed';
import { LayingThread } from '../../src/services/transit/layingThread';
import {
  fields,
  writeFeed,
  writeTripUpdates,
  writeVehicles,
} from '../../src/standIn/feedWriter';
import { timetableOf } from '../support/gtfs';
import { at, transitOver } from '../support/liveNetwork';
import { hasReferenceData, referenceFile } from '../support/testApi';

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

function all(forEach, bytes) {
  const found = [];
  forEach(bytes, message => found.push(message));
  return found;
}

test("TfNSW's number in field 6 is skipped, as is the standard's message", () => {
  const message = fields({
    2: [
      fields({ 4: 'A', 6: 3, 1007: fields({ 2: 1 }) }),
      fields({ 4: 'B', 6: fields({ 1: 'B2' }) }),
    ],
  });
  const bytes = writeFeed(NOW, 'tripUpdate', [{ id: '1', message }]);
  const [update] = all(forEachTripUpdate, bytes);
  expect(update.stops.map(stop => stop.stopId)).toEqual(['A', 'B']);
});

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

describe.skipIf(!hasReferenceData)('recorded feeds', () => {
  const folder = referenceFile('transit/realtime');
  const read = name => {
    const bytes = readFileSync(`${folder}/${name}`);
    return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
  };

  test('every one decodes', () => {
    const names = readdirSync(folder, { recursive: true }).filter(
      name => name.includes('.pb') && !name.includes('alerts')
    );
    expect(names.length).toBeGreaterThan(0);
    for (const name of names) {
      const bytes = read(name);
      const forEach = /trip|_TU|-trains\//.test(name)
        ? forEachTripUpdate
        : forEachVehicleReport;
      let count = 0;
      forEach(bytes, () => count++);
      expect(count, name).toBeGreaterThan(0);
      const recordedOn = Date.parse(`${name.slice(0, 10)}T12:00+10:00`);
      expect(Math.abs(readFeedTimestamp(bytes) - recordedOn)).toBeLessThan(
        43_200_000
      );
    }
  });

  test('the train capture has the relationships that were counted in it', () => {
    const bytes = read('2026-06-11/tripupdates_sydneytrains.pb');
    const counts = {};
    forEachTripUpdate(bytes, ({ trip: { relationship } }) => {
      counts[relationship] = (counts[relationship] ?? 0) + 1;
    });
    expect(counts).toEqual({ 0: 438, 1: 3, 3: 19, 5: 100 });
  });

  test('269 of 2,131 buses are still on their prior trip', () => {
    const buses = all(
      forEachVehicleReport,
      read('2026-06-11/vehiclepos_buses.pb')
    );
    expect(buses).toHaveLength(2131);
    expect(buses.filter(bus => bus.onPriorTrip)).toHaveLength(269);
  });
});
