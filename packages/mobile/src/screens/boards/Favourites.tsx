// The favourite stops and buses, as Boards and Saved both list them.
import type { ReactElement, ReactNode } from 'react';
import type { SavedItem, SavedListName } from '../../stores/saved';
import { useStored } from '../../stores/stored';
import { Row, Titled } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Navigation } from '../routes';

interface Props {
  navigation: Navigation;
  renderActions?: (
    list: SavedListName,
    item: SavedItem,
    label: string
  ) => ReactNode;
}

export function Favourites({ navigation, renderActions }: Props): ReactElement {
  const stops = useStored('favouriteStops');
  const buses = useStored('favouriteBuses');
  return (
    <>
      <Section title="Favourite stops">
        {stops.length === 0 && (
          <Text tone="muted">
            No favourite stops yet. Open a stop's board and tap the star at the
            top.
          </Text>
        )}
        {stops.map(stop => {
          const { stopId, name } = stop;
          const label = stop.label ?? name;
          return (
            <Row
              key={stopId}
              testID="favourite-stop"
              onPress={() => navigation.navigate('Board', { stopId, name })}
              actions={renderActions?.('favouriteStops', stop, label)}
            >
              <Titled
                icon="board"
                title={label}
                detail={label === name ? null : name}
              />
            </Row>
          );
        })}
      </Section>
      <Section title="Favourite buses">
        {buses.length === 0 && (
          <Text tone="muted">
            No favourite buses yet. Tap the star beside a departure to follow
            that route.
          </Text>
        )}
        {buses.map(bus => {
          const service = `${bus.routeName} to ${bus.headsign}`;
          const label = bus.label ?? service;
          return (
            <Row
              key={bus.id}
              testID="favourite-bus"
              onPress={() =>
                navigation.navigate('Tracking', { favourite: bus })
              }
              actions={renderActions?.('favouriteBuses', bus, label)}
            >
              <Titled
                icon={bus.mode}
                title={label}
                detail={`${label === service ? 'From' : `${service}, from`} ${bus.stopName}`}
              />
            </Row>
          );
        })}
      </Section>
    </>
  );
}
