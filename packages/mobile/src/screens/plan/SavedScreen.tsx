// Saved: Home, Work, other places, and favourite stops and buses.
import type { SavedPlace, SavedPlaceKind } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DataBanners } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { Row, Titled } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePlaceSaver } from '../../components/usePlaceSaver';
import {
  HOME_AND_WORK,
  KIND_NAMES,
  SAVED_PLACE_ICONS,
  placeOfSaved,
} from '../../helpers/savedPlaces';
import { Favourites } from '../boards/Favourites';
import type { ScreenProps } from '../routes';
import {
  deleteSaved,
  draftSavedPlace,
  type SavedListName,
} from '../../stores/saved';
import { getStored, useStored } from '../../stores/stored';
import { pickPlace } from '../places/pickPlace';
import { EditSavedDialog, type Editing } from './EditSavedDialog';
import { planTripTo } from './planTripTo';

export function SavedScreen({
  navigation,
}: ScreenProps<'Saved'>): ReactElement {
  const places = useStored('savedPlaces');
  const saver = usePlaceSaver();
  const [editing, setEditing] = useState<Editing | null>(null);
  const [deleted, setDeleted] = useState<{
    list: SavedListName;
    label: string;
    /** The list just after; undoing is offered until it changes again. */
    left: unknown;
    undo: () => void;
  } | null>(null);
  const canUndo = useStored(deleted?.list ?? 'savedPlaces') === deleted?.left;
  const remove = ({ list, item, label }: Editing): void => {
    const undo = deleteSaved(list, item);
    setDeleted({ list, label, undo, left: getStored(list) });
  };
  const others = places.filter(({ kind }) => kind === 'other');

  const choose = (
    title: string,
    kind: SavedPlaceKind,
    moving?: SavedPlace
  ): void =>
    pickPlace(navigation, {
      title,
      onPlace: place => saver.save(draftSavedPlace(kind, place, moving)),
    });

  const editButton = (target: Editing): ReactElement => (
    <IconButton
      icon="edit"
      label={`Edit ${target.label}`}
      onPress={() => setEditing(target)}
    />
  );

  const placeRow = (place: SavedPlace): ReactElement => (
    <Row
      key={place.id}
      testID="saved-place"
      onPress={() => planTripTo(navigation, placeOfSaved(place))}
      actions={editButton({
        list: 'savedPlaces',
        item: place,
        label: place.label,
        onMove: label =>
          choose(`Change ${label}`, place.kind, { ...place, label }),
      })}
    >
      <Titled
        icon={SAVED_PLACE_ICONS[place.kind]}
        title={place.label}
        detail={place.address}
      />
    </Row>
  );

  return (
    <Screen title="Saved" onBack={() => navigation.goBack()}>
      {deleted && canUndo && (
        <Stack pinned>
          <Banner
            tone="neutral"
            icon="bin"
            text={`Deleted ${deleted.label}`}
            actions={[{ label: 'Undo', onPress: deleted.undo }]}
          />
        </Stack>
      )}
      <Scroll>
        <DataBanners />
        <Section title="Home and Work">
          {HOME_AND_WORK.map(kind => {
            const place = places.find(saved => saved.kind === kind);
            const title = `Set ${KIND_NAMES[kind]}`;
            if (place) return placeRow(place);
            return (
              <Row key={kind} onPress={() => choose(title, kind)}>
                <Titled
                  icon={kind}
                  title={title}
                  detail="Search for it, then get there in one tap."
                />
              </Row>
            );
          })}
        </Section>
        <Section title="Other places">
          {others.length === 0 && (
            <Text tone="muted">
              No other places yet. Add one here, or long-press the map.
            </Text>
          )}
          {others.map(placeRow)}
          <Button
            kind="secondary"
            icon="plus"
            label="Add a place"
            onPress={() => choose('Add a place', 'other')}
          />
        </Section>
        <Favourites
          navigation={navigation}
          renderActions={(list, item, label) =>
            editButton({ list, item, label })
          }
        />
      </Scroll>
      {editing && (
        <EditSavedDialog
          {...editing}
          onDelete={() => remove(editing)}
          onClose={() => setEditing(null)}
        />
      )}
      {saver.dialog}
    </Screen>
  );
}
