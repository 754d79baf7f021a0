// The modal screens that pick a place for another screen.
import type { Point } from '@sydney-transit/shared';
import { PickOnMapScreen } from './PickOnMapScreen';
import { PlaceSearchScreen } from './PlaceSearchScreen';

export interface PickOptions {
  title: string;
  /** Ranks results, in place of the user's position. */
  near?: Point;
  /** Lists recent delivery destinations, which also match with no signal. */
  offersDestinations?: boolean;
}

export type PlacesRoutes = {
  PlaceSearch: PickOptions & { offersCurrentLocation?: boolean };
  PickOnMap: PickOptions;
};

export const placesScreens = {
  PlaceSearch: PlaceSearchScreen,
  PickOnMap: PickOnMapScreen,
};
