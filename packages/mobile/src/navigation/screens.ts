// The component of each screen that `Routes` names.
import { AlertDetailScreen } from '../screens/alerts/AlertDetailScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { FollowLinesScreen } from '../screens/alerts/FollowLinesScreen';
import { BoardScreen } from '../screens/boards/BoardScreen';
import { BoardsScreen } from '../screens/boards/BoardsScreen';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { FuelMapScreen } from '../screens/drive/FuelMapScreen';
import { FuelStationScreen } from '../screens/drive/FuelStationScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { TrackingScreen } from '../screens/map/TrackingScreen';
import { PickOnMapScreen } from '../screens/places/PickOnMapScreen';
import { PlaceSearchScreen } from '../screens/places/PlaceSearchScreen';
import { JourneyDetailScreen } from '../screens/plan/JourneyDetailScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SavedScreen } from '../screens/plan/SavedScreen';
import { TripResultsScreen } from '../screens/plan/TripResultsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { KerbRecordScreen } from '../screens/zones/KerbRecordScreen';
import { LoadingZonesScreen } from '../screens/zones/LoadingZonesScreen';
import { StopTimerScreen } from '../screens/zones/StopTimerScreen';

/** Any tab's stack can hold any of these. */
export const TAB_SCREENS = {
  Plan: PlanScreen,
  TripResults: TripResultsScreen,
  JourneyDetail: JourneyDetailScreen,
  Saved: SavedScreen,
  Map: MapScreen,
  Tracking: TrackingScreen,
  Boards: BoardsScreen,
  Board: BoardScreen,
  Drive: DriveScreen,
  FuelMap: FuelMapScreen,
  FuelStation: FuelStationScreen,
  LoadingZones: LoadingZonesScreen,
  StopTimer: StopTimerScreen,
  KerbRecord: KerbRecordScreen,
  Alerts: AlertsScreen,
  AlertDetail: AlertDetailScreen,
  FollowLines: FollowLinesScreen,
  Settings: SettingsScreen,
};

/** These cover the tabs, to pick a place for the screen that opened them. */
export const PICKER_SCREENS = {
  PlaceSearch: PlaceSearchScreen,
  PickOnMap: PickOnMapScreen,
};
