// Drives to each zone's kerb, from a point or from another kerb.
import {
  LOCAL_ENTRY_COST,
  blocksOf,
  positionOn,
  type Position,
} from './blocks';
import { mayDrive, nodeAt, type StreetGraph } from './graph';
import type { Kerb } from './kerb';
import { nearestSpot } from './nearest';
import type { Xy } from './plane';
import { shortestPaths, verticesTo, type Source } from './shortestPaths';
import { DRIVABLE, USE } from './streetData';
import type { Ways } from './walk';

/** Farther than this from any road, a van is off the graph. */
const VAN_REACH = 200;
/** A van is on a street sooner than in a lane that is a little nearer. */
const LANE_HANDICAP = 8;
/** What a phone's position may be out by. */
const POSITION_ERROR = 5;

/** From a position, or from either of a spot's two. */
export function drivesFrom(graph: StreetGraph, starts: Position[]): Ways {
  const blocks = blocksOf(graph);
  const { first, to, cost } = blocks;
  // A block's cost is that of reaching its start.
  const sources: Source[] = [];
  const exitsOf = ({ block }: Position): Int32Array =>
    to.subarray(first[block], first[block + 1]);
  for (const start of starts)
    exitsOf(start).forEach((next, index) =>
      sources.push([next, cost[first[start.block] + index] - start.intoBlock])
    );
  const tree = shortestPaths(blocks, sources);

  /** The start that has this berth ahead of it on its own block, if one has. */
  function startBehind(berth: Position): Position | null {
    let nearest: Position | null = null;
    for (let index = 0; index < starts.length; index++) {
      const start = starts[index];
      if (start.block !== berth.block || start.intoBlock > berth.intoBlock)
        continue;
      if (!nearest || start.intoBlock > nearest.intoBlock) nearest = start;
    }
    return nearest;
  }

  const metresLeft = ({ block, intoBlock }: Position): number =>
    (cost[first[block]] % LOCAL_ENTRY_COST) - intoBlock;

  function arcsTo(berth: Position): number[] {
    const behind = startBehind(berth);
    const passed = behind ? [] : verticesTo(tree, berth.block);
    const [start] = behind
      ? [behind]
      : starts
          .filter(each => exitsOf(each).includes(passed[0]))
          .sort((a, b) => metresLeft(a) - metresLeft(b));
    const arcs = [start.block, ...passed].flatMap(block => blocks.arcs[block]);
    return arcs.slice(
      arcs.indexOf(start.arc) + 1,
      arcs.lastIndexOf(berth.arc) + 1
    );
  }

  return {
    metresTo({ berth }) {
      if (!berth) return Infinity;
      const behind = startBehind(berth);
      if (behind) return berth.intoBlock - behind.intoBlock;
      const toBlock = tree.cost[berth.block];
      return toBlock === Infinity
        ? toBlock
        : (toBlock % LOCAL_ENTRY_COST) + berth.intoBlock;
    },
    pathTo({ berth }) {
      if (!berth) return [];
      const corners = arcsTo(berth).map(arc => nodeAt(graph, graph.tail[arc]));
      return [starts[0], ...corners, berth];
    },
  };
}

/** The van may face either way that its street allows. Null off the graph. */
export function drivesFromPoint(graph: StreetGraph, point: Xy): Ways | null {
  const { use, name } = graph;
  const start = nearestSpot(graph, point, VAN_REACH, segment => {
    if (!(use[segment] & DRIVABLE)) return Infinity;
    return use[segment] & (USE.lane | USE.localOnly) ? LANE_HANDICAP : 0;
  });
  if (!start) return null;
  const ways = drivesFrom(
    graph,
    [2 * start.segment, 2 * start.segment + 1]
      .filter(arc => mayDrive(graph, arc))
      .map(arc => positionOn(graph, start, arc))
  );
  const isBeside = ({ berth, halfLength }: Kerb): boolean =>
    berth !== null &&
    name[berth.segment] === name[start.segment] &&
    Math.hypot(berth.x - start.x, berth.y - start.y) <=
      halfLength + POSITION_ERROR;
  return {
    metresTo: kerb => (isBeside(kerb) ? 0 : ways.metresTo(kerb)),
    pathTo: kerb => (isBeside(kerb) ? [start, start] : ways.pathTo(kerb)),
  };
}
