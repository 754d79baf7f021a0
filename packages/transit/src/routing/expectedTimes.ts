// The times at which the search expects a live run to make its calls.
import type { RunCall } from '../timetable/liveTimes';
import type { IntList } from '../collections/pools';

/**
 * Appends an arrival and a departure for each call: the estimate, or else the
 * plan, moved only as far as keeps the vehicle from going back in time.
 */
export function appendExpectedTimes(calls: RunCall[], times: IntList): void {
  const first = times.length;
  let latestEstimate = -Infinity;
  for (const call of calls) {
    const { estimatedArrival: arrival, estimatedDeparture: departure } = call;
    latestEstimate = Math.max(latestEstimate, arrival ?? -Infinity);
    times.push(Math.max(latestEstimate, arrival ?? call.plannedArrival));
    latestEstimate = Math.max(latestEstimate, departure ?? -Infinity);
    times.push(Math.max(latestEstimate, departure ?? call.plannedDeparture));
  }
  const { values } = times;
  for (let slot = times.length - 2; slot >= first; slot--) {
    values[slot] = Math.min(values[slot], values[slot + 1]);
  }
}
