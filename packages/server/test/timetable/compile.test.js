// What a feed means: times, days, modes, blocks, transfers and TfNSW's quirks.
import { describe, expect, test } from 'vitest';
import { CAN_ALIGHT, CAN_BOARD } from '../../../transit/src/timetable/layout';
import { timetableOf } from '../support/gtfs';
import { callsOf, callsOfId, dayOn, successorOf, tripIdsOf } from './support';

const RIDE = 'A 08:00, B 08:10';

describe('times', () => {
  test.each([
    [
      'waits at a stop',
      'A 08:00, B 08:10/08:12, C 08:20',
      'A 08:00, B 08:10/08:12, C 08:20',
    ],
    ['a trip of two days', 'A 08:00, B 56:00', 'A 08:00, B 56:00'],
    ['hours past 24', 'A 23:50, B 27:39', 'A 23:50, B 27:39'],
    [
      'a clock that wraps at midnight',
      'A 23:50, B 00:05, C 00:15',
      'A 23:50, B 24:05, C 24:15',
    ],
    [
      'a call rounded to before the last',
      'A 08:00:30, B 08:00, C 08:05',
      'A 08:00:30, B 08:00:30, C 08:05',
    ],
  ])('reads %s', async (_, calls, expected) => {
    expect(callsOfId(await timetableOf({ trips: { t: calls } }), 't')).toBe(
      expected
    );
  });

  test('spreads untimed calls by distance', async () => {
    const timetable = await timetableOf({
      stops: { A: [-33.9, 151], B: [-33.91, 151], C: [-33.94, 151] },
      trips: { t: 'A 08:00, B, C 08:20' },
    });
    expect(callsOfId(timetable, 't')).toBe('A 08:00, B 08:05, C 08:20');
  });

  test('repeats a trip up to, but not at, the end of its period', async () => {
    const timetable = await timetableOf({
      trips: { t: 'A 00:00, B 00:07' },
      frequencies: [
        {
          trip_id: 't',
          start_time: '08:00:00',
          end_time: '08:30:00',
          headway_secs: 600,
        },
      ],
    });
    expect(
      timetable.tripsWithId('t').map(trip => callsOf(timetable, trip))
    ).toEqual(['A 08:00, B 08:07', 'A 08:10, B 08:17', 'A 08:20, B 08:27']);
  });

  test('stores a pace once, and orders trips by departure', async () => {
    const timetable = await timetableOf({
      trips: { late: 'A 09:00, B 09:10', early: RIDE },
    });
    expect([...timetable.data.timings]).toEqual([0, 0, 600, 600]);
    expect(timetable.patternCount).toBe(1);
    expect(timetable.tripGtfsId(0)).toBe('early');
  });
});

describe('days', () => {
  test('applies weekdays, limits and exceptions', async () => {
    const timetable = await timetableOf({
      services: {
        work: {
          days: '1111100',
          from: '20270109',
          to: '20270129',
          add: ['20270116'],
          remove: ['20270129', '20270126'],
        },
      },
      trips: { t: { service: 'work', calls: RIDE } },
    });
    const runs = date => timetable.runsOn(0, dayOn(`2027-01-${date}`));
    expect(['08', '11', '16', '17', '26', '28', '29'].filter(runs)).toEqual([
      '11',
      '16',
      '28',
    ]);
    expect(timetable.networks[0]).toMatchObject({
      firstDay: dayOn('2027-01-11'),
      lastDay: dayOn('2027-01-28'),
    });
  });

  test.each([
    ['Australia/Sydney', '2026-10-04', '2026-10-03T23:00:00+10:00'],
    ['Australia/Sydney', '2027-04-04', '2027-04-04T01:00:00+11:00'],
    ['America/Los_Angeles', '2027-01-13', '2027-01-13T00:00:00-08:00'],
  ])(
    'counts %s on %s from noon minus 12 hours',
    async (timeZone, date, start) => {
      const timetable = await timetableOf({ timeZone, trips: { t: RIDE } });
      expect(timetable.dayStart(timetable.networks[0], dayOn(date))).toBe(
        Date.parse(start)
      );
    }
  );
});

