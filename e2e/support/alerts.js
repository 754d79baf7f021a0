// Following a line in the preview, and alerts for the stand-in to send.
import { expect, openTab, rows, tap } from './app.js';

export const isPoll = request => /\/push\/.+\/alerts/.test(request.url());

export const installIdOf = page =>
  page.evaluate(() => JSON.parse(localStorage.getItem('v1/installId')));

export const t1Alert = (title, more) => ({
  id: title,
  severity: 'severe',
  lines: ['SydneyTrains:T1'],
  title,
  body: `What to do: ${title.toLowerCase()}`,
  activeFrom: '2027-01-13T08:55:00+11:00',
  cause: 'delay',
  ...more,
});

export async function tickLine(page, name) {
  await openTab(page, 'Alerts');
  await tap(page, 'Follow lines');
  const lines = rows(page, 'line');
  await lines.filter({ hasNotText: name }).first().waitFor();
  await page.getByRole('textbox').fill(name);
  // A press that spans the change of list would land on neither.
  await expect(lines.filter({ hasNotText: name })).toHaveCount(0);
  await lines.first().click();
  await tap(page, 'Back');
}

/** Resolves once the app is waiting on the relay. */
export async function followLine(page, name) {
  await Promise.all([page.waitForRequest(isPoll), tickLine(page, name)]);
}
