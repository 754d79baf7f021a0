// GET /places, on the stand-in's samples, with nothing imported, and on real data.
import { distanceMetres } from '@sydney-transit/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importPlaces } from '../../src/jobs/importPlaces';
import {
  hasReferenceData,
  openApi,
  referenceFile,
  testJob,
} from '../support/testApi';

const CBD = '-33.8688,151.2073';

/** Opens an API for the enclosing suite, and returns how to search it. */
function searching(open) {
  const suite = {
    async search(q, near) {
      const reply = await suite.api.get('/places', { q, near }).expect(200);
      return reply.body.data;
    },
    best: async (q, near = CBD) => (await suite.search(q, near))[0],
  };
  beforeAll(async () => void (suite.api = await open()));
  afterAll(() => suite.api.close());
  return suite;
}

describe('on the stand-in', () => {
  const suite = searching(() => openApi({ standIn: true }));
  const { search, best } = suite;

  test('marks the sample places, and not the real ones beside them', async () => {
    const [real, invented] = await search('200 George St', CBD);
    expect(real.detail).toBe('Sydney 2000');
    expect(real).not.toHaveProperty('isSample');
    expect(invented).toMatchObject({
      detail: 'Liverpool 2170',
      isSample: true,
    });
    expect(await best('Pitt & King')).not.toHaveProperty('isSample');
    const beyondCbd = await best('Cooper St & Holt St');
    expect(beyondCbd.detail).toBe('Surry Hills 2010');
    expect(beyondCbd).not.toHaveProperty('isSample');
    expect(await best('Wynyard Station')).toMatchObject({
      kind: 'stop',
      isSample: true,
    });
  });

  test.each([
    '200 George St',
    '200 GEORGE STREET',
    '200 g',
    '200 geor',
    '200 george stre',
    '200 George Street Sydney N',
    '200george',
    '200 georgest',
    '200 goerge st',
    '5/200 George St',
    'G01/200 George St',
    'L5 200 George',
    'Level 5, 200 George Street Sydney NSW 2000',
    '200 George St Sydney N.S.W. 2000',
    '200 George St, Sydney NSW2000, AU',
    '200 George St Sydney ph 0491 570 156',
    '(02) 5550 1234, 200 George St',
    '7 Eleven, Suite 3.01, 200 George St., Sydney, New South Wales, Australia',
  ])('"%s" finds 200 George Street', async q => {
    const place = await best(q);
    expect(place).toMatchObject({
      name: '200 George Street',
      detail: 'Sydney 2000',
    });
    expect(place.note).toBeUndefined();
  });

  test.each([
    ['central', 'stop', 'Central Station'],
    ['cen', 'stop', 'Central Station'],
    ['cebtral', 'stop', 'Central Station'],
    ['central train station', 'stop', 'Central Station'],
    ['townhall', 'stop', 'Town Hall Station'],
    ['paramatta', 'stop', 'Parramatta Station'],
    ['opera house', 'landmark', 'Sydney Opera House'],
    ['opera', 'landmark', 'Sydney Opera House'],
    ['queen victoria bldg', 'landmark', 'Queen Victoria Building'],
    ['qvb', 'landmark', 'QVB'],
    ['usyd', 'landmark', 'University of Sydney'],
    ['circular key', 'stop', 'Circular Quay'],
    ['central railway station', 'stop', 'Central Station'],
    ['central platform 16', 'stop', 'Central Station'],
    ['wynyard stand b', 'stop', 'Wynyard Station'],
    ['Stop 201051', 'stop', 'Taylor Square, Oxford St'],
    ['stratfeild', 'stop', 'Strathfield Station'],
    ['parammata', 'stop', 'Parramatta Station'],
    ['unsw', 'landmark', 'University of New South Wales'],
    ['art gallery of nsw', 'landmark', 'Art Gallery of New South Wales'],
    ['parramatta westfield', 'landmark', 'Westfield Parramatta'],
    ['bondi', 'suburb', 'Bondi'],
    ['2042', 'suburb', 'Newtown'],
    ['PO Box 60 Bondi', 'suburb', 'Bondi'],
    ['george st', 'street', 'George Street'],
    ['270 george st', 'address', '264-278 George Street'],
    ['264–278 george st', 'address', '264-278 George Street'],
    ['60 australia st newtown', 'address', '60 Australia Street'],
  ])('"%s" puts the %s %s first', async (q, kind, name) => {
    expect(await best(q)).toMatchObject({ kind, name });
    expect((await search(q))[0]).toMatchObject({ kind, name });
  });

  test.each([
    ['4 Acme George St', '4 Acme'],
    ['Acme Widgets, George Street, Sydney', 'Acme Widgets'],
  ])('"%s" gives the street, and says so', async (q, business) => {
    expect(await best(q)).toMatchObject({
      name: 'George Street',
      approximate: true,
      note: `${business} not found; showing the street`,
    });
  });

  test.each([
    [
      '200 george st tamworth',
      '200 George Street',
      'Not in Tamworth; check the suburb',
    ],
    [
      '1 Bligh St NSW 2150',
      '1 Bligh Street',
      'Not in Parramatta; check the suburb',
    ],
    [
      '1 Bligh St, Dubbo',
      'Dubbo',
      'Bligh Street not found there; showing the suburb',
    ],
  ])('"%s" says that its suburb does not fit', async (q, name, note) => {
    expect(await best(q)).toMatchObject({ name, approximate: true, note });
  });

  test.each([
    ['200 George St NSW 2170', '200 George Street', 'Liverpool 2170'],
    ['Unit 5-200 George St', '200 George Street', 'Sydney 2000'],
    ['5-200 George St', '200 George Street', 'Sydney 2000'],
    ['Shop 1-3, 200 George St', '200 George Street', 'Sydney 2000'],
  ])('"%s" is exactly %s, %s', async (q, name, detail) => {
    const place = await best(q);
    expect(place).toMatchObject({ name, detail });
    expect(place.approximate).toBeUndefined();
  });

  test("a stop's id leads to its departures", async () => {
    const { stopId } = await best('central');
    await suite.api.get('/departures', { stopId }).expect(200);
  });

  test('from the CBD its George Street wins, unless a suburb is named', async () => {
    expect((await best('45 george st')).detail).toBe('The Rocks 2000');
    expect((await best('45 george st redfern')).detail).toBe('Redfern 2016');
    expect((await best('200 george st liverpool')).detail).toBe(
      'Liverpool 2170'
    );
  });

  test('from elsewhere, the street nearby wins', async () => {
    const place = await best('100 george st', '-33.8172,151.005');
    expect(place.detail).toBe('Parramatta 2150');
  });

  test('a number just over the suburb border is found', async () => {
    expect(await best('730 george st sydney')).toMatchObject({
      detail: 'Haymarket 2000',
    });
  });

  test.each([
    [-33.86497, 151.21062, '1-7 Bligh Street'],
    [-33.8185, 151.0085, 'Near 10 Hassall Street'],
    [-33.901, 151.1785, 'Near Newtown'],
    [-30, 145, 'Dropped pin'],
  ])('%s,%s is named "%s" and stays put', async (lat, lon, name) => {
    expect(await search(undefined, `${lat},${lon}`)).toMatchObject([
      { name, lat, lon },
    ]);
  });

  test('pasted coordinates are a place', async () => {
    expect(await best('-33.86497, 151.21062')).toMatchObject({
      name: '1-7 Bligh Street',
      lat: -33.86497,
    });
  });

  test.each(['zzzz', '"', '*', '§', "'; DROP TABLE entries; --", '悉尼'])(
    '%s is only text',
    async q => {
      expect(await search(q)).toEqual([]);
    }
  );

  test('no jumble of address parts fails', async () => {
    const parts =
      `200 5/ 12a - , & " * ( ^ : NEAR OR NOT and the cnr level st george pitt nsw 2000 é ß ½ 悉 \u0000 99999999`.split(
        ' '
      );
    let seed = 7;
    const next = limit => (seed = (seed * 48271) % 0x7fffffff) % limit;
    for (let run = 0; run < 150; run++) {
      const words = Array.from(
        { length: 1 + next(14) },
        () => parts[next(parts.length)]
      );
      const places = await search(words.join(next(3) ? ' ' : ''), '-90,180');
      expect(places.length).toBeLessThanOrEqual(10);
    }
  });

  test.each([{}, { q: ' ' }, { q: 'x'.repeat(201) }, { near: '151.2,-33.8' }])(
    '%j is refused',
    query => suite.api.get('/places', query).expect(400)
  );
});

