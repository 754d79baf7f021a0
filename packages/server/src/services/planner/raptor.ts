// RAPTOR (Delling, Pajor and Werneck, 2012): each round adds one ride. Labels
// outlast a run, so running it again for an earlier departure is range RAPTOR.
import { NONE } from '../timetable/packed';
import { Boardings } from './boardings';
import { CHANGE } from './changes';
import { Labels, MAX_RIDES, Marks, NEVER } from './labels';
import { Ridden } from './ridden';
import { laneOf, type Ride } from './sheet';
import { Trail } from './trail';
import type { View } from './view';

/** How far down a lane to look for runs that carry on, in seconds. */
const CONTINUATION_WINDOW = 4 * 60 * 60;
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
  private boardings = new Boardings(0, 0);
  /** For each run, the best round and continuation in which it was joined. */
  private joined = new Uint8Array(0);
  private ridden = new Ridden(0);
  /** How the ride being followed began. */
  private boardedStep = NONE;
  private boardedRun = NONE;
  private boardedPosition = 0;

  /**
   * Without a `guide`, a search labels all that it can reach and keeps no
   * trail. A guide is such a search from the target, in the other direction:
   * it shows which nodes and runs can lead there, and in how many rides.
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
    this.boardings = this.boardings.fittedTo(view.sheet);
    if (this.joined.length < view.onward.length) {
      this.joined = new Uint8Array(view.onward.length);
    }
    this.joined.fill(0xff);
    const callCount = view.sheet.callNode.length;
    if (this.ridden.size < callCount) this.ridden = new Ridden(callCount);
    this.ridden.clear();
  }

  /** From this round on, only arrivals before `time` are wanted. */
  wantBefore(time: number, round = 0): void {
    for (let later = round; later < MAX_RIDES; later++) {
      this.toBeat[later] = Math.min(this.toBeat[later], time);
    }
  }

  /** Sets out at `time`, and gives each arrival that beats those known. */
  run(time: number, walks: EndWalk[]): Arrival[] {
    const { ready, alighted } = this;
    const { lanes } = this.boardings;
    const arrivals: Arrival[] = [];
    this.trail.clear();
    for (const { node, seconds } of walks) {
      if (time + seconds >= ready.rounds[0][node]) continue;
      this.getReady(node, 0, time + seconds, NONE);
    }
    for (let round = 0; round < MAX_RIDES; round++) {
      this.round = round;
      this.targetStep = NONE;
      this.markBoardings();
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

  private markBoardings(): void {
    const { view, round, readyNodes, boardings, ridden } = this;
    const { start, items } = view.sheet.nodeCalls;
    const { callLane, callFlags } = view.sheet;
    const ready = this.ready.rounds[round];
    readyNodes.arrange();
    for (let i = 0; i < readyNodes.count; i++) {
      const node = readyNodes.items[i];
      const time = ready[node];
      for (let at = start[node]; at < start[node + 1]; at++) {
        const call = items[at];
        if (this.isDeadEnd(call, time)) continue;
        if (ridden.isTooLate(call, round, time)) continue;
        const lane = callLane[call];
        if ((callFlags[call] & view.boardFlag) !== 0 && view.allows(lane)) {
          boardings.add(lane, call, view.sign);
        }
      }
    }
  }

  /** Whether no run that leaves the call from `time` on leads to the target. */
  private isDeadEnd(call: number, time: number): boolean {
    const { guide } = this;
    return guide !== null && guide.ridden.arrivals[call] > 0 - time;
  }

  private scanLane(lane: number): void {
    const { view, guide, round, ridden, boardings } = this;
    const { sheet, sign, alightFlag } = view;
    const { laneCalls, laneRuns, callNode, callFlags } = sheet;
    const isBoarding = boardings.calls;
    const ready = this.ready.rounds[round];
    const alighted = this.alighted.rounds[round];
    const firstCall = laneCalls[lane];
    const lastCall = view.endOf(laneCalls, lane) - sign;
    const firstRun = view.firstOf(laneRuns, lane);
    let run = NONE;
    let waiting = boardings.counts[lane];
    let call = boardings.entry[lane];
    for (; call !== lastCall && (waiting > 0 || run !== NONE); call += sign) {
      if (run === NONE && isBoarding[call] === 0) continue;
      const position = call - firstCall;
      const known = ridden.runFrom(call, round);
      if (known !== NONE && Math.imul(run - known, sign) >= 0) run = NONE;
      if (isBoarding[call] === 1) {
        isBoarding[call] = 0;
        waiting--;
        const node = callNode[call];
        const rival = run === NONE ? known : run;
        const caught =
          rival === NONE
            ? view.firstRunFrom(lane, position, ready[node])
            : view.backFrom(rival, firstRun, position, ready[node]);
        if (caught !== rival) {
          run = this.boardedRun = caught;
          this.boardedPosition = position;
          this.boardedStep = this.readyStep[node];
        }
      }
      if (run === NONE) continue;
      if (guide && this.isDeadEnd(call, view.departure(run, position))) {
        run = NONE;
        continue;
      }
      const deadline =
        run === firstRun ? -NEVER : view.departure(run - sign, position);
      ridden.note(call, round, run, deadline);
      const next = call + sign;
      const time = view.arrival(run, position + sign);
      if (!guide) ridden.arrive(next, time);
      const node = callNode[next];
      if (time < alighted[node] && (callFlags[next] & alightFlag) !== 0) {
        this.alight(node, time, run, position + sign);
      }
    }
    isBoarding[lastCall] = 0;
    this.effort += Math.abs(call - boardings.entry[lane]);
    if (run !== NONE && view.onward.length > 0) this.stayAboard(lane, run);
  }

  /** A later run of the lane may carry on where the first does not. */
  private stayAboard(lane: number, caught: number): void {
    const { view, boardedPosition } = this;
    const end = view.endOf(view.sheet.laneRuns, lane);
    const call = view.sheet.laneCalls[lane] + boardedPosition;
    const latest =
      view.departure(caught, boardedPosition) + CONTINUATION_WINDOW;
    for (let run = caught; run !== end; run += view.sign) {
      const time = view.departure(run, boardedPosition);
      if (time > latest || this.isDeadEnd(call, time)) return;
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
      const position = call - laneCalls[lane];
      const time = view.arrival(run, position);
      // An earlier run has been this way, and does better from here on.
      if (time > this.ridden.arrivals[call]) break;
      if (!this.guide) this.ridden.arrive(call, time);
      if ((callFlags[call] & view.alightFlag) === 0) continue;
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
