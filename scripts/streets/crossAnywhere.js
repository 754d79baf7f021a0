// A street can be crossed anywhere, so its footpaths are folded into its own
// line, and its two carriageways are joined.
import { USE } from '../../packages/shared/src';
import {
  areParallel,
  footOn,
  metresBetween,
  nodesWithin,
  segmentsByNode,
} from './geometry.js';

/** From a street's line to its footpath, at most. */
const FOOTPATH_REACH = 16;
/** A footpath meets its own street within this many metres. */
const TO_A_CROSSING = 130;
const CARRIAGEWAY_REACH = 25;
const CROSSING_SPACING = 30;
/** A link ends at a node this close, and so adds none. */
const NODE_REACH = 4;

const isWalkedStreet = ({ use }) => use & USE.walk && use & USE.street;
const levelOf = ({ tags }) =>
  Number(tags.layer ?? (tags.bridge ? 1 : tags.tunnel === 'yes' ? -1 : 0));

/** Finds the nearest point, within reach, of the streets that are accepted. */
function footFinder(streets) {
  const cellOf = metres => Math.floor(metres / CARRIAGEWAY_REACH);
  const cellsAround = (...ends) => {
    const [low, high] = ends.map(cellOf).sort((a, b) => a - b);
    return Array.from({ length: high - low + 3 }, (_, i) => low - 1 + i);
  };
  const cells = new Map();
  for (const street of streets)
    for (const column of cellsAround(street.a.x, street.b.x))
      for (const row of cellsAround(street.a.y, street.b.y)) {
        const key = `${column} ${row}`;
        cells.set(key, [...(cells.get(key) ?? []), street]);
      }
  return (point, reach, accepts) =>
    (cells.get(`${cellOf(point.x)} ${cellOf(point.y)}`) ?? [])
      .filter(accepts)
      .map(street => ({ ...footOn(street, point), street }))
      .filter(({ away }) => away < reach)
      .sort((a, b) => a.away - b.away)[0];
}

const partWay = ({ a, b }, share) => ({
  x: a.x + share * (b.x - a.x),
  y: a.y + share * (b.y - a.y),
});

export function crossAnywhere(segments) {
  const streets = segments.filter(isWalkedStreet);
  const nearestFoot = footFinder(streets);
  const cuts = new Map(streets.map(street => [street, []]));
  const links = [];

  function nodeAt({ street, x, y, share }) {
    const foot = { x, y, share };
    const near = [street.a, street.b, ...cuts.get(street)].find(
      node => metresBetween(node, foot) < NODE_REACH
    );
    if (!near) cuts.get(street).push(foot);
    return near ?? foot;
  }
  const link = (a, b) =>
    a !== b && links.push({ a, b, use: USE.walk, name: '', tags: {} });
  const byNode = segmentsByNode(segments);

  /** A street may be a few metres from a footpath, and at the foot of a cliff. */
  function streetFinder(footpath) {
    const isWalked = ({ use }) => use & USE.walk;
    const met = new Set(
      [...nodesWithin(footpath.a, TO_A_CROSSING, byNode, isWalked)]
        .flatMap(node => byNode.get(node).filter(isWalkedStreet))
        .map(({ name, way }) => name || way)
    );
    return point =>
      nearestFoot(
        point,
        FOOTPATH_REACH,
        street =>
          levelOf(street) === levelOf(footpath) &&
          met.has(street.name || street.way)
      );
  }

  /** False where the footpath goes on past a gap in its street. */
  function keepsToStreet(footpath) {
    const feet = [0, 0.25, 0.5, 0.75, 1]
      .map(share => partWay(footpath, share))
      .map(streetFinder(footpath));
    if (!feet.every(Boolean)) return false;
    const [from, to] = [feet[0].street, feet.at(-1).street];
    const limit = [footpath, from, to].reduce(
      (sum, { a, b }) => sum + metresBetween(a, b),
      2 * FOOTPATH_REACH
    );
    return nodesWithin(from.a, limit, byNode, isWalkedStreet).has(to.a);
  }

  const folded = new Set(
    segments.filter(
      segment => segment.tags.footway === 'sidewalk' && keepsToStreet(segment)
    )
  );
  for (const [node, meeting] of byNode) {
    const footpath = meeting.find(segment => folded.has(segment));
    const leadsOff = meeting.some(
      segment => !folded.has(segment) && segment.use & USE.walk
    );
    if (footpath && leadsOff && !meeting.some(isWalkedStreet))
      link(node, nodeAt(streetFinder(footpath)(node)));
  }

  const crossings = [];
  for (const street of streets.filter(({ name }) => name)) {
    const count = Math.ceil(
      metresBetween(street.a, street.b) / CROSSING_SPACING
    );
    for (let index = 0.5; index < count; index++) {
      const share = index / count;
      const here = { ...partWay(street, share), share, street };
      const across = nearestFoot(
        here,
        CARRIAGEWAY_REACH,
        other =>
          other.name === street.name &&
          other.way !== street.way &&
          levelOf(other) === levelOf(street) &&
          areParallel(street, other) &&
          footOn(other, here).share % 1 > 0
      );
      const isNew = ({ name, at }) =>
        name !== street.name || metresBetween(at, here) > CROSSING_SPACING;
      if (!across || across.away < NODE_REACH || !crossings.every(isNew))
        continue;
      crossings.push({ name: street.name, at: here });
      link(nodeAt(here), nodeAt(across));
    }
  }

  const pieces = segments
    .filter(segment => !folded.has(segment))
    .flatMap(segment => {
      const inner = (cuts.get(segment) ?? []).sort((p, q) => p.share - q.share);
      const nodes = [segment.a, ...inner, segment.b];
      return nodes.slice(1).map((b, i) => ({ ...segment, a: nodes[i], b }));
    });
  return [...pieces, ...links];
}
