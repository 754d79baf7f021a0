// Which rows a board lists, and in what order.
import { beforeAll, expect, test } from 'vitest';
import { formatMinuteOfDay } from '@sydney-transit/shared';
import { timetableOf } from '../support/gtfs';
import { at, transitOver } from '../support/liveNetwork';

let timetable;

const frequent = Array.from({ length: 30 }, (_, i) => [
  `frequent${i}`,
  {
    route: '333',
    headsign: i % 2 ? 'Bondi' : 'City',
    calls: `F ${formatMinuteOfDay(480 + i)}, G ${formatMinuteOfDay(490 + i)}`,
  },
]);

beforeAll(async () => {
  timetable = await timetableOf(
    {
      services: { tuesday: { days: '0100000' } },
      stops: { S1: { parent: 'S' }, Unused: {} },
      routes: { T1: { type: 2 } },
      trips: {
        ...Object.fromEntries(frequent),
        rare: { route: '389', headsign: 'Pyrmont', calls: 'F 15:00, G 15:10' },
        train: {
          route: 'T1',
          headsign: 'Hornsby via Central',
          calls: 'F 12:00, S1 12:10, H 12:30',
        },
        waits: 'P 08:00, Q 08:11, Q 08:16, U 08:20',
        first: 'A 08:00, B 08:30',
        second: 'A 08:07, B 08:37',
        third: 'A 08:15, B 08:45',
        arriving: 'B 07:40, A 08:08',
        settingDown: 'B 07:40, A 08:09 noPickup, C 08:20',
        night: { service: 'tuesday', calls: 'N 25:30, O 26:00' },
        weekly: { service: 'tuesday', calls: 'W 07:00, X 12:00' },
      },
    },
    'buses'
  );
});

const over = (now, ...updates) => transitOver(timetable, now, { updates });
const plannedAt = rows => rows.map(row => Date.parse(row.plannedTime));

test('services that end here or only set down are not departures', async () => {
  expect(await over(at('07:55')).board('A')).toEqual([
    '08:00 scheduled',
    '08:07 scheduled',
    '08:15 scheduled',
  ]);
});

test('a late service stays listed after its planned time, in its new place', async () => {
  const { board } = over(
    at('08:06'),
    { tripId: 'first', delay: 600 },
    { tripId: 'second', delay: 0 }
  );
  expect(await board('A')).toEqual([
    '08:07 on time',
    '08:00 +10 min',
    '08:15 scheduled',
  ]);
});

test('an early service takes the last row from one planned before it', async () => {
  const { board } = over(at('08:00'), { tripId: 'frequent25', delay: -420 });
  const rows = await board('F');
  expect(rows).toHaveLength(20);
  expect(rows.at(-1)).toBe('08:25 7 min early');
});

test("Tuesday's 25:30 is on Wednesday's board at 01:00", async () => {
  const rows = await over(at('01:00')).rows('N');
  expect(plannedAt(rows)).toEqual([at('01:30')]);
});

test('the twenty rows run on into tomorrow', async () => {
  const times = plannedAt(await over(at('08:28')).rows('F'));
  expect(times.slice(0, 5)).toEqual([
    at('08:28'),
    at('08:29'),
    at('12:00'),
    at('15:00'),
    at('08:00', 14),
  ]);
  expect(times).toHaveLength(20);
});

test('a weekly coach is found', async () => {
  expect(plannedAt(await over(at('09:00')).rows('W'))).toEqual([
    at('07:00', 19),
  ]);
});

test("a favourite's filter reaches past the first twenty rows", async () => {
  const { rows } = over(at('08:00'));
  const rare = await rows('F', { routeName: '389', headsign: 'pyrmont' });
  expect(plannedAt(rare)[0]).toBe(at('15:00'));
  const bondi = await rows('F', { routeName: '333', headsign: 'Bondi' });
  expect(new Set(bondi.map(row => row.headsign))).toEqual(new Set(['Bondi']));
});

test('a headsign that has been reworded gives the whole route', async () => {
  const route = { routeName: '389', headsign: 'Pyrmont Point' };
  const [row] = await over(at('08:00')).rows('F', route);
  expect(row.headsign).toBe('Pyrmont');
});

test.each([
  ['the other direction', 'Penrith via Central', false],
  ['a reworded sign', 'Hornsby Station', true],
])(
  "at a station, a favourite's filter knows %s",
  async (_, headsign, isFound) => {
    const rows = await over(at('08:00')).rows('S', {
      routeName: 'T1',
      headsign,
    });
    expect(rows.length > 0).toBe(isFound);
  }
);

test('a sign that the route still shows elsewhere has not been reworded', async () => {
  const oneWay = await timetableOf(
    {
      trips: {
        out: { headsign: 'Beach', calls: 'A 08:00, B 08:10, C 08:20' },
        diverted: { headsign: 'City', calls: 'C 09:00, A 09:20' },
      },
    },
    'buses'
  );
  const { rows } = transitOver(oneWay, at('07:00'));
  expect(await rows('B', { routeName: 'R', headsign: 'City' })).toEqual([]);
});

test('a stop listed twice running is one row, at its departure', async () => {
  expect(await over(at('08:00')).board('Q')).toEqual(['08:16 scheduled']);
});

test("a mode's filter reaches past the others, and the stop's modes are given", async () => {
  const { data, meta } = await over(at('08:00')).transit.board('F', {
    mode: 'train',
  });
  expect(plannedAt(data).slice(0, 2)).toEqual([at('12:00'), at('12:00', 14)]);
  expect(meta.modes).toEqual(['train', 'bus']);
});

test.each([
  [
    'A',
    '2036-01-02',
    'The timetable ended on 31 Dec 2035, so later services are not known.',
  ],
  [
    'Unused',
    '2027-01-13',
    'No service uses this stop in the current timetable.',
  ],
])('the empty board of %s on %s says why', async (stopId, date, notice) => {
  const { data, meta } = await over(Date.parse(date)).transit.board(stopId);
  expect([data, meta.notices]).toEqual([[], [notice]]);
});
