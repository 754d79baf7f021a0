// Checks a trip's calls and gives every one an arrival and a departure.
import { distanceMetres, type Point } from '@sydney-transit/shared';
import { NO_TIME } from './cells';
import type { StopTime } from './stopTimes';

export interface StopTimeFault {
  call: StopTime;
  cause: string;
}

const DAY_SECONDS = 24 * 3600;
/** Rounding to minutes can put a call slightly before the one it follows. */
const MAX_ROUNDING_SECONDS = 120;

/** The same time or later, or NO_TIME where the feed truly goes backwards. */
function following(time: number, previous: number): number {
  if (time >= previous) return time;
  if (previous - time <= MAX_ROUNDING_SECONDS) return previous;
  // Written as 00:05 where GTFS asks for 24:05.
  const nextDay = time + DAY_SECONDS;
  const fits = nextDay >= previous && nextDay - previous < DAY_SECONDS / 2;
  return fits ? nextDay : NO_TIME;
}

/** Spreads the untimed calls between the first and last by distance. */
function interpolate(calls: StopTime[], stops: readonly Point[]): void {
  const along = [0];
  for (let i = 1; i < calls.length; i++) {
    const metres = distanceMetres(
      stops[calls[i - 1].stop],
      stops[calls[i].stop]
    );
    along.push(along[i - 1] + Math.max(metres, 1));
  }
  const last = calls.length - 1;
  const start = calls[0].departure;
  const pace = (calls[last].arrival - start) / along[last];
  for (let i = 1; i < last; i++) {
    calls[i].arrival = calls[i].departure = start + Math.round(pace * along[i]);
  }
}

/** Changes the calls in place. Null when they are sound. */
export function completeTimes(
  calls: StopTime[],
  stops: readonly Point[]
): StopTimeFault | null {
  let lastTimed = 0;
  for (let i = 0; i < calls.length; i++) {
    const call = calls[i];
    if (i > 0 && call.sequence === calls[i - 1].sequence)
      return { call, cause: `has a duplicate stop_sequence ${call.sequence}` };
    if (call.arrival === NO_TIME) call.arrival = call.departure;
    if (call.departure === NO_TIME) call.departure = call.arrival;
    if (call.arrival === NO_TIME) {
      if (i > 0 && i < calls.length - 1) continue;
      const end = i === 0 ? 'first' : 'last';
      return { call, cause: `is missing the time at its ${end} stop` };
    }
    if (i > 0)
      call.arrival = following(call.arrival, calls[lastTimed].departure);
    call.departure = following(call.departure, call.arrival);
    if (call.arrival === NO_TIME || call.departure === NO_TIME)
      return { call, cause: 'goes back in time' };
    if (i > lastTimed + 1) interpolate(calls.slice(lastTimed, i + 1), stops);
    lastTimed = i;
  }
  return null;
}
