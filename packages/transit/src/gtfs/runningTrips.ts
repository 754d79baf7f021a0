// A bundle that starts today lacks yesterday's trips that run past midnight.
// They are copied into it from the timetable that it replaces.
import { HOUR, SECOND, toWallTime } from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import { MAX_DAYS_RUNNING, serviceDayStart } from '../timetable/serviceDays';
import { runsOn } from './calendar';
import { narrowed, type ColumnName, type CompiledNetwork } from './compile';

/** A trip this long past its planned end may still be out, running late. */
const LATE_RUNNING_MS = HOUR;

interface RunningTrip {
  trip: number;
  pattern: number;
  firstCall: number;
  callCount: number;
  days: number[];
}

/** The trips that set out on a service day before `firstDay`, and are not over. */
function findRunningTrips(
  network: CompiledNetwork,
  firstDay: number,
  now: number
): RunningTrip[] {
  const { services, timings, tripService, tripStart, tripTiming } = network;
  const today = toWallTime(now).day;
  const earlierDays = Array.from(
    { length: MAX_DAYS_RUNNING },
    (_, i) => today - 1 - i
  ).filter(day => day < firstDay);
  const found: RunningTrip[] = [];
  let trip = 0;
  let firstCall = 0;
  network.patternCallCount.forEach((callCount, pattern) => {
    for (let n = network.patternTripCount[pattern]; n > 0; n--, trip++) {
      const end =
        tripStart[trip] + timings[tripTiming[trip] + callCount * 2 - 1];
      const days = earlierDays.filter(
        day =>
          runsOn(services[tripService[trip]], day) &&
          serviceDayStart(network.timeZone, day) + end * SECOND >
            now - LATE_RUNNING_MS
      );
      if (days.length > 0)
        found.push({ trip, pattern, firstCall, callCount, days });
    }
    firstCall += callCount;
  });
  return found;
}

/** Maps positions in `from` to those in `to`, appending what `to` lacks. */
function copier<Item>(
  from: Item[],
  to: Item[],
  idOf: (item: Item) => string
): (position: number) => number {
  const positions = new Map(to.map((item, i) => [idOf(item), i]));
  return position => {
    if (position === NONE) return NONE;
    const id = idOf(from[position]);
    const copied = positions.get(id) ?? to.push(from[position]) - 1;
    positions.set(id, copied);
    return copied;
  };
}

/** Changes `network` in place. Each copied trip gets a pattern of its own. */
export function keepRunningTrips(
  network: CompiledNetwork,
  old: CompiledNetwork,
  now: number
): void {
  const running = findRunningTrips(old, network.firstDay, now);
  if (running.length === 0) return;
  const stop = copier(old.stops, network.stops, ({ id }) => id);
  const route = copier(
    old.routes,
    network.routes,
    ({ gtfsId, lineId }) => `${gtfsId} ${lineId}`
  );
  const headsign = copier(old.headsigns, network.headsigns, String);
  const shape = copier(old.shapes, network.shapes, String);

  const positions = new Map(
    running.map(({ trip }, i) => [trip, network.tripId.length + i])
  );
  const timings = [...network.timings];
  const rows: Partial<Record<ColumnName, number>>[] = [];
  for (const { trip, pattern, firstCall, callCount, days } of running) {
    const exceptions = new Map(days.map(day => [day, true]));
    const service = { weekdays: 0, firstDay: 0, lastDay: 0, exceptions };
    rows.push({
      patternRoute: route(old.patternRoute[pattern]),
      patternCallCount: callCount,
      patternTripCount: 1,
      tripService: network.services.push(service) - 1,
      tripHeadsign: headsign(old.tripHeadsign[trip]),
      tripDirection: old.tripDirection[trip],
      tripShape: shape(old.tripShape[trip]),
      tripStart: old.tripStart[trip],
      tripTiming: timings.length,
    });
    for (let call = firstCall; call < firstCall + callCount; call++)
      rows.push({
        callStop: stop(old.callStop[call]),
        callFlags: old.callFlags[call],
        callSequence: old.callSequence[call],
        callHeadsign: headsign(old.callHeadsign[call]),
      });
    const at = old.tripTiming[trip];
    timings.push(...old.timings.subarray(at, at + callCount * 2));
    const successors = (old.successors.get(trip) ?? []).flatMap(
      next => positions.get(next) ?? []
    );
    network.successors.set(network.tripId.length, successors);
    network.tripId.push(old.tripId[trip]);
  }
  for (const name of new Set(rows.flatMap(Object.keys) as ColumnName[])) {
    const added = rows.flatMap(row => row[name] ?? []);
    network[name] = Int32Array.from([...network[name], ...added]);
  }
  network.timings = narrowed(Int32Array.from(timings));
}
