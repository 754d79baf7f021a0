// What the results are for, with the time, the modes and the way back a tap away.
import {
  TRANSIT_MODES,
  planTimeProblem,
  type Page,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { DialogChip } from '../../components/DialogChip';
import { TimeDialog } from '../../components/picker/TimeDialog';
import { Titled } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { describeModes } from '../../helpers/modes';
import { TIME_MODE_NAMES, formatPickedTime } from '../../helpers/pickedTime';
import { nameOfEnd, type TripQuery } from '../../helpers/tripQuery';
import { useNow } from '../../hooks/useNow';

interface Props {
  query: TripQuery;
  page?: Page;
  onChange: (query: TripQuery) => void;
  onReturn?: () => void;
}

const PAGE_NAMES = { depart: 'From', arrive: 'Until' };

export function ResultsHeading({
  query,
  page,
  onChange,
  onReturn,
}: Props): ReactElement {
  const now = useNow();
  const { timeMode, time } = page ?? query;
  const modes = describeModes(query.modes);
  return (
    <>
      <Titled title={`${nameOfEnd(query.from)} to ${nameOfEnd(query.to)}`} />
      <Inline wrap>
        <DialogChip
          icon="clock"
          label={
            time === null
              ? 'Leaving now'
              : `${(page ? PAGE_NAMES : TIME_MODE_NAMES)[timeMode]} ${formatPickedTime(time, now)}`
          }
        >
          {close => (
            <TimeDialog
              title={TIME_MODE_NAMES[query.timeMode]}
              value={time}
              problemWith={planTimeProblem}
              onChange={picked =>
                onChange({
                  ...query,
                  time: picked,
                  timeMode: picked === null ? 'depart' : query.timeMode,
                })
              }
              onClose={close}
            />
          )}
        </DialogChip>
        {onReturn && (
          <Chip icon="swap" label="Return trip" onPress={onReturn} />
        )}
        {modes && (
          <Chip
            selected
            icon="close"
            label={modes}
            spokenLabel={`${modes}. Search every mode`}
            onPress={() => onChange({ ...query, modes: [...TRANSIT_MODES] })}
          />
        )}
      </Inline>
    </>
  );
}
