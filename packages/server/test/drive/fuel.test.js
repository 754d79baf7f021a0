// GET /fuel, against a loopback FuelCheck.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { HOUR, MINUTE } from '@sydney-transit/shared';
import { afterEach, expect, test } from 'vitest';
import {
  TEST_KEY,
  TEST_SECRET,
  openFakeProvider,
} from '../support/fakeProvider';
import { startRedis } from '../support/redisServer';
import { scratchDir } from '../support/scratch';
import {
  hasReferenceData,
  openApi,
  referenceFile,
  testClock,
} from '../support/testApi';

const TOKEN = '/oauth/client_credential/accesstoken';
const PRICES = '/FuelPriceCheck/v1/fuel/prices';
const CBD = '-33.8688,151.2073';
const THIS_MORNING = '12/01/2027 20:00:00';

const station = (code, kmSouth, extra) => ({
  code,
  brand: 'Brand',
  name: ` ${code} `,
  address: '1 Road',
  location: { latitude: -33.8688 - kmSouth / 111.2, longitude: 151.2073 },
  ...extra,
});
const price = (stationcode, fueltype, cents, lastupdated = THIS_MORNING) => ({
  stationcode,
  fueltype,
  price: cents,
  lastupdated,
});
const BODY = JSON.stringify({
  stations: [
    station('far', 4),
    station('near', 1),
    station('7', 2),
    station('outside', 6),
    station('abandoned', 1),
    station('far', 1, { state: 'TAS' }),
    { code: 'nowhere' },
  ],
  prices: [
    price('far', 'E10', 160.9),
    price('near', 'E10', 160.9, '01/11/2026 01:02:03'),
    price(7, 'E10', 170, '2027-01-12 20:00:00'),
    price('outside', 'E10', 150),
    price('abandoned', 'E10', 99.9, '01/01/2026 00:00:00'),
    { ...price('far', 'E10', 50), state: 'TAS' },
    price('near', 'DL', 190),
    price('near', 'PDL', 185),
    price('far', 'PDL', 180),
    price('far', 'DL', 180),
    price(7, 'DL', 100, '01/01/2026 00:00:00'),
    price(7, 'PDL', 195),
    price('near', 'EV', 0),
    price('near', 'E10-U91', 100),
    price('near', 'U91', null),
  ],
});

const changed = change => JSON.stringify(change(JSON.parse(BODY)));
const ONE_DIESEL = changed(({ stations, prices }) => ({
  stations,
  prices: prices.filter(
    each => each.fueltype === 'E10' || each.stationcode === 'far'
  ),
}));
const allAt = (latitude, longitude) =>
  changed(({ stations, prices }) => ({
    stations: stations.map(each => ({
      ...each,
      location: { latitude, longitude },
    })),
    prices,
  }));

const closers = [];
afterEach(async () => {
  for (const close of closers.splice(0).reverse()) await close();
});

async function open({ answers, clock = testClock(), env } = {}) {
  let tokens = 0;
  const fake = await openFakeProvider({
    [TOKEN]: () =>
      JSON.stringify({ access_token: `token${++tokens}`, expires_in: '43199' }),
    [PRICES]: BODY,
    ...answers,
  });
  const options = { env: { ...fake.fuelEnv, ...env }, clock };
  let api = await openApi(options);
  closers.push(fake.close, () => api.close());
  return {
    fake,
    clock,
    logged: api.logged,
    health: async () => (await api.get('/health')).body.data,
    fuel: query =>
      api.get('/fuel', { near: CBD, fuelType: 'E10', radiusKm: 5, ...query }),
    async restart() {
      await api.close();
      api = await openApi({ ...options, dataDir: api.dataDir });
    },
  };
}

const codes = reply => reply.body.data.map(each => each.code);

test('stations in the radius come cheapest first, and the nearer wins a tie', async () => {
  const { fuel } = await open();
  const reply = await fuel().expect(200);
  expect(codes(reply)).toEqual(['near', 'far', '7']);
  expect(reply.body.data[0]).toMatchObject({
    name: 'near',
    distanceMetres: 1000,
  });
  expect(reply.body.data[0].prices[0]).toEqual({
    fuelType: 'E10',
    centsPerLitre: 160.9,
    lastUpdated: '2027-01-12T22:00:00.000Z',
    lastChanged: '2026-11-01T01:02:03Z',
  });
  expect(codes(await fuel({ radiusKm: 10 }))[0]).toBe('outside');
});

test('diesel is the cheaper current one of DL and PDL, marked when premium', async () => {
  const { fuel } = await open();
  const { data } = (await fuel({ fuelType: 'Diesel' })).body;
  expect(
    data.map(({ prices }) => [
      prices.length,
      prices[1].centsPerLitre,
      prices[1].premium,
    ])
  ).toEqual([
    [2, 180, undefined],
    [2, 185, true],
    [2, 195, true],
  ]);
});

