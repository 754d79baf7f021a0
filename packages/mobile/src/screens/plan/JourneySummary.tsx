// A journey at a glance: its times, its legs and whether it is running to time.
import {
  formatClock,
  formatClockFrom,
  formatCount,
  formatDistance,
  formatDuration,
  isJourneyCancelled,
  journeyBadge,
  type Journey,
  type Leg,
} from '@sydney-transit/shared';
import { Fragment, type ReactElement } from 'react';
import { DelayStatus } from '../../components/DelayStatus';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { LineTag, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { platformAfter } from '../../helpers/modes';
import { useTheme } from '../../theme/useTheme';

/** "10:01 from Martin Place Station, Platform 2". */
function describeBoarding(ride: Leg): string {
  const { name } = ride.fromStop;
  const clock = formatClock(Date.parse(ride.estimatedDep ?? ride.plannedDep));
  return [`${clock} from ${name}`, platformAfter(name, ride)]
    .filter(Boolean)
    .join(', ');
}

export function JourneySummary({
  journey,
  now,
  showsBoarding,
}: {
  journey: Journey;
  now: number;
  /** Says where the first ride starts, where no timeline does. */
  showsBoarding?: boolean;
}): ReactElement {
  const { colours } = useTheme();
  const { departAt, arriveAt, durationMin, changes, walkMetres, legs } =
    journey;
  const firstRide = legs.find(leg => leg.mode !== 'walk');
  const facts = [
    firstRide
      ? changes === 0
        ? 'No changes'
        : formatCount(changes, 'change')
      : 'All on foot',
    `${formatDistance(walkMetres)} walk`,
  ];
  const badge = journeyBadge(journey);
  return (
    <Stack>
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="title" struck={isJourneyCancelled(journey)}>
          {formatClockFrom(Date.parse(departAt), now)} –{' '}
          {formatClock(Date.parse(arriveAt))}
        </Text>
        <Text variant="strong">{formatDuration(durationMin)}</Text>
      </Inline>
      <Inline wrap gap="hair">
        {legs.map((leg, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <Icon name="forward" size={12} colour={colours.muted} />
            )}
            {leg.mode === 'walk' ? (
              <Icon name="walk" size={20} colour={colours.muted} />
            ) : (
              <LineTag
                mode={leg.mode}
                name={leg.routeName}
                colour={leg.colour}
                struck={leg.cancelled}
              />
            )}
          </Fragment>
        ))}
        {legs.some(leg => leg.alerts.length > 0) && (
          <Tag tone="caution" icon="warning" label="Alert" />
        )}
      </Inline>
      <Stack gap="hair">
        {showsBoarding && firstRide && (
          <Text variant="detail">{describeBoarding(firstRide)}</Text>
        )}
        <Inline wrap style={{ justifyContent: 'space-between' }}>
          <Text variant="detail" tone="muted">
            {facts.join(' · ')}
          </Text>
          {badge && <DelayStatus punctuality={badge} />}
        </Inline>
      </Stack>
    </Stack>
  );
}
