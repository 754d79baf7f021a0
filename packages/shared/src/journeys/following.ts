// Keeps a journey up to date by its own rides, without planning it again.
import type { IsoTime } from '../model/api';
import type { Journey, Leg } from '../model/transit';
import { toIso } from '../time/format';
import { MINUTE, SECOND } from '../time/sydney';
import { journeyMinutes } from './duration';
import { isRide, legArrival, legDeparture } from './legTimes';

/** Six journeys of up to eight rides each. */
export const MAX_FOLLOWED_RIDES = 48;

/** A feed drops a stop as the vehicle leaves it, which can beat the last estimate. */
const DROPPED_EARLY_MS = 2 * MINUTE;

export interface RideEnd {
  stopId: string;
  planned: number;
}

/** A stretch of one trip. Each end has its time, since a loop calls twice. */
export interface RideRef {
  key: string;
  tripId: string;
  boarding: RideEnd;
  alighting: RideEnd;
}

/** What can change about a ride. */
export interface RideUpdate extends Pick<
  Leg,
  | 'estimatedDep'
  | 'estimatedArr'
  | 'platform'
  | 'arrivalPlatform'
  | 'stops'
  | 'alerts'
> {
  key: string;
  /** False when the trip is cancelled or skips that stop, like `canAlight`. */
  canBoard: boolean;
  canAlight: boolean;
}

/** Null for a walk. `tripId/stopId/seconds/stopId/seconds`, each part escaped. */
export function rideKeyOf(leg: Leg): string | null {
  if (leg.tripId === null) return null;
  const seconds = (time: IsoTime): number => Date.parse(time) / SECOND;
  return [
    leg.tripId,
    leg.fromStop.stopId ?? '',
    seconds(leg.plannedDep),
    leg.toStop.stopId ?? '',
    seconds(leg.plannedArr),
  ]
    .map(encodeURIComponent)
    .join('/');
}

export function readRideKey(key: string): RideRef | null {
  const parts = /^([^/]+)\/([^/]+)\/(\d{1,11})\/([^/]+)\/(\d{1,11})$/.exec(key);
  if (!parts) return null;
  try {
    const [, tripId, from, leaves, to, arrives] = parts.map(decodeURIComponent);
    return {
      key,
      tripId,
      boarding: { stopId: from, planned: Number(leaves) * SECOND },
      alighting: { stopId: to, planned: Number(arrives) * SECOND },
    };
  } catch {
    return null;
  }
}

export function rideKeysOf(journeys: readonly Journey[]): string[] {
  const legs = journeys.flatMap(journey => journey.legs);
  return [...new Set(legs.flatMap(leg => rideKeyOf(leg) ?? []))];
}

/** A walk ends as the first ride leaves, or starts as the ride before arrives. */
function retimedWalk(walk: Leg, index: number, legs: Leg[]): Leg {
  const ride = legs[index === 0 ? 1 : index - 1];
  if (!ride) return walk;
  const [planned, estimated] =
    index === 0
      ? [ride.plannedDep, ride.estimatedDep]
      : [ride.plannedArr, ride.estimatedArr];
  const delayed = (time: IsoTime): IsoTime | null =>
    estimated &&
    toIso(Date.parse(time) + Date.parse(estimated) - Date.parse(planned));
  return {
    ...walk,
    estimatedDep: delayed(walk.plannedDep),
    estimatedArr: delayed(walk.plannedArr),
  };
}

/** Changes each ride, and moves the walks and the journey's own times to suit. */
export function withRides(
  journey: Journey,
  change: (ride: Leg, next?: Leg) => Leg
): Journey {
  const legs = journey.legs
    .map((leg, index, all) => (isRide(leg) ? change(leg, all[index + 1]) : leg))
    .map((leg, index, all) =>
      isRide(leg) ? leg : retimedWalk(leg, index, all)
    );
  const departure = legDeparture(legs[0]);
  const arrival = legArrival(legs[legs.length - 1]);
  return {
    ...journey,
    departAt: toIso(departure),
    arriveAt: toIso(arrival),
    durationMin: journeyMinutes(departure, arrival),
    legs,
  };
}

/**
 * Feeds forget the stops that a vehicle has made, so a time that has passed
 * keeps its last estimate. A ride with no update has no prediction.
 */
export function withRideUpdates(
  journey: Journey,
  updates: readonly RideUpdate[],
  now: number
): Journey {
  const ifPassed = (time: IsoTime | null): IsoTime | null =>
    time && Date.parse(time) <= now + DROPPED_EARLY_MS ? time : null;
  return withRides(journey, (ride, next) => {
    const known = {
      ...ride,
      estimatedDep: ifPassed(ride.estimatedDep),
      estimatedArr: ifPassed(ride.estimatedArr),
    };
    const key = rideKeyOf(ride);
    const update = updates.find(each => each.key === key);
    if (!update) return known;
    const { canBoard, canAlight, platform, arrivalPlatform, stops, alerts } =
      update;
    // A rider who stays aboard does not need the vehicle to stop.
    const isMade =
      (canBoard || canAlight) &&
      (canBoard || ride.staysAboard) &&
      (canAlight || next?.staysAboard);
    return {
      ...known,
      estimatedDep: update.estimatedDep ?? known.estimatedDep,
      estimatedArr: update.estimatedArr ?? known.estimatedArr,
      cancelled: !isMade,
      platform,
      arrivalPlatform,
      stops,
      alerts,
    };
  });
}
