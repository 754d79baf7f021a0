// The Plan tab's screens.
import type { Journey, PlaceRef } from '@sydney-transit/shared';
import type { TripQuery } from '../../services/api/trips';
import { JourneyDetailScreen } from './JourneyDetailScreen';
import { PlanScreen } from './PlanScreen';
import { SavedScreen } from './SavedScreen';
import { TripResultsScreen } from './TripResultsScreen';

export type PlanRoutes = {
  Plan: undefined;
  /** A null `from` is the current location. */
  TripResults: Omit<TripQuery, 'from'> & { from: PlaceRef | null };
  JourneyDetail: {
    journey: Journey;
    query: TripQuery;
    fromCurrentLocation: boolean;
  };
  Saved: undefined;
};

export const planScreens = {
  Plan: PlanScreen,
  TripResults: TripResultsScreen,
  JourneyDetail: JourneyDetailScreen,
  Saved: SavedScreen,
};
