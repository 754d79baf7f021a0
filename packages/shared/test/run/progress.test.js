// A run being driven: what each tap does, and what is then left to plan.
import { expect, test } from 'vitest';
import {
  afterLeaving,
  afterStarting,
  afterStopping,
  emptyRun,
  isNextStopSound,
  isRun,
  planRun,
  remainderOf,
  withDockets,
  withPutBack,
  withUndelivered,
} from '../../src';
import { at, wednesday } from '../zones/zoneFixtures';
import { docketsOf, townOf } from './town';

const town = townOf([
  { x: 0, y: 0, hours: 'morning' },
  { x: 260, y: 0 },
  { x: 2000, y: 0 },
]);
const EIGHT = wednesday('08:00');
const started = afterStarting(
  withDockets(emptyRun(EIGHT), docketsOf([{ x: 0 }, { x: 20 }, { x: 2000 }])),
  EIGHT
);
const rest = (run, now, fields) =>
  remainderOf(run, {
    ...town,
    vehicle: 'goodsVehicle',
    now,
    position: null,
    fullZones: [],
    ...fields,
  });
const stoppedIn = zoneId => {
  const request = rest(started, EIGHT);
  return afterStopping(started, request, planRun(request), {
    zoneId,
    startedAt: EIGHT,
  });
};
const ids = dockets => dockets.map(({ id }) => id);

test('while the van is stopped, the rest is planned from when it should leave', () => {
  const run = stoppedIn('zone-0');
  expect(isRun(JSON.parse(JSON.stringify(run)))).toBe(true);
  expect(rest(run, wednesday('08:05'))).toMatchObject({
    dockets: [{ id: 2 }],
    startsAt: wednesday('08:13:36'),
    from: 'zone-0',
    lastZoneId: 'zone-0',
  });
  expect(rest(run, wednesday('08:20')).startsAt).toBe(wednesday('08:20'));
});

test('leaving delivers the stop’s dockets, but for one put back', () => {
  const run = afterLeaving(
    withPutBack(stoppedIn('zone-0'), 1, true),
    wednesday('08:10')
  );
  expect(ids(run.delivered)).toEqual([0]);
  expect(run.dockets).toMatchObject([
    { id: 1, notBefore: wednesday('08:40') },
    { id: 2 },
  ]);
  expect(ids(withUndelivered(run, run.delivered[0]).dockets)).toEqual([
    0, 1, 2,
  ]);
  expect(ids(withDockets(run, docketsOf([{ x: 5 }])).dockets)).toEqual([
    1, 2, 3,
  ]);
});

test('a stop in a zone of the driver’s own choosing serves the doors close to it', () => {
  expect(stoppedIn('zone-1').driving.visit).toMatchObject({
    zoneId: 'zone-1',
    doors: [{ docket: 1, walkMetres: 240 }],
  });
});

test('the van is at the zone that was found full, until its position says otherwise', () => {
  const fullZones = [{ zoneId: 'zone-1', until: wednesday('08:12') }];
  const now = wednesday('08:02');
  expect(rest(started, now, { fullZones })).toMatchObject({
    from: 'zone-1',
    fullUntil: { 'zone-1': wednesday('08:12') },
  });
  const position = { lat: -33.86, lon: 151.21 };
  expect(rest(started, now, { fullZones, position }).from).toBe(position);
});

test('a run left overnight starts afresh', () => {
  const run = afterLeaving(stoppedIn('zone-0'), wednesday('08:10'));
  const request = rest(run, at('2027-01-14T07:00'));
  expect([request.beganAt, request.lastZoneId]).toEqual([undefined, undefined]);
});

test('an old plan is not shown once its next stop would be illegal', () => {
  const plan = planRun(rest(started, wednesday('14:35')));
  expect(plan.stops[0].zoneId).toBe('zone-0');
  expect(isNextStopSound(plan, rest(started, wednesday('14:41')))).toBe(true);
  expect(isNextStopSound(plan, rest(started, wednesday('14:42')))).toBe(false);
});
