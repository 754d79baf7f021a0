// `import places`: each layout, importing again, and failing safely.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { importPlaces } from '../../src/jobs/importPlaces';
import { updateGazetteer } from '../../src/services/search/gazetteerFile';
import { PlaceSearch } from '../../src/services/search/placeSearch';
import { gazetteerFile } from '../../src/services/search/schema';
import { scratchDir } from '../support/scratch';
import { openApi, testJob } from '../support/testApi';

const GNAF_CORE = `\ufeffADDRESS_DETAIL_PID|ADDRESS_LABEL|BUILDING_NAME|FLAT_NUMBER|NUMBER_FIRST|NUMBER_LAST|LOT_NUMBER|STREET_NAME|STREET_TYPE|STREET_SUFFIX|LOCALITY_NAME|STATE|POSTCODE|LONGITUDE|LATITUDE
A|x|WATTLE HOUSE||12A|14||O'CONNELL|STREET||NORTH DUBBO|NSW|2830|148.6|-32.2
B|x||3|12A|14||O'CONNELL|STREET||NORTH DUBBO|NSW|2830|148.6001|-32.2001
C|x|||||7|MCLEAN|ROAD|W|NORTH DUBBO|NSW|2830|148.61|-32.21
D|x|||1|||COLLINS|STREET||MELBOURNE|VIC|3000|144.97|-37.81
E|x|||9|||LOST|STREET||NORTH DUBBO|NSW|2830||
`;
const ONE_LINE = 'address,lat,lon\n';
const OTHER = `${ONE_LINE}5 Fig Street Orange 2800,-33.28,149.1\n`;
const NO_ZONES = [];

function fileOf(content) {
  const file = path.join(scratchDir(), 'places.csv');
  writeFileSync(file, content);
  return file;
}

async function imported(...contents) {
  const job = testJob();
  for (const content of contents) await importPlaces(fileOf(content), job);
  return job;
}

function search({ dataDir }, q) {
  const places = new PlaceSearch({
    dataDir,
    zones: () => NO_ZONES,
    searchStops: () => [],
  });
  onTestFinished(() => places.close());
  return places.search(q);
}

test('G-NAF Core gives addresses, streets, buildings and suburbs', async () => {
  const job = await imported(gzipSync(GNAF_CORE));
  expect(job.lines).toEqual([
    'Rows read: 3.',
    'Rows left out in other states: 1.',
    'Rows left out with no position: 1.',
    'Now in the gazetteer: addresses 1; streets, suburbs and landmarks 4.',
  ]);
  expect(search(job, '12a-14 oconnell st')).toEqual([
    {
      kind: 'address',
      name: "12A-14 O'Connell Street",
      detail: 'North Dubbo 2830',
      lat: -32.2,
      lon: 148.6,
    },
  ]);
  expect(search(job, 'mclean rd')[0].name).toBe('McLean Road West');
  expect(search(job, 'wattle')[0].detail).toBe(
    "12A-14 O'Connell Street, North Dubbo 2830"
  );
  expect(search(job, 'north dubbo')[0].kind).toBe('suburb');
});

test.each([
  [
    'UNIT 3, 122-124 CEDAR GROVE ROAD CASTLE HILL 2154',
    '122-124 Cedar Grove Road',
    'Castle Hill 2154',
  ],
  [
    'SHOP 2, LEVEL 1, 4 LANE COVE ROAD LANE COVE 2066',
    '4 Lane Cove Road',
    'Lane Cove 2066',
  ],
  [
    '9 THE HORSLEY DRIVE WETHERILL PARK 2164',
    '9 The Horsley Drive',
    'Wetherill Park 2164',
  ],
  ['3 THE BULWARK CASTLE COVE 2069', '3 The Bulwark', 'Castle Cove 2069'],
  ['7 St Johns Rd, St Marys NSW 2760', '7 St Johns Road', 'St Marys 2760'],
])('the line "%s" is split', async (line, name, detail) => {
  const job = await imported(`${ONE_LINE}"${line}",-33.7,151\n`);
  expect(search(job, name)[0]).toMatchObject({ name, detail });
});

