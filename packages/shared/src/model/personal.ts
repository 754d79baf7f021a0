// What a user keeps on their phone.
import type { IsoTime } from './api';
import type { PlaceRef, Point } from './places';
import type { TimeMode, TransitMode } from './transit';

export const SAVED_PLACE_KINDS = ['home', 'work', 'other'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

export interface SavedPlace extends Point {
  id: string;
  kind: SavedPlaceKind;
  label: string;
  address: string;
  /** Set when the place is a stop, so that trips start from its platforms. */
  stopId?: string;
  createdAt: IsoTime;
}

export interface RecentTrip {
  id: string;
  fromPlace: PlaceRef;
  toPlace: PlaceRef;
  /** The trip began wherever the user was, and does so again when reused. */
  fromCurrentLocation: boolean;
  toCurrentLocation?: boolean;
  timeMode: TimeMode;
  /** Of an Arrive By trip: minutes since midnight, Sydney time. */
  arriveMinute?: number;
  modes: TransitMode[];
  /** Remembered from a search, and not saved by the user. */
  automatic?: boolean;
  usedAt: IsoTime;
}

export interface FavouriteStop {
  stopId: string;
  name: string;
  /** The user's own name for it. */
  label?: string;
  addedAt: IsoTime;
}

/** Holds no route or trip id, so that it outlives a timetable. */
export interface FavouriteBus {
  id: string;
  stopId: string;
  stopName: string;
  routeName: string;
  headsign: string;
  mode: TransitMode;
  label?: string;
  addedAt: IsoTime;
}

export const WALK_LIMITS = [400, 800, 1500] as const;
export const DEFAULT_WALK_LIMIT = 800;

export interface Preferences {
  defaultModes: TransitMode[];
  maxWalk: number;
  notificationsOn: boolean;
  /** `HH:mm`, Sydney time. */
  quietStart: string | null;
  quietEnd: string | null;
  /** The times that quiet hours had when they were switched off. */
  lastQuietHours?: Pick<Preferences, 'quietStart' | 'quietEnd'>;
}
