// GET /stops, on the stand-in's sample network.
import { TRANSIT_MODES } from '@sydney-transit/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { importFeeds } from '../support/gtfs';
import { openApi } from '../support/testApi';

let api;
beforeAll(async () => {
  api = await openApi({ standIn: true });
});
afterAll(() => api.close());

const stopsFor = async (query, from = api) =>
  (await from.get('/stops', query).expect(200)).body.data;

test.each([
  ['town hall', 'Town Hall Station'],
  ['townhall', 'Town Hall Station'],
  ['TOWNH', 'Town Hall Station'],
  ['cebtral', 'Central Station'],
  ['cetnral stn', 'Central Station'],
  ['cen', 'Central Station'],
  ['chats wood', 'Chatswood Station'],
  ['paramatta', 'Parramatta Station'],
  ['parammata', 'Parramatta Station'],
  ['stratfeild', 'Strathfield Station'],
  ['wynyard stand b', 'Wynyard Station'],
  ['circular key', 'Circular Quay'],
  ['central station platform 16', 'Central Station'],
  ['newtown train station', 'Newtown Station'],
  ['manly', 'Manly Wharf'],
  ['saint james', 'St James Station'],
  ["king's cross", 'Kings Cross Station'],
  ['paddys', "Paddy's Markets Light Rail"],
  ['bondi road dudley street', 'Bondi Rd at Dudley St'],
  ['201051', 'Taylor Square, Oxford St'],
])('"%s" finds %s first', async (q, name) => {
  expect((await stopsFor({ q }))[0].name).toBe(name);
});

test('a station is one stop with all its modes', async () => {
  expect(await stopsFor({ q: 'central' })).toEqual([
    {
      id: '200060',
      name: 'Central Station',
      lat: -33.88402,
      lon: 151.2062,
      modes: ['metro', 'train', 'regionalTrain', 'lightRail'],
    },
  ]);
});

test('the sample network has every mode', async () => {
  const found = await Promise.all(
    ['central', 'circular quay', 'wollongong'].map(q => stopsFor({ q }))
  );
  expect(new Set(found.flat().flatMap(stop => stop.modes))).toEqual(
    new Set(TRANSIT_MODES)
  );
});

test('lists the nearest stops first', async () => {
  const stops = await stopsFor({ near: '-33.87354,151.20693' });
  const distances = stops.map(stop => stop.distanceMetres);
  expect(stops[0]).toMatchObject({ id: '200070', distanceMetres: 0 });
  expect(distances).toHaveLength(40);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});

test('prefers the nearer of like names, and omits stops with no service', async () => {
  const stop = (lat, name = 'Church St') => ({ name, at: [lat, 151] });
  const feed = {
    stops: {
      A: stop(-33.8),
      B: stop(-34.4),
      passed: stop(-34),
      unused: stop(-34.1),
    },
    trips: { t: 'A 08:00, passed 08:30 noPickup noDropOff, B 09:00' },
  };
  const real = await openApi({ dataDir: await importFeeds({ buses: feed }) });
  onTestFinished(() => real.close());
  const idsNear = async near =>
    (await stopsFor({ q: 'church', near }, real)).map(({ id }) => id);
  expect(await idsNear('-33.8,151')).toEqual(['A', 'B']);
  expect(await idsNear('-34.4,151')).toEqual(['B', 'A']);
});

test('answers any text, and finds nothing for nonsense', async () => {
  for (const q of ['zzzqqq', '"*(%', '__proto__'])
    expect(await stopsFor({ q })).toEqual([]);
  const texts = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 });
  for (const text of fc.sample(texts, { seed: 4, numRuns: 50 }))
    expect((await stopsFor({ q: `st${text}` })).length).toBeLessThanOrEqual(20);
});

test('refuses an empty query, and says when there is no timetable', async () => {
  await api.get('/stops').expect(400);
  await api.get('/stops', { near: 'here' }).expect(400);
  const empty = await openApi();
  onTestFinished(() => empty.close());
  const { body } = await empty.get('/stops', { q: 'central' }).expect(503);
  expect(body.error.code).toBe('not_configured');
});

test('a platform is found by its id, and namesakes are told apart by their services', async () => {
  const kerb = lat => ({ name: 'Harris St at Allen St', at: [lat, 151] });
  const feed = {
    stops: {
      north: kerb(-33.8),
      south: kerb(-33.8001),
      hub: { name: 'Hub Station', at: [-33.9, 151] },
      P1: { name: 'Hub Platform 1', at: [-33.9, 151], parent: 'hub' },
    },
    trips: { t: 'north 08:00, P1 08:30, south 09:00' },
  };
  const real = await openApi({ dataDir: await importFeeds({ buses: feed }) });
  onTestFinished(() => real.close());
  expect((await stopsFor({ q: 'P1' }, real))[0].id).toBe('hub');
  const namesakes = await stopsFor({ q: 'harris allen' }, real);
  expect(
    Object.fromEntries(namesakes.map(({ id, services }) => [id, services]))
  ).toEqual({
    north: expect.stringMatching(/ to /),
    south: 'Set down only',
  });
});
