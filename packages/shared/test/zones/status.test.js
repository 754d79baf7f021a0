// A zone's status and the words for it.
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  describeNotice,
  describeStatus,
  describeZoneDay,
  holidayBanner,
  holidayOn,
  isAboutToClose,
  isLoadingZone,
  toWallTime,
  zoneStatus,
  zoneWeek,
} from '../../src';
import {
  at,
  maybeRemoved,
  maybeSigned,
  recorded,
  signedZone,
  usualHours,
  wednesday,
  zoneOf,
} from './zoneFixtures';

const goods = (zone, instant) => zoneStatus(zone, 'goodsVehicle', instant);
const usual = zoneOf([usualHours()]);

describe('faults that similar apps have had', () => {
  test("Friday's hours do not close Thursday night's morning", () => {
    const zone = signedZone('Loading Zone 10pm-4am Thu 9am-5pm Fri');
    expect(goods(zone, at('2027-01-15T02:00')).state).toBe('unknown');
  });

  test('spans that touch count as one', () => {
    const zone = signedZone('Loading Zone 7am-10am 10am-6pm');
    expect(goods(zone, wednesday('09:50')).leaveBy).toBe(wednesday('10:20'));
  });

  test('No Stopping beats loading', () => {
    const zone = signedZone('Loading Zone 7am-6pm | No Stopping 3pm-7pm');
    expect(goods(zone, wednesday('14:50')).leaveBy).toBe(wednesday('15:00'));
    expect(goods(zone, wednesday('15:30')).state).toBe('closed');
  });
});

describe('leave-by', () => {
  test('is rounded down to the minute', () => {
    expect(goods(usual, wednesday('09:00:59')).leaveBy).toBe(
      wednesday('09:30')
    );
  });

  test.each([
    ['Loading Zone 1 hour', '10:00', '09:15'],
    ['Loading Zone 10 mins', '09:10', '09:10'],
  ])('follows the sign "%s"', (sign, forGoods, forWagon) => {
    const leaveBy = vehicle =>
      zoneStatus(signedZone(sign), vehicle, wednesday('09:00')).leaveBy;
    expect(leaveBy('goodsVehicle')).toBe(wednesday(forGoods));
    expect(leaveBy('stationWagon')).toBe(wednesday(forWagon));
  });

  test('is about to close only when the hours cut the stay', () => {
    expect(isAboutToClose(goods(usual, wednesday('17:30')))).toBe(false);
    expect(isAboutToClose(goods(usual, wednesday('17:31')))).toBe(true);
  });
});

describe('clock changes', () => {
  test.each([
    ['Loading Zone', '2027-10-03T01:50+10:00', '2027-10-03T03:20+11:00'],
    [
      'Loading Zone 1am-2.30am',
      '2027-10-03T01:50+10:00',
      '2027-10-03T03:00+11:00',
    ],
    ['Loading Zone', '2027-04-04T02:50+11:00', '2027-04-04T02:20+10:00'],
    [
      'Loading Zone 1am-3am',
      '2027-04-04T02:50+11:00',
      '2027-04-04T02:20+10:00',
    ],
    [
      'Loading Zone 2.30am-6am',
      '2027-04-04T02:50+11:00',
      '2027-04-04T02:00+10:00',
    ],
  ])('"%s" from %s ends at %s', (sign, start, end) => {
    expect(goods(signedZone(sign), at(start)).leaveBy).toBe(at(end));
  });

  test('the next opening is by the wall clock, after Labour Day', () => {
    expect(goods(usual, at('2027-10-02T11:00+10:00')).nextOpenAt).toBe(
      at('2027-10-05T06:00')
    );
  });
});

describe('a phone in another time zone', () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each(['Europe/London', 'America/Los_Angeles'])(
    '%s reads Sydney time',
    timeZone => {
      vi.stubEnv('TZ', timeZone);
      const now = wednesday('09:00');
      expect(new Date(now).getDate()).toBe(12);
      expect(
        describeStatus(goods(zoneOf([usualHours()]), now), now).headline
      ).toBe('Load now · leave by 09:30');
    }
  );
});

