// Chooses the user's vehicle, which decides where and how long they may load.
import { VEHICLES, VEHICLE_LABELS, type Vehicle } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Dialog } from '../../../components/Dialog';
import { DialogChip } from '../../../components/DialogChip';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/iconPaths';
import { Row, Titled } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { setStored, useStored } from '../../../stores/stored';

const VEHICLE_ICONS: Record<Vehicle, IconName> = {
  goodsVehicle: 'truck',
  stationWagon: 'wagon',
  passengerVehicle: 'car',
};

export function VehicleChoice({
  onChosen,
}: {
  onChosen?: () => void;
}): ReactElement {
  const chosen = useStored('vehicle');
  return (
    <Stack role="radiogroup" aria-label="My vehicle">
      {VEHICLES.map(vehicle => {
        const { name, examples } = VEHICLE_LABELS[vehicle];
        const choose = (): void => {
          setStored('vehicle', vehicle);
          onChosen?.();
        };
        return (
          <Row
            key={vehicle}
            role="radio"
            selected={vehicle === chosen}
            onPress={choose}
          >
            <Titled
              icon={VEHICLE_ICONS[vehicle]}
              title={name}
              detail={examples}
            >
              {vehicle === chosen && <Icon name="check" tone="link" />}
            </Titled>
          </Row>
        );
      })}
    </Stack>
  );
}

export function VehicleChip({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { name } = VEHICLE_LABELS[vehicle];
  return (
    <DialogChip
      icon={VEHICLE_ICONS[vehicle]}
      label={name}
      spokenLabel={`My vehicle: ${name}`}
    >
      {close => (
        <Dialog title="What are you driving?" onClose={close}>
          <VehicleChoice onChosen={close} />
        </Dialog>
      )}
    </DialogChip>
  );
}
