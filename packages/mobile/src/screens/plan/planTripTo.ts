// Plans a trip in one tap: from here, leaving now.
import type { PlaceRef } from '@sydney-transit/shared';
import type { ScreenProps } from '../routes';
import { chosenModes } from '../../stores/tripForm';

export function planTripTo(
  navigation: Pick<ScreenProps<'Plan'>['navigation'], 'navigate'>,
  to: PlaceRef
): void {
  navigation.navigate('TripResults', {
    from: null,
    to,
    timeMode: 'depart',
    time: null,
    modes: chosenModes(),
  });
}
