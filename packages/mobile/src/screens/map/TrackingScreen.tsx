// Vehicle Tracking: one vehicle, how fresh its position is, and its stops to come.
import {
  SYDNEY_CENTRE,
  boardingCallOf,
  boundsAround,
  boundsContain,
  formatClockFrom,
  type Bounds,
  type Point,
  type StopCall,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { CallEntry } from '../../components/CallEntry';
import { DataBanners } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { PinMarker, StopDot } from '../../components/map/markers';
import { RouteLine } from '../../components/map/RouteLine';
import { Placeholder } from '../../components/Placeholder';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useNextDeparture, useTripProgress } from '../../hooks/useTracking';
import { lineColour } from '../../theme/transitColours';
import { NoDepartures } from '../boards/NoDepartures';
import type { ScreenProps } from '../routes';
import { TripSummary } from './TripSummary';
import { VehicleMarker } from './VehicleMarker';

const VIEW_RADIUS_METRES = 900;
const MOST_CANCELLED_NAMED = 3;
const NO_TRIPS = {
  icon: 'bus',
  title: 'No trips coming',
  hint: 'The timetable has no more of these from this stop. Check its board for others.',
} as const;

const keyOf = ({ stopId, plannedTime }: StopCall): string =>
  `${stopId} ${plannedTime}`;

/** Moves only when the point nears its edge, so the user can pan in between. */
function useFollowingFrame(point: Point | undefined): [Bounds, () => void] {
  const around = (): Bounds =>
    boundsAround(point ?? SYDNEY_CENTRE, VIEW_RADIUS_METRES);
  const [frame, setFrame] = useState(around);
  if (point && !boundsContain(frame, point)) setFrame(around());
  return [frame, () => setFrame(around())];
}

export function TrackingScreen({
  navigation,
  route: { params },
}: ScreenProps<'Tracking'>): ReactElement {
  const now = useNow();
  const favourite = 'favourite' in params ? params.favourite : null;
  const { next, cancelled, resource: board } = useNextDeparture(favourite);
  const { tripId, boarding } =
    'tripId' in params
      ? params
      : {
          tripId: next?.tripId,
          boarding: next
            ? { ...next, name: params.favourite.stopName }
            : undefined,
        };
  const progress = useTripProgress(tripId ?? null);
  const trip = progress.data;
  const myCall =
    boarding && boardingCallOf(boarding, trip?.remainingStops ?? []);
  const [frame, recentre] = useFollowingFrame(
    trip?.vehicle ?? trip?.remainingStops[0]
  );
  const colour = trip ? lineColour(trip.mode, trip.colour) : '';
  const cancelledTimes = cancelled
    .slice(0, MOST_CANCELLED_NAMED)
    .map(row => formatClockFrom(Date.parse(row.plannedTime), now));

  return (
    <MapSheet
      frame={frame}
      onBack={() => navigation.goBack()}
      buttons={
        trip?.vehicle && (
          <IconButton
            floating
            icon={trip.mode}
            label="Show the vehicle"
            onPress={recentre}
          />
        )
      }
      overlays={
        trip && (
          <>
            <RouteLine encodedShape={trip.encodedShape} colour={colour} />
            {trip.remainingStops.map(call => (
              <StopDot key={keyOf(call)} point={call} colour={colour} />
            ))}
            {myCall && <PinMarker point={myCall} label={myCall.name} />}
            {trip.vehicle && (
              <VehicleMarker
                key={trip.tripId}
                vehicle={trip.vehicle}
                selected
              />
            )}
          </>
        )
      }
    >
      <DataBanners pinned resource={tripId ? progress : board} />
      <SheetScroll>
        {cancelled.length > 0 && (
          <Banner
            tone="bad"
            text={`Cancelled: ${cancelledTimes.join(', ')}${cancelled.length > MOST_CANCELLED_NAMED ? ' and more' : ''}`}
            detail={next ? 'This is the next one that runs.' : undefined}
          />
        )}
        {trip ? (
          <>
            <TripSummary
              trip={trip}
              boarding={boarding}
              myCall={myCall}
              now={now}
            />
            <Stack gap="none">
              {trip.remainingStops.length === 0 && !trip.cancelled && (
                <Text tone="muted">This trip has finished.</Text>
              )}
              {trip.remainingStops.map((call, index, calls) => (
                <CallEntry
                  key={keyOf(call)}
                  call={call}
                  mode={trip.mode}
                  colour={colour}
                  isLast={index === calls.length - 1}
                />
              ))}
            </Stack>
          </>
        ) : tripId ? (
          <Placeholder resource={progress} empty={NO_TRIPS} />
        ) : (
          <NoDepartures resource={board} empty={NO_TRIPS} />
        )}
      </SheetScroll>
    </MapSheet>
  );
}
