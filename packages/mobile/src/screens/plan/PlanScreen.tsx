// Plan: where from, where to and when, with Home, Work and recent trips a tap away.
import { planTimeProblem } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DataBanners } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { LocationBanner } from '../../components/LocationBanner';
import { Row, Titled } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { Inline, Stack } from '../../components/Stack';
import {
  HOME_AND_WORK,
  KIND_NAMES,
  placeOfSaved,
} from '../../helpers/savedPlaces';
import { HERE_NAME, type TripEnd } from '../../helpers/tripQuery';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useIsOffline } from '../../stores/connection';
import { useStored } from '../../stores/stored';
import { useTripForm } from '../../stores/tripForm';
import { pickPlace } from '../places/pickPlace';
import { EndsCard } from './EndsCard';
import { planTripTo } from './planTripTo';
import { RecentTrips } from './RecentTrips';
import { TripOptions } from './TripOptions';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const now = useNow();
  const offline = useIsOffline();
  const { status, point } = useLocation();
  const places = useStored('savedPlaces');
  const hasPlanned = useStored('recentTrips').length > 0;
  const isFirstRun = useStored('vehicle') === null && !hasPlanned;
  const { defaultModes } = useStored('preferences');
  const { from, to, timeMode, time, ...form } = useTripForm();
  const modes = form.modes ?? defaultModes;

  const canLocate = point !== null || status === 'locating';
  const here = status === 'sample' ? 'Sample position' : HERE_NAME;
  const nameOf = (end: TripEnd | null): string | null =>
    end === 'here' ? (canLocate ? here : null) : (end?.name ?? null);
  const problem =
    modes.length === 0
      ? 'Choose at least one mode.'
      : time !== null && planTimeProblem(time, now);

  const pick = (end: 'from' | 'to'): void =>
    pickPlace(navigation, {
      title: end === 'from' ? 'From' : 'To',
      onPlace: place => useTripForm.setState({ [end]: place }),
      onCurrentLocation:
        canLocate && (end === 'from' ? to : from) !== 'here'
          ? () => useTripForm.setState({ [end]: 'here' })
          : undefined,
    });

  const search = (): void => {
    if (!nameOf(from)) pick('from');
    else if (!to || !nameOf(to)) pick('to');
    else
      navigation.navigate('TripResults', {
        query: { from, to, timeMode, time, modes },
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
        {isFirstRun && (
          <Row onPress={() => navigation.navigate('LoadingZones')}>
            <Titled icon="truck" title="Find a CBD loading zone" />
          </Row>
        )}
        <EndsCard
          from={{ name: nameOf(from), onPress: () => pick('from') }}
          to={{ name: nameOf(to), onPress: () => pick('to') }}
          onSwap={
            to ? () => useTripForm.setState({ from: to, to: from }) : undefined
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
        {problem ? <Banner tone="bad" text={problem} /> : null}
        <Button
          label="Search"
          disabled={offline || !!problem}
          onPress={search}
        />
        <RecentTrips
          disabled={offline}
          onPlan={query =>
            navigation.navigate('TripResults', {
              // A time set above is meant for whichever trip is chosen.
              query:
                time === null || problem ? query : { ...query, timeMode, time },
            })
          }
        />
      </Scroll>
    </Screen>
  );
}
