// The fuel and radius that the list and its map share.
import {
  DEFAULT_FUEL_RADIUS_KM,
  DEFAULT_FUEL_TYPE,
  type FuelType,
} from '@sydney-transit/shared';
import { createInstallStore } from './perInstall';

export const useFuelChoice = createInstallStore<{
  fuelType: FuelType;
  radiusKm: number;
}>({
  fuelType: DEFAULT_FUEL_TYPE,
  radiusKm: DEFAULT_FUEL_RADIUS_KM,
});
