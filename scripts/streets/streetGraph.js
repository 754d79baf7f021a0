// Makes the street graph's stored form from an extract's ways.
import {
  CBD_BOUNDS,
  DRIVABLE,
  STREET_DATA_FORMAT,
  USE,
  boundsCentre,
  distanceMetres,
  nearestWithin,
  toPlane,
} from '../../packages/shared/src';
import { crossAnywhere } from './crossAnywhere.js';
import { OSM_CREDIT } from './extract.js';
import {
  differences,
  inUnits,
  metresBetween,
  otherEnd,
  segmentsByNode,
  simplified,
} from './geometry.js';
import { connected, withoutNeedlessPaths } from './prune.js';
import { useOf } from './wayUse.js';

/** How far beyond the CBD's box the graph goes. */
const MARGIN_METRES = 500;
/** How far beyond it a van is taken down back streets. Its lanes are left out. */
const BACK_STREET_MARGIN_METRES = 200;
const SHORT_STREET_METRES = 160;
const TOLERANCE_METRES = 1;

function driveMarginOf({ highway }, use) {
  if (use & USE.lane) return 0;
  return highway === 'residential' ? BACK_STREET_MARGIN_METRES : MARGIN_METRES;
}

function segmentsOf(ways) {
  const nodes = new Map();
  return ways.flatMap(({ properties: tags, geometry }) => {
    const use = useOf(tags);
    if (use === 0) return [];
    // A square is walked round its edge.
    const { type, coordinates } = geometry;
    const line = type === 'LineString' ? coordinates : coordinates[0][0];
    const along = line.map(([lon, lat], index) => {
      const id = tags['@way_nodes']?.[index];
      const [key, point] = [`${lat} ${lon}`, { lat, lon }];
      const beyond = distanceMetres(point, nearestWithin(CBD_BOUNDS, point));
      if (!nodes.has(key)) nodes.set(key, { id, beyond, ...toPlane(point) });
      return nodes.get(key);
    });
    const name = tags.footway === 'sidewalk' ? '' : (tags.name ?? '');
    return along.slice(1).flatMap((b, index) => {
      const a = along[index];
      const beyond = Math.min(a.beyond, b.beyond);
      if (beyond > MARGIN_METRES) return [];
      const kept = beyond > driveMarginOf(tags, use) ? use & ~DRIVABLE : use;
      return { a, b, use: kept, name, tags, way: tags['@id'] };
    });
  });
}

/** Marks each street that is too short for a driver to know it by name. */
function withShortStreets(segments) {
  const lengths = new Map();
  for (const { a, b, name, use } of segments)
    if (use & DRIVABLE)
      lengths.set(name, (lengths.get(name) ?? 0) + metresBetween(a, b));
  return segments.map(segment =>
    segment.use & DRIVABLE &&
    lengths.get(segment.name) < SHORT_STREET_METRES &&
    /^(residential|unclassified)$/.test(segment.tags.highway)
      ? { ...segment, use: segment.use | USE.lane }
      : segment
  );
}

/** Joins like segments from junction to junction, and simplifies each run. */
function linesOf(segments, restrictions) {
  const byNode = segmentsByNode(segments);
  const vias = new Set(restrictions.map(({ via }) => via));
  const taken = new Set();
  function runOn(segment, end) {
    const run = [];
    for (let last = segment, node = end; ;) {
      const [next, ...more] = byNode.get(node).filter(other => other !== last);
      const isLike = next?.use === last.use && next.name === last.name;
      if (!isLike || more.length > 0 || taken.has(next) || vias.has(node.id))
        return run;
      const isOneWay = ![0, DRIVABLE].includes(next.use & DRIVABLE);
      if (isOneWay && (last.b === node) !== (next.a === node)) return run;
      taken.add((last = next));
      run.push({ way: next.way, node: (node = otherEnd(next, node)) });
    }
  }
  return segments.flatMap(segment => {
    if (taken.has(segment)) return [];
    taken.add(segment);
    const { a, b, name, use, way } = segment;
    const run = [
      ...runOn(segment, a).reverse(),
      { way, node: a },
      { way, node: b },
      ...runOn(segment, b),
    ];
    const nodes = simplified(
      run.map(({ node }) => node),
      TOLERANCE_METRES
    );
    const ends = [
      {
        way: run[0].way,
        node: nodes[0],
        next: nodes[1],
        isExit: use & USE.forward,
      },
      {
        way: run.at(-1).way,
        node: nodes.at(-1),
        next: nodes.at(-2),
        isExit: use & USE.backward,
      },
    ];
    return nodes[0] === nodes[1] ? [] : { name, use, nodes, ends };
  });
}

function bannedTurnsOf(lines, restrictions) {
  const ends = lines.filter(({ use }) => use & DRIVABLE).flatMap(l => l.ends);
  return restrictions.flatMap(({ kind, from, via, to }) => {
    const meeting = ends.filter(({ node }) => node.id === via);
    const entry = meeting.find(({ way }) => way === from);
    if (!entry || !meeting.some(({ way }) => way === to)) return [];
    const banned = meeting.filter(
      ({ way }) => (way === to) === (kind === 'no')
    );
    // One that leaves no way on has outlived the street that it led into.
    const isLeft = end => end.isExit && end !== entry && !banned.includes(end);
    return meeting.some(isLeft)
      ? banned.map(exit => [entry.next, entry.node, exit.next])
      : [];
  });
}

export function streetDataOf(ways, restrictions) {
  const centre = toPlane(boundsCentre(CBD_BOUNDS));
  const segments = withoutNeedlessPaths(
    connected(crossAnywhere(segmentsOf(ways)), centre)
  );
  // Roads come first, so that a drive reads a compact part of each array.
  const isRoad = ({ use }) => Number((use & DRIVABLE) > 0);
  const lines = linesOf(withShortStreets(segments), restrictions).sort(
    (a, b) => isRoad(b) - isRoad(a)
  );
  const names = [...new Set(['', ...lines.map(({ name }) => name)])].sort();
  const nodes = [...new Set(lines.flatMap(line => line.nodes))];
  const indexes = new Map(nodes.map((node, index) => [node, index]));
  const indexOf = node => indexes.get(node);
  return {
    format: STREET_DATA_FORMAT,
    credit: OSM_CREDIT,
    names,
    nodes: differences(nodes.flatMap(inUnits), 2),
    lines: lines.map(line => [
      names.indexOf(line.name),
      line.use,
      ...differences(line.nodes.map(indexOf)),
    ]),
    bannedTurns: bannedTurnsOf(lines, restrictions).map(turn =>
      turn.map(indexOf)
    ),
  };
}
