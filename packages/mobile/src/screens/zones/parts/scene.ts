// A mode of the loading zones' one map and sheet: what it is given, and what it shows.
import type {
  Delivery,
  LoadingZone,
  NextZone,
  Point,
  StreetGraph,
  Vehicle,
} from '@sydney-transit/shared';
import type { ReactNode } from 'react';
import type { ResourceStatus } from '../../../hooks/useResource';

export interface Stage {
  /** With the driver's sightings applied. Empty until loaded. */
  zones: readonly LoadingZone[];
  resource: ResourceStatus;
  streets: StreetGraph | null;
  vehicle: Vehicle;
  /** To the minute. */
  now: number;
  /** Wherever the phone is, in the CBD or not. */
  position: Point | null;
  mapCentre: Point;
  fullIds: ReadonlySet<string>;
  /** Opens a zone's detail over the sheet; null closes it. */
  select: (zone: LoadingZone | null) => void;
}

export interface Scene {
  /** The instant that the map's colours and a zone's detail answer for. */
  at: number;
  /** By zone id, in place of `at`: when the van is due there. */
  arrivals?: ReadonlyMap<string, number>;
  /** The only zones that the map draws. Without it, all are. */
  zones?: readonly LoadingZone[];
  /** The camera moves, and the sheet comes to rest, when this changes. */
  subject: string;
  /** What the camera shows. With none, the driver's neighbourhood or the whole CBD. */
  focus: Point[];
  /** The camera also moves whenever the driver does. */
  followsDriver?: boolean;
  /** By zone id, the number on its marker. */
  numbers: ReadonlyMap<string, string>;
  /** Pins and lines, beside the zones, the van and the driver. */
  overlays?: ReactNode;
  /** Floats at the top of the map. */
  top?: ReactNode;
  /** A `SheetList` or a `SheetScroll`. */
  sheet: ReactNode;
  /** The door and docket that a stop in this zone is for. */
  deliveryFrom: (zone: LoadingZone) => Delivery;
  /** Offered when a zone is full or gone. With null, its detail closes instead. */
  nextAfter: (zone: LoadingZone) => NextZone | null;
  onLongPress?: (point: Point) => void;
}
