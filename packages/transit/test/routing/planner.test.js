// Journeys on small timetables: changes, walks, days and what is left out.
import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { north, onlyWednesday, plannerFor } from './support';

const wednesday = feed => plannerFor({ ...onlyWednesday, ...feed });
const arriveBy = { timeMode: 'arrive' };

const tightChange = transfers =>
  wednesday({
    stops: { P1: { parent: 'S' }, P2: { parent: 'S' } },
    trips: {
      in: { route: 'X', calls: 'A 09:00, P2 09:13' },
      soon: { route: 'Y', calls: 'P1 09:14, B 09:30' },
      later: { route: 'Y', calls: 'P1 09:24, B 09:40' },
      other: { route: 'Z', calls: 'P1 09:34, B 09:50' },
    },
    transfers,
  });
const rule = fields => ({ from_stop_id: 'P2', to_stop_id: 'P1', ...fields });
const minimum = seconds => ({ transfer_type: 2, min_transfer_time: seconds });
const forbidden = { transfer_type: 3 };

test.each([
  ['60 s', [rule(minimum(60))], '09:30'],
  ['61 s', [rule(minimum(61))], '09:40'],
  [
    '15 minutes for the station',
    [{ from_stop_id: 'S', to_stop_id: 'S', ...minimum(900) }],
    '09:50',
  ],
  [
    'forbidden onto a route',
    [rule({ ...forbidden, to_route_id: 'Y' })],
    '09:50',
  ],
  [
    'forbidden onto a trip',
    [rule(minimum(60)), rule({ ...forbidden, to_trip_id: 'soon' })],
    '09:40',
  ],
  [
    'timed for one pair of trips only',
    [
      rule(forbidden),
      rule({ transfer_type: 1, from_trip_id: 'in', to_trip_id: 'later' }),
    ],
    '09:40',
  ],
])('honours a change listed as %s', async (_, transfers, arrival) => {
  const { sketches } = await tightChange(transfers);
  const journey = `09:00-${arrival} A>P2 P1>B`;
  expect(sketches('A', 'B', '08:55')).toEqual([journey]);
  expect(sketches('A', 'B', '10:00', arriveBy)).toEqual([journey]);
});

test('honours every rule at a stop that singles out hundreds of trips', async () => {
  const trips = { in: 'A 07:00, P2 07:30' };
  const transfers = [];
  for (let i = 0; i < 200; i++) {
    const time = `${8 + Math.floor(i / 60)}:${String(i % 60).padStart(2, '0')}`;
    trips[`out${i}`] = { route: 'Y', calls: `P1 ${time}, B ${time}:30` };
    if (i < 199) transfers.push(rule({ ...forbidden, to_trip_id: `out${i}` }));
  }
  const stops = { P1: { parent: 'S' }, P2: { parent: 'S' } };
  const { sketches } = await wednesday({ stops, trips, transfers });
  expect(sketches('A', 'B', '06:55')).toEqual(['07:00-11:19 A>P2 P1>B']);
});

test('refuses a feed that singles out over 1,000 trips at a stop', async () => {
  const ids = Array.from({ length: 1001 }, (_, i) => `t${i}`);
  const importing = wednesday({
    trips: Object.fromEntries(ids.map(id => [id, 'P2 08:00, P1 08:10'])),
    transfers: ids.map(id => rule({ ...forbidden, to_trip_id: id })),
  });
  await expect(importing).rejects.toThrow(/transfers.txt.*P1.*over 1000/);
});

test('does not mistake an arrival at 27:39 for one before 02:01', async () => {
  const { sketches } = await wednesday({ trips: { t: 'A 25:00, B 27:39' } });
  expect(sketches('A', 'B', '2027-01-14T02:01+11:00', arriveBy)).toEqual([]);
  expect(sketches('A', 'B', '2027-01-14T03:39+11:00', arriveBy)).toEqual([
    '01:00-03:39 A>B',
  ]);
});

test.each([
  ['Greenwich and Birchgrove', [-33.842, 151.1807], [-33.8464, 151.1864]],
  ['Huntleys Point and Chiswick', [-33.8422, 151.142], [-33.8454, 151.1418]],
  ['Newcastle and Stockton', [-32.9253, 151.7808], [-32.9199, 151.7825]],
])('never walks between %s', async (_, N, S) => {
  const { sketches } = await wednesday({
    stops: { N, S },
    trips: { a: 'A 08:00, N 08:10', b: 'S 08:40, B 08:50' },
  });
  const far = { maxWalk: 1500 };
  expect(sketches('A', 'B', '07:55', far)).toEqual([]);
  expect(sketches(N, 'B', '07:55', far)).toEqual([]);
  expect(sketches(N, S, '07:55', far)).toEqual([]);
});