describe('public holidays', () => {
  const australiaDay = at('2027-01-26T09:00');

  test.each([
    ['Loading Zone 6am-6pm', 'open'],
    ['Loading Zone 6am-6pm Mon-Sun', 'closed'],
    ['Loading Zone 6am-6pm Sun & Public Holidays', 'open'],
    ['Loading Zone 6am-6pm | No Stopping 8am-10am Mon-Fri', 'open'],
  ])('"%s" is %s', (sign, state) => {
    expect(goods(signedZone(sign), australiaDay).state).toBe(state);
  });

  test.each([
    ['24 H', '24 H', 'open'],
    ['24 H', '06:00–10:00 Sat', 'closed'],
    [null, '06:00–10:00 Sat', 'unknown'],
    ['06:00–18:00 Mon–Fri', null, 'closed'],
  ])('recorded as %s and %s is %s', (weekday, weekend, state) => {
    expect(
      goods(zoneOf([recorded(weekday, weekend)]), australiaDay).state
    ).toBe(state);
  });

  test.each([
    ['2030-01-26', undefined],
    ['2030-01-28', 'Australia Day'],
    ['2033-12-27', 'Christmas Day (additional day)'],
    ['2034-01-02', "New Year's Day (additional day)"],
    ['2038-04-23', 'Good Friday'],
    ['2049-04-18', 'Easter Sunday'],
    ['2027-08-02', undefined],
  ])('%s is %s', (date, name) => {
    expect(holidayOn(toWallTime(at(`${date}T12:00`)).day)?.name).toBe(name);
  });

  test("Anzac Day's Monday is in doubt after the trial", () => {
    const monday = at('2032-04-26T09:00+10:00');
    expect(goods(usual, at('2027-04-26T09:00+10:00')).state).toBe('closed');
    expect(goods(usual, monday)).toMatchObject({
      state: 'unknown',
      reason: 'maybeHoliday',
    });
    expect(goods(signedZone('Loading Zone'), monday).state).toBe('open');
    expect(holidayBanner(toWallTime(monday).day)).toContain(
      'may be a public holiday'
    );
  });
});

describe('what the driver reads', () => {
  const withSign = sign => zoneOf([usualHours(), maybeSigned(sign)]);
  const banned = 'Loading Zone 6am-6pm | No Stopping 3pm-8pm Mon-Fri';
  const CLOSED = 'Not a loading zone now';

  test.each([
    [usual, '13T10:12', 'Load now · leave by 10:42', 'Up to 30 min'],
    [usual, '13T17:55', 'Load now · leave by 18:00', 'Closes in 5 min'],
    [
      signedZone(banned),
      '13T14:55',
      'Load now · leave by 15:00',
      'Closes in 5 min, then No Stopping',
    ],
    [
      withSign(banned),
      '13T14:55',
      'Load now · leave by 15:00',
      'Closes in 5 min, then possibly No Stopping',
    ],
    [usual, '16T11:00', CLOSED, 'Loading from Mon 06:00'],
    [
      usual,
      '26T09:00',
      CLOSED,
      "Public holiday: loading hours don't apply. Loading from Wed 06:00",
    ],
    [withSign(banned), '13T16:00', 'Check the sign', 'May now be No Stopping'],
    [
      withSign('Loading Zone 6am-8pm'),
      '13T19:00',
      'Check the sign',
      'Hours may have changed',
    ],
    [
      zoneOf([usualHours(), maybeRemoved()]),
      '13T09:00',
      'Check the sign',
      'Probably removed',
    ],
    [
      zoneOf([recorded(null, null)]),
      '13T09:00',
      'Check the sign',
      'Hours unrecorded',
    ],
  ])('case %#', (zone, time, headline, detail) => {
    const now = at(`2027-01-${time}`);
    expect(describeStatus(goods(zone, now), now)).toMatchObject({
      headline,
      detail,
    });
  });

  test('a picked time is not called now', () => {
    const picked = at('2027-01-14T09:00');
    expect(
      describeStatus(goods(usual, picked), picked, wednesday('20:00')).headline
    ).toBe('Load at Thu 09:00 · leave by 09:30');
  });

  test('a passenger vehicle is refused, with no time to wait for', () => {
    const status = clock =>
      zoneStatus(usual, 'passengerVehicle', wednesday(clock));
    expect(describeStatus(status('09:00'), wednesday('09:00')).headline).toBe(
      'Goods vehicles only'
    );
    expect(status('19:00')).toMatchObject({
      state: 'closed',
      nextOpenAt: null,
    });
  });

  test.each([
    ['2021-08-19', '19 Aug 2021'],
    ['2021-08', 'Aug 2021'],
    ['2021', '2021'],
    [null, 'undated'],
  ])('a notice of %s is as exact as its date', (date, words) => {
    expect(describeNotice({ date })).toBe(
      `Signs on this stretch changed (${words})`
    );
  });

  test('the week shows the holiday and the doubtful hours', () => {
    const zone = withSign('Loading Zone 6am-8pm Mon-Fri 6-10am Sat');
    const week = zoneWeek(
      zone,
      'goodsVehicle',
      toWallTime(at('2027-01-23T12:00')).day
    );
    const weekday = '06:00–18:00, 18:00–20:00 check the sign';
    expect(week.map(describeZoneDay)).toEqual([
      '06:00–10:00',
      'No loading',
      weekday,
      'No loading',
      weekday,
      weekday,
      weekday,
    ]);
    expect(week[3].holiday.name).toBe('Australia Day');
  });
});

test('a stored zone is refused if damaged', () => {
  expect(isLoadingZone(JSON.parse(JSON.stringify(usual)))).toBe(true);
  const damaged = [
    null,
    7,
    {},
    { ...usual, readings: [] },
    { ...usual, polygon: [[1]] },
    zoneOf([{ ...usualHours(), panels: [{ kind: 'loading' }] }]),
  ];
  expect(damaged.filter(isLoadingZone)).toEqual([]);
});
