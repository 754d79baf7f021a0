// The sheet's chips: a run, when the driver arrives, how long they need, and what they drive.
import {
  formatDuration,
  type PlaceRef,
  type Vehicle,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { ChipChoice, ChipLine } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { DialogChip } from '../../../components/DialogChip';
import { TimeDialog } from '../../../components/picker/TimeDialog';
import { formatPickedTime } from '../../../helpers/pickedTime';
import { useStored } from '../../../stores/stored';
import { changeZoneSearch } from '../../../stores/zoneSearch';
import { NoteChip } from '../parts/Notes';
import { VehicleChip } from '../parts/VehicleChoice';
import { RunChip } from '../run/RunChip';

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
  door: PlaceRef | null;
}

export function ZoneOptions({
  vehicle,
  at,
  now,
  hasStay,
  door,
}: Props): ReactElement {
  const { minutes } = useStored('zoneSearch');
  const time = at === now ? null : at;
  const when = formatPickedTime(time, now);
  const stay = formatDuration(minutes);
  return (
    <ChipLine>
      {/* First, or a door's chips would push it off a small screen. */}
      <RunChip />
      <DialogChip
        icon="clock"
        label={when}
        spokenLabel={`Arriving: ${when}`}
        selected={time !== null}
      >
        {close => (
          <TimeDialog
            title="When do you arrive?"
            value={time}
            problemWith={arrivalProblem}
            onChange={picked => changeZoneSearch({ time: picked })}
            onClose={close}
          />
        )}
      </DialogChip>
      {hasStay && (
        <DialogChip
          icon="timer"
          label={stay}
          spokenLabel={`Time needed: ${stay}`}
        >
          {close => (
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
        </DialogChip>
      )}
      <VehicleChip vehicle={vehicle} />
      {door && <NoteChip subject={door} />}
    </ChipLine>
  );
}
