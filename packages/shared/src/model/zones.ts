// A loading zone, and everything that is known about its hours.
import type { LatLon } from './places';
import type { Vehicle } from './vehicles';

/** Sets of days are bit masks: 1 is Monday, 64 is Sunday. */
export const WEEKDAYS = 0b0001_1111;
export const WEEKEND = 0b0110_0000;
export const HOLIDAYS = 0b1000_0000;
export const WHOLE_WEEK = WEEKDAYS | WEEKEND;
export const EVERY_DAY = WHOLE_WEEK | HOLIDAYS;

/** Minutes since midnight. An end before the start runs overnight. */
export interface Hours {
  from: number;
  to: number;
}

export interface Span extends Hours {
  days: number;
}

export const PANEL_KINDS = [
  'loading',
  /** Beats a loading panel. */
  'prohibition',
  /** Timed parking, which gives way to a loading panel. */
  'parking',
  /** Applies whenever no other panel does; its spans are empty. */
  'otherTimes',
  /** Nobody recorded these days' hours. */
  'unrecorded',
  /** Wording that is not understood, so these hours may or may not apply. */
  'unreadable',
] as const;
export type PanelKind = (typeof PANEL_KINDS)[number];

export interface Panel {
  kind: PanelKind;
  /** What the kerb is at these times: "No Stopping", "4P parking". */
  label: string | null;
  spans: Span[];
}

export interface Sourced {
  source: string;
  /** `2021`, `2021-08` or `2021-08-19`; null where the source gives none. */
  date: string | null;
}

export const READING_KINDS = [
  'recorded',
  'replaced',
  'maybe-replaced',
  'maybe-removed',
] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

/** One source's account of a zone's hours. */
export interface Reading extends Sourced {
  kind: ReadingKind;
  /** The recorded hours or the sign's wording; empty for `maybe-removed`. */
  text: string;
  panels: Panel[];
  /** From a council's proposal for a zone that nobody has recorded. */
  isProposal?: boolean;
}

export const HANDS = ['left', 'right'] as const;

export interface Approach {
  /** The direction of travel at the kerb, in degrees from north. */
  bearing: number;
  /** The last street from which a van can turn in. */
  from: string | null;
  /** The driver's hand on which the kerb lies. */
  hand: (typeof HANDS)[number];
  oneWay: boolean;
  /** The van passes the zone, and turns round where the street ends. */
  turnsAtEnd: boolean;
}

export interface LoadingZone {
  id: string;
  /** Not closed: the last point differs from the first. */
  polygon: LatLon[];
  /** The first reading's text. */
  hours: string;
  /** A goods vehicle's limit. */
  maxStayMin: number;
  vehicleTypes: Vehicle[];
  /** "Goulburn Street". */
  street: string;
  /** "North", "South", "East", "West" or "Central"; empty if not recorded. */
  side: string;
  /** Free text: "George St and Pitt St", "North of Essex St". */
  crossStreets: string;
  spaces: number | null;
  /** The recorded hours or a sign seen on the street, then further readings. */
  readings: Reading[];
  /** Signs on this stretch changed, in a way that is not known. */
  notices: Sourced[];
  /** When the zone was recorded; null if its file was undated. */
  dataDate: string | null;
  /** Null where no road reaches it; absent from zones that version 1.0 stored. */
  approach?: Approach | null;
}

/** Null unless the zone is known only from a proposal. */
export function proposalOf({ readings }: LoadingZone): Sourced | null {
  return readings[0].isProposal ? readings[0] : null;
}
