// Finds the journeys that nothing beats on departure, arrival and changes, in
// order of arrival. A scouting search from the origin gives the first arrival
// and shows what is within reach. Range RAPTOR then works back from each later
// arrival in turn, keeping its labels, for as long as more journeys are wanted.
// For Arrive By all of this is mirrored: see view.ts.
import { DAY, SECOND } from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import { NEVER } from './labels';
import { Raptor, type EndWalk } from './raptor';
import type { Ride } from './raptorData';
import type { View } from './direction';

/** How much time is worth giving up to save changes, in seconds. */
export const PATIENCE = 40 * 60;
/** How many seconds of arrivals are listed at once. */
const BATCH = 15 * 60;
/** This many seconds of arrivals with no journey are taken as a lull. */
const LULL = 2 * 60 * 60;

interface RangeQuery {
  /** In the query's direction, and against it. */
  outward: View;
  homeward: View;
  origin: EndWalk[];
  target: EndWalk[];
  /** The first and last departures wanted, on the outward clock. */
  earliest: number;
  latest: number;
}

/** Times are on the outward clock. */
export interface Found {
  departure: number;
  arrival: number;
  rides: Ride[];
}

export class RangeSearch {
  private readonly scout: Raptor;
  private readonly tracer: Raptor;

  constructor(nodeCount: number) {
    this.scout = new Raptor(nodeCount, null);
    this.tracer = new Raptor(nodeCount, this.scout);
  }

  /** Only the generator made last may be used. */
  *journeys(query: RangeQuery): Generator<Found> {
    const { scout, tracer } = this;
    tracer.reset(query.homeward, query.origin);
    const found: Found[] = [];
    let scoutedFrom = query.earliest;
    let from = this.scoutFrom(query, scoutedFrom);
    let floor = query.earliest;
    let idleSince = from;
    while (from < NEVER && floor <= query.latest) {
      for (const [arrival, walks] of this.arrivalsFrom(query, from)) {
        floor = floorAt(found, arrival, floor);
        tracer.wantBefore(1 - floor);
        for (const { time, rides } of tracer.run(0 - arrival, walks)) {
          const journey = { departure: 0 - time, arrival, rides };
          found.push(journey);
          idleSince = arrival;
          if (journey.departure <= query.latest) yield journey;
        }
      }
      from += BATCH;
      floor = floorAt(found, from, floor);
      // Scouting again from the floor skips a lull, and prunes harder.
      const isIdle = from > idleSince + LULL;
      if (isIdle || tracer.effort > 2 * scout.effort) {
        if (floor > scoutedFrom) {
          from = Math.max(from, this.scoutFrom(query, (scoutedFrom = floor)));
          idleSince = from;
          tracer.effort = 0;
        } else if (isIdle && from > query.latest + DAY / SECOND) return;
      }
    }
  }

  /** Returns the first arrival at the target, or NEVER. */
  private scoutFrom(query: RangeQuery, time: number): number {
    this.scout.reset(query.outward, []);
    this.scout.run(time, query.origin);
    return query.target.reduce(
      (first, { node, seconds }) =>
        Math.min(first, this.scout.alighted.best(node) + seconds),
      NEVER
    );
  }

  /** One batch of the times at which a service and a walk reach the target. */
  private arrivalsFrom(
    { homeward, target }: RangeQuery,
    from: number
  ): [number, EndWalk[]][] {
    const { nodeCalls, callLane, laneCalls, laneRuns } = homeward.sheet;
    const arrivals = new Map<number, EndWalk[]>();
    for (const walk of target) {
      const { node, seconds } = walk;
      const reached = this.scout.alighted.best(node);
      const first = Math.max(from - seconds, reached);
      const last = from + BATCH - 1 - seconds;
      if (first > last) continue;
      for (let i = nodeCalls.start[node]; i < nodeCalls.start[node + 1]; i++) {
        const lane = callLane[nodeCalls.items[i]];
        const position = nodeCalls.items[i] - laneCalls[lane];
        if (!homeward.allows(lane)) continue;
        const end = homeward.endOf(laneRuns, lane);
        let run = homeward.firstRunFrom(lane, position, 0 - last);
        for (; run !== NONE && run !== end; run += homeward.sign) {
          const time = 0 - homeward.departure(run, position);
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
 * journey which gets there more than PATIENCE sooner.
 */
function floorAt(found: Found[], arrival: number, known: number): number {
  return found.reduce(
    (floor, journey) =>
      journey.arrival + PATIENCE < arrival
        ? Math.max(floor, journey.departure + 1)
        : floor,
    known
  );
}
