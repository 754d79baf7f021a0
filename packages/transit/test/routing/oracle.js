// A slow connection scan that shares no search code with the planner. It takes
// plain runs, changes and walks, with times in seconds.
import * as layout from '../../src/timetable/layout';

const { CAN_ALIGHT, CAN_BOARD } = layout;
const MAX_RIDES = 8;

/**
 * A run is `{ calls: [{ stop, flags, arrival, departure }], next }`, where
 * `next` is the run that it carries on as.
 */
export function connectionsOf(runs) {
  return runs
    .flatMap(run =>
      run.calls.slice(1).map((to, i) => ({ run, from: run.calls[i], to }))
    )
    .sort((a, b) => a.from.departure - b.from.departure);
}

/**
 * The earliest arrival with at most 1, 2, 3... rides. `changesFrom(stop)`,
 * `origin` and `target` all give `[stop, seconds]` pairs.
 */
export function earliestArrivals(network, origin, target, time) {
  const never = () => new Float64Array(network.stopCount).fill(Infinity);
  const ready = never();
  for (const [stop, walk] of origin) ready[stop] = time + walk;
  const arrivals = [];
  for (let rides = 1; rides <= MAX_RIDES; rides++) {
    const aboard = new Set();
    const alighted = never();
    for (const { run, from, to } of network.connections) {
      if (from.flags & CAN_BOARD && ready[from.stop] <= from.departure) {
        aboard.add(run);
      }
      if (!aboard.has(run)) continue;
      if (run.next) aboard.add(run.next);
      if (to.flags & CAN_ALIGHT) {
        alighted[to.stop] = Math.min(alighted[to.stop], to.arrival);
      }
    }
    for (const [stop, arrival] of alighted.entries()) {
      for (const [next, seconds] of network.changesFrom(stop)) {
        ready[next] = Math.min(ready[next], arrival + seconds);
      }
    }
    const ends = target.map(([stop, walk]) => alighted[stop] + walk);
    arrivals.push(Math.min(...ends));
  }
  return arrivals;
}

/** Every `{ departure, arrival, rides }` that no other beats on all three. */
export function unbeatenJourneys(network, origin, target) {
  const walks = new Map(origin);
  const departures = network.connections
    .filter(({ from }) => walks.has(from.stop))
    .map(({ from }) => from.departure - walks.get(from.stop));
  const found = [];
  for (const departure of new Set(departures.sort((a, b) => b - a))) {
    earliestArrivals(network, origin, target, departure).forEach(
      (arrival, i) => {
        const isBeaten = found.some(
          other => other.arrival <= arrival && other.rides <= i + 1
        );
        if (arrival === Infinity || isBeaten) return;
        found.push({ departure, arrival, rides: i + 1 });
      }
    );
  }
  return found;
}
