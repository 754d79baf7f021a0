// What each kind of trip update does to boards and remaining stops.
import { beforeAll, describe, expect, test } from 'vitest';
import { timetableOf } from '../support/gtfs';
import { at, reading, transitOver } from '../support/liveNetwork';

const platform = (parent, number) => ({ parent, platform: number });
let timetable;

beforeAll(async () => {
  timetable = await timetableOf(
    {
      stops: {
        B1: platform('B', '1'),
        B2: platform('B', '2'),
        X: { name: 'Extra' },
      },
      routes: { R: { type: 2 } },
      trips: {
        day: {
          headsign: 'Down',
          calls:
            'A 08:00, B1 08:10/08:11, P 08:15 noPickup noDropOff, C 08:20, D 08:30',
        },
        night: 'N 24:40, O 25:30, Q 25:50',
        loop: 'L 08:00, M 08:10, L 08:20, M 08:30, Z 08:40',
        repeat: 'F 08:00, G 08:05',
      },
      frequencies: [
        {
          trip_id: 'repeat',
          start_time: '08:00:00',
          end_time: '08:30:00',
          headway_secs: 600,
        },
      ],
    },
    'sydneytrains'
  );
});

const live = (now, ...updates) => transitOver(timetable, now, { updates });
const late = (stopId, delay) => ({ stopId, departure: { delay } });
const timed = (stopId, clock) => ({ stopId, departure: { time: at(clock) } });

/** Every remaining stop of the first trip on a stop's board. */
async function stopsAfter(stopId, update, now = at('07:55')) {
  const { transit, rows } = live(now, { tripId: 'day', ...update });
  const [{ tripId }] = await rows(stopId);
  const { remainingStops } = (await transit.progress(tripId)).data;
  return remainingStops.map(stop => `${stop.stopId} ${reading(stop)}`);
}

describe('predictions', () => {
  test('a bare delay carries on to later stops, and not back', async () => {
    expect(await stopsAfter('A', { stops: [late('B1', 300)] })).toEqual([
      'A 08:00 scheduled',
      'B1 08:11 +5 min',
      'C 08:20 +5 min',
      'D 08:30 +5 min',
    ]);
  });

  test("the trip's own delay applies until a stop has one", async () => {
    expect(
      await stopsAfter('A', { delay: 120, stops: [late('C', 240)] })
    ).toEqual([
      'A 08:00 +2 min',
      'B1 08:11 +2 min',
      'C 08:20 +4 min',
      'D 08:30 +4 min',
    ]);
  });

  test('a time outranks a delay, and a sequence stands in for a stop id', async () => {
    const stops = [{ sequence: 4, departure: { delay: 0, time: at('08:27') } }];
    expect(await stopsAfter('A', { stops })).toContain('C 08:20 +7 min');
  });

  test('NO_DATA is scheduled, though it comes with a delay of zero', async () => {
    const stops = [late('A', 60), { ...late('B1', 0), relationship: 'noData' }];
    expect(await stopsAfter('A', { stops })).toEqual([
      'A 08:00 +1 min',
      'B1 08:11 scheduled',
      'C 08:20 scheduled',
      'D 08:30 scheduled',
    ]);
  });

  test('a trip listed with no stops is scheduled, not on time', async () => {
    expect(await stopsAfter('A', {})).toContain('A 08:00 scheduled');
  });

  test('estimates never run backwards', async () => {
    const stops = [late('B1', 900), late('C', 0)];
    expect(await stopsAfter('A', { stops })).toContain('C 08:20 +6 min');
  });

  test('a time from a clock that is ten hours out is ignored', async () => {
    const stops = [timed('A', '18:00')];
    expect(await stopsAfter('A', { startDate: '20270113', stops })).toContain(
      'A 08:00 scheduled'
    );
  });

  test('an early service is gone from the stop that it has passed', async () => {
    const update = { tripId: 'day', stops: [late('C', -360)] };
    expect(await live(at('08:08'), update).board('B')).toEqual([]);
  });

  test('a loop is updated on the visit that is due', async () => {
    const update = { tripId: 'loop', stops: [late('L', 120)] };
    expect(await live(at('07:59'), update).board('L')).toEqual([
      '08:00 +2 min',
      '08:20 +2 min',
    ]);
    expect(await live(at('08:15'), update).board('L')).toEqual([
      '08:20 +2 min',
    ]);
    expect(await live(at('08:11'), update).board('M')).toEqual([
      '08:30 +2 min',
    ]);
  });

  test('the start time picks among the repeats of a trip', async () => {
    const update = { tripId: 'repeat', startTime: '08:10:00', delay: 180 };
    expect(await live(at('07:55'), update).board('F')).toEqual([
      '08:00 scheduled',
      '08:10 +3 min',
      '08:20 scheduled',
    ]);
  });

  test('an extra vehicle under the same id does not displace the trip', async () => {
    const own = { tripId: 'day', delay: 60 };
    const extra = { tripId: 'day', delay: 600, relationship: 'added' };
    for (const updates of [
      [own, extra],
      [extra, own],
    ]) {
      const { board } = live(at('07:55'), ...updates);
      expect(await board('A')).toEqual(['08:00 +1 min']);
    }
  });
});

