// Lower bounds on the rides and the time left to the target, which prune a search.
import {
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
} from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import type { Timetable } from '../timetable/timetable';
import type { Direction } from './direction';
import type { Nodes } from './nodes';
import { CARRIES_ON, routeOf } from './raptorData';
import { TRANSFER } from './transfers';

/** Each gives MAX_RIDES where the target cannot be reached from `time` on. */
export interface LowerBounds {
  /** The rides needed after the one that leaves this call. */
  afterCall(call: number, time: number): number;
  /** The rides needed after the next one, for someone ready at this node. */
  afterBoarding(node: number, time: number): number;
  afterAlighting(node: number, time: number): number;
}

/** In a straight line and with its stops, no service averages 110 km/h. */
const TOP_METRES_PER_SECOND = 30;

/** The least time in which the target could be reached from each node. */
export class CrowFlies {
  /** North, then east, for each node: in seconds at the top speed. */
  private readonly points: Float32Array;
  private readonly seconds: Int32Array;

  constructor(timetable: Timetable, nodes: Nodes) {
    this.seconds = new Int32Array(nodes.count);
    this.points = new Float32Array(nodes.count * 2);
    // The narrowest degree keeps every distance an underestimate.
    const furthest = timetable.data.stopLat.reduce(
      (a, b) => Math.max(a, Math.abs(b)),
      0
    );
    const lonScale = metresPerDegreeOfLongitude(furthest);
    for (let node = 0; node < nodes.count; node++) {
      const { lat, lon } = timetable.stopPoint(nodes.keyOf(node).stop);
      this.points[node * 2] = (lat * METRES_PER_DEGREE) / TOP_METRES_PER_SECOND;
      this.points[node * 2 + 1] = (lon * lonScale) / TOP_METRES_PER_SECOND;
    }
  }

  secondsTo(target: number[]): Int32Array {
    const { points, seconds } = this;
    const [north, east] = points.subarray(target[0] * 2);
    for (let node = 0; node < seconds.length; node++) {
      const y = points[node * 2] - north;
      const x = points[node * 2 + 1] - east;
      seconds[node] = Math.sqrt(x * x + y * y);
    }
    const radius = 1 + Math.max(...target.map(node => seconds[node]));
    for (let node = 0; node < seconds.length; node++) {
      seconds[node] = Math.max(0, seconds[node] - radius);
    }
    return seconds;
  }
}

/** One more level would cover most of a city, and cost more than it saves. */
const LEVELS = 2;

/** From a breadth-first search back from the target, which ignores time. */
export class RideCounts implements LowerBounds {
  private calls = new Uint8Array(0);
  private readonly boarding: Uint8Array;
  private readonly alighting: Uint8Array;

  constructor(nodeCount: number) {
    this.boarding = new Uint8Array(nodeCount);
    this.alighting = new Uint8Array(nodeCount);
  }

  afterCall(call: number): number {
    return this.calls[call];
  }

  afterBoarding(node: number): number {
    return this.boarding[node];
  }

  afterAlighting(node: number): number {
    return this.alighting[node];
  }

  search(reverse: Direction, target: number[]): void {
    const { alighting, boarding } = this;
    const { callFlags, nodeCalls } = reverse.data;
    const { start, items } = reverse.transfers;
    if (this.calls.length < callFlags.length) {
      this.calls = new Uint8Array(callFlags.length);
    }
    this.calls.fill(LEVELS);
    boarding.fill(LEVELS);
    alighting.fill(LEVELS + 1);
    for (const node of target) alighting[node] = 0;
    // Passing over every node in order is quicker than leaping about in memory.
    for (let level = 0; level < LEVELS; level++) {
      for (let node = 0; node < alighting.length; node++) {
        if (alighting[node] !== level) continue;
        const end = nodeCalls.start[node + 1];
        for (let at = nodeCalls.start[node]; at < end; at++) {
          const call = nodeCalls.items[at];
          if (callFlags[call] & reverse.boardFlag)
            this.scanBack(reverse, call, level);
        }
      }
      for (let to = 0; to < boarding.length; to++) {
        if (boarding[to] !== level) continue;
        for (let at = start[to]; at < start[to + 1]; at += TRANSFER.size) {
          const node = items[at + TRANSFER.node];
          alighting[node] = Math.min(alighting[node], level + 1);
        }
      }
    }
  }

  /** Labels the calls before this one, and those of trips that carry on as it. */
  private scanBack(reverse: Direction, from: number, level: number): void {
    const { calls, boarding } = this;
    const { data, sign, onward } = reverse;
    const route = data.callRoute[from];
    const end = reverse.endOf(data.routeCalls, route);
    if (from + sign === end || !reverse.allows(route)) return;
    for (let call = from + sign; call !== end; call += sign) {
      if (calls[call] <= level) return;
      calls[call] = level;
      const node = data.callNode[call];
      boarding[node] = Math.min(boarding[node], level);
    }
    if ((data.routeKind[route] & CARRIES_ON) === 0) return;
    const endRun = data.routeRuns[route + 1];
    for (let run = data.routeRuns[route]; run < endRun; run++) {
      if (onward[run] === NONE) continue;
      const first = reverse.firstOf(
        data.routeCalls,
        routeOf(data, onward[run])
      );
      this.scanBack(reverse, first, level);
    }
  }
}
