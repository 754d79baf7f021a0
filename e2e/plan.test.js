import {
  choosePlace,
  expect,
  longPressMap,
  openTab,
  rows,
  shown,
  tap,
  test,
  textsOf,
} from './support/app.js';
import { setTime } from './support/zones.js';

async function searchTo(page, name) {
  await tap(page, /^To:/);
  await choosePlace(page, name);
}

test('check 1: Set and use Home', async ({ app }) => {
  await tap(app, /^Home/);
  await tap(app, /^Set Home/);
  await choosePlace(app, '200 george st', '200 George Street');
  await expect(rows(app, 'saved-place')).toHaveText(/^Home.*200 George Street/);

  await app.reload();
  await tap(app, /^Home: .*200 George Street/);
  await expect(shown(app, 'Current location to Home')).toBeVisible();
  await expect(rows(app, 'journey').first()).toContainText(/09:\d\d – 09:\d\d/);
});

test('check 2: Arrive By ordering', async ({ app }) => {
  await searchTo(app, 'Parramatta Station');
  await openTab(app, 'Arrive By');
  await tap(app, /^Time/);
  await tap(app, 'Tomorrow', 'radio');
  await tap(app, '09:00', 'radio');
  await tap(app, 'Set time');
  const asked = app.waitForRequest(/\/trips/);
  await tap(app, 'Search');

  // The browser is in London; 09:00 means Sydney's.
  expect(new URL((await asked).url()).searchParams.get('time')).toBe(
    '2027-01-13T22:00:00.000Z'
  );
  await expect(rows(app, 'journey')).toHaveCount(6);
  const arrivals = (await textsOf(app, 'journey')).map(
    text => /^Thu \d\d:\d\d – (\d\d:\d\d)/.exec(text)[1]
  );
  expect(arrivals[0] <= '09:00' && arrivals[0] > '08:30').toBe(true);
  expect(arrivals).toEqual(arrivals.toSorted().reverse());

  const first = await textsOf(app, 'journey');
  await tap(app, 'Earlier');
  await expect(shown(app, /^Until Tomorrow/)).toBeVisible();
  await expect(rows(app, 'journey')).toHaveCount(6);
  const [latest] = await textsOf(app, 'journey');
  expect(/– (\d\d:\d\d)/.exec(latest)[1] < arrivals.at(-1)).toBe(true);
  await tap(app, 'Later');
  await expect.poll(() => textsOf(app, 'journey')).toContain(first.at(-1));
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('check 11: No location permission', async ({ app }) => {
    await expect(shown(app, 'Location is off')).toBeVisible();
    await expect(
      app.getByRole('button', { name: 'Open settings' })
    ).toBeVisible();
    await tap(app, 'From: Search for a start');
    await choosePlace(app, 'Chatswood Station');
    await searchTo(app, 'Central Station');
    await tap(app, 'Search');
    await expect(rows(app, 'journey')).toHaveCount(6);
  });
});

test('a journey is read, tracked, saved and planned again', async ({
  app,
  backend,
}) => {
  await searchTo(app, 'Manly Wharf');
  await tap(app, /^Time/);
  await app
    .getByLabel('Date and time', { exact: true })
    .fill('2027-02-11T09:00');
  await expect(shown(app, '28 days ahead')).toBeVisible();
  await tap(app, 'Now');
  await tap(app, 'Search');
  const journey = rows(app, 'journey').first();
  const [, boardAt] = /\d\d:\d\d from ([^,\n]+)/.exec(
    await journey.innerText()
  );
  await journey.click();
  await expect(rows(app, 'timeline')).toContainText(/Wharf 3F1to Manly/);
  await tap(app, 'Save trip');
  await tap(app, 'Expand the sheet');
  await app
    .getByRole('button', { name: /^Track/ })
    .first()
    .click();
  await expect(rows(app, 'vehicle')).toHaveCount(1);
  await expect(shown(app, `Leaves ${boardAt}`)).toBeVisible();

  await openTab(app, 'Plan');
  await setTime(app, /^Time/, '2027-01-13T09:10');
  await rows(app, 'recent-trip').filter({ hasText: 'Manly Wharf' }).click();
  await expect(
    rows(app, 'journey')
      .filter({ hasText: /on time|\+\d+ min/ })
      .first()
  ).toBeVisible();

  await backend.setSwitches({ error: true });
  await tap(app, 'Refresh');
  await expect(shown(app, 'Live data unavailable')).toBeVisible();
  await expect(
    rows(app, 'journey').filter({ hasText: /on time|\+\d+ min/ })
  ).toHaveCount(0);
  await expect(rows(app, 'journey').first()).toContainText('scheduled');
});

test('a long press replaces Home once confirmed, and places are renamed and deleted', async ({
  app,
}) => {
  await tap(app, 'Saved');
  await tap(app, /^Set Home/);
  await choosePlace(app, 'Manly Wharf');

  await openTab(app, 'Map');
  await rows(app, 'stop').first().waitFor();
  await longPressMap(app, 30, 400, shown(app, 'Set as Home'));
  await tap(app, 'Set as Home');
  await expect(shown(app, /Manly Wharf.* will be replaced/)).toBeVisible();
  await tap(app, 'Replace');
  await expect(shown(app, 'Saved as Home')).toBeVisible();

  await openTab(app, 'Plan');
  await expect(rows(app, 'saved-place')).toHaveCount(1);
  await expect(rows(app, 'saved-place')).not.toContainText('Manly');
  await tap(app, 'Edit Home');
  await app.getByRole('textbox', { name: 'Name' }).fill('x'.repeat(41));
  await expect(shown(app, 'Use 40 characters or fewer')).toBeVisible();
  await app.getByRole('textbox', { name: 'Name' }).fill('<b>Flat</b>');
  await tap(app, 'Save');
  await tap(app, 'Edit <b>Flat</b>');
  await tap(app, 'Delete');
  await expect(shown(app, 'Set Home')).toBeVisible();
});
