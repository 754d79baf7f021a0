import { describe, expect, it } from 'vitest';
import {
  HOUR,
  dayOf,
  formatExactAge,
  formatClock,
  formatClockFrom,
  formatDistance,
  fromWallTime,
  nextClockChange,
  toWallTime,
} from '../src';

const at = Date.parse;

describe('Sydney wall time', () => {
  it('agrees with the time zone database from 2009 to 2040', () => {
    const reference = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Australia/Sydney',
      timeStyle: 'short',
    });
    const wrong = [];
    let change = at('2009-01-01T00:00Z');
    while ((change = nextClockChange(change)) < at('2041-01-01T00:00Z')) {
      for (const hours of [-2000, -170, -1, -0.01, 0, 1, 170, 2000]) {
        const instant = change + hours * HOUR;
        if (formatClock(instant) !== reference.format(instant)) {
          wrong.push(instant);
        }
      }
    }
    expect(wrong).toEqual([]);
  });

  it('puts a skipped time an hour later', () => {
    const day = dayOf({ year: 2027, month: 10, dayOfMonth: 3 });
    expect(fromWallTime({ day, minute: 150 })).toBe(
      at('2027-10-03T03:30+11:00')
    );
  });

  it('offers both instants of a repeated time', () => {
    const wall = toWallTime(at('2027-04-04T02:30+10:00'));
    expect(fromWallTime(wall)).toBe(at('2027-04-04T02:30+11:00'));
    expect(fromWallTime(wall, 'later')).toBe(at('2027-04-04T02:30+10:00'));
  });
});

describe('formats', () => {
  const now = at('2027-01-13T23:50+11:00');

  it.each([
    ['2027-01-13T23:55+11:00', '23:55'],
    ['2027-01-14T00:20+11:00', 'Thu 00:20'],
    ['2027-01-20T06:00+11:00', 'Wed 20 Jan 06:00'],
    ['2027-01-12T06:00+11:00', 'Tue 12 Jan 06:00'],
  ])('names the day of %s only where it is needed', (time, text) => {
    expect(formatClockFrom(at(time), now)).toBe(text);
  });

  it('never gives a negative age', () => {
    expect(formatExactAge(now + 900, now)).toBe('0 s ago');
  });

  it.each([
    [83, '85 m'],
    [998, '1.0 km'],
    [9960, '10 km'],
  ])('writes %d metres as %s', (metres, text) => {
    expect(formatDistance(metres)).toBe(text);
  });
});
