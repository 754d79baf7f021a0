// RAPTOR (Delling, Pajor and Werneck, 2012): each round adds one ride. Labels
// outlast a run, so running it again for an earlier departure is range RAPTOR.
import { NONE } from '../collections/packed';
import { CHANGE } from './transfers';
import { Labels, MAX_RIDES, NEVER } from './labels';
import { Marks } from '../collections/marks';
import { Ridden } from './reachedTrips';
import { laneOf, type Ride } from './raptorData';
import { Trail } from './parents';
import type { View } from './direction';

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
  /** For each marked node, the step of the trail that reached it. */
  private readonly readyStep: Int32Array;
  private readonly alightedStep: Int32Array;
  private target: EndWalk[] = [];
  /** The calls at which this round may board. */
  private boardings = new Marks(0);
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
    this.ready = new Labels(nodeCount, guide !== null);
    this.alighted = new Labels(nodeCount, guide !== null);
    this.readyStep = new Int32Array(nodeCount);
    this.alightedStep = new Int32Array(nodeCount);
  }

  reset(view: View, target: EndWalk[]): void {
    this.view = view;
    this.effort = 0;
    this.ready.clear();
    this.alighted.clear();
    this.toBeat.fill(NEVER);
    this.target = target;
    if (this.joined.length < view.onward.length) {
      this.joined = new Uint8Array(view.onward.length);
    }
    this.joined.fill(0xff);
    const callCount = view.sheet.callNode.length;
    if (this.ridden.size < callCount) {
      this.ridden = new Ridden(callCount);
      this.boardings = new Marks(callCount);
    }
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
    const arrivals: Arrival[] = [];
    this.trail.clear();
    for (const { node, seconds } of walks) {
      if (time + seconds >= ready.rounds[0][node]) continue;
      ready.rounds[0][node] = time + seconds;
      ready.marks.add(node);
      this.readyStep[node] = NONE;
    }
    for (let round = 0; round < MAX_RIDES; round++) {
      this.round = round;
      const readyCount = ready.endRound(round);
      if (readyCount === 0) break;
      this.markBoardings(readyCount);
      this.rideFromBoardings();
      const arrival = this.reachTarget();
      if (arrival) arrivals.push(arrival);
      const alightedCount = alighted.endRound(round);
      if (round + 1 < MAX_RIDES) this.makeChanges(alightedCount);
    }
    return arrivals;
  }

  private markBoardings(nodeCount: number): void {
    const { guide, round, boardings, ridden } = this;
    const { start, items } = this.view.sheet.nodeCalls;
    const nodes = this.ready.marks.items;
    const ready = this.ready.rounds[round];
    for (let i = 0; i < nodeCount; i++) {
      const node = nodes[i];
      const time = ready[node];
      if (guide && !this.isPromising(guide.alighted, node, time)) continue;
      const end = start[node + 1];
      for (let at = start[node]; at < end; at++) {
        const call = items[at];
        if (this.isDeadEnd(call, time)) continue;
        if (!ridden.isTooLate(call, round, time)) boardings.add(call);
      }
    }
  }

  /** Whether no run that leaves the call from `time` on leads to the target. */
  private isDeadEnd(call: number, time: number): boolean {
    const { guide } = this;
    return guide !== null && guide.ridden.arrivals[call] > 0 - time;
  }

  private rideFromBoardings(): void {
    const { boardings } = this;
    const { sign } = this.view;
    const count = boardings.list();
    let passed = -sign * NEVER;
    for (let i = 0; i < count; i++) {
      const call = boardings.items[sign === 1 ? i : count - 1 - i];
      if (Math.imul(call - passed, sign) <= 0) continue;
      passed = this.rideFrom(call);
      this.effort += 1 + Math.abs(passed - call);
    }
    boardings.clear();
  }

  /**
   * Boards, and takes an earlier run wherever one can be caught, for as long as
   * that beats what has been ridden. Returns the last call that it dealt with.
   */
  private rideFrom(call: number): number {
    const { view, guide, round, ridden } = this;
    const { sheet, sign, boardFlag, alightFlag } = view;
    const { laneCalls, laneRuns, callNode, callFlags } = sheet;
    const lane = sheet.callLane[call];
    const lastCall = view.endOf(laneCalls, lane) - sign;
    if (call === lastCall || !view.allows(lane)) return lastCall;
    if ((callFlags[call] & boardFlag) === 0) return call;
    const rival = ridden.runFrom(call, round);
    let run = this.board(lane, call, rival);
    if (run === rival) return call;

    const ready = this.ready.rounds[round];
    const alighted = this.alighted.rounds[round];
    const firstRun = view.firstOf(laneRuns, lane);
    for (let position = call - laneCalls[lane]; ;) {
      const deadline =
        run === firstRun ? -NEVER : view.departure(run - sign, position);
      if (
        ready[callNode[call]] <= deadline &&
        this.boardings.has(call) &&
        (callFlags[call] & boardFlag) !== 0
      ) {
        run = this.board(lane, call, run);
        continue;
      }
      if (guide && this.isDeadEnd(call, view.departure(run, position)))
        return call;
      ridden.note(call, round, run, deadline);
      call += sign;
      position += sign;
      const time = view.arrival(run, position);
      if (!guide) ridden.arrive(call, time);
      const node = callNode[call];
      if (time < alighted[node] && (callFlags[call] & alightFlag) !== 0) {
        this.alight(node, time, run, position);
      }
      if (call === lastCall) break;
      const known = ridden.runFrom(call, round);
      if (known !== NONE && Math.imul(run - known, sign) >= 0)
        return call - sign;
    }
    if (view.onward.length > 0) this.stayAboard(lane, run);
    return lastCall;
  }

  /** Gets on the first run that can be caught before `rival`, or else on that. */
  private board(lane: number, call: number, rival: number): number {
    const { view } = this;
    const { callNode, laneCalls, laneRuns } = view.sheet;
    const node = callNode[call];
    const time = this.ready.rounds[this.round][node];
    const position = call - laneCalls[lane];
    this.boardedPosition = position;
    this.boardedStep = this.readyStep[node];
    return (this.boardedRun =
      rival === NONE
        ? view.firstRunFrom(lane, position, time)
        : view.backFrom(rival, view.firstOf(laneRuns, lane), position, time));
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
  private isPromising(guide: Labels, node: number, time: number): boolean {
    const lastRound = this.round + guide.firstRoundBy(node, 0 - time);
    return lastRound < MAX_RIDES && time < this.toBeat[lastRound];
  }

  private alight(node: number, time: number, run: number, at: number): void {
    this.alighted.rounds[this.round][node] = time;
    this.alighted.marks.add(node);
    if (!this.guide) return;
    this.alightedStep[node] = this.trail.add(
      this.boardedStep,
      this.boardedRun,
      this.boardedPosition,
      run,
      at
    );
  }

  private reachTarget(): Arrival | null {
    const { round, toBeat, alighted } = this;
    let step = NONE;
    for (const { node, seconds } of this.target) {
      if (!alighted.marks.has(node)) continue;
      const time = alighted.rounds[round][node] + seconds;
      if (time >= toBeat[round]) continue;
      this.wantBefore(time, round);
      step = this.alightedStep[node];
    }
    return step === NONE
      ? null
      : { time: toBeat[round], rides: this.trail.ridesTo(this.view, step) };
  }

  private makeChanges(nodeCount: number): void {
    const { guide, round, readyStep } = this;
    const { maxWalk } = this.view;
    const { start, items } = this.view.changes;
    const { marks } = this.ready;
    const nodes = this.alighted.marks.items;
    const alighted = this.alighted.rounds[round];
    const ready = this.ready.rounds[round + 1];
    for (let i = 0; i < nodeCount; i++) {
      const from = nodes[i];
      const alightedAt = alighted[from];
      if (guide && !this.isPromising(guide.ready, from, alightedAt)) continue;
      const step = this.alightedStep[from];
      const end = start[from + 1];
      for (let at = start[from]; at < end; at += CHANGE.size) {
        const node = items[at + CHANGE.node];
        const time = alightedAt + items[at + CHANGE.seconds];
        if (time < ready[node] && items[at + CHANGE.metres] <= maxWalk) {
          ready[node] = time;
          readyStep[node] = step;
          marks.add(node);
        }
      }
    }
  }
}
