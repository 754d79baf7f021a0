// A late service stays on its boards when its prediction, or the feed, drops out.
import { beforeAll, describe, expect, test } from 'vitest';
import { timetableOf } from '../support/gtfs';
import { at, reading, transitOver } from '../support/liveNetwork';

// A - B - C - D run east, 900 m and 4 minutes apart.
const place = along => ({ lat: -33.9, lon: 151 + along * 0.01 });
const OUTAGE = Buffer.from('Service unavailable');
let timetable;

beforeAll(async () => {
  timetable = await timetableOf(
    {
      stops: Object.fromEntries(
        [...'ABCD'].map((id, i) => [id, Object.values(place(i))])
      ),
      trips: {
        bus: 'A 08:00, B 08:04, C 08:08, D 08:12',
        next: 'A 08:30, B 08:34, C 08:38, D 08:42',
        return: 'A 10:00, B 10:04, C 10:08, B 10:12, A 10:16',
      },
    },
    'buses'
  );
});

const tenLate = [{ tripId: 'bus', delay: 600 }];
const noData = [
  {
    tripId: 'bus',
    stops: [{ stopId: 'D', relationship: 'noData', departure: { delay: 0 } }],
  },
];
const busAt = (along, rest) => [{ tripId: 'bus', ...place(along), ...rest }];
const firstAt = async (live, stopId) => (await live.board(stopId))[0];

describe('when a prediction drops out', () => {
  test.each([
    ['as NO_DATA', noData],
    ['altogether', []],
  ])('%s, the delay is kept for three minutes', async (_, updates) => {
    const live = transitOver(timetable, at('08:10'), { updates: tenLate });
    expect(await firstAt(live, 'C')).toBe('08:08 +10 min');
    for (const clock of ['08:11', '08:13']) {
      live.replay(at(clock), { updates });
      expect(await firstAt(live, 'C')).toBe('08:08 +10 min');
    }
    live.replay(at('08:14'), { updates });
    expect(await firstAt(live, 'C')).toBe('08:38 scheduled');
  });

  test('a bus that was on time is scheduled again', async () => {
    const live = transitOver(timetable, at('08:01'), {
      updates: [{ tripId: 'bus', delay: 20 }],
    });
    expect(await firstAt(live, 'C')).toBe('08:08 on time');
    live.replay(at('08:02'), { updates: noData });
    expect(await firstAt(live, 'C')).toBe('08:08 scheduled');
  });
});

describe('a position', () => {
  test.each([
    ['no prediction', noData],
    ['trip updates failing', OUTAGE],
  ])('gives the delay with %s, on every screen', async (_, updates) => {
    const live = transitOver(timetable, at('08:16'), {
      updates,
      vehicles: busAt(1.5),
    });
    const { data, meta } = await live.transit.board('C');
    expect(reading(data[0])).toBe('08:08 +10 min');
    expect(meta).toMatchObject({
      source: 'live',
      liveUnavailable: updates === OUTAGE,
    });
    expect(await firstAt(live, 'B')).toBe('08:34 scheduled');
    const trip = (await live.transit.progress(data[0].tripId)).data;
    expect(trip.remainingStops.map(reading)).toEqual([
      '08:08 +10 min',
      '08:12 +10 min',
    ]);
    expect(trip.vehicle.delaySeconds).toBe(600);
  });

  test.each([
    ['scheduled', [], '08:08:20'],
    ['+2 min', [{ tripId: 'bus', delay: 120 }], '08:10:30'],
    [
      'on time',
      [{ tripId: 'bus', stops: [{ stopId: 'D', arrival: { delay: 0 } }] }],
      '08:08:20',
    ],
  ])(
    'keeps a bus that is %s until it arrives',
    async (label, updates, clock) => {
      const live = transitOver(timetable, at(clock), {
        updates,
        vehicles: busAt(1.9),
      });
      expect(await firstAt(live, 'C')).toBe(`08:08 ${label}`);
    }
  );

  test.each([
    ['stale', busAt(1.5, { timestamp: at('08:13') })],
    ['off the route', busAt(1.5, { lat: -33.91 })],
  ])('that is %s says nothing', async (_, vehicles) => {
    const live = transitOver(timetable, at('08:16'), { vehicles });
    expect(await firstAt(live, 'C')).toBe('08:38 scheduled');
  });

  test('on a road that is driven twice is read as the nearer pass', async () => {
    const vehicles = [{ tripId: 'return', ...place(1.5) }];
    const live = transitOver(timetable, at('10:12'), { vehicles });
    expect(await live.board('B')).toEqual(['10:12 +2 min']);
    expect(await live.board('C')).toEqual([]);
  });
});

test('cancellations outlast an outage, and predictions do not', async () => {
  const live = transitOver(timetable, at('07:50'), {
    updates: [
      { tripId: 'bus', relationship: 'cancelled' },
      {
        tripId: 'next',
        delay: 300,
        stops: [{ stopId: 'B', relationship: 'skipped' }],
      },
    ],
  });
  await live.board('A');
  live.replay(at('07:59'), { updates: OUTAGE });
  const { data, meta } = await live.transit.board('A');
  expect(data.slice(0, 2).map(reading)).toEqual([
    '08:00 cancelled',
    '08:30 scheduled',
  ]);
  expect(meta).toMatchObject({ source: 'scheduled', liveUnavailable: true });
  expect((await live.board('B'))[1]).toBe('08:34 cancelled');
  const [bus] = timetable.tripsWithId('bus');
  const day = Date.parse('2027-01-13') / 86_400_000;
  expect(
    live.liveFeeds.liveTimesAtHand(timetable).find(bus, day).cancelled
  ).toBe(true);
});
