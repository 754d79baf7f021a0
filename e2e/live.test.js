// Boards, the map and tracking, on the stand-in, with its clock under control.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import {
  expect,
  openBoard,
  openTab,
  restartOffline,
  rows,
  shown,
  tap,
  test as base,
  textsOf,
} from './support/app.js';

/** By a rename, so that the backend never reads half of it. */
function setClockAhead(file, milliseconds) {
  writeFileSync(`${file}.next`, String(milliseconds));
  renameSync(`${file}.next`, file);
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  program: async ({}, use, { outputDir }) => {
    const CLOCK_FILE = `${outputDir}/clock`;
    mkdirSync(outputDir, { recursive: true });
    setClockAhead(CLOCK_FILE, 0);
    const preload = new URL('./support/serverClock.js', import.meta.url);
    await use({
      args: ['stand-in'],
      settings: { CLOCK_FILE, NODE_OPTIONS: `--import=${preload}` },
    });
  },
  page: async ({ page }, use) => {
    await page.clock.install();
    await use(page);
  },
  /** Moves the backend's clock and the page's on together. */
  pass: async ({ app, program }, use) => {
    let passed = 0;
    await use(async seconds => {
      setClockAhead(program.settings.CLOCK_FILE, (passed += seconds * 1000));
      await app.clock.fastForward(seconds * 1000);
    });
  },
});

/** Changes the backend's replies at `path` on their way to the app. */
const rewrite = (page, path, change) =>
  page.route(path, async route => {
    const response = await route.fetch();
    const json = await response.json();
    change(json);
    await route.fulfill({ response, json });
  });

const BUS_STOP = 'Taylor Square';

async function starFirstBus(page) {
  await openBoard(page, BUS_STOP);
  await rows(page, 'departure')
    .first()
    .getByRole('button', { name: /^Star/ })
    .click();
}

const ageOnScreen = async page =>
  Number(/(\d+) s ago/.exec(await shown(page, /^Updated/).innerText())[1]);

test('check 5: Stale position', async ({ app, backend, pass }) => {
  await backend.setSwitches({ staleVehicles: true });
  await openBoard(app, BUS_STOP);
  await rows(app, 'departure').nth(3).click();
  await expect(shown(app, /^Updated \d+ s ago/)).toBeVisible();
  await expect(shown(app, 'stale', { exact: true })).toHaveCount(0);
  await pass(121);
  await expect(shown(app, 'stale', { exact: true })).toBeVisible();
  await expect(rows(app, 'vehicle')).toHaveCount(1);
});

test('check 3: Board refresh', async ({ app, backend, pass }) => {
  await app.setViewportSize({ width: 390, height: 2400 });
  const nextBoard = async () =>
    (await (await app.waitForResponse(/\/departures/)).json()).data;
  const [first] = await Promise.all([nextBoard(), openBoard(app, BUS_STOP)]);
  await expect(rows(app, 'departure')).toHaveCount(20);

  // Any switch makes the stand-in fetch afresh, as it would have by then.
  await app.route(/\/departures/, route =>
    backend.setSwitches({ error: false }).then(() => route.continue())
  );
  const [second] = await Promise.all([nextBoard(), pass(30)]);
  const before = new Map(first.map(row => [row.tripId, row.estimatedTime]));
  expect(
    second.some(
      row =>
        before.has(row.tripId) && before.get(row.tripId) !== row.estimatedTime
    )
  ).toBe(true);
  const clock = new Date(
    second[0].estimatedTime ?? second[0].plannedTime
  ).toLocaleTimeString('en-GB', {
    timeZone: 'Australia/Sydney',
    timeStyle: 'short',
  });
  await expect(
    rows(app, 'departure')
      .filter({ hasText: second[0].headsign })
      .filter({ hasText: clock })
      .first()
  ).toBeVisible();
});

test('check 4: Favourite bus tracking', async ({ app, pass }) => {
  await starFirstBus(app);
  await openTab(app, 'Plan');
  await tap(app, 'Saved');
  await rows(app, 'favourite-bus').click();
  await expect(rows(app, 'vehicle')).toHaveCount(1);
  await expect(
    shown(app, /^Leaves .*Taylor Square.* at 09:\d\d/)
  ).toBeVisible();

  for (let look = 0; look < 3; look++) {
    await pass(31);
    await expect.poll(() => ageOnScreen(app)).toBeLessThanOrEqual(30);
  }
  await expect(
    app.getByRole('button', { name: 'Show the vehicle' })
  ).toBeVisible();
});

