// Where the app opens: on the loading zones for a driver who is at work, else on Plan.
import type { InitialState } from '@react-navigation/native';
import { getStored, setStored } from '../stores/stored';
import { navigationRef } from './openFromOutside';
import { PICKER_SCREENS } from './screens';

const ZONES_SCREENS = ['LoadingZones', 'StopTimer', 'KerbRecord'];

export function noteScreen(): void {
  const name = navigationRef.getCurrentRoute()?.name ?? '';
  if (!(name in PICKER_SCREENS))
    setStored('wasOnZones', ZONES_SCREENS.includes(name));
}

export function openingState(): InitialState | undefined {
  if (!getStored('stopTimer') && !getStored('wasOnZones')) return undefined;
  const stack = { routes: [{ name: 'Drive' }, { name: 'LoadingZones' }] };
  const tabs = { routes: [{ name: 'DriveTab', state: stack }] };
  return { routes: [{ name: 'Tabs', state: tabs }] };
}
