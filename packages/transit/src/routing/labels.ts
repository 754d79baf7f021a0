// What a search knows: for each round and node, the best time so far.
// Round 0 is the first ride.
import { Marks } from '../collections/marks';

export const MAX_RIDES = 8;

/** Later than any time, yet safe to add a walk to. */
export const NEVER = 0x2000_0000;

export class Labels {
  /** A time for each node. One round's lie together, to stay in the cache. */
  readonly rounds: Int32Array[];
  /** The nodes whose times the round under way has lowered. */
  readonly marks: Marks;

  /** `isReused` if a search may start again without clearing them. */
  constructor(
    nodeCount: number,
    private readonly isReused: boolean
  ) {
    this.rounds = Array.from(
      { length: MAX_RIDES },
      () => new Int32Array(nodeCount)
    );
    this.marks = new Marks(nodeCount);
  }

  clear(): void {
    for (const times of this.rounds) times.fill(NEVER);
  }

  /**
   * Empties `marks` into its `items`, and returns their count. Their times go
   * to the later rounds: what can be done with few rides can be done with more.
   */
  endRound(round: number): number {
    const { marks, rounds } = this;
    const count = marks.list();
    if (count === 0) return 0;
    marks.clear();
    const { items } = marks;
    const times = rounds[round];
    for (let later = round + 1; later < MAX_RIDES; later++) {
      const laterTimes = rounds[later];
      if (!this.isReused) {
        laterTimes.set(times);
        continue;
      }
      for (let i = 0; i < count; i++) {
        const node = items[i];
        laterTimes[node] = Math.min(laterTimes[node], times[node]);
      }
    }
    return count;
  }

  /** With any number of rides. */
  best(node: number): number {
    return this.rounds[MAX_RIDES - 1][node];
  }

  /** The first round whose time is no later than `time`, or MAX_RIDES. */
  firstRoundBy(node: number, time: number): number {
    if (this.best(node) > time) return MAX_RIDES;
    let round = 0;
    while (this.rounds[round][node] > time) round++;
    return round;
  }
}
