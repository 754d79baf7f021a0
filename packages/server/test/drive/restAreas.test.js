// GET /rest-areas and `import rest-areas`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importRestAreas } from '../../src/jobs/importRestAreas';
import { scratchDir } from '../support/scratch';
import {
  hasReferenceData,
  openApi,
  referenceFile,
  testJob,
} from '../support/testApi';

const CBD = '-33.8688,151.2073';
const CSV = `rest_area_number,rest_area_name,road_name,latitude,longitude,toilets,disabled_toilet,bbq,shelter,vehicle_type,water_supply_type,site_status,access_direction_cardinal
1,Far Plains,BARRIER HIGHWAY,-31.9,141.5,2,,TRUE,,BOTH LIGHT AND HEAVY VEHICLES,NONE,Open,Both Directions
2,,HUME HWY,-34.1,150.8,0,,false,true,HEAVY VEHICLES ONLY,,Temporarily Closed,Southbound
3,Gum Flat,Pacific Highway,-33.3,151.3,,TRUE,,,Light Vehicle Only,,,
`;

let api;
beforeAll(async () => (api = await openApi()));
afterAll(() => api.close());

async function load(text) {
  const file = path.join(scratchDir(), 'areas.csv');
  writeFileSync(file, text);
  await importRestAreas(file, testJob(api));
}
const ask = async query =>
  (await api.get('/rest-areas', { near: CBD, ...query })).body;
const ids = async query => (await ask(query)).data.map(area => area.id);

test('before an import, the reply and start-up name the command', async () => {
  const { error } = await ask();
  expect(error.message).toContain('import rest-areas');
  expect(api.backend.missingSetup()).toContain(error.message);
});

test('they come nearest first, however far, with only what the file states', async () => {
  await load(CSV);
  expect((await ask()).data).toMatchObject([
    {
      name: 'Hume Highway rest area',
      facilities: ['shelter', 'truckParking'],
      direction: 'Southbound',
      heavyVehiclesOnly: true,
      closed: true,
    },
    {
      name: 'Gum Flat',
      facilities: ['toilets'],
      direction: null,
      heavyVehiclesOnly: false,
      closed: false,
    },
    {
      roadName: 'Barrier Highway',
      facilities: ['toilets', 'bbq', 'truckParking'],
      heavyVehiclesOnly: false,
    },
  ]);
});

test('a filter needs every facility, and says when one is not published', async () => {
  await load(CSV);
  expect(await ids({ facilities: 'toilets,bbq' })).toEqual(['1']);
  expect(await ids({ facilities: '' })).toHaveLength(3);
  expect((await ask({ facilities: 'bbq' })).meta.notices).toEqual([
    'Left out: 1 site with no record either way. The nearest is Gum Flat, 64 km away.',
  ]);
  expect((await ask({ facilities: 'toilets' })).meta.notices).toBeUndefined();
  for (const facilities of ['water', 'toilets,overnight']) {
    expect(await ask({ facilities })).toMatchObject({
      data: [],
      meta: { notices: ['Not published for these rest areas'] },
    });
  }
  expect((await ask({ facilities: 'pool' })).error.message).toMatch(
    /^facilities: expected any of toilets/
  );
});

test('a list from the first release opens, and its filter admits to gaps', async () => {
  await load(CSV);
  const file = path.join(api.dataDir, 'rest-areas.json');
  const text = readFileSync(file, 'utf8');
  writeFileSync(file, text.replace(/"unrecorded":\[[^\]]*\],/g, ''));
  expect(await ask({ facilities: 'toilets' })).toMatchObject({
    data: [{ id: '3' }, { id: '1' }],
    meta: { notices: ['Sites with no record of this are left out.'] },
  });
});

test("a spreadsheet's save reads the same as the clean file", async () => {
  await load(CSV);
  const clean = await ask();
  const saved = CSV.replaceAll(',', ';')
    .replaceAll('.', ',')
    .replaceAll('\n', '\r\n');
  await load(`\uFEFFRest areas\r\n\r\n${saved};;;\r\n`);
  expect(await ask()).toEqual(clean);
});

test.each([
  [
    CSV.replace('-31.9,141.5', '141.5,-31.9'),
    'row 2: latitude 141.5 and longitude -31.9 are swapped',
  ],
  [CSV.replace('false', 'maybe'), 'row 3: bbq is not TRUE, FALSE'],
  [CSV.replace('\n3,', '\n,'), 'row 4: the id is blank'],
  [CSV.replace('road_name', 'street'), 'no column "road_name"'],
])('a bad file is refused and changes nothing (%#)', async (text, cause) => {
  await load(CSV);
  await expect(load(text)).rejects.toThrow(cause);
  expect(await ids()).toHaveLength(3);
});

test('a stored list of an unknown format is refused by name', async () => {
  writeFileSync(
    path.join(api.dataDir, 'rest-areas.json'),
    '{"version":9,"content":[]}'
  );
  expect((await ask()).error.message).toContain('has format 9');
});

describe.skipIf(!hasReferenceData)('on real data', () => {
  test.each([
    [
      'nsw-rest-areas-2025-11-18.csv',
      {
        '': 855,
        toilets: 353,
        bbq: 157,
        shelter: 126,
        truckParking: 592,
        water: 0,
      },
    ],
    [
      'nsw-rest-areas-api-2019.csv',
      { '': 719, toilets: 245, bbq: 45, truckParking: 493, water: 230 },
    ],
  ])('%s', async (name, counts) => {
    await importRestAreas(
      referenceFile(`drive/rest-areas/${name}`),
      testJob(api)
    );
    expect((await api.get('/rest-areas')).body.data).toHaveLength(counts['']);
    for (const [facilities, count] of Object.entries(counts)) {
      expect(await ids({ facilities, limit: 1000 }), facilities).toHaveLength(
        count
      );
    }
  });
});
