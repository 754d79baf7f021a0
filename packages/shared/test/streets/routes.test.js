// Walks, drives and approaches on a small town, with 100 m between corners:
//
//   A ─── King St ─── B ───────────── C       Pitt St runs south only, and
//   │                 ↓               │       Bond St is a dead end. A tunnel
//   Kent St        Pitt St         Elm St     lies just east of Pitt St, and a
//   │                 ↓               │       footpath joins A and E.
//   D ─── Park St ─── E ───────────── F
//                     │ Bond St
//                     G
import { describe, expect, test } from 'vitest';
import {
  USE,
  approachTo,
  describeApproach,
  describeTravel,
  doorOf,
  isStreetData,
  toPlane,
  toPoint,
  zoneRoutes,
} from '../../src';
import {
  ONE_WAY,
  TWO_WAY,
  kerbside,
  pointAt,
  streetDataOf,
  streetsOf,
} from './streetFixtures';

const PLACES = {
  A: [0, 100],
  B: [100, 100],
  C: [200, 100],
  D: [0, 0],
  E: [100, 0],
  F: [200, 0],
  G: [100, -100],
  T: [104, 90],
  U: [104, 10],
};
const LINES = [
  ['King Street', TWO_WAY, 'ABC'],
  ['Park Street', TWO_WAY, 'DEF'],
  ['Kent Street', TWO_WAY, 'AD'],
  ['Pitt Street', ONE_WAY, 'BE'],
  ['Elm Street', TWO_WAY, 'CF'],
  ['Bond Street', TWO_WAY, 'EG'],
  ['Pitt Street', (ONE_WAY & ~USE.walk) | USE.separated, 'UT'],
  ['', USE.walk, 'AE'],
];
const town = streetsOf(PLACES, LINES);

const ZONES = {
  pittEast: kerbside('Pitt Street', 'East', [100, 60], [108, 80]),
  pittWest: kerbside('Pitt Street', 'West', [92, 20], [100, 40]),
  kingNorth: kerbside('King Street', 'North', [40, 100], [60, 108]),
  kingSouth: kerbside('King Street', 'South', [40, 92], [60, 100]),
  bondWest: kerbside('Bond Street', 'West', [92, -60], [100, -40]),
  adrift: kerbside('Wharf Road', 'East', [400, 0], [410, 20]),
};
const zones = Object.values(ZONES);
const indexOf = name => Object.keys(ZONES).indexOf(name);
const routes = zoneRoutes(town, zones);

const rounded = ({ metres }) => [...metres].map(Math.round);
const corners = ({ path }) =>
  path.map(corner =>
    Object.values(toPlane(toPoint(corner))).map(m => Math.round(m) + 0)
  );

describe('a walk', () => {
  test('goes by streets and paths to the nearest end, against the traffic too', () => {
    expect(rounded(routes.walksFrom(pointAt(-10, 100)))).toEqual([
      130, 170, 50, 50, 191, 418,
    ]);
    expect(
      corners(routes.walk(pointAt(150, -10), indexOf('pittEast')))
    ).toEqual([
      [150, -10],
      [150, 0],
      [100, 0],
      [100, 60],
    ]);
  });

  test('crosses the street anywhere', () => {
    const { metres } = routes.walk(pointAt(45, 110), indexOf('kingSouth'));
    expect(metres).toBeCloseTo(10);
  });

  test('starts on the street that the address names, not the nearest', () => {
    const walkFrom = name =>
      routes.walk(doorOf({ name, ...pointAt(170, 60) }), indexOf('pittEast'))
        .metres;
    expect(walkFrom('5 King St')).toBeCloseTo(40 + 70 + 20);
    expect(walkFrom('A tower')).toBeCloseTo(30 + 40 + 100 + 20);
  });

  test('past a limit is left out, not guessed', () => {
    const near = routes.walksFrom(pointAt(-10, 100), 140);
    expect(rounded(near)).toEqual([130, Infinity, 50, 50, Infinity, Infinity]);
  });
});

