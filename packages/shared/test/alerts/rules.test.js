// Quiet hours, following, and how alerts are ordered and worded.
import { describe, expect, test } from 'vitest';
import {
  MAX_FOLLOWED_LINES,
  alertsOnLines,
  currentAlerts,
  announcementOf,
  formatAlertPeriod,
  isQuietTime,
  toggleFollowedLine,
} from '../../src';

const NOW = Date.parse('2027-01-13T09:00:00+11:00');
const alert = (id, severity, from, to = null) => ({
  id,
  severity,
  activeFrom: `${from}:00+11:00`,
  activeTo: to && `${to}:00+11:00`,
});

describe('quiet hours', () => {
  test.each([
    ['22:00', '07:00', '2027-01-13T21:59:59+11:00', false],
    ['22:00', '07:00', '2027-01-13T22:00:00+11:00', true],
    ['22:00', '07:00', '2027-01-14T00:00:00+11:00', true],
    ['22:00', '07:00', '2027-01-14T06:59:59+11:00', true],
    ['22:00', '07:00', '2027-01-14T07:00:00+11:00', false],
    ['22:00', '07:00', '2027-07-14T06:30:00+10:00', true],
    ['09:00', '17:00', '2027-01-13T12:00:00+11:00', true],
    ['09:00', '17:00', '2027-01-13T23:00:00+11:00', false],
    ['02:00', '03:00', '2027-04-04T02:30:00+11:00', true],
    ['02:00', '03:00', '2027-04-04T02:30:00+10:00', true],
    ['09:00', '09:00', '2027-01-13T09:00:00+11:00', false],
    [null, '17:00', '2027-01-13T12:00:00+11:00', false],
  ])('%s to %s at %s: %s', (quietStart, quietEnd, time, quiet) => {
    expect(isQuietTime({ quietStart, quietEnd }, Date.parse(time))).toBe(quiet);
  });
});

describe('following', () => {
  test("one operator's 333 is not another's", () => {
    const alerts = [{ lines: ['a:333', 'a:380'] }, { lines: ['b:333'] }];
    expect(alertsOnLines(alerts, ['a:333'])).toEqual([alerts[0]]);
    expect(alertsOnLines(alerts, [])).toEqual([]);
  });

  test('the cap refuses another line but lets one go', () => {
    const line = number => ({ lineId: `a:${number}`, name: `${number}` });
    const full = Array.from({ length: MAX_FOLLOWED_LINES }, (_, i) => line(i));
    expect(toggleFollowedLine(full.slice(0, -1), full.at(-1))).toEqual(full);
    expect(toggleFollowedLine(full, line(999))).toBeNull();
    expect(toggleFollowedLine(full, line(0))).toEqual(full.slice(1));
  });
});

test('alerts in force come worst first, then those to come by start', () => {
  const alerts = [
    alert('next week', 'severe', '2027-01-20T00:00'),
    alert('ended', 'severe', '2027-01-13T06:00', '2027-01-13T09:00'),
    alert('info', 'info', '2027-01-13T08:59'),
    alert('tonight', 'info', '2027-01-13T21:00'),
    alert('older', 'severe', '2027-01-12T08:00'),
    alert('newer', 'severe', '2027-01-13T08:00'),
  ];
  expect(currentAlerts(alerts, NOW).map(({ id }) => id)).toEqual([
    'newer',
    'older',
    'info',
    'tonight',
    'next week',
  ]);
});

test.each([
  ['2027-01-13T08:10', null, 'Since 08:10 today, until further notice'],
  ['2027-01-16T02:00', null, 'From 02:00 Sat 16 Jan, until further notice'],
  ['2025-03-01T12:00', null, 'Since 1 Mar 2025, until further notice'],
  [
    '2027-01-13T21:40',
    '2027-01-14T01:30',
    'From 21:40 today to 01:30 Thu 14 Jan',
  ],
  ['2027-01-13T06:00', '2027-01-13T08:00', 'Ended 08:00 today'],
])('%s to %s reads "%s"', (from, to, words) => {
  expect(formatAlertPeriod(alert('', 'info', from, to), NOW)).toBe(words);
});

test('alerts that come together are one announcement, which names my lines', () => {
  const now = Date.parse('2027-01-13T09:00+11:00');
  const on = (title, severity, ...lines) => ({
    title,
    severity,
    lines,
    activeFrom: '2027-01-13T08:00+11:00',
    activeTo: null,
  });
  const followed = ['T8', 'F1'].map(name => ({ lineId: name, name }));
  const wide = on('Fewer trains', 'warning', 'T1', 'T2', 'T3', 'T4', 'T8');
  expect(announcementOf([wide], followed, now)).toEqual({
    title: 'Fewer trains',
    body: 'T8 · Since 08:00 today, until further notice',
  });
  const burst = [...Array(14).fill(wide), on('No trains', 'severe', 'T8')];
  expect(announcementOf(burst, followed, now)).toEqual({
    title: '15 alerts on T8',
    body: 'No trains\nFewer trains\nFewer trains\nFewer trains\nand 11 more',
  });
});
