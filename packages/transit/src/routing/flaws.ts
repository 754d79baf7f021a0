// What a local would hold against a journey, however well it suits the clock.
import { distanceMetres } from '@sydney-transit/shared';
import { modeBits, type StopIndex } from '../timetable/layout';
import type { Nodes } from './nodes';
import type { Itinerary } from './optimiseTransfers';
import { EXTRA_RIDE_SAVING } from './range';
import {
  arrivalAt,
  departureAt,
  callOf,
  routeOf,
  type RaptorData,
  type Ride,
} from './raptorData';
import { walkMetres, walkSeconds, type WalkEnd, type Walking } from './walking';

/** The modes on which a seat must be booked. */
export const BOOKED = modeBits(['regionalTrain', 'coach']);
const TRAIN = modeBits(['train']);
const BUS = modeBits(['bus']);

export const USUAL_RIDES = 4;

/** Straight-line distances. */
const SHORT_BUS_METRES = 400;
const SUBURBAN_HOP_METRES = 100_000;
/** Rides go out and back if they end a short walk from where they began. */
const LOOP_WALK_METRES = 800;
const LOOP_DEPTH = 3;

/** The seconds that a journey must save to be worth each. */
const SHORT_BUS_PENALTY = 20 * 60;
const LONG_WALK_PENALTY = 10 * 60;

/** Rides `first` to `last` of a journey, inclusive. */
export interface OutAndBack {
  first: number;
  last: number;
}

export class Flaws {
  constructor(
    private readonly data: RaptorData,
    private readonly nodes: Nodes,
    private readonly walking: Walking
  ) {}

  penaltyOf({ rides, access, egress }: Itinerary, maxWalk: number): number {
    const shortBuses = rides.filter(
      ride => this.isBy(ride, BUS) && this.metresOf(ride) < SHORT_BUS_METRES
    );
    const longWalks = [access, egress].filter(walk => walk.metres > maxWalk);
    return (
      shortBuses.length * SHORT_BUS_PENALTY +
      longWalks.length * LONG_WALK_PENALTY +
      Math.max(0, rides.length - USUAL_RIDES) * EXTRA_RIDE_SAVING
    );
  }

  /** A booked service between two stations that ordinary trains serve. */
  hasBookedHop({ rides }: Itinerary): boolean {
    return rides.some(
      ride =>
        this.isBy(ride, BOOKED) &&
        this.metresOf(ride) < SUBURBAN_HOP_METRES &&
        this.endsOf(ride).every(stop => this.walking.stationModes(stop) & TRAIN)
    );
  }

  outAndBack({ rides }: Itinerary): OutAndBack | undefined {
    const { walking } = this;
    for (let first = 0; first < rides.length; first++) {
      const from = walking.spotOf(this.endsOf(rides[first])[0]);
      for (let last = rides.length - 1; last >= first; last--) {
        const to = walking.spotOf(this.endsOf(rides[last])[1]);
        const metres = walkMetres(from, to);
        if (metres > LOOP_WALK_METRES || !walking.isPossible(from, to, metres))
          continue;
        const far = Math.max(LOOP_WALK_METRES, LOOP_DEPTH * metres);
        const goesFar = rides
          .slice(first, last + 1)
          .flatMap(ride => this.stopsOf(ride))
          .some(stop => walkMetres(from, walking.spotOf(stop)) > far);
        if (goesFar) return { first, last };
      }
    }
    return undefined;
  }

  /** Whether walking from the start would beat its rides up to some change. */
  startsSlowerThanWalking(
    { rides, departure }: Itinerary,
    start: WalkEnd
  ): boolean {
    return rides
      .slice(1)
      .some(([{ run, from }]) =>
        this.isQuickerOnFoot(
          start,
          run,
          from,
          departureAt(this.data, run, from) - departure
        )
      );
  }

  endsSlowerThanWalking({ rides, arrival }: Itinerary, end: WalkEnd): boolean {
    return rides.slice(0, -1).some(ride => {
      const { run, to } = ride[ride.length - 1];
      return this.isQuickerOnFoot(
        end,
        run,
        to,
        arrival - arrivalAt(this.data, run, to)
      );
    });
  }

  /** Where a ride is boarded, and where it is left. */
  endsOf(ride: Ride): StopIndex[] {
    const [first, last] = [ride[0], ride[ride.length - 1]];
    return [this.stopAt(first.run, first.from), this.stopAt(last.run, last.to)];
  }

  private isQuickerOnFoot(
    end: WalkEnd,
    run: number,
    position: number,
    seconds: number
  ): boolean {
    const stop = this.walking.spotOf(this.stopAt(run, position));
    const metres = walkMetres(end, stop);
    return (
      walkSeconds(metres) < seconds &&
      this.walking.isPossible(end, stop, metres)
    );
  }

  private stopsOf(ride: Ride): StopIndex[] {
    return ride.flatMap(({ run, from, to }) =>
      Array.from({ length: to - from + 1 }, (_, i) =>
        this.stopAt(run, from + i)
      )
    );
  }

  private stopAt(run: number, position: number): StopIndex {
    const { data } = this;
    return this.nodes.keyOf(data.callNode[callOf(data, run, position)]).stop;
  }

  private metresOf(ride: Ride): number {
    const [from, to] = this.endsOf(ride).map(stop => this.walking.spotOf(stop));
    return distanceMetres(from, to);
  }

  private isBy([{ run }]: Ride, modes: number): boolean {
    return (this.data.routeKind[routeOf(this.data, run)] & modes) !== 0;
  }
}
