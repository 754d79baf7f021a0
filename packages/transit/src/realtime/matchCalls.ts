// Pairs the stops of a trip update with the calls of the run that it describes.
import { CAN_ALIGHT, CAN_BOARD, type StopIndex } from '../timetable/layout';
import { SKIPPED, type RunCall } from '../timetable/liveTimes';
import { NONE } from '../collections/packed';
import type { StopTimeEvent, StopTimeUpdate } from './generated/gtfsRealtime';
import { leastBy, type FeedIndex } from './feedIndex';

const PUBLIC_CALL = CAN_BOARD | CAN_ALIGHT;
/** Feeds list the stops to come, so a visit already made is less likely. */
const PASSED_CALL_PENALTY = 4;

/** A run's calls in order, each with what the feed says of it, if anything. */
export interface MatchedCalls {
  calls: RunCall[];
  updates: (StopTimeUpdate | undefined)[];
}

export interface Matching {
  index: FeedIndex;
  planned: RunCall[];
  /** Seconds since the epoch at which the run's service day starts. */
  dayStart: number;
  /** When the feed was made, in seconds from `dayStart`. */
  now: number;
}

/** When the feed thinks that the event was planned, if it gives a time. */
function impliedPlannedTime(
  event: StopTimeEvent | undefined,
  dayStart: number
): number | null {
  return event?.time ? event.time - (event.delay | 0) - dayStart : null;
}

/** The call, at `from` or later, that is at this stop or else at its station. */
function positionOfStop(
  { index: { timetable }, planned, dayStart, now }: Matching,
  update: StopTimeUpdate,
  stop: StopIndex,
  from: number
): number {
  const station = timetable.stationOf(stop);
  const atStation: number[] = [];
  for (let position = from; position < planned.length; position++) {
    if (timetable.stationOf(planned[position].stop) === station) {
      atStation.push(position);
    }
  }
  if (atStation.length <= 1) return atStation[0] ?? NONE;

  // A loop calls twice: the time tells which, and failing that the platform.
  const event = update.departure ?? update.arrival;
  const plan = impliedPlannedTime(event, dayStart);
  const atStop = atStation.filter(position => planned[position].stop === stop);
  const choices = plan === null && atStop.length > 0 ? atStop : atStation;
  const near = plan ?? now - (event?.delay ?? 0);
  const distance = (position: number): number => {
    const ahead = planned[position].plannedDeparture - near;
    return Math.max(ahead, -ahead * (plan === null ? PASSED_CALL_PENALTY : 1));
  };
  return leastBy(choices, distance) ?? NONE;
}

/** An ordinary update: the calls stay as planned, but for their platforms. */
export function matchPlannedCalls(
  matching: Matching,
  stops: StopTimeUpdate[],
  sequenceAt: (position: number) => number
): MatchedCalls {
  const { index, planned } = matching;
  const updates = new Array<StopTimeUpdate | undefined>(planned.length);
  let from = 0;
  for (const update of stops) {
    const stop = index.stop(update.stopId);
    let position = from;
    const sequence = update.hasSequence ? update.sequence : NONE;
    while (position < planned.length && sequenceAt(position) < sequence) {
      position++;
    }
    const isInSequence =
      position < planned.length && sequenceAt(position) === sequence;
    if (stop === undefined) {
      if (!isInSequence) continue;
    } else if (!isInSequence || planned[position].stop !== stop) {
      position = positionOfStop(matching, update, stop, from);
      if (position === NONE) continue;
      // A station's own id names no platform.
      if (index.timetable.stationOf(stop) !== stop) {
        planned[position].stop = stop;
      }
    }
    updates[position] = update;
    from = position + 1;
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

/** A listed station that the trip was to pass while in service is now a stop. */
function flagsWhenListed(planned: RunCall[], position: number): number {
  const { flags } = planned[position];
  const isPassedInService =
    flags === 0 &&
    planned.slice(0, position).some(call => call.flags & CAN_BOARD) &&
    planned.slice(position + 1).some(call => call.flags & CAN_ALIGHT);
  return isPassedInService ? PUBLIC_CALL : flags;
}

/**
 * A replacement or an added trip: the feed's list is the whole run. Planned
 * calls that it leaves out stay as skipped, so that their boards say so.
 */
export function matchListedCalls(
  matching: Matching,
  stops: StopTimeUpdate[]
): MatchedCalls {
  const { index, planned, dayStart, now } = matching;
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
      const mayBeServed = isBehind || sawUnknownStop;
      add(mayBeServed ? call : { ...call, flags: call.flags | SKIPPED });
    }
    from = end + 1;
    sawUnknownStop = false;
  };

  for (const update of stops) {
    const stop = index.stop(update.stopId);
    if (stop === undefined) {
      sawUnknownStop = true;
      continue;
    }
    const position = positionOfStop(matching, update, stop, from);
    if (position === NONE) {
      const call = unplannedCall(update, stop, dayStart);
      if (call) add(call, update);
    } else {
      leaveOutUntil(position);
      const flags = flagsWhenListed(planned, position);
      add({ ...planned[position], stop, flags }, update);
    }
  }
  leaveOutUntil(planned.length);
  return matched;
}
