// The loading zones' screens.
import { KerbRecordScreen } from './KerbRecordScreen';
import { LoadingZonesScreen } from './LoadingZonesScreen';
import { StopTimerScreen } from './StopTimerScreen';

export const zonesScreens = {
  LoadingZones: LoadingZonesScreen,
  StopTimer: StopTimerScreen,
  KerbRecord: KerbRecordScreen,
};
