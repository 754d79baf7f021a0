// Plans a trip in one tap: from here, leaving now, by the default modes.
import type { PlaceRef } from '@sydney-transit/shared';
import type { ScreenProps } from '../routes';
import { getStored } from '../../stores/stored';

export function planTripTo(
  navigation: Pick<ScreenProps<'Plan'>['navigation'], 'navigate'>,
  to: PlaceRef
): void {
  const modes = getStored('preferences').defaultModes;
  navigation.navigate('TripResults', {
    query: { from: 'here', to, timeMode: 'depart', time: null, modes },
  });
}
