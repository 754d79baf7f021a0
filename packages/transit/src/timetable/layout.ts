// The layout of the merged timetable. Every array lies on a SharedArrayBuffer,
// so posting it to a worker copies only the networks and routes.
// A day is days since 1970-01-01; a time is seconds from its service day's start.
import { TRANSIT_MODES, type TransitMode } from '@sydney-transit/shared';
import {
  indexTexts,
  NONE,
  packLists,
  type PackedLists,
  type PackedTexts,
} from '../collections/packed';

type Index<Of extends string> = number & { readonly indexOf: Of };
export type StopIndex = Index<'stop'>;
export type RouteIndex = Index<'route'>;
export type PatternIndex = Index<'pattern'>;
export type TripIndex = Index<'trip'>;

export interface Network {
  /** As given to `import gtfs --network`. */
  name: string;
  timeZone: string;
  /** The first and last days on which any of its trips runs. */
  firstDay: number;
  lastDay: number;
}

export interface Route {
  /** A position in `networks`. */
  network: number;
  gtfsId: string;
  agencyId: string;
  agencyName: string;
  /** Includes the operator, and outlives a timetable. */
  lineId: string;
  name: string;
  longName: string;
  mode: TransitMode;
  /** On a replacement bus, the mode that it stands in for. */
  replaces?: TransitMode;
  /** `#RRGGBB`. */
  colour: string | null;
}

/** A set of modes, one bit each. */
export function modeBits(modes: readonly TransitMode[]): number {
  return modes.reduce(
    (bits, mode) => bits | (1 << TRANSIT_MODES.indexOf(mode)),
    0
  );
}

/** A replacement bus also counts as the mode that it replaces. */
export function routeModeBits({ mode, replaces = mode }: Route): number {
  return modeBits([mode, replaces]);
}

/** Bits of a call's flags. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;
/** A last call copied from the block's next trip, which starts at that stop. */
export const OF_NEXT_TRIP = 8;

/** A row of transfers.txt. Either stop may be a station. */
export interface TransferRule {
  from: StopIndex;
  to: StopIndex;
  /** GTFS types 0 to 3. Types 4 and 5 belong in `tripSuccessors`. */
  kind: 'recommended' | 'timed' | 'minimum' | 'forbidden';
  seconds: number | null;
  fromRoute?: RouteIndex;
  toRoute?: RouteIndex;
  fromTrip?: TripIndex;
  toTrip?: TripIndex;
}

/** What the importer supplies. A column has one entry for each of its kind. */
export interface TimetableColumns {
  networks: Network[];
  routes: Route[];
  transfers: TransferRule[];

  /** Stations and platforms. Networks that share a stop id share the stop. */
  stopId: PackedTexts;
  stopName: PackedTexts;
  /** Empty where there is none. */
  stopPlatform: PackedTexts;
  stopLat: Float64Array;
  stopLon: Float64Array;
  /** The stop's station, or NONE. A station has no parent. */
  stopParent: Int32Array;

  /**
   * A pattern is the trips of one route that make the same calls. They may
   * overtake each other and run on different days.
   */
  patternRoute: Int32Array;
  /** Pattern `p` has calls `patternCalls[p]` to `patternCalls[p + 1] - 1`. */
  patternCalls: Int32Array;
  /** Likewise its trips, which are in order of `tripStart`. */
  patternTrips: Int32Array;

  callStop: Int32Array;
  /** CAN_BOARD and CAN_ALIGHT. */
  callFlags: Uint8Array;
  /** GTFS `stop_sequence`. */
  callSequence: Uint32Array;
  /** A position in `headsigns`, or NONE where the trip's own applies. */
  callHeadsign: Int32Array;

  /** GTFS ids. The repeats of a trip in frequencies.txt share one. */
  tripId: PackedTexts;
  tripService: Int32Array;
  /** A position in `headsigns`. */
  tripHeadsign: Int32Array;
  /** GTFS `direction_id`, or NONE. */
  tripDirection: Int32Array;
  /** A position in `shapes`, or NONE. */
  tripShape: Int32Array;
  /** The departure from its first stop. */
  tripStart: Int32Array;
  /** Where its calls begin in `timings`. */
  tripTiming: Int32Array;
  /**
   * For each trip, the trips that it may carry on as with passengers aboard.
   * On any service day it is the first of them that runs that day.
   */
  tripSuccessors: PackedLists;

  /**
   * Arrival then departure for each call, in seconds after `tripStart` and
   * never decreasing. Trips with the same running times share them.
   */
  timings: Uint16Array | Int32Array;

  /** Bit 0 is Monday. Applies from the first day to the last, inclusive. */
  serviceWeekdays: Uint8Array;
  serviceFirstDay: Int32Array;
  serviceLastDay: Int32Array;
  /** For each service, ascending: `day * 2 + 1` adds it, `day * 2` removes it. */
  serviceExceptions: PackedLists;

  headsigns: PackedTexts;
  /** Encoded polylines, precision 5. */
  shapes: PackedTexts;
}

/** The columns with their look-ups: what a worker is sent. */
export interface TimetableData extends TimetableColumns {
  stopsById: PackedLists;
  tripsById: PackedLists;
  stopChildren: PackedLists;
  /** For each stop, the calls made there. */
  stopCalls: PackedLists;
  callPattern: Int32Array;
  tripPattern: Int32Array;
}

/** For ranges laid end to end, the range that each item falls in. */
function ownersOf(ranges: Int32Array): Int32Array {
  return packLists(1, add => {
    for (let owner = 0; owner + 1 < ranges.length; owner++) {
      for (let at = ranges[owner]; at < ranges[owner + 1]; at++) add(0, owner);
    }
  }).items;
}

export function indexTimetable(columns: TimetableColumns): TimetableData {
  const { stopParent, callStop } = columns;
  return {
    ...columns,
    stopsById: indexTexts(columns.stopId),
    tripsById: indexTexts(columns.tripId),
    stopChildren: packLists(stopParent.length, add =>
      stopParent.forEach((parent, stop) => {
        if (parent !== NONE) add(parent, stop);
      })
    ),
    stopCalls: packLists(stopParent.length, add =>
      callStop.forEach((stop, call) => add(stop, call))
    ),
    callPattern: ownersOf(columns.patternCalls),
    tripPattern: ownersOf(columns.patternTrips),
  };
}
