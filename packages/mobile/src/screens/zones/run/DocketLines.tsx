// A docket in its own words, over what was understood of it.
import {
  CLOSE_WALK_METRES,
  describeClosures,
  describeLateness,
  describeTimes,
  describeWalk,
  doorPlace,
  formatClock,
  joinFacts,
  type Docket,
  type DocketWalk,
  type RunDelivery,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Inline, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { SmallPrint, Text } from '../../../components/Text';
import { NoteLine } from '../parts/Notes';

interface Props {
  docket: Docket;
  /** From its stop, if it has one. */
  walk?: DocketWalk;
  /** When its door is reached, for a stop still to come. */
  delivery?: RunDelivery;
  /** Said in place of the docket's own doubt. */
  reason?: string;
}

export function DocketLines({
  docket,
  delivery,
  walk = delivery,
  reason,
}: Props): ReactElement {
  const { text, door, doubt } = docket;
  const place = door && doorPlace(door);
  const times = describeTimes(docket);
  const closures = describeClosures(docket);
  const lateness = delivery && describeLateness(delivery);
  const isFar = !!walk && walk.walkMetres > CLOSE_WALK_METRES;
  const facts = walk
    ? joinFacts(
        delivery && formatClock(delivery.reachedAt),
        place?.name,
        !isFar && describeWalk(walk)
      )
    : door?.address;
  const trouble = reason ?? doubt;
  return (
    <Stack gap="hair">
      <Text variant="strong">{text}</Text>
      {door && <SmallPrint>{facts}</SmallPrint>}
      {times.length > 0 && (
        <Inline wrap gap="hair">
          {lateness ? <Tag tone="bad" icon="warning" label={lateness} /> : null}
          {times.map(time => (
            <Tag key={time} tone="info" label={time} />
          ))}
        </Inline>
      )}
      {closures ? <Tag tone="caution" icon="clock" label={closures} /> : null}
      {isFar && <Tag tone="caution" icon="walk" label={describeWalk(walk)} />}
      {trouble ? (
        <Tag
          tone={reason || !door ? 'bad' : 'caution'}
          icon="warning"
          label={trouble}
        />
      ) : null}
      {place && <NoteLine subject={place} />}
    </Stack>
  );
}