test('walks along the shore at Sans Souci', async () => {
  const { sketches } = await wednesday({ trips: { t: 'A 08:00, B 08:10' } });
  const [park, corner] = [
    [-34.0036, 151.1347],
    [-34.0021, 151.1348],
  ];
  expect(sketches(park, corner, '08:00')).toEqual(['08:00-08:03 walk']);
});

test('limits each walk, and never joins two', async () => {
  const { sketches } = await wednesday({
    stops: { B: north(0), C: north(500), D: north(1000) },
    trips: {
      a: 'A 08:00, B 08:10',
      c: 'C 08:40, E 08:50',
      d: 'D 08:50, F 09:00',
    },
  });
  expect(sketches('A', 'E', '07:55')).toEqual(['08:00-08:50 A>B walk C>E']);
  expect(sketches('A', 'E', '07:55', { maxWalk: 400 })).toEqual([]);
  expect(sketches('A', 'F', '07:55')).toEqual([]);
});

test.each([
  ['no quicker', '08:30', ['08:00-08:30 A>B']],
  ['3 minutes quicker', '08:33', ['08:00-08:33 A>B']],
  ['4 minutes quicker', '08:34', ['08:00-08:30 A>C C>B', '08:00-08:34 A>B']],
  ['much quicker', '08:55', ['08:00-08:30 A>C C>B', '08:00-08:55 A>B']],
])('weighs a change that is %s', async (_, arrival, expected) => {
  const { sketches } = await wednesday({
    trips: {
      direct: `A 08:00, B ${arrival}`,
      first: 'A 08:00, C 08:10',
      second: 'C 08:15, B 08:30',
    },
  });
  expect(sketches('A', 'B', '07:55')).toEqual(expected);
});

test.each([
  'Near 08:00, Far 08:01, B 08:30',
  'Far 08:00, Near 08:01, B 08:30',
  'Near 08:00, Far 08:07, B 08:30',
])('boards at the nearer stop of %s', async calls => {
  const { plan } = await wednesday({
    stops: { Near: north(100), Far: north(-500) },
    trips: { calls },
  });
  for (const { journeys } of [
    plan(north(0), 'B', '07:40'),
    plan(north(0), 'B', '08:45', { timeMode: 'arrive' }),
  ]) {
    expect(journeys.map(({ legs }) => legs[1].fromStop.stopId)).toEqual([
      'Near',
    ]);
    expect(journeys[0].walkMetres).toBe(125);
  }
});

test('leaves out a journey that is beaten in the minutes shown', async () => {
  const { sketches } = await wednesday({
    trips: {
      first: 'A 08:00, B 08:20',
      quick: 'A 08:10:00, B 08:30',
      slow: 'A 08:10:30, B 08:40',
      early: 'A 08:25, B 08:50:00',
      late: 'A 08:30, B 08:50:30',
      last: 'A 08:40, B 09:00',
    },
  });
  const expected = [
    '08:00-08:20',
    '08:10-08:30',
    '08:30-08:50',
    '08:40-09:00',
  ].map(times => `${times} A>B`);
  expect(sketches('A', 'B', '07:55')).toEqual(expected);
  expect(sketches('A', 'B', '09:00', arriveBy)).toEqual(expected.reverse());
});

test('leaves out a long way round that arrives no sooner', async () => {
  const { sketches } = await wednesday({
    trips: {
      slow: 'A 05:00, B 08:30',
      first: 'A 08:00, C 08:10',
      second: 'C 08:15, B 08:30',
    },
  });
  expect(sketches('A', 'B', '04:55')).toEqual(['08:00-08:30 A>C C>B']);
});

test('takes the first service between two changes', async () => {
  const { plan } = await wednesday({
    trips: {
      a: 'A 08:00, B 08:10',
      early: 'B 08:15, C 08:20',
      late: 'B 08:45, C 08:50',
      c: 'C 09:00, D 09:10',
    },
  });
  const [{ legs }] = plan('A', 'D', '07:55').journeys;
  expect(legs[1].plannedDep).toBe('2027-01-12T21:15:00.000Z');
});

test('offers an unbeaten walk, and only the rides that are quicker', async () => {
  const { sketches } = await wednesday({
    stops: { A: north(0), B: north(600) },
    trips: { quick: 'A 08:05, B 08:07', slow: 'A 08:20, B 08:35' },
  });
  const quick = '08:05-08:07 A>B';
  expect(sketches('A', 'B', '07:56')).toEqual(['07:56-08:06 walk', quick]);
  expect(sketches('A', 'B', '07:57')).toEqual([quick]);
  expect(sketches('A', 'B', '08:15', arriveBy)).toEqual([quick]);
  expect(sketches('A', 'B', '08:00', arriveBy)).toEqual(['07:50-08:00 walk']);
});

