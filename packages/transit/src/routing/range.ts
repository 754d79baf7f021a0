// Finds the journeys that nothing beats on departure, arrival and changes, in
// order of arrival. A heuristic search from the origin gives the first arrival
// and shows what is within reach. Range RAPTOR then works back from each later
// arrival in turn, keeping its labels, for as long as more journeys are wanted.
// For Arrive By all of this is mirrored: see direction.ts.
import { DAY, SECOND } from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import { NEVER } from './labels';
import { Raptor, type AccessEgress } from './raptor';
import type { Ride } from './raptorData';
import type { Direction } from './direction';

/** How much time is worth giving up to save changes, in seconds. */
export const ARRIVAL_SLACK = 40 * 60;
/** How many seconds of arrivals are listed at once. */
const BATCH = 15 * 60;
/** This many seconds of arrivals with no journey are a gap in service. */
const SERVICE_GAP = 2 * 60 * 60;

interface RangeQuery {
  /** In the query's direction, and against it. */
  forward: Direction;
  reverse: Direction;
  origin: AccessEgress[];
  target: AccessEgress[];
  /** The first and last departures wanted, on the forward clock. */
  earliest: number;
  latest: number;
}

/** Times are on the forward clock. */
export interface ParetoJourney {
  departure: number;
  arrival: number;
  rides: Ride[];
}

export class RangeSearch {
  private readonly heuristic: Raptor;
  private readonly main: Raptor;

  constructor(nodeCount: number) {
    this.heuristic = new Raptor(nodeCount, null);
    this.main = new Raptor(nodeCount, this.heuristic);
  }

  /** Only the generator made last may be used. */
  *journeys(query: RangeQuery): Generator<ParetoJourney> {
    const { heuristic, main } = this;
    main.reset(query.reverse, query.origin);
    const found: ParetoJourney[] = [];
    let heuristicFrom = query.earliest;
    let from = this.runHeuristic(query, heuristicFrom);
    let floor = query.earliest;
    let idleSince = from;
    while (from < NEVER && floor <= query.latest) {
      for (const [arrival, walks] of this.arrivalsFrom(query, from)) {
        floor = floorAt(found, arrival, floor);
        main.tightenBound(1 - floor);
        for (const { time, rides } of main.run(0 - arrival, walks)) {
          const journey = { departure: 0 - time, arrival, rides };
          found.push(journey);
          idleSince = arrival;
          if (journey.departure <= query.latest) yield journey;
        }
      }
      from += BATCH;
      floor = floorAt(found, from, floor);
      // A new heuristic search skips a gap in service, and prunes harder.
      const isIdle = from > idleSince + SERVICE_GAP;
      if (isIdle || main.effort > 2 * heuristic.effort) {
        if (floor > heuristicFrom) {
          from = Math.max(
            from,
            this.runHeuristic(query, (heuristicFrom = floor))
          );
          idleSince = from;
          main.effort = 0;
        } else if (isIdle && from > query.latest + DAY / SECOND) return;
      }
    }
  }

  /** Returns the first arrival at the target, or NEVER. */
  private runHeuristic(query: RangeQuery, time: number): number {
    this.heuristic.reset(query.forward, []);
    this.heuristic.run(time, query.origin);
    return query.target.reduce(
      (first, { node, seconds }) =>
        Math.min(first, this.heuristic.alighted.best(node) + seconds),
      NEVER
    );
  }

  /** One batch of the times at which a service and a walk reach the target. */
  private arrivalsFrom(
    { reverse, target }: RangeQuery,
    from: number
  ): [number, AccessEgress[]][] {
    const { nodeCalls, callRoute, routeCalls, routeRuns } = reverse.data;
    const arrivals = new Map<number, AccessEgress[]>();
    for (const walk of target) {
      const { node, seconds } = walk;
      const reached = this.heuristic.alighted.best(node);
      const first = Math.max(from - seconds, reached);
      const last = from + BATCH - 1 - seconds;
      if (first > last) continue;
      for (let i = nodeCalls.start[node]; i < nodeCalls.start[node + 1]; i++) {
        const route = callRoute[nodeCalls.items[i]];
        const position = nodeCalls.items[i] - routeCalls[route];
        if (!reverse.allows(route)) continue;
        const end = reverse.endOf(routeRuns, route);
        let run = reverse.earliestRun(route, position, 0 - last);
        for (; run !== NONE && run !== end; run += reverse.sign) {
          const time = 0 - reverse.departure(run, position);
          if (time < first) break;
          const walks = arrivals.get(time + seconds);
          if (walks) walks.push(walk);
          else arrivals.set(time + seconds, [walk]);
        }
      }
    }
    return [...arrivals].sort(([a], [b]) => a - b);
  }
}

/**
 * The earliest departure worth offering for an arrival: after that of every
 * journey which gets there more than ARRIVAL_SLACK sooner.
 */
function floorAt(
  found: ParetoJourney[],
  arrival: number,
  known: number
): number {
  return found.reduce(
    (floor, journey) =>
      journey.arrival + ARRIVAL_SLACK < arrival
        ? Math.max(floor, journey.departure + 1)
        : floor,
    known
  );
}
