// Reads the merged timetable (see layout.ts) by name rather than by offset.
// A position counts a trip's calls from 0.
import {
  TRANSIT_MODES,
  weekdayOf,
  type Point,
  type TransitMode,
} from '@sydney-transit/shared';
import {
  CAN_BOARD,
  modeBits,
  type Network,
  type PatternIndex,
  type Route,
  type RouteIndex,
  type StopIndex,
  type TimetableData,
  type TripIndex,
} from './layout';
import {
  findTexts,
  listAt,
  lowerBound,
  NONE,
  textAt,
} from '../collections/packed';
import { serviceDayStart } from './serviceDays';

export interface PatternCall {
  pattern: PatternIndex;
  position: number;
}

export interface ServedStation {
  stop: StopIndex;
  modes: TransitMode[];
  /** How many trips call there, whatever their days. */
  callCount: number;
}

export class Timetable {
  /** A worker makes its own `Timetable` from `data`. */
  constructor(readonly data: TimetableData) {}

  get networks(): readonly Network[] {
    return this.data.networks;
  }

  get routes(): readonly Route[] {
    return this.data.routes;
  }

  get stopCount(): number {
    return this.data.stopLat.length;
  }

  get patternCount(): number {
    return this.data.patternRoute.length;
  }

  get tripCount(): number {
    return this.data.tripStart.length;
  }

  findStop(id: string): StopIndex | undefined {
    return findTexts<StopIndex>(this.data.stopId, this.data.stopsById, id)[0];
  }

  stopId(stop: StopIndex): string {
    return textAt(this.data.stopId, stop);
  }

  stopName(stop: StopIndex): string {
    return textAt(this.data.stopName, stop);
  }

  stopPlatform(stop: StopIndex): string | null {
    return textAt(this.data.stopPlatform, stop) || null;
  }

  stopPoint(stop: StopIndex): Point {
    return { lat: this.data.stopLat[stop], lon: this.data.stopLon[stop] };
  }

  /** The stop's parent, or itself where it has none. */
  stationOf(stop: StopIndex): StopIndex {
    const parent = this.data.stopParent[stop];
    return parent === NONE ? stop : (parent as StopIndex);
  }

  /** The stop itself and, for a station, its platforms. */
  stopsWithin(stop: StopIndex): StopIndex[] {
    return [stop, ...listAt<StopIndex>(this.data.stopChildren, stop)];
  }

  /** The patterns that call at this very stop; a loop appears twice. */
  patternsAt(stop: StopIndex): PatternCall[] {
    const { stopCalls, callPattern, patternCalls } = this.data;
    return listAt(stopCalls, stop).map(call => {
      const pattern = callPattern[call] as PatternIndex;
      return { pattern, position: call - patternCalls[pattern] };
    });
  }

  /** Each station, or lone stop, where passengers board or alight. */
  servedStations(): ServedStation[] {
    const { callStop, callFlags, callPattern } = this.data;
    const modes = new Uint8Array(this.stopCount);
    const counts = new Int32Array(this.stopCount);
    const routeModes = this.routes.map(({ mode }) => modeBits([mode]));
    callStop.forEach((stop, call) => {
      if (callFlags[call] === 0) return;
      const pattern = callPattern[call] as PatternIndex;
      const { first, end } = this.patternTrips(pattern);
      const station = this.stationOf(stop as StopIndex);
      modes[station] |= routeModes[this.patternRoute(pattern)];
      counts[station] += end - first;
    });
    return [...counts.keys()]
      .filter(stop => counts[stop] > 0)
      .map(stop => ({
        stop: stop as StopIndex,
        modes: TRANSIT_MODES.filter((_, bit) => (modes[stop] >> bit) & 1),
        callCount: counts[stop],
      }));
  }

  /** What can be boarded at a stop or station: one entry for each pattern. */
  servicesAt(stop: StopIndex): { route: Route; headsign: string }[] {
    return this.boardingPoints(stop).map(({ pattern, position }) => ({
      route: this.routes[this.patternRoute(pattern)],
      headsign: this.headsign(this.patternTrips(pattern).first, position),
    }));
  }

  /** The calls at a stop or station from which passengers can ride on. */
  boardingPoints(stop: StopIndex): PatternCall[] {
    return this.stopsWithin(stop)
      .flatMap(within => this.patternsAt(within))
      .filter(({ pattern, position }) => this.departsFrom(pattern, position));
  }

  patternRoute(pattern: PatternIndex): RouteIndex {
    return this.data.patternRoute[pattern] as RouteIndex;
  }