test('a favourite names its cancelled bus, and follows the next', async ({
  app,
}) => {
  await starFirstBus(app);
  await rewrite(app, /routeName=/, ({ data }) => {
    Object.assign(data[0], { cancelled: true, estimatedTime: null });
  });
  await tap(app, 'Back');
  await app.getByRole('textbox', { name: 'Station or stop' }).fill('');
  await rows(app, 'favourite-bus').click();
  await expect(shown(app, /^Cancelled: \d\d:\d\d/)).toBeVisible();
  await expect(shown(app, /^Leaves .*Taylor Square/)).toBeVisible();
});

test('a station of several modes shows one at a time', async ({ app }) => {
  await openBoard(app, 'Central');
  await Promise.all([
    app.waitForResponse(/mode=metro/),
    tap(app, 'Metro', 'radio'),
  ]);
  await expect
    .poll(
      async () =>
        (await textsOf(app, 'departure')).filter(text => text.startsWith('M1'))
          .length
    )
    .toBeGreaterThan(4);
  await expect(rows(app, 'departure').filter({ hasNotText: 'M1' })).toHaveCount(
    0
  );
});

test('a stop that has left the timetable says so, in place of its stored rows', async ({
  app,
  pass,
}) => {
  await openBoard(app, BUS_STOP);
  await app.route(/\/departures/, route =>
    route.continue({
      url: route.request().url().replace('stopId=', 'stopId=gone'),
    })
  );
  await pass(30);
  await expect(
    shown(app, 'This stop is no longer in the timetable')
  ).toBeVisible();
  await expect(rows(app, 'departure')).toHaveCount(0);
});

test('the map marks stale vehicles, also once one is tapped', async ({
  app,
  backend,
  pass,
}) => {
  await backend.setSwitches({ staleVehicles: true });
  await openTab(app, 'Map');
  await rows(app, 'vehicle').first().waitFor();
  await pass(140);
  await expect(shown(app, 'Positions are stale')).toBeVisible();
  await app
    .getByRole('button', { name: /, stale$/ })
    .first()
    .press('Enter');
  await expect(shown(app, 'stale', { exact: true })).toBeVisible();
  await expect(shown(app, 'Live data unavailable')).toBeVisible();
});

test('check 10: Offline mode', async ({ app }) => {
  const scheduledRow = rows(app, 'departure')
    .filter({ hasText: 'scheduled' })
    .first();
  await openBoard(app, BUS_STOP);
  await tap(app, 'Star this stop');
  await app.context().setOffline(true);
  await expect(
    shown(app, /^Offline – showing last update 09:0\d$/)
  ).toBeVisible();
  await expect(scheduledRow).toBeVisible();
  await expect(shown(app, /^(on time|\+\d+ min)$/)).toHaveCount(0);
  await openTab(app, 'Plan');
  await expect(
    app.getByRole('button', { name: 'Search', exact: true })
  ).toBeDisabled();
  await app.context().setOffline(false);
  await expect(
    app.getByRole('button', { name: 'Search', exact: true })
  ).toBeEnabled();

  await restartOffline(app);
  await openTab(app, 'Boards');
  await rows(app, 'favourite-stop').click();
  await expect(scheduledRow).toBeVisible();
});

test('the map opens a vehicle and a stop, and stops polling once hidden', async ({
  app,
}) => {
  await openTab(app, 'Map');
  await rows(app, 'vehicle').first().press('Enter');
  await expect(
    shown(app, /^(on time|\+\d+ min|\d+ min early|scheduled)$/)
  ).toBeVisible();
  await tap(app, 'Track');
  await expect(shown(app, /^Updated \d+ s ago/)).toBeVisible();
  await tap(app, 'Back');
  await rows(app, 'stop-marker').first().press('Enter');
  await expect(rows(app, 'departure').first()).toBeVisible();

  const asked = [];
  app.on('request', request => asked.push(new URL(request.url()).pathname));
  await app.clock.fastForward('00:31');
  await expect.poll(() => asked).toEqual(['/departures']);
});

test('the map says so when it has stops but no vehicles', async ({ app }) => {
  await app.route(/\/vehicles/, route => route.fulfill({ status: 503 }));
  await openTab(app, 'Map');
  await rows(app, 'stop').first().waitFor();
  await expect(shown(app, 'Live data unavailable')).toBeVisible();
});
