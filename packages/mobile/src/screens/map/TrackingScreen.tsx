// Vehicle Tracking: one vehicle, how fresh its position is, and its stops to come.
import {
  SECOND,
  SYDNEY_CENTRE,
  boundsAround,
  boundsContain,
  expectedAt,
  punctualityOf,
  formatExactAge,
  formatClockFrom,
  isPositionStale,
  type Bounds,
  type Point,
  type StopCall,
  type VehiclePosition,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { CallEntry } from '../../components/CallEntry';
import { DataBanners } from '../../components/DataBanners';
import { DelayStatus } from '../../components/DelayStatus';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { PinMarker, StopDot } from '../../components/map/markers';
import { RouteLine } from '../../components/map/RouteLine';
import { Placeholder } from '../../components/Placeholder';
import { Inline, Stack } from '../../components/Stack';
import { LineTag, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useNextDeparture, useTripProgress } from '../../hooks/useTracking';
import type { ScreenProps } from '../routes';
import { lineColour } from '../../theme/transitColours';
import { VehicleMarker } from './VehicleMarker';

const VIEW_RADIUS_METRES = 900;

const keyOf = ({ stopId, plannedTime }: StopCall): string =>
  `${stopId} ${plannedTime}`;

/** Moves only when the point nears its edge, so the user can pan in between. */
function useFollowingFrame(point: Point | undefined): Bounds {
  const [frame, setFrame] = useState(() =>
    boundsAround(point ?? SYDNEY_CENTRE, VIEW_RADIUS_METRES)
  );
  if (point && !boundsContain(frame, point))
    setFrame(boundsAround(point, VIEW_RADIUS_METRES));
  return frame;
}

function PositionAge({ vehicle }: { vehicle: VehiclePosition }): ReactElement {
  const now = useNow(SECOND);
  return (
    <>
      <Text variant="detail" tone="muted">
        Updated {formatExactAge(Date.parse(vehicle.timestamp), now)}
      </Text>
      {isPositionStale(vehicle, now) && (
        <Tag tone="warning" icon="warning" label="stale" />
      )}
    </>
  );
}

export function TrackingScreen({
  navigation,
  route: { params },
}: ScreenProps<'Tracking'>): ReactElement {
  const now = useNow();
  const favourite = 'favourite' in params ? params.favourite : null;
  const { next, resource: nextResource } = useNextDeparture(favourite);
  const tripId = 'tripId' in params ? params.tripId : (next?.tripId ?? null);
  const progress = useTripProgress(tripId);
  const resource = tripId ? progress : nextResource;
  const trip = progress.data;
  const nextCall = trip?.remainingStops[0];
  const stopName =
    'favourite' in params ? params.favourite.stopName : params.stopName;
  const myCall = trip?.remainingStops
    .slice(0, -1)
    .find(({ name }) => name === stopName);
  const boarding = myCall ?? next;
  const frame = useFollowingFrame(trip?.vehicle ?? nextCall);

  return (
    <MapSheet
      frame={frame}
      onBack={() => navigation.goBack()}
      overlays={
        trip && (
          <>
            <RouteLine
              encodedShape={trip.encodedShape}
              colour={lineColour(trip.mode, trip.colour)}
            />
            {trip.remainingStops.map(call => (
              <StopDot
                key={keyOf(call)}
                point={call}
                colour={lineColour(trip.mode, trip.colour)}
              />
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
      <SheetScroll>
        {trip && (
          <Stack>
            <Inline wrap>
              <LineTag
                mode={trip.mode}
                name={trip.routeName}
                colour={trip.colour}
                struck={trip.cancelled}
              />
              <Text variant="title" role="heading" struck={trip.cancelled}>
                {trip.headsign}
              </Text>
            </Inline>
            {boarding && !boarding.cancelled && (
              <Text>
                Leaves {stopName} at{' '}
                {formatClockFrom(expectedAt(boarding), now)}
              </Text>
            )}
            <Inline wrap>
              {nextCall && (
                <DelayStatus
                  punctuality={punctualityOf({
                    ...nextCall,
                    cancelled: trip.cancelled,
                  })}
                />
              )}
              {trip.vehicle && <PositionAge vehicle={trip.vehicle} />}
            </Inline>
            {!trip.vehicle && (
              <Banner
                tone="neutral"
                icon="locate"
                text="Live position not available"
              />
            )}
          </Stack>
        )}
        <DataBanners resource={resource} />
        {trip ? (
          <Stack gap="none">
            {trip.remainingStops.length === 0 && (
              <Text tone="muted">This trip has finished.</Text>
            )}
            {trip.remainingStops.map((call, index, calls) => (
              <CallEntry
                key={keyOf(call)}
                call={call}
                mode={trip.mode}
                colour={lineColour(trip.mode, trip.colour)}
                isLast={index === calls.length - 1}
              />
            ))}
          </Stack>
        ) : (
          <Placeholder
            resource={resource}
            empty={{
              icon: 'bus',
              title: 'No trips coming',
              hint: 'This route has no more departures from this stop in the timetable.',
            }}
          />
        )}
      </SheetScroll>
    </MapSheet>
  );
}
