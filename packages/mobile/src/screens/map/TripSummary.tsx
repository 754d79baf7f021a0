// The head of Vehicle Tracking: the service, and when it reaches the rider's stop.
import {
  expectedAt,
  formatClockFrom,
  punctualityOf,
  type Boarding,
  type StopCall,
  type TripProgress,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { DelayStatus } from '../../components/DelayStatus';
import { Inline, Stack } from '../../components/Stack';
import { LineTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { PositionAge } from './PositionAge';

interface Props {
  trip: TripProgress;
  boarding?: Boarding;
  /** The call at `boarding`, until the service has left it. */
  myCall?: StopCall;
  now: number;
}

export function TripSummary({
  trip,
  boarding,
  myCall,
  now,
}: Props): ReactElement {
  const call = myCall ?? trip.remainingStops.find(stop => !stop.cancelled);
  const lead = myCall ? `Leaves ${boarding?.name}` : `Next stop ${call?.name}`;
  return (
    <Stack>
      <Inline wrap>
        <LineTag service={trip} />
        <Text variant="title" role="heading" struck={trip.cancelled}>
          {trip.headsign}
        </Text>
      </Inline>
      {trip.cancelled ? (
        <Banner tone="bad" text="This trip is cancelled" />
      ) : call?.cancelled ? (
        <Banner tone="bad" text={`Not stopping at ${call.name}`} />
      ) : (
        call && (
          <Inline wrap style={{ rowGap: 0 }}>
            <Text>
              {lead} at {formatClockFrom(expectedAt(call), now)}
            </Text>
            <DelayStatus punctuality={punctualityOf(call)} />
          </Inline>
        )
      )}
      {trip.vehicle ? (
        <PositionAge vehicle={trip.vehicle} />
      ) : (
        <Banner
          tone="neutral"
          icon="locate"
          text="Live position not available"
        />
      )}
    </Stack>
  );
}
