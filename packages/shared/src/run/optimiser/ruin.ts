// Ways to disturb a route, so that mending it may find a better one.
import type { Problem } from './problem';
import { routeOf, zoneBefore, type Route } from './route';
import { stopAt, type Stop } from './stop';

/** A whole number from 0 up to, but not including, `bound`. */
export type Random = (bound: number) => number;

/** Marsaglia's xorshift, always from one seed: the same input gives the same plan. */
export function seededRandom(): Random {
  let state = 0x2545f491;
  return bound => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 1) % bound;
  };
}

/** The route without these jobs; any others that this unseats are left out. */
export function without(
  problem: Problem,
  route: Route,
  jobs: readonly number[]
): Route {
  const isKept = (job: number): boolean => !jobs.includes(job);
  const stops: Stop[] = [];
  for (const stop of route.stops) {
    const kept = stop.jobs.filter(isKept);
    if (kept.length === stop.jobs.length) stops.push(stop);
    // Fewer jobs never make a stop longer.
    else if (kept.length > 0) stops.push(stopAt(problem, stop.zone, kept)!);
  }
  return routeOf(problem, stops, route.leftOut.filter(isKept));
}

/** Every job by how near its door is to this one's, itself first. */
export function neighboursOf(
  { jobs, drivesFrom }: Problem,
  index: number
): number[] {
  const job = jobs[index];
  const drives = drivesFrom(job.zones[0]);
  const gaps = jobs.map((other, otherIndex) => {
    if (otherIndex === index) return -1;
    const [zone] = other.zones;
    const there = Math.min(drives[zone], drivesFrom(zone)[job.zones[0]]);
    // A door across the street can be a long drive away.
    return Math.min(there, other.walks[job.zones[0]] / 4);
  });
  return [...jobs.keys()].sort((a, b) => gaps[a] - gaps[b]);
}

/** The jobs of a few stops in a row, at least `count` where there are so many. */
export function stretchOfJobs(
  { stops }: Route,
  count: number,
  random: Random
): number[] {
  const jobs: number[] = [];
  let position = random(stops.length);
  while (position < stops.length && jobs.length < count)
    jobs.push(...stops[position++].jobs);
  return jobs;
}

/** Lifts out some stops, perhaps reversed, and puts them where they add least driving. */
export function withStretchMoved(
  problem: Problem,
  route: Route,
  random: Random
): Route {
  const rest = route.stops.slice();
  const from = random(rest.length);
  const stretch = rest.splice(from, 1 + random(rest.length));
  const isReversed = random(2) === 0;
  if (isReversed) stretch.reverse();
  const onward = problem.drivesFrom(stretch[stretch.length - 1].zone);
  const shorter = { ...route, stops: rest };
  let [best, least] = [from, Infinity];
  for (let position = 0; position <= rest.length; position++) {
    if (position === from && !isReversed) continue;
    const drives = problem.drivesFrom(zoneBefore(shorter, position));
    const next = rest[position] as Stop | undefined;
    const added =
      drives[stretch[0].zone] +
      (next ? onward[next.zone] - drives[next.zone] : 0);
    if (added < least) [best, least] = [position, added];
  }
  rest.splice(best, 0, ...stretch);
  return routeOf(problem, rest, route.leftOut);
}
