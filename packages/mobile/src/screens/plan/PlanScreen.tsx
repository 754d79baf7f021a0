// Plan: where from, where to and when, with Home, Work and recent trips a tap away.
import {
  toIso,
  planTimeProblem,
  withRecentTrip,
  type RecentTrip,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DataBanners } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { LocationBanner } from '../../components/LocationBanner';
import { Row, Titled } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  HOME_AND_WORK,
  KIND_NAMES,
  placeOfSaved,
} from '../../helpers/savedPlaces';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useIsOffline } from '../../stores/connection';
import { updateStored, useStored } from '../../stores/stored';
import { useTripForm } from '../../stores/tripForm';
import { pickPlace } from '../places/pickPlace';
import { EndsCard } from './EndsCard';
import { planTripTo } from './planTripTo';
import { TripOptions } from './TripOptions';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const now = useNow();
  const offline = useIsOffline();
  const { status, point } = useLocation();
  const places = useStored('savedPlaces');
  const recentTrips = useStored('recentTrips');
  const { defaultModes } = useStored('preferences');
  const { from, to, timeMode, time, ...form } = useTripForm();
  const modes = form.modes ?? defaultModes;

  const canLocate = point !== null || status === 'locating';
  const here = status === 'sample' ? 'Sample position' : 'Current location';
  const start = from ?? (point && { ...point, name: 'My location' });
  const problem =
    modes.length === 0
      ? 'Choose at least one mode.'
      : time !== null && planTimeProblem(time, now);

  const pickFrom = (): void =>
    pickPlace(navigation, {
      title: 'From',
      onPlace: place => useTripForm.setState({ from: place }),
      onCurrentLocation: canLocate
        ? () => useTripForm.setState({ from: null })
        : undefined,
    });
  const pickTo = (): void =>
    pickPlace(navigation, {
      title: 'To',
      onPlace: place => useTripForm.setState({ to: place }),
    });

  const search = (): void => {
    if (!from && !canLocate) pickFrom();
    else if (!to) pickTo();
    else
      navigation.navigate('TripResults', { from, to, timeMode, time, modes });
  };

  const repeat = (trip: RecentTrip): void => {
    updateStored('recentTrips', trips =>
      withRecentTrip(trips, { ...trip, usedAt: toIso(now) })
    );
    navigation.navigate('TripResults', {
      from: trip.fromCurrentLocation ? null : trip.fromPlace,
      to: trip.toPlace,
      timeMode,
      time,
      modes: trip.modes,
    });
  };

  return (
    <Screen
      title="Plan"
      actions={
        <>
          <IconButton
            icon="bookmark"
            label="Saved"
            onPress={() => navigation.navigate('Saved')}
          />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <Scroll>
        <DataBanners />
        <LocationBanner />
        <EndsCard
          from={{
            name: from?.name ?? (canLocate ? here : null),
            onPress: pickFrom,
          }}
          to={{ name: to?.name ?? null, onPress: pickTo }}
          onSwap={
            start && to
              ? () => useTripForm.setState({ from: to, to: start })
              : undefined
          }
        />
        <Inline>
          {HOME_AND_WORK.map(kind => {
            const place = places.find(saved => saved.kind === kind);
            return (
              <Stack grow key={kind}>
                <Row
                  spokenLabel={`${KIND_NAMES[kind]}: ${place?.address ?? 'not set'}`}
                  disabled={offline && place !== undefined}
                  onPress={() =>
                    place
                      ? planTripTo(navigation, placeOfSaved(place))
                      : navigation.navigate('Saved')
                  }
                >
                  <Titled
                    oneLine
                    icon={kind}
                    title={KIND_NAMES[kind]}
                    detail={place?.address ?? 'Not set'}
                  />
                </Row>
              </Stack>
            );
          })}
        </Inline>
        <TripOptions now={now} modes={modes} />
        {problem ? <Banner tone="bad" icon="warning" text={problem} /> : null}
        <Button
          label="Search"
          disabled={offline || !!problem}
          onPress={search}
        />
        <Section title="Recent trips">
          {recentTrips.length === 0 && (
            <Text tone="muted">
              No recent trips yet. Open a journey and tap Save trip.
            </Text>
          )}
          {recentTrips.map(trip => (
            <Row
              key={trip.id}
              testID="recent-trip"
              disabled={offline}
              onPress={() => repeat(trip)}
              actions={
                <IconButton
                  icon="close"
                  label={`Forget the trip to ${trip.toPlace.name}`}
                  onPress={() =>
                    updateStored('recentTrips', trips =>
                      trips.filter(({ id }) => id !== trip.id)
                    )
                  }
                />
              }
            >
              <Titled
                icon="clock"
                title={trip.toPlace.name}
                detail={`From ${trip.fromCurrentLocation ? 'current location' : trip.fromPlace.name}`}
              />
            </Row>
          ))}
        </Section>
      </Scroll>
    </Screen>
  );
}
