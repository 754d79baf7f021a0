// The rules of delays, staleness, stored rows and favourite buses.
import { describe, expect, test } from 'vitest';
import {
  asScheduled,
  boardingCallOf,
  cancelledBeforeNext,
  fitsVehicleBox,
  isPositionStale,
  nextDepartureOf,
  punctualityOf,
  punctualityOfDelay,
} from '../../src';

const at = clock => `2027-01-13T${clock}+11:00`;

const row = (tripId, planned, estimated, rest) => ({
  tripId,
  routeName: '333',
  headsign: 'North Bondi',
  plannedTime: at(planned),
  estimatedTime: estimated && at(estimated),
  cancelled: false,
  realtime: estimated !== null,
  ...rest,
});

describe('punctuality', () => {
  test.each([
    [null, 'scheduled', null, 'scheduled'],
    [0, 'onTime', 0, 'on time'],
    [59, 'onTime', 0, 'on time'],
    [-59, 'onTime', 0, 'on time'],
    [60, 'late', 1, '+1 min'],
    [359, 'late', 5, '+5 min'],
    [-150, 'early', -2, '2 min early'],
  ])('a delay of %s s is %s', (seconds, state, delayMinutes, label) => {
    expect(punctualityOfDelay(seconds)).toEqual({ state, delayMinutes, label });
  });

  test('is the estimate less the plan, whatever their offsets', () => {
    const call = row('a', '08:00:00', null, {
      estimatedTime: '2027-01-12T21:10:00Z',
    });
    expect(punctualityOf(call).label).toBe('+10 min');
  });

  test.each([
    ['08:11:00', '08:04:10', '7 min early'],
    ['08:00:50', '08:02:10', '+2 min'],
    ['08:00:50', '08:01:40', 'on time'],
  ])(
    'agrees with the clocks: %s expected at %s is %s',
    (planned, estimated, label) => {
      expect(punctualityOf(row('a', planned, estimated)).label).toBe(label);
    }
  );

  test('a cancellation outranks a delay', () => {
    const call = row('a', '08:00:00', '08:10:00', { cancelled: true });
    expect(punctualityOf(call).label).toBe('cancelled');
  });
});

test('a position is stale only once it is over 120 s old', () => {
  const vehicle = { timestamp: at('08:00:00') };
  expect(isPositionStale(vehicle, Date.parse(at('08:02:00')))).toBe(false);
  expect(isPositionStale(vehicle, Date.parse(at('08:02:01')))).toBe(true);
});

test('stored rows go back to their planned times and order', () => {
  const rows = asScheduled([
    row('prompt', '08:05:00', '08:05:00'),
    row('late', '08:00:00', '08:10:00'),
    row('gone', '08:20:00', null, { cancelled: true }),
  ]);
  expect(rows.map(one => [one.tripId, punctualityOf(one).label])).toEqual([
    ['late', 'scheduled'],
    ['prompt', 'scheduled'],
    ['gone', 'cancelled'],
  ]);
});

describe("a favourite bus's next trip", () => {
  const favourite = { routeName: '333', headsign: 'North Bondi' };
  const next = rows => nextDepartureOf(favourite, rows)?.tripId;

  test('is the first expected that runs on its route and headsign', () => {
    expect(
      next([
        row('other route', '08:00:00', null, { routeName: '380' }),
        row('other way', '08:01:00', null, { headsign: 'City' }),
        row('cancelled', '08:02:00', null, { cancelled: true }),
        row('late', '08:03:00', '08:20:00'),
        row('next', '08:10:00', null, { headsign: 'NORTH  BONDI' }),
      ])
    ).toBe('next');
  });

  test('may be cut short, and names the cancelled trips before it', () => {
    const rows = [
      row('cancelled', '08:02:00', null, { cancelled: true }),
      row('short', '08:05:00', null, {
        headsign: 'Paddington',
        plannedHeadsign: 'North Bondi',
      }),
      row('later', '08:09:00', null, { cancelled: true }),
    ];
    expect(next(rows)).toBe('short');
    expect(cancelledBeforeNext(favourite, rows)).toEqual([rows[0]]);
  });

  test('survives a reworded headsign where the route goes one way', () => {
    const reworded = row('new', '08:00:00', null, { headsign: 'Bondi Beach' });
    const inbound = row('in', '08:05:00', null, { headsign: 'City' });
    expect(next([reworded])).toBe('new');
    expect(next([reworded, inbound])).toBeUndefined();
  });
});

test('the map may cover Newcastle to Wollongong, but not the state', () => {
  const box = (south, west, north, east) => ({ south, west, north, east });
  expect(fitsVehicleBox(box(-34.6, 150.2, -32.8, 152))).toBe(true);
  expect(fitsVehicleBox(box(-37, 141, -28, 154))).toBe(false);
});

test('my stop is the one with my id and planned time, on any platform', () => {
  const call = (stopId, clock) => ({
    stopId,
    name: 'Boomerang St',
    plannedTime: at(clock),
  });
  const calls = [
    call('across', '08:04:00'),
    call('mine', '08:32:00'),
    call('mine', '09:00:00'),
  ];
  expect(boardingCallOf(call('mine', '08:32:00'), calls)).toBe(calls[1]);
  expect(boardingCallOf(call('old platform', '09:00:00'), calls)).toBe(
    calls[2]
  );
  expect(boardingCallOf(call('mine', '07:00:00'), calls)).toBeUndefined();
});
