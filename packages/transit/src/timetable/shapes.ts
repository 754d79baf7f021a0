// Cuts the part of a trip's shape that lies between two of its calls.
import polyline from '@mapbox/polyline';
import {
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  pointBetween,
  toPoint,
  type Point,
} from '@sydney-transit/shared';
import type { Run } from './liveTimes';
import { NONE, textAt } from '../collections/packed';
import type { Timetable } from './timetable';

/** A shape that passes this near a stop is taken to be calling there. */
const AT_STOP_METRES = 60;
/** Further than this, the shape does not describe the run. */
const OFF_SHAPE_METRES = 500;

/** Where a point falls on a line: `along` counts segments, with a fraction. */
interface Projection {
  along: number;
  metres: number;
}

/** Distances around one point, where the earth is as good as flat. */
export class Surroundings {
  private readonly lonScale: number;

  constructor(private readonly centre: Point) {
    this.lonScale = metresPerDegreeOfLongitude(centre.lat);
  }

  /** The segment's point nearest the centre, at `least` of its length or more. */
  project(from: Point, to: Point, least = 0): Projection & { length: number } {
    const { centre, lonScale } = this;
    const x = (from.lon - centre.lon) * lonScale;
    const y = (from.lat - centre.lat) * METRES_PER_DEGREE;
    const dx = (to.lon - from.lon) * lonScale;
    const dy = (to.lat - from.lat) * METRES_PER_DEGREE;
    const squared = dx * dx + dy * dy;
    const along = Math.min(
      1,
      Math.max(-(x * dx + y * dy) / squared || 0, least, 0)
    );
    const east = x + along * dx;
    const north = y + along * dy;
    return {
      along,
      metres: Math.sqrt(east * east + north * north),
      length: Math.sqrt(squared),
    };
  }
}

/** The first close pass after `after`, so that a loop is cut in order. */
function project(shape: Point[], stop: Point, after: number): Projection {
  let best = { along: after, metres: Infinity };
  const around = new Surroundings(stop);
  for (let i = Math.floor(after); i + 1 < shape.length; i++) {
    const { along, metres } = around.project(shape[i], shape[i + 1], after - i);
    if (metres < best.metres) best = { along: i + along, metres };
    else if (best.metres < AT_STOP_METRES && metres > 2 * AT_STOP_METRES) break;
  }
  return best;
}

function pointAlong(shape: Point[], along: number): Point {
  const i = Math.min(Math.floor(along), shape.length - 2);
  return pointBetween(shape[i], shape[i + 1], along - i);
}

/** `stops` runs from the trip's first stop to the last one wanted. */
function cut(shape: Point[], stops: Point[], from: number): Point[] | null {
  const alongs: number[] = [];
  let reached = 0;
  for (const [position, stop] of stops.entries()) {
    const { along, metres } = project(shape, stop, reached);
    if (metres <= OFF_SHAPE_METRES) reached = along;
    else if (position === from || position === stops.length - 1) return null;
    alongs.push(reached);
  }
  return [
    pointAlong(shape, alongs[from]),
    ...shape.slice(Math.floor(alongs[from]) + 1, Math.ceil(reached)),
    pointAlong(shape, reached),
  ];
}

/**
 * An encoded polyline from one of `run.calls` to a later one. Without a shape
 * that fits, it joins the stops with straight lines.
 */
export function shapeBetween(
  timetable: Timetable,
  { trip, calls }: Run,
  from: number,
  to: number
): string {
  const { tripShape, shapes } = timetable.data;
  const stops = calls
    .slice(0, to + 1)
    .map(call => timetable.stopPoint(call.stop));
  const shape = typeof trip === 'number' ? tripShape[trip] : NONE;
  const followed =
    shape === NONE
      ? null
      : cut(polyline.decode(textAt(shapes, shape)).map(toPoint), stops, from);
  return polyline.encode(
    (followed ?? stops.slice(from)).map(({ lat, lon }) => [lat, lon])
  );
}
