// Public transport: journeys, boards, vehicles and alerts.
// An estimate is null when there is no prediction; it is never the plan again.
import type { IsoTime } from './api';
import type { PlaceRef, Point } from './places';

export const TRANSIT_MODES = [
  'metro',
  'train',
  'regionalTrain',
  'bus',
  'ferry',
  'lightRail',
  'coach',
] as const;
export type TransitMode = (typeof TRANSIT_MODES)[number];
export type LegMode = TransitMode | 'walk';

export const TIME_MODES = ['depart', 'arrive'] as const;
export type TimeMode = (typeof TIME_MODES)[number];

export interface Stop extends Point {
  id: string;
  name: string;
  modes: TransitMode[];
  /** For a stop with no platforms: "389 to Bondi Junction". */
  services?: string;
  /** Present when the stop was asked for near a point. */
  distanceMetres?: number;
}

/** How a service is signed. */
export interface LineLabel {
  /** Includes the operator, and outlives a timetable. */
  lineId: string;
  routeName: string;
  /** `#RRGGBB`, where the timetable gives one. */
  colour: string | null;
}

/** A service's call at a stop on its way. */
export interface StopCall extends Point {
  stopId: string;
  name: string;
  plannedTime: IsoTime;
  estimatedTime: IsoTime | null;
  platform: string | null;
  cancelled: boolean;
}

export interface Leg {
  mode: LegMode;
  /** On a replacement bus, the mode that it stands in for. */
  replaces?: TransitMode;
  /** Empty on a walk, like `headsign`. */
  routeName: string;
  headsign: string;
  lineId: string | null;
  colour: string | null;
  tripId: string | null;
  fromStop: PlaceRef;
  toStop: PlaceRef;
  plannedDep: IsoTime;
  estimatedDep: IsoTime | null;
  plannedArr: IsoTime;
  estimatedArr: IsoTime | null;
  platform: string | null;
  arrivalPlatform: string | null;
  cancelled: boolean;
  /** The vehicle of the leg before carries on as this one: no change. */
  staysAboard: boolean;
  /** Zero on a ride. */
  walkMetres: number;
  /** The calls between boarding and alighting. */
  stops: StopCall[];
  /** An encoded polyline, precision 5. */
  encodedShape: string;
  alerts: Alert[];
}

export interface Journey {
  id: string;
  /** Estimated where there is an estimate, like `arriveAt`. */
  departAt: IsoTime;
  arriveAt: IsoTime;
  durationMin: number;
  changes: number;
  walkMetres: number;
  legs: Leg[];
}

export interface Departure extends LineLabel {
  /** The platform or stand that the service leaves from. */
  stopId: string;
  tripId: string;
  headsign: string;
  /** Present when the service now ends elsewhere, as `headsign` then says. */
  plannedHeadsign?: string;
  mode: TransitMode;
  plannedTime: IsoTime;
  estimatedTime: IsoTime | null;
  platform: string | null;
  /** Present when `platform` is not the timetable's. */
  platformChanged?: boolean;
  cancelled: boolean;
  realtime: boolean;
}

export interface VehiclePosition extends Point {
  vehicleId: string;
  tripId: string;
  routeName: string;
  colour: string | null;
  headsign: string;
  mode: TransitMode;
  bearing: number | null;
  timestamp: IsoTime;
  /** At the next stop; null when there is no prediction. */
  delaySeconds: number | null;
  /** Present when the vehicle was asked for by trip. */
  remainingStops?: StopCall[];
}

/** A trip as it stands now, whether or not its vehicle reports a position. */
export interface TripProgress extends LineLabel {
  tripId: string;
  headsign: string;
  mode: TransitMode;
  cancelled: boolean;
  remainingStops: StopCall[];
  encodedShape: string;
  vehicle: VehiclePosition | null;
}

export const ALERT_SEVERITIES = ['info', 'warning', 'severe'] as const;
export const ALERT_CAUSES = ['trackwork', 'delay', 'change', 'other'] as const;

export interface AlertPeriod {
  activeFrom: IsoTime;
  activeTo: IsoTime | null;
}

/** Its own period is the one in force, or else the next. */
export interface Alert extends AlertPeriod {
  id: string;
  severity: (typeof ALERT_SEVERITIES)[number];
  /** Line ids. */
  lines: string[];
  /** The same lines as they are signed, without repeats. */
  lineNames: string[];
  title: string;
  /** Plain text, with any link's address in brackets after it. */
  body: string;
  /** The provider's own page about it. */
  url?: string;
  laterPeriods?: AlertPeriod[];
  cause: (typeof ALERT_CAUSES)[number];
}

export interface FollowedLine {
  lineId: string;
  name: string;
}

/** A line as the picker offers it. */
export interface Line extends FollowedLine {
  mode: TransitMode;
  colour: string | null;
  /** Where it runs and who runs it, to tell three "333"s apart. */
  description: string;
}
