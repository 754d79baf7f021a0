// The provider's wording, severity and cause, and feeds that are damaged.
import { expect, test } from 'vitest';
import { decodeAlerts } from '../../src/services/alerts/decodeAlerts';
import { plainText } from '../../src/services/alerts/plainText';
import { writeAlerts } from '../../src/standIn/alertWriter';
import { NINE, notice } from './alertsApi';

test.each([
  ['Wait < 5 min & board\r\n\r\n\r\nat A', 'Wait < 5 min & board\n\nat A'],
  [
    '<p>One&nbsp;&ndash; two</p><p>Three<br>four</p>',
    'One – two\n\nThree\nfour',
  ],
  ['<h2>Plan</h2><script>x()</script><style>p{}</style><img alt="a">', 'Plan'],
  ['<table><tr><td>T1</td><td>Buses</td></tr></table>', 'T1 Buses'],
  [
    'See <a href="/trip">the planner</a>',
    'See the planner (https://transportnsw.info/trip)',
  ],
  ['<b>Never closed', 'Never closed'],
])('%j reads as %j', (wording, text) => {
  expect(plainText(wording)).toBe(text);
});

test('very long or deeply nested wording is cut short', () => {
  expect(plainText('a '.repeat(500_000))).toHaveLength(5001);
  expect(plainText(`Start${'<div>'.repeat(100_000)}`)).toMatch(/^Start/);
});

test.each([
  ['Changed services', { cause: 'maintenance' }, 'warning', 'trackwork'],
  ['The 08:12 to Hornsby is cancelled', {}, 'severe', 'change'],
  [
    'Cancelled',
    { effect: 'noService', about: [{ tripId: 't' }] },
    'warning',
    'change',
  ],
  ['Trains are no longer suspended', {}, 'info', 'change'],
  ['Ferries have resumed after cancellations', {}, 'info', 'change'],
  ['Trains not running until power has been restored', {}, 'severe', 'change'],
  ['Trains not running due to a fire in the car park', {}, 'severe', 'change'],
  ['Buses running to a Sunday timetable', {}, 'warning', 'change'],
  [
    'Hunter Line',
    { text: 'services are running to a changed timetable.' },
    'warning',
    'change',
  ],
  ['Platforms may change', {}, 'info', 'other'],
  ['Signal repairs', { effect: 'significantDelays' }, 'severe', 'delay'],
  ['Allow extra travel time', {}, 'warning', 'delay'],
  ['Route 333 via Oxford St', { effect: 'detour' }, 'warning', 'change'],
  ['Lift closed at Redfern', { cause: 'maintenance' }, 'info', 'other'],
  ['Extra ferries', { effect: 'additionalService' }, 'info', 'change'],
  ['Opal fares', { text: 'If your train is cancelled, ask' }, 'info', 'other'],
])('"%s" %j is %s, %s', async (title, more, severity, cause) => {
  const [alert] = await decodeAlerts(writeAlerts(NINE, [notice(title, more)]));
  expect(alert).toMatchObject({ severity, cause });
});

test('an untitled alert takes its first line, and a wordless one is dropped', async () => {
  const feed = [notice('', { text: 'First\nSecond' }), notice(' ')];
  const alerts = await decodeAlerts(writeAlerts(NINE, feed));
  expect(alerts.map(alert => alert.title)).toEqual(['First']);
});

test('a damaged feed is refused or gives sound alerts', async () => {
  const whole = writeAlerts(NINE, [
    notice('One', {
      html: '<p>A &amp; B</p>',
      periods: [{ from: 1e3, to: NINE }],
    }),
    notice('Two', { about: [{ tripId: 't', stopId: 's' }] }),
  ]);
  let seed = 5;
  const below = limit => (seed = (seed * 48271) % 2147483647) % limit;
  let refused = 0;
  for (let round = 0; round < 2000; round++) {
    const bytes = whole.slice(0, round % 4 ? undefined : below(whole.length));
    for (let i = 0; i < 2; i++) bytes[below(whole.length)] = below(256);
    const alerts = await decodeAlerts(bytes).catch(() => void refused++);
    for (const { from, to } of alerts?.flatMap(alert => alert.periods) ?? []) {
      const instants = [from, to].filter(Number.isFinite);
      expect(instants.map(instant => new Date(instant).getTime())).toEqual(
        instants
      );
      expect(from).toBeLessThan(to);
    }
  }
  expect(refused).toBeGreaterThan(500);
  expect(refused).toBeLessThan(2000);
});
