// Shortest paths over the network of a walk or a drive, by Dial's method:
// Dijkstra's search with buckets of like cost in place of a heap.

/** The links from a vertex are those from `first[vertex]` to `first[vertex + 1]`. */
export interface Network {
  first: Int32Array;
  /** By link. */
  to: Int32Array;
  cost: Float64Array;
}

export interface PathTree {
  /** By vertex; Infinity where it was not reached. */
  cost: Float64Array;
  /** -1 at a source. */
  previous: Int32Array;
}

export type Source = [vertex: number, cost: number];

/** A vertex whose cost falls is queued again, so the sizes affect only speed. */
const BUCKET_METRES = 16;
/** Buckets are a ring, of a power of two. */
const LAST_BUCKET = 2047;

// Shared by all searches, since making them anew costs more than a short one.
// Each bucket is a linked list of entries, which count from 1.
const newestIn = new Int32Array(LAST_BUCKET + 1);
const entryBefore = [0];
const entryVertex = [0];
const entryCost = [0];
let tree: PathTree = {
  cost: new Float64Array(0),
  previous: new Int32Array(0),
};

/** The tree holds only until the next search. */
export function shortestPaths(
  { first, to, cost: linkCost }: Network,
  sources: Source[],
  limit = Infinity
): PathTree {
  if (tree.cost.length < first.length)
    tree = {
      cost: new Float64Array(first.length),
      previous: new Int32Array(first.length),
    };
  const { cost, previous } = tree;
  cost.fill(Infinity, 0, first.length);
  let entries = 0;

  function reach(vertex: number, total: number, from: number): void {
    const bucket = (total / BUCKET_METRES) & LAST_BUCKET;
    cost[vertex] = total;
    previous[vertex] = from;
    entryBefore[++entries] = newestIn[bucket];
    entryVertex[entries] = vertex;
    entryCost[entries] = total;
    newestIn[bucket] = entries;
  }

  for (const [vertex, total] of sources)
    if (total < cost[vertex]) reach(vertex, total, -1);
  for (let taken = 0, bucket = 0; taken < entries; taken++) {
    while (newestIn[bucket] === 0) bucket = (bucket + 1) & LAST_BUCKET;
    const entry = newestIn[bucket];
    newestIn[bucket] = entryBefore[entry];
    const vertex = entryVertex[entry];
    const here = entryCost[entry];
    if (here > cost[vertex]) continue;
    for (
      let link = first[vertex], end = first[vertex + 1];
      link < end;
      link++
    ) {
      const there = here + linkCost[link];
      if (there < cost[to[link]] && there <= limit)
        reach(to[link], there, vertex);
    }
  }
  return tree;
}

/** From a source to a vertex that was reached, both included; empty for -1. */
export function verticesTo({ previous }: PathTree, vertex: number): number[] {
  const path: number[] = [];
  for (let at = vertex; at >= 0; at = previous[at]) path.push(at);
  return path.reverse();
}
