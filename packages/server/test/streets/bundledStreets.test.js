// The bundled street graph, with the bundled zones and real doors.
import { spawnSync } from 'node:child_process';
import {
  describeApproach,
  distanceMetres,
  distanceToZone,
  doorOf,
  findZones,
  isStreetData,
  toPlane,
  toPoint,
  zoneCentre,
  zoneRoutes,
} from '@sydney-transit/shared';
import { afterAll, expect, test } from 'vitest';
import { readFeatures } from '../../../../scripts/streets/extract.js';
import { footOn } from '../../../../scripts/streets/geometry.js';
import { bundledAddresses } from '../../src/services/search/bundle';
import { bundledStreets } from '../../src/services/streets/bundledStreets';
import {
  WEDNESDAY_NINE,
  hasReferenceData,
  openApi,
  referenceFile,
} from '../support/testApi';

const api = await openApi();
afterAll(() => api.close());

const zones = (await api.get('/loading-zones')).body.data;
const zone = number => zones.find(({ id }) => id === `loading-${number}`);
const streets = bundledStreets();
const routes = zoneRoutes(streets, zones);
const doors = bundledAddresses()
  .filter((_, index) => index % 40 === 0)
  .map(doorOf);

const lengthOf = ({ path }) =>
  path
    .slice(1)
    .reduce(
      (sum, to, i) => sum + distanceMetres(toPoint(path[i]), toPoint(to)),
      0
    );

test('/streets is under 150 kB, ready to store, and 304 while unchanged', async () => {
  const { body, headers } = await api
    .get('/streets')
    .set('Accept-Encoding', 'gzip');
  expect(isStreetData(body.data)).toBe(true);
  expect(Number(headers['content-length'])).toBeLessThan(150_000);
  await api.get('/streets').set('If-None-Match', headers.etag).expect(304);
});

test.each([
  ['25 Windmill Street', 'Hickson Road', 490, 'Kent Street', 190],
  ['40 High Street, Millers Point', 'Kent Street', 330, 'Kent Street', 200],
  ['160 Sussex Street', 'Kent Street', 270, 'Sussex Street', 170],
  ['199 George Street', 'Harrington Street', 230, 'Essex Street', 90],
])(
  '%s looks nearest to %s, which is %i m on foot',
  async (q, near, far, best, metres) => {
    const [{ lat, lon }] = (await api.get('/places', { q })).body.data;
    const { data } = (
      await api.get('/loading-zones', { near: `${lat},${lon}` })
    ).body;
    const [inStraightLine] = data.toSorted(
      (a, b) => a.distanceMetres - b.distanceMetres
    );
    expect([inStraightLine.street, data[0].street]).toEqual([near, best]);
    expect(Math.abs(inStraightLine.walkMetres - far)).toBeLessThan(40);
    expect(Math.abs(data[0].walkMetres - metres)).toBeLessThan(40);
  }
);

test('a footpath carries a walk over a gap in its street', () => {
  const onMargaretStreet = zoneCentre(zone(27));
  expect(
    routes.walk(onMargaretStreet, zones.indexOf(zone(70))).metres
  ).toBeLessThan(150);
});

test('a door just outside the CBD is told so, and given the zones within a walk', async () => {
  const point = { lat: -33.8853, lon: 151.2035 };
  const query = {
    point,
    at: Date.parse(WEDNESDAY_NINE),
    vehicle: 'goodsVehicle',
    minutes: 15,
  };
  const { message, usable } = findZones(zones, query, streets);
  expect(message).toBe('Only CBD zones available');
  expect(usable.length).toBeGreaterThan(0);
  expect(usable.at(-1).travel).toMatchObject({ by: 'walk', isStraight: false });
  expect(usable.at(-1).travel.metres).toBeLessThanOrEqual(500);
  expect(
    (await api.get('/loading-zones', { near: '-33.8853,151.2035' })).body.data
  ).toEqual([]);
});

test('every zone can be walked to, never by less than the straight line', () => {
  for (const door of doors) {
    const { metres, isStraight } = routes.walksFrom(door);
    expect(isStraight).not.toContain(1);
    expect(
      zones.filter((each, i) => metres[i] < distanceToZone(each, door) - 0.05)
    ).toEqual([]);
    const near = routes.walksFrom(door, 250).metres;
    expect(near).toEqual(metres.map(walk => (walk > 250 ? Infinity : walk)));
  }
});

test('every zone with an approach can be driven to from every other, by a path of that length', () => {
  const roadless = zones.map(({ approach }) => Number(approach === null));
  expect(zones.filter(({ approach }) => !approach).map(({ id }) => id)).toEqual(
    [63, 70, 122, 196, 264].map(number => `loading-${number}`)
  );
  zones.forEach((_, from) => {
    expect(routes.drivesFrom(from).isStraight.join()).toBe(roadless.join());
    const drive = routes.drive(from, (from * 37 + 11) % zones.length);
    if (!drive.isStraight)
      expect(Math.abs(lengthOf(drive) - drive.metres)).toBeLessThan(3);
  });
});

test.each([
  [1, 'From Elizabeth St, heading east · on your left'],
  [266, 'From George St, heading west · on your left'],
  [3, 'From Pitt St, turn at the end and head east · on your left'],
])('the way in to zone %i', (number, words) => {
  expect(describeApproach(zone(number).approach)).toBe(words);
});

test.skipIf(!hasReferenceData || spawnSync('osmium').error)(
  "each approach runs with its street's traffic, with the kerb on the hand that it names",
  () => {
    const segments = readFeatures(
      referenceFile('streets/cbd-2026-09.osm.pbf'),
      'linestring'
    )
      .filter(
        ({ properties: { highway } }) =>
          highway && !/way$|pedestrian|construction/.test(highway)
      )
      .flatMap(({ properties, geometry }) =>
        geometry.coordinates
          .map(([lon, lat]) => toPlane({ lat, lon }))
          .map((b, index, line) => ({ ...properties, a: line[index - 1], b }))
          .slice(1)
      );
    const wrong = zones.filter(each => {
      if (!each.approach) return false;
      const { bearing, hand } = each.approach;
      const centre = toPlane(zoneCentre(each));
      const [road] = segments
        .filter(({ name }) => name === each.street)
        .map(segment => ({ ...segment, foot: footOn(segment, centre) }))
        .sort((a, b) => a.foot.away - b.foot.away);
      const [east, north] = [Math.sin, Math.cos].map(f =>
        f((bearing * Math.PI) / 180)
      );
      const along = Math.cos(
        Math.atan2(road.b.y - road.a.y, road.b.x - road.a.x) -
          Math.atan2(north, east)
      );
      const metresLeft =
        east * (centre.y - road.foot.y) - north * (centre.x - road.foot.x);
      const isLawful =
        road.oneway === 'yes'
          ? along > 0.9
          : Math.abs(along) > 0.9 && hand === 'left';
      return !isLawful || (hand === 'left' ? metresLeft < -2 : metresLeft > 2);
    });
    expect(wrong.map(({ id }) => id)).toEqual([]);
  }
);
