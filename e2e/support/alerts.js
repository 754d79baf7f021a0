// Following a line in the preview, and alerts for the stand-in to send.
import { openTab, rows, tap } from './app.js';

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
  await page.getByRole('textbox').fill(name);
  await rows(page, 'line').filter({ hasText: name }).first().click();
  await tap(page, 'Back');
}

/** Resolves once the app is waiting on the relay. */
export async function followLine(page, name) {
  await Promise.all([page.waitForRequest(isPoll), tickLine(page, name)]);
}