test('the calls carry the headers that FuelCheck asks for', async () => {
  const { fuel, fake } = await open();
  await fuel();
  const [signIn, prices] = fake.calls;
  expect(signIn).toMatchObject({
    method: 'GET',
    search: '?grant_type=client_credentials',
    headers: { authorization: `Basic ${btoa(`${TEST_KEY}:${TEST_SECRET}`)}` },
  });
  expect(prices.headers).toMatchObject({
    authorization: 'Bearer token1',
    apikey: TEST_KEY,
    requesttimestamp: '12/01/2027 10:00:00 PM',
    transactionid: expect.stringMatching(/^[\da-f-]{36}$/),
    'content-type': 'application/json; charset=utf-8',
  });
});

test('fifty clients and a restart cost one call an hour, on one token in twelve', async () => {
  const { fuel, fake, clock, restart } = await open();
  await Promise.all(Array.from({ length: 50 }, () => fuel().expect(200)));
  clock.advance(59 * MINUTE);
  await restart();
  expect(codes(await fuel())).toHaveLength(3);
  expect(fake.calls).toHaveLength(2);
  for (let hour = 0; hour < 13; hour += 1) {
    clock.advance(HOUR);
    await fuel();
  }
  expect([fake.callsTo(PRICES).length, fake.callsTo(TOKEN).length]).toEqual([
    14, 3,
  ]);
});

test.each([
  ['a 500', { status: 500 }],
  ['garbage', `<html>${TEST_KEY}`],
  [
    'a list of one price',
    JSON.stringify({
      stations: [station('near', 1)],
      prices: [price('near', 'E10', 99)],
    }),
  ],
  ['empty lists', '{"stations":[],"prices":[]}'],
])('after %s the last good prices stay for 24 hours', async (_name, answer) => {
  const { fuel, fake, clock, restart, logged } = await open();
  await fuel();
  fake.answer(PRICES, answer);
  clock.advance(24 * HOUR);
  const reply = await fuel();
  expect(codes(reply)).toHaveLength(3);
  expect(reply.body.meta).toMatchObject({
    updatedAt: '2027-01-12T22:00:00.000Z',
    liveUnavailable: true,
  });
  await restart();
  expect(codes(await fuel())).toHaveLength(3);
  clock.advance(1);
  expect((await fuel().expect(503)).body.error.message).toBe(
    'Live data unavailable'
  );
  expect(fake.callsTo(PRICES)).toHaveLength(2);
  expect(logged.join()).not.toContain(TEST_KEY);
});

test.each([
  ['it has 1 Diesel prices, against 3 stored', ONE_DIESEL],
  ['4 of its 4 stations have moved', allAt(0, 0)],
  ['4 of its 4 stations have moved', allAt(-32.93, 151.78)],
])(
  'a list stays held back through a restart when %s',
  async (cause, answer) => {
    const { fuel, fake, clock, restart, health } = await open();
    await fuel();
    fake.answer(PRICES, answer);
    clock.advance(HOUR);
    await fuel();
    await restart();
    expect(codes(await fuel({ fuelType: 'Diesel' }))).toHaveLength(3);
    expect(await health()).toMatchObject({
      fuel: { isLive: false },
      problems: [expect.stringContaining(cause)],
    });
    fake.answer(PRICES, BODY);
    clock.advance(HOUR);
    await fuel();
    await restart();
    expect(await health()).toMatchObject({
      fuel: { isLive: true },
      problems: [],
    });
  }
);

test.each(['its neighbour', 'the new one'])(
  'a new replica holds back what its neighbour does, when %s makes the call',
  async caller => {
    const { env, expire } = await startRedis();
    const neighbour = await open({ env });
    await neighbour.fuel();
    const { clock } = neighbour;
    neighbour.fake.answer(PRICES, ONE_DIESEL);
    await expire('*feed:fuel');
    if (caller === 'its neighbour') {
      clock.advance(HOUR);
      await neighbour.fuel();
    }
    const { fuel, health } = await open({
      env,
      clock,
      answers: { [PRICES]: ONE_DIESEL },
    });
    const reply = await fuel({ fuelType: 'Diesel' });
    expect(codes(reply)).toHaveLength(3);
    expect(reply.body.meta.liveUnavailable).toBe(true);
    expect((await health()).problems).toEqual([
      expect.stringContaining('the Redis key sydney-transit:fuel-prices'),
    ]);
  }
);

