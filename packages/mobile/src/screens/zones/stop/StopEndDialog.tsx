// Sets when a stop must end, for a driver who has read the sign.
import {
  MINUTE,
  formatClockFrom,
  formatDuration,
  stopEndAtClock,
  stopEndProblem,
  toWallTime,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { DateTimePicker } from '../../../components/picker/DateTimePicker';

interface Props {
  advice: string;
  confirmLabel: string;
  value: number;
  onConfirm: (endsAt: number) => void;
  onClose: () => void;
}

const STEP = 5 * MINUTE;

export function StopEndDialog({
  advice,
  confirmLabel,
  value,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const now = useNow();
  const [endsAt, setEndsAt] = useState(value);
  const problem = stopEndProblem(endsAt, now);
  const confirm = (): void => {
    onClose();
    onConfirm(endsAt);
  };
  return (
    <Dialog title="When must you leave?" onClose={onClose}>
      <Text>{advice}</Text>
      <Inline wrap>
        <Chip
          icon="minus"
          label="5 min"
          spokenLabel="5 minutes earlier"
          onPress={() => setEndsAt(endsAt - STEP)}
        />
        <DateTimePicker
          mode="time"
          label="Leave by"
          value={endsAt}
          onChange={picked =>
            setEndsAt(stopEndAtClock(toWallTime(picked).minute, now))
          }
        />
        <Chip
          icon="plus"
          label="5 min"
          spokenLabel="5 minutes later"
          onPress={() => setEndsAt(endsAt + STEP)}
        />
      </Inline>
      <Text
        variant="strong"
        tone={problem ? 'bad' : undefined}
        accessibilityLiveRegion="polite"
      >
        {problem ??
          `Leave by ${formatClockFrom(endsAt, now)}, in ${formatDuration((endsAt - now) / MINUTE)}`}
      </Text>
      <Button
        label={confirmLabel}
        disabled={problem !== null}
        onPress={confirm}
      />
    </Dialog>
  );
}
