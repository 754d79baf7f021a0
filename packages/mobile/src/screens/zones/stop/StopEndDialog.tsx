// Sets when a stop must end, for a driver who has read the sign.
import {
  MINUTE,
  formatClockFrom,
  formatDuration,
  stopEndAtClock,
  stopEndProblem,
  stopStanding,
  toWallTime,
  type ZoneStop,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { DateTimePicker } from '../../../components/picker/DateTimePicker';
import { useStored } from '../../../stores/stored';
import { TapGuard } from '../parts/TapGuard';

interface Props {
  stop: ZoneStop;
  advice: string;
  confirmLabel: string;
  onConfirm: (endsAt: number) => void;
  onClose: () => void;
}

const STEP = 5 * MINUTE;

export function StopEndDialog({
  stop,
  advice,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const now = useNow();
  const [endsAt, setEndsAt] = useState(stop.endsAt);
  const problem = stopEndProblem(endsAt, now);
  const lead = useStored('warningLeadMin');
  const { caution } = stopStanding({ ...stop, endsAt }, now, lead);
  const isSaidByAdvice = !caution?.isBan && stop.terms?.leaveBy === null;
  const confirm = (): void => {
    onClose();
    onConfirm(endsAt);
  };
  return (
    <Dialog title="When must you leave?" onClose={onClose}>
      {caution && !problem && !isSaidByAdvice && (
        <Banner
          tone={caution.isBan ? 'bad' : 'caution'}
          icon={caution.isBan ? 'ban' : 'warning'}
          text={caution.text}
        />
      )}
      <Text>{advice}</Text>
      <Inline wrap>
        <DateTimePicker
          mode="time"
          label="Leave by"
          value={endsAt}
          onChange={picked =>
            setEndsAt(stopEndAtClock(toWallTime(picked).minute, now))
          }
        />
        <Inline>
          <Chip
            icon="minus"
            label="5 min"
            spokenLabel="5 minutes earlier"
            onPress={() => setEndsAt(endsAt - STEP)}
          />
          <Chip
            icon="plus"
            label="5 min"
            spokenLabel="5 minutes later"
            onPress={() => setEndsAt(endsAt + STEP)}
          />
        </Inline>
      </Inline>
      <Text
        variant="strong"
        tone={problem ? 'bad' : undefined}
        accessibilityLiveRegion="polite"
      >
        {problem ??
          `Leave by ${formatClockFrom(endsAt, now)}, in ${formatDuration((endsAt - now) / MINUTE)}`}
      </Text>
      <TapGuard>
        <Button
          label={confirmLabel}
          disabled={problem !== null}
          onPress={confirm}
        />
      </TapGuard>
    </Dialog>
  );
}
