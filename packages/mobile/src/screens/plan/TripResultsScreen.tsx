// Trip Results: six journeys at a time.
import { orderJourneys, pageBeside } from '@sydney-transit/shared';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notices } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { LocationBanner } from '../../components/LocationBanner';
import { Empty, Loading } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import {
  placeQuery,
  returnTrip,
  withStartNamed,
  type TripQuery,
} from '../../helpers/tripQuery';
import { useJourneys } from '../../hooks/useJourneys';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../stores/connection';
import { rememberTrip } from '../../stores/recentTrips';
import { getStored } from '../../stores/stored';
import { pickPlace } from '../places/pickPlace';
import type { ScreenProps } from '../routes';
import { JourneyRow } from './JourneyRow';
import { ResultsHeading } from './ResultsHeading';

const SIDE_NAMES = { earlier: 'Earlier', later: 'Later' };

export function TripResultsScreen({
  navigation,
  route,
}: ScreenProps<'TripResults'>): ReactElement {
  const { query, page } = route.params;
  const now = useNow();
  const offline = useIsOffline();
  const { status, point } = useLocation();
  // A position lost in a tunnel must not take the results with it.
  const [position, setPosition] = useState(point);
  if (point && point !== position) setPosition(point);
  const asked = placeQuery(query, position);
  const journeys = useJourneys(asked && { ...asked, ...page });
  const placed = asked && withStartNamed(asked, journeys.data ?? []);

  const hasFound = !!journeys.data?.length;
  const remember = useEffectEvent(() => placed && rememberTrip(placed));
  useEffect(() => {
    if (hasFound) remember();
  }, [hasFound, query]);

  const search = (next: TripQuery): void =>
    navigation.setParams({ query: next, page: undefined });
  const missing = query.from === 'here' ? 'from' : 'to';
  const pickMissing = (): void =>
    pickPlace(navigation, {
      title: missing === 'from' ? 'From' : 'To',
      onPlace: place => search({ ...query, [missing]: place }),
    });

  const pageButton = (side: 'earlier' | 'later'): ReactElement | undefined => {
    const next = pageBeside(journeys.data ?? [], side, now);
    if (!next || offline) return undefined;
    return (
      <Button
        kind="plain"
        label={SIDE_NAMES[side]}
        onPress={() => navigation.setParams({ page: next })}
      />
    );
  };
  const isLatestFirst = query.timeMode === 'arrive';

  const unplaced =
    status === 'locating' ? (
      <Loading />
    ) : (
      <Empty
        icon="locate"
        title="Where are you?"
        action={{ label: 'Search for the place', onPress: pickMissing }}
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
        key={page?.time}
        resource={journeys}
        items={journeys.data && orderJourneys(journeys.data, query.timeMode)}
        keyOf={journey => journey.id}
        pullsToRefresh
        header={
          <>
            <ResultsHeading
              query={query}
              page={page}
              onChange={search}
              onReturn={
                placed && !offline
                  ? () =>
                      search(returnTrip(placed, getStored('savedPlaces'), now))
                  : undefined
              }
            />
            {!placed && <LocationBanner />}
            <Notices resource={journeys} />
            {pageButton(isLatestFirst ? 'later' : 'earlier')}
          </>
        }
        footer={pageButton(isLatestFirst ? 'earlier' : 'later')}
        renderRow={journey => (
          <JourneyRow
            journey={journey}
            source={journeys}
            onOpen={planned =>
              placed &&
              navigation.navigate('JourneyDetail', { planned, query: placed })
            }
          />
        )}
        empty={{
          icon: 'plan',
          title: 'No journeys found',
          hint: 'Try another time, more modes, or a longer walk in Settings.',
        }}
        placeholder={placed ? undefined : unplaced}
      />
    </Screen>
  );
}
