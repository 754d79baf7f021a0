// Picks a date and time in Sydney, in a tap or two for the usual ones.
import {
  formatMinuteOfDay,
  formatRelativeDay,
  fromWallTime,
  toWallTime,
  weekdayOf,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { DateTimePicker } from './DateTimePicker';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChipChoice } from '../Chip';
import { Dialog } from '../Dialog';
import { Inline } from '../Stack';
import { SmallPrint } from '../Text';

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

const SATURDAY = 5;

/** Three days, and Monday too where they end on the weekend. */
function daysOffered(today: number): number[] {
  const days = [today, today + 1, today + 2];
  const weekday = weekdayOf(today + 2);
  return weekday >= SATURDAY ? [...days, today + 9 - weekday] : days;
}

export function TimeDialog({
  title,
  value,
  problemWith,
  onChange,
  onClose,
}: Props): ReactElement {
  const now = useNow();
  // Until a time is picked it stays now, however long the dialog is open.
  const [picked, setDraft] = useState(value);
  const draft = picked ?? now;
  const { day, minute } = toWallTime(draft);
  const today = toWallTime(now).day;
  const days = daysOffered(today).map(offered => ({
    value: offered,
    label: formatRelativeDay(offered, now),
  }));
  const pickUsual = (usual: number): void => {
    const hasPassed = day === today && usual < toWallTime(now).minute;
    setDraft(fromWallTime({ day: hasPassed ? day + 1 : day, minute: usual }));
  };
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
        onChange={chosen => setDraft(fromWallTime({ day: chosen, minute }))}
      />
      <ChipChoice
        label="Usual times"
        options={USUAL_TIMES}
        value={minute}
        onChange={pickUsual}
      />
      <SmallPrint>Or any date and time in Sydney</SmallPrint>
      <DateTimePicker
        mode="datetime"
        label="Date and time"
        value={draft}
        onChange={setDraft}
      />
      {problem ? <Banner tone="bad" text={problem} /> : null}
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
          onPress={() => choose(draft === now ? null : draft)}
        />
      </Inline>
    </Dialog>
  );
}
