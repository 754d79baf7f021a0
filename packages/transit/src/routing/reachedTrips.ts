// The earliest run already scanned from each call, so none is scanned twice.
import { NONE } from '../collections/packed';
import { NEVER } from './labels';

export class ReachedTrips {
  private readonly runs: Int32Array;
  private readonly rounds: Uint8Array;
  /** When the run before it leaves: to be ready later than that gains nothing. */
  private readonly deadlines: Int32Array;
  /** When a run first gets to each call. Only the heuristic search fills it. */
  readonly arrivals: Int32Array;

  constructor(readonly size: number) {
    this.runs = new Int32Array(size);
    this.rounds = new Uint8Array(size);
    this.deadlines = new Int32Array(size);
    this.arrivals = new Int32Array(size);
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

  arrive(call: number, time: number): void {
    if (time < this.arrivals[call]) this.arrivals[call] = time;
  }

  /** The run to beat in this round, or NONE. */
  runFrom(call: number, round: number): number {
    return this.rounds[call] <= round ? this.runs[call] : NONE;
  }

  isTooLate(call: number, round: number, ready: number): boolean {
    return ready > this.deadlines[call] && this.rounds[call] <= round;
  }
}
