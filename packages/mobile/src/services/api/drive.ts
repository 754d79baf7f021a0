// Fuel, car parks and rest areas.
import {
  formatPoint,
  type CarPark,
  type FuelSearch,
  type FuelStation,
  type FuelType,
  type RestAreaRecord,
} from '@sydney-transit/shared';
import { defineResource, queryOf, type Resource } from '../resource';

export function fuelResource({
  near,
  fuelType,
  radiusKm,
}: FuelSearch): Resource<FuelStation[]> {
  return defineResource(
    '/fuel',
    { fuelType, radiusKm, near: formatPoint(near) },
    'fuelReplies'
  );
}

/** What a stored reply was the answer to. */
export function fuelSearchOf(resourceId: string): FuelSearch {
  const { fuelType, radiusKm, near = '' } = queryOf(resourceId);
  const [lat, lon] = near.split(',').map(Number);
  return {
    near: { lat, lon },
    fuelType: fuelType as FuelType,
    radiusKm: Number(radiusKm),
  };
}

/** The whole list is short, so the phone sorts it and keeps its position to itself. */
export const parkingResource = defineResource<CarPark[]>(
  '/parking',
  {},
  'parkingReplies'
);

/** All of them, so that the nearest can be found where there is no signal. */
export const restAreasResource = defineResource<RestAreaRecord[]>(
  '/rest-areas',
  {},
  'restAreaReplies'
);
