// The planner's rules, one small town each.
import { describe, expect, test } from 'vitest';
import {
  MINUTE,
  describeWait,
  describeWalk,
  followRunInSlices,
  formatClock,
  orderOf,
  planRun,
  planRunInSlices,
  toTheEnd,
} from '../../src';
import { at, wednesday } from '../zones/zoneFixtures';
import { checkPlan } from './checker';
import { docketsOf, doorAt, townOf } from './town';

function runOf(kerbs, dockets, fields) {
  return {
    ...townOf(kerbs.map(kerb => ({ y: 0, ...kerb }))),
    dockets: docketsOf(dockets),
    vehicle: 'goodsVehicle',
    startsAt: wednesday('08:00'),
    ...fields,
  };
}

function planned(...run) {
  const request = runOf(...run);
  const plan = planRun(request);
  checkPlan(request, plan);
  return plan;
}

const outline = ({ stops }) =>
  stops.map(
    ({ zoneId, arriveAt, leaveAt, deliveries }) =>
      `${zoneId} ${formatClock(arriveAt)}-${formatClock(leaveAt)} #${deliveries.map(each => each.docket).sort()}`
  );
const zonesOf = ({ stops }) => stops.map(({ zoneId }) => zoneId);
const hour = (hours, minutes = 0) => hours * 60 + minutes;

test('times a stop: 3 min to stop, 70 m a minute each way, 5 min at the door', () => {
  const plan = planned(
    [{ x: 0 }, { x: 1000 }],
    [{ x: 70 }, { x: 1140, minutes: 10 }]
  );
  expect(outline(plan)).toEqual([
    'zone-0 08:00-08:10 #0',
    'zone-1 08:14-08:31 #1',
  ]);
});

test('two dockets for neighbouring doors, far apart in the list, share a stop', () => {
  const plan = planned(
    [{ x: 0 }, { x: 40 }, { x: 900 }],
    [{ x: 0, y: 10 }, { x: 900 }, { x: 40, y: 10 }]
  );
  expect(outline(plan).map(stop => stop.split(' ')[2])).toEqual(['#0,2', '#1']);
});

test('dockets for one door share the walk', () => {
  expect(outline(planned([{ x: 0 }], [{ x: 140 }, { x: 140 }]))).toEqual([
    'zone-0 08:00-08:17 #0,1',
  ]);
});

test('a stay is not renewed on the spot', () => {
  const doors = Array(8).fill({ x: 0 });
  expect(zonesOf(planned([{ x: 0 }, { x: 100 }], doors)).sort()).toEqual([
    'zone-0',
    'zone-1',
  ]);
  const { unplanned } = planned([{ x: 0 }], doors);
  expect(unplanned).toHaveLength(3);
});

test('a station wagon has 15 minutes', () => {
  const run = [[{ x: 0 }, { x: 50 }], Array(3).fill({ x: 0 })];
  expect(planned(...run).stops).toHaveLength(1);
  expect(planned(...run, { vehicle: 'stationWagon' }).stops).toHaveLength(2);
});

describe('hours', () => {
  const kerbs = [{ x: 0, hours: 'morning' }, { x: 140 }];

  test('a zone must stay open for 5 minutes after the van leaves', () => {
    const from = clock =>
      planned(kerbs, [{ x: 0 }], { startsAt: wednesday(clock) });
    expect(zonesOf(from('14:47'))).toEqual(['zone-0']);
    expect(zonesOf(from('14:48'))).toEqual(['zone-1']);
  });

  test('a door whose zone closes first is served first, against the traffic', () => {
    const plan = planned(
      [{ x: 0 }, { x: 900, hours: 'morning' }],
      [{ x: 0 }, { x: 900 }],
      {
        startsAt: wednesday('14:40'),
      }
    );
    expect(zonesOf(plan)).toEqual(['zone-1', 'zone-0']);
  });

  test('waits for a zone or a door, and says so', () => {
    const early = planned(kerbs, [{ x: 0 }], { startsAt: wednesday('05:40') });
    expect(describeWait(early.stops[0], early.startsAt)).toBe(
      'Wait 20 min first: the zone can be used from 06:00'
    );
    const shut = planned(kerbs, [{ x: 0, earliest: hour(9) }]);
    expect(outline(shut)).toEqual(['zone-0 08:57-09:05 #0']);
    expect(shut.stops[0].wait).toEqual({ minutes: 57, cause: 'door' });
  });

  test('a zone in doubt is never used', () => {
    const plan = planned(
      [{ x: 0, hours: 'unrecorded' }, { x: 200 }],
      [{ x: 0 }]
    );
    expect(zonesOf(plan)).toEqual(['zone-1']);
  });

  test('a small hour named late at night is the next day’s', () => {
    const plan = planned(
      [{ x: 0, hours: 'night' }],
      [{ x: 0, latest: hour(1) }],
      {
        startsAt: wednesday('23:50'),
      }
    );
    expect(plan.stops[0].deliveries[0].lateMin).toBe(0);
  });
});

describe('a long walk', () => {
  test('is from the nearest usable zone when none is close, and says so', () => {
    const { stops } = planned(
      [{ x: 0, hours: 'night' }, { x: 400 }, { x: 320 }],
      [{ x: 0 }]
    );
    expect(stops[0].zoneId).toBe('zone-2');
    expect(describeWalk(stops[0].deliveries[0])).toBe(
      '320 m walk: no usable zone within 250 m'
    );
  });

  test('is not made if a close zone opens during the run', () => {
    const plan = planned(
      [{ x: 0, hours: 'split' }, { x: 300 }, { x: 2000 }],
      [{ x: 0 }, { x: 2000, earliest: hour(9, 58) }],
      { startsAt: wednesday('09:10') }
    );
    expect(zonesOf(plan).sort()).toEqual(['zone-0', 'zone-2']);
  });
});

