// Picks a date and time in Sydney, in a tap or two for the usual ones.
import {
  formatMinuteOfDay,
  formatRelativeDay,
  fromWallTime,
  toWallTime,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { DateTimePicker } from './DateTimePicker';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChipChoice } from '../Chip';
import { Dialog } from '../Dialog';
import { Inline } from '../Stack';
import { Text } from '../Text';

interface Props {
  title: string;
  /** Null is now. */
  value: number | null;
  /** Says why a time cannot be used. */
  problemWith?: (time: number, now: number) => string | null;
  onChange: (time: number | null) => void;
  onClose: () => void;
}

const USUAL_TIMES = [7, 9, 12, 17].map(hour => ({
  value: hour * 60,
  label: formatMinuteOfDay(hour * 60),
}));

export function TimeDialog({
  title,
  value,
  problemWith,
  onChange,
  onClose,
}: Props): ReactElement {
  const now = useNow();
  const [draft, setDraft] = useState(value ?? now);
  const { day, minute } = toWallTime(draft);
  const today = toWallTime(now).day;
  const days = [0, 1, 2].map(ahead => ({
    value: today + ahead,
    label: formatRelativeDay(today + ahead, now),
  }));
  const problem = problemWith?.(draft, now);
  const choose = (time: number | null): void => {
    onChange(time);
    onClose();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <ChipChoice
        label="Day"
        options={days}
        value={day}
        onChange={picked => setDraft(fromWallTime({ day: picked, minute }))}
      />
      <ChipChoice
        label="Usual times"
        options={USUAL_TIMES}
        value={minute}
        onChange={picked => setDraft(fromWallTime({ day, minute: picked }))}
      />
      <Text variant="detail" tone="muted">
        Or any date and time in Sydney
      </Text>
      <DateTimePicker
        mode="datetime"
        label="Date and time"
        value={draft}
        onChange={setDraft}
      />
      {problem ? <Banner tone="bad" icon="warning" text={problem} /> : null}
      <Inline wrap>
        <Button
          grow
          kind="secondary"
          label="Now"
          onPress={() => choose(null)}
        />
        <Button
          grow
          label="Set time"
          disabled={!!problem}
          onPress={() => choose(draft)}
        />
      </Inline>
    </Dialog>
  );
}
