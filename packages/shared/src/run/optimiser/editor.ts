// Makes the cheapest single change of a kind to a route.
import type { Problem } from './problem';
import {
  LATE_WEIGHT,
  WORK_WEIGHT,
  routeOf,
  zoneBefore,
  type Route,
} from './route';
import { latenessOf, parkingTime, stopAt, type Stop } from './stop';

/** `stop` goes at `position`, in place of that many stops. */
interface Change {
  stop: Stop;
  position: number;
  replaces: 0 | 1;
}

export class RouteEditor {
  /** Counts what has been tried, so that a search can end without a clock. */
  steps = 0;
  private best: Change | null = null;
  private bestCost = Infinity;
  /** A change that adds this much work cannot beat the best one. */
  private workBound = Infinity;

  constructor(private readonly problem: Problem) {}

  /** Adds a job to a stop, or as a stop of its own in one of `zones`. */
  insert(route: Route, job: number, zones: readonly number[]): Route {
    this.begin(route, Infinity);
    this.tryJoining(route, job);
    this.tryNewStops(route, job, zones);
    return this.best
      ? this.apply(route, this.best)
      : { ...route, leftOut: [...route.leftOut, job] };
  }

  /** Moves a stop to the zone that suits its doors and its neighbours best. */
  rezone(route: Route, position: number): Route {
    const { problem } = this;
    const { zone: current, jobs } = route.stops[position];
    const { zones, walks } = problem.jobs[jobs[0]];
    const { work } = route;
    const drives = problem.drivesFrom(zoneBefore(route, position));
    const next = route.stops[position + 1] as Stop | undefined;
    const direct = next ? drives[next.zone] : 0;
    const workNow = next
      ? work[position + 2] - next.length - work[position]
      : work[position + 1] - work[position];
    this.begin(route, 0);
    for (let index = 0; index < zones.length; index++) {
      const zone = zones[index];
      const driving = Math.max(direct, drives[zone]);
      if (zone === current || driving + 2 * walks[zone] > workNow) continue;
      this.steps += jobs.length;
      const stop = stopAt(problem, zone, jobs);
      if (!stop || driving + stop.length - workNow >= this.workBound) continue;
      const onward = next ? problem.drivesFrom(zone)[next.zone] : 0;
      const added = drives[zone] + stop.length + onward - workNow;
      if (added < this.workBound) this.weigh(route, stop, position, 1, added);
    }
    return this.best ? this.apply(route, this.best) : route;
  }

  private tryJoining(route: Route, job: number): void {
    const { problem } = this;
    const { walks, door, atDoor } = problem.jobs[job];
    this.steps += route.stops.length;
    for (let position = 0; position < route.stops.length; position++) {
      const { zone, jobs, length } = route.stops[position];
      if (walks[zone] === Infinity) continue;
      if (length + atDoor > problem.kerbs[zone].stayLimit) continue;
      for (let place = jobs.length; place >= 0; place--) {
        const sharesWalk =
          (place > 0 && problem.jobs[jobs[place - 1]].door === door) ||
          (place < jobs.length && problem.jobs[jobs[place]].door === door);
        if (!sharesWalk && atDoor + 2 * walks[zone] >= this.workBound) continue;
        const joined = jobs.slice();
        joined.splice(place, 0, job);
        this.steps += 2 * joined.length;
        const stop = stopAt(problem, zone, joined);
        if (stop && stop.length - length < this.workBound)
          this.weigh(route, stop, position, 1, stop.length - length);
      }
    }
  }

  private tryNewStops(
    route: Route,
    job: number,
    zones: readonly number[]
  ): void {
    const { problem } = this;
    const { stops } = route;
    const rows = [problem.drivesFrom(zoneBefore(route, 0))];
    for (let index = 0; index < stops.length; index++)
      rows.push(problem.drivesFrom(stops[index].zone));
    const jobs = [job];
    for (let index = 0; index < zones.length; index++) {
      const zone = zones[index];
      const stop = stopAt(problem, zone, jobs);
      if (!stop) continue;
      // Zones come nearest first, so no later one can do better.
      if (stop.length >= this.workBound) return;
      const onward = problem.drivesFrom(zone);
      this.steps += rows.length;
      for (let position = stops.length; position >= 0; position--) {
        let added = stop.length + rows[position][zone];
        if (position < stops.length) {
          const next = stops[position].zone;
          added += onward[next] - rows[position][next];
        }
        if (added < this.workBound) this.weigh(route, stop, position, 0, added);
      }
    }
  }

  /** Times the rest of the route after a change, and keeps the change if it is the best. */
  private weigh(
    route: Route,
    changed: Stop,
    position: number,
    replaces: 0 | 1,
    addedWork: number
  ): void {
    const { problem } = this;
    const { stops, clock, lateness } = route;
    const end = stops.length;
    let zone = zoneBefore(route, position);
    let next = position + replaces;
    if (position === 0 && problem.kerbs[changed.zone].isBarredFirst) return;
    if (changed.zone === zone) return;
    if (next < end && changed.zone === stops[next].zone) return;

    let now = clock[position];
    let late = lateness[position];
    let cost = addedWork * WORK_WEIGHT;
    for (let stop = changed; ; stop = stops[next++]) {
      this.steps += 3;
      now += problem.drivesFrom(zone)[stop.zone];
      const parksAt = parkingTime(problem, stop, now);
      if (parksAt === Infinity) return;
      if (parksAt > stop.onTimeUntil) {
        this.steps += 2 * stop.jobs.length;
        late += latenessOf(problem, stop, parksAt);
      }
      now = parksAt + stop.length;
      if (now < stop.heldUntil) now = stop.heldUntil;
      zone = stop.zone;
      const lateCost = (late - lateness[next]) * LATE_WEIGHT;
      // Once a wait has absorbed the change, the rest is as it was.
      if (next === end || (stop !== changed && now === clock[next])) {
        cost += lateCost + now - clock[next];
        break;
      }
      if (lateCost > 0 && lateCost + cost >= this.bestCost) return;
    }
    if (cost >= this.bestCost) return;
    this.begin(route, cost);
    this.best = { stop: changed, position, replaces };
  }

  private begin(route: Route, costToBeat: number): void {
    const end = route.stops.length;
    const waiting = route.clock[end] - route.clock[0] - route.work[end];
    this.best = null;
    this.bestCost = costToBeat;
    // Added work delays the finish, except so far as it takes the place of waiting.
    this.workBound = Math.min(
      costToBeat / WORK_WEIGHT,
      (costToBeat + waiting) / (1 + WORK_WEIGHT)
    );
  }

  private apply(route: Route, { stop, position, replaces }: Change): Route {
    const stops = route.stops.slice();
    stops.splice(position, replaces, stop);
    this.steps += 4 * stops.length;
    return routeOf(this.problem, stops, route.leftOut);
  }
}
