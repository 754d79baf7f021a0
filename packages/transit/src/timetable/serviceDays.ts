// When a GTFS service day begins: noon minus 12 hours in the agency's zone.
import { DAY, HOUR } from '@sydney-transit/shared';

/** An overnight train still calls two days after its service day. */
export const MAX_DAYS_RUNNING = 2;

const MAX_REMEMBERED = 4096;
const startsByZone = new Map<string, Map<number, number>>();

/** How far ahead of UTC the zone's clocks are at an instant. */
function offsetAt(timeZone: string, instant: number): number {
  const wall = new Date(instant).toLocaleString('sv-SE', { timeZone });
  return Date.parse(`${wall.replace(' ', 'T')}Z`) - instant;
}

export function serviceDayStart(timeZone: string, day: number): number {
  let starts = startsByZone.get(timeZone);
  if (!starts) startsByZone.set(timeZone, (starts = new Map<number, number>()));
  let start = starts.get(day);
  if (start === undefined) {
    const wallNoon = day * DAY + 12 * HOUR;
    const nearNoon = wallNoon - offsetAt(timeZone, wallNoon);
    start = wallNoon - offsetAt(timeZone, nearNoon) - 12 * HOUR;
    if (starts.size >= MAX_REMEMBERED) starts.clear();
    starts.set(day, start);
  }
  return start;
}
