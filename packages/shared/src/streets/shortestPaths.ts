// Dijkstra's search, over the network of either a walk or a drive.

/** The links from a vertex are those from `first[vertex]` to `first[vertex + 1]`. */
export interface Network {
  first: Int32Array;
  /** By link. */
  to: Int32Array;
  cost: Float64Array;
  /** By vertex: 1 where no ways meet, so the search need not queue there. */
  isThrough: Uint8Array;
}

export interface PathTree {
  /** By vertex; Infinity where it was not reached. */
  cost: Float64Array;
  /** -1 at a source. */
  previous: Int32Array;
}

export type Source = [vertex: number, cost: number];

// A binary heap from index 1, shared by all searches since none overlap.
let heapCost = new Float64Array(0);
let heapVertex = new Int32Array(0);

/** The heap is written out in place: phones have no compiler to inline it. */
export function shortestPaths(
  { first, to, cost: linkCost, isThrough }: Network,
  sources: Source[],
  limit = Infinity
): PathTree {
  const cost = new Float64Array(isThrough.length).fill(Infinity);
  const previous = new Int32Array(isThrough.length).fill(-1);
  const capacity = 2 * to.length + sources.length + 2;
  if (heapCost.length < capacity) {
    heapCost = new Float64Array(capacity);
    heapVertex = new Int32Array(capacity);
  }
  const costs = heapCost;
  const vertices = heapVertex;
  let size = 0;
  /** Vertices to go on from before the heap is asked again. */
  const ready: number[] = [];
  for (const [vertex, start] of sources) {
    if (start < cost[vertex]) cost[vertex] = start;
    ready.push(vertex);
  }

  for (;;) {
    let vertex = ready.pop();
    if (vertex === undefined) {
      if (size === 0) return { cost, previous };
      vertex = vertices[1];
      const isStale = costs[1] > cost[vertex];
      const lastCost = costs[size];
      const lastVertex = vertices[size--];
      let hole = 1;
      for (let child = 2; child <= size; child = 2 * hole) {
        if (child < size && costs[child + 1] < costs[child]) child++;
        if (costs[child] >= lastCost) break;
        costs[hole] = costs[child];
        vertices[hole] = vertices[child];
        hole = child;
      }
      costs[hole] = lastCost;
      vertices[hole] = lastVertex;
      if (isStale) continue;
    }
    const here = cost[vertex];
    for (
      let link = first[vertex], end = first[vertex + 1];
      link < end;
      link++
    ) {
      const next = to[link];
      const there = here + linkCost[link];
      if (there >= cost[next] || there > limit) continue;
      cost[next] = there;
      previous[next] = vertex;
      if (isThrough[next]) {
        ready.push(next);
        continue;
      }
      let hole = ++size;
      for (let up = hole >> 1; up > 0 && costs[up] > there; up >>= 1) {
        costs[hole] = costs[up];
        vertices[hole] = vertices[up];
        hole = up;
      }
      costs[hole] = there;
      vertices[hole] = next;
    }
  }
}

/** From a source to `vertex`, both included; empty for -1. */
export function verticesTo({ previous }: PathTree, vertex: number): number[] {
  const path: number[] = [];
  for (let at = vertex; at >= 0; at = previous[at]) path.push(at);
  return path.reverse();
}
