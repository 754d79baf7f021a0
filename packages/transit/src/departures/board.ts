// A departure board as the API gives it.
import {
  isSameSign,
  type Departure,
  type SignedRoute,
  type TransitMode,
} from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import type { TransitSnapshot } from '../realtime/snapshot';
import type { Route, StopIndex } from '../timetable/layout';
import { isPublic, isServed } from '../timetable/liveTimes';
import {
  describeCall,
  headsignOfRun,
  lineOfRun,
  plannedHeadsign,
  plannedPosition,
  publicTripId,
} from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import { isReworded } from './rewording';
import { nextCalls, type RunCallAt } from './nextCalls';

export interface BoardFilter extends Partial<SignedRoute> {
  mode?: TransitMode;
}

function hasChangedPlatform(
  timetable: Timetable,
  { run, position }: RunCallAt
): boolean {
  const planned = plannedPosition(timetable, run, position);
  return (
    planned !== NONE &&
    typeof run.trip === 'number' &&
    timetable.callStop(timetable.tripPattern(run.trip), planned) !==
      run.calls[position].stop
  );
}

function describeRow(timetable: Timetable, row: RunCallAt): Departure {
  const { run, position } = row;
  const call = describeCall(timetable, run, position, 'Departure');
  const isCutShort =
    run.calls.findLastIndex(isServed) <= position &&
    run.calls.findLastIndex(isPublic) > position;
  const cancelled = call.cancelled || isCutShort;
  const headsign = headsignOfRun(timetable, run, position);
  const planned = plannedHeadsign(timetable, run, position);
  return {
    stopId: call.stopId,
    tripId: publicTripId(timetable, run),
    ...lineOfRun(timetable, run),
    headsign,
    ...(planned !== headsign && { plannedHeadsign: planned }),
    plannedTime: call.plannedTime,
    estimatedTime: cancelled ? null : call.estimatedTime,
    platform: call.platform,
    ...(hasChangedPlatform(timetable, row) && { platformChanged: true }),
    cancelled,
    realtime: cancelled || call.estimatedTime !== null,
  };
}

/** A headsign that has only been reworded gives the route's new one. */
export function departureBoard(
  snapshot: TransitSnapshot,
  stop: StopIndex,
  { routeName, headsign, mode }: BoardFilter
): Departure[] {
  const { timetable } = snapshot;
  const route = (candidate: Route): boolean =>
    (!mode || candidate.mode === mode) &&
    (!routeName || isSameSign(candidate.name, routeName));
  let calls = nextCalls(snapshot, stop, {
    route,
    headsign: headsign ? shown => isSameSign(shown, headsign) : undefined,
  });
  if (
    calls.length === 0 &&
    routeName &&
    headsign &&
    isReworded(timetable, stop, { routeName, headsign })
  )
    calls = nextCalls(snapshot, stop, { route });
  return calls.map(call => describeRow(timetable, call));
}
