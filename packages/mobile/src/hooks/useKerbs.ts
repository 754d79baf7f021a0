// The zones as this driver knows them, and where they are heading.
import {
  withSightings,
  type LoadingZone,
  type Place,
} from '@sydney-transit/shared';
import { useMemo } from 'react';
import type { Destination } from '../stores/storage/deliverySlots';
import { useStored } from '../stores/stored';
import { usePlaceAt } from './usePlaces';
import type { ResourceStatus } from './useResource';
import { useZones } from './useZones';

/** With the driver's own sightings applied. Empty until loaded. */
export function useKnownZones(): {
  zones: readonly LoadingZone[];
  resource: ResourceStatus;
} {
  const { data, ...resource } = useZones();
  const sightings = useStored('sightings');
  const zones = useMemo(
    () => withSightings(data ?? [], sightings),
    [data, sightings]
  );
  return { zones, resource };
}

/** The zones that the driver has found full in the last few minutes. */
export function useFullZoneIds(now: number): ReadonlySet<string> {
  const ids = useStored('fullZones')
    .filter(({ until }) => until > now)
    .map(({ zoneId }) => zoneId)
    .join(' ');
  return useMemo(() => new Set(ids ? ids.split(' ') : []), [ids]);
}

/** Null where the driver has named no door. */
export function useDestinationPlace(
  destination: Destination | null
): Place | null {
  const chosen = destination === 'here' ? null : destination;
  const pressed = usePlaceAt(
    chosen && 'pressed' in chosen ? chosen.pressed : null
  );
  return chosen && 'place' in chosen ? chosen.place : pressed;
}
