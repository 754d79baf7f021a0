// The loading zones' screens.
import { LoadingZonesScreen } from './LoadingZonesScreen';
import { StopTimerScreen } from './StopTimerScreen';

export const zonesScreens = {
  LoadingZones: LoadingZonesScreen,
  StopTimer: StopTimerScreen,
};
