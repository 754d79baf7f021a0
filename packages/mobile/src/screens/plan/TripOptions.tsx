// When to travel, and by which modes.
import {
  firstArriveBy,
  planTimeProblem,
  type TimeMode,
  type TransitMode,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { ChipFilter, ChipLine } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row, Titled } from '../../components/Row';
import { Segments } from '../../components/Segments';
import { TimeDialog } from '../../components/picker/TimeDialog';
import { MODE_OPTIONS } from '../../helpers/modes';
import { TIME_MODE_NAMES, formatPickedTime } from '../../helpers/pickedTime';
import { useTripForm } from '../../stores/tripForm';

const TIME_MODE_OPTIONS = (['depart', 'arrive'] as const).map(value => ({
  value,
  label: TIME_MODE_NAMES[value],
}));

export function TripOptions({
  now,
  modes,
}: {
  now: number;
  modes: TransitMode[];
}): ReactElement {
  const { timeMode, time } = useTripForm();
  const [isPicking, setIsPicking] = useState(false);
  const [suggested, setSuggested] = useState<number | null>(null);

  const changeMode = (mode: TimeMode): void => {
    if (time !== null && time !== suggested)
      return useTripForm.setState({ timeMode: mode });
    const start = mode === 'arrive' ? firstArriveBy(now) : null;
    setSuggested(start);
    useTripForm.setState({ timeMode: mode, time: start });
  };
  const when = formatPickedTime(time, now);
  return (
    <>
      <Segments
        label="Depart at or arrive by"
        options={TIME_MODE_OPTIONS}
        value={timeMode}
        onChange={changeMode}
      />
      <Row
        spokenLabel={`Time: ${when}`}
        selected={time !== null}
        onPress={() => setIsPicking(true)}
      >
        <Titled icon="clock" title={when}>
          <Icon name="down" size={18} />
        </Titled>
      </Row>
      <ChipLine>
        <ChipFilter
          oneLine
          label="Modes"
          options={MODE_OPTIONS}
          values={modes}
          onChange={chosen => useTripForm.setState({ modes: chosen })}
        />
      </ChipLine>
      {isPicking && (
        <TimeDialog
          title={TIME_MODE_NAMES[timeMode]}
          value={time}
          problemWith={planTimeProblem}
          onChange={picked =>
            useTripForm.setState(
              picked === null
                ? { time: null, timeMode: 'depart' }
                : { time: picked }
            )
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
