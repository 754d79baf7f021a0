// The Map tab's screens.
import { MapScreen } from './MapScreen';
import { TrackingScreen } from './TrackingScreen';

export const mapScreens = {
  Map: MapScreen,
  Tracking: TrackingScreen,
};
