import {
  expect,
  longPressMap,
  openTab,
  pressMap,
  restartOffline,
  rows,
  shown,
  tap,
  test,
  textsOf,
} from './support/app.js';
import { findZonesAt, openZones, setTime } from './support/zones.js';

const answer = page => rows(page, 'zone-answer');
const topZone = async page => (await textsOf(page, 'zone'))[0];

/** Zone 1, on Goulburn Street: 06:00–18:00 Mon–Fri, 06:00–10:00 Sat. */
const AT_ZONE_ONE = { latitude: -33.87842, longitude: 151.20985 };

test.describe('beside a zone', () => {
  test.use({ geolocation: AT_ZONE_ONE });

  test('check 8: Loading zone detail', async ({ app }) => {
    await openZones(app);
    await expect(app.getByTestId(/^marker-loading-/)).toHaveCount(318);

    // A thumb lands beside the zone, not on it.
    await expect(async () => {
      const { x, y, width, height } = await app
        .getByTestId('marker-loading-1')
        .boundingBox();
      await pressMap(app, x + width / 2, y + height / 2 + 20);
      await expect(answer(app)).toContainText('Goulburn Street', {
        timeout: 2000,
      });
    }).toPass();

    await expect(answer(app)).toContainText(/Load now · leave\sby\s09:3\d/);
    await expect(answer(app)).toContainText(
      'The sign on the street always wins'
    );
    await expect(
      shown(app, '06:00–18:00 Mon–Fri, 06:00–10:00 Sat')
    ).toBeVisible();
    await expect(shown(app, '30 min for a goods vehicle')).toBeVisible();
    await expect(shown(app, 'Goods vehicle, Station wagon')).toBeVisible();
    await expect(rows(app, 'zone-day').nth(4)).toHaveText(
      'Sun 17 JanNo loading'
    );
    await expect(shown(app, 'Zone data: 18 Apr 2018')).toBeVisible();

    await tap(app, 'Back');
    await expect(rows(app, 'zone').first()).toBeVisible();
  });

  test('answers for the time and vehicle picked, in Sydney time', async ({
    app,
  }) => {
    await openZones(app, 'Station wagon');
    await setTime(app, /^Arriving/, '2027-01-13T17:50');
    await expect
      .poll(() => topZone(app))
      .toContain('Goulburn Street 0 m Leave by 18:00 · closes after 10 min');

    await setTime(app, /^Arriving/, '2027-01-26T09:00');
    await expect(shown(app, /^Australia Day/)).toBeVisible();
    await expect
      .poll(() => topZone(app))
      .toContain('Loading from Wed 27 Jan 06:00');

    await tap(app, /Go back to now$/);
    await tap(app, /^My vehicle/);
    await tap(app, /Passenger vehicle/, 'radio');
    await tap(app, 'Zones near me');
    await expect(shown(app, 'A passenger vehicle may not load')).toBeVisible();
    await expect(rows(app, 'zone')).toHaveCount(0);
  });

  test.describe('near closing time', () => {
    test.use({ now: '2027-01-13T17:56:00+11:00' });

    test('warns at once of a short stay, and closes on the minute', async ({
      app,
    }) => {
      await app.clock.install();
      await openZones(app);
      await rows(app, 'zone').first().click();
      await expect(answer(app)).toContainText(/Closes in [34] min/);
      await tap(app, "I've stopped");
      await expect(app.getByRole('alert')).toContainText('Leave by 18:00');

      await app.context().setOffline(true);
      await app.clock.fastForward('04:00');
      await expect(app.getByRole('alert')).toContainText('Time to leave');
      await tap(app, "I've left");
      await expect(answer(app)).toContainText('Not a loading zone now');
      await expect(answer(app)).toContainText('Loading from Thu 06:00');
      await expect(answer(app)).toContainText('may be tow-away');
    });

    test('a driver who arrives after the time picked reads the answer for now', async ({
      app,
    }) => {
      await app.clock.install();
      await openZones(app);
      await setTime(app, /^Arriving/, '2027-01-13T17:58');
      await rows(app, 'zone').first().click();
      await expect(answer(app)).toContainText('Load at 17:58');

      await app.context().setOffline(true);
      await app.clock.fastForward('10:00');
      await expect(answer(app)).toContainText('Not a loading zone now');
    });
  });
});

