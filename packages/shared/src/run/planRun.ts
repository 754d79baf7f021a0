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
import { Survey, type Errand } from './survey';

/** Far zones to choose from, once the nearest alone has left a docket out. */
const FAR_ZONES = 4;

const isClose = ({ metres }: { metres: number }): boolean =>
  metres <= CLOSE_WALK_METRES;
const opensCloseBy = ({ options }: Errand, seconds: number): boolean =>
  options.some(option => isClose(option) && option.opensAt <= seconds);

/** Looks further than a close walk only for a door that may have no close zone. */
function* surveyErrands(survey: Survey): Sliced<Errand[]> {
  const { dockets, startsAt } = survey.request;
  const errands: Errand[] = [];
  for (const docket of dockets) {
    if (!docket.door) continue;
    const errand = survey.errandFor(docket, docket.door);
    const wantedAt = Math.max(survey.secondsAt(startsAt), errand.job.earliest);
    const reach = survey.longestWalk(errand);
    const isServed =
      opensCloseBy(errand, wantedAt) || reach <= CLOSE_WALK_METRES;
    errands.push(
      isServed || !isInCbd(errand.door)
        ? errand
        : survey.errandFor(docket, errand.door, reach)
    );
    yield;
  }
  return errands;
}

/** Each door's close zones, and the nearest others where none opens before `endsAt`. */
function withinReach(
  errands: Errand[],
  endsAt: number,
  farZones: number
): Errand[] {
  return errands
    .map(errand => {
      const close = errand.options.filter(isClose);
      const far = errand.options.filter(option => !isClose(option));
      const inTime = far.filter(
        ({ opensAt }) => opensAt <= Math.max(endsAt, errand.job.earliest)
      );
      const added = opensCloseBy(errand, endsAt)
        ? []
        : (inTime.length > 0 ? inTime : far).slice(0, farZones);
      return { ...errand, options: [...close, ...added] };
    })
    .filter(({ options }) => options.length > 0);
}

/** The order being driven, without the stops that have become illegal. */
function keptRoute(
  survey: Survey,
  { problem, errands }: Omit<Solution, 'route'>
): Route {
  const waiting = new Map(errands.map(({ docket }, job) => [docket.id, job]));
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
    for (const job of jobs) waiting.delete(errands[job].docket.id);
  }
  return routeOf(problem, stops, [...waiting.values()]);
}

function* solve(survey: Survey, errands: Errand[]): Sliced<Solution> {
  const problem = survey.problemOf(errands);
  const best = yield* searchRoutes(problem);
  if (!survey.request.order?.length) return { problem, errands, route: best };
  const kept = yield* completeRoute(
    problem,
    keptRoute(survey, { problem, errands })
  );
  const isWorthIt = isBetter(best, kept, RUN_TIMING.worthChangingMin * 60);
  return { problem, errands, route: isWorthIt ? best : kept };
}

/** Callers refuse a passenger vehicle first, since no zone is open to it. */
export function* planRunInSlices(request: RunRequest): Sliced<RunPlan> {
  const survey = new Survey(request);
  const everyErrand = yield* surveyErrands(survey);
  // How far a door may be depends on when the run ends, and the reverse. So
  // begin with the soonest that it could end, and plan again if that mattered.
  let endsAt = everyErrand.reduce(
    (sum, { job }) => Math.max(sum + job.atDoor, job.earliest),
    survey.secondsAt(request.startsAt)
  );
  let farZones = 1;
  for (;;) {
    const solution = yield* solve(
      survey,
      withinReach(everyErrand, endsAt, farZones)
    );
    const { route, errands } = solution;
    const finish = route.clock[route.stops.length];
    const isFar = (job: number): boolean =>
      !errands[job].options.every(isClose);
    const couldBeClose = route.stops.some(({ zone, jobs }) =>
      jobs.some(
        job =>
          errands[job].options.some(
            each => each.zone === zone && !isClose(each)
          ) && opensCloseBy(errands[job], finish)
      )
    );
    if (couldBeClose) endsAt = finish;
    else if (farZones === 1 && route.leftOut.some(isFar)) farZones = FAR_ZONES;
    else return describePlan(survey, everyErrand, solution);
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
  const everyErrand = yield* surveyErrands(survey);
  const errands = everyErrand.filter(({ options }) => options.length > 0);
  const problem = survey.problemOf(errands);
  const route = keptRoute(survey, { problem, errands });
  const plan = describePlan(survey, everyErrand, { problem, errands, route });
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
