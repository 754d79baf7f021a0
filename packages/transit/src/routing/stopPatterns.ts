// Stop patterns: the timetable's own, and those of runs that depart from them.
import {
  routeModeBits,
  type PatternIndex,
  type RouteIndex,
} from '../timetable/layout';
import { SKIPPED, type Run, type RunCall } from '../timetable/liveTimes';
import { NONE } from '../collections/packed';
import type { Timetable } from '../timetable/timetable';
import type { StopPattern, RoutePacker, PackedRun } from './routePacker';
import type { Nodes } from './nodes';

export class StopPatterns {
  /** Keyed by the calls really made. */
  private readonly modified = new Map<
    string,
    StopPattern & { runs: PackedRun[] }
  >();

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes
  ) {}

  ofPattern(pattern: PatternIndex): StopPattern {
    const { patternCalls, callStop, callFlags } = this.timetable.data;
    const calls = [patternCalls[pattern], patternCalls[pattern + 1]];
    const gtfsRoute = this.timetable.patternRoute(pattern);
    return {
      index: pattern,
      kind: this.kindOf(gtfsRoute),
      nodes: callStop
        .subarray(...calls)
        .map(stop => this.nodes.forCall(stop, gtfsRoute)),
      flags: callFlags.subarray(...calls),
    };
  }

  /** With DISRUPTED as `disrupted`, it makes even the calls that it skips. */
  addModified(run: Run, entry: PackedRun, disrupted = 0): void {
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
    const known = this.modified.get(key);
    if (known) known.runs.push(entry);
    else {
      this.modified.set(key, {
        index: NONE,
        kind,
        nodes,
        flags,
        runs: [entry],
      });
    }
  }

  packModified(packer: RoutePacker): void {
    for (const known of this.modified.values()) packer.add(known, known.runs);
  }

  private kindOf(route: RouteIndex): number {
    return routeModeBits(this.timetable.routes[route]);
  }
}
