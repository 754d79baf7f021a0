// `import places`: each layout, importing again, and failing safely.
import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { distanceMetres } from '@sydney-transit/shared';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { importPlaces, undoPlaces } from '../../src/jobs/importPlaces';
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
  const places = new PlaceSearch({ dataDir });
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
  expect(search(job, '12a-14 oconnell st north dubbo')[0]).toEqual({
    kind: 'address',
    name: "12A-14 O'Connell Street",
    detail: 'North Dubbo 2830',
    lat: -32.2,
    lon: 148.6,
  });
  expect(search(job, 'mclean rd')[0].name).toBe('McLean Road West');
  expect(search(job, 'wattle house')[0].detail).toBe(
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
  expect(search(job, '1234 long rd upper')).toEqual([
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

test('an unknown number is placed between its neighbours on that side', async () => {
  const job = await imported(
    'number,street,lat,lon\n12,Long Road,-33.700,151\n15,Long Road,-33.709,151\n20,Long Road,-33.704,151\n'
  );
  const [place] = search(job, '14 long rd');
  expect(place).toMatchObject({
    name: '14 Long Road',
    approximate: true,
    note: 'Placed between 12 and 20',
  });
  expect(place.lat).toBeCloseTo(-33.701, 6);
  expect(search(job, '900 long rd')[0].note).toBe(
    'Number 900 not found; showing the street at 20'
  );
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

test('the last import can be undone, under a running server', async () => {
  const job = await imported(OTHER);
  const api = await openApi({ dataDir: job.dataDir });
  onTestFinished(() => api.close());
  const best = async q => (await api.get('/places', { q })).body.data[0];
  await importPlaces(fileOf(OTHER.replace('-33.28', '-33.29')), job);
  expect((await best('5 fig st orange')).lat).toBe(-33.29);
  await expect(importPlaces(fileOf(ONE_LINE), job)).rejects.toThrow();

  await undoPlaces(job);
  expect((await best('5 fig st orange')).lat).toBe(-33.28);
  await expect(undoPlaces(job)).rejects.toThrow('no import of places to undo');
});

test('undoing the first import leaves nothing imported, and the next works', async () => {
  const job = await imported(GNAF_CORE);
  await undoPlaces(job);
  expect(search(job, 'mclean rd north dubbo')[0].kind).toBe('suburb');
  await importPlaces(fileOf(OTHER), job);
  expect(job.lines.at(-1)).toContain('addresses 1;');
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
  expect(await names('wattle house')).not.toContain('Wattle House');
  await importPlaces(fileOf(GNAF_CORE), testJob(api));
  expect(await names('watle house')).toEqual(['Wattle House']);
  await importPlaces(fileOf(OTHER), testJob(api));
  expect((await names('5 fig st oragne'))[0]).toBe('5 Fig Street');
  expect((await api.get('/health')).body.data.places.addresses).toBe(2);
});

test.each([
  ['is damaged', file => truncateSync(file, statSync(file).size / 2)],
  ['is damaged', file => writeFileSync(file, 'x'.repeat(5000))],
  [
    'format 99',
    file => new Database(file).exec('PRAGMA user_version = 99').close(),
  ],
])(
  'a gazetteer that %s is kept and named, and the rest is searched',
  async (cause, spoil) => {
    const job = await imported(OTHER);
    const file = gazetteerFile(job.dataDir);
    spoil(file);
    const spoilt = readFileSync(file);
    await expect(importPlaces(fileOf(OTHER), job)).rejects.toThrow(cause);

    const api = await openApi({ dataDir: job.dataDir });
    onTestFinished(() => api.close());
    const { body } = await api.get('/places', { q: '1 Bligh St' }).expect(200);
    expect(body.data[0].name).toBe('1 Bligh Street');
    const { problems } = (await api.get('/health')).body.data;
    expect(problems.join()).toMatch(
      new RegExp(`places.sqlite .*${cause}.*import places`)
    );
    expect(readFileSync(file).equals(spoilt)).toBe(true);

    rmSync(file);
    await importPlaces(fileOf(OTHER), job);
    expect((await api.get('/health')).body.data.places.addresses).toBe(1);
  }
);

test("an operator's address outranks the bundle's, and is listed once", async () => {
  const moved = { lat: -33.8632, lon: 151.2079 };
  const [bundled] = search(testJob(), '200 George St');
  const job = await imported(
    `number,street,building,lat,lon\n200,GEORGE ST,,${moved.lat},${moved.lon}\n488,George St,Hilton Sydney,-33.872,151.2075\n`
  );
  const doors = search(job, '200 George St').filter(
    ({ name }) => name === '200 George Street'
  );
  expect(doors).toMatchObject([{ ...moved, detail: 'Sydney 2000' }]);
  expect(distanceMetres(doors[0].door, moved)).toBeLessThan(
    distanceMetres(bundled.door, moved)
  );
  expect(
    search(job, 'Hilton Sydney').filter(({ name }) => name === 'Hilton Sydney')
  ).toMatchObject([{ lat: -33.872 }]);
  // A number that only the bundle has beats a guess from the import's.
  expect(search(job, '264 George St')[0].approximate).toBeUndefined();
});
