// Searches the gazetteer by text, or names a point.
import type { Place, Point } from '@sydney-transit/shared';
import { useMemo } from 'react';
import { placeAtResource, placeSearchResource } from '../services/api/places';
import { WHILE_CHANGING, useResource, type ResourceState } from './useResource';

export function usePlaceSearch(
  text: string,
  near: Point | null
): ResourceState<Place[]> {
  const query = text.trim();
  return useResource(
    query ? placeSearchResource(query, near) : null,
    WHILE_CHANGING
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
