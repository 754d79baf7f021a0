// Settings, and Delete my data.
import {
  followLine,
  installIdOf,
  isPoll,
  t1Alert,
  tickLine,
} from './support/alerts.js';
import {
  choosePlace,
  expect,
  openTab,
  rows,
  shown,
  tap,
  test,
} from './support/app.js';

/** Every key and value, but for those that differ between any two launches. */
function storageOf(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .map(([key, value]) =>
        /\/(installId|clockOffset|lastContactAt)$/.test(key) ? key : key + value
      )
      .sort()
  );
}

async function freshStorage(page) {
  await expect(shown(page, 'Sample data')).toBeVisible();
  return storageOf(page);
}

async function deleteMyData(page) {
  await openTab(page, 'Plan');
  // By keyboard, since a notification may be covering it.
  await page
    .getByRole('button', { name: 'Settings', exact: true })
    .press('Enter');
  await tap(page, 'Delete my data');
  await tap(page, 'Delete everything');
  await expect(
    page.getByRole('button', { name: 'Home: not set' })
  ).toBeVisible();
}

/** A DELETE with no token is refused for as long as there is a registration. */
async function isErased({ request }, backend, installId) {
  const reply = await request.delete(`${backend.url}/push/${installId}`, {
    headers: { 'X-Install-Id': installId },
  });
  return reply.status() === 204;
}

test('check 12: Delete my data', async ({ app, backend }) => {
  const fresh = await freshStorage(app);
  const installId = await installIdOf(app);
  await tap(app, 'Saved');
  await tap(app, /^Set Home/);
  await choosePlace(app, 'Town Hall');
  await expect(rows(app, 'saved-place')).toHaveCount(1);
  await tap(app, 'Back');
  await tap(app, 'Settings');
  await tap(app, '400 m', 'radio');
  await tap(app, 'Delete my data');
  await tap(app, 'Cancel');
  await tap(app, 'Back');
  await followLine(app, 'T1');
  await backend.sendAlert(t1Alert('On show'));
  await expect(app.getByRole('alert')).toBeVisible();
  expect(await isErased(app, backend, installId)).toBe(false);

  await deleteMyData(app);
  await expect(app.getByRole('alert')).toHaveCount(0);
  await expect.poll(() => storageOf(app)).toEqual(fresh);
  expect(await installIdOf(app)).not.toBe(installId);
  expect(await isErased(app, backend, installId)).toBe(true);
  await tap(app, 'Saved');
  await expect(shown(app, 'No other places yet')).toBeVisible();
  await expect(rows(app, 'saved-place')).toHaveCount(0);
  await openTab(app, 'Alerts');
  await expect(shown(app, 'No lines followed')).toBeVisible();
});

test('deleting offline wipes at once, and unregisters after a restart', async ({
  app,
  backend,
  context,
}) => {
  const fresh = await freshStorage(app);
  const installId = await installIdOf(app);
  await followLine(app, 'T1');
  await context.setOffline(true);
  await deleteMyData(app);
  await expect
    .poll(() => storageOf(app))
    .toEqual(['v1/installId', expect.stringMatching(/^v1\/pendingUnreg/)]);

  await app.goto('about:blank');
  await context.setOffline(false);
  expect(await isErased(app, backend, installId)).toBe(false);
  await app.goto(backend.url);
  await expect.poll(() => storageOf(app)).toEqual(fresh);
  expect(await isErased(app, backend, installId)).toBe(true);
});

test('replies still on their way bring nothing back after deleting', async ({
  app,
  backend,
}) => {
  const fresh = await freshStorage(app);
  const installId = await installIdOf(app);
  let release;
  const released = new Promise(resolve => (release = resolve));
  await app.route(/\/(push\/register|alerts)$/, async route => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await tickLine(app, 'T1');
  await expect.poll(() => isErased(app, backend, installId)).toBe(false);
  const polls = [];
  app.on('request', request => isPoll(request) && polls.push(request));

  await deleteMyData(app);
  release();
  await expect.poll(() => isErased(app, backend, installId)).toBe(true);
  await expect.poll(() => storageOf(app)).toEqual(fresh);
  expect(polls).toEqual([]);
});

test('settings outlive a restart and become the defaults', async ({ app }) => {
  await freshStorage(app);
  await tap(app, 'Settings');
  await tap(app, 'Ferry', 'checkbox');
  await tap(app, '1500 m', 'radio');
  await tap(app, /wagon/i, 'radio');
  await expect(shown(app, /G-NAF © Geoscape Australia/)).toBeVisible();
  await app.reload();
  await expect(app.getByRole('checkbox', { name: 'Ferry' })).not.toBeChecked();
  await tap(app, 'Settings');
  await expect(app.getByRole('radio', { name: '1500 m' })).toBeChecked();
  await expect(app.getByRole('radio', { name: /wagon/i })).toBeChecked();
});
