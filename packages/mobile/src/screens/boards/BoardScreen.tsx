// A Departure Board: the next 20 services from a stop.
import {
  isSameRoute,
  signedRouteOf,
  type Departure,
  type FavouriteBus,
  type TransitMode,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { ChipChoice, ChipLine } from '../../components/Chip';
import { Notices } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useRefusal } from '../../components/useRefusal';
import { MODE_OPTIONS } from '../../helpers/modes';
import { useBoard } from '../../hooks/useBoard';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useIsOffline } from '../../stores/connection';
import {
  addFavouriteBus,
  addFavouriteStop,
  deleteSaved,
} from '../../stores/saved';
import { useStored } from '../../stores/stored';
import { DepartureRow } from './DepartureRow';
import { NoDepartures } from './NoDepartures';

const EVERY_MODE = { value: undefined, label: 'All' };

export function BoardScreen({
  navigation,
  route,
}: ScreenProps<'Board'>): ReactElement {
  const { stopId, name } = route.params;
  const now = useNow();
  const offline = useIsOffline();
  const [mode, setMode] = useState<TransitMode>();
  const board = useBoard(stopId, mode);
  const modeOptions = MODE_OPTIONS.filter(
    ({ value }) => value === mode || board.modes.includes(value)
  );
  const favouriteStop = useStored('favouriteStops').find(
    stop => stop.stopId === stopId
  );
  const favouriteBuses = useStored('favouriteBuses').filter(
    bus => bus.stopId === stopId
  );
  const [refusal, refuse] = useRefusal('Not saved');

  const toggleStop = (): void => {
    if (favouriteStop) deleteSaved('favouriteStops', favouriteStop);
    else refuse(addFavouriteStop({ stopId, name }));
  };
  const toggleBus = (departure: Departure, favourite?: FavouriteBus): void => {
    if (favourite) deleteSaved('favouriteBuses', favourite);
    else
      refuse(
        addFavouriteBus({
          stopId,
          stopName: name,
          mode: departure.mode,
          ...signedRouteOf(departure),
        })
      );
  };

  return (
    <Screen
      title={name}
      onBack={() => navigation.goBack()}
      actions={
        <IconButton
          icon="star"
          active={!!favouriteStop}
          label={favouriteStop ? 'Unstar this stop' : 'Star this stop'}
          onPress={toggleStop}
        />
      }
    >
      {(mode || modeOptions.length > 1) && (
        <Stack pinned>
          <ChipLine>
            <ChipChoice
              oneLine
              label="Mode"
              options={[EVERY_MODE, ...modeOptions]}
              value={mode}
              onChange={setMode}
            />
          </ChipLine>
        </Stack>
      )}
      <List
        key={mode}
        resource={board}
        items={board.data}
        keyOf={({ tripId, plannedTime }) => `${tripId} ${plannedTime}`}
        pullsToRefresh
        header={<Notices resource={board} />}
        renderRow={departure => {
          const favourite = favouriteBuses.find(bus =>
            isSameRoute(bus, signedRouteOf(departure))
          );
          return (
            <DepartureRow
              departure={departure}
              now={now}
              starred={!!favourite}
              onStar={() => toggleBus(departure, favourite)}
              onPress={
                offline
                  ? undefined
                  : () =>
                      navigation.navigate('Tracking', {
                        tripId: departure.tripId,
                        boarding: {
                          stopId: departure.stopId,
                          name,
                          plannedTime: departure.plannedTime,
                        },
                      })
              }
            />
          );
        }}
        placeholder={
          <NoDepartures
            resource={board}
            empty={{
              icon: 'board',
              title: 'No departures',
              hint: 'Nothing is due to leave here. Try a stop nearby.',
            }}
          />
        }
      />
      {refusal}
    </Screen>
  );
}
