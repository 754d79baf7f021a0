// Joins each run to the one that its vehicle carries on as.
import type { StopIndex, TripIndex } from '../timetable/layout';
import { RUN } from '../timetable/liveTimes';
import { NONE } from '../collections/packed';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import {
  CARRIES_ON,
  DISRUPTED,
  arrivalAt,
  callOf,
  departureAt,
  lastPosition,
  routeOf,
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

/** The runs of the trips that carry on, or are carried on from. */
function runsBySource(
  timetable: Timetable,
  data: RaptorData
): Map<number, number> {
  const { start, items } = timetable.data.tripSuccessors;
  const isSuccessor = new Uint8Array(timetable.tripCount);
  for (const trip of items) isSuccessor[trip] = 1;
  const runs = new Map<number, number>();
  data.routeKind.forEach((kind, route) => {
    if ((kind & DISRUPTED) !== 0) return;
    for (let r = data.routeRuns[route]; r < data.routeRuns[route + 1]; r++) {
      const source = plannedSource(data, r);
      if (source < 0) continue;
      const trip = (source / data.dayCount) | 0;
      if (isSuccessor[trip] || start[trip] < start[trip + 1])
        runs.set(source, r);
    }
  });
  return runs;
}

/** Fills `runNext` and `runPrevious`, and marks their routes CARRIES_ON. */
export function linkThroughRuns(
  timetable: Timetable,
  nodes: Nodes,
  data: RaptorData
): void {
  const { dayCount, firstDay, runSource, runNext, runPrevious } = data;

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
  runNext.fill(NONE);
  runPrevious.fill(NONE);
  runs.forEach((run, source) => {
    const days = source % dayCount;
    const trip = ((source - days) / dayCount) as TripIndex;
    const successor = timetable.successor(trip, firstDay + days);
    if (successor === undefined) return;
    const next = runs.get(successor * dayCount + days);
    if (next === undefined || runPrevious[next] !== NONE) return;
    if (!meets(run, next)) return;
    runNext[run] = next;
    runPrevious[next] = run;
    data.routeKind[routeOf(data, run)] |= CARRIES_ON;
    data.routeKind[routeOf(data, next)] |= CARRIES_ON;
  });
}
