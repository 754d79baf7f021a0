// GET /parking and `import car-parks`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MINUTE, carParkStatus } from '@sydney-transit/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { importCarParks } from '../../src/jobs/importCarParks';
import { readTable } from '../../src/services/files/table';
import {
  CAR_PARKS_PATH,
  readCarParkCounts,
} from '../../src/services/drive/carParkCounts';
import { openFakeProvider } from '../support/fakeProvider';
import { scratchDir } from '../support/scratch';
import {
  WEDNESDAY_NINE,
  hasReferenceData,
  openApi,
  referenceFile,
  testClock,
  testJob,
} from '../support/testApi';

const facility = (spots, total, MessageDate = '2027-01-13T08:59:30') => ({
  facility_id: '6',
  facility_name: 'Park&Ride - Gordon',
  spots,
  occupancy: { total },
  MessageDate,
  location: {
    suburb: 'Gordon',
    address: 'Henry Street',
    latitude: '-33.757',
    longitude: '151.154',
  },
});
const read = (record, now = WEDNESDAY_NINE) =>
  readCarParkCounts(
    Buffer.from(JSON.stringify([record, { broken: true }])),
    Date.parse(now)
  )[0];

const HEADER =
  'FRD_ID,Owner,Building_name_location,Height_Res,Total_number_of_bays,Access_Lat,Access_Long,Comments,Last updated';
const GARAGE = 'F1,Acme,Café Tower,2.1,94,-33.86,151.21,Valet only,1/09/2016';

function garageFile(...rows) {
  const file = path.join(scratchDir(), 'garages.csv');
  writeFileSync(file, [HEADER, ...rows].join('\r\n'));
  return file;
}

const closers = [];
afterEach(async () => {
  for (const close of closers.splice(0)) await close();
});

async function open(answer, clock) {
  const fake = await openFakeProvider({ [CAR_PARKS_PATH]: answer });
  const api = await openApi({ env: answer && fake.env, clock });
  closers.push(api.close, fake.close);
  return { fake, api };
}

test.each([
  ['200', '50', 150],
  ['200', '200', 0],
  ['200', '601', 0],
  ['200', '-3', null],
  ['200', null, null],
  ['200', '', null],
  ['0', '0', null],
])('%s spaces with %s vehicles leaves %s free', (spots, total, free) => {
  expect(read(facility(spots, total)).freeSpots).toBe(free);
});

test.each([
  ['2027-01-13T08:59:30', WEDNESDAY_NINE, '2027-01-12T21:59:30.000Z'],
  [
    '2027-07-01T08:00:00',
    '2027-07-01T08:05:00+10:00',
    '2027-06-30T22:00:00.000Z',
  ],
  [
    '2027-04-04T02:30:00',
    '2027-04-04T02:31:00+11:00',
    '2027-04-03T15:30:00.000Z',
  ],
  [
    '2027-04-04T02:30:00',
    '2027-04-04T02:31:00+10:00',
    '2027-04-03T16:30:00.000Z',
  ],
  ['2027-01-13T08:59:30+11:00', WEDNESDAY_NINE, '2027-01-12T21:59:30.000Z'],
  ['2027-01-12T21:59:30Z', WEDNESDAY_NINE, '2027-01-12T21:59:30.000Z'],
])('the stamp %s, read at %s, is %s', (stamp, now, instant) => {
  expect(read(facility('10', '1', stamp), now).updatedAt).toBe(instant);
});

test.each(['yesterday', '2031-01-01T00:00:00'])(
  'a count stamped %s is unknown',
  stamp => {
    expect(read(facility('10', '1', stamp)).freeSpots).toBeNull();
  }
);

test('counts and garages share a list, which outlives a provider failure', async () => {
  const { api, fake } = await open(JSON.stringify([facility('200', '50')]));
  await importCarParks(garageFile(GARAGE), testJob(api));
  const names = async query =>
    (await api.get('/parking', query)).body.data.map(each => each.name);
  expect(await names()).toEqual(['Park&Ride - Gordon', 'Café Tower (Acme)']);
  expect(await names({ near: '-33.87,151.2' })).toEqual([
    'Café Tower (Acme)',
    'Park&Ride - Gordon',
  ]);
  expect(fake.calls).toHaveLength(1);

  fake.answer(CAR_PARKS_PATH, { status: 503 });
  api.clock.advance(20 * MINUTE);
  const { data, meta } = (await api.get('/parking')).body;
  expect(meta.liveUnavailable).toBe(true);
  expect(carParkStatus(data[0], api.clock.now()).labels).toEqual(['Not live']);
});

