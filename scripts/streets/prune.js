// Leaves only the ways that lead somewhere.
import { DRIVABLE, USE } from '../../packages/shared/src';
import {
  metresBetween,
  nodesWithin,
  otherEnd,
  segmentsByNode,
} from './geometry.js';

/** A path is kept only if going round by other ways is this much longer. */
const WORTHWHILE_SAVING = 6;
const LONGEST_NEEDLESS_PATH = 60;

function reachedFrom(start, byNode, mayLeave) {
  const reached = new Set([start]);
  for (const node of reached)
    for (const segment of byNode.get(node))
      if (mayLeave(segment, node)) reached.add(otherEnd(segment, node));
  return reached;
}

/** Takes away each use that does not join the network around `centre`, both ways. */
export function connected(segments, centre) {
  const byNode = segmentsByNode(segments);
  const hub = segments
    .filter(({ use, tags }) => use & DRIVABLE && tags.highway === 'secondary')
    .map(({ a }) => a)
    .reduce((a, b) =>
      metresBetween(a, centre) <= metresBetween(b, centre) ? a : b
    );
  const reachedBy = (fromA, fromB) =>
    reachedFrom(hub, byNode, ({ a, use }, node) =>
      node === a ? use & fromA : use & fromB
    );
  const walked = reachedBy(USE.walk, USE.walk);
  const driven = [
    reachedBy(USE.forward, USE.backward),
    reachedBy(USE.backward, USE.forward),
  ];
  return segments.flatMap(segment => {
    const { a, b } = segment;
    const isDriven = driven.every(nodes => nodes.has(a) && nodes.has(b));
    const lost = (walked.has(a) ? 0 : USE.walk) | (isDriven ? 0 : DRIVABLE);
    const use = segment.use & ~lost;
    return use & (USE.walk | DRIVABLE) ? { ...segment, use } : [];
  });
}

/** Drops the stubs and loops that crossings and driveways leave beside a street. */
export function withoutNeedlessPaths(segments) {
  const byNode = segmentsByNode(segments);
  const dropped = new Set();
  const isOpen = segment => segment.use & USE.walk && !dropped.has(segment);
  const isPath = ({ use, name }) => !(use & (USE.street | DRIVABLE)) && !name;

  /** The run of path from a segment's end to the next junction or dead end. */
  function runFrom(segment, end) {
    const run = [];
    for (let last = segment, node = end; ; node = otherEnd(last, node)) {
      const onward = byNode.get(node).filter(s => s !== last && isOpen(s));
      if (onward.length !== 1 || !isPath(onward[0]) || onward[0] === segment)
        return { run, node, isDeadEnd: onward.length === 0 };
      run.push((last = onward[0]));
    }
  }

  for (let before = -1; before < dropped.size;) {
    before = dropped.size;
    for (const segment of segments.filter(isPath)) {
      if (dropped.has(segment)) continue;
      const [one, other] = [segment.a, segment.b].map(end =>
        runFrom(segment, end)
      );
      const run = [segment, ...one.run, ...other.run];
      const metres = run.reduce(
        (sum, { a, b }) => sum + metresBetween(a, b),
        0
      );
      if (metres > LONGEST_NEEDLESS_PATH) continue;
      const isNeedless =
        one.isDeadEnd ||
        other.isDeadEnd ||
        nodesWithin(
          one.node,
          metres + WORTHWHILE_SAVING,
          byNode,
          way => isOpen(way) && !run.includes(way)
        ).has(other.node);
      if (isNeedless) for (const piece of run) dropped.add(piece);
    }
  }
  return segments.filter(segment => !dropped.has(segment));
}
