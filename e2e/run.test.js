import { readFile } from 'node:fs/promises';
import {
  choosePlace,
  expect,
  pressMap,
  restartOffline,
  rows,
  shown,
  tap,
  test,
  textsOf,
} from './support/app.js';
import { findZonesAt, openZones, setTime } from './support/zones.js';

// The camera moves at every stop, and drawing the map is most of the time taken.
test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

const DOCKETS = [
  'Wednesday run',
  '1. Level 34, 200 George St, ask for the mailroom',
  '2. 680 George St by 9:20',
  '3. Xqzzy Wqrrt',
  '4. 199 George St',
].join('\n');

async function pasteDockets(page, text) {
  await tap(page, 'Plan a run');
  await page.getByRole('textbox', { name: 'Dockets' }).fill(text);
  await tap(page, 'Find the doors');
}

test('a driver pastes the day, is led stop by stop with no signal, and finishes', async ({
  app,
}) => {
  test.slow();
  await openZones(app);
  await pasteDockets(app, DOCKETS);
  await expect(shown(app, '1 to check')).toBeVisible();
  expect((await textsOf(app, 'docket'))[0]).toContain(
    'Xqzzy Wqrrt Address not found'
  );
  await tap(app, 'Find the door: Xqzzy Wqrrt');
  await choosePlace(app, '1 Bligh St', '1 Bligh Street');
  await expect(shown(app, 'Every door was found')).toBeVisible();
  await tap(app, 'Plan the run');
  await expect(shown(app, /4 dockets\. Times are estimates/)).toBeVisible();

  await tap(app, 'Start the run');
  const [next, here] = [rows(app, 'next-stop'), rows(app, 'this-stop')];
  await expect(next).toContainText(
    /Stop 1 of \d.*Park on .*One door\. Leave by 09:3\d\./i
  );
  const first = await next.innerText();
  await tap(app, "It's full");
  await expect(shown(app, / is full\.$/)).toBeVisible();
  await expect(next).not.toHaveText(first, { useInnerText: true });

  await tap(app, "I've stopped");
  await expect(here).toContainText('680 George St by 9:20');
  await expect(here.getByRole('timer')).toContainText('Leave by 09:3');
  await restartOffline(app);
  await tap(app, /^Put back for later/, 'checkbox');
  await tap(app, "I've left");

  const finished = shown(app, 'Run finished');
  const doors = [];
  while (
    await next
      .or(finished)
      .waitFor()
      .then(() => next.isVisible())
  ) {
    await tap(app, "I've stopped");
    doors.push(await here.innerText());
    await tap(app, "I've left");
    await expect(here).toBeHidden();
  }
  expect(doors.find(text => text.includes('mailroom'))).toContain(
    '199 George St'
  );
  expect(doors.at(-1)).toContain('680 George St');
  await expect(shown(app, /^4 dockets delivered/)).toBeVisible();
  await tap(app, 'Clear the run');
  await expect(app.getByRole('button', { name: 'Plan a run' })).toBeVisible();
});

test('Plan a run stays in sight once a door is set', async ({ app }) => {
  await openZones(app);
  await findZonesAt(app, '200 George Street');
  await expect(app.getByRole('button', { name: /^Time needed/ })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Plan a run' })).toBeInViewport({
    ratio: 1,
  });
});

test('a bad paste is kept, and a shared sheet pastes back as the same run', async ({
  app,
}) => {
  await openZones(app);
  await pasteDockets(app, 'Xqzzy Wqrrt');
  await expect(shown(app, 'No address was found in that text.')).toBeVisible();

  const field = app.getByRole('textbox', { name: 'Dockets' });
  await expect(field).toHaveValue('Xqzzy Wqrrt');
  await field.fill(DOCKETS);
  await tap(app, 'Find the doors');
  await setTime(app, 'Start: Now', '2027-01-14T07:00');
  await tap(app, 'Plan the run');
  await expect(shown(app, '1 docket not planned')).toBeVisible();

  const share = async () => {
    const [download] = await Promise.all([
      app.waitForEvent('download'),
      tap(app, 'Share'),
    ]);
    return readFile(await download.path(), 'utf8');
  };
  const sheet = await share();
  expect(sheet).toContain('Delivery run · Thu 14 Jan 2027 07:00');
  await app.context().setOffline(true);
  await tap(app, 'Add dockets');
  await field.fill(sheet);
  await tap(app, 'Replace my run with this one');
  await tap(app, 'Plan the run');
  expect(await share()).toBe(sheet);
});

test('a door is pinned on the map, and a zone that is gone replans the run', async ({
  app,
}) => {
  await openZones(app);
  await pasteDockets(app, 'Xqzzy Wqrrt\n200 George St');
  await tap(app, 'Find the door: Xqzzy Wqrrt');
  await shown(app, 'Choose on the map').click();
  await expect(shown(app, 'Press the map where the place is.')).toBeVisible();
  await pressMap(app, 160, 180);
  await tap(app, 'Use this place');
  await expect(shown(app, 'Every door was found')).toBeVisible();
  await tap(app, 'Plan the run');
  await tap(app, 'Start the run');
  const next = rows(app, 'next-stop');
  await expect(next).toContainText('Park on');
  const first = await next.innerText();
  await tap(app, 'Expand the sheet');
  await tap(app, 'Sign and hours');
  await tap(app, 'Zone is gone');
  await expect(next).not.toHaveText(first, { useInnerText: true });
});
