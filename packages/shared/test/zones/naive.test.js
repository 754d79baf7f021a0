// Status on random signs, against an evaluator that tries every minute and
// shares no code with it: its clock is Intl's and its holidays are a list.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { VEHICLES, zoneStatus } from '../../src';
import { maybeSigned, zoneOf } from './zoneFixtures';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'PH'];
const HOLIDAYS = new Set(
  ['01-26', '03-26', '03-27', '03-28', '03-29', '10-04'].map(
    date => Date.parse(`2027-${date}`) / DAY
  )
);
/** Around Australia Day, Easter and both clock changes. */
const STARTS = ['01-24T13', '03-24T13', '04-03T13', '10-02T13'].map(hour =>
  Date.parse(`2027-${hour}:00Z`)
);

const offsetName = new Intl.DateTimeFormat('en', {
  timeZone: 'Australia/Sydney',
  timeZoneName: 'shortOffset',
});
const offsets = new Map();

function wallClock(instant) {
  const hour = Math.floor(instant / (60 * MINUTE));
  if (!offsets.has(hour))
    offsets.set(
      hour,
      Number(offsetName.format(instant).slice(-2)) * 60 * MINUTE
    );
  const wall = instant + offsets.get(hour);
  return { day: Math.floor(wall / DAY), minute: (wall % DAY) / MINUTE };
}

function covers(panels, day) {
  const name = HOLIDAYS.has(day) ? 'PH' : DAY_NAMES[(day + 4) % 7];
  return panels.some(({ days }) => days.length === 0 || days.includes(name));
}

/** 1 for yes, 0 for no, and a half for a morning that only one day claims. */
function claim(panels, { day, minute }) {
  const claims = panels.map(({ from, to }) => {
    const alike = panels.filter(
      other => other.from === from && other.to === to
    );
    if (from > to && minute < to)
      return (covers(alike, day) + covers(alike, day - 1)) / 2;
    return Number(
      minute >= from && (from > to || minute < to) && covers(alike, day)
    );
  });
  return Math.max(0, ...claims);
}

function naiveState(signs, instant) {
  const wall = wallClock(instant);
  const claims = signs.map(({ loading, bans }) =>
    claim(bans, wall) > 0 ? 0 : claim(loading, wall)
  );
  if (claims.every(value => value === 1)) return 'open';
  return claims.every(value => value === 0) ? 'closed' : 'unknown';
}

function naiveStatus(signs, vehicle, instant) {
  const start = instant - (instant % MINUTE);
  const state = naiveState(signs, start);
  const status = { state, leaveBy: null, nextOpenAt: null };
  if (vehicle === 'passengerVehicle')
    return { ...status, state: state === 'closed' ? state : 'notPermitted' };
  let time = start;
  if (state === 'open') {
    const limit = start + (vehicle === 'stationWagon' ? 15 : 30) * MINUTE;
    while (time < limit && naiveState(signs, time) === 'open') time += MINUTE;
    return { ...status, leaveBy: time };
  }
  for (; time <= start + 8 * DAY; time += MINUTE)
    if (naiveState(signs, time) === 'open')
      return { ...status, nextOpenAt: time };
  return status;
}

const clock = minute =>
  `${Math.floor(minute / 60) % 12 || 12}.${String(minute % 60).padStart(2, '0')}${minute % 1440 < 720 ? 'am' : 'pm'}`;
const worded =
  heading =>
  ({ from, to, days }) =>
    `${heading} ${clock(from)}-${clock(to)} ${days.join(', ')}`;
const wordingOf = ({ loading, bans, parking }) =>
  [
    ...bans.map(worded('No Stopping')),
    ...loading.map(worded('Loading Zone')),
    ...parking.map(worded('2P')),
  ].join(' | ');

const panel = fc
  .record({
    from: fc.constantFrom(0, 130, 150, 360, 600, 900, 1200, 1320),
    to: fc.constantFrom(140, 170, 360, 600, 1080, 1440),
    days: fc.oneof(
      fc.constant([]),
      fc.subarray(DAY_NAMES),
      fc.subarray(DAY_NAMES, { minLength: 5 })
    ),
  })
  .filter(({ from, to }) => from < to || (from > 720 && to < 720));
const sign = fc.record({
  loading: fc.array(panel, { minLength: 1, maxLength: 4 }),
  bans: fc.array(panel, { maxLength: 1 }),
  parking: fc.array(panel, { maxLength: 1 }),
});
const instant = fc
  .tuple(
    fc.constantFrom(...STARTS),
    fc.oneof(fc.nat(4 * 60), fc.nat(6 * 1440)),
    fc.nat(MINUTE - 1)
  )
  .map(([start, minutes, rest]) => start + minutes * MINUTE + rest);

test('status agrees with trying every minute', { timeout: 60_000 }, () => {
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.array(sign, { minLength: 1, maxLength: 2 }),
      fc.constantFrom(...VEHICLES),
      instant,
      (signs, vehicle, now) => {
        const zone = zoneOf(signs.map(wordingOf).map(maybeSigned));
        const expected = naiveStatus(signs, vehicle, now);
        expect(zoneStatus(zone, vehicle, now)).toMatchObject(expected);
        seen.add(expected.state);
      }
    ),
    { seed: 2027, numRuns: 1500 }
  );
  expect(seen.size).toBe(4);
});
