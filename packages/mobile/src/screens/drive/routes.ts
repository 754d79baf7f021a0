// The Drive tab's screens, apart from loading zones.
import type { FuelStation } from '@sydney-transit/shared';
import { DriveScreen } from './DriveScreen';
import { FuelMapScreen } from './FuelMapScreen';
import { FuelStationScreen } from './FuelStationScreen';

export type DriveRoutes = {
  Drive: undefined;
  FuelMap: undefined;
  FuelStation: { station: FuelStation };
};

export const driveScreens = {
  Drive: DriveScreen,
  FuelMap: FuelMapScreen,
  FuelStation: FuelStationScreen,
};
