// Saves one or more of the user's preferences.
import type { Preferences } from '@sydney-transit/shared';
import { updateStored } from '../../stores/stored';
import { useTripForm } from '../../stores/tripForm';

export function changePreferences(change: Partial<Preferences>): void {
  updateStored('preferences', preferences => ({ ...preferences, ...change }));
  if (change.defaultModes) useTripForm.setState({ modes: null });
}
