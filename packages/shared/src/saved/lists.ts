// Adding to the user's lists. A full list of saved things refuses more, so that
// nothing is dropped unasked; a list of recent things forgets its oldest.
import { formatPoint } from '../geo/distance';
import type {
  FavouriteBus,
  FavouriteStop,
  SavedPlace,
} from '../model/personal';
import type { Place } from '../model/places';

const MAX_OTHER_PLACES = 30;
const MAX_FAVOURITE_STOPS = 30;
const MAX_FAVOURITE_BUSES = 10;
const MAX_RECENT_DESTINATIONS = 20;

export type Addition<Item> = { items: Item[] } | { refusal: string };

function full(cap: number, things: string): { refusal: string } {
  return {
    refusal: `You can keep ${cap} ${things}. Delete one in Saved to add another.`,
  };
}

/** The Home or Work that saving this place would replace. */
export function placeReplacedBy(
  places: readonly SavedPlace[],
  { kind }: Pick<SavedPlace, 'kind'>
): SavedPlace | undefined {
  return kind === 'other'
    ? undefined
    : places.find(place => place.kind === kind);
}

/** Adds the place, or changes the one with its id. */
export function withSavedPlace(
  places: readonly SavedPlace[],
  place: SavedPlace
): Addition<SavedPlace> {
  const old =
    places.find(({ id }) => id === place.id) ?? placeReplacedBy(places, place);
  if (old)
    return { items: places.map(other => (other === old ? place : other)) };
  const others = places.filter(({ kind }) => kind === 'other');
  if (place.kind === 'other' && others.length >= MAX_OTHER_PLACES)
    return full(MAX_OTHER_PLACES, 'places besides Home and Work');
  return { items: [...places, place] };
}

export function withFavouriteStop(
  stops: readonly FavouriteStop[],
  stop: FavouriteStop
): Addition<FavouriteStop> {
  if (stops.length >= MAX_FAVOURITE_STOPS)
    return full(MAX_FAVOURITE_STOPS, 'favourite stops');
  return { items: [...stops, stop] };
}

export function withFavouriteBus(
  buses: readonly FavouriteBus[],
  bus: FavouriteBus
): Addition<FavouriteBus> {
  if (buses.length >= MAX_FAVOURITE_BUSES)
    return full(MAX_FAVOURITE_BUSES, 'favourite buses');
  return { items: [...buses, bus] };
}

export function placeKey(place: Place): string {
  return `${place.name} ${formatPoint(place)}`;
}

export function withRecentDestination(
  places: readonly Place[],
  place: Place
): Place[] {
  const others = places.filter(other => placeKey(other) !== placeKey(place));
  return [place, ...others].slice(0, MAX_RECENT_DESTINATIONS);
}
