// What a search knows: for each node and number of rides, the best times.

export const MAX_RIDES = 8;

/** Later than any time, yet safe to add a walk to. */
export const NEVER = 2 ** 29;

/** Where a node's time lies in a column of labels. Round 0 is the first ride. */
export function labelAt(node: number, round: number): number {
  return node * MAX_RIDES + round;
}

/** What can be done with few rides can be done with more. */
export function improve(
  labels: Int32Array,
  node: number,
  round: number,
  time: number
): void {
  const end = labelAt(node, MAX_RIDES);
  for (let at = labelAt(node, round); at < end && labels[at] > time; at++) {
    labels[at] = time;
  }
}

/** The first round whose label is no later than `time`, or MAX_RIDES. */
export function firstRoundBy(
  labels: Int32Array,
  node: number,
  time: number
): number {
  if (labels[labelAt(node, MAX_RIDES - 1)] > time) return MAX_RIDES;
  let round = 0;
  while (labels[labelAt(node, round)] > time) round++;
  return round;
}

/** Kept apart so that one walk never follows another. */
export class Labels {
  /** When one can be ready to board the round's ride. */
  readonly ready: Int32Array;
  /** When one can step off the round's ride. */
  readonly alighted: Int32Array;

  constructor(nodeCount: number) {
    this.ready = new Int32Array(nodeCount * MAX_RIDES);
    this.alighted = new Int32Array(nodeCount * MAX_RIDES);
  }

  clear(): void {
    this.ready.fill(NEVER);
    this.alighted.fill(NEVER);
  }
}

/** A set of small integers that can be listed and emptied quickly. */
export class Marks {
  readonly items: Int32Array;
  count = 0;
  private readonly isMarked: Uint8Array;

  constructor(size: number) {
    this.items = new Int32Array(size);
    this.isMarked = new Uint8Array(size);
  }

  has(item: number): boolean {
    return this.isMarked[item] === 1;
  }

  add(item: number): void {
    if (this.isMarked[item] === 1) return;
    this.isMarked[item] = 1;
    this.items[this.count++] = item;
  }

  clear(): void {
    while (this.count > 0) this.isMarked[this.items[--this.count]] = 0;
  }
}
