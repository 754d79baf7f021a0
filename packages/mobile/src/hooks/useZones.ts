// The loading zones and the CBD's streets, as the backend gives them.
import {
  DAY,
  HOUR,
  openStreets,
  type LoadingZone,
  type StreetGraph,
} from '@sydney-transit/shared';
import { streetsResource, zonesResource } from '../services/api/zones';
import { useResource, type ResourceState } from './useResource';

export function useZones(): ResourceState<LoadingZone[]> {
  return useResource(zonesResource, { refreshMs: HOUR });
}

/** Null until it has been loaded once; distances are straight lines till then. */
export function useStreets(): StreetGraph | null {
  const { data } = useResource(streetsResource, { refreshMs: DAY });
  return data && openStreets(data);
}
