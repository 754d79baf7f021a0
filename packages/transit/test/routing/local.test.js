// Journeys that a local would take, and those that one would not.
import { expect, test } from 'vitest';
import { north, onlyWednesday, plannerFor } from './support';

const wednesday = feed => plannerFor({ ...onlyWednesday, ...feed });

test.each([
  ['10T3', 714, 'train'],
  ['1ABM', 700, 'train'],
  ['Rail bus', 714, 'train'],
  ['11M', 714, 'metro'],
  ['80L2', 714, 'lightRail'],
  ['610', 714, undefined],
  ['632M', 700, undefined],
])('bus %s of type %i also counts as %s', async (name, type, replaces) => {
  const { plan } = await wednesday({
    routes: { R: { name, type } },
    trips: { t: 'A 10:05, B 10:30' },
  });
  const legsBy = mode =>
    plan('A', 'B', '10:00', { modes: [mode] }).journeys[0]?.legs;
  expect(['train', 'metro', 'lightRail'].find(legsBy)).toBe(replaces);
  expect(legsBy('bus').map(leg => [leg.mode, leg.replaces])).toEqual([
    ['bus', replaces],
  ]);
});

const TRAIN = { type: 2 };
const FERRY = { type: 4 };
const arriveBy = { timeMode: 'arrive' };

test.each([
  ['consecutive platforms 10 m apart', '2', 10, 'S', '09:12'],
  ['consecutive platforms 20 m apart', '2', 20, 'S', '09:13'],
  ['a platform beneath another', '5', 5, 'S', '09:13'],
  ['a stand beside a platform', 'A', 5, 'S', '09:13'],
  ['two stops across a road', '2', 10, undefined, '09:13'],
])(
  'allows time to change between %s',
  async (_, platform, metres, parent, leaves) => {
    const { plan } = await wednesday({
      stops: {
        P: { at: north(0), parent: 'S', platform: '1' },
        Q: { at: north(metres), parent, platform },
      },
      trips: {
        in: 'A 09:00, P 09:10',
        soon: 'Q 09:12, B 09:30',
        almost: 'Q 09:12:59, B 09:31',
        later: 'Q 09:13, B 09:32',
      },
    });
    const [{ legs }] = plan('A', 'B', '08:55').journeys;
    expect(Date.parse(legs.at(-1).plannedDep)).toBe(
      Date.parse(`2027-01-13T${leaves}+11:00`)
    );
  }
);

/** The station is just over the limit from the hall, and the wharf within it. */
const harbour = trips =>
  wednesday({
    stops: { Quay: north(0), Wharf: north(100), Point: north(3000) },
    routes: { T: TRAIN, F: FERRY },
    trips: {
      out: { route: 'F', calls: 'Wharf 08:20, Point 08:30' },
      back: { route: 'F', calls: 'Point 08:40, Wharf 08:50' },
      ...trips,
    },
  });
const hall = north(680);
const OVER_LIMIT = [
  'These journeys include a walk of 850 m, which is over your 800 m walking limit.',
];

test('offers a walk over the limit, saying so, for a ride out and back', async () => {
  const { sketches, plan } = await harbour({
    there: { route: 'T', calls: 'A 08:00, Quay 08:10' },
    home: { route: 'T', calls: 'Quay 09:00, A 09:10' },
  });
  for (const [time, options] of [['07:55'], ['09:30', arriveBy]]) {
    expect(sketches('A', hall, time, options)).toEqual([
      '08:00-08:21 A>Quay walk',
    ]);
    expect(sketches(hall, 'A', time, options)).toEqual([
      '08:49-09:10 walk Quay>A',
    ]);
    expect(plan('A', hall, time, options).notices).toEqual(OVER_LIMIT);
  }
  expect(sketches('Quay', hall, '08:00')).toEqual(['08:00-08:11 walk']);
});

test('does not get off early for a ferry that is slower than walking', async () => {
  const { sketches, plan } = await wednesday({
    stops: {
      Before: north(-900),
      Pier: north(-1000),
      Quay: north(0),
      Wharf: north(100),
    },
    routes: { T: TRAIN, F: FERRY },
    trips: {
      there: { route: 'T', calls: 'A 08:00, Before 08:08, Quay 08:10' },
      out: { route: 'F', calls: 'Pier 08:20, Wharf 08:30' },
      back: { route: 'F', calls: 'Wharf 08:40, Pier 08:50' },
      home: { route: 'T', calls: 'Quay 09:00, Before 09:02, A 09:10' },
    },
  });
  expect(sketches('A', hall, '07:55')).toEqual(['08:00-08:21 A>Quay walk']);
  expect(sketches(hall, 'A', '07:55')).toEqual(['08:49-09:10 walk Quay>A']);
  expect(plan('A', hall, '07:55').notices).toEqual(OVER_LIMIT);
});

