// How far along a run is: its next stop, its delay there and what remains.
import { SECOND, type StopCall } from '@sydney-transit/shared';
import {
  expectedDeparture,
  isPublic,
  isServed,
  type Run,
} from '../timetable/liveTimes';
import { describeCall, runDayStart } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';

/** Departures, as on the boards, but for the stop where the run ends. */
function eventAt({ calls }: Run, position: number): 'Arrival' | 'Departure' {
  return position >= calls.findLastIndex(isPublic) ? 'Arrival' : 'Departure';
}

/** A vehicle that has not reached a stop has not left it, whatever the clock says. */
const isAhead = (run: Run, position: number, seconds: number): boolean =>
  position >= (run.firstUnreached ?? Infinity) ||
  expectedDeparture(run.calls[position]) >= seconds;

const secondsOf = (timetable: Timetable, run: Run, now: number): number =>
  (now - runDayStart(timetable, run)) / SECOND;

export function hasLeft(
  timetable: Timetable,
  run: Run,
  position: number,
  now: number
): boolean {
  return !isAhead(run, position, secondsOf(timetable, run, now));
}

/** The position of the next stop served; null once the run is over. */
export function nextPosition(
  timetable: Timetable,
  run: Run,
  now: number
): number | null {
  const seconds = secondsOf(timetable, run, now);
  const next = run.calls.findIndex(
    (call, position) => isServed(call) && isAhead(run, position, seconds)
  );
  return next < 0 ? null : next;
}

const delayOf = (estimate: number | null, planned: number): number | null =>
  estimate === null ? null : estimate - planned;

export function delayAt(run: Run, position: number): number | null {
  const call = run.calls[position];
  return eventAt(run, position) === 'Arrival'
    ? delayOf(call.estimatedArrival, call.plannedArrival)
    : delayOf(call.estimatedDeparture, call.plannedDeparture);
}

/** Skipped stops between the last one served and the next are still ahead. */
export function remainingStops(
  timetable: Timetable,
  run: Run,
  now: number
): StopCall[] {
  const next = nextPosition(timetable, run, now);
  if (next === null) return [];
  const lastServed = run.calls.slice(0, next).findLastIndex(isServed);
  return run.calls.flatMap((call, position) =>
    position > lastServed && isPublic(call)
      ? describeCall(timetable, run, position, eventAt(run, position))
      : []
  );
}
