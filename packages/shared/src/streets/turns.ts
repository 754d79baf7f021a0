// The network that a van drives. Its vertices are arcs and its links are turns.
import { mayDrive, oncePer, type StreetGraph } from './graph';
import type { Network } from './shortestPaths';
import { USE } from './streetData';

/**
 * Added on entering a street that is for local traffic only. It is longer than
 * any drive, so a cost's remainder is its metres.
 */
export const LOCAL_ENTRY_COST = 2 ** 17;

/** A link costs the length of the arc that it leaves. */
export const driveNetworkOf = oncePer((graph: StreetGraph): Network => {
  const { tail, metres, use, firstLeaving, leaving, bannedTurns } = graph;
  const first = new Int32Array(tail.length + 1);
  const to: number[] = [];
  const cost: number[] = [];
  const entries = new Uint8Array(tail.length);
  const restricted = new Set(bannedTurns.map(([, via]) => via));
  const isBanned = (arc: number, next: number): boolean =>
    bannedTurns.some(
      ([from, via, onto]) =>
        from === tail[arc] && via === tail[next] && onto === tail[next ^ 1]
    );
  const link = (arc: number, next: number): void => {
    const entersLocal = use[next >> 1] & ~use[arc >> 1] & USE.localOnly;
    to.push(next);
    cost.push(metres[arc >> 1] + (entersLocal ? LOCAL_ENTRY_COST : 0));
    entries[next]++;
  };
  for (let arc = 0; arc < tail.length; arc++) {
    if (mayDrive(graph, arc)) {
      const node = tail[arc ^ 1];
      for (
        let slot = firstLeaving[node];
        slot < firstLeaving[node + 1];
        slot++
      ) {
        const next = leaving[slot];
        if (next === (arc ^ 1) || !mayDrive(graph, next)) continue;
        if (!restricted.has(node) || !isBanned(arc, next)) link(arc, next);
      }
      const isDeadEnd = to.length === first[arc];
      if (isDeadEnd && mayDrive(graph, arc ^ 1)) link(arc, arc ^ 1);
    }
    first[arc + 1] = to.length;
  }
  return {
    first,
    to: Int32Array.from(to),
    cost: Float64Array.from(cost),
    isThrough: entries.map(count => (count === 1 ? 1 : 0)),
  };
});

/** The arcs from which a van may go on to this one. */
export function arcsInto(graph: StreetGraph, arc: number): number[] {
  const { tail, firstLeaving, leaving } = graph;
  const { first, to } = driveNetworkOf(graph);
  const node = tail[arc];
  return Array.from(
    leaving.subarray(firstLeaving[node], firstLeaving[node + 1]),
    out => out ^ 1
  ).filter(from => to.subarray(first[from], first[from + 1]).includes(arc));
}
