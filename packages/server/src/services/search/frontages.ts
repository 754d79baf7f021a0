// Finds a building's door: where it fronts the street that its address names.
import {
  boundsAround,
  boundsOf,
  boundsOverlap,
  distanceMetres,
  nameKey,
  pointBetween,
  type Bounds,
  type Point,
} from '@sydney-transit/shared';
import { nearestOnLine } from './geometry';

export interface StreetLine {
  name: string;
  points: Point[];
}

type IndexedLine = StreetLine & { key: string; bounds: Bounds };

/** From a street's centre line to its building line, in a narrow street. */
const SETBACK_METRES = 7;
/** The middle of the deepest block. */
const FARTHEST_STREET_METRES = 150;

export class Frontages {
  private readonly lines: IndexedLine[];
  private readonly bounds: Bounds;

  constructor(lines: StreetLine[]) {
    this.lines = lines.map(({ name, points }) => ({
      name,
      points,
      key: nameKey(name),
      bounds: boundsOf(points),
    }));
    this.bounds = boundsOf(lines.flatMap(({ points }) => points));
  }

  /** On the nearest street if the named one is not there; none off the map. */
  doorOf(building: Point, street: string): Point | undefined {
    const kerb =
      this.nearest(building, nameKey(street)) ?? this.nearest(building);
    if (!kerb) return undefined;
    const share = Math.min(1, SETBACK_METRES / kerb.metres);
    const { lat, lon } = pointBetween(kerb.point, building, share);
    return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
  }

  nearestStreet(building: Point): string | undefined {
    return this.nearest(building)?.name;
  }

  private nearest(
    building: Point,
    key?: string
  ): { name: string; point: Point; metres: number } | undefined {
    const reach = boundsAround(building, FARTHEST_STREET_METRES);
    if (!boundsOverlap(this.bounds, reach)) return undefined;
    return this.lines
      .filter(line => !key || line.key === key)
      .filter(line => boundsOverlap(line.bounds, reach))
      .map(({ name, points }) => {
        const point = nearestOnLine(points, building);
        return { name, point, metres: distanceMetres(point, building) };
      })
      .filter(({ metres }) => metres <= FARTHEST_STREET_METRES)
      .sort((a, b) => a.metres - b.metres)[0];
  }
}