test("a garage's address reads as it would on an envelope", async () => {
  const file = path.join(scratchDir(), 'garages.csv');
  writeFileSync(
    file,
    `${HEADER},Street_Number_GPS,Street_Name_GPS,Suburb_GPS\n${GARAGE},12.0,Wattle  St,Ultimo`
  );
  const { api } = await open();
  await importCarParks(file, testJob(api));
  const [garage] = (await api.get('/parking')).body.data;
  expect(garage.address).toBe('12 Wattle St, Ultimo');
});

test('with no key, garages give capacity, height and the survey date', async () => {
  const { api } = await open();
  expect((await api.get('/parking').expect(503)).body.error.message).toContain(
    'TFNSW_API_KEY'
  );
  await importCarParks(garageFile(GARAGE), testJob(api));
  expect((await api.get('/parking')).body).toMatchObject({
    data: [
      {
        totalSpots: 94,
        freeSpots: null,
        heightMetres: 2.1,
        note: 'Valet only',
        updatedAt: '2016-09-01T02:00:00.000Z',
      },
    ],
    meta: { source: 'published' },
  });
});

test.each([
  [GARAGE.replace('94', '-1'), 'row 2: Total_number_of_bays -1 is not a count'],
  [GARAGE.replace('2.1', '210'), 'row 2: Height_Res 210 is not a height'],
  [GARAGE.replace('1/09', '31/09'), 'row 2: Last updated is not a date'],
  [
    `${GARAGE}\n${GARAGE.replace('94', '95')}`,
    'row 3: an earlier row has the same id',
  ],
  ['', 'there are no rows'],
])(
  'a bad garage file is refused and changes nothing: %s',
  async (row, cause) => {
    const { api } = await open();
    await importCarParks(garageFile(GARAGE), testJob(api));
    await expect(importCarParks(garageFile(row), testJob(api))).rejects.toThrow(
      cause
    );
    expect((await api.get('/parking')).body.data).toMatchObject([
      { totalSpots: 94 },
    ]);
  }
);

test("the stand-in's switch fills one car park", async () => {
  const api = await openApi({ standIn: true });
  closers.push(api.close);
  const full = async () =>
    (await api.get('/parking')).body.data
      .filter(each => each.freeSpots === 0)
      .map(each => each.name);
  expect(await full()).toEqual([]);
  await api.post('/stand-in/switches', { fullCarPark: true });
  expect(await full()).toEqual(['Park&Ride - Ashfield']);
});

describe.skipIf(!hasReferenceData)('on real data', () => {
  test('the full list and the garages give 41 and 78 rows', async () => {
    const body = readFileSync(
      referenceFile('drive/parking/carpark-full-list-2026-10-28.json')
    );
    const { api } = await open(body, testClock('2026-10-28T08:26:54Z'));
    await importCarParks(
      referenceFile('drive/parking/offstreet-parking-cbd-2016.csv'),
      testJob(api)
    );
    const { data } = (await api.get('/parking')).body;
    const counted = data.filter(each => each.kind === 'parkAndRide');
    expect([counted.length, data.length]).toEqual([41, 119]);
    expect(counted.reduce((sum, each) => sum + each.totalSpots, 0)).toBe(
      19_609
    );
    expect(counted.find(each => each.id === '486').freeSpots).toBe(127);
    const notLive = counted.filter(each =>
      carParkStatus(each, api.clock.now()).labels.includes('Not live')
    );
    expect(notLive.map(each => each.id)).toEqual(['6']);
  });

  test('each of 33,150 polls gives a sane row', async () => {
    const tally = { full: 0, unknown: 0, counted: 0, insane: 0 };
    const columns = { spots: ['spots'], occupied: ['occupied'] };
    await readTable(
      referenceFile('drive/parking/parkride-polls-2026-08-01-to-09.csv.gz'),
      { columns, required: ['spots'], maxMegabytes: 20 },
      row => {
        const carPark = read(
          facility(row.text('spots'), row.text('occupied') || null)
        );
        const { occupancy, isFull } = carParkStatus(
          carPark,
          Date.parse(WEDNESDAY_NINE)
        );
        if (occupancy === null) tally.unknown += 1;
        else if (!(occupancy >= 0 && occupancy <= 1)) tally.insane += 1;
        else tally[isFull ? 'full' : 'counted'] += 1;
      }
    );
    expect(tally).toEqual({
      full: 731 + 2976,
      unknown: 39,
      counted: 29_404,
      insane: 0,
    });
  });
});