test('digits that a spreadsheet grouped are one number', async () => {
  const job = await imported(
    'Number;Street;Suburb;Postcode;Lat;Lon\n1.234;Long Rd;Upper;2 800;-33,7;151\n'
  );
  expect(search(job, '1234 long rd')).toEqual([
    {
      kind: 'address',
      name: '1234 Long Road',
      detail: 'Upper 2800',
      lat: -33.7,
      lon: 151,
    },
  ]);
});

test('numbering that starts again next door is not mistaken for this street', async () => {
  const job = await imported(`number,street,suburb,lat,lon
1,Long Road,Upper,-33.7000,151
9,Long Road,Upper,-33.7010,151
99,Long Road,Upper,-33.7100,151
5,Long Road,Lower,-33.7120,151
`);
  expect(search(job, '5 long rd upper')[0]).toMatchObject({
    detail: 'Upper',
    note: 'Placed between 1 and 9',
  });
});

test('importing again adds what is new and repeats nothing', async () => {
  const landmarks =
    'poiname,poitype,lat,lon\nBIG FIG,Park,-33.3,149.1\n917,Roadside Emergency Telephone,-33,149\n';
  const files = [GNAF_CORE, OTHER, landmarks];
  const first = await imported(...files);
  const again = await imported(
    ...files,
    ...files,
    OTHER.replace('Street', 'ST')
  );
  expect(first.lines.at(-1)).toContain(
    'addresses 2; streets, suburbs and landmarks 7.'
  );
  expect(again.lines.at(-1)).toBe(first.lines.at(-1));
});

test.each([
  [
    'row 3: latitude 149.1 and longitude -33.28 are swapped',
    `${OTHER}6 Fig Street,149.1,-33.28`,
  ],
  ['no column "address" or "street" or "name" or "suburb"', 'lat,lon\n-33,151'],
  ['no row names a place', ONE_LINE],
  [
    'row 2: the number "2-Aug" was turned into a date',
    'number,street,lat,lon\n2-Aug,Fig St,-33,151',
  ],
])('a bad file changes nothing: %s', async (cause, content) => {
  const fresh = testJob();
  await expect(importPlaces(fileOf(content), fresh)).rejects.toThrow(cause);
  expect(readdirSync(fresh.dataDir)).toEqual([]);

  const job = await imported(GNAF_CORE);
  const before = readFileSync(gazetteerFile(job.dataDir));
  await expect(importPlaces(fileOf(content), job)).rejects.toThrow(cause);
  expect(readFileSync(gazetteerFile(job.dataDir)).equals(before)).toBe(true);
});

test('a second import at the same time is refused', async () => {
  const job = await imported(GNAF_CORE);
  await updateGazetteer(job, () =>
    expect(importPlaces(fileOf(OTHER), job)).rejects.toThrow(
      'Another "import places" is running'
    )
  );
});

test('a running server takes up the first import and later ones', async () => {
  const api = await openApi();
  onTestFinished(() => api.close());
  const names = async q =>
    (await api.get('/places', { q })).body.data.map(place => place.name);
  expect(await names('wattle house')).toEqual([]);
  await importPlaces(fileOf(GNAF_CORE), testJob(api));
  expect(await names('wattle house')).toEqual(['Wattle House']);
  await importPlaces(fileOf(OTHER), testJob(api));
  expect(await names('5 fig st')).toEqual(['5 Fig Street']);
  expect((await api.get('/health')).body.data.places.addresses).toBe(2);
});

test('a gazetteer of another version, or a damaged one, is refused', async () => {
  const job = await imported(OTHER);
  const db = new Database(gazetteerFile(job.dataDir));
  db.pragma('user_version = 99');
  db.close();
  await expect(importPlaces(fileOf(OTHER), job)).rejects.toThrow('format 99');
  expect(() => search(job, 'fig')).toThrow('format 99');
  writeFileSync(gazetteerFile(job.dataDir), 'x'.repeat(5000));
  expect(() => search(job, 'fig')).toThrow('is damaged');
});
