// Opens the place search and hands its choice back to the screen that asked.
import type { Place } from '@sydney-transit/shared';
import { StackActions } from '@react-navigation/native';
import type { Navigation, PickOptions, ScreenProps } from '../routes';

interface Handlers {
  onPlace: (place: Place) => void;
  /** When given, the search offers "Current location". */
  onCurrentLocation?: () => void;
}

/** Navigation state must be plain data, so the callbacks wait here. */
let waiting: Handlers | null = null;

export function pickPlace(
  navigation: Navigation,
  { onPlace, onCurrentLocation, ...options }: PickOptions & Handlers
): void {
  waiting = { onPlace, onCurrentLocation };
  navigation.navigate('PlaceSearch', {
    ...options,
    offersCurrentLocation: onCurrentLocation !== undefined,
  });
}

export function finishPicking(
  navigation: Pick<
    ScreenProps<'PlaceSearch' | 'PickOnMap'>['navigation'],
    'dispatch'
  >,
  choice: Place | 'currentLocation'
): void {
  const handlers = waiting;
  if (!handlers) return;
  waiting = null;
  navigation.dispatch(StackActions.popToTop());
  if (choice === 'currentLocation') handlers.onCurrentLocation?.();
  else handlers.onPlace(choice);
}
