// Where a zone lies on its own street, and which way a van faces there.
import { oncePer } from '../helpers/oncePer';
import { toPoint } from '../geo/distance';
import type { LatLon, Point } from '../model/places';
import { distanceToPolygon } from '../geo/polygon';
import { positionOn, type Position } from './blocks';
import { directionOf, mayDrive, type StreetGraph } from './graph';
import { nearestSpot, type Handicap, type Spot } from './nearest';
import { fromPlane, metresAhead, toPlane, type Xy } from './plane';
import { DRIVABLE, USE } from './streetData';
import { streetKey, streetKeysOf } from './streetNames';

/** Half of the widest street. */
const KERB_REACH = 25;
/** A street of another name serves only if the zone is plainly on it. */
const OTHER_STREET_HANDICAP = 15;
/** A road that ends this far short of a zone does not reach it. */
const ROAD_SHORTFALL = 5;
/** How far a street's line may be from its middle. */
const LINE_ERROR = 4;
/** The cosine within which a recorded side tells the two kerbs apart. */
const PLAINLY = 0.5;

const COMPASS = new Map<string, Xy>([
  ['North', { x: 0, y: 1 }],
  ['South', { x: 0, y: -1 }],
  ['East', { x: 1, y: 0 }],
  ['West', { x: -1, y: 0 }],
]);

/** What the streets need to know of a zone. */
export interface Kerbside {
  polygon: LatLon[];
  street: string;
  side: string;
}

export interface KerbEnd extends Spot {
  /** Metres on to the zone's outline. */
  gap: number;
}

/** Where a van stands. */
export interface Kerb {
  centre: Xy;
  /** Half of its length along the street. */
  halfLength: number;
  /** Its two ends and its middle, for a walk; none if no street is near. */
  ends: KerbEnd[];
  /** Where a van stands; null where no road reaches it. */
  berth: Position | null;
  /** The driver's hand on which the kerb lies. */
  hand: 'left' | 'right';
}

function preferring(graph: StreetGraph, street: string, use: number): Handicap {
  const keys = streetKeysOf(graph);
  const key = streetKey(street);
  return segment => {
    const uses = graph.use[segment];
    if (!(uses & USE.street && uses & use)) return Infinity;
    return keys[graph.name[segment]] === key ? 0 : OTHER_STREET_HANDICAP;
  };
}

/** The recorded side decides a close call, since a street's line is often off its middle. */
function isOnLeft(spot: Spot, ahead: Xy, centre: Xy, side: string): boolean {
  const left = { x: -ahead.y, y: ahead.x };
  const metresLeft = metresAhead(spot, left, centre);
  const recorded = COMPASS.get(side);
  const agreement = recorded ? recorded.x * left.x + recorded.y * left.y : 0;
  return Math.abs(metresLeft) < LINE_ERROR && Math.abs(agreement) > PLAINLY
    ? agreement > 0
    : metresLeft > 0;
}

const NO_BERTH = { berth: null, hand: 'left' } as const;

function berthOf(
  graph: StreetGraph,
  { street, side }: Kerbside,
  { centre, halfLength }: Pick<Kerb, 'centre' | 'halfLength'>,
  middle: Spot
): Pick<Kerb, 'berth' | 'hand'> {
  const onRoad = preferring(graph, street, DRIVABLE);
  const spot = nearestSpot(graph, centre, KERB_REACH, segment =>
    graph.name[segment] === graph.name[middle.segment]
      ? onRoad(segment)
      : Infinity
  );
  if (!spot) return NO_BERTH;
  const forward = 2 * spot.segment;
  const ahead = directionOf(graph, forward);
  if (Math.abs(metresAhead(spot, ahead, centre)) > halfLength + ROAD_SHORTFALL)
    return NO_BERTH;
  const leftArc = isOnLeft(spot, ahead, centre, side) ? forward : forward ^ 1;
  return mayDrive(graph, leftArc)
    ? { berth: positionOn(graph, spot, leftArc), hand: 'left' }
    : { berth: positionOn(graph, spot, leftArc ^ 1), hand: 'right' };
}

function place(graph: StreetGraph, zone: Kerbside): Kerb {
  const corners = zone.polygon.map(corner => toPlane(toPoint(corner)));
  const midway = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    x: midway(corners.map(({ x }) => x)),
    y: midway(corners.map(({ y }) => y)),
  };
  const onStreet = preferring(graph, zone.street, USE.walk | DRIVABLE);
  const middle = nearestSpot(graph, centre, KERB_REACH, onStreet);
  if (!middle) return { centre, halfLength: 0, ends: [], ...NO_BERTH };

  const ahead = directionOf(graph, 2 * middle.segment);
  const reaches = corners.map(corner => metresAhead(centre, ahead, corner));
  const [back, front] = [Math.min(...reaches), Math.max(...reaches)];
  const onFoot = preferring(graph, zone.street, USE.walk);
  const onPath: Handicap = segment =>
    graph.use[segment] & USE.walk
      ? Math.min(onFoot(segment), OTHER_STREET_HANDICAP)
      : Infinity;
  const ends = [back, front, 0].flatMap(metres => {
    const end = {
      x: centre.x + metres * ahead.x,
      y: centre.y + metres * ahead.y,
    };
    const spot = nearestSpot(graph, end, KERB_REACH, onPath);
    if (!spot) return [];
    const gap = distanceToPolygon(zone.polygon, toPoint(fromPlane(spot)));
    // Spelt out: objects made by spreading are many times slower to read.
    const { x, y, segment, along, away } = spot;
    return { x, y, segment, along, away, gap };
  });
  const halfLength = (front - back) / 2;
  const { berth, hand } = berthOf(graph, zone, { centre, halfLength }, middle);
  return { centre, halfLength, ends, berth, hand };
}

const kerbsOf = oncePer((_: StreetGraph) => new WeakMap<LatLon[], Kerb>());

/** Remembered by outline, which a zone keeps when its hours are corrected. */
export function kerbOf(graph: StreetGraph, zone: Kerbside): Kerb {
  const kerbs = kerbsOf(graph);
  const kerb = kerbs.get(zone.polygon) ?? place(graph, zone);
  kerbs.set(zone.polygon, kerb);
  return kerb;
}

/** The street and side of the kerb nearest a point; null if no street is near. */
export function kerbAt(
  graph: StreetGraph,
  point: Point
): Omit<Kerbside, 'polygon'> | null {
  const { use, name, names } = graph;
  const here = toPlane(point);
  const spot = nearestSpot(graph, here, KERB_REACH, segment =>
    use[segment] & DRIVABLE && name[segment] > 0 ? 0 : Infinity
  );
  if (!spot) return null;
  const [[side]] = [...COMPASS].sort(
    ([, a], [, b]) => metresAhead(spot, b, here) - metresAhead(spot, a, here)
  );
  return { street: names[name[spot.segment]], side };
}
