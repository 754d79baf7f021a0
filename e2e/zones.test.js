import {
  expect,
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

const markers = page => page.getByTestId(/^(marker|approach)-/);
/** Brings the camera's move, and any pause before a button works, to an end. */
const skipAhead = page => page.clock.fastForward(1000);

test.beforeEach(({ page }) => page.clock.install());

/** Zone 1, on Goulburn Street: 06:00–18:00 Mon–Fri, 06:00–10:00 Sat. */
const AT_ZONE_ONE = { latitude: -33.87842, longitude: 151.20985 };

test.describe('beside a zone', () => {
  test.use({ geolocation: AT_ZONE_ONE });

  test('check 8: Loading zone detail', async ({ app }) => {
    await openZones(app);
    await skipAhead(app);

    // A thumb lands beside the zone, not on it.
    const arrow = app.getByTestId('approach-loading-1');
    const { x, y, width, height } = await arrow.boundingBox();
    await pressMap(app, x + width / 2, y + height / 2 + 20);
    await expect(answer(app)).toContainText('Goulburn Street');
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
      .toMatch(/Goulburn Street right here Leave by 18:00 · closes after 10/);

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
      await openZones(app);
      await rows(app, 'zone').first().click();
      await expect(answer(app)).toContainText(/Closes in [34] min/);
      await tap(app, "I've stopped");
      await expect(app.getByRole('alert')).toContainText('Leave by 18:00');

      await app.context().setOffline(true);
      await app.clock.fastForward('04:00');
      await expect(app.getByRole('alert')).toContainText('Time to leave');
      await tap(app, "I've left");
      await rows(app, 'zone').first().click();
      await expect(answer(app)).toContainText('Not a loading zone now');
      await expect(answer(app)).toContainText('Loading from Thu 06:00');
      await expect(answer(app)).toContainText('may be tow-away');
    });

    test('a driver who arrives after the time picked reads the answer for now', async ({
      app,
    }) => {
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
  await openZones(app);
  await findZonesAt(app, '200 george st', '200 George Street');
  await expect
    .poll(() => topZone(app))
    .toMatch(
      /^1 Essex Street \d+ m walk Leave by 09:3\d South side · 2 spaces From /
    );

  await restartOffline(app);
  await expect(
    shown(app, /Offline – showing last update 09:0\d/)
  ).toBeVisible();
  await expect.poll(() => topZone(app)).toMatch(/^1 Essex Street \d+ m walk/);
  await rows(app, 'zone').filter({ hasText: 'Essex Street' }).click();
  await tap(app, "I've stopped");
  await expect(shown(app, /Parked on Essex Street/)).toBeVisible();
  await expect(shown(app, '200 George Street')).toBeVisible();
  await tap(app, 'Change time');
  await app.getByLabel('Leave by', { exact: true }).fill('09:20');
  await tap(app, 'Set time');

  await app.reload();
  await expect(app.getByRole('img', { name: /^Parked on/ })).toBeVisible();
  await openTab(app, 'Boards');
  await expect(rows(app, 'stop-timer-bar')).toContainText('Leave by 09:20');
  await expect(app.getByRole('alert')).toHaveCount(0);
  await app.clock.fastForward('15:00');
  await tap(app, /Leave by 09:20 Your stop on Essex Street/);
  await tap(app, "I've left");
  await expect(rows(app, 'stop-timer-bar')).toHaveCount(0);
  await app.clock.fastForward('10:00');
  await expect(app.getByRole('alert')).toHaveCount(0);

  await tap(app, 'Your record');
  await expect(rows(app, 'recorded-stop')).toContainText(
    /09:0\d–09:1\d.*Essex Street.*200 George Street.*07:00–18:00/
  );
  const download = app.waitForEvent('download');
  await tap(app, 'Share as CSV');
  expect((await download).suggestedFilename()).toBe('stops.csv');
});

test('the second half of a double tap neither starts a stop nor ends one', async ({
  app,
}) => {
  const thumb = async name => {
    const button = app.getByRole('button', { name, exact: true });
    const { x, y, width, height } = await button.boundingBox();
    await app.mouse.click(x + width / 2, y + height / 2);
  };
  await openZones(app);
  await app.clock.pauseAt((await app.evaluate(() => Date.now())) + 20_000);
  await rows(app, 'zone').first().click();
  await thumb("I've stopped");
  await expect(app.getByRole('timer')).toHaveCount(0);

  await skipAhead(app);
  await tap(app, "I've stopped");
  // The screen is laid out by timers, so the stopped clock is nudged along.
  await expect(async () => {
    await app.clock.runFor(20);
    expect(await app.getByRole('timer').count()).toBe(1);
  }).toPass({ intervals: [0] });
  await app.clock.runFor(200);
  await thumb("I've left");
  await expect(app.getByRole('timer')).toBeVisible();
});

test('a full zone gives way to the next, and comes back after ten minutes', async ({
  app,
}) => {
  await openZones(app);
  await findZonesAt(app, '200 george st', '200 George Street');
  await rows(app, 'zone').filter({ hasText: 'Essex Street' }).first().click();
  await tap(app, "It's full");
  await expect(
    shown(app, /^Essex St is full. Next best: .* drive/)
  ).toBeVisible();
  await expect(answer(app)).toContainText(/Load now.* m walk/);
  await tap(app, 'Close this zone');
  await expect.poll(() => topZone(app)).not.toContain('Essex Street');

  await app.context().setOffline(true);
  await app.clock.fastForward('11:00');
  await expect.poll(() => topZone(app)).toContain('Essex Street');
});

test.describe('ten minutes before a typed No Stopping', () => {
  test.use({ geolocation: AT_ZONE_ONE, now: '2027-01-13T14:50:00+11:00' });

  test('the sign is checked, then named by the answer, the bar and the warning', async ({
    app,
  }) => {
    await openZones(app);
    await rows(app, 'zone').first().click();
    await expect(answer(app)).toContainText('Recorded 2018');
    await tap(app, 'Sign differs');
    const wording = app.getByRole('textbox', { name: "The sign's wording" });
    await wording.fill('Loading till 3ish');
    await tap(app, 'Show the week');
    await expect(shown(app, /^That wording is not understood/)).toBeVisible();
    await wording.fill(
      'Loading Zone 6am-3pm Mon-Fri\nNo Stopping 3pm-8pm Mon-Fri'
    );
    await tap(app, 'Show the week');
    await expect(app.getByRole('dialog')).toContainText(
      'Wed 13 Jan06:00–15:00'
    );
    await tap(app, 'Save sign');
    await expect(answer(app)).toContainText('No Stopping from 15:00');
    await expect(answer(app)).toContainText('You saw this sign on 13 Jan');

    await tap(app, "I've stopped");
    await tap(app, 'Change time');
    await app.getByLabel('Leave by', { exact: true }).fill('15:15');
    await expect(app.getByRole('dialog')).toContainText('No Stopping from');
    await tap(app, 'Set time');
    await tap(app, 'Back');
    const bar = rows(app, 'stop-timer-bar');
    await expect(bar).toContainText(/Leave by 15:15.*No Stopping from 15:00/);
    await expect(bar).toHaveCSS('background-color', 'rgb(209, 36, 43)');
    await app.context().setOffline(true);
    await app.clock.fastForward('05:00');
    await expect(app.getByRole('alert')).toContainText('No Stopping from');
  });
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
    await expect(shown(app, /zone within a 250 m walk/)).toBeVisible();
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

test('the list draws only the rows in reach, and keeps its place while a zone is open', async ({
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
  await app.mouse.wheel(0, 4000);
  await expect(shown(app, 'Nearest to you')).toHaveCount(0);
  await app.mouse.click(195, 400);
  await tap(app, 'Close this zone');
  await expect(app.getByRole('button', { name: 'Show the map' })).toBeVisible();
  await expect(shown(app, 'Nearest to you')).toHaveCount(0);
  await expect(rows(app, 'zone').nth(3)).toBeVisible();
});

test('a long press finds zones there', async ({ app }) => {
  await openZones(app);
  await skipAhead(app);
  await app.mouse.move(195, 150);
  await app.mouse.down();
  await skipAhead(app);
  await app.mouse.up();
  await expect.poll(() => topZone(app)).toContain('m walk');
  await tap(app, /^Clear/);
  await expect(shown(app, 'Nearest to you')).toBeVisible();
});

test('the map is held to the CBD, and says so at its edge', async ({ app }) => {
  await openZones(app);
  await tap(app, 'Show the whole CBD');
  // A drag would stop the camera part way, at a closer zoom.
  await skipAhead(app);
  await expect(app.getByTestId(/^approach-/)).toHaveCount(0);
  expect(await markers(app).count()).toBeLessThanOrEqual(60);

  // Three screens' widths: a free map would leave every zone behind.
  for (let drag = 0; drag < 3; drag++) {
    await app.mouse.move(30, 200);
    await app.mouse.down();
    await app.mouse.move(380, 200, { steps: 5 });
    await app.mouse.up();
  }
  await expect(shown(app, 'Only CBD zones available')).toBeVisible();
  await expect(markers(app).first()).toBeInViewport();
});
