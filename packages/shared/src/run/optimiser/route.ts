// An order of stops with its times, and how good it is.
import { START, type Problem } from './problem';
import { latenessOf, parkingTime, stopAt, type Stop } from './stop';

export interface Route {
  stops: readonly Stop[];
  /** Entry n is the state after n stops, so entry 0 is the start. */
  clock: number[];
  lateness: number[];
  /** Driving and stopping, without the waits. */
  work: number[];
  leftOut: number[];
}

/** These blend the three aims into one cost, for a search to descend. */
const LEFT_OUT_WEIGHT = 1e9;
export const LATE_WEIGHT = 100;
/** Keeps a route tidy even when a door that opens late fixes its finish. */
export const WORK_WEIGHT = 0.25;

/** Times the stops in order. The jobs of one that cannot be made are left out. */
export function routeOf(
  problem: Problem,
  stops: readonly Stop[],
  leftOut: readonly number[]
): Route {
  const made: Stop[] = [];
  const route = {
    stops: made,
    clock: [problem.startsAt],
    lateness: [0],
    work: [0],
    leftOut: leftOut.slice(),
  };
  for (let index = 0; index < stops.length; index++) {
    let stop: Stop | null = stops[index];
    let at = made.length;
    // A stay cannot be renewed on the spot, so two stops in one zone are one.
    if (at > 0 && made[at - 1].zone === stop.zone)
      stop = stopAt(problem, stop.zone, made[--at].jobs.concat(stop.jobs));
    if (stop && (at > 0 || !problem.kerbs[stop.zone].isBarredFirst)) {
      const drive = problem.drivesFrom(zoneBefore(route, at))[stop.zone];
      const parksAt = parkingTime(problem, stop, route.clock[at] + drive);
      if (parksAt < Infinity) {
        const late =
          parksAt > stop.onTimeUntil ? latenessOf(problem, stop, parksAt) : 0;
        made[at] = stop;
        route.clock[at + 1] = Math.max(parksAt + stop.length, stop.heldUntil);
        route.lateness[at + 1] = route.lateness[at] + late;
        route.work[at + 1] = route.work[at] + drive + stop.length;
        continue;
      }
    }
    route.leftOut.push(...stops[index].jobs);
  }
  return route;
}

export function zoneBefore({ stops }: Route, position: number): number {
  return position === 0 ? START : stops[position - 1].zone;
}

export function costOf(route: Route): number {
  const end = route.stops.length;
  return (
    route.leftOut.length * LEFT_OUT_WEIGHT +
    route.lateness[end] * LATE_WEIGHT +
    route.clock[end] +
    route.work[end] * WORK_WEIGHT
  );
}

/** Fewer left out, then less late, then sooner by more than `margin`. */
export function isBetter(a: Route, b: Route, margin = 0): boolean {
  const [endA, endB] = [a.stops.length, b.stops.length];
  const difference =
    a.leftOut.length - b.leftOut.length ||
    a.lateness[endA] - b.lateness[endB] ||
    a.clock[endA] + margin - b.clock[endB] ||
    a.work[endA] - b.work[endB];
  return difference < 0;
}
