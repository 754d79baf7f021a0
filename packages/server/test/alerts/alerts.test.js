// GET /alerts, and the alerts that the planner puts on legs.
import { DAY, HOUR, MINUTE, toIso } from '@sydney-transit/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openApi } from '../support/testApi';
import { NINE, T1, T4, notice, openAlertsApi } from './alertsApi';

const titles = alerts => alerts.map(alert => alert.title);

test("a provider's alert becomes the model's, in plain text", async () => {
  const api = await openAlertsApi([
    notice('Buses replace trains', {
      text: 'Flattened wording',
      html: '<div>Use <a href="https://x.test">buses</a> &amp; ferries</div><ul><li>Stand A</li></ul>',
      cause: 'maintenance',
      effect: 'modifiedService',
      periods: [{ from: NINE - HOUR, to: Date.UTC(2101, 0, 1) }],
      about: ['ESI_1a', 'NSN_1a', 'WST_2c', 'unknown'].map(routeId => ({
        agencyId: 'Trains',
        routeId,
      })),
    }),
  ]);
  const { body } = await api.get('/alerts').expect(200);
  expect(body.meta).toEqual({ updatedAt: toIso(NINE), source: 'live' });
  expect(body.data).toEqual([
    {
      id: expect.any(String),
      severity: 'warning',
      cause: 'trackwork',
      lines: [T4, T1],
      lineNames: ['T1', 'T4'],
      title: 'Buses replace trains',
      body: 'Use buses & ferries\n• Stand A',
      activeFrom: toIso(NINE - HOUR),
      activeTo: null,
    },
  ]);
});

test('a notice repeated five times is one row, over its current or next period', async () => {
  const night = day => ({
    from: NINE + day * DAY + 12 * HOUR,
    to: NINE + day * DAY + 16 * HOUR,
  });
  const api = await openAlertsApi(
    [3, -1, 0, 1, 2].map(day =>
      notice('Night works', { id: `${day}`, periods: [night(day)] })
    )
  );
  const [first, ...others] = await api.list();
  expect(others).toEqual([]);
  expect(first.activeFrom).toBe(toIso(night(0).from));
  api.clock.advance(DAY);
  expect(await api.list()).toEqual([
    {
      ...first,
      activeFrom: toIso(night(1).from),
      activeTo: toIso(night(1).to),
    },
  ]);
  api.clock.advance(3 * DAY);
  expect(await api.list()).toEqual([]);
});

test('an alert with no period keeps its id and start over a restart', async () => {
  const api = await openAlertsApi([notice('Standing', { periods: [] })]);
  const before = await api.list();
  expect(before[0].activeFrom).toBe(toIso(NINE));
  api.clock.advance(DAY);
  await api.restart();
  expect(await api.list()).toEqual(before);
});

test('`lines` keeps alerts on those lines, their trips and their operator', async () => {
  const api = await openAlertsApi([
    notice('On T1'),
    notice('One T4 trip', { about: [{ tripId: 'ESI_1a-trip' }] }),
    notice('All trains', { about: [{ agencyId: 'Trains' }] }),
    notice('Bondi 333', { about: [{ routeId: '2509_333' }] }),
    notice('A lift', { about: [{ agencyId: 'Trains', stopId: 'central' }] }),
  ]);
  const on = async lines => titles(await api.list({ lines }));
  expect(await on(T4)).toEqual(['One T4 trip', 'All trains']);
  expect(await on(`${T1},2509:333`)).toEqual([
    'On T1',
    'All trains',
    'Bondi 333',
  ]);
  expect(await on('2606:333')).toEqual([]);
  expect(await api.list()).toHaveLength(5);
  await api.get('/alerts', { lines: 'a,'.repeat(50) + 'a' }).expect(400);
});

test('a failing provider gives 503 at first, and later the last list marked', async () => {
  const api = await openAlertsApi(Buffer.from('<html>Gateway</html>'));
  const { body } = await api.get('/alerts').expect(503);
  expect(body.error.message).toBe('Live data unavailable');
  await api.publish([notice('Kept')]);
  api.setFeed({ status: 503 });
  api.clock.advance(6 * MINUTE);
  const old = (await api.get('/alerts').expect(200)).body;
  expect(titles(old.data)).toEqual(['Kept']);
  expect(old.meta).toMatchObject({
    source: 'published',
    liveUnavailable: true,
  });
});

test('with no key, the list names the fix and legs have no alerts', async () => {
  const api = await openApi();
  onTestFinished(api.close);
  const { body } = await api.get('/alerts').expect(503);
  expect(body.error.code).toBe('not_configured');
  expect(body.error.message).toContain('TFNSW_API_KEY');
  const index = await api.backend.alerts.activeAlerts();
  expect(index.forLeg({ lineId: T1, stopIds: [], from: 0, to: 1 })).toEqual([]);
});

describe('on a leg', () => {
  test('an alert must match its line, stops, trip and time', async () => {
    const weekend = { from: NINE + 3 * DAY, to: NINE + 5 * DAY };
    const api = await openAlertsApi([
      notice('Line'),
      notice('Weekend', { periods: [{ to: NINE + MINUTE }, weekend] }),
      notice('Station', { about: [{ stopId: 'central' }] }),
      notice('T4 there', { about: [{ routeId: 'ESI_1a', stopId: 'central' }] }),
      notice('Trip', { about: [{ tripId: 'NSN_1a-trip' }] }),
    ]);
    const index = await api.backend.alerts.activeAlerts();
    const on = (leg, from = NINE + HOUR) =>
      index.forLeg({ lineId: T1, stopIds: [], from, to: from + HOUR, ...leg });
    expect(titles(on({}))).toEqual(['Line']);
    expect(titles(on({ gtfsTripId: 'NSN_1a-trip' }))).toEqual(['Line', 'Trip']);
    expect(titles(on({ lineId: T4 }))).toEqual([]);
    expect(titles(on({ lineId: T4, stopIds: ['central16'] }))).toEqual([
      'T4 there',
      'Station',
    ]);
    expect(on({}, weekend.from - MINUTE)[1]).toMatchObject({
      title: 'Weekend',
      activeFrom: toIso(weekend.from),
    });
  });
});
