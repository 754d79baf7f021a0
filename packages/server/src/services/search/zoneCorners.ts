// Works out where streets cross, from the kerbs that name their cross streets.
import { distanceMetres, type Point } from '@sydney-transit/shared';
import { closestPair, meanOf, pointBetween } from './geometry';
import { crossing, lineThrough, metresAlong } from './streetLines';

/** The zones of one street between the same cross streets. */
export interface Block {
  street: string;
  crossStreets: string[];
  outline: Point[];
}

export interface Corner extends Point {
  streets: [string, string];
}

interface Meeting {
  streets: [string, string];
  adjoining: Block[];
}

/** About a long city block: kerbs this close show a street's run at a corner. */
const REACH_METRES = 260;
const CLEAR_OF_END_METRES = 25;

/** `known` corners show the run of a cross street that has no zones nearby. */
function whereLinesCross(
  { streets, adjoining }: Meeting,
  blocks: Block[],
  known: Corner[] = []
): Point | null {
  const anchor = meanOf(adjoining.flatMap(block => block.outline));
  const isClose = (point: Point): boolean =>
    distanceMetres(point, anchor) <= REACH_METRES;
  const [a, b] = streets.map(
    street =>
      lineThrough(
        blocks
          .filter(block => block.street === street)
          .flatMap(block => block.outline)
          .filter(isClose)
      ) ??
      lineThrough(
        known.filter(
          corner =>
            corner.streets.includes(street) &&
            distanceMetres(corner, anchor) <= 2 * REACH_METRES
        )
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

/** The end of a block that points away from its other corner, if that is known. */
function endOfBlock(block: Block, known: Corner[]): Point | null {
  const otherEnd = known.find(
    ({ streets }) =>
      streets.includes(block.street) &&
      streets.some(street => block.crossStreets.includes(street))
  );
  if (!otherEnd) return null;
  return block.outline.reduce((farthest, point) =>
    distanceMetres(point, otherEnd) > distanceMetres(farthest, otherEnd)
      ? point
      : farthest
  );
}

function meetingsOf(blocks: Block[]): Meeting[] {
  const meetings = new Map<string, Meeting>();
  for (const block of blocks)
    for (const cross of block.crossStreets) {
      const streets: [string, string] = [block.street, cross];
      const key = streets.toSorted().join('|');
      const meeting = meetings.get(key) ?? { streets, adjoining: [] };
      meeting.adjoining.push(block);
      meetings.set(key, meeting);
    }
  return [...meetings.values()];
}

/** Tries the surest evidence first. A corner with none is left out. */
function namedCorners(blocks: Block[]): Corner[] {
  const corners: Corner[] = [];
  const methods: ((meeting: Meeting, known: Corner[]) => Point | null)[] = [
    meeting => whereLinesCross(meeting, blocks),
    ({ adjoining }) => betweenBlocks(adjoining),
    (meeting, known) => whereLinesCross(meeting, blocks, known),
    ({ adjoining }, known) => endOfBlock(adjoining[0], known),
  ];
  const waiting = new Set(meetingsOf(blocks));
  for (const locate of methods) {
    const known = [...corners];
    for (const meeting of waiting) {
      const point = locate(meeting, known);
      if (!point) continue;
      corners.push({ streets: meeting.streets, ...point });
      waiting.delete(meeting);
    }
  }
  return corners;
}

/** The stretches between a street's corners, in order along it. */
function stretchesOf(street: string, corners: Corner[]): [Corner, Corner][] {
  const own = corners.filter(({ streets }) => streets.includes(street));
  const line = lineThrough(own);
  if (!line) return [];
  own.sort((a, b) => metresAlong(line, a) - metresAlong(line, b));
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
