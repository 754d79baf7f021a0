// The loading zones' screens.
import { LoadingZonesScreen } from './LoadingZonesScreen';
import { StopTimerScreen } from './StopTimerScreen';

export type ZonesRoutes = { LoadingZones: undefined; StopTimer: undefined };

export const zonesScreens = {
  LoadingZones: LoadingZonesScreen,
  StopTimer: StopTimerScreen,
};
