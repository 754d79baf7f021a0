// What holds of every plan, in made-up towns with every kind of hours.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CLOSE_WALK_METRES,
  HOUR,
  MINUTE,
  followRunInSlices,
  orderOf,
  planRun,
  readRun,
  toTheEnd,
  withDoors,
  writeSheet,
} from '../../src';
import { bestScore, checkPlan } from './checker';
import { runs } from './town';

const forAll = (requests, numRuns, check) =>
  fc.assert(fc.property(requests, check), {
    seed: 2027,
    numRuns,
    endOnFailure: true,
  });
const anyRun = runs({ mostDockets: 14, mostZones: 20, size: 700 });

test('each docket is listed once, and every minute of every stay is legal', () => {
  let stops = 0;
  forAll(anyRun, 80, request => {
    const plan = planRun(request);
    checkPlan(request, plan);
    stops += plan.stops.length;
  });
  expect(stops).toBeGreaterThan(200);
});

test('a run that falls behind is still legal', () => {
  const behind = fc.tuple(anyRun, fc.integer({ min: 1, max: 90 }));
  forAll(behind, 40, ([request, minutes]) => {
    const planned = planRun(request);
    const [done, ...rest] = orderOf(planned.stops);
    const later = {
      ...request,
      dockets: request.dockets.filter(({ id }) => !done?.dockets.includes(id)),
      beganAt: request.startsAt,
      startsAt:
        (planned.stops[0]?.leaveAt ?? request.startsAt) + minutes * MINUTE,
      from: done?.zoneId,
      lastZoneId: done?.zoneId,
      order: rest,
    };
    checkPlan(later, planRun(later));
  });
});

test('its sheet pastes back as the same run', () => {
  forAll(anyRun, 30, asked => {
    const round = ({ lat, lon, address }) => ({
      lat: +lat.toFixed(5),
      lon: +lon.toFixed(5),
      address,
    });
    const request = {
      ...asked,
      startsAt: asked.startsAt - (asked.startsAt % MINUTE),
      dockets: asked.dockets.map(each => ({ ...each, door: round(each.door) })),
    };
    const plan = planRun(request);
    const pasted = readRun(writeSheet(request, plan));
    const dockets = withDoors(pasted, []);
    expect(dockets).toEqual(request.dockets);
    const again = { ...request, ...pasted.sheet, dockets };
    expect(toTheEnd(followRunInSlices(again, null))).toEqual(plan);
  });
});

test('up to 6 dockets, no plan is better', () => {
  let compared = 0;
  forAll(runs({ mostDockets: 6, mostZones: 6, size: 300 }), 80, request => {
    const plan = planRun(request);
    const deliveries = plan.stops.flatMap(stop => stop.deliveries);
    if (deliveries.some(({ walkMetres }) => walkMetres > CLOSE_WALK_METRES))
      return;
    const score = checkPlan(request, plan);
    const lastParking = Math.max(plan.finishesAt, request.startsAt + 6 * HOUR);
    expect(score).toEqual(bestScore(request, lastParking));
    compared++;
  });
  expect(compared).toBeGreaterThan(40);
});
