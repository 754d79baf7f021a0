// The modal screens that pick a place for another screen.
import { PickOnMapScreen } from './PickOnMapScreen';
import { PlaceSearchScreen } from './PlaceSearchScreen';

export const placesScreens = {
  PlaceSearch: PlaceSearchScreen,
  PickOnMap: PickOnMapScreen,
};
