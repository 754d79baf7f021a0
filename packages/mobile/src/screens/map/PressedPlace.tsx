// A place that was long-pressed on the map, ready to be saved.
import type { Place, SavedPlaceKind } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Titled } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { usePlaceSaver } from '../../components/usePlaceSaver';
import { HOME_AND_WORK, KIND_NAMES } from '../../helpers/savedPlaces';
import { draftSavedPlace } from '../../stores/saved';

export function PressedPlace({
  place,
  onClose,
}: {
  place: Place;
  onClose: () => void;
}): ReactElement {
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const saver = usePlaceSaver(saved => setSavedAs(saved.label));
  const save = (kind: SavedPlaceKind): void =>
    saver.save(draftSavedPlace(kind, place));
  return (
    <>
      <Titled icon="pin" title={place.name} detail={place.detail}>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Titled>
      {savedAs ? (
        <Banner tone="good" icon="check" text={`Saved as ${savedAs}`} />
      ) : (
        <>
          <Inline wrap>
            {HOME_AND_WORK.map(kind => (
              <Button
                key={kind}
                grow
                kind="secondary"
                icon={kind}
                label={`Set as ${KIND_NAMES[kind]}`}
                onPress={() => save(kind)}
              />
            ))}
          </Inline>
          <Button label="Save place" onPress={() => save('other')} />
        </>
      )}
      {saver.dialog}
    </>
  );
}
