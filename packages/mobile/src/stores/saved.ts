// Changes to the user's places and favourites. An addition returns why it was
// refused, or null.
import {
  fitLabel,
  isAutomaticLabel,
  placeReplacedBy,
  toIso,
  withFavouriteBus,
  withFavouriteStop,
  withSavedPlace,
  type Addition,
  type FavouriteBus,
  type FavouriteStop,
  type Place,
  type SavedPlace,
  type SavedPlaceKind,
} from '@sydney-transit/shared';
import { newId } from '../helpers/newId';
import { KIND_NAMES, placeOfSaved } from '../helpers/savedPlaces';
import { now } from './clock';
import type { Stored } from './storage/schema';
import { redirectTrips } from './recentTrips';
import { getStored, setStored, updateStored } from './stored';

export type SavedListName = 'savedPlaces' | 'favouriteStops' | 'favouriteBuses';
type ItemOf<Name extends SavedListName> = Stored[Name][number];

function apply<Name extends SavedListName>(
  name: Name,
  addition: Addition<ItemOf<Name>>
): string | null {
  if ('refusal' in addition) return addition.refusal;
  setStored(name, addition.items as unknown as Stored[Name]);
  return null;
}

/** `moving` is the saved place that takes the new position, and keeps a name that the user gave it. */
export function draftSavedPlace(
  kind: SavedPlaceKind,
  place: Place,
  moving?: SavedPlace
): SavedPlace {
  const automatic = kind === 'other' ? fitLabel(place.name) : KIND_NAMES[kind];
  return {
    id: moving?.id ?? newId(),
    kind,
    label:
      moving && !isAutomaticLabel(moving.label, moving.address)
        ? moving.label
        : automatic,
    address: [place.name, place.detail].filter(Boolean).join(', '),
    lat: place.lat,
    lon: place.lon,
    stopId: place.stopId,
    createdAt: moving?.createdAt ?? toIso(now()),
  };
}

export function savePlace(place: SavedPlace): string | null {
  const places = getStored('savedPlaces');
  const old =
    places.find(({ id }) => id === place.id) ?? placeReplacedBy(places, place);
  if (old) redirectTrips(placeOfSaved(old), placeOfSaved(place));
  return apply('savedPlaces', withSavedPlace(places, place));
}

export function addFavouriteStop(
  stop: Omit<FavouriteStop, 'addedAt'>
): string | null {
  return apply(
    'favouriteStops',
    withFavouriteStop(getStored('favouriteStops'), {
      ...stop,
      addedAt: toIso(now()),
    })
  );
}

export function addFavouriteBus(
  bus: Omit<FavouriteBus, 'id' | 'addedAt'>
): string | null {
  return apply(
    'favouriteBuses',
    withFavouriteBus(getStored('favouriteBuses'), {
      ...bus,
      id: newId(),
      addedAt: toIso(now()),
    })
  );
}

export type SavedItem = SavedPlace | FavouriteStop | FavouriteBus;

function changeList(
  name: SavedListName,
  change: (items: readonly SavedItem[]) => SavedItem[]
): void {
  updateStored(name, items => change(items) as Stored[SavedListName]);
}

export function renameSaved(
  name: SavedListName,
  item: SavedItem,
  label: string
): void {
  const renamed = { ...item, label: label.trim() };
  if ('kind' in renamed) savePlace(renamed);
  else
    changeList(name, items =>
      items.map(other => (other === item ? renamed : other))
    );
}

/** Returns the function that undoes it. */
export function deleteSaved(name: SavedListName, item: SavedItem): () => void {
  const before: readonly SavedItem[] = getStored(name);
  changeList(name, items => items.filter(other => other !== item));
  const restore = (): void => changeList(name, () => [...before]);
  if (!('kind' in item)) return restore;
  // Trips to it keep their destination, but not a name that may be used again.
  const named = placeOfSaved(item);
  const unnamed = { ...named, name: item.address, detail: undefined };
  redirectTrips(named, unnamed);
  return () => {
    restore();
    redirectTrips(unnamed, named);
  };
}