test('does not stay aboard around a loop to save a walk', async () => {
  const { sketches } = await harbour({
    out: { route: 'F', calls: 'Wharf 08:20, Point 08:30, Wharf 08:40' },
  });
  expect(sketches('Quay', hall, '08:00')).toEqual(['08:00-08:11 walk']);
});

test('keeps to the limit where that costs little', async () => {
  const { sketches, plan } = await harbour({
    there: { route: 'T', calls: 'A 08:00, Quay 08:10' },
    bus: 'A 08:05, Wharf 08:20',
  });
  expect(sketches('A', hall, '07:55')).toEqual(['08:05-08:30 A>Wharf walk']);
  expect(plan('A', hall, '07:55').notices).toEqual([]);
});

test.each([
  ['300 m is left out', 300, '08:45', ['08:00-08:45 A>Z']],
  [
    '500 m is offered',
    500,
    '08:45',
    ['08:00-08:35 A>P P>Q walk', '08:00-08:45 A>Z'],
  ],
  [
    '300 m that saves half an hour is offered',
    300,
    '09:05',
    ['08:00-08:35 A>P P>Q walk', '08:00-09:05 A>Z'],
  ],
])('a bus for %s', async (_, metres, arrival, expected) => {
  const { sketches } = await wednesday({
    stops: { P: north(-metres), Q: north(0), Z: north(600) },
    trips: {
      train: 'A 08:00, P 08:20',
      hop: 'P 08:24, Q 08:25',
      slow: `A 08:00, Z ${arrival}`,
    },
  });
  expect(sketches('A', 'Z', '07:55')).toEqual(expected);
});

test('looks past the sixth journey for one without its change', async () => {
  const direct = [10, 15, 20, 25, 30].map(m => [
    m,
    `A 07:${m}, B 07:${m + 20}`,
  ]);
  const { sketches } = await wednesday({
    trips: {
      ...Object.fromEntries(direct),
      first: 'A 08:00, C 08:10',
      second: 'C 08:15, B 08:30',
      through: 'A 08:00, B 08:32',
    },
  });
  expect(sketches('A', 'B', '07:00')[5]).toBe('08:00-08:32 A>B');
});

test.each([
  ['25 minutes', '09:15', [3]],
  ['an hour', '09:50', [4]],
])('weighs a fifth vehicle that saves %s', async (_, arrival, changes) => {
  const { plan } = await wednesday({
    stops: Object.fromEntries(
      [...'ABCDEZ'].map((id, i) => [id, north(i * 3000)])
    ),
    trips: {
      a: 'A 08:00, B 08:05',
      b: 'B 08:10, C 08:15',
      c: 'C 08:20, D 08:25',
      d: 'D 08:30, E 08:35',
      e: 'E 08:40, Z 08:50',
      slow: `D 08:30, Z ${arrival}`,
    },
  });
  expect(plan('A', 'Z', '07:55').journeys.map(j => j.changes)).toEqual(changes);
});

test('offers a booked train for the country, but not for a suburban hop', async () => {
  const { sketches } = await wednesday({
    routes: { XPT: { type: 106 }, T: TRAIN },
    trips: {
      booked: { route: 'XPT', calls: 'City 08:05, Suburb 08:15, Town 10:00' },
      local: { route: 'T', calls: 'City 08:02, Suburb 08:20' },
    },
  });
  expect(sketches('City', 'Suburb', '08:00')).toEqual([
    '08:02-08:20 City>Suburb',
  ]);
  expect(sketches('City', 'Town', '08:00')).toEqual(['08:05-10:00 City>Town']);
  expect(
    sketches('City', 'Suburb', '08:00', { modes: ['regionalTrain'] })
  ).toEqual(['08:05-08:15 City>Suburb']);
});

test.each([
  [
    { modes: ['ferry'] },
    'No ferry stop is within your 800 m walking limit of the start. The nearest is Wharf, a 2.5 km walk away.',
  ],
  [
    { modes: ['lightRail', 'metro'] },
    'The timetable has no services by light rail or metro.',
  ],
  [
    { modes: ['bus'] },
    'No journeys by bus alone on that day or the next. There are some by other modes.',
  ],
  [
    { maxWalk: 200 },
    'No journeys keep within your 200 m walking limit. There are some with a longer walk.',
  ],
])(
  'gives the true reason for an empty list with %j',
  async (options, notice) => {
    const { plan } = await wednesday({
      stops: { A: north(0), Quay: north(1700), Wharf: north(2000) },
      routes: { T: TRAIN, F: FERRY },
      trips: {
        train: { route: 'T', calls: 'A 08:00, Quay 08:05' },
        ferry: { route: 'F', calls: 'Wharf 08:20, B 08:50' },
        wrongWay: 'B 09:00, A 10:00',
      },
    });
    expect(plan('A', 'B', '07:55', options)).toMatchObject({
      journeys: [],
      notices: [notice],
    });
  }
);
