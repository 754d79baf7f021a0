// Finds the journeys that nothing beats on departure, arrival and rides, in
// order of arrival. A heuristic search from the origin gives the first arrival
// and shows what is within reach. The main search, range RAPTOR, then works back
// from each later arrival in turn, for as long as more journeys are wanted.
// For Arrive By all of this is mirrored: see direction.ts.
import { NONE, listAt } from '../collections/packed';
import { MAX_RIDES, NEVER } from './labels';
import { CrowFlies, RideCounts } from './lowerBounds';
import type { Nodes } from './nodes';
import type { Timetable } from '../timetable/timetable';
import { Raptor, type AccessEgress } from './raptor';
import type { Ride } from './raptorData';
import type { Direction } from './direction';

/** How much time is worth giving up to save changes, in seconds. */
export const ARRIVAL_SLACK = 40 * 60;
/** What each ride beyond the usual number must save, in seconds. */
export const EXTRA_RIDE_SAVING = 30 * 60;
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
  /** Few rides prune hardest, so more are searched only where they pay. */
  usualRides: number;
  /** Ends the search. It is asked of each arrival, in order. */
  isTooLate(arrival: number): boolean;
}

/** Times are on the forward clock. */
export interface ParetoJourney {
  departure: number;
  arrival: number;
  rides: Ride[];
}

/** A call from which the target is a walk away. */
interface TargetCall {
  call: number;
  route: number;
  position: number;
  walk: AccessEgress;
}

function targetCallsOf({ reverse, target }: RangeQuery): TargetCall[] {
  const { nodeCalls, callRoute, callFlags, routeCalls } = reverse.data;
  return target.flatMap(walk =>
    listAt(nodeCalls, walk.node).flatMap(call => {
      const route = callRoute[call];
      const isUsable =
        reverse.allows(route) && callFlags[call] & reverse.boardFlag;
      return isUsable
        ? { call, route, position: call - routeCalls[route], walk }
        : [];
    })
  );
}

export class RangeSearch {
  private readonly heuristic: Raptor;
  private readonly main: Raptor;

  private readonly rideCounts: RideCounts;

  private readonly crowFlies: CrowFlies;
  private targetCalls: TargetCall[] = [];

  constructor(timetable: Timetable, nodes: Nodes) {
    const nodeCount = nodes.count;
    this.crowFlies = new CrowFlies(timetable, nodes);
    this.heuristic = new Raptor(nodeCount, true);
    this.main = new Raptor(nodeCount, false);
    this.rideCounts = new RideCounts(nodeCount);
  }

  /** Only the generator made last may be used. */
  *journeys(query: RangeQuery): Generator<ParetoJourney> {
    this.targetCalls = targetCallsOf(query);
    if (this.targetCalls.length === 0) return;
    const targetNodes = query.target.map(walk => walk.node);
    this.rideCounts.search(query.reverse, targetNodes);
    for (let floor = query.earliest; floor <= query.latest;) {
      floor = yield* this.journeysUntilGap(query, floor);
    }
  }

  /** Returns the departure from which to search after the gap, or NEVER. */
  private *journeysUntilGap(
    query: RangeQuery,
    earliest: number
  ): Generator<ParetoJourney, number> {
    const { heuristic, main } = this;
    let from = this.runHeuristic(query, earliest, query.usualRides);
    const maxRides = this.ridesNeeded(query, earliest, from);
    if (maxRides > query.usualRides) {
      from = this.runHeuristic(query, earliest, maxRides);
    }
    if (from === NEVER) return NEVER;
    const { reverse: direction, origin: target } = query;
    main.reset({ direction, target, maxRides, bounds: heuristic });
    const found: ParetoJourney[] = [];
    let floor = earliest;
    let heuristicFloor = earliest;
    for (let gapFrom = from; from < gapFrom + SERVICE_GAP;) {
      for (const [arrival, walks] of this.arrivalsFrom(query, from)) {
        if (query.isTooLate(arrival)) return NEVER;
        floor = floorAt(found, arrival, floor);
        main.tightenBound(1 - floor);
        for (const { time, rides } of main.run(0 - arrival, walks)) {
          const journey = { departure: 0 - time, arrival, rides };
          found.push(journey);
          gapFrom = arrival;
          if (journey.departure <= query.latest) yield journey;
        }
      }
      from += BATCH;
      floor = floorAt(found, from, floor);
      if (floor > query.latest || query.isTooLate(from)) return NEVER;
      // From a later floor, the heuristic prunes harder.
      if (floor > heuristicFloor && main.effort > heuristic.effort) {
        from = Math.max(from, this.runHeuristic(query, floor, maxRides));
        heuristicFloor = floor;
        main.effort = 0;
      }
    }
    // Limits on staying aboard can hide from one direction what the other saw.
    if (found.length === 0) return floor + SERVICE_GAP;
    return floorAt(found, NEVER, floor);
  }

