// How far along a run is: its next stop, its delay there and what remains.
import {
  SECOND,
  type LineLabel,
  type StopCall,
  type TransitMode,
} from '@sydney-transit/shared';
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import {
  SKIPPED,
  expectedDeparture,
  type Run,
  type RunCall,
} from '../timetable/liveTimes';
import { describeCall, routeOfRun, runDayStart } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';

export function lineOfRun(
  timetable: Timetable,
  run: Run
): LineLabel & { mode: TransitMode } {
  const { lineId, name, colour, mode } = routeOfRun(timetable, run);
  return { lineId, routeName: name, colour, mode };
}

const isPublic = ({ flags }: RunCall): boolean =>
  (flags & (CAN_BOARD | CAN_ALIGHT)) !== 0;

const isMade = (call: RunCall): boolean =>
  isPublic(call) && (call.flags & SKIPPED) === 0;

/** Departures, as on the boards, but for the stop where the run ends. */
function eventAt({ calls }: Run, position: number): 'Arrival' | 'Departure' {
  return position === calls.length - 1 ? 'Arrival' : 'Departure';
}

/** The position of the next stop made; `calls.length` once the run is over. */
export function nextPosition(
  timetable: Timetable,
  run: Run,
  now: number
): number {
  const seconds = (now - runDayStart(timetable, run)) / SECOND;
  const next = run.calls.findIndex(
    call => isMade(call) && expectedDeparture(call) >= seconds
  );
  return next < 0 ? run.calls.length : next;
}

export function delayAt(run: Run, position: number): number | null {
  const call = run.calls[position];
  const event = eventAt(run, position);
  const estimate = call[`estimated${event}`];
  return estimate === null ? null : estimate - call[`planned${event}`];
}

/** Skipped stops between the last one made and the next are still ahead. */
export function remainingStops(
  timetable: Timetable,
  run: Run,
  now: number
): StopCall[] {
  const next = nextPosition(timetable, run, now);
  if (next === run.calls.length) return [];
  const lastMade = run.calls.slice(0, next).findLastIndex(isMade);
  return run.calls.flatMap((call, position) =>
    position > lastMade && isPublic(call)
      ? describeCall(timetable, run, position, eventAt(run, position))
      : []
  );
}