test('after a failed first call, the next comes in a minute, and then ever less often', async () => {
  const { fuel, fake, clock, restart } = await open({
    answers: { [PRICES]: { status: 500 } },
  });
  for (let minute = 0; minute < 7; minute++) {
    await fuel().expect(503);
    await restart();
    clock.advance(MINUTE);
  }
  expect(fake.callsTo(PRICES)).toHaveLength(3);
  fake.answer(PRICES, BODY);
  expect(codes(await fuel())).toHaveLength(3);
});

test('a clock put back does not freeze the prices', async () => {
  const { fuel, fake, clock } = await open();
  await fuel();
  clock.advance(-30 * MINUTE);
  await fuel();
  await fuel();
  expect(fake.callsTo(PRICES)).toHaveLength(2);
});

test('prices of unknown age, after the clock is put back, are not live', async () => {
  const { fuel, clock, health } = await open();
  await fuel();
  clock.advance(-30 * MINUTE);
  expect((await health()).fuel).toMatchObject({
    ageSeconds: null,
    isLive: false,
  });
});

test('a withdrawn token is renewed', async () => {
  const refuseFirst = call =>
    call.headers.authorization === 'Bearer token1' ? { status: 401 } : BODY;
  const { fuel } = await open({ answers: { [PRICES]: refuseFirst } });
  expect(codes(await fuel())).toHaveLength(3);
});

test('a refused sign-in is not repeated per request, and does not spend the hour', async () => {
  const { fuel, fake, restart } = await open({
    answers: { [TOKEN]: { status: 401 } },
  });
  await fuel().expect(503);
  await fuel().expect(503);
  expect(fake.calls).toHaveLength(1);
  fake.answer(TOKEN, '{"access_token":"mended","expires_in":43199}');
  await restart();
  await fuel().expect(200);
});

test('without a key the reply names the settings, and bad parameters are named', async () => {
  const api = await openApi();
  closers.push(api.close);
  const errorOf = async query => (await api.get('/fuel', query)).body.error;
  expect(await errorOf({ near: CBD })).toMatchObject({
    code: 'not_configured',
    message: expect.stringContaining('FUELCHECK_API_SECRET'),
  });
  expect((await errorOf({})).message).toBe('near: is required');
  expect((await errorOf({ near: CBD, fuelType: 'EV' })).message).toMatch(
    /^fuelType: expected one of E10/
  );
  expect((await errorOf({ near: CBD, radiusKm: 26 })).message).toMatch(
    /^radiusKm:/
  );
});

test('damaged files stop nothing, and are named and kept', async () => {
  const fake = await openFakeProvider({
    [TOKEN]: '{"access_token":"t","expires_in":43199}',
    [PRICES]: BODY,
  });
  const dataDir = scratchDir();
  for (const name of [
    'fuel-prices',
    'fuel-last-call',
    'rest-areas',
    'car-parks',
  ])
    writeFileSync(path.join(dataDir, `${name}.json`), '{"version":1,"con');
  const api = await openApi({ env: fake.fuelEnv, dataDir });
  closers.push(fake.close, api.close);
  await api.get('/loading-zones').expect(200);
  expect(
    codes(await api.get('/fuel', { near: CBD, fuelType: 'E10', radiusKm: 5 }))
  ).toHaveLength(3);
  expect(
    readFileSync(path.join(dataDir, 'fuel-prices.json.damaged'), 'utf8')
  ).toBe('{"version":1,"con');
  expect((await api.get('/health')).body.data.problems).toEqual([
    expect.stringMatching(/^car-parks.json .* damaged/),
    expect.stringMatching(/^rest-areas.json .* damaged/),
  ]);
});

test('the stand-in has every fuel in the CBD', async () => {
  const api = await openApi({ standIn: true });
  closers.push(api.close);
  const { body } = await api.get('/fuel', { near: CBD });
  expect(body.meta.source).toBe('sample');
  expect(body.data.slice(0, 4).map(each => each.name)).toEqual([
    'Wattle Redfern',
    'Southerly Rozelle',
    'Wattle Ultimo',
    'Harbour Glebe',
  ]);
  expect(
    (await api.get('/fuel', { near: CBD, fuelType: 'LPG' })).body.data
  ).toHaveLength(2);
});

test.skipIf(!hasReferenceData)(
  "a real capture gives the CBD's true cheapest prices",
  async () => {
    const capture = referenceFile(
      'drive/fuel/fuelcheck-v1-prices-20260115T023251Z.json.gz'
    );
    const { fuel } = await open({
      answers: { [PRICES]: gunzipSync(readFileSync(capture)) },
      clock: testClock('2026-01-15T02:32:51Z'),
    });
    const cheapest = async fuelType =>
      (await fuel({ fuelType })).body.data[0].prices.find(
        each => each.fuelType === fuelType
      ).centsPerLitre;
    expect([
      await cheapest('E10'),
      await cheapest('U91'),
      await cheapest('Diesel'),
    ]).toEqual([149.4, 150.8, 159.9]);
  }
);
