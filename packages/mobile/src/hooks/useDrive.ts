// The Drive hub's lists, measured from where the user is now.
import {
  FUEL_REFRESH_MS,
  MINUTE,
  coversFuelSearch,
  nearestFirst,
  rankFuelOffers,
  type CarPark,
  type FuelOffer,
  type Point,
  type RestAreaRecord,
} from '@sydney-transit/shared';
import {
  fuelResource,
  fuelSearchOf,
  parkingResource,
  restAreasResource,
} from '../services/api/drive';
import { useStored } from '../stores/stored';
import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';

export function useFuelOffers(point: Point | null): ResourceState<FuelOffer[]> {
  const now = useNow();
  const { fuelType, radiusKm } = useStored('fuelChoice');
  const search = point && { near: point, fuelType, radiusKm };
  const stations = useResource(search && fuelResource(search), {
    refreshMs: FUEL_REFRESH_MS,
    acceptsStored: ({ id }) =>
      search !== null && coversFuelSearch(fuelSearchOf(id), search),
  });
  const within =
    point &&
    stations.data &&
    nearestFirst(stations.data, point, { withinMetres: radiusKm * 1000 });
  return { ...stations, data: within && rankFuelOffers(within, fuelType, now) };
}

export function useCarParks(point: Point | null): ResourceState<CarPark[]> {
  const carParks = useResource(parkingResource, { refreshMs: MINUTE });
  return carParks.data && point
    ? { ...carParks, data: nearestFirst(carParks.data, point) }
    : carParks;
}

export function useRestAreas(): ResourceState<RestAreaRecord[]> {
  return useResource(restAreasResource, { once: true });
}
