// How full a car park is, and the labels that say so.
import type { CarPark } from '../model/drive';
import { MINUTE } from '../time/sydney';

const PARKING_LIVE_FOR_MS = 15 * MINUTE;
const NEARLY_FULL_UNDER = 0.05;

export type CarParkLabel = 'Full' | 'Nearly full' | 'Not live';

export interface CarParkStatus {
  /** From 0 to 1; null when there is no count. */
  occupancy: number | null;
  isFull: boolean;
  /** An old count keeps its "Full" or "Nearly full", beside "Not live". */
  labels: CarParkLabel[];
}

export function carParkStatus(
  { totalSpots, freeSpots, updatedAt }: CarPark,
  now: number
): CarParkStatus {
  if (freeSpots === null || !totalSpots) {
    return { occupancy: null, isFull: false, labels: ['Not live'] };
  }
  const isFull = freeSpots === 0;
  const labels: CarParkLabel[] = [];
  if (isFull) labels.push('Full');
  else if (freeSpots / totalSpots < NEARLY_FULL_UNDER)
    labels.push('Nearly full');
  if (now - Date.parse(updatedAt) > PARKING_LIVE_FOR_MS)
    labels.push('Not live');
  return { occupancy: (totalSpots - freeSpots) / totalSpots, isFull, labels };
}
