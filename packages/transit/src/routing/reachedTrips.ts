// The earliest run already scanned from each call, so none is scanned twice.
import { NONE } from '../collections/packed';
import { MAX_RIDES } from './labels';

/** A round later than any. The other columns mean nothing where it stands. */
const UNSET = 0xff;

export class ReachedTrips {
  private readonly runs: Int32Array;
  private readonly rounds: Uint8Array;
  /** When the run before it leaves: to be ready later than that gains nothing. */
  private readonly deadlines: Int32Array;
  /** The first time and the first round in which any run gets to each call. */
  private readonly arrivals: Int32Array;
  private readonly arrivalRounds: Uint8Array;

  constructor(readonly size: number) {
    this.runs = new Int32Array(size);
    this.rounds = new Uint8Array(size);
    this.deadlines = new Int32Array(size);
    this.arrivals = new Int32Array(size);
    this.arrivalRounds = new Uint8Array(size);
  }

  clear(callCount: number): void {
    this.rounds.fill(UNSET, 0, callCount);
    this.arrivalRounds.fill(UNSET, 0, callCount);
  }

  note(call: number, round: number, run: number, deadline: number): void {
    this.runs[call] = run;
    this.rounds[call] = round;
    this.deadlines[call] = deadline;
  }

  /** Rounds must come in order, so only a heuristic search calls it. */
  arrive(call: number, round: number, time: number): void {
    if (this.arrivalRounds[call] === UNSET) this.arrivalRounds[call] = round;
    else if (time >= this.arrivals[call]) return;
    this.arrivals[call] = time;
  }

  /** No run gets there by `time` in an earlier round than this. */
  firstRoundBy(call: number, time: number): number {
    const round = this.arrivalRounds[call];
    return round === UNSET || this.arrivals[call] > time ? MAX_RIDES : round;
  }

  /** The run to beat in this round, or NONE. */
  runFrom(call: number, round: number): number {
    return this.rounds[call] <= round ? this.runs[call] : NONE;
  }

  isTooLate(call: number, round: number, ready: number): boolean {
    return this.rounds[call] <= round && ready > this.deadlines[call];
  }
}
