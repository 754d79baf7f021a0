// GET /departures, with its feed healthy, failing and absent.
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '@sydney-transit/shared';
import { writeTripUpdates } from '../../src/standIn/feedWriter';
import { importFeeds } from '../support/gtfs';
import { at, openLiveApi, reading } from '../support/liveNetwork';
import { openApi } from '../support/testApi';

const UPDATES = '/v1/gtfs/realtime/buses';
const NOW = at('09:00');
const buses = {
  stops: { A1: { parent: 'A', platform: 'C' } },
  routes: { R: { name: '333', colour: '00B5EF' } },
  trips: { t: { headsign: 'Bondi', calls: 'A1 09:30, B 09:50' } },
};
const updates = [{ tripId: 't', delay: 300 }];

async function firstRow(api, query = { stopId: 'A' }) {
  const { body } = await api.get('/departures', query).expect(200);
  return { row: body.data[0], shown: reading(body.data[0]), ...body.meta };
}

/** On a busy machine, the first request may not wait for the worker to start. */
const untilLive = api =>
  expect.poll(async () => (await firstRow(api)).shown).toBe('09:30 +5 min');

test("a station's board is live, and calls only on its own feeds", async () => {
  const metro = { trips: { m: 'M 09:10, N 09:20' } };
  const { api, provider } = await openLiveApi({ buses, metro }, NOW, {
    updates,
  });
  await untilLive(api);
  expect(await firstRow(api)).toMatchObject({
    row: {
      stopId: 'A1',
      routeName: '333',
      colour: '#00B5EF',
      headsign: 'Bondi',
      mode: 'bus',
      platform: 'C',
      realtime: true,
    },
    shown: '09:30 +5 min',
    source: 'live',
    liveUnavailable: false,
  });
  await firstRow(api, { stopId: 'A1', routeName: '333', headsign: '' });
  expect(provider.calls.map(call => call.path).sort()).toEqual([
    UPDATES,
    '/v1/gtfs/vehiclepos/buses',
  ]);

  await api.get('/departures').expect(400);
  await api.get('/departures', { stopId: 'nowhere' }).expect(404);
});

const whole = writeTripUpdates(NOW + 4 * MINUTE, updates);

test.each([
  ['a 503', { status: 503 }],
  ['a web page', '<html>Down for maintenance</html>'],
  ['an empty reply', ''],
  ['a cut-off feed', whole.subarray(0, -2)],
  ['a frozen feed', writeTripUpdates(NOW, updates)],
])('after %s, rows are scheduled and say why', async (_, answer) => {
  const { api, provider } = await openLiveApi({ buses }, NOW, { updates });
  await untilLive(api);
  provider.answer(UPDATES, answer);
  api.clock.advance(4 * MINUTE);
  expect(await firstRow(api)).toMatchObject({
    row: { realtime: false },
    shown: '09:30 scheduled',
    source: 'scheduled',
    liveUnavailable: true,
  });
});

test('the copy at hand is applied afresh to a new timetable', async () => {
  const { api, provider } = await openLiveApi({ buses }, NOW, { updates });
  await untilLive(api);
  const trips = { before: 'Y 09:00, Z 09:10', t: 'A1 09:40, B 09:55' };
  await importFeeds({ buses: { ...buses, trips } }, api.dataDir);
  await expect
    .poll(async () => (await firstRow(api)).shown)
    .toBe('09:40 +5 min');
  expect(provider.callsTo(UPDATES)).toHaveLength(1);
});

test('with no key, the timetable serves boards and trips but not vehicles', async () => {
  const api = await openApi({ dataDir: await importFeeds({ buses }) });
  onTestFinished(() => api.close());
  const { row, ...board } = await firstRow(api);
  expect(board).toMatchObject({ source: 'scheduled', liveUnavailable: false });
  const trip = await api.get(`/trips/${row.tripId}`).expect(200);
  expect(trip.body.data.remainingStops).toHaveLength(2);
  const refused = await api
    .get('/vehicles', { tripId: row.tripId })
    .expect(503);
  expect(refused.body.error.message).toContain('TFNSW_API_KEY');
});

test('with no timetable, the reply names the fix', async () => {
  const api = await openApi();
  onTestFinished(() => api.close());
  const { body } = await api.get('/departures', { stopId: 'A' }).expect(503);
  expect(body.error.message).toContain('import gtfs');
});
