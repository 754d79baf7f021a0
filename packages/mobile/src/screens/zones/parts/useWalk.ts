// The walk from a zone to a door, along the streets where they are known.
import {
  zoneRoutes,
  type Delivery,
  type LatLon,
  type LoadingZone,
  type StreetGraph,
  type Travel,
} from '@sydney-transit/shared';
import { useMemo } from 'react';

export type Walk = Travel & { path: LatLon[] };

export function useWalk(
  streets: StreetGraph | null,
  zones: readonly LoadingZone[],
  zoneId: string | undefined,
  door: Delivery['door']
): Walk | null {
  const { lat, lon } = door ?? {};
  const address = door?.address ?? door?.name;
  return useMemo(() => {
    const index = zones.findIndex(({ id }) => id === zoneId);
    if (index < 0 || lat === undefined || lon === undefined) return null;
    const route = zoneRoutes(streets, zones).walk({ address, lat, lon }, index);
    return { by: 'walk', ...route };
  }, [streets, zones, zoneId, address, lat, lon]);
}
