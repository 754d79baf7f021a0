// Every screen's name and parameters. Any tab can open any of them.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertsRoutes } from './alerts/routes';
import type { BoardsRoutes } from './boards/routes';
import type { DriveRoutes } from './drive/routes';
import type { PlacesRoutes } from './places/routes';
import type { PlanRoutes } from './plan/routes';
import type { ZonesRoutes } from './zones/routes';

export type Routes = PlanRoutes &
  BoardsRoutes &
  DriveRoutes &
  ZonesRoutes &
  AlertsRoutes &
  PlacesRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const TABS = [
  { name: 'Plan', icon: 'plan' },
  { name: 'Map', icon: 'map' },
  { name: 'Boards', icon: 'board' },
  { name: 'Drive', icon: 'car' },
  { name: 'Alerts', icon: 'bell' },
] as const;

export type TabName = (typeof TABS)[number]['name'];
