// RAPTOR (Delling, Pajor and Werneck, 2012): each round adds one ride. Labels
// outlast a run, so running it again for an earlier departure is range RAPTOR.
import { NONE } from '../timetable/packed';
import { CHANGE } from './changes';
import { Labels, MAX_RIDES, Marks, NEVER } from './labels';
import { laneOf, type Ride } from './sheet';
import { Trail } from './trail';
import type { View } from './view';

/** How much time is worth giving up to save changes, in seconds. */
export const PATIENCE = 40 * 60;
/** How many times a ride may carry on as another trip. */
const MAX_CONTINUATIONS = 3;

/** A walk between a node and one end of the journey. */
export interface EndWalk {
  node: number;
  seconds: number;
  metres: number;
}

export interface Arrival {
  time: number;
  rides: Ride[];
}

export class Raptor {
  /** When one can board, and step off: apart, so that no walk follows another. */
  readonly ready: Labels;
  readonly alighted: Labels;
  /** For each round, the arrival at the target that is to be beaten. */
  private readonly toBeat = new Int32Array(MAX_RIDES);
  /** Calls scanned so far: a measure of effort that needs no clock. */
  effort = 0;

  private view!: View;
  private round = 0;
  private readonly trail = new Trail();
  private readonly readyNodes: Marks;
  private readonly alightedNodes: Marks;
  /** For each marked node, the step of the trail that reached it. */
  private readonly readyStep: Int32Array;
  private readonly alightedStep: Int32Array;
  private readonly walkToTarget: Int32Array;
  private targetStep = NONE;
  private lanes = new Marks(0);
  /** For each marked lane, its first call at a marked node. */
  private laneEntry = new Int32Array(0);
  /** For each run, the best round and continuation in which it was joined. */
  private joined = new Uint8Array(0);
  /** For each call, the first run ridden to it. Kept only without a guide. */
  private ridden = new Int32Array(0);
  /** How the ride being followed began. */
  private boardedStep = NONE;
  private boardedRun = NONE;
  private boardedPosition = 0;

  /**
   * Without a `guide`, a search labels all that it can reach and keeps no
   * trail. A guide is such a search from the target, in the other direction:
   * it shows which nodes can lead there, and in how many rides.
   */
  constructor(
    nodeCount: number,
    private readonly guide: Raptor | null
  ) {
    this.ready = new Labels(nodeCount);
    this.alighted = new Labels(nodeCount);
    this.readyNodes = new Marks(nodeCount);
    this.alightedNodes = new Marks(nodeCount);
    this.readyStep = new Int32Array(nodeCount);
    this.alightedStep = new Int32Array(nodeCount);
    this.walkToTarget = new Int32Array(nodeCount);
  }

  reset(view: View, target: EndWalk[]): void {
    this.view = view;
    this.effort = 0;
    this.ready.clear();
    this.alighted.clear();
    this.toBeat.fill(NEVER);
    this.walkToTarget.fill(NEVER);
    for (const { node, seconds } of target) this.walkToTarget[node] = seconds;
    const laneCount = view.sheet.laneKind.length;
    if (this.laneEntry.length < laneCount) {
      this.lanes = new Marks(laneCount * 2);
      this.laneEntry = new Int32Array(laneCount * 2);
    }
    if (this.joined.length < view.onward.length) {
      this.joined = new Uint8Array(view.onward.length);
    }
    this.joined.fill(0xff);
    const callCount = view.sheet.callNode.length;
    if (this.ridden.length < callCount) this.ridden = new Int32Array(callCount);
    this.ridden.fill(NONE);
  }

  /** From this round on, only arrivals before `time` are wanted. */
  wantBefore(time: number, round = 0): void {
    for (let later = round; later < MAX_RIDES; later++) {
      this.toBeat[later] = Math.min(this.toBeat[later], time);
    }
  }

  /** Sets out at `time`, and gives each arrival that beats those known. */
  run(time: number, walks: EndWalk[]): Arrival[] {
    const { lanes, ready, alighted } = this;
    const arrivals: Arrival[] = [];
    this.trail.clear();
    for (const { node, seconds } of walks) {
      if (time + seconds >= ready.rounds[0][node]) continue;
      this.getReady(node, 0, time + seconds, NONE);
    }
    for (let round = 0; round < MAX_RIDES; round++) {
      this.round = round;
      this.targetStep = NONE;
      this.markLanes();
      lanes.arrange();
      for (let i = 0; i < lanes.count; i++) this.scanLane(lanes.items[i]);
      lanes.clear();
      this.readyNodes.clear();
      ready.carryInto(round + 1);
      alighted.carryInto(round + 1);
      if (round + 1 < MAX_RIDES) this.makeChanges();
      this.alightedNodes.clear();
      if (this.targetStep === NONE) continue;
      const rides = this.trail.ridesTo(this.view, this.targetStep);
      arrivals.push({ time: this.toBeat[round], rides });
    }
    return arrivals;
  }

  private markLanes(): void {
    const { view, readyNodes, lanes, laneEntry } = this;
    const { start, items } = view.sheet.nodeCalls;
    const { callLane } = view.sheet;
    const isForwards = view.sign === 1;
    readyNodes.arrange();
    for (let i = 0; i < readyNodes.count; i++) {
      const node = readyNodes.items[i];
      for (let at = start[node]; at < start[node + 1]; at++) {
        const call = items[at];
        const lane = callLane[call];
        if (lanes.flags[lane] === 0) {
          if (!view.allows(lane)) continue;
          lanes.add(lane);
          laneEntry[lane] = call;
        } else if (call < laneEntry[lane] === isForwards) {
          laneEntry[lane] = call;
        }
      }
    }
  }

