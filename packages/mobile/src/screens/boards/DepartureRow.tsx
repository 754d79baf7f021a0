// One departure on a board.
import {
  MINUTE,
  expectedAt,
  punctualityOf,
  formatDuration,
  formatRelativeDay,
  toWallTime,
  type Departure,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { DelayStatus } from '../../components/DelayStatus';
import { IconButton } from '../../components/IconButton';
import { PlannedTime } from '../../components/PlannedTime';
import { Row } from '../../components/Row';
import { Inline, Stack } from '../../components/Stack';
import { LineTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatPlatform } from '../../helpers/modes';

interface Props {
  departure: Departure;
  now: number;
  starred: boolean;
  onStar: () => void;
  onPress?: () => void;
}

const COUNTDOWN_MINUTES = 90;
/** A headsign wraps beside its line's tag, unless that leaves it too narrow. */
const BESIDE_THE_LINE = { flexGrow: 1, flexBasis: 130 };

/** "now", "12 min", or the day when it is another's or far off. */
function formatWait(departure: Departure, now: number): string {
  const leavesAt = expectedAt(departure);
  const minutes = Math.floor(leavesAt / MINUTE) - now / MINUTE;
  const { day } = toWallTime(leavesAt);
  const isFarOff =
    minutes < 0 ? day < toWallTime(now).day : minutes > COUNTDOWN_MINUTES;
  if (isFarOff) return formatRelativeDay(day, now);
  if (minutes > 0) return formatDuration(minutes);
  // Not "gone": a row shown at its timetable time may be running late.
  return minutes < 0 && !departure.estimatedTime ? 'was due' : 'now';
}

export function DepartureRow({
  departure,
  now,
  starred,
  onStar,
  onPress,
}: Props): ReactElement {
  const {
    mode,
    routeName,
    headsign,
    plannedTime,
    estimatedTime,
    platform,
    platformChanged,
    plannedHeadsign,
    cancelled,
  } = departure;
  return (
    <Row
      testID="departure"
      onPress={onPress}
      actions={
        <IconButton
          icon="star"
          active={starred}
          label={`${starred ? 'Unstar' : 'Star'} ${routeName} to ${plannedHeadsign ?? headsign}`}
          onPress={onStar}
        />
      }
    >
      <Inline>
        <Stack grow gap="hair">
          <Inline wrap style={{ rowGap: 0 }}>
            <LineTag service={departure} />
            <Text variant="strong" struck={cancelled} style={BESIDE_THE_LINE}>
              {headsign}
            </Text>
          </Inline>
          <Inline wrap style={{ rowGap: 0 }}>
            <DelayStatus punctuality={punctualityOf(departure)} />
            {platform ? (
              <Text
                variant={platformChanged ? 'tag' : 'detail'}
                tone={platformChanged ? 'warning' : 'muted'}
              >
                {formatPlatform(mode, platform)}
                {platformChanged && ' (changed)'}
              </Text>
            ) : null}
          </Inline>
          {plannedHeadsign !== undefined && !cancelled && (
            <Text variant="tag" tone="warning">
              Changed from {plannedHeadsign}
            </Text>
          )}
        </Stack>
        <Stack gap="none" style={{ alignItems: 'flex-end' }}>
          <PlannedTime
            planned={plannedTime}
            estimated={estimatedTime}
            cancelled={cancelled}
          />
          {!cancelled && (
            <Text variant="tag" tone="info">
              {formatWait(departure, now)}
            </Text>
          )}
        </Stack>
      </Inline>
    </Row>
  );
}
