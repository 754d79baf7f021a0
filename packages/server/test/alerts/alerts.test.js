// GET /alerts, and the alerts that the planner puts on legs.
import { DAY, HOUR, MINUTE, toIso, toWallTime } from '@sydney-transit/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readFileSync } from 'node:fs';
import { importGtfs } from '../../src/jobs/importGtfs';
import { ALL_ALERTS_PATH } from '../../src/services/providers/networks';
import { openFakeProvider } from '../support/fakeProvider';
import {
  hasReferenceData,
  openApi,
  referenceFile,
  testClock,
  testJob,
} from '../support/testApi';
import { NINE, T1, T4, notice, openAlertsApi, phoneOn } from './alertsApi';

const titles = alerts => alerts.map(alert => alert.title);

test("a provider's alert becomes the model's, in plain text", async () => {
  const api = await openAlertsApi([
    notice('Buses replace trains', {
      url: 'https://x.test/1',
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
      body: 'Use buses (https://x.test) & ferries\n• Stand A',
      url: 'https://x.test/1',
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
  expect(first.laterPeriods.map(period => period.activeFrom)).toEqual(
    [1, 2, 3].map(day => toIso(night(day).from))
  );
  api.clock.advance(DAY);
  expect(await api.list()).toEqual([
    {
      ...first,
      laterPeriods: first.laterPeriods.slice(1),
      activeFrom: toIso(night(1).from),
      activeTo: toIso(night(1).to),
    },
  ]);
  api.clock.advance(3 * DAY);
  expect(await api.list()).toEqual([]);
});

test('the same words for two lines on different dates keep their own dates and ids', async () => {
  const weekend = week => [
    { from: NINE + week * 7 * DAY, to: NINE + (week * 7 + 2) * DAY },
  ];
  const feed = [
    notice('Trackwork', { id: 'a', periods: weekend(1) }),
    notice('Trackwork', {
      id: 'b',
      periods: weekend(2),
      about: [{ routeId: 'ESI_1a' }],
    }),
  ];
  const api = await openAlertsApi(feed);
  const before = await api.list();
  expect(before.map(({ lines, activeFrom }) => [lines, activeFrom])).toEqual([
    [[T1], toIso(weekend(1)[0].from)],
    [[T4], toIso(weekend(2)[0].from)],
  ]);
  await api.publish([...feed].reverse());
  expect(await api.list()).toEqual(before);
});

test('an alert is sent again when it grows more severe, and not when it eases', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1);
  const next = async (effect, ...others) => {
    await api.publish([notice('Redfern', { effect }), ...others]);
    return phone.nextTitles();
  };
  expect(await next('unknownEffect')).toEqual(['Redfern']);
  expect(await next('noService')).toEqual(['Redfern']);
  expect(await next('detour', notice('Other'))).toEqual(['Other']);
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
  expect(await on(T4)).toEqual([
    '09:10 central to chatswood: One T4 trip',
    'All trains',
  ]);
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
  const TODAY = toWallTime(NINE).day;
  async function legsUnder(...alerts) {
    const api = await openAlertsApi(alerts);
    const index = await api.backend.alerts.activeAlerts();
    return (leg, from = NINE + HOUR) =>
      index.forLeg({ lineId: T1, stopIds: [], from, to: from + HOUR, ...leg });
  }

  test('an alert must match its line and time, and be more than standing advice', async () => {
    const weekend = { from: NINE + 3 * DAY, to: NINE + 5 * DAY };
    const on = await legsUnder(
      notice('Delays'),
      notice('Book your seat'),
      notice('Weekend', { periods: [{ to: NINE + MINUTE }, weekend] })
    );
    expect(titles(on({}))).toEqual(['Delays']);
    expect(titles(on({ lineId: T4 }))).toEqual([]);
    expect(on({}, weekend.from - MINUTE)[1]).toMatchObject({
      title: 'Weekend',
      activeFrom: toIso(weekend.from),
    });
  });

  test('routes and stops that are listed apart hold together', async () => {
    const on = await legsUnder(
      notice('Lift', { about: [{ routeId: 'ESI_1a' }, { stopId: 'central' }] }),
      notice('Toilets', { about: [{ stopId: 'central' }] })
    );
    expect(titles(on({ lineId: T4, stopIds: ['chatswood'] }))).toEqual([]);
    expect(titles(on({ lineId: T4, stopIds: ['central16'] }))).toEqual([
      'Lift',
      'Toilets',
    ]);
    expect(titles(on({ stopIds: ['central16'] }))).toEqual(['Toilets']);
  });

  test('an alert about one direction stays off a journey the other way', async () => {
    const api = await openAlertsApi(
      [0, 1].map(directionId =>
        notice(`Delays ${directionId}`, {
          about: [
            { routeId: 'NSN_1a', directionId },
            { routeId: 'ESI_1a', directionId },
            { routeId: 'XYZ_1a', directionId },
          ],
        })
      )
    );
    const query = { fromStop: 'central', toStop: 'chatswood', modes: 'train' };
    const [{ legs }] = (await api.get('/trips', query)).body.data;
    expect(titles(legs[0].alerts)).toEqual(['Delays 1']);
  });

  test.each([['20270113'], [undefined]])(
    'an alert about trips dated %s names mine, and only on its day',
    async startDate => {
      const about = ['NSN_1a-trip', 'WST_2c-trip'].map(tripId => ({
        tripId,
        startDate,
      }));
      const on = await legsUnder(
        notice('Now ending at', {
          text: 'Redfern due to staff shortages.',
          about,
          periods: [],
        })
      );
      const gtfsId = 'NSN_1a-trip';
      expect(on({ trip: { gtfsId, day: TODAY } })).toMatchObject([
        {
          title: '09:10 central to chatswood: Now ending at Redfern',
          body: 'Now ending at Redfern due to staff shortages.',
        },
      ]);
      expect(on({ trip: { gtfsId, day: TODAY + 1 } }, NINE + DAY)).toEqual([]);
      expect(on({ trip: { gtfsId: 'other', day: TODAY } })).toEqual([]);
    }
  );
});

test.skipIf(!hasReferenceData)(
  'the real capture names its trains, and keeps a lift at Minto off a ride from Newtown',
  async () => {
    const clock = testClock('2022-01-06T11:00:00+11:00');
    const job = testJob({ clock });
    await importGtfs(
      referenceFile('transit/gtfs/sydneytrains-2019-01-24.zip'),
      'sydneytrains',
      job
    );
    const provider = await openFakeProvider({
      [ALL_ALERTS_PATH]: readFileSync(
        referenceFile('transit/realtime/2022-01-06/alerts_all.pb')
      ),
    });
    const api = await openApi({
      dataDir: job.dataDir,
      clock,
      env: provider.env,
    });
    onTestFinished(() => api.close().then(provider.close));
    await expect.poll(async () => (await api.get('/alerts')).status).toBe(200);
    const all = (await api.get('/alerts')).body.data;
    // Those with no line are on routes that are newer than this bundle.
    const cancelled = all.filter(
      ({ title, lines }) => title.endsWith('Cancelled') && lines.length > 0
    );
    expect(cancelled.length).toBeGreaterThan(3);
    for (const { title, severity, lines } of cancelled)
      expect([/^\d\d:\d\d \w/.test(title), severity, lines.length]).toEqual([
        true,
        'warning',
        1,
      ]);
    const ride = (await api.backend.alerts.activeAlerts()).forLeg({
      lineId: 'SydneyTrains:T2',
      stopIds: ['204210', '200070'],
      from: clock.now(),
      to: clock.now() + 10 * MINUTE,
    });
    expect(titles(ride)).toEqual([
      expect.stringMatching(/^Airport & South Line/),
      'Some trains run to a changed timetable',
    ]);
  }
);
