// Works out where streets cross, from the kerbs that name their cross streets.
import {
  distanceMetres,
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  type Point,
} from '@sydney-transit/shared';
import { closestPair, meanOf, pointBetween } from './geometry';

/** The zones of one street between the same cross streets. */
export interface Block {
  street: string;
  crossStreets: string[];
  outline: Point[];
}

export interface Corner extends Point {
  streets: [string, string];
}

interface Line {
  through: Point;
  /** In radians from east. */
  angle: number;
}

/** About a long city block: kerbs this close show a street's run at a corner. */
const REACH_METRES = 260;
/** Streets that meet at under 25° give no trustworthy crossing. */
const LEAST_SINE = 0.42;
const CLEAR_OF_END_METRES = 25;

function offsetMetres(
  point: Point,
  from: Point
): [east: number, north: number] {
  return [
    (point.lon - from.lon) * metresPerDegreeOfLongitude(from.lat),
    (point.lat - from.lat) * METRES_PER_DEGREE,
  ];
}

/** The line of best fit, unless the points are too bunched to show one. */
function lineThrough(points: Point[]): Line | null {
  if (points.length === 0) return null;
  const through = meanOf(points);
  let [difference, product, spread] = [0, 0, 0];
  for (const point of points) {
    const [east, north] = offsetMetres(point, through);
    difference += east ** 2 - north ** 2;
    product += 2 * east * north;
    spread += east ** 2 + north ** 2;
  }
  return Math.hypot(difference, product) < 0.7 * spread
    ? null
    : { through, angle: Math.atan2(product, difference) / 2 };
}

function crossing(a: Line, b: Line): Point | null {
  const sine = Math.sin(b.angle - a.angle);
  if (Math.abs(sine) < LEAST_SINE) return null;
  const [east, north] = offsetMetres(b.through, a.through);
  const along = (east * Math.sin(b.angle) - north * Math.cos(b.angle)) / sine;
  const { lat, lon } = a.through;
  return {
    lat: lat + (along * Math.sin(a.angle)) / METRES_PER_DEGREE,
    lon: lon + (along * Math.cos(a.angle)) / metresPerDegreeOfLongitude(lat),
  };
}

function whereLinesCross(
  streets: string[],
  adjoining: Block[],
  blocks: Block[]
): Point | null {
  const anchor = meanOf(adjoining.flatMap(block => block.outline));
  const isClose = (point: Point): boolean =>
    distanceMetres(point, anchor) <= REACH_METRES;
  const [a, b] = streets.map(street =>
    lineThrough(
      blocks
        .filter(block => block.street === street)
        .flatMap(block => block.outline)
        .filter(isClose)
    )
  );
  const point = a && b && crossing(a, b);
  return point && isClose(point) ? point : null;
}

function betweenBlocks(adjoining: Block[]): Point | null {
  const [first, second] = adjoining;
  const gap = second && closestPair(first.outline, second.outline);
  return gap && gap.metres <= REACH_METRES ? pointBetween(gap.a, gap.b) : null;
}

/** The end of a block that points away from its other corner, or else its middle. */
function endOfBlock(block: Block, known: Corner[]): Point {
  const otherEnd = known.find(
    ({ streets }) =>
      streets.includes(block.street) &&
      streets.some(street => block.crossStreets.includes(street))
  );
  if (!otherEnd) return meanOf(block.outline);
  return block.outline.reduce((farthest, point) =>
    distanceMetres(point, otherEnd) > distanceMetres(farthest, otherEnd)
      ? point
      : farthest
  );
}

function namedCorners(blocks: Block[]): Corner[] {
  const meetings = new Map<
    string,
    { streets: [string, string]; adjoining: Block[] }
  >();
  for (const block of blocks)
    for (const cross of block.crossStreets) {
      const streets: [string, string] = [block.street, cross];
      const key = streets.toSorted().join('|');
      const meeting = meetings.get(key) ?? { streets, adjoining: [] };
      meeting.adjoining.push(block);
      meetings.set(key, meeting);
    }
  const located = [...meetings.values()].map(({ streets, adjoining }) => ({
    streets,
    block: adjoining[0],
    point:
      whereLinesCross(streets, adjoining, blocks) ?? betweenBlocks(adjoining),
  }));
  const known = located.flatMap(({ streets, point }) =>
    point ? [{ streets, ...point }] : []
  );
  return located.map(({ streets, block, point }) => ({
    streets,
    ...(point ?? endOfBlock(block, known)),
  }));
}

/** The stretches between a street's corners, in order along it. */
function stretchesOf(street: string, corners: Corner[]): [Corner, Corner][] {
  const own = corners.filter(({ streets }) => streets.includes(street));
  const line = lineThrough(own);
  if (!line) return [];
  const along = (corner: Corner): number => {
    const [east, north] = offsetMetres(corner, line.through);
    return east * Math.cos(line.angle) + north * Math.sin(line.angle);
  };
  own.sort((a, b) => along(a) - along(b));
  return own
    .slice(1)
    .map((to, index): [Corner, Corner] => [own[index], to])
    .filter(ends => distanceMetres(...ends) <= 2 * REACH_METRES);
}

function stretchesCross(a: [Point, Point], b: [Point, Point]): Point | null {
  const [first, second] = [a, b].map(lineThrough);
  const point = first && second && crossing(first, second);
  if (!point) return null;
  const isWellInside = (ends: [Point, Point]): boolean =>
    ends.every(
      end =>
        distanceMetres(end, point) <
        distanceMetres(...ends) - CLEAR_OF_END_METRES
    );
  return [a, b].every(isWellInside) ? point : null;
}

/** No zone names George & Market, but each street has corners on both sides of it. */
function impliedCorners(named: Corner[]): Corner[] {
  const stretches = [
    ...new Set(named.flatMap(({ streets }) => streets)),
  ].flatMap(street =>
    stretchesOf(street, named).map(ends => ({ street, ends }))
  );
  const isNamed = (a: string, b: string): boolean =>
    named.some(({ streets }) => streets.includes(a) && streets.includes(b));
  return stretches.flatMap((a, index) =>
    stretches.slice(index + 1).flatMap((b): Corner[] => {
      const point = stretchesCross(a.ends, b.ends);
      return point && !isNamed(a.street, b.street)
        ? [{ streets: [a.street, b.street], ...point }]
        : [];
    })
  );
}

export function cornersOf(blocks: Block[]): Corner[] {
  const named = namedCorners(blocks);
  return [...named, ...impliedCorners(named)];
}
