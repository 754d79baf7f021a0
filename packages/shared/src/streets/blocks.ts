// The network that a van drives. A vertex is a block: a run of arcs with no
// turn on or off it. A link is a turn, and costs the block that it leaves.
import { oncePer } from '../helpers/oncePer';
import { type StreetGraph } from './graph';
import { metresInto, type Spot } from './nearest';
import type { Xy } from './plane';
import type { Network } from './shortestPaths';
import { USE } from './streetData';
import { turnsOf } from './turns';

/**
 * Added on entering a street that is for local traffic only. It is longer than
 * any drive, so a cost's remainder is its metres.
 */
export const LOCAL_ENTRY_COST = 2 ** 14;

interface Blocks extends Network {
  /** By block, in driving order. */
  arcs: number[][];
  /** By arc: its block, and the metres of that block before it. */
  blockOf: Int32Array;
  metresBefore: Float64Array;
}

/** A van's place and direction. */
export interface Position extends Xy {
  segment: number;
  arc: number;
  block: number;
  /** Metres from the start of its block. */
  intoBlock: number;
}

export const blocksOf = oncePer((graph: StreetGraph): Blocks => {
  const { tail, metres, use } = graph;
  const { onto, from } = turnsOf(graph);
  const entersLocal = (arc: number, next: number): boolean =>
    (use[next >> 1] & ~use[arc >> 1] & USE.localOnly) !== 0;
  const continuesBlock = (arc: number): boolean => {
    const before = from[arc][0];
    return (
      from[arc].length === 1 &&
      onto[before].length === 1 &&
      !entersLocal(before, arc)
    );
  };

  const arcs: number[][] = [];
  const lengths: number[] = [];
  const blockOf = new Int32Array(tail.length);
  const metresBefore = new Float64Array(tail.length);
  from.forEach((_, head) => {
    if (continuesBlock(head)) return;
    const block: number[] = [];
    let length = 0;
    let arc = head;
    do {
      block.push(arc);
      blockOf[arc] = arcs.length;
      metresBefore[arc] = length;
      length += metres[arc >> 1];
      arc = onto[arc][0];
    } while (arc !== undefined && continuesBlock(arc));
    arcs.push(block);
    lengths.push(length);
  });

  const first = new Int32Array(arcs.length + 1);
  const to: number[] = [];
  const cost: number[] = [];
  arcs.forEach((block, index) => {
    const last = block[block.length - 1];
    for (const next of onto[last]) {
      to.push(blockOf[next]);
      cost.push(
        lengths[index] + (entersLocal(last, next) ? LOCAL_ENTRY_COST : 0)
      );
    }
    first[index + 1] = to.length;
  });
  return {
    first,
    to: Int32Array.from(to),
    cost: Float64Array.from(cost),
    arcs,
    blockOf,
    metresBefore,
  };
});

export function positionOn(
  graph: StreetGraph,
  spot: Spot,
  arc: number
): Position {
  const { blockOf, metresBefore } = blocksOf(graph);
  const intoBlock = metresBefore[arc] + metresInto(graph, arc, spot);
  const { x, y, segment } = spot;
  return { x, y, segment, arc, block: blockOf[arc], intoBlock };
}
