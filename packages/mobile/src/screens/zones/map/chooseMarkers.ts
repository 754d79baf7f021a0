// Which zones get a marker. A phone's map slows with each one, so there are few, and
// well spread; every zone still has its outline. Status plays no part, so a tick moves none.
import {
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  zoneCentre,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import type { MapView } from '../../../helpers/mapTypes';

/** Leaves room for the pins, the van and the driver. */
export const MOST_ZONE_MARKERS = 52;
const MOST_ARROWS = 6;
/** From higher than this many metres to a point, symbols are small and outlines thick. */
const OVERVIEW_SCALE = 3.5;

/** In points. */
export const SYMBOL_SIZE = { small: 14, large: 22 };
const PILL = { width: 44, height: 28 };
const STEMS = [16, 44, 72];
/** These are shown however crowded the map is. */
const SURE_PILLS = 2;
/** Symbols reach this far beyond the view, so that a short pan finds them drawn. */
const MARGIN = 40;

export const isOverview = (view: MapView): boolean =>
  view.metresPerPoint > OVERVIEW_SCALE;

/** By its middle, in points from the map's top left corner. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const overlaps = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

export interface Markers {
  /** By zone id, the length of the stem that its pill stands on. */
  pills: Map<string, number>;
  /** The pills that have the way in at their foot. */
  arrows: Set<string>;
  symbols: Set<string>;
}

/** `pillIds` are in order of importance. */
export function chooseMarkers(
  zones: readonly LoadingZone[],
  view: MapView,
  pillIds: readonly string[]
): Markers {
  const { bounds, metresPerPoint } = view;
  const lonScale = metresPerDegreeOfLongitude(bounds.north);
  const onScreen = ({ lat, lon }: Point): Pick<Box, 'x' | 'y'> => ({
    x: ((lon - bounds.west) * lonScale) / metresPerPoint,
    y: ((bounds.north - lat) * METRES_PER_DEGREE) / metresPerPoint,
  });
  const corner = onScreen({ lat: bounds.south, lon: bounds.east });
  const size = SYMBOL_SIZE[isOverview(view) ? 'small' : 'large'];
  const spots = zones
    .map(zone => ({ id: zone.id, ...onScreen(zoneCentre(zone)) }))
    .filter(
      ({ id, x, y }) =>
        id === pillIds[0] ||
        Math.min(x, y, corner.x - x, corner.y - y) > -MARGIN
    );

  const kerbs = pillIds
    .flatMap(id => spots.find(spot => spot.id === id) ?? [])
    .slice(0, MOST_ZONE_MARKERS - MOST_ARROWS)
    .map(spot => ({ ...spot, width: size * 0.8, height: size * 0.8 }));
  const taken: Box[] = [...kerbs];
  const pills = new Map<string, number>();
  for (const spot of kerbs) {
    const on = (stem: number): Box => ({
      ...PILL,
      x: spot.x,
      y: spot.y - stem - PILL.height / 2,
    });
    // A pill that would cover another, or another's kerb, stands taller, or waits for a closer zoom.
    const stem = STEMS.find(
      length => !taken.some(box => overlaps(box, on(length)))
    );
    if (stem === undefined && pills.size >= SURE_PILLS) continue;
    pills.set(spot.id, stem ?? STEMS[0]);
    taken.push(on(stem ?? STEMS[0]));
  }

  const spreadBy = (gap: number): string[] => {
    const boxes = [...taken];
    return spots.flatMap(({ id, x, y }) => {
      const box = { x, y, width: gap, height: gap };
      if (boxes.some(other => overlaps(box, other))) return [];
      boxes.push(box);
      return id;
    });
  };
  const pilled = isOverview(view)
    ? []
    : kerbs.filter(({ id }) => pills.has(id));
  const arrows = new Set(
    pilled
      .filter(
        (kerb, index) =>
          !pilled.slice(0, index).some(other => overlaps(kerb, other))
      )
      .slice(0, MOST_ARROWS)
      .map(({ id }) => id)
  );
  const room = MOST_ZONE_MARKERS - pills.size - arrows.size;
  let gap = size * 0.8;
  let symbols = room > 0 ? spreadBy(gap) : [];
  while (symbols.length > room) symbols = spreadBy((gap *= 1.15));
  return { pills, arrows, symbols: new Set(symbols) };
}
