// Place search: the user's own places first, then the gazetteer's and the stops.
import { MAX_SEARCH_LENGTH } from '@sydney-transit/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Row, Titled } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePlaceSearch } from '../../hooks/usePlaces';
import type { ScreenProps } from '../routes';
import { useLocationState } from '../../services/location';
import { finishPicking } from './pickPlace';
import { keyOf, suggestionsFor, useOwnPlaces } from './suggestions';

export function PlaceSearchScreen({
  navigation,
  route,
}: ScreenProps<'PlaceSearch'>): ReactElement {
  const {
    title,
    offersCurrentLocation,
    offersDestinations = false,
  } = route.params;
  const [near] = useState(
    () => route.params.near ?? useLocationState.getState().point
  );
  const [text, setText] = useState(
    route.params.text?.slice(0, MAX_SEARCH_LENGTH) ?? ''
  );
  const search = usePlaceSearch(text, near, offersDestinations);
  const own = useOwnPlaces(offersDestinations);
  const suggestions = suggestionsFor(text, own, search.data ?? []);
  const isBlank = text.trim() === '';

  // Search may be pressed before the answer has come.
  const [isSubmitted, setSubmitted] = useState(false);
  const chosen = isSubmitted && !search.loading ? suggestions.at(0) : undefined;
  useEffect(() => {
    if (chosen) finishPicking(navigation, chosen.place);
  }, [chosen, navigation]);
  if (isSubmitted && !search.loading && !chosen) setSubmitted(false);

  return (
    <Screen modal title={title} onBack={() => navigation.goBack()}>
      <Stack pinned>
        <Field
          label="Address, place or stop"
          icon="search"
          value={text}
          isBusy={search.loading && suggestions.length > 0}
          onChangeText={typed => {
            setText(typed);
            setSubmitted(false);
          }}
          onSubmitEditing={() => setSubmitted(!isBlank)}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoFocus
        />
      </Stack>
      <List
        // Each sample is labelled in its row, since the rest are real.
        resource={{ ...search, meta: null }}
        items={suggestions}
        keyOf={keyOf}
        header={
          <>
            {search.failure &&
              search.failure.kind !== 'offline' &&
              suggestions.length > 0 && (
                <Banner
                  tone="caution"
                  text="Search isn't working"
                  detail="Showing only your own places."
                  actions={[{ label: 'Retry', onPress: search.refresh }]}
                />
              )}
            {(isBlank || route.params.text !== undefined) && (
              <Inline wrap>
                {offersCurrentLocation && isBlank && (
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
            {place.isSample && (
              <Text variant="detail" tone="info">
                Sample data
              </Text>
            )}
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
