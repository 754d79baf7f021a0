// Distances and boxes on the map.
import type { Bounds, LatLon, Point } from '../model/places';

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS;

/** Where a map opens when nothing better is known. */
export const SYDNEY_CENTRE: Point = { lat: -33.8688, lon: 151.2073 };

export function distanceMetres(a: Point, b: Point): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const halfLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord =
    halfLat ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * halfLon ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, chord)));
}

export function metresPerDegreeOfLongitude(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS);
}

export function toPoint([lat, lon]: LatLon): Point {
  return { lat, lon };
}

/** A share of 0 is at `from`, and 1 is at `to`. */
export function pointBetween(from: Point, to: Point, share = 0.5): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return (
    a.south <= b.north &&
    a.north >= b.south &&
    a.west <= b.east &&
    a.east >= b.west
  );
}

export function boundsContain(bounds: Bounds, { lat, lon }: Point): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

/** With its outlying islands. */
const AUSTRALIA: Bounds = { south: -56, west: 96, north: -9, east: 169 };

export function isInAustralia(point: Point): boolean {
  return boundsContain(AUSTRALIA, point);
}

export function nearestWithin(bounds: Bounds, { lat, lon }: Point): Point {
  return {
    lat: Math.min(bounds.north, Math.max(bounds.south, lat)),
    lon: Math.min(bounds.east, Math.max(bounds.west, lon)),
  };
}

export function boundsOf(points: readonly Point[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function boundsAround({ lat, lon }: Point, metres: number): Bounds {
  const latSpan = metres / METRES_PER_DEGREE;
  const lonSpan = metres / metresPerDegreeOfLongitude(lat);
  return {
    south: lat - latSpan,
    west: lon - lonSpan,
    north: lat + latSpan,
    east: lon + lonSpan,
  };
}

export function grownBounds(bounds: Bounds, metres: number): Bounds {
  const low = boundsAround({ lat: bounds.south, lon: bounds.west }, metres);
  const high = boundsAround({ lat: bounds.north, lon: bounds.east }, metres);
  return {
    south: low.south,
    west: low.west,
    north: high.north,
    east: high.east,
  };
}

export function boundsCentre({ south, west, north, east }: Bounds): Point {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** `lat,lon` to about a metre, as the API takes a point. */
export function formatPoint({ lat, lon }: Point): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

/** "85 m", "1.2 km", "48 km". */
export function formatDistance(metres: number): string {
  const nearestFive = Math.round(metres / 5) * 5;
  if (nearestFive < 1000) return `${nearestFive} m`;
  const km = metres / 1000;
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}
