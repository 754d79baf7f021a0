// The rows of the place search: the user's own places among the backend's.
import {
  isBeingTyped,
  isOnDocket,
  placeKey,
  placesOfTrips,
  type Place,
  type PlaceKind,
} from '@sydney-transit/shared';
import type { IconName } from '../../components/iconPaths';
import { SAVED_PLACE_ICONS, placeOfSaved } from '../../helpers/savedPlaces';
import { useStored } from '../../stores/stored';

export interface Suggestion {
  place: Place;
  icon: IconName;
}

const KIND_ICONS: Record<PlaceKind, IconName> = {
  address: 'pin',
  street: 'plan',
  corner: 'plus',
  landmark: 'star',
  suburb: 'map',
  stop: 'board',
};

export const keyOf = ({ place }: Suggestion): string => placeKey(place);

const asRecent = (place: Place): Suggestion => ({ place, icon: 'clock' });

export function useOwnPlaces(isDelivery: boolean): Suggestion[] {
  const saved = useStored('savedPlaces');
  const destinations = useStored('recentDestinations');
  const trips = useStored('recentTrips');
  const kept = saved.map(item => ({
    place: placeOfSaved(item),
    icon: SAVED_PLACE_ICONS[item.kind],
  }));
  return isDelivery
    ? [...destinations.map(asRecent), ...kept]
    : [...kept, ...placesOfTrips(trips, saved).map(asRecent)];
}

/** The backend reads a docket better than the phone, so its places go before those on it. */
export function suggestionsFor(
  text: string,
  own: Suggestion[],
  found: Place[]
): Suggestion[] {
  const all = [
    ...own.filter(({ place }) => isBeingTyped(place, text)),
    ...found.map(place => ({ place, icon: KIND_ICONS[place.kind] })),
    ...own.filter(({ place }) => isOnDocket(place, text)),
  ];
  return all.filter(
    (item, index) =>
      index === all.findIndex(other => keyOf(other) === keyOf(item))
  );
}
