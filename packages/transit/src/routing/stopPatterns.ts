// Stop patterns: the timetable's own, and those of runs that depart from them.
import { routeModeBits, type PatternIndex } from '../timetable/layout';
import { SKIPPED, type Run } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import type { StopPattern } from './routePacker';

export function plannedPattern(
  timetable: Timetable,
  nodes: Nodes,
  pattern: PatternIndex
): StopPattern {
  const { patternCalls, callFlags } = timetable.data;
  const [first, end] = [patternCalls[pattern], patternCalls[pattern + 1]];
  return {
    kind: routeModeBits(timetable.routes[timetable.patternRoute(pattern)]),
    nodes: nodes.ofCalls.subarray(first, end),
    flags: callFlags.subarray(first, end),
  };
}

/** With DISRUPTED as `disrupted`, it makes even the calls that the run skips. */
export function modifiedPattern(
  timetable: Timetable,
  nodes: Nodes,
  { trip, calls }: Run,
  disrupted: number
): StopPattern & { key: string } {
  const [route, plannedTrip] =
    typeof trip === 'number'
      ? [timetable.patternRoute(timetable.tripPattern(trip)), trip]
      : [trip.route, undefined];
  const pattern = {
    kind: routeModeBits(timetable.routes[route]) | disrupted,
    nodes: calls.map(({ stop }) => nodes.forCall(stop, route, plannedTrip)),
    flags: calls.map(({ flags }) =>
      disrupted || !(flags & SKIPPED) ? flags : 0
    ),
  };
  return { ...pattern, key: Object.values(pattern).join(' ') };
}