test('finds the one coach of today and of tomorrow, or says none', async () => {
  const { plan } = await plannerFor({
    routes: { R: { type: 204 } },
    trips: { t: 'A 09:00, B 17:00' },
  });
  const departures = time =>
    plan('A', 'B', time).journeys.map(journey => journey.departAt);
  expect(departures('08:00')).toEqual([
    '2027-01-12T22:00:00.000Z',
    '2027-01-13T22:00:00.000Z',
  ]);
  expect(departures('09:01')).toEqual(['2027-01-13T22:00:00.000Z']);
  expect(plan('B', 'A', '08:00')).toMatchObject({
    journeys: [],
    notices: ['No journeys link these places on that day or the next.'],
  });
});

test('a distant nearest stop is named though water lies between', async () => {
  const { plan } = await wednesday({
    stops: { A: [-33.8569, 151.196], B: [-33.8005, 151.284] },
    trips: { t: 'A 09:00, B 09:30' },
  });
  const parramatta = [-33.8175, 151.0053];
  expect(plan(parramatta, 'B', '08:00').notices).toEqual([
    expect.stringContaining('The nearest is A,'),
  ]);
});

test('names the nearest stop, and a timetable that has ended', async () => {
  const { plan } = await wednesday({
    stops: { A: north(0) },
    trips: { t: 'A 09:00, B 09:30' },
  });
  expect(plan(north(960), 'B', '08:00').notices).toEqual([
    'No stop is within your 800 m walking limit of the start. The nearest is A, a 1.2 km walk away.',
  ]);
  expect(plan('A', 'B', '2027-01-20T08:00+11:00').notices[0]).toBe(
    'The test timetable ends on 13 Jan 2027, so its services are missing.'
  );
});

test("counts a timetable's days in its own time zone", async () => {
  const { plan } = await wednesday({
    timeZone: 'America/Los_Angeles',
    trips: { t: 'A 09:00, B 09:30' },
  });
  const noticeAt = time => plan('A', 'B', `2027-01-${time}-08:00`).notices[0];
  expect(noticeAt('12T23:00')).toContain('starts on 13 Jan 2027');
  expect(noticeAt('13T08:00')).toBeUndefined();
  expect(noticeAt('14T00:00')).toContain('ends on 13 Jan 2027');
});

test('cuts the shape at the stops used, and lists the calls between', async () => {
  const corners = [north(0), north(4000), [-33.85, 150.99], north(8000)];
  const rows = corners.map((corner, i) => `s,${corner},${i}`);
  const { plan } = await wednesday({
    stops: { A: north(0), B: north(2000), C: north(4000), D: north(8000) },
    trips: { t: { shape: 's', calls: 'A 08:00, B 08:05, C 08:10, D 08:20' } },
    files: {
      'shapes.txt': `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\n${rows.join('\n')}\n`,
    },
  });
  const [leg] = plan('B', 'D', '08:00').journeys[0].legs;
  expect(leg.stops.map(call => call.stopId)).toEqual(['C']);
  expect(leg.encodedShape).toBe(
    polyline.encode([north(2000), ...corners.slice(1)])
  );
});

test('offers a through service that leaves long after the first on its line', async () => {
  const { sketches } = await wednesday({
    trips: {
      first: { route: 'X', calls: 'A 08:00, B 08:10' },
      through: { route: 'X', calls: 'A 09:30, B 09:40', block: 'one' },
      onward: { route: 'Y', calls: 'B 09:40 noPickup, C 09:50', block: 'one' },
    },
  });
  const through = '09:30-09:50 A>B B>C';
  expect(sketches('A', 'C', '08:00')).toEqual([through]);
  expect(sketches('A', 'C', '11:30', arriveBy)).toEqual([through]);
});

test('leaves out a change that lets one leave a little later, and arrive much later', async () => {
  const { sketches } = await wednesday({
    trips: {
      direct: 'A 08:00, B 08:30',
      first: 'A 08:05, C 08:10',
      second: 'C 08:15, B 08:45',
    },
  });
  expect(sketches('A', 'B', '07:55')).toEqual(['08:00-08:30 A>B']);
});

test.each(['depart', 'arrive'])(
  'changes where no walk is needed, to %s',
  async timeMode => {
    const { sketches } = await wednesday({
      stops: { P: north(0), Q: north(300), R: north(9000), S: north(9300) },
      trips: {
        in: 'A 08:00, P 08:10, X 08:15, R 08:20',
        out: 'Q 08:20, X 08:25, S 08:30, B 08:40',
      },
    });
    const time = timeMode === 'depart' ? '07:55' : '08:45';
    expect(sketches('A', 'B', time, { timeMode })).toEqual([
      '08:00-08:40 A>X X>B',
    ]);
  }
);
