// Gives each test its own backend and an open preview.
import { test as base, expect } from '@playwright/test';
import { startServer } from '../../bench/support/program';

export { expect };

export const test = base.extend({
  now: ['2027-01-13T09:00:00+11:00', { option: true }],
  /** Replaced by `{ args: ['serve', …], settings }` to run on real data. */
  program: [{ args: ['stand-in'] }, { option: true }],

  backend: async ({ now, program, request }, use, testInfo) => {
    const [command, ...rest] = program.args;
    const { url, stop } = await startServer(
      [command, '--now', now, '--data', testInfo.outputPath('data'), ...rest],
      program.settings
    );
    const post = (path, data) =>
      request.post(url + path, { data, failOnStatusCode: true });
    await use({
      url,
      setSwitches: switches => post('/stand-in/switches', switches),
      sendAlert: alert => post('/stand-in/alerts', alert),
    });
    await stop();
  },

  /** The page, open on Plan. Any uncaught error or outside request fails the test. */
  app: async ({ page, backend }, use) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(backend.url))
        faults.push(url);
    });
    await page.goto(backend.url);
    await use(page);
    expect(faults).toEqual([]);
  },
});

/** Screens under the top one stay in the page, so text is looked for among what shows. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const rows = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).click();

export const openTab = (page, name) => tap(page, name, 'tab');

/** In the open place search, types `text` and takes the first place that has `name`. */
export async function choosePlace(page, text, name = text) {
  await page
    .getByRole('textbox', { name: 'Address, place or stop' })
    .fill(text);
  await rows(page, 'place').filter({ hasText: name }).first().click();
}

export async function openBoard(page, name) {
  await openTab(page, 'Boards');
  await page.getByRole('textbox', { name: 'Station or stop' }).fill(name);
  await rows(page, 'stop').filter({ hasText: name }).first().click();
  await rows(page, 'departure').first().waitFor();
}

/** Presses the map, `x` and `y` points from its top left corner. */
export async function pressMap(page, x, y) {
  await rows(page, 'map')
    .locator('canvas')
    .click({ position: { x, y }, force: true });
}

/** Holds until `result` shows, and again if the camera was still moving. */
export async function longPressMap(page, x, y, result) {
  await expect(async () => {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await result.waitFor({ timeout: 5000 }).finally(() => page.mouse.up());
  }).toPass();
}

/** The text of each row, from the top down: a recycling list's page order is not its screen order. */
export function textsOf(page, testId) {
  return rows(page, testId).evaluateAll(elements =>
    elements
      .toSorted(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top
      )
      .map(element => element.innerText.replace(/\s+/g, ' '))
  );
}

/** Starts the app afresh with no signal. A phone has its own code, so the page's files still load. */
export async function restartOffline(page) {
  await page.context().setOffline(false);
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort()
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false })
  );
  await page.reload();
}
