// Opens a screen for something that is not a screen: a notification or the timer.
import {
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { Routes } from '../screens/routes';
import type { TabName } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export function openInTab<Name extends keyof Routes>(
  tab: TabName,
  screen: Name,
  params: Routes[Name]
): void {
  // `initial: false` leaves the tab's first screen underneath, to go back to.
  navigationRef.navigate(
    'Tabs',
    {
      screen: `${tab}Tab`,
      params: { screen, params, initial: false, pop: true },
    },
    { pop: true }
  );
}

export function openStopTimer(): void {
  openInTab('Drive', 'StopTimer', undefined);
}
