// When the driver arrives, how long they need, and what they drive.
import {
  VEHICLE_LABELS,
  formatDuration,
  type Vehicle,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Chip, ChipChoice, ChipLine } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { TimeDialog } from '../../../components/picker/TimeDialog';
import { formatPickedTime } from '../../../helpers/pickedTime';
import { setArrivalTime, useZoneSearchForm } from '../../../stores/zoneSearch';
import { VEHICLE_ICONS, VehicleChoice } from '../parts/VehicleChoice';

const STAYS = [5, 10, 15, 20, 30, 45, 60].map(value => ({
  value,
  label: formatDuration(value),
}));

export function ZoneOptions({
  vehicle,
  now,
}: {
  vehicle: Vehicle;
  now: number;
}): ReactElement {
  const { time, minutes, destination } = useZoneSearchForm();
  const [asking, setAsking] = useState<'time' | 'stay' | 'vehicle' | null>(
    null
  );
  const close = (): void => setAsking(null);
  const when = formatPickedTime(time, now);
  const stay = formatDuration(minutes);
  const { name } = VEHICLE_LABELS[vehicle];
  return (
    <>
      <ChipLine>
        <Chip
          icon="clock"
          label={when}
          spokenLabel={`Arriving: ${when}`}
          selected={time !== null}
          onPress={() => setAsking('time')}
        />
        {destination && (
          <Chip
            icon="timer"
            label={stay}
            spokenLabel={`Time needed: ${stay}`}
            onPress={() => setAsking('stay')}
          />
        )}
        <Chip
          icon={VEHICLE_ICONS[vehicle]}
          label={name}
          spokenLabel={`My vehicle: ${name}`}
          onPress={() => setAsking('vehicle')}
        />
      </ChipLine>
      {asking === 'time' && (
        <TimeDialog
          title="When do you arrive?"
          value={time}
          onChange={picked => setArrivalTime(picked, now)}
          onClose={close}
        />
      )}
      {asking === 'stay' && (
        <Dialog title="How long do you need?" onClose={close}>
          <ChipChoice
            label="Time needed"
            options={STAYS}
            value={minutes}
            onChange={chosen => {
              useZoneSearchForm.setState({ minutes: chosen });
              close();
            }}
          />
        </Dialog>
      )}
      {asking === 'vehicle' && (
        <Dialog title="What are you driving?" onClose={close}>
          <VehicleChoice onChosen={close} />
        </Dialog>
      )}
    </>
  );
}
