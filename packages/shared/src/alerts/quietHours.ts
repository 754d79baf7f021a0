// Quiet hours, on Sydney's clock. They may run past midnight.
import type { Preferences } from '../model/personal';
import { formatClock } from '../time/format';

export type QuietHours = Pick<Preferences, 'quietStart' | 'quietEnd'>;

export const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

/** The start is quiet and the end is not, so equal times silence nothing. */
export function isQuietTime(
  { quietStart, quietEnd }: QuietHours,
  now: number
): boolean {
  if (!quietStart || !quietEnd) return false;
  // `HH:mm` sorts as text in the order of the day.
  const clock = formatClock(now);
  return quietStart <= quietEnd
    ? clock >= quietStart && clock < quietEnd
    : clock >= quietStart || clock < quietEnd;
}
