// Checks a plan against the rules, and finds the best plan by trying them all.
// It shares nothing with the planner but a zone's status and a docket's window.
import { expect } from 'vitest';
import { zoneStatus } from '../../src';
import { doorWindow } from '../../src/run/runDay';

const MINUTE = 60_000;
const minuteOf = instant => Math.floor(instant / MINUTE);
const upToSecond = minutes => Math.ceil(minutes * 60 - 1e-6) * 1000;
const walking = metres => upToSecond(Math.round(metres) / 70);

function driveTo({ routes }, from, to) {
  if (from < 0) return 0;
  const { metres, isStraight } = routes.drivesFrom(from);
  return upToSecond((metres[to] * (isStraight[to] ? 2 : 1)) / 250);
}

/** From `zoneStatus` alone: open at every minute, and within the stay limit. */
function legalityOf({ zones, vehicle }) {
  const known = zones.map(() => new Map());
  const statusAt = (zone, minute) => {
    if (!known[zone].has(minute))
      known[zone].set(
        minute,
        zoneStatus(zones[zone], vehicle, minute * MINUTE)
      );
    return known[zone].get(minute);
  };
  return (zone, arriveAt, leaveAt) => {
    if (!(leaveAt <= statusAt(zone, minuteOf(arriveAt)).leaveBy)) return false;
    for (let at = minuteOf(arriveAt); at * MINUTE < leaveAt + 5 * MINUTE; at++)
      if (statusAt(zone, at).state !== 'open') return false;
    return true;
  };
}

/** Walks a stop's doors, each given as `{ docket, window, metres }`. */
function walk(visits, arriveAt) {
  let clock = arriveAt + 3 * MINUTE;
  const reached = visits.map(({ docket, window, metres }, index) => {
    const isAt = other =>
      other?.docket.door.lat === docket.door.lat &&
      other.docket.door.lon === docket.door.lon;
    if (!isAt(visits[index - 1])) clock += walking(metres);
    const reachedAt = (clock = Math.max(clock, window.from));
    clock += (docket.minutes ?? 5) * MINUTE;
    if (!isAt(visits[index + 1])) clock += walking(metres);
    return reachedAt;
  });
  const late = reached.map((at, index) =>
    Math.max(0, at - visits[index].window.to)
  );
  return { leaveAt: clock, reached, late };
}

function visitsOf({ dockets, routes, startsAt, beganAt = startsAt }) {
  const walks = new Map(
    dockets.map(docket => [
      docket,
      docket.door && routes.walksFrom(docket.door).metres,
    ])
  );
  return (docket, zone) => ({
    docket,
    window: doorWindow(docket, beganAt),
    metres: walks.get(docket)[zone],
  });
}

