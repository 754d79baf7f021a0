// Boards: search for a stop, or open a favourite or one nearby.
import { MAX_SEARCH_LENGTH, type Stop } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { DataBanners } from '../../components/DataBanners';
import { Field } from '../../components/Field';
import { List } from '../../components/List';
import { Screen, Scroll } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useLocation, useSteadyPoint } from '../../hooks/useLocation';
import { useStopSearch } from '../../hooks/useStops';
import type { ScreenProps } from '../routes';
import { useStored } from '../../stores/stored';
import { Favourites } from './Favourites';
import { NearbyStops } from './NearbyStops';
import { StopRow } from './StopRow';

const STEP_METRES = 50;

export function BoardsScreen({
  navigation,
}: ScreenProps<'Boards'>): ReactElement {
  const [text, setText] = useState('');
  const position = useSteadyPoint(useLocation().point, STEP_METRES);
  const stops = useStopSearch(text, position);
  const favourites = [
    ...useStored('favouriteStops'),
    ...useStored('favouriteBuses'),
  ];
  const open = ({ id, name }: Stop): void =>
    navigation.navigate('Board', { stopId: id, name });
  const nearby = position && <NearbyStops point={position} onOpen={open} />;
  return (
    <Screen title="Boards">
      <Stack pinned>
        <Field
          label="Station or stop"
          icon="search"
          isBusy={stops.loading && !!stops.data?.length}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
        />
      </Stack>
      {text.trim() === '' ? (
        <Scroll>
          <DataBanners />
          {favourites.length === 0 && nearby}
          <Favourites navigation={navigation} />
          {favourites.length > 0 && nearby}
        </Scroll>
      ) : (
        <List
          resource={stops}
          items={stops.data}
          keyOf={stop => stop.id}
          renderRow={stop => (
            <StopRow
              stop={stop}
              metres={stop.distanceMetres}
              onPress={() => open(stop)}
            />
          )}
          empty={{
            icon: 'search',
            title: 'No stops found',
            hint: "Try the station's name, or the street that the stop is on.",
          }}
        />
      )}
    </Screen>
  );
}
