// The Plan tab's screens.
import { JourneyDetailScreen } from './JourneyDetailScreen';
import { PlanScreen } from './PlanScreen';
import { SavedScreen } from './SavedScreen';
import { TripResultsScreen } from './TripResultsScreen';

export const planScreens = {
  Plan: PlanScreen,
  TripResults: TripResultsScreen,
  JourneyDetail: JourneyDetailScreen,
  Saved: SavedScreen,
};
