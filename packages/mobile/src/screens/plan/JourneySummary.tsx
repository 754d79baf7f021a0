// A journey at a glance: its times, its legs and whether it is running to time.
import {
  changesOf,
  formatClock,
  formatClockFrom,
  formatCount,
  formatDistance,
  formatDuration,
  isJourneyCancelled,
  journeyBadge,
  leavingOf,
  legDeparture,
  type Leg,
} from '@sydney-transit/shared';
import { Fragment, type ReactElement } from 'react';
import { DelayStatus } from '../../components/DelayStatus';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { LineTag, Tag } from '../../components/Tag';
import { SmallPrint, Text } from '../../components/Text';
import { platformAfter } from '../../helpers/modes';
import type { FollowedJourney } from '../../hooks/useFollowedJourneys';

/** "10:01 from Martin Place Station, Platform 2". */
function describeBoarding(ride: Leg): string {
  const { name } = ride.fromStop;
  const clock = formatClock(legDeparture(ride));
  return [`${clock} from ${name}`, platformAfter(name, ride)]
    .filter(Boolean)
    .join(', ');
}

const LEAVING_TONES = {
  later: 'muted',
  soon: 'info',
  hurry: 'caution',
  left: 'bad',
} as const;

/** What a rider should know before choosing this journey. */
function Warnings({
  journey,
}: {
  journey: FollowedJourney;
}): ReactElement | null {
  const cause = journey.breakage?.cause;
  const states = changesOf(journey).map(({ state }) => state);
  const cautions = [
    cause === 'doubtful' && 'Connection in doubt',
    journey.legs.some(leg => leg.replaces) && 'Replacement bus',
    states.includes('tight') && 'Tight change',
    states.includes('longWait') && 'Long wait',
    journey.legs.some(leg => leg.alerts.length > 0) && 'Alert',
  ].filter(label => label !== false);
  if (cause !== 'missed' && cautions.length === 0) return null;
  return (
    <Inline wrap gap="hair">
      {cause === 'missed' && (
        <Tag tone="bad" icon="warning" label="Connection lost" />
      )}
      {cautions.map(label => (
        <Tag key={label} tone="caution" icon="warning" label={label} />
      ))}
    </Inline>
  );
}

export function JourneySummary({
  journey,
  now,
  inList,
}: {
  journey: FollowedJourney;
  now: number;
  /** Adds what the timeline would say: where the first ride starts, and any warnings. */
  inList?: boolean;
}): ReactElement {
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
  const isBroken = !!journey.breakage && journey.breakage.cause !== 'doubtful';
  const leaving = leavingOf(journey, now);
  // On its own screen, a journey that has left is one that the rider is on.
  const showsLeaving =
    !isBroken &&
    !isJourneyCancelled(journey) &&
    (inList || leaving.state !== 'left');
  return (
    <Stack>
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="title" struck={isBroken}>
          {formatClockFrom(Date.parse(departAt), now)} –{' '}
          {formatClock(Date.parse(arriveAt))}
        </Text>
        <Text variant="strong">{formatDuration(durationMin)}</Text>
      </Inline>
      <Inline wrap gap="hair">
        {legs
          .filter(leg => !leg.staysAboard)
          .map((leg, index) => (
            <Fragment key={index}>
              {index > 0 && <Icon name="forward" size={12} tone="muted" />}
              {leg.mode === 'walk' ? (
                <Icon name="walk" size={20} tone="muted" />
              ) : (
                <LineTag service={leg} />
              )}
            </Fragment>
          ))}
        {showsLeaving && leaving.label && (
          <Text
            variant="tag"
            tone={LEAVING_TONES[leaving.state]}
            style={{ marginLeft: 'auto' }}
          >
            {leaving.label}
          </Text>
        )}
      </Inline>
      {inList && <Warnings journey={journey} />}
      <Stack gap="hair">
        {inList && firstRide && (
          <Text variant="detail">{describeBoarding(firstRide)}</Text>
        )}
        <Inline wrap style={{ justifyContent: 'space-between' }}>
          <SmallPrint>{facts.join(' · ')}</SmallPrint>
          {badge && <DelayStatus punctuality={badge} />}
        </Inline>
      </Stack>
    </Stack>
  );
}
