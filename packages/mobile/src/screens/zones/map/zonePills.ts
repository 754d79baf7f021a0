// Which zones have room for a pill. One that stood over a neighbour would seem
// to give that kerb its own status.
import {
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  zoneCentre,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import type { MapView } from '../../../helpers/mapTypes';

/** Closer than this many metres to a point, any zone may have a pill. */
const PILL_SCALE = 1.1;
/** In points. A pill's middle is `lift` above its zone's. */
const PILL = { width: 70, height: 28, lift: 29 };
export const SYMBOL_SIZE = 21;

/** By its middle, in points from the map's top left corner. */
interface Box {
  id: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

const overlaps = (a: Box, b: Box): boolean =>
  a.id !== b.id &&
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const pillOver = (symbol: Box): Box => ({
  ...symbol,
  ...PILL,
  y: symbol.y - PILL.lift,
});

/** The selected zone always has one. Status plays no part, so a tick moves none. */
export function zonesWithPills(
  zones: readonly LoadingZone[],
  { bounds, metresPerPoint }: MapView,
  selectedId: string | null,
  featuredIds: readonly string[]
): Set<string> {
  const lonScale = metresPerDegreeOfLongitude(bounds.north);
  const onScreen = ({ lat, lon }: Point): Pick<Box, 'x' | 'y'> => ({
    x: ((lon - bounds.west) * lonScale) / metresPerPoint,
    y: ((bounds.north - lat) * METRES_PER_DEGREE) / metresPerPoint,
  });
  const corner = onScreen({ lat: bounds.south, lon: bounds.east });
  const symbols = zones.map(zone => ({
    id: zone.id,
    ...onScreen(zoneCentre(zone)),
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
  }));
  const wanted = [
    ...symbols.filter(({ id }) => featuredIds.includes(id)),
    ...(metresPerPoint < PILL_SCALE ? symbols : []),
  ].filter(
    ({ x, y }) =>
      Math.min(x, corner.x - x) >= PILL.width / 2 && y > 0 && y < corner.y
  );

  const pills = symbols.filter(({ id }) => id === selectedId).map(pillOver);
  for (const pill of wanted.map(pillOver)) {
    const isInTheWay = (other: Box): boolean => overlaps(pill, other);
    if (!symbols.some(isInTheWay) && !pills.some(isInTheWay)) pills.push(pill);
  }
  return new Set(pills.map(({ id }) => id));
}
