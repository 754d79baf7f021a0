// The stops of the last three months, by day.
import {
  STOP_RECORD_DAYS,
  formatClock,
  formatClockFrom,
  formatRelativeDay,
  recordOf,
  stopsCsv,
  toWallTime,
  type RecordedStop,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { List } from '../../../components/List';
import { Row, Titled } from '../../../components/Row';
import { SmallPrint, Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useStored } from '../../../stores/stored';
import { ShareButton } from '../parts/ShareButton';

function StopRow({
  stop: { street, kerb, docket, arrivedAt, leftAt, shown },
  isRunning,
}: {
  stop: RecordedStop;
  isRunning: boolean;
}): ReactElement {
  const from = formatClock(arrivedAt);
  const unfinished = isRunning ? 'still stopped' : 'leaving not recorded';
  return (
    <Row testID="recorded-stop">
      <Text variant="item">
        {leftAt === null
          ? `${from}, ${unfinished}`
          : `${from}–${formatClockFrom(leftAt, arrivedAt)}`}
      </Text>
      <Titled title={street} detail={kerb} />
      {docket ? <Text>{docket}</Text> : null}
      {shown && (
        <SmallPrint>
          Shown then: {shown.answer}. {shown.hours}
        </SmallPrint>
      )}
    </Row>
  );
}

export function StopList(): ReactElement {
  const now = useNow();
  const running = useStored('stopTimer');
  const finished = useStored('stopRecord');
  const stops = running ? [recordOf(running, null), ...finished] : finished;
  return (
    <List
      items={stops}
      keyOf={({ arrivedAt, zoneId }) => `${arrivedAt} ${zoneId}`}
      header={
        stops.length > 0 && (
          <ShareButton
            label="Share as CSV"
            name="stops.csv"
            text={() => stopsCsv(stops)}
          />
        )
      }
      headingOf={({ arrivedAt }) =>
        formatRelativeDay(toWallTime(arrivedAt).day, now)
      }
      renderRow={(stop, index) => (
        <StopRow stop={stop} isRunning={running !== null && index === 0} />
      )}
      empty={{
        icon: 'timer',
        title: 'No stops yet',
        hint: `Tap "I've stopped" in a zone. Each stop is kept here for ${STOP_RECORD_DAYS} days, with the hours that you were shown.`,
      }}
    />
  );
}
