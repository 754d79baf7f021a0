// Walks and drives to a list of zones, in a straight line where no way is found.
import { oncePer } from '../helpers/oncePer';
import {
  boundsCentre,
  boundsOf,
  formatDistance,
  toPoint,
} from '../geo/distance';
import type { LatLon, Point } from '../model/places';
import { distanceToPolygon } from '../geo/polygon';
import { drivesFrom, drivesFromPoint } from './drive';
import { type StreetGraph } from './graph';
import { kerbOf, type Kerb, type Kerbside } from './kerb';
import { fromPlane, toPlane } from './plane';
import { walksFrom, type Door, type Ways } from './walk';

export interface Distance {
  metres: number;
  /** No way was found, so this is the straight line. */
  isStraight: boolean;
}

export interface Travel extends Distance {
  by: 'walk' | 'drive';
}

export interface Route extends Distance {
  path: LatLon[];
}

/** By the index of a zone. */
export interface Distances {
  metres: Float64Array;
  isStraight: Uint8Array;
}

/** A point, or the index of the zone that the van leaves. */
export type DriveStart = Point | number;

export interface ZoneRoutes {
  /** Infinity for a zone beyond `withinMetres`. */
  walksFrom(door: Door, withinMetres?: number): Distances;
  walk(door: Door, zoneIndex: number): Route;
  drivesFrom(start: DriveStart): Distances;
  drive(start: DriveStart, zoneIndex: number): Route;
}

const centreOf = ({ polygon }: Kerbside): Point =>
  boundsCentre(boundsOf(polygon.map(toPoint)));

function routesOver(
  graph: StreetGraph | null,
  zones: readonly Kerbside[]
): ZoneRoutes {
  const kerbs: Kerb[] = graph ? zones.map(zone => kerbOf(graph, zone)) : [];
  const pointOf = (start: DriveStart): Point =>
    typeof start === 'number' ? centreOf(zones[start]) : start;

  function drives(start: DriveStart): Ways | null {
    if (!graph) return null;
    const berth = typeof start === 'number' && kerbs[start].berth;
    return berth
      ? drivesFrom(graph, [berth])
      : drivesFromPoint(graph, toPlane(pointOf(start)));
  }

  function distances(from: Point, ways: Ways | null, limit: number): Distances {
    const metres = new Float64Array(zones.length);
    const isStraight = new Uint8Array(zones.length);
    for (let index = 0; index < zones.length; index++) {
      let found = ways ? ways.metresTo(kerbs[index]) : Infinity;
      // The walking network is one piece, so a limited search misses only what is far.
      if (
        found === Infinity &&
        !(ways && limit < Infinity && kerbs[index].ends.length > 0)
      ) {
        found = distanceToPolygon(zones[index].polygon, from);
        isStraight[index] = 1;
      }
      metres[index] = found > limit ? Infinity : found;
    }
    return { metres, isStraight };
  }

  function route(from: Point, ways: Ways | null, index: number): Route {
    const metres = ways?.metresTo(kerbs[index]) ?? Infinity;
    if (ways && metres < Infinity) {
      const path = ways.pathTo(kerbs[index]).map(fromPlane);
      return { metres, isStraight: false, path };
    }
    return {
      metres: distanceToPolygon(zones[index].polygon, from),
      isStraight: true,
      path: [from, centreOf(zones[index])].map(({ lat, lon }) => [lat, lon]),
    };
  }

  return {
    walksFrom: (door, limit = Infinity) =>
      distances(door, graph && walksFrom(graph, door, limit), limit),
    walk: (door, index) =>
      route(door, graph && walksFrom(graph, door, Infinity), index),
    drivesFrom: start => distances(pointOf(start), drives(start), Infinity),
    drive: (start, index) => route(pointOf(start), drives(start), index),
  };
}

const routesOf = oncePer((graph: StreetGraph) =>
  oncePer((zones: readonly Kerbside[]) => routesOver(graph, zones))
);

/** With no graph, every answer is a straight line. */
export function zoneRoutes(
  graph: StreetGraph | null,
  zones: readonly Kerbside[]
): ZoneRoutes {
  return graph ? routesOf(graph)(zones) : routesOver(null, zones);
}

/** "90 m walk", "600 m drive", "75 m in a straight line" or "at the door". */
export function describeTravel(
  { by, metres, isStraight }: Travel,
  isToDoor = by === 'walk'
): string {
  const distance = formatDistance(metres);
  if (distance === formatDistance(0))
    return isToDoor ? 'at the door' : 'right here';
  return `${distance} ${isStraight ? 'in a straight line' : by}`;
}
