// How saved places and favourites are shown and used.
import type { Place, SavedPlace, SavedPlaceKind } from '@sydney-transit/shared';

export const KIND_NAMES = { home: 'Home', work: 'Work' } as const;
export const HOME_AND_WORK = ['home', 'work'] as const;

export const SAVED_PLACE_ICONS = {
  home: 'home',
  work: 'work',
  other: 'bookmark',
} as const satisfies Record<SavedPlaceKind, string>;

export function placeOfSaved({
  label,
  address,
  lat,
  lon,
  stopId,
}: SavedPlace): Place {
  return {
    name: label,
    detail: address,
    lat,
    lon,
    stopId,
    kind: stopId ? 'stop' : 'address',
  };
}
