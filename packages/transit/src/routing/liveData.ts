// Applies trip updates to planned RAPTOR data, giving a new copy.
import { SECOND } from '@sydney-transit/shared';
import type { PatternIndex } from '../timetable/layout';
import {
  RUN,
  SKIPPED,
  readRun,
  type LiveFeedData,
  type Run,
} from '../timetable/liveTimes';
import { runDayStart } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import { StopPatterns } from './stopPatterns';
import { appendExpectedTimes } from './expectedTimes';
import { IntList } from '../collections/pools';
import { RoutePacker, type PackedRun } from './routePacker';
import type { Nodes } from './nodes';
import { DISRUPTED, type LiveRow, type RaptorData } from './raptorData';
import { linkThroughRuns } from './throughRuns';

class LiveDataBuilder {
  private readonly liveTimings = new IntList();
  private readonly liveRows: LiveRow[] = [];
  private readonly patterns: StopPatterns;
  /** The live runs that keep to their pattern's calls. */
  private readonly byPattern = new Map<number, PackedRun[]>();
  /** By source: 1 for a planned run that a feed updates. */
  private readonly isReplaced: Uint8Array;

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes,
    private readonly planned: RaptorData
  ) {
    this.patterns = new StopPatterns(timetable, nodes);
    this.isReplaced = new Uint8Array(timetable.tripCount * planned.dayCount);
  }

  add(feed: LiveFeedData, row: number): void {
    const run = readRun(feed, row);
    if (!this.claim(run) || run.calls.length < 2) return;
    const entry = this.timeRun(run, ~this.liveRows.length);
    this.liveRows.push({ feed, row });

    const { trip, cancelled, rerouted, calls } = run;
    const skips = calls.some(call => (call.flags & SKIPPED) !== 0);
    if (cancelled || skips) this.patterns.addModified(run, entry, DISRUPTED);
    if (cancelled) return;
    const isAdded = typeof trip !== 'number';
    if (isAdded || skips || rerouted || this.nodes.tripsWithNodes.has(trip)) {
      return this.patterns.addModified(run, entry);
    }
    const pattern = this.timetable.tripPattern(trip);
    const others = this.byPattern.get(pattern);
    if (others) others.push(entry);
    else this.byPattern.set(pattern, [entry]);
  }

  finish(): RaptorData {
    const { planned, liveRows, byPattern, patterns, nodes } = this;
    const packer = new RoutePacker({
      ...planned,
      liveRows,
      liveTimings: this.liveTimings.view().slice(),
    });
    planned.routePattern.forEach((pattern, route) => {
      packer.copy(
        planned,
        route,
        this.isReplaced,
        byPattern.get(pattern) ?? []
      );
      byPattern.delete(pattern);
    });
    for (const [pattern, runs] of byPattern) {
      packer.add(patterns.ofPattern(pattern as PatternIndex), runs);
    }
    patterns.packModified(packer);
    return linkThroughRuns(this.timetable, nodes, packer.finish(nodes.count));
  }

  /** False if the run is outside the days covered, or an earlier feed has it. */
  private claim({ trip, day }: Run): boolean {
    const { firstDay, dayCount } = this.planned;
    if (day < firstDay || day >= firstDay + dayCount) return false;
    if (typeof trip !== 'number') return true;
    const source = trip * dayCount + day - firstDay;
    if (this.isReplaced[source] === 1) return false;
    this.isReplaced[source] = 1;
    return true;
  }

  private timeRun(run: Run, source: number): PackedRun {
    const { liveTimings, timetable, planned } = this;
    const at = liveTimings.length;
    appendExpectedTimes(run.calls, liveTimings);
    const { values, length } = liveTimings;
    const leaves = values[at + 1];
    for (let slot = at; slot < length; slot++) values[slot] -= leaves;
    const dayStart = (runDayStart(timetable, run) - planned.origin) / SECOND;
    return { start: (dayStart + leaves) | 0, timing: ~at, source };
  }
}

export function liveData(
  timetable: Timetable,
  nodes: Nodes,
  planned: RaptorData,
  feeds: readonly LiveFeedData[]
): RaptorData {
  const overlay = new LiveDataBuilder(timetable, nodes, planned);
  for (const feed of feeds) {
    for (let row = 0; row < feed.runs.length; row += RUN.size) {
      overlay.add(feed, row);
    }
  }
  return overlay.finish();
}
