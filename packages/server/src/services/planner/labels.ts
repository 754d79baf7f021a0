// What a search knows: for each round and node, the best time so far.
// Round 0 is the first ride.

export const MAX_RIDES = 8;

/** Later than any time, yet safe to add a walk to. */
export const NEVER = 0x2000_0000;

/** A set of small integers that can be listed and emptied quickly. */
export class Marks {
  readonly items: Int32Array;
  /** 1 for each item in the set. */
  readonly flags: Uint8Array;
  count = 0;

  constructor(size: number) {
    // `add` writes one past the end.
    this.items = new Int32Array(size + 1);
    this.flags = new Uint8Array(size);
  }

  /** With no branch, because repeats come too irregularly to predict. */
  add(item: number): void {
    this.items[this.count] = item;
    this.count += 1 - this.flags[item];
    this.flags[item] = 1;
  }

  /** Puts a large set in order, so that going through it reads memory in order. */
  arrange(): void {
    const { items, flags } = this;
    if (this.count * 8 < flags.length) return;
    for (let item = 0, at = 0; at < this.count; item++) {
      items[at] = item;
      at += flags[item];
    }
  }

  clear(): void {
    const { items, flags } = this;
    if (this.count * 128 > flags.length) flags.fill(0);
    else for (let i = 0; i < this.count; i++) flags[items[i]] = 0;
    this.count = 0;
  }
}

export class Labels {
  /** A time for each node. One round's lie together, to stay in the cache. */
  readonly rounds: Int32Array[];
  private readonly improved: Marks;
  /** No series has ended since they were cleared, so later rounds are empty. */
  private isFresh = true;

  constructor(nodeCount: number) {
    this.rounds = Array.from(
      { length: MAX_RIDES },
      () => new Int32Array(nodeCount)
    );
    this.improved = new Marks(nodeCount);
  }

  clear(): void {
    for (const times of this.rounds) times.fill(NEVER);
    this.isFresh = true;
  }

  improve(round: number, node: number, time: number): void {
    this.rounds[round][node] = time;
    if (!this.isFresh) this.improved.add(node);
  }

  /**
   * What can be done with few rides can be done with more. Call it for each
   * round in turn, before that round is read; MAX_RIDES ends the series.
   */
  carryInto(round: number): void {
    const { items, count } = this.improved;
    if (round === MAX_RIDES) {
      this.isFresh = false;
      return this.improved.clear();
    }
    const [before, times] = [this.rounds[round - 1], this.rounds[round]];
    if (this.isFresh) times.set(before);
    for (let i = 0; i < count; i++) {
      const node = items[i];
      times[node] = Math.min(times[node], before[node]);
    }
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
