// The Drive hub's lists. Offline, a reply stored from elsewhere is measured from here.
import {
  FUEL_REFRESH_MS,
  MINUTE,
  nearestFirst,
  rankFuelOffers,
  type CarPark,
  type Facility,
  type FuelOffer,
  type Point,
  type RestArea,
} from '@sydney-transit/shared';
import {
  fuelResource,
  parkingResource,
  restAreasResource,
} from '../services/api/drive';
import type { Resource } from '../services/resource';
import { useFuelChoice } from '../stores/fuelChoice';
import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';

const withoutPoint = (id: string): string => id.replace(/near=[^&]*/, '');

function useNearby<Item extends Point & { distanceMetres: number }>(
  point: Point | null,
  resourceAt: (point: Point) => Resource<Item[]>,
  refreshMs?: number
): ResourceState<Item[]> {
  const resource = point && resourceAt(point);
  const state = useResource(resource, {
    refreshMs,
    acceptsStored: ({ id }) =>
      withoutPoint(id) === withoutPoint(resource?.id ?? ''),
  });
  return state.isOld && state.data && point
    ? { ...state, data: nearestFirst(state.data, point) }
    : state;
}

export function useFuelOffers(point: Point | null): ResourceState<FuelOffer[]> {
  const now = useNow();
  const { fuelType, radiusKm } = useFuelChoice();
  const stations = useNearby(
    point,
    near => fuelResource(near, fuelType, radiusKm),
    FUEL_REFRESH_MS
  );
  const within = stations.data?.filter(
    station => station.distanceMetres <= radiusKm * 1000
  );
  return {
    ...stations,
    data: within ? rankFuelOffers(within, fuelType, now) : null,
  };
}

export function useCarParks(point: Point | null): ResourceState<CarPark[]> {
  const carParks = useResource(parkingResource, { refreshMs: MINUTE });
  return carParks.data && point
    ? { ...carParks, data: nearestFirst(carParks.data, point) }
    : carParks;
}

export function useRestAreas(
  point: Point | null,
  facilities: readonly Facility[]
): ResourceState<RestArea[]> {
  return useNearby(point, near => restAreasResource(near, facilities));
}
