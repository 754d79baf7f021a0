// A set of small integers that can be listed in order and emptied quickly.

function lowestBit(word: number): number {
  return 31 - Math.clz32(word & -word);
}

export class Marks {
  /** Filled by `list`. */
  readonly items: Int32Array;
  /** A bit for each item. */
  private readonly words: Int32Array;
  /** A bit for each word that is not empty. */
  private readonly summary: Int32Array;

  constructor(readonly size: number) {
    this.items = new Int32Array(size);
    this.words = new Int32Array((size >> 5) + 1);
    this.summary = new Int32Array((size >> 10) + 1);
  }

  add(item: number): void {
    this.words[item >> 5] |= 1 << item;
    this.summary[item >> 10] |= 1 << (item >> 5);
  }

  has(item: number): boolean {
    return (this.words[item >> 5] & (1 << item)) !== 0;
  }

  /** Puts the set in `items`, lowest first, and returns how many there are. */
  list(): number {
    const { items, words, summary } = this;
    let count = 0;
    for (let group = 0; group < summary.length; group++) {
      for (let filled = summary[group]; filled !== 0; filled &= filled - 1) {
        const at = (group << 5) + lowestBit(filled);
        for (let word = words[at]; word !== 0; word &= word - 1) {
          items[count++] = (at << 5) + lowestBit(word);
        }
      }
    }
    return count;
  }

  clear(): void {
    const { words, summary } = this;
    for (let group = 0; group < summary.length; group++) {
      for (let filled = summary[group]; filled !== 0; filled &= filled - 1) {
        words[(group << 5) + lowestBit(filled)] = 0;
      }
      summary[group] = 0;
    }
  }
}
