// Fuel, car parks and rest areas.
import {
  formatPoint,
  type CarPark,
  type Facility,
  type FuelStation,
  type FuelType,
  type Point,
  type RestArea,
} from '@sydney-transit/shared';
import { defineResource, type Resource } from '../resource';

export function fuelResource(
  near: Point,
  fuelType: FuelType,
  radiusKm: number
): Resource<FuelStation[]> {
  return defineResource(
    '/fuel',
    { fuelType, radiusKm, near: formatPoint(near) },
    'fuelReplies'
  );
}

/** The whole list is short, so the phone sorts it and keeps its position to itself. */
export const parkingResource = defineResource<CarPark[]>(
  '/parking',
  {},
  'parkingReplies'
);

export function restAreasResource(
  near: Point,
  facilities: readonly Facility[]
): Resource<RestArea[]> {
  return defineResource(
    '/rest-areas',
    { facilities: facilities.join(',') || undefined, near: formatPoint(near) },
    'restAreaReplies'
  );
}
