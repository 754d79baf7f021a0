// RAPTOR (Delling, Pajor and Werneck, 2012): each round adds one ride. Labels
// outlast a run, so running it again for an earlier departure is range RAPTOR.
import { NONE } from '../collections/packed';
import { withRoom } from '../collections/pools';
import { TRANSFER } from './transfers';
import { Labels, MAX_RIDES, NEVER } from './labels';
import type { LowerBounds } from './lowerBounds';
import { Marks } from './marks';
import { ReachedTrips } from './reachedTrips';
import { CARRIES_ON, routeOf, type Ride } from './raptorData';
import { Parents } from './parents';
import type { Direction } from './direction';

/** How far down a route to look for runs that carry on, in seconds. */
const CONTINUATION_WINDOW = 4 * 60 * 60;
/** How many times a ride may carry on as another trip. */
const MAX_CONTINUATIONS = 3;

/** A walk between a node and one end of the journey. */
export interface AccessEgress {
  node: number;
  seconds: number;
  metres: number;
}

export interface TargetArrival {
  time: number;
  rides: Ride[];
}

export interface RaptorQuery {
  direction: Direction;
  target: AccessEgress[];
  maxRides: number;
  bounds: LowerBounds;
  /** By node, a lower bound on the time to the target. */
  secondsLeft?: Int32Array;
}

/** A finished search gives lower bounds to one in the opposite direction. */
export class Raptor implements LowerBounds {
  /** When one can board, and step off: apart, so that no walk follows another. */
  readonly ready: Labels;
  readonly alighted: Labels;
  /** For each round, the arrival at the target that is to be beaten. */
  private readonly targetBound = new Int32Array(2 * MAX_RIDES);
  /** Calls scanned so far: a measure of effort that needs no clock. */
  effort = 0;

  private direction!: Direction;
  private bounds!: LowerBounds;
  private secondsLeft: Int32Array | undefined;
  private maxRides = MAX_RIDES;
  private round = 0;
  private readonly parents = new Parents();
  /** For each marked node, its entry in `parents`. */
  private readonly readyStep: Int32Array;
  private readonly alightedStep: Int32Array;
  private target: AccessEgress[] = [];
  /** The calls at which this round may board. */
  private boardings = new Marks(0);
  /** For each run, the best round and continuation in which it was joined. */
  private joined = new Uint8Array(0);
  private reached = new ReachedTrips(0);
  /** How the ride being followed began. */
  private boardedStep = NONE;
  private boardedRun = NONE;
  private boardedPosition = 0;

  /** A heuristic search runs once for each reset, and keeps no parents. */
  constructor(
    nodeCount: number,
    private readonly isHeuristic: boolean
  ) {
    this.ready = new Labels(nodeCount);
    this.alighted = new Labels(nodeCount);
    this.readyStep = new Int32Array(nodeCount);
    this.alightedStep = new Int32Array(nodeCount);
  }

  afterCall(call: number, time: number): number {
    return this.reached.firstRoundBy(call, 0 - time);
  }

  afterBoarding(node: number, time: number): number {
    return this.alighted.firstRoundBy(node, 0 - time);
  }

  afterAlighting(node: number, time: number): number {
    return this.ready.firstRoundBy(node, 0 - time);
  }

  reset({
    direction,
    target,
    maxRides,
    bounds,
    secondsLeft,
  }: RaptorQuery): void {
    this.secondsLeft = secondsLeft;
    this.direction = direction;
    this.bounds = bounds;
    this.maxRides = maxRides;
    this.effort = 0;
    this.ready.reset(maxRides);
    this.alighted.reset(maxRides);
    this.targetBound.fill(NEVER).fill(-NEVER, maxRides);
    this.target = target;
    // With room to spare, since each date and each live update differs in size.
    if (this.joined.length < direction.onward.length) {
      this.joined = new Uint8Array(2 * direction.onward.length);
    }
    this.joined.fill(0xff, 0, direction.onward.length);
    const callCount = direction.data.callNode.length;
    if (this.reached.size < callCount) {
      this.reached = new ReachedTrips(withRoom(callCount));
      this.boardings = new Marks(withRoom(callCount));
    }
    this.reached.clear(callCount);
  }

  /** From this round on, only arrivals before `time` are wanted. */
  tightenBound(time: number, round = 0): void {
    for (let later = round; later < MAX_RIDES; later++) {
      this.targetBound[later] = Math.min(this.targetBound[later], time);
    }
  }

