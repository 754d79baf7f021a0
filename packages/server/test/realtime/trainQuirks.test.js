// The habits of Sydney Trains' timetable and feed, each on a small feed.
import { beforeAll, describe, expect, test } from 'vitest';
import { timetableOf } from '../support/gtfs';
import { at, reading, transitOver } from '../support/liveNetwork';
import { successorOf } from '../timetable/support';

const OUT = 'noPickup noDropOff';
let timetable;

beforeAll(async () => {
  const platforms = ['17', '22', '23'].map(platform => [
    `C${platform}`,
    { parent: 'C', platform },
  ]);
  timetable = await timetableOf(
    {
      stops: Object.fromEntries(platforms),
      routes: { R: { type: 2 } },
      trips: {
        toSidings: {
          headsign: 'Empty Train',
          calls: `E 08:00 noDropOff >Katoomba, F 08:10, K 08:20 noPickup, X 08:25 ${OUT} >Empty Train, Y 08:30 ${OUT}`,
        },
        before: {
          block: 'b',
          headsign: 'Lidcombe',
          calls: 'Bank 08:05 noDropOff, Birr 08:12',
        },
        after: { block: 'b', calls: 'Reg 08:15/08:16, Lid 08:22 noPickup' },
        waits: 'W 07:52/08:04, V 08:10',
        circle: 'C17 08:21, T 08:24, M 08:35, C23 08:39, G 08:42, Z 08:50',
      },
    },
    'sydneytrains'
  );
});

const live = (clock, ...updates) =>
  transitOver(timetable, at(clock), { updates });
const made = (stopId, clock) => ({ stopId, departure: { time: at(clock) } });
const late = (stopId, delay) => ({ stopId, departure: { delay } });
const replaced = (tripId, ...stops) => ({
  tripId,
  relationship: 'replacement',
  stops,
});

describe('a train that runs on empty to the sidings', () => {
  test('is on the boards of its passenger stops, never signed as empty', async () => {
    const { rows } = live('07:55');
    const signs = await Promise.all(
      [...'EFKX'].map(async id => (await rows(id))[0]?.headsign)
    );
    expect(signs).toEqual(['Katoomba', 'K', undefined, undefined]);
  });

  test('can be extended in service, though not into the sidings', async () => {
    const update = replaced(
      'toSidings',
      made('E', '08:00'),
      made('K', '08:21'),
      made('X', '08:27'),
      made('Y', '08:33')
    );
    const { rows, board } = live('07:55', update);
    expect((await rows('K'))[0]).toMatchObject({
      headsign: 'X',
      cancelled: false,
    });
    expect(await board('X')).toEqual([]);
  });
});

describe('a block that changes trip between stations', () => {
  test('departs from the last station of its first trip, and meets the next', async () => {
    const { rows, transit } = live('08:06', {
      tripId: 'before',
      stops: [late('Birr', 120)],
    });
    const [row] = await rows('Birr');
    expect(row.headsign).toBe('Lidcombe');
    const { remainingStops } = (await transit.progress(row.tripId)).data;
    expect(
      remainingStops.map(call => `${call.stopId} ${reading(call)}`)
    ).toEqual(['Birr 08:12 +2 min', 'Reg 08:15 +2 min']);
    expect(successorOf(timetable, 'before')).toBe('after');
    expect(await live('08:06').board('Reg')).toEqual(['08:16 scheduled']);
  });

  test('still does when replaced, but not when cut short', async () => {
    const whole = replaced(
      'before',
      made('Bank', '08:06'),
      made('Birr', '08:13')
    );
    expect(await live('08:00', whole).board('Birr')).toEqual(['08:12 +1 min']);
    const short = {
      tripId: 'before',
      stops: [{ stopId: 'Birr', relationship: 'skipped' }],
    };
    expect(await live('08:00', short).board('Bank')).toEqual([
      '08:05 cancelled',
    ]);
  });
});

test.each([
  [{ arrival: { delay: 412 }, departure: { delay: 0 } }, 'on time'],
  [{ arrival: { time: at('07:53') } }, 'on time'],
  [{ arrival: { time: at('08:07') } }, '+3 min'],
])(
  'a train that waits at its first stop, given %j, leaves %s',
  async (events, label) => {
    const update = { tripId: 'waits', stops: [{ stopId: 'W', ...events }] };
    expect(await live('07:59', update).board('W')).toEqual([`08:04 ${label}`]);
  }
);

describe('a City Circle train, 44 minutes late', () => {
  const passed = [made('C17', '09:05'), made('T', '09:09'), made('M', '09:19')];

  test.each(['C23', 'C22'])(
    'has its second call at Central to come, at %s',
    async stopId => {
      const stops = [...passed, late(stopId, 2640), late('G', 2640)];
      const [row] = await live('09:20', { tripId: 'circle', stops }).rows('C');
      expect([reading(row), row.stopId]).toEqual(['08:39 +44 min', stopId]);
    }
  );

  test('is matched by platform when only one call is listed', async () => {
    const update = { tripId: 'circle', stops: [made('C17', '09:05')] };
    expect(await live('09:06', update).board('C')).toEqual(['08:39 +44 min']);
  });
});
