// Journeys on live times.
import { journeyBadge } from '@sydney-transit/shared';
import { expect, test } from 'vitest';
import { SKIPPED } from '../../src/timetable/liveTimes';
import {
  WEDNESDAY,
  cancel,
  delayBy,
  onlyWednesday,
  plannerFor,
} from './support';

const connecting = () =>
  plannerFor({
    ...onlyWednesday,
    stops: {
      C1: { parent: 'C', platform: '1' },
      C2: { parent: 'C', platform: '2' },
    },
    trips: {
      feeder: 'A 08:00, B 08:10',
      first: 'B 08:15, M 08:20, C1 08:30',
      second: 'B 08:45, M 08:50, C1 09:00',
      spare: 'C2 12:00, Z 12:10',
    },
  });

test('drops a missed connection, and catches a late service', async () => {
  const { sketches, live, plan } = await connecting();
  const feeds = live({ feeder: delayBy(300) });
  expect(sketches('A', 'C', '07:55', { feeds })).toEqual([
    '08:05-09:00 A>B B>C1',
  ]);
  const [late] = plan('A', 'B', '08:03', { feeds }).journeys;
  expect(journeyBadge(late).label).toBe('+5 min');
  expect(sketches('A', 'B', '08:03')).toEqual([]);
});

test("strikes out yesterday's 24:40 and leaves tonight's", async () => {
  const { plan, live } = await plannerFor({
    trips: { night: 'A 24:40, B 25:00' },
  });
  const feeds = live({ night: cancel }, WEDNESDAY - 1);
  const { journeys } = plan('A', 'B', '00:30', { feeds });
  expect(journeys.map(j => [j.departAt, j.legs[0].cancelled])).toEqual([
    ['2027-01-13T13:40:00.000Z', false],
    ['2027-01-12T13:40:00.000Z', true],
  ]);
});

test('cancellations never crowd out the services that run', async () => {
  const minutes = Array.from({ length: 14 }, (_, i) => 10 + i);
  const { sketches, live } = await plannerFor({
    trips: Object.fromEntries(minutes.map(m => [m, `A 08:${m}, B 09:${m}`])),
  });
  const feeds = live(
    Object.fromEntries(minutes.slice(0, 8).map(m => [m, cancel]))
  );
  expect(sketches('A', 'B', '08:00', { feeds })).toEqual([
    ...[18, 19, 20, 21].map(m => `08:${m}-09:${m} A>B`),
    ...[10, 11].map(m => `08:${m}-09:${m} A>B(cancelled)`),
  ]);
});

test('rides through a skipped stop, but does not use it', async () => {
  const { sketches, plan, live } = await connecting();
  const feeds = live({ first: run => (run.calls[1].flags |= SKIPPED) });
  expect(sketches('B', 'M', '08:00', { feeds })).toEqual([
    '08:45-08:50 B>M',
    '08:15-08:20 B>M(cancelled)',
  ]);
  const [leg] = plan('B', 'C', '08:00', { feeds }).journeys[0].legs;
  expect([leg.cancelled, leg.stops[0].cancelled]).toEqual([false, true]);
});

test('follows a platform change, and uses an added trip', async () => {
  const { timetable, plan, live } = await connecting();
  const feeds = live({
    first(run) {
      run.rerouted = true;
      run.calls[2].stop = timetable.findStop('C2');
    },
    second(run) {
      run.trip = { gtfsId: 'extra', route: 0, headsign: 'Special' };
      run.rerouted = true;
      delayBy(600)(run);
    },
  });
  const { journeys } = plan('B', 'C', '08:00', { feeds });
  expect(journeys.map(j => j.legs[0].arrivalPlatform)).toEqual(['2', '1', '1']);
  expect(journeys[2].legs[0].headsign).toBe('Special');
});

test('never arrives before leaving when predictions run out', async () => {
  const { plan, live } = await connecting();
  const feeds = live({
    feeder: ({ calls: [call] }) =>
      (call.estimatedDeparture = call.plannedDeparture + 900),
  });
  const [journey] = plan('A', 'B', '08:00', { feeds }).journeys;
  expect(journey.arriveAt >= journey.departAt).toBe(true);
  expect(journey.legs[0].estimatedArr).toBeNull();
});
