// Plans a delivery run: where to park, which doors to walk to, and when to be gone.
import { isInCbd } from '../zones';
import { describePlan, type Solution } from './describePlan';
import {
  CLOSE_WALK_METRES,
  RUN_TIMING,
  type RunPlan,
  type RunRequest,
} from './model';
import { isBetter, routeOf, type Route } from './optimiser/route';
import { completeRoute, searchRoutes, type Sliced } from './optimiser/search';
import { stopAt, type Stop } from './optimiser/stop';
import { Survey, type Call } from './survey';

/** Far zones to choose from, once the nearest alone has left a docket out. */
const FAR_ZONES = 4;

const isClose = ({ metres }: { metres: number }): boolean =>
  metres <= CLOSE_WALK_METRES;
const opensCloseBy = ({ options }: Call, seconds: number): boolean =>
  options.some(option => isClose(option) && option.opensAt <= seconds);

/** Looks further than a close walk only for a door that may have no close zone. */
function* surveyCalls(survey: Survey): Sliced<Call[]> {
  const { dockets, startsAt } = survey.request;
  const calls: Call[] = [];
  for (const docket of dockets) {
    if (!docket.door) continue;
    const call = survey.callFor(docket, docket.door);
    const wantedAt = Math.max(survey.secondsAt(startsAt), call.job.earliest);
    const reach = survey.longestWalk(call);
    const isServed = opensCloseBy(call, wantedAt) || reach <= CLOSE_WALK_METRES;
    calls.push(
      isServed || !isInCbd(call.door)
        ? call
        : survey.callFor(docket, call.door, reach)
    );
    yield;
  }
  return calls;
}

/** Each door's close zones, and the nearest others where none opens before `endsAt`. */
function withinReach(calls: Call[], endsAt: number, farZones: number): Call[] {
  return calls
    .map(call => {
      const close = call.options.filter(isClose);
      const far = call.options.filter(option => !isClose(option));
      const inTime = far.filter(
        ({ opensAt }) => opensAt <= Math.max(endsAt, call.job.earliest)
      );
      const added = opensCloseBy(call, endsAt)
        ? []
        : (inTime.length > 0 ? inTime : far).slice(0, farZones);
      return { ...call, options: [...close, ...added] };
    })
    .filter(({ options }) => options.length > 0);
}

/** The order being driven, without the stops that have become illegal. */
function keptRoute(
  survey: Survey,
  { problem, calls }: Omit<Solution, 'route'>
): Route {
  const waiting = new Map(calls.map(({ docket }, job) => [docket.id, job]));
  const stops: Stop[] = [];
  for (const { zoneId, dockets } of survey.request.order ?? []) {
    const zone = survey.request.zones.findIndex(({ id }) => id === zoneId);
    if (zone < 0) continue;
    const jobs = [...new Set(dockets)]
      .flatMap(docket => waiting.get(docket) ?? [])
      .filter(job => problem.jobs[job].walks[zone] < Infinity);
    const stop = jobs.length > 0 ? stopAt(problem, zone, jobs) : null;
    if (!stop) continue;
    stops.push(stop);
    for (const job of jobs) waiting.delete(calls[job].docket.id);
  }
  return routeOf(problem, stops, [...waiting.values()]);
}

function* solve(survey: Survey, calls: Call[]): Sliced<Solution> {
  const problem = survey.problemOf(calls);
  const best = yield* searchRoutes(problem);
  if (!survey.request.order?.length) return { problem, calls, route: best };
  const kept = yield* completeRoute(
    problem,
    keptRoute(survey, { problem, calls })
  );
  const isWorthIt = isBetter(best, kept, RUN_TIMING.worthChangingMin * 60);
  return { problem, calls, route: isWorthIt ? best : kept };
}

/** Callers refuse a passenger vehicle first, since no zone is open to it. */
export function* planRunInSlices(request: RunRequest): Sliced<RunPlan> {
  const survey = new Survey(request);
  const everyCall = yield* surveyCalls(survey);
  // How far a door may be depends on when the run ends, and the reverse. So
  // begin with the soonest that it could end, and plan again if that mattered.
  let endsAt = everyCall.reduce(
    (sum, { job }) => Math.max(sum + job.atDoor, job.earliest),
    survey.secondsAt(request.startsAt)
  );
  let farZones = 1;
  for (;;) {
    const solution = yield* solve(
      survey,
      withinReach(everyCall, endsAt, farZones)
    );
    const { route, calls } = solution;
    const finish = route.clock[route.stops.length];
    const isFar = (job: number): boolean => !calls[job].options.every(isClose);
    const couldBeClose = route.stops.some(({ zone, jobs }) =>
      jobs.some(
        job =>
          calls[job].options.some(
            each => each.zone === zone && !isClose(each)
          ) && opensCloseBy(calls[job], finish)
      )
    );
    if (couldBeClose) endsAt = finish;
    else if (farZones === 1 && route.leftOut.some(isFar)) farZones = FAR_ZONES;
    else return describePlan(survey, everyCall, solution);
  }
}

const faultsOf = ({ stops }: RunPlan): number[] => [
  stops.flatMap(stop => stop.deliveries).filter(each => each.lateMin > 0)
    .length,
  stops.filter(({ wait }) => wait?.cause === 'zone').length,
];

/**
 * New times for `request.order`, which is quick enough for every tick of a
 * clock. It plans again only if that costs a docket, a deadline or a wait that
 * `planned` did not.
 */
export function* followRunInSlices(
  request: RunRequest,
  planned: RunPlan | null
): Sliced<RunPlan> {
  const survey = new Survey(request);
  const everyCall = yield* surveyCalls(survey);
  const calls = everyCall.filter(({ options }) => options.length > 0);
  const problem = survey.problemOf(calls);
  const route = keptRoute(survey, { problem, calls });
  const plan = describePlan(survey, everyCall, { problem, calls, route });
  const before = planned ? faultsOf(planned) : [0, 0];
  const hasSlipped =
    faultsOf(plan).some((count, kind) => count > before[kind]) ||
    (planned
      ? plan.unplanned.length > planned.unplanned.length
      : route.leftOut.length > 0);
  return hasSlipped ? yield* planRunInSlices(request) : plan;
}

export function toTheEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export function planRun(request: RunRequest): RunPlan {
  return toTheEnd(planRunInSlices(request));
}