/** Returns the plan's score: dockets left out, lateness, and finish. */
export function checkPlan(request, plan) {
  const { dockets, zones, startsAt, lastZoneId } = request;
  const isLegal = legalityOf(request);
  const visit = visitsOf(request);
  const listed = [
    ...plan.stops.flatMap(stop => stop.deliveries),
    ...plan.unplanned,
  ];
  expect(listed.map(({ docket }) => docket).sort()).toEqual(
    dockets.map(({ id }) => id).sort()
  );
  for (const { reason } of plan.unplanned) expect(reason).toMatch(/\w+ \w+/);

  let [clock, lateness] = [startsAt, 0];
  let last = zones.findIndex(({ id }) => id === lastZoneId);
  for (const stop of plan.stops) {
    const zone = zones.findIndex(({ id }) => id === stop.zoneId);
    expect(zone).not.toBe(last);
    const readyAt = clock + driveTo(request, last, zone);
    expect(stop.arriveAt).toBeGreaterThanOrEqual(readyAt);
    expect(stop.wait !== null).toBe(stop.arriveAt - readyAt >= MINUTE);
    expect(isLegal(zone, stop.arriveAt, stop.leaveAt)).toBe(true);
    expect(stop.leaveBy).toBe(
      zoneStatus(zones[zone], request.vehicle, stop.arriveAt).leaveBy
    );

    const visits = stop.deliveries.map(({ docket }) =>
      visit(
        dockets.find(({ id }) => id === docket),
        zone
      )
    );
    const { leaveAt, reached, late } = walk(visits, stop.arriveAt);
    expect(stop.leaveAt).toBe(leaveAt);
    expect(stop.deliveries).toMatchObject(
      visits.map(({ metres }, index) => ({
        walkMetres: Math.round(metres),
        reachedAt: reached[index],
        lateMin: Math.ceil(late[index] / MINUTE),
      }))
    );
    for (const { docket } of visits.filter(({ metres }) => metres > 250.5))
      expect(hasCloseZone(docket), 'a long walk with a close zone').toBe(false);
    lateness += late.reduce((sum, each) => sum + each);
    [clock, last] = [leaveAt, zone];
  }
  expect(plan.finishesAt).toBe(clock);
  return [plan.unplanned.length, lateness, clock];

  function hasCloseZone(docket) {
    return zones.some((_, zone) => {
      const alone = [visit(docket, zone)];
      if (alone[0].metres > 250) return false;
      for (let at = minuteOf(startsAt) + 1; at * MINUTE < plan.finishesAt; at++)
        if (isLegal(zone, at * MINUTE, walk(alone, at * MINUTE).leaveAt))
          return true;
      return false;
    });
  }
}

/** The best score of any plan that keeps to close zones and parks by `lastParking`. */
export function bestScore(request, lastParking) {
  const { dockets, zones, startsAt } = request;
  const isLegal = legalityOf(request);
  const visit = visitsOf(request);

  // Every stop that could be made: a zone, and some dockets in some order.
  const stops = [];
  const extend = (zone, served, visits) =>
    dockets.forEach((docket, index) => {
      const longer = [...visits, visit(docket, zone)];
      if (served & (1 << index) || longer.at(-1).metres > 250) return;
      const length = walk(longer, 2 * lastParking).leaveAt - 2 * lastParking;
      if (length > zones[zone].maxStayMin * MINUTE) return;
      stops.push({
        zone,
        served: served | (1 << index),
        visits: longer,
        next: new Map(),
      });
      extend(zone, served | (1 << index), longer);
    });
  zones.forEach((_, zone) => extend(zone, 0, []));

  /** The stop made as soon as is legal from `at`, which is also when it is least late. */
  function made(stop, at) {
    if (at > lastParking) return null;
    const { leaveAt, late } = walk(stop.visits, at);
    if (isLegal(stop.zone, at, leaveAt))
      return { clock: leaveAt, late: late.reduce((sum, each) => sum + each) };
    const minute = minuteOf(at) + 1;
    if (!stop.next.has(minute))
      stop.next.set(minute, made(stop, minute * MINUTE));
    return stop.next.get(minute);
  }

  // By the set of dockets served: each way of getting there that no other beats.
  const states = Array.from({ length: 1 << dockets.length }, () => []);
  states[0].push({ zone: -1, clock: startsAt, late: 0 });
  const beats = (a, b) =>
    a.zone === b.zone && a.clock <= b.clock && a.late <= b.late;
  const scores = [];
  for (let served = 0; served < states.length; served++)
    for (const state of states[served]) {
      const leftOut = dockets.filter((_, index) => !(served & (1 << index)));
      scores.push([leftOut.length, state.late, state.clock]);
      const drives = zones.map((_, zone) => driveTo(request, state.zone, zone));
      for (const stop of stops) {
        if (stop.served & served || stop.zone === state.zone) continue;
        const result = made(stop, state.clock + drives[stop.zone]);
        if (!result) continue;
        const next = {
          zone: stop.zone,
          clock: result.clock,
          late: state.late + result.late,
        };
        const rivals = states[served | stop.served];
        if (!rivals.some(rival => beats(rival, next)))
          states[served | stop.served] = [
            ...rivals.filter(rival => !beats(next, rival)),
            next,
          ];
      }
    }
  return scores.sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2])[0];
}
