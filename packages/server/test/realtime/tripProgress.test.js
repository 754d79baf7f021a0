// GET /trips/:tripId, for trips whose vehicle is not reporting.
import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { HOUR } from '@sydney-transit/shared';
import { at, openLiveApi, reading } from '../support/liveNetwork';

const stops = { A: [-33.9, 151.2], B: [-33.85, 151.21] };
const buses = { stops, trips: { t: 'A 09:10, B 09:20' } };

test('a late trip with no position has the same delay on every screen', async () => {
  const updates = [{ tripId: 't', delay: 300 }];
  const { api } = await openLiveApi({ buses }, at('09:00'), { updates });
  const [row, tomorrow] = (await api.get('/departures', { stopId: 'A' })).body
    .data;
  const progress = async ({ tripId }) =>
    (await api.get(`/trips/${tripId}`).expect(200)).body;

  const { data, meta } = await progress(row);
  expect(data).toMatchObject({ tripId: row.tripId, vehicle: null });
  expect([row, ...data.remainingStops].map(reading)).toEqual([
    '09:10 +5 min',
    '09:10 +5 min',
    '09:20 +5 min',
  ]);
  expect(polyline.decode(data.encodedShape)).toEqual([stops.A, stops.B]);
  expect(meta.source).toBe('live');
  expect((await progress(tomorrow)).meta.source).toBe('scheduled');
  const vehicles = await api.get('/vehicles', { tripId: row.tripId });
  expect(vehicles.body.data).toEqual([]);

  api.clock.advance(HOUR);
  expect((await progress(row)).data.remainingStops).toEqual([]);
  await api.get('/trips/not-a-trip').expect(404);
});

test('a cancelled trip says so at every stop', async () => {
  const updates = [{ tripId: 't', relationship: 'cancelled' }];
  const { api } = await openLiveApi({ buses }, at('09:00'), { updates });
  const [row] = (await api.get('/departures', { stopId: 'A' })).body.data;
  expect((await api.get(`/trips/${row.tripId}`)).body.data).toMatchObject({
    cancelled: true,
    remainingStops: [{ cancelled: true }, { cancelled: true }],
  });
});
