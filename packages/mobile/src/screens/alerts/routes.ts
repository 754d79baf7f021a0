// The Alerts tab's screens, and Settings.
import type { Alert } from '@sydney-transit/shared';
import { SettingsScreen } from '../settings/SettingsScreen';
import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertsScreen } from './AlertsScreen';
import { FollowLinesScreen } from './FollowLinesScreen';

export type AlertsRoutes = {
  Alerts: undefined;
  AlertDetail: { alert: Alert };
  FollowLines: undefined;
  Settings: undefined;
};

export const alertsScreens = {
  Alerts: AlertsScreen,
  AlertDetail: AlertDetailScreen,
  FollowLines: FollowLinesScreen,
  Settings: SettingsScreen,
};
