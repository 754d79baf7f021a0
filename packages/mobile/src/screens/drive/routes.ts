// The Drive tab's screens, apart from loading zones.
import { DriveScreen } from './DriveScreen';
import { FuelMapScreen } from './FuelMapScreen';
import { FuelStationScreen } from './FuelStationScreen';

export const driveScreens = {
  Drive: DriveScreen,
  FuelMap: FuelMapScreen,
  FuelStation: FuelStationScreen,
};
