// The Alerts tab's screens, and Settings.
import type { Alert } from '@sydney-transit/shared';
import { NotBuilt } from '../NotBuilt';

export type AlertsRoutes = {
  Alerts: undefined;
  AlertDetail: { alert: Alert };
  Settings: undefined;
};

export const alertsScreens = {
  Alerts: NotBuilt,
  AlertDetail: NotBuilt,
  Settings: NotBuilt,
};
