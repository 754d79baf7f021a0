// Finds where two streets meet anywhere in the state, from their addresses.
import {
  boundsAround,
  boundsOverlap,
  distanceMetres,
  grownBounds,
  pointBetween,
  type Bounds,
} from '@sydney-transit/shared';
import { PROMINENCE, type Entry } from './entry';
import { closestPair, pointBounds } from './geometry';
import { crossing, lineThrough } from './streetLines';
import type { Gazetteer } from './gazetteer';

/** Two streets may meet if they have doors this close together. */
const FARTHEST_DOORS_METRES = 90;
const MOST_DOORS = 400;
/** Doors within this of a corner show which way their street runs. */
const RUN_METRES = 250;

const isLane = ({ south, west, north, east }: Bounds): boolean =>
  distanceMetres({ lat: south, lon: west }, { lat: north, lon: east }) <=
  FARTHEST_DOORS_METRES;

function closestDoors(
  a: Entry,
  b: Entry,
  gazetteer: Gazetteer
): ReturnType<typeof closestPair> {
  const reachOf = (street: Entry): Bounds =>
    grownBounds(street, FARTHEST_DOORS_METRES);
  if (!boundsOverlap(reachOf(a), b)) return null;
  return closestPair(
    gazetteer.addressesWithin(a, reachOf(b)).slice(0, MOST_DOORS),
    gazetteer.addressesWithin(b, reachOf(a)).slice(0, MOST_DOORS)
  );
}

/** Null for streets that are far apart, or that run side by side. */
export function cornerOfStreets(
  a: Entry,
  b: Entry,
  gazetteer: Gazetteer
): Entry | null {
  const doors = a.name !== b.name && closestDoors(a, b, gazetteer);
  if (!doors || doors.metres > FARTHEST_DOORS_METRES) return null;
  const between = pointBetween(doors.a, doors.b);
  const [first, second] = [a, b].map(street =>
    lineThrough(
      gazetteer.addressesWithin(street, boundsAround(between, RUN_METRES))
    )
  );
  // Only a lane is excused from showing which way it runs.
  const isLaneEnd =
    doors.metres <= FARTHEST_DOORS_METRES / 2 &&
    (first || isLane(a)) &&
    (second || isLane(b));
  const point =
    first && second ? crossing(first, second) : isLaneEnd && between;
  if (!point || distanceMetres(point, between) > FARTHEST_DOORS_METRES)
    return null;
  return {
    ...(a.suburb ? a : b),
    kind: 'corner',
    name: `${a.name} & ${b.name}`,
    prominence: PROMINENCE.corner,
    ...point,
    ...pointBounds(point),
  };
}
