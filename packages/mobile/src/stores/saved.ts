// Changes to the user's places and favourites. An addition returns why it was
// refused, or null.
import {
  fitLabel,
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
import { KIND_NAMES } from '../helpers/savedPlaces';
import { now } from './clock';
import type { Stored } from './storage/schema';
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

/** `moving` is the saved place that takes the new position and keeps its name. */
export function draftSavedPlace(
  kind: SavedPlaceKind,
  place: Place,
  moving?: SavedPlace
): SavedPlace {
  return {
    id: moving?.id ?? newId(),
    kind,
    label:
      moving?.label ??
      (kind === 'other' ? fitLabel(place.name) : KIND_NAMES[kind]),
    address: [place.name, place.detail].filter(Boolean).join(', '),
    lat: place.lat,
    lon: place.lon,
    stopId: place.stopId,
    createdAt: moving?.createdAt ?? toIso(now()),
  };
}

export function savePlace(place: SavedPlace): string | null {
  return apply('savedPlaces', withSavedPlace(getStored('savedPlaces'), place));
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
  changeList(name, items =>
    items.map(other =>
      other === item ? { ...other, label: label.trim() } : other
    )
  );
}

export function deleteSaved(name: SavedListName, item: SavedItem): void {
  changeList(name, items => items.filter(other => other !== item));
}