describe('routes', () => {
  test('maps route types to modes', async () => {
    const modes = {
      0: 'lightRail',
      1: 'metro',
      2: 'train',
      3: 'bus',
      4: 'ferry',
      100: 'regionalTrain',
      106: 'regionalTrain',
      109: 'train',
      204: 'coach',
      205: 'coach',
      401: 'metro',
      701: 'bus',
      714: 'bus',
      900: 'lightRail',
      1000: 'ferry',
    };
    const { routes } = await timetableOf({
      routes: Object.fromEntries(
        Object.keys(modes).map(type => [type, { type }])
      ),
      trips: { t: { route: '2', calls: RIDE } },
    });
    expect(
      Object.fromEntries(routes.map(({ gtfsId, mode }) => [gtfsId, mode]))
    ).toEqual(modes);
  });

  test('names a line by operator and sign, whatever its route id', async () => {
    const { routes } = await timetableOf({
      routes: {
        NSN_1a: {
          name: 'T1',
          agency: 'SydneyTrains',
          type: 2,
          colour: 'f99d1c',
        },
        WST_2c: { name: 'T1', agency: 'SydneyTrains', type: 2 },
        CTY_S1a: { name: 'STH', agency: 'NSWTrains', type: 2 },
        city: { name: '333', agency: '2509' },
        country: { name: '333', agency: '5079' },
        unsigned: { name: '', longName: 'Bondi, via Park' },
      },
      trips: { t: { route: 'city', calls: RIDE } },
    });
    expect(routes.map(route => route.lineId)).toEqual([
      'SydneyTrains:T1',
      'SydneyTrains:T1',
      'NSWTrains:STH',
      '2509:333',
      '5079:333',
      'TEST:Bondi-via-Park',
    ]);
    expect(routes[0].colour).toBe('#F99D1C');
    expect(routes[2].mode).toBe('regionalTrain');
  });

  test('hides school buses, empty trains, charters and private hires', async () => {
    const timetable = await timetableOf({
      routes: { school: { type: 712 }, RTTA_REV: { type: 2 } },
      trips: {
        '610J.1287.134.48.T.8.89916442': RIDE,
        '880.220626.31.2125': RIDE,
        school: { route: 'school', calls: RIDE },
        shunt: { route: 'RTTA_REV', calls: RIDE },
        empty: { headsign: 'Empty Train', calls: RIDE },
        charter: { headsign: 'Charter', calls: RIDE },
        '885A.1287.134.48.T.8.1': RIDE,
        'NH01.1287.134.48.T.8.2': RIDE,
        closed: 'A 08:00 noPickup noDropOff, B 08:10 noPickup noDropOff',
      },
    });
    expect(tripIdsOf(timetable)).toEqual([
      '610J.1287.134.48.T.8.89916442',
      '880.220626.31.2125',
    ]);
  });
});

test('keeps pickup rules, and headsigns that change on the way', async () => {
  const timetable = await timetableOf({
    stops: {
      D1: { parent: 'D', name: 'Delta, Platform 1' },
      D: { name: 'Delta' },
    },
    trips: {
      t: 'A 08:00 noDropOff >City, B 08:05 noPickup noDropOff, C 08:10, D1 08:15 noPickup',
    },
  });
  expect([...timetable.data.callFlags]).toEqual([
    CAN_BOARD,
    0,
    CAN_BOARD | CAN_ALIGHT,
    CAN_ALIGHT,
  ]);
  expect([timetable.headsign(0, 0), timetable.headsign(0, 2)]).toEqual([
    'City',
    'Delta',
  ]);
});

test.each([
  [{ name: 'Central Station Platform 16' }, '16'],
  [{ name: 'QVB, York St, Stand E' }, 'E'],
  [{ name: 'Circular Quay, Wharf 3, Side A' }, '3A'],
  [{ name: 'Central', platform: '1.0' }, '1'],
  [{ name: 'Rose Bay Wharf' }, null],
])('finds the platform of %j', async (stop, platform) => {
  const timetable = await timetableOf({
    stops: { A: stop },
    trips: { t: RIDE },
  });
  expect(timetable.stopPlatform(timetable.findStop('A'))).toBe(platform);
});

describe('staying aboard', () => {
  const block = (calls, service = 'daily') => ({ block: 'b', calls, service });

  test('follows a block within each service day', async () => {
    const timetable = await timetableOf({
      services: { week: { days: '1111100' }, sat: { days: '0000010' } },
      trips: {
        in: block(RIDE),
        week: block('B 08:12, C 08:20', 'week'),
        sat: block('B 08:11, D 08:30', 'sat'),
      },
    });
    expect(
      ['13', '16', '17'].map(date =>
        successorOf(timetable, 'in', `2027-01-${date}`)
      )
    ).toEqual(['week', 'sat', null]);
  });

  test.each([
    ['starts elsewhere', 'C 08:15, D 08:30'],
    ['waits an hour', 'B 09:10, C 09:20'],
    ['leaves before this arrives', 'B 08:05, C 08:20'],
  ])('stops where the next trip %s', async (_, calls) => {
    const timetable = await timetableOf({
      trips: { in: block(RIDE), out: block(calls) },
    });
    expect(successorOf(timetable, 'in')).toBeNull();
  });

  test('lets transfers.txt make or break the link', async () => {
    const timetable = await timetableOf({
      trips: {
        in: block(RIDE),
        out: block('B 08:12, C 08:20'),
        on: 'C 08:21, D 08:30',
      },
      transfers: [
        { from_trip_id: 'in', to_trip_id: 'out', transfer_type: 5 },
        { from_trip_id: 'out', to_trip_id: 'on', transfer_type: 4 },
      ],
    });
    expect(['in', 'out'].map(id => successorOf(timetable, id))).toEqual([
      null,
      'on',
    ]);
  });
});