describe('a drive', () => {
  const drive = (from, to, over = routes) =>
    over.drive(indexOf(from), indexOf(to));

  test('to the zone ahead is short, and to the one behind is round the block', () => {
    expect(drive('pittEast', 'pittWest').metres).toBeCloseTo(40);
    expect(drive('pittWest', 'pittEast').metres).toBeCloseTo(360);
    expect(drive('pittWest', 'pittWest').metres).toBe(0);
  });

  test('makes no U-turn but at a dead end', () => {
    expect(drive('kingNorth', 'kingSouth').metres).toBeCloseTo(500);
    expect(corners(drive('pittWest', 'bondWest'))).toEqual([
      [100, 30],
      [100, 0],
      [100, -100],
      [100, -50],
    ]);
  });

  test('obeys a banned turn', () => {
    const banned = zoneRoutes(streetsOf(PLACES, LINES, ['ABE']), zones);
    expect(drive('kingNorth', 'pittEast').metres).toBeCloseTo(80);
    expect(drive('kingNorth', 'pittEast', banned).metres).toBeCloseTo(880);
  });

  test('enters a street for local traffic only to stop in it', () => {
    const lines = LINES.with(3, ['Pitt Street', ONE_WAY | USE.localOnly, 'BE']);
    const local = zoneRoutes(streetsOf(PLACES, lines), zones);
    expect(drive('kingNorth', 'bondWest').metres).toBeCloseTo(300);
    expect(drive('kingNorth', 'bondWest', local).metres).toBeCloseTo(500);
    expect(drive('kingNorth', 'pittEast', local).metres).toBeCloseTo(80);
  });

  test('from a position goes either way, and is nothing to the zone alongside', () => {
    expect(rounded(routes.drivesFrom(pointAt(57, 103))).slice(0, 4)).toEqual([
      73, 113, 0, 0,
    ]);
    expect(rounded(routes.drivesFrom(pointAt(80, 103))).slice(2, 4)).toEqual([
      370, 30,
    ]);
  });
});

test.each([
  ['pittEast', 180, 'From King St, heading south · on your left'],
  ['pittWest', 180, 'From King St, heading south · on your right'],
  ['kingNorth', 90, 'From Kent St, heading east · on your left'],
  ['kingSouth', 270, 'From Elm St, heading west · on your left'],
  [
    'bondWest',
    0,
    'From Park St, turn at the end and head north · on your left',
  ],
])('the way in to %s', (name, bearing, words) => {
  const approach = approachTo(town, ZONES[name]);
  expect([approach.bearing, describeApproach(approach)]).toEqual([
    bearing,
    words,
  ]);
});

test('where no way is found, the straight line is given and said to be', () => {
  const inWords = route => describeTravel({ by: 'walk', ...route });
  const door = pointAt(200, 10);
  expect(approachTo(town, ZONES.adrift)).toBeNull();
  expect(inWords(routes.walk(door, indexOf('adrift')))).toBe(
    '200 m in a straight line'
  );
  expect(inWords(routes.walk(door, indexOf('pittWest')))).toBe('130 m walk');
  expect([...routes.drivesFrom(door).isStraight]).toEqual([0, 0, 0, 0, 0, 1]);
  for (const lost of [
    routes.walksFrom(pointAt(9000, 0)),
    routes.drivesFrom(pointAt(-9000, 9000)),
    zoneRoutes(null, zones).walksFrom(door),
  ]) {
    expect(lost.isStraight).not.toContain(0);
    expect(lost.metres).not.toContain(Infinity);
  }
});

test.each([
  [{ by: 'walk', metres: 0 }, undefined, 'at the door'],
  [{ by: 'walk', metres: 2.4, isStraight: true }, undefined, 'at the door'],
  [{ by: 'walk', metres: 2.5 }, undefined, '5 m walk'],
  [{ by: 'walk', metres: 0 }, false, 'right here'],
  [{ by: 'drive', metres: 1 }, undefined, 'right here'],
])('%o, to a door: %s, reads "%s"', (travel, isToDoor, words) => {
  expect(describeTravel(travel, isToDoor)).toBe(words);
});

test('a stored graph that names a missing node, or a later format, is refused', () => {
  const data = streetDataOf(PLACES, LINES);
  expect(isStreetData(data)).toBe(true);
  expect(isStreetData({ ...data, nodes: data.nodes.slice(0, -2) })).toBe(false);
  expect(isStreetData({ ...data, format: 2 })).toBe(false);
});
