// When the driver arrives, how long they need, and what they drive.
import {
  VEHICLE_LABELS,
  formatDuration,
  type Vehicle,
} from '@sydney-transit/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip, ChipChoice, ChipLine } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { TimeDialog } from '../../../components/picker/TimeDialog';
import { formatPickedTime } from '../../../helpers/pickedTime';
import { useStored } from '../../../stores/stored';
import { changeZoneSearch } from '../../../stores/zoneSearch';
import { VEHICLE_ICONS, VehicleChoice } from '../parts/VehicleChoice';

const STAYS = [5, 10, 15, 20, 30, 45, 60].map(value => ({
  value,
  label: formatDuration(value),
}));

const arrivalProblem = (time: number, now: number): string | null =>
  time < now ? 'That time has passed. Pick a later one, or Now.' : null;

interface Props {
  vehicle: Vehicle;
  at: number;
  now: number;
  /** The list is of zones that allow the time needed. */
  hasStay: boolean;
  /** Further chips. */
  children: ReactNode;
}

export function ZoneOptions({
  vehicle,
  at,
  now,
  hasStay,
  children,
}: Props): ReactElement {
  const { minutes } = useStored('zoneSearch');
  const time = at === now ? null : at;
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
        {hasStay && (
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
        {children}
      </ChipLine>
      {asking === 'time' && (
        <TimeDialog
          title="When do you arrive?"
          value={time}
          problemWith={arrivalProblem}
          onChange={picked => changeZoneSearch({ time: picked })}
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
              changeZoneSearch({ minutes: chosen });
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
