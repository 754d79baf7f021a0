// Words for a time that the user has picked.
import {
  formatClock,
  formatRelativeDay,
  toWallTime,
} from '@sydney-transit/shared';

/** "Now", "Today 17:00", "Tomorrow 09:00" or "Fri 15 Jan 09:00". */
export function formatPickedTime(time: number | null, now: number): string {
  if (time === null) return 'Now';
  return `${formatRelativeDay(toWallTime(time).day, now)} ${formatClock(time)}`;
}

export const TIME_MODE_NAMES = {
  depart: 'Depart At',
  arrive: 'Arrive By',
} as const;
