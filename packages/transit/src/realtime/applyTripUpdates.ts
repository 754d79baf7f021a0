// Applies a feed of trip updates to the timetable, giving a snapshot of runs.
import { SECOND, toWallTime } from '@sydney-transit/shared';
import type { RouteIndex, StopIndex } from '../timetable/layout';
import {
  LiveFeedBuilder,
  SKIPPED,
  type LiveFeedData,
  type Run,
} from '../timetable/liveTimes';
import { plannedRun, runDayStart } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import type { Matching } from './alignCalls';
import { estimateCalls } from './estimateCalls';
import { startDayOf, type DatedTrip, type FeedIndex } from './feedIndex';
import { entitiesOf } from './feedMessage';
import {
  TripDescriptorRelationship,
  type TripDescriptor,
  type TripUpdate,
} from './generated/gtfsRealtime';
import { keepLastKnownDelays, type PreviousSnapshot } from './lastKnown';
import { matchListedCalls, matchPlannedCalls } from './matchCalls';
import { carriesPassengers } from './passengerTrains';

const { added, cancelled, deleted, duplicated, replacement } =
  TripDescriptorRelationship;

type NamedUpdate = TripUpdate & { trip: TripDescriptor };

const namesTrip = (update?: TripUpdate): update is NamedUpdate =>
  Boolean(update?.trip?.tripId);

function firstTimeOf({ stops }: TripUpdate): number | null {
  for (const { arrival, departure } of stops) {
    const time = departure?.time || arrival?.time;
    if (time) return time * SECOND;
  }
  return null;
}

function matchingFor(index: FeedIndex, run: Run, now: number): Matching {
  const { timetable } = index;
  const { trip, calls } = run;
  const dayStart = runDayStart(timetable, run) / SECOND;
  const sequences =
    typeof trip === 'number'
      ? calls.map((_, at) =>
          timetable.callSequence(timetable.tripPattern(trip), at)
        )
      : [];
  return {
    index,
    planned: calls,
    sequences,
    dayStart,
    now: now / SECOND - dayStart,
  };
}

function timetabledRun(
  index: FeedIndex,
  update: NamedUpdate,
  { trip, day }: DatedTrip,
  now: number
): Run {
  const { timetable } = index;
  const { relationship } = update.trip;
  const run = plannedRun(timetable, trip, day);
  if (relationship === cancelled) return { ...run, cancelled: true };
  if (relationship === deleted) {
    // With no public call, it is on no board and in no journey.
    const calls = run.calls.map(call => ({ ...call, flags: 0 }));
    return { ...run, cancelled: true, rerouted: true, calls };
  }
  const pattern = timetable.tripPattern(trip);
  const matching = matchingFor(index, run, now);
  const matched =
    relationship === replacement && update.stops.length > 0
      ? matchListedCalls(matching, update.stops)
      : matchPlannedCalls(matching, update.stops);
  estimateCalls(matched, matching, update);
  const { calls } = matched;
  const rerouted =
    calls.length !== timetable.callCount(pattern) ||
    calls.some(
      ({ stop, flags }, position) =>
        stop !== timetable.callStop(pattern, position) ||
        (flags & ~SKIPPED) !== timetable.callFlags(pattern, position)
    );
  return { ...run, rerouted, calls };
}

/** What the route's other trips to that stop show, or else the stop's name. */
function headsignTo(
  timetable: Timetable,
  route: RouteIndex,
  terminus: StopIndex
): string {
  const alike = timetable
    .patternsAt(terminus)
    .find(
      ({ pattern, position }) =>
        timetable.patternRoute(pattern) === route &&
        position === timetable.callCount(pattern) - 1
    );
  return alike
    ? timetable.headsign(timetable.patternTrips(alike.pattern).first, 0)
    : timetable.stopName(timetable.stationOf(terminus));
}

function addedRun(
  index: FeedIndex,
  update: NamedUpdate,
  now: number
): Run | null {
  const { tripId, routeId } = update.trip;
  const route = index.route(routeId);
  const start = firstTimeOf(update);
  if (route === undefined || start === null) return null;
  if (!carriesPassengers(index.feedName, tripId)) return null;

  const trip = { gtfsId: tripId, route, headsign: '' };
  const day = startDayOf(update.trip) ?? toWallTime(start).day;
  const run = { trip, day, cancelled: false, rerouted: true, calls: [] };
  const matching = matchingFor(index, run, now);
  const matched = matchListedCalls(matching, update.stops);
  const terminus = matched.calls.at(-1);
  if (!terminus) return null;
  estimateCalls(matched, matching, update);
  trip.headsign = headsignTo(index.timetable, route, terminus.stop);
  return { ...run, calls: matched.calls };
}

function differsFromPlan({ cancelled, rerouted, calls }: Run): boolean {
  return (
    cancelled ||
    rerouted ||
    calls.some(call => call.estimatedArrival !== null || call.flags & SKIPPED)
  );
}

/** `now` is when the feed was made. Trips that cannot be placed are left out. */
export function applyTripUpdates(
  index: FeedIndex,
  bytes: Uint8Array,
  now: number,
  previous?: PreviousSnapshot
): LiveFeedData {
  const builder = new LiveFeedBuilder();
  const addedIds = new Set<string>();
  for (const { tripUpdate: update } of entitiesOf(bytes)) {
    if (!namesTrip(update)) continue;
    const { relationship, tripId } = update.trip;
    // Its times are those of a copy, though it bears the original's id.
    if (relationship === duplicated) continue;
    const isExtra =
      relationship === added || relationship === TripDescriptorRelationship.new;
    const dated = index.run(update.trip, firstTimeOf(update) ?? now);
    // A second bus on a trip is listed as added, under the first one's id.
    if (isExtra && (dated ? builder.has(dated) : addedIds.has(tripId)))
      continue;
    const run = dated
      ? timetabledRun(index, update, dated, now)
      : isExtra && addedRun(index, update, now);
    if (!run || !differsFromPlan(run)) continue;
    builder.add(run);
    if (!dated) addedIds.add(tripId);
  }
  if (previous) keepLastKnownDelays(builder, previous, now);
  return builder.finish();
}
