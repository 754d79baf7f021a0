// Journeys from the backend's planner, and the live state of their rides.
import {
  TRANSIT_MODES,
  formatPoint,
  toIso,
  type Journey,
  type PlaceRef,
  type RideUpdate,
} from '@sydney-transit/shared';
import type { TripQuery } from '../../helpers/tripQuery';
import { defineResource, type Resource } from '../resource';

export function tripsResource(
  { from, to, timeMode, time, modes }: TripQuery<PlaceRef>,
  maxWalk: number
): Resource<Journey[]> {
  return defineResource('/trips', {
    // The point stands in for a stop whose id a new timetable has changed.
    from: formatPoint(from),
    fromStop: from.stopId,
    to: formatPoint(to),
    toStop: to.stopId,
    timeMode,
    time: time === null ? undefined : toIso(time),
    modes: modes.length < TRANSIT_MODES.length ? modes.join(',') : undefined,
    maxWalk,
  });
}

export function ridesResource(keys: string[]): Resource<RideUpdate[]> {
  return defineResource('/rides', { keys: keys.join(',') });
}