  /** From `first` up to, but without, `end`, in order of departure. */
  patternTrips(pattern: PatternIndex): { first: TripIndex; end: TripIndex } {
    const { patternTrips } = this.data;
    return {
      first: patternTrips[pattern] as TripIndex,
      end: patternTrips[pattern + 1] as TripIndex,
    };
  }

  /** The pattern's first trip to start at or after that second, or else its `end`. */
  firstTripFrom(pattern: PatternIndex, seconds: number): TripIndex {
    const { first, end } = this.patternTrips(pattern);
    return lowerBound(this.data.tripStart, seconds, first, end) as TripIndex;
  }

  callCount(pattern: PatternIndex): number {
    const { patternCalls } = this.data;
    return patternCalls[pattern + 1] - patternCalls[pattern];
  }

  callStop(pattern: PatternIndex, position: number): StopIndex {
    return this.data.callStop[this.call(pattern, position)] as StopIndex;
  }

  /** CAN_BOARD and CAN_ALIGHT. */
  callFlags(pattern: PatternIndex, position: number): number {
    return this.data.callFlags[this.call(pattern, position)];
  }

  callSequence(pattern: PatternIndex, position: number): number {
    return this.data.callSequence[this.call(pattern, position)];
  }

  /** Several where networks share the id, or frequencies.txt repeats it. */
  tripsWithId(gtfsId: string): TripIndex[] {
    return findTexts<TripIndex>(this.data.tripId, this.data.tripsById, gtfsId);
  }

  findTrips(network: string, gtfsId: string): TripIndex[] {
    return this.tripsWithId(gtfsId).filter(
      trip => this.tripNetwork(trip).name === network
    );
  }

  tripGtfsId(trip: TripIndex): string {
    return textAt(this.data.tripId, trip);
  }

  tripPattern(trip: TripIndex): PatternIndex {
    return this.data.tripPattern[trip] as PatternIndex;
  }

  tripRoute(trip: TripIndex): Route {
    return this.routes[this.patternRoute(this.tripPattern(trip))];
  }

  tripDirection(trip: TripIndex): 0 | 1 | null {
    const direction = this.data.tripDirection[trip];
    return direction === 0 || direction === 1 ? direction : null;
  }

  tripNetwork(trip: TripIndex): Network {
    return this.networks[this.tripRoute(trip).network];
  }

  /** What the vehicle shows at that call. */
  headsign(trip: TripIndex, position: number): string {
    const { callHeadsign, tripHeadsign, headsigns } = this.data;
    const own = callHeadsign[this.call(this.tripPattern(trip), position)];
    return textAt(headsigns, own === NONE ? tripHeadsign[trip] : own);
  }

  /** Seconds from the service day's start, like `departure`. */
  arrival(trip: TripIndex, position: number): number {
    const { tripStart, tripTiming, timings } = this.data;
    return tripStart[trip] + timings[tripTiming[trip] + position * 2];
  }

  departure(trip: TripIndex, position: number): number {
    const { tripStart, tripTiming, timings } = this.data;
    return tripStart[trip] + timings[tripTiming[trip] + position * 2 + 1];
  }

  /** The instant from which a network's times on that day are counted. */
  dayStart(network: Network, day: number): number {
    return serviceDayStart(network.timeZone, day);
  }

  runsOn(trip: TripIndex, day: number): boolean {
    return this.serviceRunsOn(this.data.tripService[trip], day);
  }

  serviceRunsOn(service: number, day: number): boolean {
    const { data } = this;
    const { start, items } = data.serviceExceptions;
    const end = start[service + 1];
    const at = lowerBound(items, day << 1, start[service], end);
    if (at < end && items[at] >> 1 === day) return (items[at] & 1) === 1;
    return (
      day >= data.serviceFirstDay[service] &&
      day <= data.serviceLastDay[service] &&
      ((data.serviceWeekdays[service] >> weekdayOf(day)) & 1) === 1
    );
  }

  /** The trip that this one carries on as that day, with passengers aboard. */
  successor(trip: TripIndex, day: number): TripIndex | undefined {
    return listAt<TripIndex>(this.data.tripSuccessors, trip).find(next =>
      this.runsOn(next, day)
    );
  }

  /** Some feeds write a wait as two calls at one stop, and the second departs. */
  private departsFrom(pattern: PatternIndex, position: number): boolean {
    const boardsAt = (at: number): boolean =>
      (this.callFlags(pattern, at) & CAN_BOARD) !== 0;
    const next = position + 1;
    return (
      next < this.callCount(pattern) &&
      boardsAt(position) &&
      !(
        boardsAt(next) &&
        this.callStop(pattern, next) === this.callStop(pattern, position)
      )
    );
  }

  private call(pattern: PatternIndex, position: number): number {
    return this.data.patternCalls[pattern] + position;
  }
}
