// What is asked of the planner, and its ends when one is the user's position.
import {
  TIGHT_CHANGE_MS,
  floorToMinute,
  isRide,
  legArrival,
  nearestFirst,
  type Breakage,
  type Journey,
  type PlaceRef,
  type Point,
  type SavedPlace,
  type TimeMode,
  type TransitMode,
} from '@sydney-transit/shared';
import { placeOfSaved } from './savedPlaces';

/** `here` is wherever the user is when the trip is planned. */
export type TripEnd = PlaceRef | 'here';

export interface TripQuery<End = TripEnd> {
  from: End;
  to: End;
  timeMode: TimeMode;
  /** Null is now. */
  time: number | null;
  modes: TransitMode[];
}

/** A query with places for its ends, which remembers which of them was `here`. */
export interface PlacedQuery extends TripQuery<PlaceRef> {
  fromCurrentLocation: boolean;
  toCurrentLocation?: boolean;
}

export const HERE_NAME = 'Current location';
const SAME_PLACE_METRES = 150;

export const nameOfEnd = (end: TripEnd): string =>
  end === 'here' ? HERE_NAME : end.name;

/** Null while an end waits for a position. */
export function placeQuery(
  query: TripQuery,
  position: Point | null
): PlacedQuery | null {
  const [from, to] = [query.from, query.to].map(end =>
    end === 'here' ? position && { ...position, name: HERE_NAME } : end
  );
  if (!from || !to) return null;
  return {
    ...query,
    from,
    to,
    fromCurrentLocation: query.from === 'here',
    toCurrentLocation: query.to === 'here',
  };
}

/** Names a position by the stop that its journey boards at, to know it again from elsewhere. */
export function withStartNamed(
  query: PlacedQuery,
  journeys: readonly Journey[]
): PlacedQuery {
  const ride = journeys.flatMap(({ legs }) => legs).find(isRide);
  if (!query.fromCurrentLocation || !ride) return query;
  return {
    ...query,
    from: { ...query.from, name: `Near ${ride.fromStop.name}` },
  };
}

/** The way back ends where the trip began, even if the user has since moved. */
export function returnTrip(
  {
    from,
    to,
    fromCurrentLocation,
    toCurrentLocation,
    time,
    modes,
  }: PlacedQuery,
  saved: readonly SavedPlace[],
  now: number
): TripQuery {
  const [savedNearby] = nearestFirst(saved, from, {
    withinMetres: SAME_PLACE_METRES,
  });
  const start = savedNearby
    ? placeOfSaved(savedNearby)
    : {
        ...from,
        name: from.name === HERE_NAME ? 'Where I started' : from.name,
      };
  return {
    from: toCurrentLocation ? 'here' : to,
    to: fromCurrentLocation ? start : from,
    timeMode: 'depart',
    time: time !== null && time > now ? time : null,
    modes,
  };
}

/** The way on from the last stop that a broken journey still reaches. */
export function onwardQuery(
  query: PlacedQuery,
  journey: Journey,
  { lastGood }: Breakage,
  now: number
): PlacedQuery {
  const ready = floorToMinute(
    lastGood
      ? legArrival(lastGood) + TIGHT_CHANGE_MS
      : Date.parse(journey.departAt)
  );
  return {
    ...query,
    ...(lastGood && { from: lastGood.toStop, fromCurrentLocation: false }),
    timeMode: 'depart',
    time: ready > now ? ready : null,
  };
}
