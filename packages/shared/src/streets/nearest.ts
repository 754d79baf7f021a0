// Finds where a point meets the streets, through a grid of their segments.
import { oncePer } from '../helpers/oncePer';
import { grouped, type StreetGraph } from './graph';
import type { Xy } from './plane';
import { USE } from './streetData';

const CELL_METRES = 50;

/** A place on a segment. */
export interface Spot extends Xy {
  segment: number;
  /** Metres from the segment's first node. */
  along: number;
  /** Metres from the point that was asked about. */
  away: number;
}

/** Metres added to a segment's distance; Infinity rules it out. */
export type Handicap = (segment: number) => number;

const cellOf = (metres: number): number => Math.floor(metres / CELL_METRES);

const gridOf = oncePer(({ x, y, tail, use }: StreetGraph) => {
  const least = (a: number, b: number): number => (a < b ? a : b);
  const most = (a: number, b: number): number => (a > b ? a : b);
  const west = cellOf(x.reduce(least));
  const south = cellOf(y.reduce(least));
  const columns = cellOf(x.reduce(most)) - west + 1;
  const rows = cellOf(y.reduce(most)) - south + 1;
  const cells: number[] = [];
  const segments: number[] = [];
  for (let segment = 0; segment < use.length; segment++) {
    if (use[segment] & USE.separated) continue;
    const a = tail[2 * segment];
    const b = tail[2 * segment + 1];
    const left = cellOf(least(x[a], x[b])) - west;
    const right = cellOf(most(x[a], x[b])) - west;
    const top = cellOf(most(y[a], y[b])) - south;
    for (let row = cellOf(least(y[a], y[b])) - south; row <= top; row++) {
      for (let column = left; column <= right; column++) {
        cells.push(row * columns + column);
        segments.push(segment);
      }
    }
  }
  const { first, members } = grouped(cells, rows * columns);
  const inCells = members.map(member => segments[member]);
  return { west, south, columns, rows, first, inCells };
});

/** The nearest spot at street level within `reach` metres, handicap included. */
export function nearestSpot(
  graph: StreetGraph,
  point: Xy,
  reach: number,
  handicap: Handicap
): Spot | null {
  const { x, y, tail, metres } = graph;
  const { west, south, columns, rows, first, inCells } = gridOf(graph);
  const left = Math.max(0, cellOf(point.x - reach) - west);
  const right = Math.min(columns - 1, cellOf(point.x + reach) - west);
  const bottom = Math.max(0, cellOf(point.y - reach) - south);
  const top = Math.min(rows - 1, cellOf(point.y + reach) - south);
  let nearest: Spot | null = null;
  let best = reach;
  for (let row = bottom; row <= top && left <= right; row++) {
    const end = first[row * columns + right + 1];
    for (let slot = first[row * columns + left]; slot < end; slot++) {
      const segment = inCells[slot];
      const extra = handicap(segment);
      if (extra >= best) continue;
      const from = tail[2 * segment];
      const to = tail[2 * segment + 1];
      const dx = x[to] - x[from];
      const dy = y[to] - y[from];
      const px = point.x - x[from];
      const py = point.y - y[from];
      const ratio = (px * dx + py * dy) / (dx * dx + dy * dy || 1);
      const share = ratio < 0 ? 0 : ratio > 1 ? 1 : ratio;
      const away = Math.sqrt((px - share * dx) ** 2 + (py - share * dy) ** 2);
      if (away + extra >= best) continue;
      best = away + extra;
      nearest = {
        x: x[from] + share * dx,
        y: y[from] + share * dy,
        segment,
        along: share * metres[segment],
        away,
      };
    }
  }
  return nearest;
}

/** Metres from the arc's tail to a spot on its segment. */
export function metresInto(
  { metres }: StreetGraph,
  arc: number,
  { along }: Spot
): number {
  return arc & 1 ? metres[arc >> 1] - along : along;
}
