// Builds a run's calls from the plan and the stops that a trip update lists.
import { NONE } from '../collections/packed';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  OF_NEXT_TRIP,
  type StopIndex,
} from '../timetable/layout';
import {
  isPublic,
  isServed,
  SKIPPED,
  type RunCall,
} from '../timetable/liveTimes';
import { alignCalls, impliedPlannedTime, type Matching } from './alignCalls';
import type { StopTimeUpdate } from './generated/gtfsRealtime';

const PUBLIC_CALL = CAN_BOARD | CAN_ALIGHT;

/** A run's calls in order, each with what the feed says of it, if anything. */
export interface MatchedCalls {
  calls: RunCall[];
  updates: (StopTimeUpdate | undefined)[];
}

/** An ordinary update: the calls stay as planned, but for their platforms. */
export function matchPlannedCalls(
  matching: Matching,
  stops: StopTimeUpdate[]
): MatchedCalls {
  const { index, planned } = matching;
  const updates = new Array<StopTimeUpdate | undefined>(planned.length);
  for (const { update, stop, position } of alignCalls(matching, stops)) {
    if (position === NONE) continue;
    updates[position] = update;
    // A station's own id names no platform.
    if (stop !== undefined && index.timetable.stationOf(stop) !== stop)
      planned[position].stop = stop;
  }
  return { calls: planned, updates };
}

function unplannedCall(
  { arrival, departure }: StopTimeUpdate,
  stop: StopIndex,
  dayStart: number
): RunCall | null {
  const arrives = impliedPlannedTime(arrival, dayStart);
  const departs = impliedPlannedTime(departure, dayStart) ?? arrives;
  if (departs === null) return null;
  return {
    stop,
    flags: PUBLIC_CALL,
    plannedArrival: Math.min(arrives ?? departs, departs),
    plannedDeparture: departs,
    estimatedArrival: null,
    estimatedDeparture: null,
  };
}

/**
 * The feed lists only where a train stops. So a listed call that was to be
 * passed, or to end the trip, takes passengers if they can ride to or from it.
 */
function openListedCalls(
  { calls, updates }: MatchedCalls,
  planned: RunCall[]
): void {
  const terminus = planned.findLast(isPublic)?.plannedDeparture ?? Infinity;
  const lastListed = updates.findLastIndex(Boolean);
  const firstBoarding = calls.findIndex(
    call => isServed(call) && call.flags & CAN_BOARD
  );
  let alightsLater = false;
  for (
    let at = calls.length - 1;
    at > firstBoarding && firstBoarding !== NONE;
    at--
  ) {
    const call = calls[at];
    const wasClosed = call.flags === 0 || call.plannedDeparture === terminus;
    const isSiding = at === lastListed && call.plannedDeparture > terminus;
    if (updates[at] && wasClosed && !isSiding)
      call.flags |= alightsLater ? PUBLIC_CALL : CAN_ALIGHT;
    alightsLater ||= isServed(call) && (call.flags & CAN_ALIGHT) !== 0;
  }
}

/**
 * A replacement or an added trip: the feed's list is the whole run. Planned
 * calls that it leaves out stay as skipped, so that their boards say so.
 */
export function matchListedCalls(
  matching: Matching,
  stops: StopTimeUpdate[]
): MatchedCalls {
  const { planned, dayStart, now } = matching;
  const matched: MatchedCalls = { calls: [], updates: [] };
  const add = (call: RunCall, update?: StopTimeUpdate): void => {
    matched.calls.push(call);
    matched.updates.push(update);
  };
  let from = 0;
  let sawUnknownStop = false;
  const leaveOutUntil = (end: number): void => {
    for (const call of planned.slice(from, end)) {
      const isBehind = from === 0 && call.plannedDeparture < now;
      // The feed lists that call under the next trip.
      const isJoined =
        call.flags & OF_NEXT_TRIP &&
        matched.calls.at(-1)?.plannedDeparture ===
          planned.at(-2)?.plannedDeparture;
      const mayBeServed = isBehind || sawUnknownStop || isJoined;
      add(mayBeServed ? call : { ...call, flags: call.flags | SKIPPED });
    }
    from = end + 1;
    sawUnknownStop = false;
  };

  for (const { update, stop, position } of alignCalls(matching, stops)) {
    if (position !== NONE) {
      leaveOutUntil(position);
      const call = planned[position];
      add({ ...call, stop: stop ?? call.stop }, update);
    } else if (stop === undefined) {
      sawUnknownStop = true;
    } else {
      const call = unplannedCall(update, stop, dayStart);
      if (call) add(call, update);
    }
  }
  leaveOutUntil(planned.length);
  openListedCalls(matched, planned);
  return matched;
}
