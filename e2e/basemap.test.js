// Whose base map the preview draws, and that it says so.
import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, shown, test } from './support/app.js';
import { openZones } from './support/zones.js';

const STREET = {
  type: 'Feature',
  properties: { kind: 'street', name: 'Pitt Street' },
  geometry: {
    type: 'LineString',
    coordinates: [
      [151.208, -33.86],
      [151.208, -33.88],
    ],
  },
};

test("the bundled base map is credited, and an operator's own replaces it", async ({
  app,
}, testInfo) => {
  await openZones(app);
  await expect(shown(app, '© OpenStreetMap contributors')).toBeVisible();

  mkdirSync(testInfo.outputPath('data'), { recursive: true });
  writeFileSync(
    testInfo.outputPath('data', 'basemap.geojson'),
    JSON.stringify({
      type: 'FeatureCollection',
      attribution: '© Our survey',
      features: [STREET],
    })
  );
  await app.reload();
  await expect(shown(app, '© Our survey')).toBeVisible();
  await expect(shown(app, '© OpenStreetMap contributors')).toHaveCount(0);
});