describe('changed stops', () => {
  test('a skipped stop is cancelled, and the delay carries past it', async () => {
    const stops = [late('A', 120), { stopId: 'B1', relationship: 'skipped' }];
    expect(await stopsAfter('A', { stops })).toEqual([
      'A 08:00 +2 min',
      'B1 08:11 cancelled',
      'C 08:20 +2 min',
      'D 08:30 +2 min',
    ]);
    const { board } = live(at('07:55'), { tripId: 'day', stops });
    expect(await board('B')).toEqual(['08:11 cancelled']);
  });

  const replacement = {
    relationship: 'replacement',
    stops: [timed('A', '08:00'), timed('B2', '08:14'), timed('X', '08:25')],
  };

  test('a replacement keeps planned times by station, and cancels the rest', async () => {
    expect(await stopsAfter('A', replacement)).toEqual([
      'A 08:00 on time',
      'B2 08:11 +3 min',
      'X 08:25 on time',
      'C 08:20 cancelled',
      'D 08:30 cancelled',
    ]);
  });

  test.each(['B', 'B1', 'B2'])(
    "a platform change is one row on %s's board",
    async stopId => {
      const { rows } = live(at('07:55'), { tripId: 'day', ...replacement });
      const today = (await rows(stopId)).filter(row => row.realtime);
      expect(today).toMatchObject([
        { stopId: 'B2', platform: '2', platformChanged: true },
      ]);
    }
  );

  test('a service cut short is cancelled at the stop where it now ends', async () => {
    const stops = replacement.stops.slice(0, 2);
    const update = { tripId: 'day', ...replacement, stops };
    expect(await live(at('07:55'), update).board('B')).toEqual([
      '08:11 cancelled',
    ]);
  });

  test('earlier rows say where a service now ends, and stay its favourite', async () => {
    const stops = ['C', 'D'].map(stopId => ({
      stopId,
      relationship: 'skipped',
    }));
    const { rows } = live(at('07:55'), { tripId: 'day', stops });
    const [today, tomorrow] = await rows('A', {
      routeName: 'R',
      headsign: 'Down',
    });
    expect(today).toMatchObject({
      headsign: 'B',
      plannedHeadsign: 'Down',
      cancelled: false,
    });
    expect(tomorrow.headsign).toBe('Down');
  });

  test.each(['A', 'B'])(
    'a deleted trip is not on the board of %s',
    async stopId => {
      const update = { tripId: 'day', relationship: 'deleted' };
      expect(await live(at('07:55'), update).board(stopId)).toEqual([]);
    }
  );

  test('a duplicated trip leaves the original alone', async () => {
    const copy = { tripId: 'day', relationship: 'duplicated', delay: 1800 };
    const { board } = live(at('07:55'), { tripId: 'day', delay: 60 }, copy);
    expect(await board('A')).toEqual(['08:00 +1 min']);
  });

  test('a station that was to be passed becomes a stop when listed', async () => {
    const stops = [
      timed('A', '08:00'),
      timed('P', '08:16'),
      timed('D', '08:31'),
    ];
    const update = { tripId: 'day', ...replacement, stops };
    expect(await live(at('07:55')).board('P')).toEqual([]);
    expect(await live(at('07:55'), update).board('P')).toEqual([
      '08:15 +1 min',
    ]);
  });

  const added = {
    tripId: 'N777.0.0.16.D.6.0',
    routeId: 'R',
    relationship: 'added',
    stops: [timed('B2', '08:40'), timed('D', '08:55')],
  };

  test('an added trip is on the board, signed like its route, and can be followed', async () => {
    const { transit, rows } = live(at('08:30'), added);
    const [row] = await rows('B');
    expect(row).toMatchObject({ headsign: 'Down', platform: '2' });
    const { remainingStops } = (await transit.progress(row.tripId)).data;
    expect(remainingStops.map(reading)).toEqual([
      '08:40 on time',
      '08:55 on time',
    ]);
  });

  test.each([
    ['non-revenue', { routeId: 'RTTA_REV' }],
    ['freight', { tripId: '1234.0.0.16.F.6.0' }],
    ['charter', { tripId: '885A.0.0.16.D.6.0' }],
  ])('an added %s train is not', async (_, change) => {
    const { board } = live(at('08:30'), { ...added, ...change });
    expect(await board('B')).toEqual([]);
  });
});

describe('service days', () => {
  const cancelled = { tripId: 'night', relationship: 'cancelled' };
  const nextTwo = async (now, update, stopId) =>
    (await live(now, update).rows(stopId)).slice(0, 2).map(reading);

  test.each([
    ['no date', {}],
    ['its service date', { startDate: '20270112', startTime: '24:40:00' }],
    ['its calendar date', { startDate: '20270113', startTime: '00:40:00' }],
  ])("yesterday's 24:40, given %s, leaves tonight's alone", async (_, date) => {
    expect(await nextTwo(at('00:30'), { ...cancelled, ...date }, 'N')).toEqual([
      '00:40 cancelled',
      '00:40 scheduled',
    ]);
  });

  test('a cancellation that lingers does not pass to the next run', async () => {
    const morning = { ...cancelled, tripId: 'day' };
    expect(await nextTwo(at('22:00'), morning, 'A')).toEqual([
      '08:00 scheduled',
      '08:00 scheduled',
    ]);
    expect((await live(at('05:00'), cancelled).rows('N'))[0].cancelled).toBe(
      false
    );
  });
});