  private scanLane(lane: number): void {
    const { view, guide, ridden } = this;
    const { sheet, sign, boardFlag, alightFlag } = view;
    const { laneCalls, laneRuns, callNode, callFlags } = sheet;
    const isReady = this.readyNodes.flags;
    const ready = this.ready.rounds[this.round];
    const alighted = this.alighted.rounds[this.round];
    const firstCall = laneCalls[lane];
    const end = view.endOf(laneCalls, lane);
    const firstRun = view.firstOf(laneRuns, lane);
    let run = NONE;
    this.effort += Math.abs(end - this.laneEntry[lane]);
    for (let call = this.laneEntry[lane]; call !== end; call += sign) {
      const node = callNode[call];
      const flags = callFlags[call];
      const position = call - firstCall;
      if (run !== NONE && !guide) {
        const known = ridden[call];
        if (known !== NONE && Math.imul(run - known, sign) >= 0) run = NONE;
        else ridden[call] = run;
      }
      if (run !== NONE) {
        const time = view.arrival(run, position);
        if (time < alighted[node] && (flags & alightFlag) !== 0) {
          this.alight(node, time, run, position);
        }
      }
      if (isReady[node] === 0 || (flags & boardFlag) === 0) continue;
      if (call + sign === end) break;
      const rival = run === NONE ? ridden[call + sign] : run;
      const caught =
        rival === NONE
          ? view.firstRunFrom(lane, position, ready[node])
          : view.backFrom(rival, firstRun, position, ready[node]);
      if (caught === rival) continue;
      run = this.boardedRun = caught;
      this.boardedPosition = position;
      this.boardedStep = this.readyStep[node];
    }
    if (run !== NONE && view.onward.length > 0) this.stayAboard(lane, run);
  }

  /** A later run of the lane may carry on where the first does not. */
  private stayAboard(lane: number, caught: number): void {
    const { view, boardedPosition } = this;
    const end = view.endOf(view.sheet.laneRuns, lane);
    const latest = view.departure(caught, boardedPosition) + PATIENCE;
    for (let run = caught; run !== end; run += view.sign) {
      if (view.departure(run, boardedPosition) > latest) return;
      this.boardedRun = run;
      let next = view.onward[run];
      for (let hop = 0; hop < MAX_CONTINUATIONS && next !== NONE; hop++) {
        const rank = this.round * MAX_CONTINUATIONS + hop;
        if (this.joined[next] <= rank || !this.rideWhole(next)) break;
        this.joined[next] = rank;
        next = view.onward[next];
      }
    }
  }

  /** Returns false if the run may not be used. */
  private rideWhole(run: number): boolean {
    const { view, round } = this;
    const { laneCalls, callNode, callFlags } = view.sheet;
    const lane = laneOf(view.sheet, run);
    if (!view.allows(lane)) return false;
    const end = view.endOf(laneCalls, lane);
    const second = view.firstOf(laneCalls, lane) + view.sign;
    for (let call = second; call !== end; call += view.sign) {
      if ((callFlags[call] & view.alightFlag) === 0) continue;
      const position = call - laneCalls[lane];
      const time = view.arrival(run, position);
      if (time < this.alighted.rounds[round][callNode[call]]) {
        this.alight(callNode[call], time, run, position);
      }
    }
    return true;
  }

  /** Whether the target might be reached sooner than is known, from here. */
  private isPromising(
    guide: Labels,
    node: number,
    round: number,
    time: number
  ): boolean {
    const lastRound = round + guide.firstRoundBy(node, 0 - time);
    return lastRound < MAX_RIDES && time < this.toBeat[lastRound];
  }

  private alight(node: number, time: number, run: number, at: number): void {
    const { round, guide } = this;
    this.alighted.improve(round, node, time);
    if (guide && !this.isPromising(guide.ready, node, round, time)) return;
    this.alightedNodes.add(node);
    if (!guide) return;
    const step = this.trail.add(
      this.boardedStep,
      this.boardedRun,
      this.boardedPosition,
      run,
      at
    );
    this.alightedStep[node] = step;
    const walk = this.walkToTarget[node];
    if (walk === NEVER || time + walk >= this.toBeat[round]) return;
    this.wantBefore(time + walk, round);
    this.targetStep = step;
  }

  private makeChanges(): void {
    const { alightedNodes, round } = this;
    const { maxWalk } = this.view;
    const { start, items } = this.view.changes;
    const alighted = this.alighted.rounds[round];
    const ready = this.ready.rounds[round + 1];
    alightedNodes.arrange();
    for (let i = 0; i < alightedNodes.count; i++) {
      const from = alightedNodes.items[i];
      const alightedAt = alighted[from];
      const end = start[from + 1];
      for (let at = start[from]; at < end; at += CHANGE.size) {
        const node = items[at + CHANGE.node];
        const time = alightedAt + items[at + CHANGE.seconds];
        if (time < ready[node] && items[at + CHANGE.metres] <= maxWalk) {
          this.getReady(node, round + 1, time, this.alightedStep[from]);
        }
      }
    }
  }

  private getReady(
    node: number,
    round: number,
    time: number,
    step: number
  ): void {
    const { guide } = this;
    this.ready.improve(round, node, time);
    if (guide && !this.isPromising(guide.alighted, node, round, time)) return;
    this.readyNodes.add(node);
    this.readyStep[node] = step;
  }
}
