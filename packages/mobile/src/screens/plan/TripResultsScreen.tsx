// Trip Results: up to six journeys.
import type { PlaceRef } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Notices } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { LocationBanner } from '../../components/LocationBanner';
import { Empty, Loading, Placeholder } from '../../components/Placeholder';
import { Row, Titled } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TIME_MODE_NAMES, formatPickedTime } from '../../helpers/pickedTime';
import { useJourneys } from '../../hooks/useJourneys';
import { useLocation, useSteadyPoint } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { pickPlace } from '../places/pickPlace';
import { JourneySummary } from './JourneySummary';

const REPLAN_AFTER_METRES = 150;

export function TripResultsScreen({
  navigation,
  route,
}: ScreenProps<'TripResults'>): ReactElement {
  const { to, timeMode, time } = route.params;
  const now = useNow();
  const { status, point } = useLocation();
  const here = useSteadyPoint(point, REPLAN_AFTER_METRES);
  const from: PlaceRef | null =
    route.params.from ?? (here && { ...here, name: 'Current location' });
  const query = from && { ...route.params, from };
  const journeys = useJourneys(query);

  const pickFrom = (): void =>
    pickPlace(navigation, {
      title: 'From',
      onPlace: place => navigation.setParams({ from: place }),
    });

  const withoutStart =
    status === 'locating' ? (
      <Loading />
    ) : (
      <Empty
        icon="locate"
        title="Where are you starting from?"
        action={{ label: 'Search for a start', onPress: pickFrom }}
      />
    );
  return (
    <Screen
      title="Trip Results"
      onBack={() => navigation.goBack()}
      actions={
        <IconButton icon="refresh" label="Refresh" onPress={journeys.refresh} />
      }
    >
      <List
        resource={journeys}
        items={journeys.data}
        keyOf={journey => journey.id}
        refreshing={journeys.refreshing}
        onRefresh={journeys.refresh}
        header={
          <>
            <Titled
              title={from ? `${from.name} to ${to.name}` : `To ${to.name}`}
              detail={
                time === null
                  ? 'Leaving now'
                  : `${TIME_MODE_NAMES[timeMode]} ${formatPickedTime(time, now)}`
              }
            />

            {!from && <LocationBanner />}
            <Notices resource={journeys} />
          </>
        }
        renderRow={journey => (
          <Row
            testID="journey"
            onPress={() =>
              query &&
              navigation.navigate('JourneyDetail', {
                journey,
                query,
                fromCurrentLocation: !route.params.from,
              })
            }
          >
            <JourneySummary showsBoarding journey={journey} now={now} />
          </Row>
        )}
        placeholder={
          from ? (
            <Placeholder
              resource={journeys}
              empty={{
                icon: 'plan',
                title: 'No journeys found',
                hint: 'Try another time, more modes, or a longer walk in Settings.',
              }}
            />
          ) : (
            withoutStart
          )
        }
      />
    </Screen>
  );
}
