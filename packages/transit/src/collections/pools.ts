// Growing stores that keep millions of values out of the JavaScript heap.
import { NONE } from './packed';

/** Enough for a busier day too. Spare room is resident, so there is little. */
export const withRoom = (count: number): number => count + (count >> 2);

export class IntList {
  values: Int32Array;
  length = 0;

  /** `room` saves copying as it grows. */
  constructor(room = 0) {
    this.values = new Int32Array(Math.max(room, 16));
  }

  push(value: number): void {
    if (this.length === this.values.length) this.grow();
    this.values[this.length++] = value;
  }

  /** Adds that many places for the caller to fill, and returns the first. */
  extend(count: number): number {
    const first = this.length;
    this.length += count;
    while (this.length > this.values.length) this.grow();
    return first;
  }

  view(): Int32Array {
    return this.values.subarray(0, this.length);
  }

  private grow(): void {
    const larger = new Int32Array(this.values.length * 2);
    larger.set(this.values);
    this.values = larger;
  }
}

/** Numbers sequences from 0, and stores each different one once. */
export class SequencePool {
  /** Every sequence, end to end. */
  readonly items = new IntList();
  private readonly starts = [0];
  private readonly latestByHash = new Map<number, number>();
  private readonly earlierWithHash: number[] = [];

  get count(): number {
    return this.earlierWithHash.length;
  }

  add({ values, length }: IntList): number {
    let hash = length;
    for (let i = 0; i < length; i++) {
      hash = Math.imul(hash ^ values[i], 0x01000193) ^ (hash >> 15);
    }
    hash >>= 1;
    const latest = this.latestByHash.get(hash) ?? NONE;
    for (let id = latest; id !== NONE; id = this.earlierWithHash[id]) {
      if (this.holds(id, values, length)) return id;
    }
    for (let i = 0; i < length; i++) this.items.push(values[i]);
    this.starts.push(this.items.length);
    this.latestByHash.set(hash, this.count);
    return this.earlierWithHash.push(latest) - 1;
  }

  startOf(id: number): number {
    return this.starts[id];
  }

  at(id: number): Int32Array {
    return this.items.values.subarray(this.starts[id], this.starts[id + 1]);
  }

  private holds(id: number, values: Int32Array, length: number): boolean {
    const start = this.starts[id];
    const stored = this.items.values;
    if (this.starts[id + 1] - start !== length) return false;
    let i = 0;
    while (i < length && stored[start + i] === values[i]) i++;
    return i === length;
  }
}

/** Numbers texts from 0, and stores each different one once. */
export class TextPool {
  readonly texts: string[] = [];
  private readonly positions = new Map<string, number>();

  add(text: string): number {
    let position = this.positions.get(text);
    if (position === undefined) {
      position = this.texts.push(text) - 1;
      this.positions.set(text, position);
    }
    return position;
  }
}
