// A time as it is now expected, with the timetable's struck out when it is late or early.
import {
  delaySecondsOf,
  formatClock,
  punctualityOfDelay,
  type IsoTime,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { SmallPrint, Text } from './Text';

interface Props {
  planned: IsoTime;
  estimated: IsoTime | null;
  cancelled?: boolean;
  minor?: boolean;
}

export function PlannedTime({
  planned,
  estimated,
  cancelled,
  minor,
}: Props): ReactElement {
  const plannedClock = formatClock(Date.parse(planned));
  const clock =
    estimated && !cancelled ? formatClock(Date.parse(estimated)) : plannedClock;
  const { delayMinutes } = punctualityOfDelay(
    delaySecondsOf(planned, estimated)
  );
  return (
    <>
      <Text
        variant={minor ? 'detail' : 'strong'}
        tone={minor || cancelled ? 'muted' : undefined}
        struck={cancelled}
      >
        {clock}
      </Text>
      {!cancelled && !!delayMinutes && (
        <SmallPrint struck aria-label={`scheduled ${plannedClock}`}>
          {plannedClock}
        </SmallPrint>
      )}
    </>
  );
}
