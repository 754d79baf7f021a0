// The loading zones, and where and when the driver is heading.
import {
  DAY,
  HOUR,
  openStreets,
  type LoadingZone,
  type Place,
  type Point,
  type StreetGraph,
} from '@sydney-transit/shared';
import { useEffect, useMemo } from 'react';
import { streetsResource, zonesResource } from '../services/api/zones';
import {
  setArrivalTime,
  useZoneSearchForm,
  type Destination,
} from '../stores/zoneSearch';
import { usePlaceAt } from './usePlaces';
import { useResource, type ResourceState } from './useResource';

export function useZones(): ResourceState<LoadingZone[]> {
  return useResource(zonesResource, { refreshMs: HOUR });
}

/** Null until it has been loaded once; distances are straight lines till then. */
export function useStreets(): StreetGraph | null {
  const { data } = useResource(streetsResource, { refreshMs: DAY });
  return data && openStreets(data);
}

/** The instant that statuses are for. A driver who arrives late must not read the planned time's answer. */
export function useArrivalTime(now: number): number {
  const { time, isTimeAhead } = useZoneSearchForm();
  const hasCome = isTimeAhead && time !== null && time <= now;
  useEffect(() => {
    if (hasCome) setArrivalTime(null, now);
  }, [hasCome, now]);
  return time === null || hasCome ? now : time;
}

export function useDestinationPlace(
  destination: Destination | null,
  position: Point | null
): Place | null {
  const chosen = destination === 'here' ? null : destination;
  const pressed = usePlaceAt(
    chosen && 'pressed' in chosen ? chosen.pressed : null
  );
  const here = useMemo(
    (): Place | null =>
      position && { ...position, name: 'My position', kind: 'address' },
    [position]
  );
  if (destination === 'here') return here;
  return chosen && 'place' in chosen ? chosen.place : pressed;
}
