// GET /vehicles, by box and by trip.
import { expect, test } from 'vitest';
import { MINUTE, formatMinuteOfDay, toIso } from '@sydney-transit/shared';
import { at, openLiveApi, reading } from '../support/liveNetwork';

const NOW = at('09:05');
const CITY = { bbox: '-34.2,150.6,-33.5,151.4' };
const networks = {
  buses: {
    stops: { A: [-33.9, 151.2], B: [-33.85, 151.2], C: [-33.8, 151.2] },
    trips: { t: 'A 09:00, B 09:10, C 09:20' },
  },
  'regionbuses/farwest': {
    stops: { Y: [-31.95, 141.45], Z: [-31.96, 141.46] },
    trips: { t: 'Y 09:00, Z 09:20' },
  },
};
const position = { vehicleId: 'MO1', lat: -33.87654, lon: 151.2, bearing: 10 };
const feeds = {
  vehicles: [{ tripId: 't', ...position, timestamp: NOW - 7000 }],
  updates: [{ tripId: 't', delay: 120 }],
};

test('a box calls only on the feeds within it, and its vehicles can be tracked', async () => {
  const { api, provider } = await openLiveApi(networks, NOW, feeds);
  const { body } = await api.get('/vehicles', CITY).expect(200);
  expect(body).toMatchObject({
    data: [{ ...position, timestamp: toIso(NOW - 7000), delaySeconds: 120 }],
    meta: { source: 'live', liveUnavailable: false },
  });
  expect(provider.calls.map(call => call.path).sort()).toEqual([
    '/v1/gtfs/realtime/buses',
    '/v1/gtfs/vehiclepos/buses',
  ]);

  const tracked = await api.get('/vehicles', { tripId: body.data[0].tripId });
  const [{ remainingStops, ...vehicle }] = tracked.body.data;
  expect(vehicle).toEqual(body.data[0]);
  expect(remainingStops.map(reading)).toEqual(['09:10 +2 min', '09:20 +2 min']);
});

test('a box gives 300 vehicles unless another limit is asked for', async () => {
  const trips = Object.fromEntries(
    Array.from({ length: 400 }, (_, i) => [
      `t${i}`,
      `A ${formatMinuteOfDay(i)}, C 09:20`,
    ])
  );
  const vehicles = Object.keys(trips).map(tripId => ({
    ...position,
    tripId,
    vehicleId: tripId,
  }));
  const { api } = await openLiveApi(
    { buses: { ...networks.buses, trips } },
    NOW,
    { vehicles }
  );
  const shown = async query => {
    const { body } = await api.get('/vehicles', { ...CITY, ...query });
    return [body.data.length, body.meta.notices];
  };
  await expect
    .poll(shown)
    .toEqual([300, ['Showing 300 vehicles. Zoom in to see them all.']]);
  expect(await shown({ limit: 400 })).toEqual([400, undefined]);
  await api.get('/vehicles', { ...CITY, limit: 10_001 }).expect(400);
});

test('when the feed fails, the last positions stay with their true age', async () => {
  const { api, provider } = await openLiveApi(networks, NOW, feeds);
  await api.get('/vehicles', CITY);
  provider.answer('/v1/gtfs/vehiclepos/buses', { status: 500 });
  api.clock.advance(3 * MINUTE);
  expect((await api.get('/vehicles', CITY)).body).toMatchObject({
    data: [{ timestamp: toIso(NOW - 7000) }],
    meta: { updatedAt: toIso(NOW), liveUnavailable: true },
  });
});

const never = () => new Promise(() => {});

test('a feed still loading beside a live one is no failure, until it fails', async () => {
  const { buses } = networks;
  const { api, provider } = await openLiveApi(
    { buses, metro: buses },
    NOW,
    feeds
  );
  let answer;
  const awaited = new Promise(resolve => (answer = resolve));
  provider.answer('/v2/gtfs/vehiclepos/metro', () => awaited);
  provider.answer('/v2/gtfs/realtime/metro', () => awaited);
  const shown = async () => {
    const { data, meta } = (await api.get('/vehicles', CITY)).body;
    return [data.length, meta.liveUnavailable, meta.notices];
  };
  await expect
    .poll(shown)
    .toEqual([1, false, ['Some live data is still loading.']]);
  answer({ status: 503 });
  await expect.poll(shown).toEqual([1, true, undefined]);
});

test('with no positions in time, live data is unavailable', async () => {
  const { api, provider } = await openLiveApi(networks, NOW, feeds);
  provider.answer('/v1/gtfs/vehiclepos/buses', never);
  expect((await api.get('/vehicles', CITY)).body).toMatchObject({
    data: [],
    meta: { source: 'scheduled', liveUnavailable: true },
  });
});

test('a bad request is refused before any feed is fetched', async () => {
  const { api, provider } = await openLiveApi(networks, NOW, feeds);
  const state = await api.get('/vehicles', { bbox: '-37,141,-28,154' });
  expect(state.body.error.message).toBe('bbox: at most 3 degrees each way');
  await api.get('/vehicles').expect(400);
  await api.get('/vehicles', { ...CITY, tripId: 'x' }).expect(400);
  await api.get('/vehicles', { bbox: '1,2,3' }).expect(400);
  await api.get('/vehicles', { tripId: 'x' }).expect(404);
  expect(provider.calls).toEqual([]);
});
