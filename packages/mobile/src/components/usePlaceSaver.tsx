// Saves a place, asking first when it would replace Home or Work.
import { placeReplacedBy, type SavedPlace } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { savePlace } from '../stores/saved';
import { getStored } from '../stores/stored';
import { ConfirmDialog } from './Dialog';
import { useRefusal } from './useRefusal';

interface PlaceSaver {
  save: (place: SavedPlace) => void;
  /** Render this: it holds the question or the refusal, when there is one. */
  dialog: ReactElement | null;
}

export function usePlaceSaver(
  onSaved?: (place: SavedPlace) => void
): PlaceSaver {
  const [asking, setAsking] = useState<{
    place: SavedPlace;
    old: SavedPlace;
  } | null>(null);
  const [refusal, refuse] = useRefusal('Not saved');

  const commit = (place: SavedPlace): void => {
    const refused = savePlace(place);
    setAsking(null);
    refuse(refused);
    if (!refused) onSaved?.(place);
  };
  return {
    save(place) {
      const old = placeReplacedBy(getStored('savedPlaces'), place);
      if (old) setAsking({ place, old });
      else commit(place);
    },
    dialog: asking ? (
      <ConfirmDialog
        title={`Replace ${asking.old.label}?`}
        message={`${asking.old.address} will be replaced by ${asking.place.address}.`}
        confirmLabel="Replace"
        onConfirm={() => commit(asking.place)}
        onClose={() => setAsking(null)}
      />
    ) : (
      refusal
    ),
  };
}
