// Keeps the run's plan up with the clock, the van and whatever the driver changes.
import {
  followRunInSlices,
  orderOf,
  originOf,
  planRunInSlices,
  type RunRequest,
  type Sliced,
  type ZoneRoutes,
} from '@sydney-transit/shared';
import { inSlices } from '../helpers/inSlices';
import { changeRun, usePlanned, type Planned } from '../stores/run';
import { getStored } from '../stores/stored';

const isAlike = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

export const hasSameDockets = (a: RunRequest, b: RunRequest): boolean =>
  isAlike([a.dockets, a.doorMin], [b.dockets, b.doorMin]);

/** Nothing has changed but the time and where the van is. */
const isSameRun = (a: RunRequest, b: RunRequest): boolean =>
  hasSameDockets(a, b) &&
  a.routes === b.routes &&
  a.vehicle === b.vehicle &&
  isAlike(a.fullUntil, b.fullUntil);

function* planning(request: RunRequest, routes: ZoneRoutes): Sliced<Planned> {
  const { planned: last } = usePlanned.getState();
  const { order = [], driving } = getStored('run') ?? {};
  // With no last plan, the order is a sheet's or from before a restart.
  const isFollowed =
    order.length > 0 && (!last || isSameRun(last.request, request));
  const plan = yield* isFollowed
    ? followRunInSlices({ ...request, order }, last?.plan ?? null)
    : planRunInSlices({ ...request, order: driving ? order : [] });

  const drives: Planned['drives'] = [];
  let start = originOf(request);
  for (const { zoneId } of plan.stops) {
    const zone = request.zones.findIndex(({ id }) => id === zoneId);
    drives.push(start === undefined ? [] : routes.drive(start, zone).path);
    start = zone;
    yield;
  }
  return { request, plan, drives };
}

/** Returns the function that abandons it. */
export function startPlanning(
  request: RunRequest,
  routes: ZoneRoutes
): () => void {
  return inSlices(planning(request, routes), planned => {
    usePlanned.setState({ planned });
    const order = orderOf(planned.plan.stops);
    changeRun(run => (isAlike(run.order, order) ? run : { ...run, order }));
  });
}
