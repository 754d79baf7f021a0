// One leg of a journey, as entries of the timeline.
import {
  arrivalBadge,
  journeyMinutes,
  legArrival,
  legBadge,
  legDeparture,
  formatCount,
  formatDistance,
  formatDuration,
  type Alert,
  type Change,
  type Leg,
} from '@sydney-transit/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { CallEntry } from '../../components/CallEntry';
import { Chip } from '../../components/Chip';
import { DelayStatus } from '../../components/DelayStatus';
import { PlannedTime } from '../../components/PlannedTime';
import { PlatformLine } from '../../components/PlatformLine';
import { Inline } from '../../components/Stack';
import { LineTag } from '../../components/Tag';
import { SmallPrint, Text } from '../../components/Text';
import { TimelineEntry } from '../../components/Timeline';
import { lineColour } from '../../theme/transitColours';

function durationOf(leg: Leg): string {
  return formatDuration(
    Math.max(1, journeyMinutes(legDeparture(leg), legArrival(leg)))
  );
}

function describeChange({ left, joined, state }: Change): string {
  const time = formatDuration(
    journeyMinutes(legArrival(left), legDeparture(joined))
  );
  return {
    easy: `${time} to change`,
    tight: `Tight change: ${time}`,
    longWait: `Long wait: ${time}`,
    lost: `The ${joined.routeName} leaves before you can reach it`,
  }[state];
}

const CHANGE_TONES = {
  easy: 'muted',
  tight: 'caution',
  longWait: 'caution',
  lost: 'bad',
} as const;

export function ChangeEntry({ change }: { change: Change }): ReactElement {
  const { state } = change;
  return (
    <TimelineEntry colour={lineColour('walk')} dot="none" onward="dotted">
      <Text
        variant={state === 'easy' ? 'detail' : 'tag'}
        tone={CHANGE_TONES[state]}
      >
        {describeChange(change)}
      </Text>
    </TimelineEntry>
  );
}

interface WalkProps {
  leg: Leg;
  /** The journey's own ends, which no ride's entry names. */
  startName?: string;
  endName?: string;
}

export function WalkEntries({
  leg,
  startName,
  endName,
}: WalkProps): ReactElement {
  const colour = lineColour('walk');
  const end = (
    name: string | undefined,
    time: string,
    onward: 'dotted' | 'none'
  ): ReactNode =>
    name !== undefined && (
      <TimelineEntry
        colour={colour}
        onward={onward}
        time={<PlannedTime planned={time} estimated={null} />}
      >
        <Text variant="strong">{name}</Text>
      </TimelineEntry>
    );
  return (
    <>
      {end(startName, leg.estimatedDep ?? leg.plannedDep, 'dotted')}
      <TimelineEntry colour={colour} dot="none" onward="dotted">
        <SmallPrint>
          Walk about {formatDistance(leg.walkMetres)} · {durationOf(leg)}
        </SmallPrint>
      </TimelineEntry>
      {end(endName, leg.estimatedArr ?? leg.plannedArr, 'none')}
    </>
  );
}

interface RideProps {
  leg: Leg;
  /** The leg after, if there is one. */
  next?: Leg;
  /** Absent while tracking is not possible. */
  onTrack?: () => void;
  onOpenAlert: (alert: Alert) => void;
}

export function RideEntries({
  leg,
  next,
  onTrack,
  onOpenAlert,
}: RideProps): ReactElement {
  const [showsStops, setShowsStops] = useState(false);
  const { mode, routeName, cancelled, stops, platform, arrivalPlatform } = leg;
  const colour = lineColour(mode, leg.colour);
  const [boarding, arrival] = [legBadge(leg), arrivalBadge(leg)];
  const length = `${formatCount(stops.length + 1, 'stop')} · ${durationOf(leg)}`;
  return (
    <>
      <TimelineEntry
        colour={colour}
        time={
          <PlannedTime
            planned={leg.plannedDep}
            estimated={leg.estimatedDep}
            cancelled={cancelled}
          />
        }
      >
        <Text variant="strong" struck={cancelled}>
          {leg.fromStop.name}
        </Text>
        {leg.staysAboard && (
          <Text variant="tag" tone="info">
            Stay aboard. It continues as:
          </Text>
        )}
        {!leg.staysAboard && (
          <PlatformLine
            boarding
            mode={mode}
            stopName={leg.fromStop.name}
            platform={platform}
          />
        )}
        <Inline wrap>
          <LineTag service={leg} />
          <Text variant="detail" struck={cancelled}>
            to {leg.headsign}
          </Text>
        </Inline>
        {leg.replaces && (
          <Text variant="tag" tone="caution">
            Replacement bus
          </Text>
        )}
        <DelayStatus punctuality={boarding} />
        {leg.alerts.map(alert => (
          <Banner
            key={alert.id}
            tone="caution"
            text={alert.title}
            actions={[{ label: 'Details', onPress: () => onOpenAlert(alert) }]}
          />
        ))}
        <Inline wrap>
          {stops.length > 0 ? (
            <Chip
              icon={showsStops ? 'minus' : 'plus'}
              label={length}
              onPress={() => setShowsStops(!showsStops)}
            />
          ) : (
            <SmallPrint>{length}</SmallPrint>
          )}
          {!cancelled && (
            <Chip
              icon="locate"
              label="Track"
              spokenLabel={`Track ${routeName}`}
              disabled={!onTrack}
              onPress={() => onTrack?.()}
            />
          )}
        </Inline>
      </TimelineEntry>
      {showsStops &&
        stops.map((call, index) => (
          <CallEntry
            key={index}
            minor
            call={call}
            mode={mode}
            colour={colour}
          />
        ))}
      {!next?.staysAboard && (
        <TimelineEntry
          colour={colour}
          onward={next ? 'dotted' : 'none'}
          time={
            <PlannedTime
              planned={leg.plannedArr}
              estimated={leg.estimatedArr}
              cancelled={cancelled}
            />
          }
        >
          <Text variant="strong" struck={cancelled}>
            {leg.toStop.name}
          </Text>
          <PlatformLine
            mode={mode}
            stopName={leg.toStop.name}
            platform={arrivalPlatform}
          />
          {arrival.label !== boarding.label && (
            <DelayStatus punctuality={arrival} />
          )}
        </TimelineEntry>
      )}
    </>
  );
}
