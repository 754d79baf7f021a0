// The earliest run already scanned from each call, so none is scanned twice.
import { NONE } from '../collections/packed';
import { MAX_RIDES, NEVER } from './labels';

export class ReachedTrips {
  private readonly runs: Int32Array;
  private readonly rounds: Uint8Array;
  /** When the run before it leaves: to be ready later than that gains nothing. */
  private readonly deadlines: Int32Array;
  /** The first time and the first round in which any run gets to each call. */
  readonly arrivals: Int32Array;
  private readonly arrivalRounds: Uint8Array;

  constructor(readonly size: number) {
    this.runs = new Int32Array(size);
    this.rounds = new Uint8Array(size);
    this.deadlines = new Int32Array(size);
    this.arrivals = new Int32Array(size);
    this.arrivalRounds = new Uint8Array(size);
  }

  clear(): void {
    this.runs.fill(NONE);
    this.deadlines.fill(NEVER);
    this.arrivals.fill(NEVER);
  }

  note(call: number, round: number, run: number, deadline: number): void {
    this.runs[call] = run;
    this.rounds[call] = round;
    this.deadlines[call] = deadline;
  }

  /** Rounds must come in order, so only a heuristic search calls it. */
  arrive(call: number, round: number, time: number): void {
    if (this.arrivals[call] === NEVER) this.arrivalRounds[call] = round;
    if (time < this.arrivals[call]) this.arrivals[call] = time;
  }

  /** No run gets there by `time` in an earlier round than this. */
  firstRoundBy(call: number, time: number): number {
    return this.arrivals[call] > time ? MAX_RIDES : this.arrivalRounds[call];
  }

  /** The run to beat in this round, or NONE. */
  runFrom(call: number, round: number): number {
    return this.rounds[call] <= round ? this.runs[call] : NONE;
  }

  isTooLate(call: number, round: number, ready: number): boolean {
    return ready > this.deadlines[call] && this.rounds[call] <= round;
  }
}
