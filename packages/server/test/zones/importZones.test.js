// `import zones`: formats, ids by kerb, and refusals.
import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { InputError } from '../../src/services/errors';
import { importZones } from '../../src/jobs/importZones';
import { testJob } from '../support/testApi';
import {
  bundledKerb,
  correct,
  esriFeature,
  fileOf,
  readingKinds,
  listed,
  servedZone,
  zonesFile,
} from './zoneFiles';

async function imported(...features) {
  const job = testJob();
  await importZones(zonesFile(...features), job);
  return job;
}

/** Stretches a zone's outline about its first corner. */
function grown(number, factor) {
  const [origin] = bundledKerb(number).polygon;
  const move = corner =>
    corner.map(
      (degrees, axis) => origin[axis] + (degrees - origin[axis]) * factor
    );
  return esriFeature(number, { move });
}

describe('formats', () => {
  const esri = JSON.stringify({ features: [esriFeature(1)] });
  const { rings } = esriFeature(1).geometry;
  const sliver = [
    [151.2, -33.87],
    [151.20003, -33.87],
    [151.2, -33.87003],
  ];
  const geoJson = JSON.stringify({
    features: [
      {
        geometry: { type: 'MultiPolygon', coordinates: [[sliver], rings] },
        properties: {
          name: 'Goulburn Street',
          location: 'North side · Elizabeth St and Wentworth St',
          rules: [
            'Loading zone · 06:00–18:00 Mon–Fri',
            'Loading zone · 06:00–10:00 Sat',
          ],
          spaces: 2,
        },
      },
    ],
  });

  test.each([
    ['Esri JSON', esri],
    ['Esri JSON with a byte order mark', `\ufeff${esri}`],
    [
      'a zip',
      zipSync({
        'a/LoadingzoneData.json': strToU8(esri),
        'other.json': strToU8('{}'),
      }),
    ],
    ['GeoJSON', geoJson],
  ])('%s gives the same zone', async (_, content) => {
    const job = testJob();
    const expected = servedZone(job, 1);
    await importZones(fileOf(content), job);
    expect(listed(job)).toEqual([expected]);
    expect(job.lines.at(-1)).toBe(
      '58 loading zones: 0 added, 0 changed, 260 removed.'
    );
  });

  test('hours that are not understood are unrecorded, and said to be', async () => {
    const job = await imported(
      esriFeature(1, {
        HRS_OPERATION_WEEKDAY: '0600-1800 school days',
        HRS_OPERATION_WEEKEND: null,
      })
    );
    expect(servedZone(job, 1)).toMatchObject({
      hours: 'Weekday hours unrecorded, Weekend hours unrecorded',
      dataDate: null,
    });
    expect(job.lines[0]).toContain(
      'feature 1: weekday hours "0600-1800 school days" are not understood'
    );
  });
});

describe('a renumbered edition', () => {
  test('keeps ids and corrections on their kerbs', async () => {
    const nudge = ([lat, lon]) => [lat + 0.00001, lon];
    const job = await imported(
      esriFeature(22, { move: nudge }),
      esriFeature(35),
      esriFeature(21),
      esriFeature(275)
    );
    expect(listed(job).map(({ id }) => id)).toEqual([
      'loading-22',
      'loading-21',
      'loading-275',
    ]);
    expect(readingKinds(servedZone(job, 22))).toEqual([
      'recorded',
      'maybe-removed',
    ]);
  });

  test.each([
    ['has grown well past it', grown(35, 2)],
    ['names the other side', esriFeature(35, { SIDE: 'Central' })],
  ])('doubts a zone on a removed kerb that %s', async (_, feature) => {
    const [zone] = listed(await imported(feature));
    expect(zone.id).toMatch(/^loading-n/);
    expect(readingKinds(zone)).toContain('maybe-removed');
  });

  test('remembers a new zone, and its removal, through an edition without it', async () => {
    const elsewhere = esriFeature(1, {
      move: ([lat, lon]) => [lat, lon + 0.006],
    });
    const job = await imported(elsewhere, esriFeature(2));
    await correct(job, `${listed(job)[0].id},removed`);
    await importZones(zonesFile(esriFeature(2)), job);
    elsewhere.attributes.SPACES_AVAILABLE = 9;
    await importZones(zonesFile(elsewhere, esriFeature(2)), job);
    expect(listed(job).map(({ id }) => id)).toEqual(['loading-2']);
  });
});

describe('a bad file', () => {
  const withFeature = feature =>
    JSON.stringify({ features: [esriFeature(2), feature] });

  test.each([
    ['{"features": [', 'not JSON, or cut short'],
    ['[]', 'a list of "features"'],
    ['{"features": []}', 'no zones in the CBD'],
    ['{"features": [], "exceededTransferLimit": true}', 'only the first page'],
    [
      JSON.stringify({
        features: [esriFeature(1)],
        attribution: 'dated 2027-01-14',
      }),
      'dated 14 Jan 2027, which is in the future',
    ],
    ['PK nonsense', 'not a zip file'],
    [zipSync({ 'a.txt': strToU8('a') }), 'no LoadingzoneData.json'],
    [zipSync({ 'xl/workbook.xml': strToU8('a') }), 'this is a workbook'],
    [
      withFeature(esriFeature(1, { move: ([lat, lon]) => [lon, lat] })),
      'feature 2: latitude and longitude are swapped',
    ],
    [
      withFeature(
        esriFeature(1, { move: ([lat, lon]) => [lat * 1e5, lon * 1e5] })
      ),
      'feature 2: the coordinates are not',
    ],
    [withFeature(grown(1, 0)), 'feature 2: the outline has no area'],
    [
      withFeature({ ...esriFeature(1), geometry: null }),
      'feature 2: geometry: expected a polygon',
    ],
    [
      withFeature(esriFeature(1, { SPACES_AVAILABLE: 'many' })),
      'feature 2: SPACES_AVAILABLE',
    ],
  ])('is refused and changes nothing (%#)', async (content, cause) => {
    const job = testJob();
    await expect(importZones(fileOf(content), job)).rejects.toThrow(cause);
    expect(readdirSync(job.dataDir)).toEqual([]);
  });

  test('of random features is refused with a message', async () => {
    const job = testJob();
    const { geometry, attributes } = esriFeature(1);
    const feature = fc.oneof(
      fc.jsonValue(),
      fc.record({
        geometry: fc.constant(geometry),
        properties: fc.jsonValue(),
      }),
      fc.record({
        geometry: fc.record({ rings: fc.jsonValue() }),
        attributes: fc.constant(attributes),
      })
    );
    await fc.assert(
      fc.asyncProperty(feature, async odd => {
        await expect(importZones(zonesFile(odd), job)).rejects.toThrow(
          InputError
        );
      }),
      { seed: 278, numRuns: 150 }
    );
  });
});
