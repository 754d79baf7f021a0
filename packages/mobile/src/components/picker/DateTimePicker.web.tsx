// The browser's date and time field, read as Sydney's wall time.
import {
  DAY,
  MINUTE,
  fromWallTime,
  sydneyOffset,
  toIso,
  toWallTime,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { TOUCH_TARGET, radius, space, typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { withinLimits } from './limits';
import type { DateTimePickerProps } from './types';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minimum, maximum, onChange } = props;
  const { dark, colours } = useTheme();
  // A half-typed time may be empty or out of range; it stays until focus leaves.
  const [typed, setTyped] = useState<{ text: string; value: number } | null>(
    null
  );

  /** "2027-01-06T10:42", or "10:42". */
  function toText(instant: number | undefined): string | undefined {
    if (instant === undefined) return undefined;
    return toIso(instant + sydneyOffset(instant)).slice(
      mode === 'time' ? 11 : 0,
      16
    );
  }

  /** The field's number counts wall time as if it were UTC. */
  function pick({ value: text, valueAsNumber: wall }: HTMLInputElement): void {
    if (Number.isNaN(wall)) return setTyped({ text, value });
    const days = Math.floor(wall / DAY);
    const day = mode === 'time' ? toWallTime(value).day : days;
    const picked = withinLimits(
      fromWallTime({ day, minute: (wall - days * DAY) / MINUTE }),
      props
    );
    setTyped({ text, value: picked });
    onChange(picked);
  }

  return (
    <input
      type={mode === 'time' ? 'time' : 'datetime-local'}
      aria-label={label}
      value={typed?.value === value ? typed.text : toText(value)}
      min={toText(minimum)}
      max={
        toText(maximum) ?? (mode === 'time' ? undefined : '9999-12-31T23:59')
      }
      onChange={event => pick(event.target)}
      onBlur={() => setTyped(null)}
      style={{
        ...typeScale.body,
        boxSizing: 'border-box',
        minHeight: TOUCH_TARGET,
        minWidth: 0,
        maxWidth: '100%',
        padding: `0 ${space.snug}px`,
        border: 0,
        borderRadius: radius.row,
        background: colours.fill,
        color: colours.text,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
