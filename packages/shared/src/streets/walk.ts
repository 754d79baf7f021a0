// Walks with a trolley, from a door to the nearest end of each zone.
import { oncePer } from '../helpers/oncePer';
import type { Point } from '../model/places';
import { directionOf, nodeAt, type StreetGraph } from './graph';
import type { Kerb, KerbEnd } from './kerb';
import { nearestSpot, type Spot } from './nearest';
import { metresAhead, toPlane, type Xy } from './plane';
import { shortestPaths, verticesTo, type Network } from './shortestPaths';
import { USE } from './streetData';
import { streetKey, streetKeysOf } from './streetNames';

/** Farther than this from any way, a door is off the graph. */
const DOOR_REACH = 120;
/** The depth of a large building, whose middle may stand for its door. */
const NAMED_STREET_REACH = 60;
/** A door opens on a street sooner than on a path that is a little nearer. */
const PATH_HANDICAP = 12;

export interface Door extends Point {
  /** Its address or name. The walk starts on a street that this names. */
  address?: string;
}

/** The ways from one start, until another is asked for. */
export interface Ways {
  /** Infinity where there is none. */
  metresTo(kerb: Kerb): number;
  pathTo(kerb: Kerb): Xy[];
}

export function doorOf(
  place: Point & { name?: string; detail?: string; door?: Point }
): Door {
  const { lat, lon } = place.door ?? place;
  return { lat, lon, address: `${place.name ?? ''}, ${place.detail ?? ''}` };
}

/** Its vertices are the graph's nodes. */
const walkNetworkOf = oncePer((graph: StreetGraph): Network => {
  const { x, tail, metres, use, firstLeaving, leaving } = graph;
  const first = new Int32Array(x.length + 1);
  const to = new Int32Array(tail.length);
  const cost = new Float64Array(tail.length);
  for (let node = 0, link = 0; node < x.length; node++) {
    for (let slot = firstLeaving[node]; slot < firstLeaving[node + 1]; slot++) {
      const arc = leaving[slot];
      if (!(use[arc >> 1] & USE.walk)) continue;
      to[link] = tail[arc ^ 1];
      cost[link++] = metres[arc >> 1];
    }
    first[node + 1] = link;
  }
  return { first, to, cost };
});

function doorstepOf(graph: StreetGraph, door: Door): Spot | null {
  const { use, name } = graph;
  const point = toPlane(door);
  const keys = streetKeysOf(graph);
  const address = streetKey(door.address ?? '');
  const onNamedStreet = nearestSpot(
    graph,
    point,
    NAMED_STREET_REACH,
    segment =>
      use[segment] & USE.walk &&
      name[segment] > 0 &&
      address.includes(keys[name[segment]])
        ? 0
        : Infinity
  );
  const onAnyWay = (segment: number): number => {
    if (!(use[segment] & USE.walk)) return Infinity;
    return use[segment] & USE.street ? 0 : PATH_HANDICAP;
  };
  return (
    onNamedStreet ??
    nearestSpot(graph, point, DOOR_REACH / 4, onAnyWay) ??
    nearestSpot(graph, point, DOOR_REACH, onAnyWay)
  );
}

function walksFromStep(
  graph: StreetGraph,
  door: Door,
  step: Spot,
  limit: number
): Ways {
  const { tail, metres } = graph;
  const { segment, along, away } = step;
  const tree = shortestPaths(
    walkNetworkOf(graph),
    [
      [tail[2 * segment], away + along],
      [tail[2 * segment + 1], away + metres[segment] - along],
    ],
    limit
  );
  const ahead = directionOf(graph, 2 * segment);
  // The last node and spot of the latest walk that was measured.
  let lastNode = -1;
  let lastSpot: Spot = step;

  const isAbreast = (ends: KerbEnd[]): boolean =>
    ends.some(end => metresAhead(step, ahead, end) >= 0) &&
    ends.some(end => metresAhead(step, ahead, end) <= 0);

  function metresTo({ ends }: Kerb): number {
    let least = Infinity;
    for (let index = 0; index < ends.length; index++) {
      const end = ends[index];
      let node = tail[2 * end.segment];
      let walk = tree.cost[node] + end.along;
      const other = tail[2 * end.segment + 1];
      const byOther = tree.cost[other] + metres[end.segment] - end.along;
      let spot: Spot = end;
      let { gap } = end;
      if (byOther < walk) {
        node = other;
        walk = byOther;
      }
      if (end.segment === segment) {
        if (isAbreast(ends)) {
          spot = step;
          gap = Math.max(...ends.map(each => each.gap));
        }
        node = -1;
        walk = away + Math.abs(spot.along - along);
      }
      if (walk + gap >= least) continue;
      least = walk + gap;
      lastNode = node;
      lastSpot = spot;
    }
    return least;
  }

  return {
    metresTo,
    pathTo(kerb) {
      metresTo(kerb);
      const nodes = verticesTo(tree, lastNode).map(node => nodeAt(graph, node));
      return [toPlane(door), step, ...nodes, lastSpot];
    },
  };
}

/** Null for a door off the graph. Walks past `limit` may be left unfound. */
export function walksFrom(
  graph: StreetGraph,
  door: Door,
  limit: number
): Ways | null {
  const step = doorstepOf(graph, door);
  return step && walksFromStep(graph, door, step, limit);
}
