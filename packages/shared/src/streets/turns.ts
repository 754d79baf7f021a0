// The turns that a van may make from one arc to the next.
import { oncePer } from '../helpers/oncePer';
import { mayDrive, type StreetGraph } from './graph';

/** By arc; neither list is there for an arc that a van may not use. */
export interface Turns {
  onto: number[][];
  from: number[][];
}

export const turnsOf = oncePer((graph: StreetGraph): Turns => {
  const { tail, firstLeaving, leaving, bannedTurns } = graph;
  const arcs: number[] = [];
  for (let arc = 0; arc < tail.length; arc++)
    if (mayDrive(graph, arc)) arcs.push(arc);
  const onto: number[][] = [];
  const from: number[][] = [];
  for (const arc of arcs) {
    onto[arc] = [];
    from[arc] = [];
  }
  const allow = (arc: number, next: number): void => {
    onto[arc].push(next);
    from[next].push(arc);
  };
  const restricted = new Set(bannedTurns.map(([, via]) => via));
  const isBanned = (arc: number, next: number): boolean =>
    bannedTurns.some(
      ([start, via, end]) =>
        start === tail[arc] && via === tail[next] && end === tail[next ^ 1]
    );

  for (const arc of arcs) {
    const node = tail[arc ^ 1];
    for (let slot = firstLeaving[node]; slot < firstLeaving[node + 1]; slot++) {
      const next = leaving[slot];
      if (next === (arc ^ 1) || !onto[next]) continue;
      if (!restricted.has(node) || !isBanned(arc, next)) allow(arc, next);
    }
  }
  // A U-turn only where a two-way street ends: there is no way on, or none back in.
  for (const arc of arcs)
    if (onto[arc ^ 1] && (onto[arc].length === 0 || from[arc ^ 1].length === 0))
      allow(arc, arc ^ 1);
  return { onto, from };
});
