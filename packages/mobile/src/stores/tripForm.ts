// What is filled in on Plan.
import type { TimeMode, TransitMode } from '@sydney-transit/shared';
import type { TripEnd } from '../helpers/tripQuery';
import { createInstallStore } from './perInstall';

interface TripForm {
  from: TripEnd;
  to: TripEnd | null;
  timeMode: TimeMode;
  /** Null is now. */
  time: number | null;
  /** Null follows the default in Settings. */
  modes: TransitMode[] | null;
}

export const useTripForm = createInstallStore<TripForm>({
  from: 'here',
  to: null,
  timeMode: 'depart',
  time: null,
  modes: null,
});
