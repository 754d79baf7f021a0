// Boards: search for a stop, or open a favourite.
import { MAX_SEARCH_LENGTH } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { DataBanners } from '../../components/DataBanners';
import { Favourites } from '../../components/Favourites';
import { Field } from '../../components/Field';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen, Scroll } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useStopSearch } from '../../hooks/useStops';
import type { ScreenProps } from '../routes';
import { StopRow } from './StopRow';

export function BoardsScreen({
  navigation,
}: ScreenProps<'Boards'>): ReactElement {
  const [text, setText] = useState('');
  const stops = useStopSearch(text);
  return (
    <Screen title="Boards">
      <Stack pinned>
        <Field
          label="Station or stop"
          icon="search"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
        />
      </Stack>
      {text.trim() === '' ? (
        <Scroll>
          <DataBanners />
          <Favourites
            onOpenStop={({ stopId, name }) =>
              navigation.navigate('Board', { stopId, name })
            }
            onOpenBus={favourite =>
              navigation.navigate('Tracking', { favourite })
            }
          />
        </Scroll>
      ) : (
        <List
          resource={stops}
          items={stops.data}
          keyOf={stop => stop.id}

          renderRow={stop => (
            <StopRow
              stop={stop}
              onPress={() =>
                navigation.navigate('Board', {
                  stopId: stop.id,
                  name: stop.name,
                })
              }
            />
          )}
          placeholder={
            <Placeholder
              resource={stops}
              empty={{
                icon: 'search',
                title: 'No stops found',
                hint: "Try the station's name, or the street that the stop is on.",
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