  /** Sets out at `time`, and gives each arrival that beats those known. */
  run(time: number, walks: AccessEgress[]): TargetArrival[] {
    const { ready, alighted } = this;
    const arrivals: TargetArrival[] = [];
    this.parents.clear();
    for (const { node, seconds } of walks) {
      if (time + seconds >= ready.rounds[0][node]) continue;
      ready.rounds[0][node] = time + seconds;
      ready.marks.add(node);
      this.readyStep[node] = NONE;
    }
    for (let round = 0; round < this.maxRides; round++) {
      this.round = round;
      const readyCount = ready.endRound(round);
      if (readyCount === 0) break;
      this.queueRoutes(readyCount);
      this.scanRoutes();
      const arrival = this.reachTarget();
      if (arrival) arrivals.push(arrival);
      const alightedCount = alighted.endRound(round);
      if (round + 1 < this.maxRides) this.considerTransfers(alightedCount);
    }
    return arrivals;
  }

  private queueRoutes(nodeCount: number): void {
    const { bounds, round, boardings, reached } = this;
    const { start, items } = this.direction.data.nodeCalls;
    const nodes = this.ready.marks.items;
    const ready = this.ready.rounds[round];
    for (let i = 0; i < nodeCount; i++) {
      const node = nodes[i];
      const time = ready[node];
      if (!this.isPromising(bounds.afterBoarding(node, time), node, time))
        continue;
      const end = start[node + 1];
      for (let at = start[node]; at < end; at++) {
        const call = items[at];
        if (this.isDeadEnd(call, node, time)) continue;
        if (!reached.isTooLate(call, round, time)) boardings.add(call);
      }
    }
  }

  /** Whether that many more rides, from `time` on, might beat the target bound. */
  private isPromising(moreRides: number, node: number, time: number): boolean {
    const { secondsLeft } = this;
    const soonest = secondsLeft ? time + secondsLeft[node] : time;
    return soonest < this.targetBound[this.round + moreRides];
  }

  private isDeadEnd(call: number, node: number, time: number): boolean {
    return !this.isPromising(this.bounds.afterCall(call, time), node, time);
  }

  private scanRoutes(): void {
    const { boardings } = this;
    const { sign } = this.direction;
    const count = boardings.list();
    let passed = -sign * NEVER;
    for (let i = 0; i < count; i++) {
      const call = boardings.items[sign === 1 ? i : count - 1 - i];
      if (Math.imul(call - passed, sign) <= 0) continue;
      passed = this.scanRoute(call);
      this.effort += 1 + Math.abs(passed - call);
    }
    boardings.clear();
  }

  /**
   * Boards, and takes an earlier run wherever one can be caught, for as long as
   * that beats the trips already reached. Returns the last call that it dealt with.
   */
  private scanRoute(call: number): number {
    const { direction, isHeuristic, round, reached } = this;
    const { data, sign, boardFlag, alightFlag } = direction;
    const { routeCalls, routeRuns, callNode, callFlags } = data;
    const route = data.callRoute[call];
    const lastCall = direction.endOf(routeCalls, route) - sign;
    if (call === lastCall || !direction.allows(route)) return lastCall;
    if ((callFlags[call] & boardFlag) === 0) return call;
    const rival = reached.runFrom(call, round);
    let run = this.board(route, call, rival);
    if (run === rival) return call;

    const ready = this.ready.rounds[round];
    const alighted = this.alighted.rounds[round];
    const firstRun = direction.firstOf(routeRuns, route);
    for (let position = call - routeCalls[route]; ;) {
      const deadline =
        run === firstRun ? -NEVER : direction.departure(run - sign, position);
      if (
        ready[callNode[call]] <= deadline &&
        this.boardings.has(call) &&
        (callFlags[call] & boardFlag) !== 0
      ) {
        run = this.board(route, call, run);
        continue;
      }
      if (
        this.isDeadEnd(call, callNode[call], direction.departure(run, position))
      )
        return call;
      reached.note(call, round, run, deadline);
      call += sign;
      position += sign;
      const time = direction.arrival(run, position);
      if (isHeuristic) reached.arrive(call, round, time);
      const node = callNode[call];
      if (time < alighted[node] && (callFlags[call] & alightFlag) !== 0) {
        this.alight(node, time, run, position);
      }
      if (call === lastCall) break;
      const known = reached.runFrom(call, round);
      if (known !== NONE && Math.imul(run - known, sign) >= 0)
        return call - sign;
    }
    if (data.routeKind[route] & CARRIES_ON) this.stayAboard(route, run);
    return lastCall;
  }

