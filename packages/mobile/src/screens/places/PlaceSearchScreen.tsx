// Place search: the user's own places first, then the gazetteer's and the stops.
import {
  MAX_SEARCH_LENGTH,
  placeKey,
  placesOfTrips,
  type Place,
  type PlaceKind,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import type { IconName } from '../../components/iconPaths';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Row, Titled } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SAVED_PLACE_ICONS, placeOfSaved } from '../../helpers/savedPlaces';
import { usePlaceSearch } from '../../hooks/usePlaces';
import type { ScreenProps } from '../routes';
import { useLocationState } from '../../services/location';
import { useStored } from '../../stores/stored';
import { finishPicking } from './pickPlace';

interface Suggestion {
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

const keyOf = ({ place }: Suggestion): string => placeKey(place);

/** Each typed word must begin a word of the place, so "200 george st" finds "200 George Street". */
function matches({ name, detail = '' }: Place, text: string): boolean {
  const wordsOf = (phrase: string): string[] =>
    phrase.toLowerCase().split(/[\s,&]+/);
  const words = wordsOf(`${name} ${detail}`);
  return wordsOf(text).every(typed =>
    words.some(word => word.startsWith(typed))
  );
}

export function PlaceSearchScreen({
  navigation,
  route,
}: ScreenProps<'PlaceSearch'>): ReactElement {
  const { title, offersCurrentLocation, offersDestinations } = route.params;
  const [near] = useState(
    () => route.params.near ?? useLocationState.getState().point
  );
  const [text, setText] = useState('');
  const search = usePlaceSearch(text, near);
  const saved = useStored('savedPlaces');
  const destinations = useStored('recentDestinations');
  const trips = useStored('recentTrips');

  const asRecent = (place: Place): Suggestion => ({ place, icon: 'clock' });
  const own: Suggestion[] = [
    ...(offersDestinations ? destinations : []).map(asRecent),
    ...saved.map(item => ({
      place: placeOfSaved(item),
      icon: SAVED_PLACE_ICONS[item.kind],
    })),
    ...(offersDestinations ? [] : placesOfTrips(trips, saved)).map(asRecent),
  ].filter(({ place }) => matches(place, text));
  const found = (search.data ?? []).map(place => ({
    place,
    icon: KIND_ICONS[place.kind],
  }));
  const suggestions = [
    ...new Map([...own, ...found].map(item => [keyOf(item), item])).values(),
  ];

  const isBlank = text.trim() === '';
  const submit = (): void => {
    if (!isBlank && !search.loading && suggestions.length > 0)
      finishPicking(navigation, suggestions[0].place);
  };
  return (
    <Screen modal title={title} onBack={() => navigation.goBack()}>
      <Stack pinned>
        <Field
          label="Address, place or stop"
          icon="search"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoFocus
        />
      </Stack>
      <List
        resource={search}
        items={suggestions}
        keyOf={keyOf}
        header={
          <>
            {isBlank && (
              <Inline wrap>
                {offersCurrentLocation && (
                  <Button
                    kind="plain"
                    icon="locate"
                    label="Current location"
                    onPress={() => finishPicking(navigation, 'currentLocation')}
                  />
                )}
                <Button
                  kind="plain"
                  icon="map"
                  label="Choose on the map"
                  onPress={() =>
                    navigation.navigate('PickOnMap', {
                      title,
                      near: near ?? undefined,
                    })
                  }
                />
              </Inline>
            )}
          </>
        }
        renderRow={({ place, icon }) => (
          <Row testID="place" onPress={() => finishPicking(navigation, place)}>
            <Titled icon={icon} title={place.name} detail={place.detail} />
            {place.approximate && (
              <Text variant="detail" tone="caution">
                {['Approximate', place.note].filter(Boolean).join('. ')}
              </Text>
            )}
          </Row>
        )}
        placeholder={
          <Placeholder
            resource={search}
            empty={{
              icon: 'search',
              title: isBlank ? 'Search for a place' : 'Nothing found',
              hint: 'Type an address, a building, a stop, or a corner such as "Pitt & King".',
            }}
          />
        }
      />
    </Screen>
  );
}
