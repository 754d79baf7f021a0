// The loading zones, and the place that the driver is heading for.
import {
  HOUR,
  type LoadingZone,
  type Place,
  type Point,
} from '@sydney-transit/shared';
import { useMemo } from 'react';
import { zonesResource } from '../services/api/zones';
import type { Destination } from '../stores/zoneSearch';
import { usePlaceAt } from './usePlaces';
import { useResource, type ResourceState } from './useResource';

export function useZones(): ResourceState<LoadingZone[]> {
  return useResource(zonesResource, { refreshMs: HOUR });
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
