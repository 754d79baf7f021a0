// Reads a vehicle's position as progress along its run: which stops it has yet
// to reach and, where the feed predicts nothing, how late it is.
import { SECOND, type Point } from '@sydney-transit/shared';
import { SKIPPED, type Run, type RunCall } from '../timetable/liveTimes';
import { runDayStart } from '../timetable/runs';
import { Surroundings } from '../timetable/shapes';
import type { Timetable } from '../timetable/timetable';

const AT_STOP_METRES = 40;
/** Roads bend, so a vehicle strays from the straight line between two stops. */
const OFF_LINE_METRES = 120;
const OFF_LINE_SHARE = 0.35;
/** In choosing between two passes, a metre off the line counts as this much. */
const SECONDS_PER_METRE = 1;
/** Speed is uneven, so less than this share of a hop's time proves nothing. */
const UNSURE_SHARE = 0.25;
const LATE_SECONDS = 60;
/** Later than this, the vehicle is more likely lost or logged on to the wrong trip. */
export const LONGEST_LOCATED_DELAY_SECONDS = 30 * 60;
const LONGEST_DISAGREEMENT_SECONDS = 5 * 60;

export interface Fix extends Point {
  timestamp: number;
}

interface Location {
  firstUnreached: number;
  delay: number;
  /** How far out `delay` may be. */
  margin: number;
}

/** The delay at the first predicted call; null with no prediction. */
function predictedDelay(calls: RunCall[]): number | null {
  for (const { estimatedDeparture, plannedDeparture } of calls)
    if (estimatedDeparture !== null)
      return estimatedDeparture - plannedDeparture;
  return null;
}

/** A route may pass one place twice: the pass nearer the expected delay wins. */
function locate(
  timetable: Timetable,
  calls: RunCall[],
  fix: Point,
  seconds: number,
  expectedDelay: number
): Location | null {
  let best: Location | null = null;
  let leastCost = Infinity;
  const around = new Surroundings(fix);
  for (let to = 1; to < calls.length; to++) {
    const from = to - 1;
    // This hop and all after it are too far in the future to fit better.
    if (calls[from].plannedDeparture + expectedDelay - seconds >= leastCost)
      break;
    const { along, metres, length } = around.project(
      timetable.stopPoint(calls[from].stop),
      timetable.stopPoint(calls[to].stop)
    );
    const hopSeconds = calls[to].plannedArrival - calls[from].plannedDeparture;
    const delay = seconds - calls[from].plannedDeparture - along * hopSeconds;
    const cost = Math.abs(delay - expectedDelay) + metres * SECONDS_PER_METRE;
    if (cost >= leastCost) continue;
    if (metres > Math.max(OFF_LINE_METRES, length * OFF_LINE_SHARE)) continue;
    const isAtFrom = along * length <= AT_STOP_METRES;
    leastCost = cost;
    best = {
      firstUnreached: isAtFrom ? from : to,
      delay: Math.round(delay),
      margin: isAtFrom ? 0 : hopSeconds * UNSURE_SHARE,
    };
  }
  return best;
}

/** Fills in the calls between the vehicle and the feed's first prediction. */
function estimateUpToPredicted(
  calls: RunCall[],
  { firstUnreached, delay, margin }: Location
): RunCall[] {
  let end = firstUnreached;
  while (end < calls.length && calls[end].estimatedArrival === null) end++;
  // With no prediction ahead, a position can show lateness but not punctuality.
  const provesNothing =
    end === calls.length && delay < Math.max(LATE_SECONDS, margin);
  if (provesNothing || end === firstUnreached) return calls;
  const lateness = Math.max(delay, 0);
  const latest = calls.at(end)?.estimatedArrival ?? Infinity;
  const estimated = [...calls];
  for (let at = firstUnreached; at < end; at++) {
    const { stop, flags, plannedArrival, plannedDeparture } = calls[at];
    if (flags & SKIPPED) continue;
    estimated[at] = {
      stop,
      flags,
      plannedArrival,
      plannedDeparture,
      estimatedArrival: Math.min(plannedArrival + lateness, latest),
      estimatedDeparture: Math.min(plannedDeparture + lateness, latest),
    };
  }
  return estimated;
}

/** The run, with what `fix` adds to it. The feed's own estimates stay. */
export function withPosition(timetable: Timetable, run: Run, fix: Fix): Run {
  const { trip, day, cancelled, rerouted } = run;
  if (cancelled) return run;
  const seconds = (fix.timestamp - runDayStart(timetable, run)) / SECOND;
  const predicted = predictedDelay(run.calls);
  const location = locate(timetable, run.calls, fix, seconds, predicted ?? 0);
  const latestPlausible =
    predicted === null
      ? LONGEST_LOCATED_DELAY_SECONDS
      : predicted + LONGEST_DISAGREEMENT_SECONDS;
  if (!location || location.delay > latestPlausible) return run;
  const calls = estimateUpToPredicted(run.calls, location);
  const { firstUnreached } = location;
  return { trip, day, cancelled, rerouted, calls, firstUnreached };
}
