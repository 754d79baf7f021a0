// Alerts: the list, following lines, and notifications from the relay.
import {
  followLine,
  installIdOf,
  isPoll,
  t1Alert,
  tickLine,
} from './support/alerts.js';
import { expect, openTab, rows, shown, tap, test } from './support/app.js';

const notifications = page => page.getByRole('alert');

test('check 9: Alert push', async ({ app, backend }) => {
  await openTab(app, 'Alerts');
  await expect(shown(app, 'No lines followed')).toBeVisible();
  await followLine(app, 'T1');
  await expect(rows(app, 'alert')).toHaveText([/signal repairs at Redfern/]);

  await openTab(app, 'Boards');
  await backend.sendAlert(t1Alert('Not mine', { lines: ['SydneyTrains:T4'] }));
  await backend.sendAlert(t1Alert('Trains have stopped'));
  await expect(notifications(app)).toHaveText([/Trains have stopped.*T1/]);
  await notifications(app).click();
  await expect(
    app.getByRole('heading', { name: 'Trains have stopped' })
  ).toBeVisible();
  await expect(shown(app, 'What to do: trains have stopped')).toBeVisible();
  await tap(app, 'Back');
  await expect(
    rows(app, 'alert').filter({ hasText: 'Trains have stopped' })
  ).toBeVisible();
});

test('alerts missed offline or while closed are caught up, each once', async ({
  app,
  backend,
  context,
}) => {
  await followLine(app, 'T1');
  await rows(app, 'alert').waitFor();
  await context.setOffline(true);
  await expect(
    app.getByRole('status').filter({ hasText: 'Offline' })
  ).toBeVisible();
  await expect(rows(app, 'alert')).toHaveCount(1);
  await backend.sendAlert(t1Alert('While offline'));
  await context.setOffline(false);
  await expect(notifications(app)).toHaveText([/While offline/]);

  await app.goto('about:blank');
  await backend.sendAlert(t1Alert('While offline'));
  await backend.sendAlert(t1Alert('While closed'));
  await app.goto(backend.url);
  await expect(notifications(app)).toHaveText([/While closed/]);
});

test('a burst is one notification, and an open alert follows its edits to its end', async ({
  app,
  backend,
}) => {
  await followLine(app, 'T1');
  await rows(app, 'alert').waitFor();
  await openTab(app, 'Boards');
  const first = t1Alert('First', { severity: 'info' });
  for (const alert of [first, t1Alert('Second'), t1Alert('Third')])
    await backend.sendAlert(alert);
  await expect(notifications(app)).toHaveText([/3 alerts on T1/]);
  await notifications(app).click();
  await rows(app, 'alert').filter({ hasText: 'First' }).click();

  const body = 'See the map (https://transportnsw.info/map).';
  await backend.sendAlert({
    ...first,
    severity: 'severe',
    body,
    url: 'https://transportnsw.info/a',
  });
  await expect(notifications(app)).toHaveText([/First/]);
  await expect(
    app.getByRole('link', { name: 'transportnsw.info' })
  ).toBeVisible();
  await backend.sendAlert({ ...first, activeTo: '2027-01-13T08:56:00+11:00' });
  await backend.sendAlert(t1Alert('Fourth'));
  await expect(shown(app, 'This alert has ended')).toBeVisible();
});

test('a phone whose token is damaged registers anew', async ({
  app,
  backend,
}) => {
  await followLine(app, 'T1');
  await backend.sendAlert(t1Alert('Before'));
  await expect(notifications(app)).toHaveText([/Before/]);
  await app.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.endsWith('/pushRegistration'))
        localStorage.setItem(key, '{"push');
  });
  const oldId = await installIdOf(app);
  await Promise.all([
    app.waitForRequest(
      request => isPoll(request) && !request.url().includes(oldId)
    ),
    app.reload(),
  ]);
  await backend.sendAlert(t1Alert('After'));
  await expect(notifications(app)).toHaveText([/After/]);
});

test('quiet hours and the switch silence alerts, which stay listed', async ({
  app,
  backend,
}) => {
  await followLine(app, 'T1');
  await openTab(app, 'Plan');
  await tap(app, 'Settings');
  await tap(app, 'Quiet hours', 'switch');
  await app.getByLabel('Quiet until').fill('10:00');
  await Promise.all([
    app.waitForRequest(isPoll),
    backend.sendAlert(t1Alert('In quiet hours')),
  ]);
  await app.getByLabel('Quiet until').fill('08:00');
  await backend.sendAlert(t1Alert('After quiet hours'));
  await expect(notifications(app)).toHaveText([/After quiet hours/]);

  await Promise.all([
    app.waitForResponse(reply => reply.status() === 204),
    tap(app, 'Alerts on my lines', 'switch'),
  ]);
  await backend.sendAlert(t1Alert('While off'));
  await Promise.all([
    app.waitForRequest(isPoll),
    tap(app, 'Alerts on my lines', 'switch'),
  ]);
  await backend.sendAlert(t1Alert('On again'));
  await expect(notifications(app).last()).toContainText('On again');
  await expect(shown(app, 'While off')).toHaveCount(0);
  await openTab(app, 'Alerts');
  await expect(rows(app, 'alert')).toHaveCount(5);
});

test('a failed registration leaves the list working, and mends itself', async ({
  app,
}) => {
  await app.route('**/push/register', route => route.fulfill({ status: 500 }));
  await tickLine(app, 'T4');
  const warning = shown(app, 'Notifications could not be set up');
  await expect(warning).toBeVisible();
  await expect(rows(app, 'alert')).toHaveText([/Trackwork.*T4.*Sat 16 Jan/]);
  await app.unroute('**/push/register');
  await expect(warning).toBeHidden();

  await tap(app, 'All', 'tab');
  await expect(rows(app, 'alert')).toHaveText([
    /^Severe/,
    /^Warning/,
    /^Info/,
    /Trackwork/,
  ]);
  await rows(app, 'alert').last().click();
  await expect(shown(app, /all weekend\.\s+• Buses leave/)).toBeVisible();
});