test('a delivery, from its address to leaving on time, with no signal after the search', async ({
  app,
}) => {
  await app.clock.install();
  await openZones(app);
  await findZonesAt(app, '200 george st', '200 George Street');
  await expect
    .poll(() => topZone(app))
    .toMatch(/^Essex Street \d+ m Leave by 09:3\d South side · 2 spaces/);

  await restartOffline(app);
  await openZones(app, null);
  await expect(
    shown(app, /Offline – showing last update 09:0\d/)
  ).toBeVisible();
  await findZonesAt(app, '200 geo', '200 George Street');
  await rows(app, 'zone').filter({ hasText: 'Essex Street' }).click();
  await tap(app, "I've stopped");
  await expect(shown(app, /Parked on Essex Street/)).toBeVisible();
  await tap(app, 'Change time');
  await app.getByLabel('Leave by', { exact: true }).fill('09:20');
  await tap(app, 'Set time');

  await app.reload();
  await openTab(app, 'Boards');
  await expect(rows(app, 'stop-timer-bar')).toContainText('Leave by 09:20');
  await expect(app.getByRole('alert')).toHaveCount(0);
  await app.clock.fastForward('15:00');
  await tap(app, /Leave by 09:20 Your stop on Essex Street/);
  await tap(app, "I've left");
  await expect(rows(app, 'stop-timer-bar')).toHaveCount(0);
  await app.clock.fastForward('10:00');
  await expect(app.getByRole('alert')).toHaveCount(0);
});

test.describe('late on a Sunday, with nothing allowed', () => {
  test.use({ now: '2027-01-17T23:00:00+11:00', permissions: [] });

  test('says why no zone is usable, and that it cannot warn', async ({
    app,
  }) => {
    await openZones(app);
    await expect(shown(app, 'Location is off')).toBeVisible();
    await findZonesAt(app, 'Manly');
    await expect(shown(app, 'Only CBD zones available').first()).toBeVisible();

    await findZonesAt(app, 'Goulburn & Elizabeth', 'Goulburn');
    await expect(shown(app, /zone within 250 m/)).toBeVisible();
    await tap(app, 'Expand the sheet');
    await rows(app, 'zone')
      .filter({ hasText: 'Loading from Mon' })
      .first()
      .click();
    await tap(app, "I've stopped");
    await expect(
      shown(app, 'Read the sign, then set when you must leave')
    ).toBeVisible();
    await tap(app, 'Start timer');
    await expect(shown(app, 'Notifications are off')).toBeVisible();
  });
});

test('dragging the sheet by a row raises it and opens nothing', async ({
  app,
}) => {
  await openZones(app);
  await rows(app, 'zone').first().hover();
  await app.mouse.down();
  await app.mouse.move(195, 250, { steps: 12 });
  await app.mouse.up();
  await expect(app.getByRole('button', { name: 'Show the map' })).toBeVisible();
  await expect(answer(app)).toHaveCount(0);
});

test('the list draws only the rows in reach, and scrolls to the farthest zone', async ({
  app,
}) => {
  await openZones(app);
  // On a second visit the list opens with the sheet, before that is measured.
  await tap(app, 'Back');
  await openZones(app, null);
  await tap(app, 'Expand the sheet');
  await expect(app.getByRole('button', { name: 'Show the map' })).toBeVisible();
  expect(await rows(app, 'zone').count()).toBeLessThan(50);

  await rows(app, 'zone').first().hover();
  await app.mouse.wheel(0, 40_000);
  await expect(
    rows(app, 'zone').filter({ hasText: /Quay Street.*1\.5 km/ })
  ).toBeVisible();
});

test('a long press finds zones there', async ({ app }) => {
  await openZones(app);
  await longPressMap(app, 195, 150, shown(app, 'Nearest you can use'));
  await tap(app, /^Clear/);
  await expect(shown(app, 'Nearest to you')).toBeVisible();
});

test('the map is held to the CBD, and says so at its edge', async ({ app }) => {
  const markers = app.getByTestId(/^marker-loading-/);
  const markersInView = () =>
    markers.evaluateAll(
      elements =>
        elements.filter(element => {
          const { x, y } = element.getBoundingClientRect();
          return x > 0 && x < innerWidth && y > 0 && y < innerHeight / 2;
        }).length
    );
  await openZones(app);
  await tap(app, 'Show the whole CBD');
  // A drag would stop the camera part way, at a closer zoom.
  await expect.poll(markersInView).toBe(318);
  await (await markers.first().elementHandle()).waitForElementState('stable');

  // Three screens' widths: a free map would leave every zone behind.
  for (let drag = 0; drag < 3; drag++) {
    await app.mouse.move(30, 200);
    await app.mouse.down();
    await app.mouse.move(380, 200, { steps: 5 });
    await app.mouse.up();
  }
  await expect(shown(app, 'Only CBD zones available')).toBeVisible();
  expect(await markersInView()).toBe(318);
});
