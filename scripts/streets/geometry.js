// Lines on the plane.
import { UNITS_PER_METRE } from '../../packages/shared/src';

export const metresBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The nearest point of the segment from a to b. */
export function footOn({ a, b }, point) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const ratio =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, ratio));
  const foot = { x: a.x + share * dx, y: a.y + share * dy };
  return { ...foot, share, away: metresBetween(foot, point) };
}

export function areParallel(one, other) {
  const angleOf = ({ a, b }) => Math.atan2(b.y - a.y, b.x - a.x);
  return Math.abs(Math.cos(angleOf(one) - angleOf(other))) > 0.85;
}

/** Douglas and Peucker's simplification. */
export function simplified(points, tolerance) {
  if (points.length < 3) return points;
  const chord = { a: points[0], b: points.at(-1) };
  const aways = points.map(point => footOn(chord, point).away);
  const farthest = aways.indexOf(Math.max(...aways));
  if (aways[farthest] <= tolerance) return [chord.a, chord.b];
  return [
    ...simplified(points.slice(0, farthest + 1), tolerance).slice(0, -1),
    ...simplified(points.slice(farthest), tolerance),
  ];
}

/** Each node's segments. */
export function segmentsByNode(segments) {
  const byNode = new Map();
  for (const segment of segments)
    for (const node of [segment.a, segment.b])
      byNode.set(node, [...(byNode.get(node) ?? []), segment]);
  return byNode;
}

export const otherEnd = ({ a, b }, node) => (node === a ? b : a);

/** The nodes within `limit` metres of one, by segments that are open. */
export function nodesWithin(from, limit, byNode, isOpen) {
  const best = new Map([[from, 0]]);
  const queue = [from];
  for (const node of queue)
    for (const segment of byNode.get(node).filter(isOpen)) {
      const next = otherEnd(segment, node);
      const metres = best.get(node) + metresBetween(node, next);
      if (metres > limit || metres >= (best.get(next) ?? Infinity)) continue;
      best.set(next, metres);
      queue.push(next);
    }
  return new Set(best.keys());
}

/** A closed ring's centre of mass, and its area. */
export function centroidOf(ring) {
  let [doubled, x, y] = [0, 0, 0];
  ring.slice(1).forEach((b, index) => {
    const a = ring[index];
    const cross = a.x * b.y - b.x * a.y;
    doubled += cross;
    x += (a.x + b.x) * cross;
    y += (a.y + b.y) * cross;
  });
  return {
    x: x / (3 * doubled),
    y: y / (3 * doubled),
    area: Math.abs(doubled / 2),
  };
}

export const inUnits = ({ x, y }) =>
  [x, y].map(metres => Math.round(metres * UNITS_PER_METRE));

/** Each value less the one `stride` before it, which makes for short numbers. */
export const differences = (values, stride = 1) =>
  values.map((value, index) => value - (values[index - stride] ?? 0));
