// A stop: its end, what the driver is told during it, and the record that it leaves.
import { describe, expect, test } from 'vitest';
import {
  DAY,
  HOUR,
  MINUTE,
  beginStop,
  defaultStopEnd,
  isForgotten,
  isZoneStop,
  keptStops,
  recordOf,
  reviewStop,
  stopEndAtClock,
  stopEndProblem,
  stopStanding,
  stopWarnings,
  stopsCsv,
  withChosenEnd,
  zoneAnswer,
  zoneStatus,
} from '../../src';
import {
  at,
  maybeRemoved,
  maybeSigned,
  signedZone,
  usualHours,
  wednesday,
  zoneOf,
} from './zoneFixtures';

const VAN = 'goodsVehicle';
const SIGN =
  'No Stopping 3pm-8pm Mon-Fri | Loading Zone Ticket 6am-3pm Mon-Fri | 4P Ticket 8pm-11pm Mon-Fri | Taxi Zone All Other Times';
const usual = zoneOf([usualHours()]);
const doubtful = zoneOf([usualHours(), maybeRemoved()]);
const towAway = signedZone(SIGN);
const maybeTowAway = zoneOf([usualHours(), maybeSigned(SIGN)]);

const stopIn = (zone, clock) => beginStop(zone, VAN, wednesday(clock));
const until = (stop, clock) =>
  withChosenEnd(stop, wednesday(clock), stop.startedAt);
function standing(stop, clock, lead = 5) {
  const { level, caution } = stopStanding(stop, wednesday(clock), lead);
  return [level, caution?.text];
}

describe('the end', () => {
  test.each([
    [usual, VAN, '17:50', '18:00'],
    [usual, 'stationWagon', '19:00', '19:15'],
    [usual, 'passengerVehicle', '09:00', '09:02'],
    [doubtful, VAN, '09:00', '09:30'],
    [doubtful, VAN, '17:50', '18:00'],
    [towAway, VAN, '15:00', '15:02'],
    [maybeTowAway, VAN, '15:00', '15:02'],
    [towAway, VAN, '22:50', '23:00'],
  ])('has a default (%#)', (zone, vehicle, start, end) => {
    expect(defaultStopEnd(zone, vehicle, wednesday(start))).toBe(
      wednesday(end)
    );
  });

  test('once edited, is the next time that the clock reads so', () => {
    expect(stopEndAtClock(20, wednesday('23:50'))).toBe(at('2027-01-14T00:20'));
    expect(stopEndAtClock(140, at('2027-04-04T02:50'))).toBe(
      at('2027-04-04T02:20+10:00')
    );
  });

  test('is refused if it has passed or is far off', () => {
    const now = wednesday('09:00');
    expect(stopEndProblem(wednesday('09:01'), now)).toBeNull();
    for (const end of [now, stopEndAtClock(535, now), NaN])
      expect(stopEndProblem(end, now)).toBe(
        'Choose a time in the next 12 hours'
      );
  });

  test("follows a change of vehicle or sign, unless it is the driver's own", () => {
    const stop = stopIn(usual, '14:40');
    const review = (of, zone, vehicle) =>
      reviewStop(of, zone, vehicle, wednesday('14:41'));
    expect(review(stop, usual, VAN)).toBe(stop);
    expect(review(stop, usual, 'stationWagon').endsAt).toBe(wednesday('14:55'));
    expect(review(stop, towAway, VAN).endsAt).toBe(wednesday('15:00'));

    const chosen = review(until(stop, '15:05'), usual, 'stationWagon');
    expect(chosen.endsAt).toBe(wednesday('15:05'));
    expect(standing(chosen, '14:41')).toEqual([
      'doubtful',
      'Your stay limit is up at 14:55',
    ]);
  });
});

