// The trips that the user has searched for, and repeating one.
import { formatPoint } from '../geo/distance';
import type { RecentTrip } from '../model/personal';
import type { Place, PlaceRef, Point } from '../model/places';
import { HOUR, MINUTE, fromWallTime, toWallTime } from '../time/sydney';

const MAX_RECENT_TRIPS = 20;
const QUARTER_HOUR = 15 * MINUTE;

export type TripSearch = Omit<RecentTrip, 'id' | 'usedAt' | 'automatic'>;

/** The same ends, searched in the same way, are the same recent trip. */
export function recentTripKey(trip: TripSearch): string {
  return [
    trip.fromCurrentLocation ? 'here' : formatPoint(trip.fromPlace),
    trip.toCurrentLocation ? 'here' : formatPoint(trip.toPlace),
    trip.timeMode,
    ...trip.modes,
  ].join(' ');
}

/** Latest first. A search pushes out only other searches, never a saved trip. */
export function withRecentTrip(
  trips: readonly RecentTrip[],
  trip: RecentTrip
): RecentTrip[] {
  const key = recentTripKey(trip);
  const same = trips.find(other => recentTripKey(other) === key);
  const latest = same && !same.automatic ? { ...trip, automatic: false } : trip;
  const all = [latest, ...trips.filter(other => other !== same)];
  if (all.length <= MAX_RECENT_TRIPS) return all;
  const dropped = all.filter(other => other.automatic).pop() ?? all.pop();
  return all.filter(other => other !== dropped);
}

/** The user's own position is an end too, but only a result of search has a kind. */
const wasSearchedFor = (place: PlaceRef): place is Place => 'kind' in place;

/** The places that were searched for, latest first, but for those in `known`. */
export function placesOfTrips(
  trips: readonly RecentTrip[],
  known: readonly Point[]
): Place[] {
  const listed = new Set(known.map(formatPoint));
  return trips
    .flatMap(trip => [trip.toPlace, trip.fromPlace])
    .filter(wasSearchedFor)
    .filter(
      place => !listed.has(formatPoint(place)) && listed.add(formatPoint(place))
    );
}

const isSamePlace = (a: PlaceRef, b: PlaceRef): boolean =>
  a.name === b.name && formatPoint(a) === formatPoint(b);

/** `place`, or its `successor` if it is the saved place that has changed. */
export function followPlace(
  place: PlaceRef,
  changed: PlaceRef,
  successor: PlaceRef
): PlaceRef {
  return isSamePlace(place, changed) ? successor : place;
}

/** Nobody can arrive by now, so Arrive By starts an hour ahead. */
export function firstArriveBy(now: number): number {
  return Math.ceil((now + HOUR) / QUARTER_HOUR) * QUARTER_HOUR;
}

/** Null is now. An Arrive By trip is for the next time that its clock time comes. */
export function repeatTime(trip: RecentTrip, now: number): number | null {
  const minute = trip.arriveMinute;
  if (trip.timeMode === 'depart') return null;
  if (minute === undefined) return firstArriveBy(now);
  const { day } = toWallTime(now);
  const today = fromWallTime({ day, minute });
  return today > now ? today : fromWallTime({ day: day + 1, minute });
}
