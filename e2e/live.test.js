import {
  expect,
  openBoard,
  openTab,
  restartOffline,
  rows,
  shown,
  tap,
  test,
} from './support/app.js';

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

// First, because it takes two real minutes: the label follows the server's clock.
test('check 5: Stale position', async ({ app, backend }) => {
  test.setTimeout(200_000);
  await backend.setSwitches({ staleVehicles: true });
  await openBoard(app, BUS_STOP);
  await rows(app, 'departure').nth(3).click();
  await expect(shown(app, /^Updated 11\d s ago/)).toBeVisible({
    timeout: 130_000,
  });
  await expect(shown(app, 'stale', { exact: true })).toHaveCount(0);
  await expect(shown(app, 'stale', { exact: true })).toBeVisible();
  expect(await ageOnScreen(app)).toBeGreaterThan(120);
});

test('check 3: Board refresh', async ({ app }) => {
  await app.setViewportSize({ width: 390, height: 2400 });
  const nextBoard = async () =>
    (
      await (
        await app.waitForResponse(/\/departures/, { timeout: 35_000 })
      ).json()
    ).data;
  const [first] = await Promise.all([nextBoard(), openBoard(app, BUS_STOP)]);
  await expect(rows(app, 'departure')).toHaveCount(20);

  const second = await nextBoard();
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

test('check 4: Favourite bus tracking', async ({ app }) => {
  await starFirstBus(app);
  await openTab(app, 'Plan');
  await tap(app, 'Saved');
  await rows(app, 'favourite-bus').click();
  await expect(rows(app, 'vehicle')).toHaveCount(1);
  await expect(
    shown(app, /^Leaves .*Taylor Square.* at 09:\d\d/)
  ).toBeVisible();

  const ages = [];
  for (let look = 0; look < 16; look++) {
    ages.push(await ageOnScreen(app));
    await app.waitForTimeout(2000);
  }
  expect(Math.max(...ages)).toBeLessThanOrEqual(30);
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
  await app.clock.install();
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
