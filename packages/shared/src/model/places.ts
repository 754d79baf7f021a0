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
  /** In the CBD: the frontage on the street that the address names. */
  door?: Point;
  /** From the stand-in, and not one of its real, bundled places. */
  isSample?: boolean;
}

export const MAX_DOCKETS = 150;
export const MAX_DOCKET_LENGTH = 400;

/** Where a docket is to go. The driver confirms a guess, whose `note` says why. */
export type DocketMatch =
  | { status: 'sure' | 'guess'; place: Place }
  | { status: 'notFound'; place: null };
