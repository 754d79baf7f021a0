// Plans a trip in one tap: from here, leaving now, by the default modes.
import type { PlaceRef } from '@sydney-transit/shared';
import type { Navigation } from '../routes';
import { getStored } from '../../stores/stored';

export function planTripTo(navigation: Navigation, to: PlaceRef): void {
  const modes = getStored('preferences').defaultModes;
  navigation.navigate('TripResults', {
    query: { from: 'here', to, timeMode: 'depart', time: null, modes },
  });
}
