// GET /loading-zones on the bundled zones.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isLoadingZone, toIso } from '@sydney-transit/shared';
import { WEDNESDAY_NINE, openApi } from '../support/testApi';

let api;
beforeAll(async () => void (api = await openApi()));
afterAll(() => api.close());

const sydney = time => time && toIso(Date.parse(`2027-01-${time}+11:00`));
const get = async query =>
  (await api.get('/loading-zones', query).expect(200)).body;

describe('the plain list', () => {
  test('has the 261 zones that remain and the 57 proposed, ready to store', async () => {
    const { data, meta } = await get();
    const byId = id => data.find(zone => zone.id === `loading-${id}`);
    expect(data.filter(isLoadingZone)).toHaveLength(318);
    expect(meta).toEqual({
      updatedAt: '2018-04-18T00:00:00.000Z',
      source: 'published',
    });
    expect(byId(1)).toMatchObject({
      hours: '06:00–18:00 Mon–Fri, 06:00–10:00 Sat',
      maxStayMin: 30,
      vehicleTypes: ['goodsVehicle', 'stationWagon'],
      street: 'Goulburn Street',
      side: 'North',
      spaces: 2,
      dataDate: '2018-04-18',
    });
    expect(byId(35)).toBeUndefined();
    expect(byId(19).notices).toMatchObject([{ date: '2021-08-19' }]);
  });

  test('is under 30 kB, and 304 while unchanged', async () => {
    const { headers } = await api
      .get('/loading-zones')
      .set('Accept-Encoding', 'gzip');
    expect(Number(headers['content-length'])).toBeLessThan(30_000);
    api.clock.advance(60_000);
    await api
      .get('/loading-zones')
      .set('If-None-Match', headers.etag)
      .expect(304);
    api.clock.set(WEDNESDAY_NINE);
  });
});

describe('status', () => {
  test.each([
    [1, 'goodsVehicle', '13T09:00', 'open', '13T09:30', null],
    [1, 'stationWagon', '13T17:50', 'open', '13T18:00', null],
    [1, 'goodsVehicle', '13T18:00', 'closed', null, '14T06:00'],
    [1, 'goodsVehicle', '26T09:00', 'closed', null, '27T06:00'],
    [1, 'passengerVehicle', '13T09:00', 'notPermitted', null, null],
    [202, 'goodsVehicle', '13T23:50', 'open', '14T00:20', null],
    [202, 'goodsVehicle', '16T02:00', 'open', '16T02:30', null],
    [202, 'goodsVehicle', '26T02:00', 'unknown', null, '27T20:00'],
    [202, 'goodsVehicle', '26T21:00', 'closed', null, '27T20:00'],
    [205, 'goodsVehicle', '13T19:00', 'unknown', null, '14T06:00'],
    [22, 'goodsVehicle', '13T09:00', 'unknown', null, null],
    [278, 'goodsVehicle', '13T09:00', 'unknown', null, null],
    [278, 'goodsVehicle', '26T03:00', 'unknown', null, null],
    [269, 'goodsVehicle', '13T23:50', 'open', '14T00:00', null],
    [27, 'goodsVehicle', '13T09:30', 'closed', null, '13T15:30'],
  ])('zone %i, %s, %s: %s', async (id, vehicle, time, state, leaveBy, next) => {
    const { data } = await get({ at: sydney(time), vehicle });
    expect(data.find(zone => zone.id === `loading-${id}`).status).toEqual({
      state,
      leaveBy: sydney(leaveBy),
      nextOpenAt: sydney(next),
    });
  });

  test.each([
    '09:00+11:00',
    '09:00:00 11:00',
    '09:00:00+1100',
    '08:00:00 1000',
  ])('reads the time %s', async time => {
    const { data } = await get({ at: `2027-01-14T${time}` });
    expect(data[0].status.leaveBy).toBe(sydney('14T09:30'));
  });

  test('either parameter defaults the other', async () => {
    expect(
      (await get({ vehicle: 'stationWagon' })).data[0].status.leaveBy
    ).toBe(sydney('13T09:15'));
    expect((await get({ at: sydney('13T10:00') })).data[0].status.leaveBy).toBe(
      sydney('13T10:30')
    );
  });
});

describe('near', () => {
  const inZoneOne = '-33.87842,151.20986';

  test('gives open zones, nearest on foot first', async () => {
    const { data } = await get({ near: inZoneOne, limit: 8 });
    const metres = data.map(zone => zone.walkMetres);
    expect(data[0]).toMatchObject({ id: 'loading-1', distanceMetres: 0 });
    expect(metres).toEqual(metres.toSorted((a, b) => a - b));
    for (const zone of data)
      expect(zone.walkMetres).toBeGreaterThanOrEqual(zone.distanceMetres);
    expect(data.map(zone => zone.status.state)).toEqual(Array(8).fill('open'));
  });

  test.each([
    ['many are close', inZoneOne, '13T09:00'],
    ['none is close', '-33.856,151.216', '13T09:00'],
    ['few are open', inZoneOne, '17T21:00'],
  ])('a limit only cuts the list short when %s', async (_, near, time) => {
    const query = { near, at: sydney(time) };
    const { data, meta } = await get(query);
    expect(data.length).toBeGreaterThan(1);
    for (const limit of [1, 10, 100])
      expect(await get({ ...query, limit })).toEqual({
        data: data.slice(0, limit),
        meta,
      });
  });

  test('leaves out a zone that closes too soon', async () => {
    const nearest = async minutes =>
      (await get({ near: inZoneOne, at: sydney('13T17:50'), minutes })).data[0]
        .id;
    expect(await nearest(10)).toBe('loading-1');
    expect(await nearest(11)).not.toBe('loading-1');
  });

  test('is empty outside the CBD', async () => {
    expect(await get({ near: '-33.815,151.003' })).toMatchObject({
      data: [],
      meta: { outsideCbd: true },
    });
  });
});

test.each([
  ['at', { at: '2027-01-13T09:00' }],
  ['vehicle', { vehicle: 'tank' }],
  ['near', { near: '151.2,-33.87' }],
  ['minutes', { near: '-33.87,151.2', minutes: -1 }],
  ['minutes', { minutes: 10 }],
  ['limit', { near: '-33.87,151.2', limit: 0 }],
])('a bad %s is named', async (name, query) => {
  const { body } = await api.get('/loading-zones', query).expect(400);
  expect(body.error.message).toMatch(new RegExp(`^${name}: `));
});
