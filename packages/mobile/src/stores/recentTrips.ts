// Recent trips: each search is remembered, and the user can keep one for good.
import {
  followPlace,
  recentTripKey,
  repeatTime,
  toIso,
  toWallTime,
  withRecentTrip,
  type PlaceRef,
  type RecentTrip,
  type TripSearch,
} from '@sydney-transit/shared';
import { newId } from '../helpers/newId';
import type { PlacedQuery, TripEnd } from '../helpers/tripQuery';
import { now } from './clock';
import { updateStored, useStored } from './stored';
import { useTripForm } from './tripForm';

function searchOf(query: PlacedQuery): TripSearch {
  const { from, to, time, timeMode, modes } = query;
  return {
    fromPlace: from,
    toPlace: to,
    fromCurrentLocation: query.fromCurrentLocation,
    toCurrentLocation: query.toCurrentLocation,
    timeMode,
    arriveMinute:
      timeMode === 'arrive' && time !== null
        ? toWallTime(time).minute
        : undefined,
    modes,
  };
}

/** The query that repeats a trip. */
export function queryOfTrip(trip: RecentTrip): PlacedQuery {
  return {
    from: trip.fromPlace,
    to: trip.toPlace,
    fromCurrentLocation: trip.fromCurrentLocation,
    toCurrentLocation: trip.toCurrentLocation,
    timeMode: trip.timeMode,
    time: repeatTime(trip, now()),
    modes: trip.modes,
  };
}

const isTripOf = (query: PlacedQuery) => (trip: RecentTrip) =>
  recentTripKey(trip) === recentTripKey(searchOf(query));

export function rememberTrip(query: PlacedQuery, automatic = true): void {
  const trip = { ...searchOf(query), id: newId(), usedAt: toIso(now()) };
  updateStored('recentTrips', trips =>
    withRecentTrip(trips, { ...trip, automatic })
  );
}

export function setTripSaved(query: PlacedQuery, isSaved: boolean): void {
  if (isSaved) return rememberTrip(query, false);
  updateStored('recentTrips', trips =>
    trips.map(trip =>
      isTripOf(query)(trip) ? { ...trip, automatic: true } : trip
    )
  );
}

export function useIsTripSaved(query: PlacedQuery): boolean {
  const trip = useStored('recentTrips').find(isTripOf(query));
  return trip !== undefined && !trip.automatic;
}

export function forgetTrip(trip: RecentTrip): void {
  updateStored('recentTrips', trips => trips.filter(other => other !== trip));
}

/** A trip to a saved place goes wherever that place now is, under its new name. */
export function redirectTrips(changed: PlaceRef, successor: PlaceRef): void {
  const follow = (place: PlaceRef): PlaceRef =>
    followPlace(place, changed, successor);
  const followEnd = (end: TripEnd): TripEnd =>
    end === 'here' ? end : follow(end);
  updateStored('recentTrips', trips =>
    trips.map(trip => ({
      ...trip,
      fromPlace: follow(trip.fromPlace),
      toPlace: follow(trip.toPlace),
    }))
  );
  useTripForm.setState(({ from, to }) => ({
    from: followEnd(from),
    to: to && followEnd(to),
  }));
}
