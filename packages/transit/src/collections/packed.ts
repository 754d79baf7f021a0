// Building blocks of data that threads share: arrays, lists and text.
import { oncePer } from '@sydney-transit/shared';

interface ArrayKind<Packed> {
  new (buffer: SharedArrayBuffer): Packed;
  BYTES_PER_ELEMENT: number;
}

/** Stands for "no such thing" in a column of indexes. */
export const NONE = -1;

export function sharedArray<Packed>(
  Kind: ArrayKind<Packed>,
  length: number
): Packed {
  return new Kind(new SharedArrayBuffer(length * Kind.BYTES_PER_ELEMENT));
}

export function sharedCopy<
  Packed extends { set(values: ArrayLike<number>): void },
>(Kind: ArrayKind<Packed>, values: ArrayLike<number>): Packed {
  const copy = sharedArray(Kind, values.length);
  copy.set(values);
  return copy;
}

/** The first position from `low` up to `high` that holds `value` or more, or else `high`. */
export function lowerBound(
  sorted: Int32Array,
  value: number,
  low: number,
  high: number
): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** List `i` is `items[start[i]]` up to, but without, `items[start[i + 1]]`. */
export interface PackedLists {
  start: Int32Array;
  items: Int32Array;
}

/** `fill` runs twice, to count and then to place, and must add the same. */
export function packLists(
  count: number,
  fill: (add: (list: number, item: number) => void) => void
): PackedLists {
  const start = sharedArray(Int32Array, count + 1);
  fill(list => start[list + 1]++);
  for (let list = 0; list < count; list++) start[list + 1] += start[list];
  const items = sharedArray(Int32Array, start[count]);
  const next = start.slice();
  fill((list, item) => (items[next[list]++] = item));
  return { start, items };
}

export function listAt<Item extends number>(
  { start, items }: PackedLists,
  list: number
): Item[] {
  const found: Item[] = [];
  for (let at = start[list]; at < start[list + 1]; at++) {
    found.push(items[at] as Item);
  }
  return found;
}

/** Text `i` is the UTF-8 from `bytes[start[i]]` to `bytes[start[i + 1]]`. */
export interface PackedTexts {
  start: Int32Array;
  bytes: Uint8Array;
}

export function packTexts(texts: readonly string[]): PackedTexts {
  const start = sharedArray(Int32Array, texts.length + 1);
  texts.forEach((text, i) => {
    start[i + 1] = start[i] + Buffer.byteLength(text);
  });
  const bytes = sharedArray(Uint8Array, start[texts.length]);
  const writer = Buffer.from(bytes.buffer);
  texts.forEach((text, i) => writer.write(text, start[i]));
  return { start, bytes };
}

/** Making a Buffer costs more than reading a short text from it. */
const bufferOf = oncePer((bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
);

export function textAt({ start, bytes }: PackedTexts, i: number): string {
  return bufferOf(bytes).toString(undefined, start[i], start[i + 1]);
}

/** FNV-1a. */
function hashOf(bytes: Uint8Array, from: number, to: number): number {
  let hash = 0x811c9dc5;
  for (let at = from; at < to; at++) {
    hash = Math.imul(hash ^ bytes[at], 0x01000193);
  }
  return hash >>> 1;
}

/** A hash table: each list holds the texts whose hash falls on it. */
export function indexTexts({ start, bytes }: PackedTexts): PackedLists {
  const count = start.length - 1;
  const buckets = count + 1;
  return packLists(buckets, add => {
    for (let i = 0; i < count; i++) {
      add(hashOf(bytes, start[i], start[i + 1]) % buckets, i);
    }
  });
}

/** Every position of `text`, in order. */
export function findTexts<Found extends number>(
  texts: PackedTexts,
  index: PackedLists,
  text: string
): Found[] {
  const bytes = Buffer.from(text);
  const bucket = hashOf(bytes, 0, bytes.length) % (index.start.length - 1);
  return listAt<Found>(index, bucket).filter(i => textAt(texts, i) === text);
}
