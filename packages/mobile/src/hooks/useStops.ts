// Stops, by name or by where they are.
import type { Point, Stop } from '@sydney-transit/shared';
import { nearbyStopsResource, stopSearchResource } from '../services/api/live';
import { WHILE_CHANGING, useResource, type ResourceState } from './useResource';
import { useTypedSearch } from './useTypedSearch';

export function useStopSearch(
  text: string,
  near: Point | null
): ResourceState<Stop[]> {
  return useTypedSearch(text, query => stopSearchResource(query, near));
}

export function useNearbyStops(point: Point | null): ResourceState<Stop[]> {
  return useResource(point && nearbyStopsResource(point), WHILE_CHANGING);
}
