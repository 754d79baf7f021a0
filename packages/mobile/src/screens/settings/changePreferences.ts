// Saves one or more of the user's preferences.
import type { Preferences } from '@sydney-transit/shared';
import { updateStored } from '../../stores/stored';

export function changePreferences(change: Partial<Preferences>): void {
  updateStored('preferences', preferences => ({ ...preferences, ...change }));
}
