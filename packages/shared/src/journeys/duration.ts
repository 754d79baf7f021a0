// How long a journey is said to take.
import { MINUTE, floorToMinute } from '../time/sydney';

/** Seconds are dropped first, so that it agrees with the two times shown. */
export function journeyMinutes(departure: number, arrival: number): number {
  return (floorToMinute(arrival) - floorToMinute(departure)) / MINUTE;
}