describe('deadlines', () => {
  const kerbs = [{ x: 0 }, { x: 1000 }];

  test('come before a short drive', () => {
    const plan = planned(kerbs, [{ x: 0 }, { x: 1000, latest: hour(8, 10) }]);
    expect(zonesOf(plan)).toEqual(['zone-1', 'zone-0']);
  });

  test('the van does not wait for one that was put back past its time', () => {
    const putBack = {
      x: 0,
      latest: hour(8, 10),
      notBefore: wednesday('08:30'),
    };
    const { stops } = planRun(runOf(kerbs, [putBack, { x: 1000 }]));
    expect(
      stops.map(({ deliveries: [{ docket, lateMin }] }) => [docket, lateMin])
    ).toEqual([
      [1, 0],
      [0, 20],
    ]);
  });

  test('one that cannot be met is planned, and marked late', () => {
    const { stops } = planned(kerbs, [{ x: 0, latest: hour(7, 30) }]);
    expect(stops[0].deliveries[0].lateMin).toBe(33);
  });
});

test.each([
  ['a door that was not found', { door: null }, {}, 'Address not found'],
  [
    'a door far from any zone',
    { x: 2000 },
    {},
    'No usable loading zone is within reach',
  ],
  [
    'a door outside the CBD',
    { door: doorAt(90_000, 0) },
    {},
    'Outside the CBD. Only CBD zones available',
  ],
  [
    'a long job',
    { minutes: 40 },
    {},
    'It needs a stop of 43 min, longer than the zones near it allow (30 min at most)',
  ],
  [
    'an evening',
    {},
    { startsAt: wednesday('19:00') },
    'No zone within reach is open for long enough. Loading from Thu 06:00',
  ],
  [
    'a public holiday',
    {},
    { startsAt: at('2027-01-26T09:00') },
    'Australia Day is a public holiday, and no zone within reach is open. Loading from Wed 06:00',
  ],
])('%s is listed with its reason', (_, docket, fields, reason) => {
  const plan = planned([{ x: 0 }], [{ x: 0, ...docket }], fields);
  expect(plan).toMatchObject({ stops: [], unplanned: [{ docket: 0, reason }] });
});

describe('planning again', () => {
  const backwards = [1, 0].map(id => ({ zoneId: `zone-${id}`, dockets: [id] }));
  const twoDoors = (x, fields) =>
    runOf([{ x: 0 }, { x }], [{ x: 0 }, { x }], fields);

  test('keeps the order unless another saves 5 minutes', () => {
    expect(
      orderOf(planRun(twoDoors(2000, { order: backwards })).stops)
    ).toEqual(backwards);
    expect(zonesOf(planRun(twoDoors(2400, { order: backwards })))).toEqual([
      'zone-0',
      'zone-1',
    ]);
  });

  test('a new docket joins the order that there is', () => {
    const request = runOf(
      [{ x: 0 }, { x: 900 }],
      [{ x: 0 }, { x: 900 }, { x: 10 }],
      { order: backwards }
    );
    expect(outline(planRun(request)).map(stop => stop.split(' ')[2])).toEqual([
      '#1',
      '#0,2',
    ]);
  });

  test('a full zone is avoided, from where the van is', () => {
    const plan = planRun(
      runOf([{ x: 0 }, { x: 125 }], [{ x: 0 }], {
        from: 'zone-0',
        fullUntil: { 'zone-0': wednesday('08:10') },
        order: [{ zoneId: 'zone-0', dockets: [0] }],
      })
    );
    expect(plan.stops).toMatchObject([
      { zoneId: 'zone-1', arriveAt: wednesday('08:00:30') },
    ]);
  });

  test('a full zone is not waited for, even to be less late', () => {
    const fullUntil = { 'zone-0': wednesday('08:01') };
    const late = [{ x: 0, latest: hour(8) }];
    expect(
      zonesOf(planRun(runOf([{ x: 0 }, { x: 240 }], late, { fullUntil })))
    ).toEqual(['zone-1']);
    expect(
      planRun(runOf([{ x: 0 }], late, { fullUntil })).unplanned[0].reason
    ).toMatch(/are full/);
  });

  test('running behind moves the times, then the zone once it would be illegal', () => {
    const request = runOf(
      [{ x: 0, hours: 'morning' }, { x: 140 }],
      [{ x: 0 }],
      {
        startsAt: wednesday('14:40'),
      }
    );
    const plan = planRun(request);
    const behind = minutes =>
      toTheEnd(
        followRunInSlices(
          {
            ...request,
            startsAt: request.startsAt + minutes * MINUTE,
            order: orderOf(plan.stops),
          },
          plan
        )
      );
    expect(outline(behind(7))).toEqual(['zone-0 14:47-14:55 #0']);
    expect(outline(behind(8))).toEqual(['zone-1 14:48-15:00 #0']);
  });
});

test('two plans worked in turns, slice by slice, are each as if worked alone', () => {
  const spots = Array.from({ length: 12 }, (_, n) => ({
    x: (n * 370) % 1000,
    y: (n * 610) % 900,
  }));
  const request = runOf(spots, spots);
  const works = [planRunInSlices(request), planRunInSlices(request)];
  let [steps, slices] = [[], 0];
  while (!steps[0]?.done)
    [steps, slices] = [works.map(work => work.next()), slices + 1];
  expect(slices).toBeGreaterThan(100);
  expect(steps.map(({ value }) => value)).toEqual([
    planRun(request),
    planRun(request),
  ]);
});
