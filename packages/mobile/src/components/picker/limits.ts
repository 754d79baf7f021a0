// Keeps a picked time on a whole minute and inside the picker's limits.
import { floorToMinute } from '@sydney-transit/shared';
import type { DateTimePickerProps } from './types';

export function withinLimits(
  instant: number,
  { minimum = -Infinity, maximum = Infinity }: DateTimePickerProps
): number {
  return floorToMinute(Math.min(Math.max(instant, minimum), maximum));
}
