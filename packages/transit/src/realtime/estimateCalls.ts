// Turns what a feed says of some calls into estimates for all that it covers.
import { OF_NEXT_TRIP } from '../timetable/layout';
import { SKIPPED, type RunCall } from '../timetable/liveTimes';
import type { Matching } from './alignCalls';
import {
  StopTimeUpdateRelationship,
  type StopTimeEvent,
  type TripUpdate,
} from './generated/gtfsRealtime';
import type { MatchedCalls } from './matchCalls';

const { noData, skipped } = StopTimeUpdateRelationship;

/** A larger gap is a wrong clock or the wrong day, not a delay. */
const LONGEST_DELAY_SECONDS = 9 * 3600;

function plausible(delay: number | null): number | null {
  return delay !== null && Math.abs(delay) <= LONGEST_DELAY_SECONDS
    ? delay
    : null;
}

/** `| 0` restores the sign where a feed writes a negative in only five bytes. */
const statedDelay = (of: StopTimeEvent | TripUpdate): number | null =>
  of.hasDelay ? plausible(of.delay | 0) : null;

/** A time outranks a delay, which may be against another timetable than ours. */
function delayOf(
  event: StopTimeEvent | undefined,
  plannedEpochSeconds: number
): number | null {
  if (!event) return null;
  const byTime = event.time ? event.time - plannedEpochSeconds : null;
  return plausible(byTime) ?? statedDelay(event);
}

/**
 * Feeds drop the stops that a vehicle has passed. When it is early, their
 * planned times may still be ahead, and would offer a service that has gone.
 */
function propagateEarlinessBack(calls: RunCall[], now: number): void {
  const first = calls.findIndex(call => call.estimatedArrival !== null);
  if (first <= 0) return;
  const delay =
    (calls[first].estimatedArrival ?? 0) - calls[first].plannedArrival;
  if (delay >= 0) return;
  for (const call of calls.slice(0, first)) {
    if (call.plannedDeparture < now) continue;
    call.estimatedArrival = call.plannedArrival + delay;
    call.estimatedDeparture = call.plannedDeparture + delay;
  }
}

/** A propagated delay must not put a call after the next predicted one. */
function keepInOrder(calls: RunCall[]): void {
  let latest = Infinity;
  for (let position = calls.length - 1; position >= 0; position--) {
    const call = calls[position];
    if (call.estimatedArrival === null) continue;
    call.estimatedDeparture = Math.min(
      call.estimatedDeparture ?? latest,
      latest
    );
    latest = call.estimatedArrival = Math.min(call.estimatedArrival, latest);
  }
}

/** A delay carries on down the line until the next prediction or NO_DATA. */
export function estimateCalls(
  { calls, updates }: MatchedCalls,
  { dayStart, now }: Matching,
  tripUpdate: TripUpdate
): void {
  let delay = statedDelay(tripUpdate);
  let reached = -Infinity;
  for (let position = 0; position < calls.length; position++) {
    const call = calls[position];
    const update = updates[position];
    const isCutOff =
      call.flags & OF_NEXT_TRIP && calls[position - 1].flags & SKIPPED;
    if (update?.relationship === skipped || isCutOff) call.flags |= SKIPPED;
    if (call.flags & SKIPPED) continue;
    // NO_DATA comes with a delay of zero and a time, neither of them real.
    if (update?.relationship === noData) {
      delay = null;
      continue;
    }
    let arriving = delayOf(update?.arrival, dayStart + call.plannedArrival);
    const leaving = delayOf(
      update?.departure,
      dayStart + call.plannedDeparture
    );
    // A vehicle may reach its first stop long before it is due to leave, so its
    // arrival there can only hold it up, and only where no departure is given.
    if (position === 0 && arriving !== null)
      arriving = leaving ?? Math.max(arriving, 0);
    delay = leaving ?? arriving ?? delay;
    if (delay === null) continue;
    const arrival = Math.max(
      reached,
      call.plannedArrival + (arriving ?? delay)
    );
    call.estimatedArrival = arrival;
    call.estimatedDeparture = Math.max(arrival, call.plannedDeparture + delay);
    if ((leaving ?? arriving) !== null) reached = call.estimatedDeparture;
  }
  keepInOrder(calls);
  propagateEarlinessBack(calls, now);
}
