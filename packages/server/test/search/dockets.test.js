// Dockets as they are written, with nothing imported: POST /places/dockets and GET /places.
import { readFileSync } from 'node:fs';
import { distanceMetres } from '@sydney-transit/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bundledAddresses } from '../../src/services/search/bundle';
import { hasReferenceData, openApi, referenceFile } from '../support/testApi';

let api;
beforeAll(async () => void (api = await openApi()));
afterAll(() => api.close());

const findAll = async dockets =>
  (await api.post('/places/dockets', { dockets }).expect(200)).body.data;
const find = async docket => (await findAll([docket]))[0];
const best = async (q, more) =>
  (await api.get('/places', { q, ...more }).expect(200)).body.data[0];

test.each([
  ['225 200 GEORGE ST ROOM 225', '200 George Street'],
  ['200 George St, 3 ctns', '200 George Street'],
  ['188 Pitt St Mall', '188 Pitt Street'],
  ['200 George St (enter via Underwood St)', '200 George Street'],
  ['Enter via 4 Bligh St, deliver to 200 George St', '200 George Street'],
  [
    '200 George St, Sydney NSW 2000 - please call before delivery',
    '200 George Street',
  ],
  ['Dock 1, World Square, 680 George St', '680 George Street'],
  ['Levels 10-12, Australia Square, 264 George St', '264 George Street'],
  ['Governor Phillip Tower 1 Farrer Place', '1 Farrer Place'],
  ['Level 5 - 44 Market St', '44 Market Street'],
  ['Acme\nLevel 2\n1 Bligh St\nSydney', '1 Bligh Street'],
  ['One Bligh St', '1 Bligh Street'],
  ['2 Angel Place', '2 Angel Place'],
  ['Hilton', 'Hilton Sydney'],
  ['Westfield Sydney', 'Westfield Sydney'],
  ['Woolworths Town Hall', 'Woolworths Town Hall'],
  ['Attn John Smith Four Seasons Hotel 3 ctns', 'Four Seasons Hotel'],
  ['Shop 12 QVB', 'QVB'],
  ['Shop 12, Queen Victoria Building', 'Queen Victoria Building'],
  // The number is unknown, so the building wins.
  ['Australia Square, 282 George St', 'Australia Square'],
])('%j is surely %s, and has a door', async (docket, name) => {
  const { status, place } = await find(docket);
  expect([status, place.name, place.note]).toEqual(['sure', name, undefined]);
  expect(distanceMetres(place.door, place)).toBeLessThan(100);
  expect(await best(docket)).toEqual(place);
});

test.each([
  ['200 George St Parramatta', 'Parramatta', 'George Street not found there'],
  ['200 George Rd', '200 George Street', 'No Road of that name'],
  ['200 Goerge St', '200 George Street', 'The nearest match'],
  [
    'Level 5 Martin Place',
    '5 Martin Place',
    'Level 5 may not be the house number',
  ],
  ['Acme Pty Ltd, George St', 'George Street', 'Acme Pty Ltd not found'],
  ['Woolworths Metro', 'Woolworths Metro', 'It could also be Woolworths Metro'],
  ['Zenith Grand', 'Grand Hotel', 'The nearest match'],
  ['1 Bligh St and 200 George St', expect.any(String), 'It could also be'],
])('%j is a guess', async (docket, name, note) => {
  expect(await find(docket)).toMatchObject({
    status: 'guess',
    place: { name, approximate: true, note: expect.stringContaining(note) },
  });
});

test('text with no place in it is not found, and keeps its position', async () => {
  const matches = await findAll([
    '',
    'please call before delivery',
    '1 Bligh St',
    '12 Foobar St',
  ]);
  expect(matches.map(({ status }) => status)).toEqual([
    'notFound',
    'notFound',
    'sure',
    'notFound',
  ]);
});

test('a door is on the street that its address names', async () => {
  const [george, pitt] = await findAll(['264 George St', '87 Pitt St']);
  // One site runs through the block: George Street lies west of Pitt Street.
  expect(george.place.door.lon).toBeLessThan(george.place.lon - 0.0002);
  expect(pitt.place.door.lon).toBeGreaterThan(pitt.place.lon);
});

test('a delivery prefers the CBD, wherever the driver is', async () => {
  const near = '-33.815,151.004';
  expect((await best('Castlereagh', { near })).kind).toBe('suburb');
  expect(
    (await best('Castlereagh St', { near, purpose: 'delivery' })).name
  ).toBe('Castlereagh Street');
});

test('a name, level or instruction around an address never loses the door', async () => {
  const before = [
    '',
    'King & Wood, Level 61, ',
    'Attn: Grace Young ',
    'Suite 4.02 ',
    'Shop 3/',
    'CN 48213377 ',
    '2 x pallets to ',
    'Ground floor ',
    'Pitt Street Dental\t',
    '21st Century Media, ',
  ];
  const after = [
    '',
    ' Sydney',
    ' Level 5',
    ' - ask for Kent',
    ' (rear lane access)',
    ' ph 9251 1234',
    ' cnr Market St',
    ', enter via 5 Bent St',
    ' ref 2145',
    ' before 11am',
    ' North Tower',
  ];
  const samples = fc.sample(
    fc.tuple(
      ...[
        before,
        bundledAddresses().filter(({ name }) => /^\d+ /.test(name)),
        after,
      ].map(list => fc.constantFrom(...list))
    ),
    { seed: 1, numRuns: 150 }
  );
  const plain = await findAll(samples.map(([, { name }]) => name));
  const dockets = samples.map(
    ([head, { name }, tail]) => head + name.replace('Street', 'St') + tail
  );
  const lost = (await findAll(dockets)).flatMap(({ place }, at) =>
    place?.name === plain[at].place.name
      ? []
      : `${dockets[at]} gave ${place?.name}`
  );
  expect(lost).toEqual([]);
});

test.each([[[]], [Array(151).fill('a')], [['a'.repeat(401)]], [[5]]])(
  'a bad list is refused (%#)',
  dockets => api.post('/places/dockets', { dockets }).expect(400)
);

test('the longest run fits in one call', async () => {
  const docket = `1 Bligh St, ${'leave at reception '.repeat(30)}`.slice(
    0,
    400
  );
  expect(await findAll(Array(150).fill(docket))).toHaveLength(150);
});

test.skipIf(!hasReferenceData)(
  'real addresses that the bundle was not made from land near their buildings',
  async () => {
    const rows = readFileSync(referenceFile('places/cbd-addresses.csv'), 'utf8')
      .trim()
      .split('\n')
      .slice(1)
      .map(line => line.split(','));
    let hits = 0;
    for (let from = 0; from < rows.length; from += 150) {
      const some = rows.slice(from, from + 150);
      const matches = await findAll(
        some.map(([number, street]) => `${number} ${street}`)
      );
      hits += some.filter(
        (row, at) =>
          distanceMetres(matches[at].place, {
            lat: +row.at(-2),
            lon: +row.at(-1),
          }) <= 75
      ).length;
    }
    expect(hits / rows.length).toBeGreaterThan(0.94);
  }
);
