// Journeys from the backend's planner.
import {
  TRANSIT_MODES,
  formatPoint,
  toIso,
  type Journey,
  type PlaceRef,
  type TimeMode,
  type TransitMode,
} from '@sydney-transit/shared';
import { defineResource, type Resource } from '../resource';

export interface TripQuery {
  from: PlaceRef;
  to: PlaceRef;
  timeMode: TimeMode;
  /** Null is now. */
  time: number | null;
  modes: TransitMode[];
}

function endOf(end: 'from' | 'to', place: PlaceRef): Record<string, string> {
  return place.stopId
    ? { [`${end}Stop`]: place.stopId }
    : { [end]: formatPoint(place) };
}

export function tripsResource(
  { from, to, timeMode, time, modes }: TripQuery,
  maxWalk: number
): Resource<Journey[]> {
  return defineResource('/trips', {
    ...endOf('from', from),
    ...endOf('to', to),
    timeMode,
    time: time === null ? undefined : toIso(time),
    modes: modes.length < TRANSIT_MODES.length ? modes.join(',') : undefined,
    maxWalk,
  });
}
