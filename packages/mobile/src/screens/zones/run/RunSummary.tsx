// The whole of what is left in a glance: the finish, and what will go wrong.
import {
  RUN_WORDING,
  describeSize,
  formatClockFrom,
  formatCount,
  type RunPlan,
} from '@sydney-transit/shared';
import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { SmallPrint, Text } from '../../../components/Text';

interface Props {
  plan: RunPlan;
  /** The run's main action, if it has one here. */
  children?: ReactNode;
}

export function RunSummary({ plan, children }: Props): ReactElement {
  const { stops, unplanned, startsAt, finishesAt } = plan;
  const late = stops
    .flatMap(stop => stop.deliveries)
    .filter(each => each.lateMin > 0);
  return (
    <>
      <Stack gap="none">
        <Text variant="title" role="heading">
          {stops.length > 0
            ? `Finish about ${formatClockFrom(finishesAt, startsAt)}`
            : 'No stop can be planned'}
        </Text>
        {stops.length > 0 && (
          <SmallPrint>
            {describeSize(plan)}. {RUN_WORDING.estimate}
          </SmallPrint>
        )}
      </Stack>

      {late.length + unplanned.length > 0 && (
        <Inline wrap gap="hair">
          {late.length > 0 && (
            <Tag
              tone="bad"
              icon="clock"
              label={`${formatCount(late.length, 'docket')} late`}
            />
          )}
          {unplanned.length > 0 && (
            <Tag
              tone="bad"
              icon="warning"
              label={`${formatCount(unplanned.length, 'docket')} not planned`}
            />
          )}
        </Inline>
      )}
      {stops.length > 0 && children}
    </>
  );
}
