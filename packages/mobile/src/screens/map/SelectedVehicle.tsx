// The vehicle that was tapped on the map.
import {
  punctualityOfDelay,
  type VehiclePosition,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DelayStatus } from '../../components/DelayStatus';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Stack';
import { LineTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { PositionAge } from './PositionAge';

interface Props {
  vehicle: VehiclePosition;
  onTrack: () => void;
  onClose: () => void;
}

export function SelectedVehicle({
  vehicle,
  onTrack,
  onClose,
}: Props): ReactElement {
  return (
    <>
      <Inline>
        <Inline wrap grow>
          <LineTag service={vehicle} />
          <Text variant="title" role="heading">
            {vehicle.headsign}
          </Text>
        </Inline>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Inline>
      <Inline wrap>
        <DelayStatus punctuality={punctualityOfDelay(vehicle.delaySeconds)} />
        <PositionAge vehicle={vehicle} />
      </Inline>
      <Button label="Track" onPress={onTrack} />
    </>
  );
}
