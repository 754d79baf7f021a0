// GET /trips.
import { isJourneyCancelled } from '@sydney-transit/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importFeeds } from '../support/gtfs';
import { openApi } from '../support/testApi';
import { sketch } from '../../../transit/test/routing/support';

const TOWN_HALL_TO_PARRAMATTA = {
  from: '-33.8731,151.2065',
  to: '-33.8172,151.0050',
};

describe('on the stand-in', () => {
  let api;
  beforeAll(async () => void (api = await openApi({ standIn: true })));
  afterAll(() => api.close());
  const ask = query =>
    api.get('/trips', { ...TOWN_HALL_TO_PARRAMATTA, ...query });
  const journeys = async query => (await ask(query).expect(200)).body.data;

  test('gives six journeys from now, earliest first, on live times', async () => {
    const found = await journeys();
    const departures = found
      .filter(journey => !isJourneyCancelled(journey))
      .map(journey => Date.parse(journey.departAt));
    expect(found).toHaveLength(6);
    expect(departures).toEqual(departures.toSorted());
    expect(departures[0]).toBeGreaterThanOrEqual(api.clock.now());
    expect(found[0].legs.map(leg => leg.mode)).toEqual([
      'walk',
      'train',
      'walk',
    ]);
    expect(found.some(({ legs }) => legs[1].estimatedDep)).toBe(true);
  });

  test('arrives by 09:00 tomorrow, latest first, on planned times', async () => {
    const time = '2027-01-14T09:00:00+11:00';
    const found = await journeys({ time, timeMode: 'arrive' });
    const arrivals = found.map(journey => Date.parse(journey.arriveAt));
    expect(arrivals).toHaveLength(6);
    expect(arrivals).toEqual(arrivals.toSorted().reverse());
    expect(arrivals[0]).toBeLessThanOrEqual(Date.parse(time));
    expect(found.some(({ legs }) => legs[1].estimatedDep)).toBe(false);
  });

  test("shows an alert on its line's legs, and on no others", async () => {
    const alert = {
      id: 'signals',
      severity: 'warning',
      cause: 'delay',
      lines: ['SydneyTrains:T1'],
      title: 'Signal repairs',
      body: 'Allow extra time.',
      activeFrom: '2027-01-13T08:00:00+11:00',
    };
    await api.post('/stand-in/alerts', alert).expect(200);
    const alerted = (await journeys())
      .flatMap(journey => journey.legs)
      .filter(leg => leg.alerts.some(({ id }) => id === alert.id));
    expect([...new Set(alerted.map(leg => leg.routeName))]).toEqual(['T1']);
  });

  test('falls back on the point of a stop that has left the timetable', async () => {
    expect(await journeys({ toStop: 'gone' })).toEqual(await journeys());
  });

  test.each([
    [{ time: '2027-01-13T07:59:00+11:00' }, 400, /1 hour ago to 28 days/],
    [{ time: '2027-02-10T09:01:00+11:00' }, 400, /1 hour ago to 28 days/],
    [{ from: undefined }, 400, /^from: is required/],
    [{ modes: 'bus,zeppelin' }, 400, /^modes/],
    [{ maxWalk: '3001' }, 400, /^maxWalk/],
    [{ to: undefined, toStop: 'nowhere' }, 404, /^toStop/],
  ])('refuses %j', async (query, status, message) => {
    const { body } = await ask(query).expect(status);
    expect(body.error.message).toMatch(message);
  });
});

test('names the fix with no timetable, then follows each import', async () => {
  const api = await openApi();
  const ask = () => api.get('/trips', { fromStop: 'A', toStop: 'B' });
  expect((await ask().expect(503)).body.error.code).toBe('not_configured');
  for (const leaves of ['09:10', '09:20']) {
    const feed = { trips: { t: `A ${leaves}, B 09:30` } };
    await importFeeds({ test: feed }, api.dataDir);
    await expect
      .poll(async () => (await ask()).body.data?.map(sketch)[0], {
        timeout: 20_000,
      })
      .toBe(`${leaves}-09:30 A>B`);
  }
  expect((await ask()).body.meta.source).toBe('scheduled');
  await api.close();
});
