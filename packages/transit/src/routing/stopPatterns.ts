// A course is the calls that some runs share, as the search sees them.
import {
  modeBits,
  type PatternIndex,
  type RouteIndex,
} from '../timetable/layout';
import { SKIPPED, type Run, type RunCall } from '../timetable/liveTimes';
import { NONE } from '../collections/packed';
import type { Timetable } from '../timetable/timetable';
import type { Course, LanePacker, SheetRun } from './routePacker';
import type { Nodes } from './nodes';

export class Courses {
  /** The runs that do not make their pattern's calls, by those they do. */
  private readonly strays = new Map<string, Course & { runs: SheetRun[] }>();

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes
  ) {}

  ofPattern(pattern: PatternIndex): Course {
    const { patternCalls, callStop, callFlags } = this.timetable.data;
    const calls = [patternCalls[pattern], patternCalls[pattern + 1]];
    const route = this.timetable.patternRoute(pattern);
    return {
      pattern,
      kind: this.kindOf(route),
      nodes: callStop
        .subarray(...calls)
        .map(stop => this.nodes.forCall(stop, route)),
      flags: callFlags.subarray(...calls),
    };
  }

  /** With DISRUPTED as `disrupted`, it makes even the calls that it skips. */
  addStray(run: Run, entry: SheetRun, disrupted = 0): void {
    const { timetable } = this;
    const [route, trip] =
      typeof run.trip === 'number'
        ? [timetable.patternRoute(timetable.tripPattern(run.trip)), run.trip]
        : [run.trip.route, undefined];
    const usable = ({ flags }: RunCall): number =>
      disrupted || (flags & SKIPPED) === 0 ? flags : 0;
    const kind = this.kindOf(route) | disrupted;
    const nodes = run.calls.map(c => this.nodes.forCall(c.stop, route, trip));
    const flags = run.calls.map(usable);
    const key = `${kind} ${nodes.join()} ${flags.join('')}`;
    const stray = this.strays.get(key);
    if (stray) stray.runs.push(entry);
    else {
      this.strays.set(key, {
        pattern: NONE,
        kind,
        nodes,
        flags,
        runs: [entry],
      });
    }
  }

  packStrays(packer: LanePacker): void {
    for (const stray of this.strays.values()) packer.add(stray, stray.runs);
  }

  private kindOf(route: RouteIndex): number {
    return modeBits([this.timetable.routes[route].mode]);
  }
}
