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

  const append = (name: ColumnName, values: number[]): void => {
    network[name] = Int32Array.from([...network[name], ...values]);
  };
  const copyCalls = (name: ColumnName, map = (value: number) => value): void =>
    append(
      name,
      running.flatMap(({ firstCall, callCount }) =>
        Array.from(
          old[name].subarray(firstCall, firstCall + callCount),
          value => map(value)
        )
      )
    );
  const copyTrips = (name: ColumnName, map = (value: number) => value): void =>
    append(
      name,
      running.map(({ trip }) => map(old[name][trip]))
    );

  append(
    'patternRoute',
    running.map(({ pattern }) => route(old.patternRoute[pattern]))
  );
  append(
    'patternCallCount',
    running.map(({ callCount }) => callCount)
  );
  append(
    'patternTripCount',
    running.map(() => 1)
  );
  copyCalls('callStop', stop);
  copyCalls('callFlags');
  copyCalls('callSequence');
  copyCalls('callHeadsign', headsign);
  copyTrips('tripHeadsign', headsign);
  copyTrips('tripDirection');
  copyTrips('tripShape', shape);
  copyTrips('tripStart');

  const positions = new Map(
    running.map(({ trip }, i) => [trip, network.tripId.length + i])
  );
  const timings = [...network.timings];
  const [tripServices, tripTimings]: number[][] = [[], []];
  for (const { trip, callCount, days } of running) {
    const exceptions = new Map(days.map(day => [day, true]));
    tripServices.push(
      network.services.push({
        weekdays: 0,
        firstDay: 0,
        lastDay: 0,
        exceptions,
      }) - 1
    );
    tripTimings.push(timings.length);
    const at = old.tripTiming[trip];
    timings.push(...old.timings.subarray(at, at + callCount * 2));
    const successors = (old.successors.get(trip) ?? []).flatMap(
      next => positions.get(next) ?? []
    );
    network.successors.set(
      network.tripId.push(old.tripId[trip]) - 1,
      successors
    );
  }
  append('tripService', tripServices);
  append('tripTiming', tripTimings);
  network.timings = narrowed(Int32Array.from(timings));
}
