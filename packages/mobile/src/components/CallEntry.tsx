// A stop on a service's way, as an entry of the timeline.
import type { StopCall, LegMode } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { PlannedTime } from './PlannedTime';
import { PlatformLine } from './PlatformLine';
import { Text } from './Text';
import { TimelineEntry } from './Timeline';

interface Props {
  call: StopCall;
  colour: string;
  mode: LegMode;
  minor?: boolean;
  isLast?: boolean;
}

export function CallEntry({
  call,
  colour,
  mode,
  minor,
  isLast,
}: Props): ReactElement {
  const { name, plannedTime, estimatedTime, platform, cancelled } = call;
  return (
    <TimelineEntry
      colour={colour}
      dot={minor ? 'small' : 'large'}
      onward={isLast ? 'none' : 'solid'}
      time={
        <PlannedTime
          planned={plannedTime}
          estimated={estimatedTime}
          cancelled={cancelled}
          minor={minor}
        />
      }
    >
      <Text variant={minor ? 'detail' : 'strong'} struck={cancelled}>
        {name}
      </Text>
      {cancelled && (
        <Text variant="tag" tone="bad">
          Not stopping
        </Text>
      )}
      {!minor && (
        <PlatformLine mode={mode} stopName={name} platform={platform} />
      )}
    </TimelineEntry>
  );
}
