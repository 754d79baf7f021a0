// Stops, by name or by where they are.
import type { Point, Stop } from '@sydney-transit/shared';
import { nearbyStopsResource, stopSearchResource } from '../services/api/live';
import { WHILE_CHANGING, useResource, type ResourceState } from './useResource';

export function useStopSearch(text: string): ResourceState<Stop[]> {
  const query = text.trim();
  return useResource(query ? stopSearchResource(query) : null, WHILE_CHANGING);
}

export function useNearbyStops(point: Point | null): ResourceState<Stop[]> {
  return useResource(point && nearbyStopsResource(point), WHILE_CHANGING);
}
