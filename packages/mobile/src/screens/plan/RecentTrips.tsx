// Recent trips, each repeated or reversed in one tap.
import {
  formatMinuteOfDay,
  joinFacts,
  type RecentTrip,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row, Titled } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { describeModes } from '../../helpers/modes';
import { returnTrip, type TripQuery } from '../../helpers/tripQuery';
import { now } from '../../stores/clock';
import { forgetTrip, queryOfTrip } from '../../stores/recentTrips';
import { useStored } from '../../stores/stored';

interface Props {
  disabled: boolean;
  onPlan: (query: TripQuery) => void;
}

function detailOf(trip: RecentTrip): string {
  const { fromCurrentLocation, fromPlace, arriveMinute, modes } = trip;
  return joinFacts(
    `From ${fromCurrentLocation ? 'current location' : fromPlace.name}`,
    arriveMinute !== undefined &&
      `Arrive by ${formatMinuteOfDay(arriveMinute)}`,
    describeModes(modes),
    !trip.automatic && 'Saved'
  );
}

function repeated(trip: RecentTrip): TripQuery {
  const { from, to, timeMode, time, modes } = queryOfTrip(trip);
  return {
    from: trip.fromCurrentLocation ? 'here' : from,
    to: trip.toCurrentLocation ? 'here' : to,
    timeMode,
    time,
    modes,
  };
}

export function RecentTrips({ disabled, onPlan }: Props): ReactElement {
  const trips = useStored('recentTrips');
  const saved = useStored('savedPlaces');
  const planReturn = (trip: RecentTrip): void =>
    onPlan(returnTrip({ ...queryOfTrip(trip), time: null }, saved, now()));
  return (
    <Section title="Recent trips">
      {trips.length === 0 && (
        <Text tone="muted">
          No recent trips yet. Each trip that you search for is listed here.
        </Text>
      )}
      {trips.map(trip => (
        <Row
          key={trip.id}
          testID="recent-trip"
          disabled={disabled}
          onPress={() => onPlan(repeated(trip))}
          actions={
            <>
              {!disabled && (
                <IconButton
                  icon="swap"
                  label={`Return from ${trip.toPlace.name}`}
                  onPress={() => planReturn(trip)}
                />
              )}
              <IconButton
                icon="close"
                label={`Forget the trip to ${trip.toPlace.name}`}
                onPress={() => forgetTrip(trip)}
              />
            </>
          }
        >
          <Titled
            icon={trip.automatic ? 'clock' : 'bookmark'}
            title={trip.toPlace.name}
            detail={detailOf(trip)}
          />
        </Row>
      ))}
    </Section>
  );
}
