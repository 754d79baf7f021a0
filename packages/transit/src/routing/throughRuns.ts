// Joins each run of a sheet to the one that its vehicle carries on as.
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
  type Sheet,
} from './raptorData';

/** A run's source as if no feed spoke for it; negative for an added trip. */
function plannedSource(sheet: Sheet, run: number): number {
  const source = sheet.runSource[run];
  if (source >= 0) return source;
  const { feed, row } = sheet.liveRows[~source];
  const days = feed.runs[row + RUN.day] - sheet.firstDay;
  return feed.runs[row + RUN.trip] * sheet.dayCount + days;
}

function runsBySource(timetable: Timetable, sheet: Sheet): Int32Array {
  const runs = new Int32Array(timetable.tripCount * sheet.dayCount).fill(NONE);
  sheet.laneKind.forEach((kind, lane) => {
    if ((kind & DISRUPTED) !== 0) return;
    for (let r = sheet.laneRuns[lane]; r < sheet.laneRuns[lane + 1]; r++) {
      const source = plannedSource(sheet, r);
      if (source >= 0) runs[source] = r;
    }
  });
  return runs;
}

export function linkThroughRuns(
  timetable: Timetable,
  nodes: Nodes,
  sheet: Sheet
): Sheet {
  const { start, items } = timetable.data.tripSuccessors;
  if (items.length === 0) return sheet;
  const { dayCount, firstDay, runSource } = sheet;

  const stationAt = (run: number, position: number): StopIndex =>
    timetable.stationOf(
      nodes.keyOf(sheet.callNode[callOf(sheet, run, position)]).stop
    );
  /** A late or shortened run may no longer meet its continuation. */
  function meets(run: number, next: number): boolean {
    const last = lastPosition(sheet, run);
    const arePlanned = runSource[run] >= 0 && runSource[next] >= 0;
    return (
      arrivalAt(sheet, run, last) <= departureAt(sheet, next, 0) &&
      (arePlanned || stationAt(run, last) === stationAt(next, 0))
    );
  }

  const runs = runsBySource(timetable, sheet);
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
  return { ...sheet, runNext, runPrevious };
}
