// Drives to each zone's kerb, from a point or from another kerb.
import { mayDrive, nodeAt, type StreetGraph } from './graph';
import type { Berth, Kerb } from './kerb';
import { metresInto, nearestSpot, type Spot } from './nearest';
import type { Xy } from './plane';
import { shortestPaths, verticesTo, type Source } from './shortestPaths';
import { DRIVABLE, USE } from './streetData';
import { LOCAL_ENTRY_COST, driveNetworkOf } from './turns';
import type { Ways } from './walk';

/** Farther than this from any road, a van is off the graph. */
const VAN_REACH = 200;
/** A van is on a street sooner than in a lane that is a little nearer. */
const LANE_HANDICAP = 8;
/** What a phone's position may be out by. */
const POSITION_ERROR = 5;

/** `isBeside` is true of a kerb that the van is at already. */
function drivesAlong(
  graph: StreetGraph,
  start: Spot,
  arcs: number[],
  isBeside: (kerb: Kerb, berth: Berth) => boolean
): Ways {
  const network = driveNetworkOf(graph);
  // A vertex's cost is that of reaching its arc's tail.
  const sources: Source[] = [];
  for (const arc of arcs)
    for (let link = network.first[arc]; link < network.first[arc + 1]; link++)
      sources.push([
        network.to[link],
        network.cost[link] - metresInto(graph, arc, start),
      ]);
  const tree = shortestPaths(network, sources);

  /** Null if the van must leave its segment first. */
  function metresDirect(kerb: Kerb, berth: Berth): number | null {
    if (isBeside(kerb, berth)) return 0;
    if (berth.segment !== start.segment || !arcs.includes(berth.arc))
      return null;
    const ahead =
      metresInto(graph, berth.arc, berth) - metresInto(graph, berth.arc, start);
    return ahead >= 0 ? ahead : null;
  }

  return {
    metresTo(kerb) {
      const { berth } = kerb;
      if (!berth) return Infinity;
      const direct = metresDirect(kerb, berth);
      const cost = tree.cost[berth.arc];
      if (direct !== null || cost === Infinity) return direct ?? cost;
      return (cost % LOCAL_ENTRY_COST) + metresInto(graph, berth.arc, berth);
    },
    pathTo(kerb) {
      const { berth } = kerb;
      if (!berth || isBeside(kerb, berth)) return [start, start];
      const passed =
        metresDirect(kerb, berth) === null ? verticesTo(tree, berth.arc) : [];
      return [
        start,
        ...passed.map(arc => nodeAt(graph, graph.tail[arc])),
        berth,
      ];
    },
  };
}

export function drivesFromBerth(graph: StreetGraph, berth: Berth): Ways {
  return drivesAlong(graph, berth, [berth.arc], (_, other) => other === berth);
}

/** The van may face either way that its street allows. Null off the graph. */
export function drivesFromPoint(graph: StreetGraph, point: Xy): Ways | null {
  const { use, name } = graph;
  const start = nearestSpot(graph, point, VAN_REACH, segment => {
    if (!(use[segment] & DRIVABLE)) return Infinity;
    return use[segment] & (USE.lane | USE.localOnly) ? LANE_HANDICAP : 0;
  });
  if (!start) return null;
  const arcs = [2 * start.segment, 2 * start.segment + 1].filter(arc =>
    mayDrive(graph, arc)
  );
  return drivesAlong(
    graph,
    start,
    arcs,
    ({ halfLength }, berth) =>
      name[berth.segment] === name[start.segment] &&
      Math.hypot(berth.x - start.x, berth.y - start.y) <=
        (berth.segment === start.segment ? POSITION_ERROR : 0) + halfLength
  );
}
