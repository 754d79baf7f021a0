// A list of 32-bit integers that grows, without an array's cost in garbage.

export class IntList {
  /** Valid up to `length`, and replaced when the list grows. */
  items: Int32Array;
  length = 0;

  constructor(capacity = 0) {
    this.items = new Int32Array(capacity + 256);
  }

  push(value: number): void {
    if (this.length === this.items.length) {
      const larger = new Int32Array(this.length * 2);
      larger.set(this.items);
      this.items = larger;
    }
    this.items[this.length++] = value;
  }

  toArray(): Int32Array {
    return this.items.slice(0, this.length);
  }
}
