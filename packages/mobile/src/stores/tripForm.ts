// What is filled in on Plan.
import type { PlaceRef, TimeMode, TransitMode } from '@sydney-transit/shared';
import { createInstallStore } from './perInstall';
import { getStored } from './stored';

interface TripForm {
  /** Null is the current location. */
  from: PlaceRef | null;
  to: PlaceRef | null;
  timeMode: TimeMode;
  /** Null is now. */
  time: number | null;
  /** Null follows the default in Settings. */
  modes: TransitMode[] | null;
}

export const useTripForm = createInstallStore<TripForm>({
  from: null,
  to: null,
  timeMode: 'depart',
  time: null,
  modes: null,
});

export function chosenModes(): TransitMode[] {
  const { modes } = useTripForm.getState();
  return modes?.length ? modes : getStored('preferences').defaultModes;
}