describe('a known ban', () => {
  test.each([
    [towAway, '09:00', undefined],
    [towAway, '14:20', 'No Stopping from 15:00'],
    [towAway, '14:30', 'No Stopping from 15:00'],
    [towAway, '15:00', 'No Stopping until 20:00'],
    [towAway, '21:00', '4P Ticket until 23:00'],
    [towAway, '23:30', 'Taxi Zone until Thu 06:00'],
    [maybeTowAway, '14:30', 'Possibly No Stopping from 15:00'],
    [usual, '17:50', undefined],
  ])("is named in the zone's answer (%#)", (zone, clock, text) => {
    const now = wednesday(clock);
    expect(zoneAnswer(zone, zoneStatus(zone, VAN, now), now).kerb?.text).toBe(
      text
    );
  });

  test('is named during the stop, and at its end', () => {
    const stop = stopIn(towAway, '14:30');
    expect(standing(stop, '14:31')).toEqual([
      'clear',
      'No Stopping from 15:00',
    ]);
    expect(standing(stop, '15:01')).toEqual([
      'over',
      'No Stopping until 20:00',
    ]);
    expect(stopWarnings(stop, 5).map(({ body }) => body)).toEqual([
      'No Stopping from 15:00. Your stop on Pitt Street is nearly up.',
      'No Stopping until 20:00. Your stop on Pitt Street ended at 15:00.',
    ]);
  });

  test('has a warning of its own when the driver sets an end beyond it', () => {
    const stop = until(stopIn(towAway, '14:50'), '15:15');
    expect(standing(stop, '14:50')).toEqual([
      'banned',
      'No Stopping from 15:00',
    ]);
    expect(stopWarnings(stop, 5).map(({ at, title }) => [at, title])).toEqual([
      [wednesday('14:55'), 'No Stopping from 15:00'],
      [wednesday('15:10'), 'Leave by 15:15'],
      [wednesday('15:15'), 'Time to leave'],
    ]);
  });

  test('no timer is green unless every minute to its end is open', () => {
    const isOpen = (zone, instant) =>
      zoneStatus(zone, VAN, instant).state === 'open';
    let greens = 0;
    for (const zone of [usual, doubtful, towAway, maybeTowAway])
      for (let step = 0; step < 24 * 3; step++)
        for (const minutes of [10, 25, 45]) {
          const start = wednesday('00:00') + step * 20 * MINUTE;
          const end = start + minutes * MINUTE;
          const stop = withChosenEnd(beginStop(zone, VAN, start), end, start);
          const isLawful =
            minutes <= 30 &&
            Array.from({ length: minutes }).every((_, minute) =>
              isOpen(zone, start + minute * MINUTE)
            );
          const isGreen = stopStanding(stop, start, 5).level === 'clear';
          expect(isGreen).toBe(isLawful);
          greens += Number(isGreen);
        }
    expect(greens).toBeGreaterThan(100);
  });
});

test('the warning comes its lead before the end, or at once', () => {
  const warnedAt = (clock, lead) =>
    stopWarnings(stopIn(usual, clock), lead)[0].at;
  expect(warnedAt('09:00', 5)).toBe(wednesday('09:25'));
  expect(warnedAt('09:00', 15)).toBe(wednesday('09:15'));
  expect(warnedAt('17:57', 5)).toBe(wednesday('17:57'));
  expect(standing(stopIn(usual, '09:00'), '09:20', 10)[0]).toBe('endingSoon');
});

test('a stop two hours over was forgotten', () => {
  const stop = stopIn(usual, '09:00');
  expect(isForgotten(stop, wednesday('11:29'))).toBe(false);
  expect(isForgotten(stop, wednesday('11:30'))).toBe(true);
});

describe('the record', () => {
  const docket = '=HYPERLINK("x"), Level 3\nmailroom';
  const stop = beginStop(usual, VAN, wednesday('09:00'), { docket });

  test('a stop reads back from storage', () => {
    expect(
      isZoneStop(JSON.parse(JSON.stringify(stopIn(towAway, '14:50'))))
    ).toBe(true);
  });

  test("is shared as CSV in which a driver's text stays text", () => {
    expect(
      stopsCsv([recordOf(stop, wednesday('09:12'))]).split('\r\n')
    ).toEqual([
      'arrived,left,zone_id,street,kerb,docket,vehicle,hours_shown,answer_shown',
      `2027-01-13 09:00,2027-01-13 09:12,zone-0,Pitt Street,East side · King St and Market St,"'=HYPERLINK(""x""), Level 3\nmailroom",Goods vehicle,"06:00–18:00 Mon–Fri, 06:00–10:00 Sat",Load now · leave by 09:30. Up to 30 min`,
      '',
    ]);
  });

  test('keeps a stop for 90 days', () => {
    const stops = [recordOf(stop, null)];
    expect(keptStops(stops, stop.startedAt + 90 * DAY - HOUR)).toBe(stops);
    expect(keptStops(stops, stop.startedAt + 90 * DAY)).toEqual([]);
  });
});
