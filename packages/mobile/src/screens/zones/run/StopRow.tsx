// One stop of the plan: where and when to park, and each door from there.
import {
  describeWait,
  describeWayIn,
  formatClock,
  formatClockFrom,
  shortStreetName,
  type Docket,
  type LoadingZone,
  type RunStop,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { SmallPrint, Text } from '../../../components/Text';

import { Card, CardPart } from './Card';
import { DocketLines } from './DocketLines';
import { StopNumber } from './StopNumber';

/** A stop with its zone and dockets looked up. */
export interface ShownStop extends RunStop {
  number: number;
  zone: LoadingZone;
  /** In the order of `deliveries`. */
  dockets: Docket[];
}

interface Props {
  stop: ShownStop;
  /** Times on another day than this name their day. */
  today: number;
  onOpenZone: () => void;
  onEdit: (docket: Docket) => void;
}

export function StopRow({
  stop,
  today,
  onOpenZone,
  onEdit,
}: Props): ReactElement {
  const { number, zone, dockets, deliveries, arriveAt, leaveAt, driveMin } =
    stop;
  const wait = describeWait(stop, today);
  const wayIn = [driveMin > 0 && `${driveMin} min drive`, describeWayIn(zone)];
  return (
    <Card testID="run-stop">
      <CardPart onPress={onOpenZone}>
        <Inline gap="snug">
          <StopNumber number={number} />
          <Stack grow gap="none">
            <Inline wrap style={styles.heading}>
              <Text variant="item">{shortStreetName(zone.street)}</Text>
              <Text variant="strong">
                {formatClockFrom(arriveAt, today)}–{formatClock(leaveAt)}
              </Text>
            </Inline>
            <SmallPrint>
              {wayIn
                .filter(Boolean)
                .join(', ')
                .replace(/^./, first => first.toUpperCase())}
            </SmallPrint>
          </Stack>
        </Inline>
        {wait ? <Tag tone="caution" icon="hourglass" label={wait} /> : null}
      </CardPart>
      {dockets.map((docket, index) => (
        <CardPart ruled key={docket.id} onPress={() => onEdit(docket)}>
          <DocketLines docket={docket} delivery={deliveries[index]} />
        </CardPart>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
