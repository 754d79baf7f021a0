// Turns the optimiser's route back into zones, dockets and clock times.
import { MINUTE, floorToMinute } from '../time/sydney';
import {
  RUN_TIMING,
  type RunDelivery,
  type RunPlan,
  type RunStop,
} from './model';
import type { Problem } from './optimiser/problem';
import { zoneBefore, type Route } from './optimiser/route';
import { parkingTime, walkDoors } from './optimiser/stop';
import { NOT_FOUND, whyLeftOut } from './reasons';
import type { Errand, Survey } from './survey';

/** A route, and the dockets that its jobs stand for. */
export interface Solution {
  problem: Problem;
  errands: readonly Errand[];
  route: Route;
}

function stopOf(
  survey: Survey,
  { problem, errands, route }: Solution,
  position: number
): RunStop {
  const stop = route.stops[position];
  const before = zoneBefore(route, position);
  const drive = problem.drivesFrom(before)[stop.zone];
  const readyAt = route.clock[position] + drive;
  const parksAt = parkingTime(problem, stop, readyAt);
  const deliveries: RunDelivery[] = [];
  const leavesAt = walkDoors(problem, stop, parksAt, (index, seconds) => {
    const { docket, dueAt, options } = errands[index];
    const reachedAt = survey.instantAt(seconds);
    const walk = options.find(({ zone }) => zone === stop.zone)!;
    deliveries.push({
      docket: docket.id,
      walkMetres: walk.metres,
      isStraight: walk.isStraight,
      reachedAt,
      lateMin: Math.ceil(Math.max(0, reachedAt - dueAt) / MINUTE),
    });
  });
  const { spans, stayLimit } = problem.kerbs[stop.zone];
  const span = spans.find(({ to }) => to >= leavesAt)!;
  const arriveAt = survey.instantAt(parksAt);
  const minutes = Math.floor((parksAt - readyAt) / 60);
  const cause = parksAt === span.from ? 'zone' : 'door';
  return {
    zoneId: survey.request.zones[stop.zone].id,
    driveMin: Math.ceil(drive / 60),
    wait: minutes > 0 ? { minutes, cause } : null,
    arriveAt,
    leaveAt: survey.instantAt(leavesAt),
    leaveBy: Math.min(
      floorToMinute(arriveAt) + (stayLimit / 60) * MINUTE,
      survey.instantAt(span.to) + RUN_TIMING.spareMin * MINUTE
    ),
    deliveries,
  };
}

/** `everyErrand` includes those that no zone can serve. */
export function describePlan(
  survey: Survey,
  everyErrand: readonly Errand[],
  solution: Solution
): RunPlan {
  const { request } = survey;
  const stops = solution.route.stops.map((_, position) =>
    stopOf(survey, solution, position)
  );
  const served = new Set(
    stops.flatMap(({ deliveries }) => deliveries.map(({ docket }) => docket))
  );
  const unplanned = request.dockets
    .filter(({ id }) => !served.has(id))
    .map(docket => {
      const errand = everyErrand.find(each => each.docket === docket);
      const reason = errand
        ? whyLeftOut(request, errand, survey.instantAt(errand.job.earliest))
        : NOT_FOUND;
      return { docket: docket.id, reason };
    });
  const finishesAt = stops.at(-1)?.leaveAt ?? request.startsAt;
  return { startsAt: request.startsAt, finishesAt, stops, unplanned };
}
