// What still holds from an earlier copy of a feed once the feed falls silent.
import { oncePer, SECOND } from '@sydney-transit/shared';
import {
  LiveFeedBuilder,
  readRun,
  RUN,
  SKIPPED,
  type LiveFeedData,
  type RunCall,
} from '../timetable/liveTimes';

/** Predictions drop out for a minute or two, in every copy of the bus feed. */
const DELAY_KEPT_SECONDS = 3 * 60;
const LATE_SECONDS = 60;

export interface PreviousSnapshot {
  snapshot: LiveFeedData;
  producedAt: number;
}

const isLate = (call: RunCall): boolean =>
  (call.estimatedDeparture ?? -Infinity) >=
  call.plannedDeparture + LATE_SECONDS;

const isSkipped = (call: RunCall): boolean => (call.flags & SKIPPED) !== 0;

/**
 * Adds the late runs that the new copy no longer predicts. At their planned
 * times they would vanish from stops that they have yet to reach.
 */
export function keepLastKnownDelays(
  builder: LiveFeedBuilder,
  { snapshot, producedAt }: PreviousSnapshot,
  now: number
): void {
  const { runs } = snapshot;
  for (let row = 0; row < runs.length; row += RUN.size) {
    const key = { trip: runs[row + RUN.trip], day: runs[row + RUN.day] };
    const age = runs[row + RUN.age] + Math.abs(now - producedAt) / SECOND;
    if (
      runs[row + RUN.rerouted] ||
      builder.has(key) ||
      age > DELAY_KEPT_SECONDS
    )
      continue;
    const run = readRun(snapshot, row);
    if (run.calls.some(isLate) && !run.calls.some(isSkipped))
      builder.add(run, age);
  }
}

/** The cancelled runs and skipped stops of a snapshot, with no estimates; null if none. */
export const cancellationsOf = oncePer((snapshot: LiveFeedData) => {
  const builder = new LiveFeedBuilder();
  for (let row = 0; row < snapshot.runs.length; row += RUN.size) {
    const run = readRun(snapshot, row);
    if (!run.cancelled && !run.calls.some(isSkipped)) continue;
    for (const call of run.calls)
      call.estimatedArrival = call.estimatedDeparture = null;
    builder.add(run);
  }
  const built = builder.finish();
  return built.runs.length > 0 ? built : null;
});
