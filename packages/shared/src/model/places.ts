// Points on the map, named or not.

export interface Point {
  lat: number;
  lon: number;
}

export type LatLon = [lat: number, lon: number];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface PlaceRef extends Point {
  name: string;
  stopId?: string;
}

export const PLACE_KINDS = [
  'address',
  'street',
  'corner',
  'landmark',
  'suburb',
  'stop',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A result of place search. */
export interface Place extends PlaceRef {
  kind: PlaceKind;
  /** A second line, such as the suburb and postcode. */
  detail?: string;
  /** The position is estimated; `note` says how. */
  approximate?: boolean;
  note?: string;
}
