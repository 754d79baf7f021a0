// The next stop, large enough to read in a cradle, with the taps that it takes.
import {
  describeDoors,
  describeWait,
  describeWayIn,
  formatClockFrom,
  shortStreetName,
  zoneCentre,
  type Delivery,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DirectionsButton } from '../../../components/DirectionsButton';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { BearingArrow } from '../parts/KerbLines';
import { NoteLine, zoneSubject } from '../parts/Notes';
import type { Stage } from '../parts/scene';
import { TapGuard } from '../parts/TapGuard';
import { useStartStop } from '../stop/useStartStop';
import type { ShownStop } from './StopRow';

interface Props {
  stage: Stage;
  stop: ShownStop;
  stopCount: number;
  delivery: Delivery;
  onFull: () => void;
}

export function NextStopCard({
  stage,
  stop,
  stopCount,
  delivery,
  onFull,
}: Props): ReactElement {
  const { now, vehicle, select } = stage;
  const { number, zone, dockets, arriveAt, leaveBy } = stop;
  const { stopAt, dialog } = useStartStop(vehicle, () => {});
  const wayIn = describeWayIn(zone).replace(/^./, first => first.toUpperCase());
  const wait = describeWait(stop, now);
  return (
    <Stack testID="next-stop">
      <Stack gap="none">
        <Text variant="section" tone="muted">
          Stop {number} of {stopCount} · about {formatClockFrom(arriveAt, now)}
        </Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          Park on{' '}
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {shortStreetName(zone.street)}
          </Text>
        </Text>
        {zone.approach && (
          <Inline gap="hair">
            <BearingArrow bearing={zone.approach.bearing} />
            <Text variant="item">{wayIn}</Text>
          </Inline>
        )}
        <Text variant="item">
          {describeDoors(dockets)}. Leave by{' '}
          {formatClockFrom(leaveBy, arriveAt)}.
        </Text>
      </Stack>
      {wait ? <Banner tone="caution" icon="hourglass" text={wait} /> : null}
      <TapGuard key={zone.id}>
        <Inline wrap>
          <DirectionsButton
            grow
            kind="secondary"
            to={{ ...zoneCentre(zone), name: zone.street }}
          />
          <Button
            grow
            label="I've stopped"
            onPress={() => stopAt(zone, delivery)}
          />
        </Inline>
        <Inline wrap>
          <Chip icon="ban" label="It's full" onPress={onFull} />
          <Chip
            icon="info"
            label="Sign and hours"
            onPress={() => select(zone)}
          />
        </Inline>
      </TapGuard>
      <NoteLine subject={zoneSubject(zone)} />
      {dialog}
    </Stack>
  );
}
