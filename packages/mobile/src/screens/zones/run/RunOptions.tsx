// When the run starts, what is driven, and the time that a docket usually takes.
import { RUN_TIMING, type Run, type Vehicle } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { ChipChoice } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { DialogChip } from '../../../components/DialogChip';
import { TimeDialog } from '../../../components/picker/TimeDialog';
import { Text } from '../../../components/Text';
import { formatPickedTime } from '../../../helpers/pickedTime';
import { setRunFields, usePlanned } from '../../../stores/run';
import { setStored } from '../../../stores/stored';
import { VehicleChip } from '../parts/VehicleChoice';

const DOOR_TIMES = [2, 3, 5, 8, 10, 15].map(value => ({
  value,
  label: `${value} min`,
}));

interface Props {
  run: Run;
  vehicle: Vehicle;
  now: number;
}

/** Chips, for a `ChipLine`. */
export function RunOptions({ run, vehicle, now }: Props): ReactElement {
  const { chosenStart, doorMin = RUN_TIMING.doorMin } = run;
  const start = chosenStart !== null && chosenStart > now ? chosenStart : null;
  const chooseStart = (time: number | null): void => {
    // An order made for one time of day is no guide to another.
    usePlanned.setState({ planned: null });
    setRunFields({ chosenStart: time, order: [] });
  };
  const chooseDoorMin = (minutes: number): void => {
    setStored('doorMin', minutes);
    setRunFields({ doorMin: minutes });
  };
  return (
    <>
      {!run.driving && (
        <DialogChip
          icon="clock"
          label={start === null ? 'Start now' : formatPickedTime(start, now)}
          spokenLabel={`Start: ${formatPickedTime(start, now)}`}
        >
          {close => (
            <TimeDialog
              title="When does the run start?"
              value={start}
              problemWith={time => (time < now ? 'That time has passed' : null)}
              onChange={chooseStart}
              onClose={close}
            />
          )}
        </DialogChip>
      )}
      <DialogChip icon="hourglass" label={`${doorMin} min a docket`}>
        {close => (
          <Dialog title="Time at the door" onClose={close}>
            <Text tone="muted">
              For each docket that does not give its own.
            </Text>
            <ChipChoice
              label="Time at the door"
              options={DOOR_TIMES}
              value={doorMin}
              onChange={minutes => {
                chooseDoorMin(minutes);
                close();
              }}
            />
          </Dialog>
        )}
      </DialogChip>
      <VehicleChip vehicle={vehicle} />
    </>
  );
}