describe('with nothing imported', () => {
  const suite = searching(() => openApi());

  const PITT_AND_KING = { lat: -33.8689, lon: 151.2083 };
  test.each([
    ['Pitt & King', PITT_AND_KING],
    ['king st/pitt st', PITT_AND_KING],
    ['cnr Pitt and King St', PITT_AND_KING],
    ['cnr pitt king', PITT_AND_KING],
    ['Cnr Pitt & King Sts', PITT_AND_KING],
    ['Pitt St between King St and Market St, Sydney', PITT_AND_KING],
    ['corner of George and Market Streets', { lat: -33.8709, lon: 151.207 }],
  ])('"%s" is a corner', async (q, expected) => {
    const place = await suite.best(q);
    expect(place.kind).toBe('corner');
    expect(distanceMetres(place, expected)).toBeLessThan(30);
  });

  test('finding nothing says why', async () => {
    const { body } = await suite.api.get('/places', { q: 'taronga' });
    expect(body.data).toEqual([]);
    expect(body.meta.notices[0]).toContain('no address list');
    expect(suite.api.backend.missingSetup().join()).toContain('import places');
  });
});

describe.skipIf(!hasReferenceData)('on real data', () => {
  const { best, search } = searching(async () => {
    const job = testJob();
    for (const name of [
      'cbd-addresses.csv',
      'gnaf-2023-02-nine-nsw-suburbs.csv.gz',
      'localities-nsw-act.csv',
      'nsw-poi-blacktown-2025.csv',
      'nsw-poi-inner-sydney-2026.csv',
    ])
      await importPlaces(referenceFile(`places/${name}`), job);
    return openApi({ dataDir: job.dataDir });
  });

  test.each([
    ['200 george st', '200 George Street', 'Sydney 2000'],
    ['107 george st sydney', '107 George Street', 'The Rocks 2000'],
    ['george st liverpool', 'George Street', 'Liverpool 2170'],
    ['unit 4 98 bardia pde', '98 Bardia Parade', 'Holsworthy 2173'],
    ['moore & bigge', 'Moore Street & Bigge Street', 'Liverpool 2170'],
    ['wooloomoloo', 'Woolloomooloo', 'Suburb 2011'],
    ['darling hurst', 'Darlinghurst', 'Suburb 2010'],
    ['10 Pitt St 2580', '10 Pitt Street', 'Goulburn 2580'],
    ['Hay NSW 2711', 'Hay', 'Suburb 2711'],
    ['newcastle', 'Newcastle', 'Suburb 2300'],
    ['CBD', 'Sydney', 'Suburb 2000'],
    ['GPO Box 119 Sydney NSW 2001', 'Sydney', 'Suburb 2000'],
    ['sydney uni', 'The University of Sydney', 'Urban Place, Camperdown'],
    ['botanic gardens', 'The Royal Botanic Garden Sydney', 'Park, Sydney'],
    ['opera house', 'Sydney Opera House', 'Community Facility, Sydney'],
  ])('"%s" finds %s', async (q, name, detail) => {
    expect(await best(q)).toMatchObject({ name, detail });
  });

  test.each([
    ['Kmart George St', 'George Street', 'Kmart not found; showing the street'],
    [
      '12 Church St Parramatta',
      'Parramatta',
      'Church Street not found there; showing the suburb',
    ],
    ['730 George St Haymarket', '730-742 George Street', undefined],
    ['King St Wharf', 'King Street Wharf', undefined],
  ])('"%s" gives %s, noted %j', async (q, name, note) => {
    const place = await best(q);
    expect([place.name, place.note]).toEqual([name, note]);
  });

  test.each([
    ['York', 'Clarence'],
    ['Kent', 'Sussex'],
    ['Castlereagh', 'Elizabeth'],
  ])('%s and %s Streets run side by side, so both are given', async (a, b) => {
    const places = await search(`${a} St & ${b} St`, CBD);
    expect(places.map(place => place.kind)).not.toContain('corner');
    expect(
      places
        .slice(0, 2)
        .map(({ name, note }) => `${name}: ${note}`)
        .sort()
    ).toEqual(
      [a, b]
        .sort()
        .map(name => `${name} Street: Corner not found; showing the street`)
    );
  });

  test.each([
    ['Davis & Day', ['Davis Road', 'Day Street']],
    ['Nello & Haw', ['Hawkins Street', 'Nello Place']],
    ['College & Hoddle', ['College Street', 'Hoddle Avenue']],
    ['Kent & Susex', ['Kent Street', 'Sussex Street']],
  ])('"%s" is no corner, and gives %j', async (q, names) => {
    const streets = (await search(q, CBD)).filter(
      place => place.kind === 'street'
    );
    expect(streets.map(street => street.name).sort()).toEqual(names);
  });
});
