// Chooses the order and the zones together, by ruin and recreate: take out a
// few jobs, put each back where it costs least, and keep the result unless it
// is worse by more than a threshold that shrinks to nothing.
import { RouteEditor } from './editor';
import type { Problem } from './problem';
import { costOf, isBetter, routeOf, type Route } from './route';
import {
  neighboursOf,
  seededRandom,
  stretchOfJobs,
  withStretchMoved,
  without,
  type Random,
} from './ruin';

/** Work that pauses often, so that a screen can draw between its slices. */
export type Sliced<Result> = Generator<void, Result, void>;

const LEAST_STEPS = 100_000;
const STEPS_PER_JOB = 25_000;
const MOST_REMOVED = 10;
/** In seconds of finish time. */
const FIRST_THRESHOLD = 240;
/** The last part of the search only improves on the best route. */
const POLISH_SHARE = 0.1;

/** Inserts the jobs that a route leaves out, the most urgent first. */
export function* completeRoute(
  problem: Problem,
  { stops, leftOut }: Route
): Sliced<Route> {
  const editor = new RouteEditor(problem);
  const urgency = (job: number): number =>
    Math.min(problem.jobs[job].latest, Number.MAX_SAFE_INTEGER);
  let route = routeOf(problem, stops, []);
  for (const job of [...leftOut].sort((a, b) => urgency(a) - urgency(b))) {
    route = editor.insert(route, job, problem.jobs[job].zones);
    yield;
  }
  return route;
}

class Search {
  readonly editor: RouteEditor;
  readonly random: Random = seededRandom();
  private readonly neighbours: (number[] | undefined)[] = [];

  constructor(private readonly problem: Problem) {
    this.editor = new RouteEditor(problem);
  }

  vary(route: Route): Route {
    const { problem, random, editor } = this;
    editor.steps += 20 + 4 * problem.jobs.length;
    const isMove = route.stops.length > 2 && random(4) === 0;
    let varied = isMove
      ? withStretchMoved(problem, route, random)
      : this.recreate(route, this.jobsToRemove(route));
    for (let position = 0; position < varied.stops.length; position++) {
      const stop = varied.stops[position];
      const was = route.stops.indexOf(stop);
      const isUntouched =
        was >= 0 &&
        route.stops[was - 1]?.zone === varied.stops[position - 1]?.zone &&
        route.stops[was + 1]?.zone === varied.stops[position + 1]?.zone;
      if (!isUntouched) varied = editor.rezone(varied, position);
    }
    return varied;
  }

  private jobsToRemove(route: Route): number[] {
    const { problem, random, neighbours } = this;
    const { leftOut, stops } = route;
    const count = 1 + random(MOST_REMOVED);
    const around = (size: number): number[] => {
      const job = random(problem.jobs.length);
      return (neighbours[job] ??= neighboursOf(problem, job)).slice(0, size);
    };
    const kind = stops.length === 0 ? 0 : random(4);
    const half = Math.ceil(count / 2);
    const jobs =
      kind < 2
        ? around(count)
        : kind === 2
          ? stretchOfJobs(route, count, random)
          : [...around(half), ...around(half)];
    if (leftOut.length > 0) jobs.push(leftOut[random(leftOut.length)]);
    return [...new Set(jobs)];
  }

  private recreate(whole: Route, jobs: number[]): Route {
    const { problem, random, editor } = this;
    let route = without(problem, whole, jobs);
    // A zone that is second best for one door may be the best for several.
    let isGamble = random(3) === 0;
    while (jobs.length > 0) {
      const [job] = jobs.splice(random(jobs.length), 1);
      const { zones } = problem.jobs[job];
      const tried = isGamble
        ? [zones[random(1 + random(zones.length))]]
        : zones;
      route = editor.insert(route, job, tried);
      isGamble = false;
    }
    return route;
  }
}

/** Every job must have at least one zone. */
export function* searchRoutes(problem: Problem): Sliced<Route> {
  if (problem.jobs.length === 0) return routeOf(problem, [], []);
  const empty = routeOf(problem, [], [...problem.jobs.keys()]);
  let best = yield* completeRoute(problem, empty);
  const search = new Search(problem);
  const budget = LEAST_STEPS + STEPS_PER_JOB * problem.jobs.length;
  const roaming = budget * (1 - POLISH_SHARE);
  let current = best;
  while (search.editor.steps < budget) {
    const heat = 1 - search.editor.steps / roaming;
    const route = search.vary(heat > 0 ? current : best);
    const threshold = search.random(FIRST_THRESHOLD) * heat;
    if (costOf(route) <= costOf(current) + threshold) current = route;
    if (isBetter(route, best)) best = route;
    yield;
  }
  return best;
}