  /** Gets on the first run that can be caught before `rival`, or else on that. */
  private board(route: number, call: number, rival: number): number {
    const { direction } = this;
    const { callNode, routeCalls, routeRuns } = direction.data;
    const node = callNode[call];
    const time = this.ready.rounds[this.round][node];
    const position = call - routeCalls[route];
    this.boardedPosition = position;
    this.boardedStep = this.readyStep[node];
    return (this.boardedRun =
      rival === NONE
        ? direction.earliestRun(route, position, time)
        : direction.backFrom(
            rival,
            direction.firstOf(routeRuns, route),
            position,
            time
          ));
  }

  /** A later run of the route may carry on where the first does not. */
  private stayAboard(route: number, caught: number): void {
    const { direction, boardedPosition } = this;
    const end = direction.endOf(direction.data.routeRuns, route);
    const call = direction.data.routeCalls[route] + boardedPosition;
    const node = direction.data.callNode[call];
    const latest =
      direction.departure(caught, boardedPosition) + CONTINUATION_WINDOW;
    for (let run = caught; run !== end; run += direction.sign) {
      const time = direction.departure(run, boardedPosition);
      if (time > latest || this.isDeadEnd(call, node, time)) return;
      this.boardedRun = run;
      let next = direction.onward[run];
      for (let hop = 0; hop < MAX_CONTINUATIONS && next !== NONE; hop++) {
        const rank = this.round * MAX_CONTINUATIONS + hop;
        if (this.joined[next] <= rank || !this.scanThroughRun(next)) break;
        this.joined[next] = rank;
        next = direction.onward[next];
      }
    }
  }

  /** Returns false if the run may not be used. */
  private scanThroughRun(run: number): boolean {
    const { direction, round } = this;
    const { routeCalls, callNode, callFlags } = direction.data;
    const route = routeOf(direction.data, run);
    if (!direction.allows(route)) return false;
    const end = direction.endOf(routeCalls, route);
    const second = direction.firstOf(routeCalls, route) + direction.sign;
    for (let call = second; call !== end; call += direction.sign) {
      const position = call - routeCalls[route];
      const time = direction.arrival(run, position);
      // An earlier run has been this way, and does better from here on.
      if (this.reached.firstRoundBy(call, time - 1) < MAX_RIDES) break;
      if (this.isHeuristic) this.reached.arrive(call, round, time);
      if ((callFlags[call] & direction.alightFlag) === 0) continue;
      if (time < this.alighted.rounds[round][callNode[call]]) {
        this.alight(callNode[call], time, run, position);
      }
    }
    return true;
  }

  private alight(node: number, time: number, run: number, at: number): void {
    this.alighted.rounds[this.round][node] = time;
    this.alighted.marks.add(node);
    if (this.isHeuristic) return;
    this.alightedStep[node] = this.parents.add(
      this.boardedStep,
      this.boardedRun,
      this.boardedPosition,
      run,
      at
    );
  }

  private reachTarget(): TargetArrival | null {
    const { round, targetBound, alighted } = this;
    let step = NONE;
    for (const { node, seconds } of this.target) {
      if (!alighted.marks.has(node)) continue;
      const time = alighted.rounds[round][node] + seconds;
      if (time >= targetBound[round]) continue;
      this.tightenBound(time, round);
      step = this.alightedStep[node];
    }
    return step === NONE
      ? null
      : {
          time: targetBound[round],
          rides: this.parents.ridesTo(this.direction, step),
        };
  }

  private considerTransfers(nodeCount: number): void {
    const { bounds, round, readyStep } = this;
    const { maxWalk } = this.direction;
    const { start, items } = this.direction.transfers;
    const { marks } = this.ready;
    const nodes = this.alighted.marks.items;
    const alighted = this.alighted.rounds[round];
    const ready = this.ready.rounds[round + 1];
    for (let i = 0; i < nodeCount; i++) {
      const from = nodes[i];
      const alightedAt = alighted[from];
      const moreRides = Math.max(1, bounds.afterAlighting(from, alightedAt));
      if (!this.isPromising(moreRides, from, alightedAt)) continue;
      const step = this.alightedStep[from];
      const end = start[from + 1];
      for (let at = start[from]; at < end; at += TRANSFER.size) {
        const node = items[at + TRANSFER.node];
        const time = alightedAt + items[at + TRANSFER.seconds];
        if (time < ready[node] && items[at + TRANSFER.metres] <= maxWalk) {
          ready[node] = time;
          readyStep[node] = step;
          marks.add(node);
        }
      }
    }
  }
}