  /** Returns the first arrival at the target, or NEVER. */
  private runHeuristic(
    { forward: direction, origin, target }: RangeQuery,
    time: number,
    maxRides: number
  ): number {
    const { heuristic, rideCounts: bounds } = this;
    heuristic.reset({ direction, target: [], maxRides, bounds });
    heuristic.run(time, origin);
    return target.reduce(
      (first, { node, seconds }) =>
        Math.min(first, heuristic.alighted.best(node) + seconds),
      NEVER
    );
  }

  /** `usualArrival` is the first with no more than the usual rides. */
  private ridesNeeded(
    { forward: direction, reverse, origin, target, usualRides }: RangeQuery,
    time: number,
    usualArrival: number
  ): number {
    const { main, rideCounts: bounds } = this;
    const deadlineOf = (rides: number): number =>
      usualArrival - (rides - usualRides) * EXTRA_RIDE_SAVING;
    const lastArrival = this.lastArrivalBy(reverse, deadlineOf(usualRides + 1));
    if (lastArrival < time) return usualRides;
    const secondsLeft = this.crowFlies.secondsTo(target.map(walk => walk.node));
    main.reset({ direction, target, maxRides: MAX_RIDES, bounds, secondsLeft });
    main.tightenBound(lastArrival + 1);
    for (let round = usualRides + 1; round < MAX_RIDES; round++) {
      main.tightenBound(
        this.lastArrivalBy(reverse, deadlineOf(round + 1)) + 1,
        round
      );
    }
    let needed = usualRides;
    let mostSaved = 0;
    for (const { time: arrival, rides } of main.run(time, origin)) {
      const saved = deadlineOf(rides.length) - arrival;
      if (saved > mostSaved) [needed, mostSaved] = [rides.length, saved];
    }
    return needed;
  }

  /** When a service last gets to the target by then, from anywhere. */
  private lastArrivalBy(reverse: Direction, time: number): number {
    let last = -NEVER;
    for (const { route, position, walk } of this.targetCalls) {
      const run = reverse.earliestRun(route, position, walk.seconds - time);
      if (run === NONE) continue;
      last = Math.max(last, walk.seconds - reverse.departure(run, position));
    }
    return last;
  }

  /** One batch of the times at which a service and a walk reach the target. */
  private arrivalsFrom(
    { reverse }: RangeQuery,
    from: number
  ): [number, AccessEgress[]][] {
    const arrivals = new Map<number, AccessEgress[]>();
    for (const { call, route, position, walk } of this.targetCalls) {
      const last = from + BATCH - 1 - walk.seconds;
      const isReached = (time: number): boolean =>
        this.heuristic.afterCall(call, 0 - time) < MAX_RIDES;
      if (!isReached(last)) continue;
      const end = reverse.endOf(reverse.data.routeRuns, route);
      let run = reverse.earliestRun(route, position, 0 - last);
      for (; run !== NONE && run !== end; run += reverse.sign) {
        const time = 0 - reverse.departure(run, position);
        const arrival = time + walk.seconds;
        if (arrival < from || !isReached(time)) break;
        if (!arrivals.get(arrival)?.push(walk)) arrivals.set(arrival, [walk]);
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
