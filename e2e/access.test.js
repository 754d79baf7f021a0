import axe from 'axe-core';
import {
  choosePlace,
  expect,
  openBoard,
  openTab,
  rows,
  tap,
  test,
} from './support/app.js';
import { findZonesAt, openZones } from './support/zones.js';

/** Serious findings of axe, and controls too small for a thumb. */
async function faultsOnScreen(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A sheet starts below the screen, where axe would skip it.
  if (await rows(page, 'map-sheet').count())
    await expect(
      page.getByRole('button', { name: 'Expand the sheet' })
    ).toBeInViewport();
  await page.evaluate(() =>
    Promise.allSettled(
      document.getAnimations().map(animation => animation.finished)
    )
  );
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
    });
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`
      );
    const controls = document.querySelectorAll(
      'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]'
    );
    const small = [...controls]
      .filter(control => control.checkVisibility({ visibilityProperty: true }))
      // Each of these repeats a full-sized row.
      .filter(control => !control.matches('.maplibregl-marker, [role=switch]'))
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          Math.min(offsetWidth, offsetHeight) < 44
      )
      .map(control => `small: ${control.outerHTML.slice(0, 200)}`);
    return [...serious, ...small];
  });
}

const TOURS = {
  async 'a delivery'(page, look) {
    await openZones(page);
    await look('zones');
    await findZonesAt(page, '200 George Street');
    await rows(page, 'zone').first().click();
    await look('zone');
    await tap(page, "I've stopped");
    await look('stop timer');
    await openTab(page, 'Drive');
    await look('fuel');
    await rows(page, 'fuel').first().click();
    await look('station');
    await tap(page, 'Back');
    for (const segment of ['Parking', 'Rest areas']) {
      await openTab(page, segment);
      await look(segment);
    }
  },

  async 'a commute'(page, look) {
    await look('plan');
    for (const screen of [/^Saved/, /^Settings/]) {
      await tap(page, screen);
      await look(screen);
      await tap(page, 'Back');
    }
    await tap(page, /^Time/);
    await look('time');
    await tap(page, 'Now');
    await tap(page, /^To:/);
    await look('place search');
    await choosePlace(page, 'Manly Wharf');
    await tap(page, 'Search');
    await look('results');
    await rows(page, 'journey').first().click();
    await look('journey');
    await openBoard(page, 'Town Hall');
    await look('board');
    await rows(page, 'departure').first().click();
    await look('tracking');
    await openTab(page, 'Map');
    await rows(page, 'stop').first().waitFor();
    await look('map');
    await openTab(page, 'Alerts');
    await look('alerts');
  },
};

for (const colorScheme of ['light', 'dark']) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} is accessible in ${colorScheme} colours`, async ({ app }) => {
      await app.emulateMedia({ colorScheme });
      const faults = [];
      await tour(app, async screen =>
        faults.push(
          ...(await faultsOnScreen(app)).map(fault => `${screen}: ${fault}`)
        )
      );
      expect(faults).toEqual([]);
    });
  }
}
