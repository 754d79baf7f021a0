// The whole backend on the buses of 1 September 2020, replayed over loopback.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { delaySecondsOf, distanceMetres } from '@sydney-transit/shared';
import { entitiesOf, readFeedTimestamp } from '@sydney-transit/transit';
import { openFakeProvider } from '../support/fakeProvider';
import { importFeeds } from '../support/gtfs';
import { reading } from '../support/liveNetwork';
import {
  hasReferenceData,
  openApi,
  referenceFile,
  testClock,
} from '../support/testApi';

const capture = (kind, minute) =>
  gunzipSync(
    readFileSync(
      referenceFile(
        `transit/realtime/2020-09-01-buses/GTFS_${kind}2020-09-01_08_0${minute}.pb.gz`
      )
    )
  );

describe.skipIf(!hasReferenceData)('the replay', () => {
  let api, provider;
  const get = async (url, query) =>
    (await api.get(url, query).expect(200)).body;

  async function allBuses() {
    const bbox = '-35.2,149.5,-32.3,152.4';
    const { data } = await get('/vehicles', { bbox, limit: 10_000 });
    return new Map(data.map(bus => [bus.vehicleId, bus]));
  }

  async function play(minute) {
    const madeAt = new Date(
      readFeedTimestamp(capture('TU', minute))
    ).toISOString();
    provider.answer('/v1/gtfs/realtime/buses', capture('TU', minute));
    provider.answer('/v1/gtfs/vehiclepos/buses', capture('VP', minute));
    api.clock.set(`2020-09-01T08:0${minute}:30+10:00`);
    await expect
      .poll(() => get('/vehicles', { bbox: '-34,151,-33.9,151.1' }))
      .toMatchObject({ meta: { updatedAt: madeAt, liveUnavailable: false } });
  }

  beforeAll(async () => {
    provider = await openFakeProvider();
    const buses = referenceFile('transit/gtfs-derived/buses-2020-09-01-am.zip');
    api = await openApi({
      dataDir: await importFeeds({ buses }),
      clock: testClock('2020-09-01T08:00:30+10:00'),
      env: provider.env,
    });
  });

  afterAll(async () => {
    await api.close();
    provider.close();
  });

  test('the late 806 stays on its board while its prediction drops out', async () => {
    const shown = [];
    for (const minute of [0, 1, 2]) {
      await play(minute);
      const { data } = await get('/departures', {
        stopId: '2160232',
        routeName: '806',
      });
      shown.push(reading(data[0]));
    }
    expect(shown).toEqual(['07:54 +9 min', '07:54 +9 min', '07:54 +9 min']);
  });

  test('thousands of buses move between two captures', async () => {
    await play(2);
    const before = await allBuses();
    await play(4);
    const moved = [...(await allBuses()).values()].filter(
      bus => distanceMetres(bus, before.get(bus.vehicleId) ?? bus) > 50
    );
    expect(before.size).toBeGreaterThan(3400);
    expect(moved.length).toBeGreaterThan(2000);
  });

  test("boards and journeys carry the feed's own times", async () => {
    await play(4);
    const stopId = '200721';
    const predicted = new Set();
    for (const { tripUpdate } of entitiesOf(capture('TU', 4))) {
      for (const stop of tripUpdate.stops) {
        if (stop.stopId === stopId && stop.relationship === 0) {
          predicted.add(stop.departure.time * 1000);
        }
      }
    }
    const rows = (await get('/departures', { stopId })).data;
    const live = rows.filter(row => row.estimatedTime);
    expect(live.length).toBeGreaterThan(10);
    for (const row of live) {
      expect(predicted).toContain(Date.parse(row.estimatedTime));
    }

    const trips = await get('/trips', { fromStop: stopId, toStop: '2000421' });
    const delays = trips.data
      .flatMap(journey => journey.legs)
      .map(leg => delaySecondsOf(leg.plannedDep, leg.estimatedDep));
    expect(trips.meta.source).toBe('live');
    expect(delays.some(delay => Math.abs(delay) >= 60)).toBe(true);
  });
});
