// Joins each run to the one that its vehicle carries on as.
import type { StopIndex, TripIndex } from '../timetable/layout';
import { RUN } from '../timetable/liveTimes';
import { NONE } from '../collections/packed';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import {
  DISRUPTED,
  arrivalAt,
  callOf,
  departureAt,
  lastPosition,
  type RaptorData,
} from './raptorData';

/** A run's source as if no feed updated it; negative for an added trip. */
function plannedSource(data: RaptorData, run: number): number {
  const source = data.runSource[run];
  if (source >= 0) return source;
  const { feed, row } = data.liveRows[~source];
  const days = feed.runs[row + RUN.day] - data.firstDay;
  return feed.runs[row + RUN.trip] * data.dayCount + days;
}

function runsBySource(timetable: Timetable, data: RaptorData): Int32Array {
  const runs = new Int32Array(timetable.tripCount * data.dayCount).fill(NONE);
  data.routeKind.forEach((kind, route) => {
    if ((kind & DISRUPTED) !== 0) return;
    for (let r = data.routeRuns[route]; r < data.routeRuns[route + 1]; r++) {
      const source = plannedSource(data, r);
      if (source >= 0) runs[source] = r;
    }
  });
  return runs;
}

export function linkThroughRuns(
  timetable: Timetable,
  nodes: Nodes,
  data: RaptorData
): RaptorData {
  const { start, items } = timetable.data.tripSuccessors;
  if (items.length === 0) return data;
  const { dayCount, firstDay, runSource } = data;

  const stationAt = (run: number, position: number): StopIndex =>
    timetable.stationOf(
      nodes.keyOf(data.callNode[callOf(data, run, position)]).stop
    );
  /** A late or shortened run may no longer meet its continuation. */
  function meets(run: number, next: number): boolean {
    const last = lastPosition(data, run);
    const arePlanned = runSource[run] >= 0 && runSource[next] >= 0;
    return (
      arrivalAt(data, run, last) <= departureAt(data, next, 0) &&
      (arePlanned || stationAt(run, last) === stationAt(next, 0))
    );
  }

  const runs = runsBySource(timetable, data);
  const runNext = new Int32Array(runSource.length).fill(NONE);
  const runPrevious = runNext.slice();
  for (let trip = 0 as TripIndex; trip < timetable.tripCount; trip++) {
    if (start[trip] === start[trip + 1]) continue;
    for (let days = 0; days < dayCount; days++) {
      const run = runs[trip * dayCount + days];
      if (run === NONE) continue;
      const successor = timetable.successor(trip, firstDay + days);
      if (successor === undefined) continue;
      const next = runs[successor * dayCount + days];
      if (next === NONE || runPrevious[next] !== NONE) continue;
      if (!meets(run, next)) continue;
      runNext[run] = next;
      runPrevious[next] = run;
    }
  }
  return { ...data, runNext, runPrevious };
}
