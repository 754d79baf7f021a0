// The streets as typed arrays: nodes, and the straight segments between them.
import { oncePer } from '../helpers/oncePer';
import type { Xy } from './plane';
import { UNITS_PER_METRE, USE, type StreetData } from './streetData';

/**
 * An arc is a segment in one direction: `2 * segment` runs forward, and
 * `arc ^ 1` is an arc's reverse. It leaves `tail[arc]` for `tail[arc ^ 1]`.
 */
export interface StreetGraph {
  names: string[];
  /** By node. */
  x: Float64Array;
  y: Float64Array;
  /** By arc. */
  tail: Int32Array;
  /** By segment. */
  metres: Float64Array;
  use: Uint8Array;
  name: Uint16Array;
  /** The arcs that leave a node are `leaving[firstLeaving[node]…firstLeaving[node + 1]]`. */
  firstLeaving: Int32Array;
  leaving: Int32Array;
  bannedTurns: number[][];
}

/** A counting sort: the members of group g are `members[first[g]…first[g + 1]]`. */
export function grouped(
  groupOf: ArrayLike<number>,
  groupCount: number
): { first: Int32Array; members: Int32Array } {
  const first = new Int32Array(groupCount + 1);
  for (let item = 0; item < groupOf.length; item++) first[groupOf[item] + 1]++;
  for (let group = 0; group < groupCount; group++)
    first[group + 1] += first[group];
  const next = first.slice();
  const members = new Int32Array(groupOf.length);
  for (let item = 0; item < groupOf.length; item++)
    members[next[groupOf[item]]++] = item;
  return { first, members };
}

function unpack({ names, nodes, lines, bannedTurns }: StreetData): StreetGraph {
  const x = new Float64Array(nodes.length >> 1);
  const y = new Float64Array(x.length);
  for (let node = 0, east = 0, north = 0; node < x.length; node++) {
    x[node] = (east += nodes[2 * node]) / UNITS_PER_METRE;
    y[node] = (north += nodes[2 * node + 1]) / UNITS_PER_METRE;
  }
  const count = lines.reduce((sum, line) => sum + line.length - 3, 0);
  const tail = new Int32Array(2 * count);
  const metres = new Float64Array(count);
  const use = new Uint8Array(count);
  const name = new Uint16Array(count);
  let segment = 0;
  for (const line of lines) {
    for (let step = 3, from = line[2]; step < line.length; step++, segment++) {
      const to = from + line[step];
      tail[2 * segment] = from;
      tail[2 * segment + 1] = to;
      metres[segment] = Math.hypot(x[to] - x[from], y[to] - y[from]);
      name[segment] = line[0];
      use[segment] = line[1];
      from = to;
    }
  }
  const { first: firstLeaving, members: leaving } = grouped(tail, x.length);
  return {
    names,
    x,
    y,
    tail,
    metres,
    use,
    name,
    firstLeaving,
    leaving,
    bannedTurns,
  };
}

export const openStreets = oncePer(unpack);

export function mayDrive({ use }: StreetGraph, arc: number): boolean {
  return (use[arc >> 1] & (arc & 1 ? USE.backward : USE.forward)) !== 0;
}

export function nodeAt({ x, y }: StreetGraph, node: number): Xy {
  return { x: x[node], y: y[node] };
}

/** A unit vector. */
export function directionOf(graph: StreetGraph, arc: number): Xy {
  const { x, y, tail, metres } = graph;
  const length = metres[arc >> 1] || 1;
  return {
    x: (x[tail[arc ^ 1]] - x[tail[arc]]) / length,
    y: (y[tail[arc ^ 1]] - y[tail[arc]]) / length,
  };
}
