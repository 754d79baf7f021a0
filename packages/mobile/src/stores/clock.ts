// The time by the server's clock, so that a phone set wrongly still reads true.
import { SECOND } from '@sydney-transit/shared';
import { getStored, setStored } from './stored';

export function now(): number {
  return Date.now() + getStored('clockOffset');
}

export function toDeviceTime(instant: number): number {
  return instant - getStored('clockOffset');
}

/**
 * A `Date` header is cut to the second and stamped somewhere within the call,
 * so it only bounds the offset. The offset moves as little as that requires.
 */
export function correctClock(dateHeader: string, sentAt: number): void {
  const stamped = Date.parse(dateHeader);
  if (Number.isNaN(stamped)) return;
  const least = stamped - Date.now();
  const most = stamped + SECOND - sentAt;
  setStored(
    'clockOffset',
    Math.min(most, Math.max(least, getStored('clockOffset')))
  );
}
