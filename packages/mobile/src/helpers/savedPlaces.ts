// How a saved place is shown and used.
import type { Place, SavedPlace, SavedPlaceKind } from '@sydney-transit/shared';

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
