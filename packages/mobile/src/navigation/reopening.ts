// Where the app opens: on the loading zones for a driver who is at work, else on Plan.
import type { InitialState } from '@react-navigation/native';
import { getStored, setStored } from '../stores/stored';
import { navigationRef } from './openFromOutside';

const ZONES_SCREENS = ['LoadingZones', 'StopTimer', 'KerbRecord'];
/** These cover whichever screen opened them. */
const PICKERS = ['PlaceSearch', 'PickOnMap'];

export function noteScreen(): void {
  const name = navigationRef.getCurrentRoute()?.name ?? '';
  if (!PICKERS.includes(name))
    setStored('wasOnZones', ZONES_SCREENS.includes(name));
}

export function openingState(): InitialState | undefined {
  if (!getStored('stopTimer') && !getStored('wasOnZones')) return undefined;
  const stack = { routes: [{ name: 'Drive' }, { name: 'LoadingZones' }] };
  const tabs = { routes: [{ name: 'DriveTab', state: stack }] };
  return { routes: [{ name: 'Tabs', state: tabs }] };
}
