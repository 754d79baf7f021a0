// The Alerts tab's screens.
import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertsScreen } from './AlertsScreen';
import { FollowLinesScreen } from './FollowLinesScreen';

export const alertsScreens = {
  Alerts: AlertsScreen,
  AlertDetail: AlertDetailScreen,
  FollowLines: FollowLinesScreen,
};
