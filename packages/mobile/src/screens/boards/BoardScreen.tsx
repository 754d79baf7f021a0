// A Departure Board: the next 20 services from a stop.
import {
  isSameRoute,
  type Departure,
  type FavouriteBus,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Notices } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { RefusalDialog } from '../../components/RefusalDialog';
import { Screen } from '../../components/Screen';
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

export function BoardScreen({
  navigation,
  route,
}: ScreenProps<'Board'>): ReactElement {
  const { stopId, name } = route.params;
  const now = useNow();
  const offline = useIsOffline();
  const board = useBoard(stopId);
  const favouriteStop = useStored('favouriteStops').find(
    stop => stop.stopId === stopId
  );
  const favouriteBuses = useStored('favouriteBuses').filter(
    bus => bus.stopId === stopId
  );
  const [refusal, setRefusal] = useState<string | null>(null);

  const toggleStop = (): void => {
    if (favouriteStop) deleteSaved('favouriteStops', favouriteStop);
    else setRefusal(addFavouriteStop({ stopId, name }));
  };
  const toggleBus = (
    { routeName, headsign, mode }: Departure,
    favourite?: FavouriteBus
  ): void => {
    if (favourite) deleteSaved('favouriteBuses', favourite);
    else
      setRefusal(
        addFavouriteBus({ stopId, stopName: name, routeName, headsign, mode })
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
      <List
        resource={board}
        items={board.data}
        keyOf={({ tripId, plannedTime }) => `${tripId} ${plannedTime}`}
        refreshing={board.refreshing}
        onRefresh={board.refresh}
        header={<Notices resource={board} />}
        renderRow={departure => {
          const favourite = favouriteBuses.find(bus =>
            isSameRoute(bus, departure)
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
                        stopName: name,
                      })
              }
            />
          );
        }}
        placeholder={
          <Placeholder
            resource={board}
            empty={{
              icon: 'board',
              title: 'No departures',
              hint: 'Nothing is due to leave here. Try a stop nearby.',
            }}
          />
        }
      />
      <RefusalDialog refusal={refusal} onClose={() => setRefusal(null)} />
    </Screen>
  );
}
