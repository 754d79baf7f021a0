// Parent pointers: the ride that set each label, to read a journey back from.
import { NONE } from '../collections/packed';
import { IntList } from '../collections/pools';
import { lastPosition, type Ride } from './raptorData';
import type { Direction } from './direction';

/** Offsets in one step: a ride, and the step before it or NONE. */
const STEP = {
  previous: 0,
  boardRun: 1,
  boardPosition: 2,
  alightRun: 3,
  alightPosition: 4,
} as const;

export class Parents {
  private readonly steps = new IntList();

  clear(): void {
    this.steps.length = 0;
  }

  /** Returns the new step. */
  add(
    previous: number,
    boardRun: number,
    boardPosition: number,
    alightRun: number,
    alightPosition: number
  ): number {
    const { steps } = this;
    const step = steps.length;
    steps.push(previous);
    steps.push(boardRun);
    steps.push(boardPosition);
    steps.push(alightRun);
    steps.push(alightPosition);
    return step;
  }

  /** The rides that led to a step, in the order that they are taken. */
  ridesTo(direction: Direction, last: number): Ride[] {
    const rides: Ride[] = [];
    const { values } = this.steps;
    for (let step = last; step !== NONE; step = values[step + STEP.previous]) {
      rides.push(this.rideAt(direction, step));
    }
    return direction.sign === 1 ? rides.reverse() : rides;
  }

  private rideAt({ data, sign }: Direction, step: number): Ride {
    const { values } = this.steps;
    const ends = [
      [values[step + STEP.boardRun], values[step + STEP.boardPosition]],
      [values[step + STEP.alightRun], values[step + STEP.alightPosition]],
    ];
    const [boarded, [lastRun, to]] = sign === 1 ? ends : ends.reverse();
    const ride: Ride = [];
    let [run, from] = boarded;
    while (run !== lastRun) {
      ride.push({ run, from, to: lastPosition(data, run) });
      [run, from] = [data.runNext[run], 0];
    }
    return [...ride, { run, from, to }];
  }
}
