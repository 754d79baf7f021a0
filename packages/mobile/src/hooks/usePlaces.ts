// Searches the gazetteer by text, or names a point.
import type { Place, Point } from '@sydney-transit/shared';
import { useMemo } from 'react';
import { placeAtResource, placeSearchResource } from '../services/api/places';
import { useResource, type ResourceState } from './useResource';
import { useTypedSearch } from './useTypedSearch';

export function usePlaceSearch(
  text: string,
  near: Point | null,
  isDelivery: boolean
): ResourceState<Place[]> {
  return useTypedSearch(text, query =>
    placeSearchResource(query, near, isDelivery)
  );
}

/** The point as a place: a dropped pin, until the backend names it. */
export function usePlaceAt(point: Point | null): Place | null {
  const named = useResource(point && placeAtResource(point)).data?.[0];
  return useMemo(
    () =>
      point && {
        name: named?.name ?? 'Dropped pin',
        detail: named?.detail,
        kind: 'address',
        lat: point.lat,
        lon: point.lon,
      },
    [point, named]
  );
}
