// For each round and node, the best time so far. Round 0 is the first ride.
import { Marks } from './marks';

export const MAX_RIDES = 8;

/** Later than any time, yet safe to add a walk to. */
export const NEVER = 0x2000_0000;

export class Labels {
  /** A time for each node. One round's lie together, to stay in the cache. */
  readonly rounds: Int32Array[];
  /** The marked stops: those whose times the current round has lowered. */
  readonly marks: Marks;
  private roundCount = MAX_RIDES;

  constructor(nodeCount: number) {
    this.rounds = Array.from(
      { length: MAX_RIDES },
      () => new Int32Array(nodeCount)
    );
    this.marks = new Marks(nodeCount);
  }

  reset(roundCount: number): void {
    this.roundCount = roundCount;
    for (const times of this.rounds.slice(0, roundCount)) times.fill(NEVER);
  }

  /**
   * Empties `marks` into its `items`, and returns their count. Their times go
   * to the later rounds: what can be done with few rides can be done with more.
   */
  endRound(round: number): number {
    const { marks, rounds } = this;
    const count = marks.list();
    marks.clear();
    const { items } = marks;
    const times = rounds[round];
    for (let later = round + 1; later < this.roundCount; later++) {
      const laterTimes = rounds[later];
      for (let i = 0; i < count; i++) {
        const node = items[i];
        laterTimes[node] = Math.min(laterTimes[node], times[node]);
      }
    }
    return count;
  }

  /** With any number of rides. */
  best(node: number): number {
    return this.rounds[this.roundCount - 1][node];
  }

  /** The first round whose time is no later than `time`, or MAX_RIDES. */
  firstRoundBy(node: number, time: number): number {
    if (this.best(node) > time) return MAX_RIDES;
    let round = 0;
    while (this.rounds[round][node] > time) round++;
    return round;
  }
}
