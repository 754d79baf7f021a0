// Builds the RAPTOR data for one date from the timetable and its trip updates.
// All its runs go on one clock, so midnight and clock changes need no special case.
import { DAY, HOUR, SECOND, fromWallTime } from '@sydney-transit/shared';
import type { IntList } from '../collections/pools';
import type { PatternIndex } from '../timetable/layout';
import {
  RUN,
  SKIPPED,
  readRun,
  type LiveFeedData,
  type Run,
  type RunCall,
} from '../timetable/liveTimes';
import { plannedRun, runDayStart } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import type { Nodes } from './nodes';
import { DISRUPTED, type LiveRow, type RaptorData } from './raptorData';
import type { RoutePacker, StopPattern } from './routePacker';
import { modifiedPattern, plannedPattern } from './stopPatterns';
import { linkThroughRuns } from './throughRuns';

/** The data covers its date and this long on either side, in seconds. */
const MARGIN = (42 * HOUR) / SECOND;
const DAY_SECONDS = DAY / SECOND;
/** Service days on either side that may reach into it, in any time zone. */
const DAYS_BEFORE = 6;
const DAY_COUNT = DAYS_BEFORE + 4;

type RunEntry = Parameters<RoutePacker['addRun']>;

interface SearchedDay {
  /** For each network, when the day starts, in seconds after the origin. */
  starts: number[];
  /** 1 for each service that runs. */
  running: Uint8Array;
}

/** What every build on one timetable shares. */
export interface BuildContext {
  timetable: Timetable;
  nodes: Nodes;
  /** For each pattern, the latest time of day at which a trip ends. */
  patternEnds: Int32Array;
}

/**
 * Appends an arrival and a departure for each call: the estimate, or else the
 * plan, moved only as far as keeps the vehicle from going back in time.
 */
function appendExpectedTimes(calls: RunCall[], times: IntList): void {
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

export class RaptorDataBuilder {
  private readonly origin: number;
  private readonly firstDay: number;
  private readonly liveRows: LiveRow[] = [];
  /** The sources of the planned runs that a feed updates. */
  private readonly updated = new Set<number>();
  /** The live runs that keep to their pattern's calls, by pattern. */
  private readonly delayed = new Map<number, RunEntry[]>();
  private readonly modified = new Map<string, [StopPattern, RunEntry[]]>();

  /** `date` is a day in Sydney. */
  constructor(
    private readonly context: BuildContext,
    private readonly packer: RoutePacker,
    date: number
  ) {
    this.origin = fromWallTime({ day: date, minute: 0 });
    this.firstDay = date - DAYS_BEFORE;
  }

  build(feeds: readonly LiveFeedData[]): RaptorData {
    const { origin, firstDay, liveRows, packer } = this;
    const { timetable, nodes } = this.context;
    for (const feed of feeds) {
      for (let row = 0; row < feed.runs.length; row += RUN.size) {
        this.addLiveRun({ feed, row });
      }
    }
    const days = Array.from({ length: DAY_COUNT }, (_, i) => this.dayAt(i));
    for (let p = 0 as PatternIndex; p < timetable.patternCount; p++) {
      this.addPlannedRuns(p, days);
      for (const entry of this.delayed.get(p) ?? []) packer.addRun(...entry);
      if (packer.hasRuns) packer.pack(plannedPattern(timetable, nodes, p));
    }
    for (const [pattern, entries] of this.modified.values()) {
      for (const entry of entries) packer.addRun(...entry);
      packer.pack(pattern);
    }
    const header = { origin, firstDay, liveRows, dayCount: DAY_COUNT };
    const data = packer.finish(header, nodes.count);
    linkThroughRuns(timetable, nodes, data);
    return data;
  }

  private dayAt(offset: number): SearchedDay {
    const { timetable } = this.context;
    const day = this.firstDay + offset;
    return {
      starts: timetable.networks.map(
        network =>
          ((timetable.dayStart(network, day) - this.origin) / SECOND) | 0
      ),
      running: timetable.data.serviceWeekdays.map((_, service) =>
        Number(timetable.serviceRunsOn(service, day))
      ),
    };
  }

  private addPlannedRuns(pattern: PatternIndex, days: SearchedDay[]): void {
    const { timetable, nodes, patternEnds } = this.context;
    const { tripService, tripStart, tripTiming } = timetable.data;
    const { network } = timetable.routes[timetable.patternRoute(pattern)];
    const { first, end } = timetable.patternTrips(pattern);
    const isLive = this.updated.size > 0;
    const hasTripNodes = nodes.tripsWithNodes.size > 0;
    const lastCall = timetable.callCount(pattern) - 1;
    for (let offset = 0; offset < DAY_COUNT; offset++) {
      const { starts, running } = days[offset];
      const dayStart = starts[network];
      if (dayStart + patternEnds[pattern] < -MARGIN) continue;
      for (let trip = first; trip < end; trip++) {
        const start = dayStart + tripStart[trip];
        if (start > DAY_SECONDS + MARGIN) break;
        if (running[tripService[trip]] === 0) continue;
        if (
          start < -MARGIN &&
          dayStart + timetable.arrival(trip, lastCall) < -MARGIN
        )
          continue;
        const source = trip * DAY_COUNT + offset;
        if (isLive && this.updated.has(source)) continue;
        if (hasTripNodes && nodes.tripsWithNodes.has(trip)) {
          const run = plannedRun(timetable, trip, this.firstDay + offset);
          this.addModified(run, [start, tripTiming[trip], source]);
        } else this.packer.addRun(start, tripTiming[trip], source);
      }
    }
  }

  private addLiveRun(liveRow: LiveRow): void {
    const { timetable, nodes } = this.context;
    const run = readRun(liveRow.feed, liveRow.row);
    const { trip, cancelled, rerouted, calls } = run;
    if (!this.claim(run) || calls.length < 2) return;
    const entry = this.timeRun(run, ~this.liveRows.length);
    this.liveRows.push(liveRow);
    const skips = calls.some(call => (call.flags & SKIPPED) !== 0);
    if (cancelled || skips) this.addModified(run, entry, DISRUPTED);
    if (cancelled) return;
    const isAdded = typeof trip !== 'number';
    if (isAdded || skips || rerouted || nodes.tripsWithNodes.has(trip)) {
      return this.addModified(run, entry);
    }
    const pattern = timetable.tripPattern(trip);
    if (!this.delayed.get(pattern)?.push(entry)) {
      this.delayed.set(pattern, [entry]);
    }
  }

  /** False if the run is outside the days covered, or an earlier feed has it. */
  private claim({ trip, day }: Run): boolean {
    const offset = day - this.firstDay;
    if (offset < 0 || offset >= DAY_COUNT) return false;
    if (typeof trip !== 'number') return true;
    const source = trip * DAY_COUNT + offset;
    if (this.updated.has(source)) return false;
    this.updated.add(source);
    return true;
  }

  private timeRun(run: Run, source: number): RunEntry {
    const { timetable } = this.context;
    const { liveTimings } = this.packer;
    const at = liveTimings.length;
    appendExpectedTimes(run.calls, liveTimings);
    const { values, length } = liveTimings;
    const leaves = values[at + 1];
    for (let slot = at; slot < length; slot++) values[slot] -= leaves;
    const dayStart = (runDayStart(timetable, run) - this.origin) / SECOND;
    return [(dayStart + leaves) | 0, ~at, source];
  }

  private addModified(run: Run, entry: RunEntry, disrupted = 0): void {
    const { timetable, nodes } = this.context;
    const { key, ...pattern } = modifiedPattern(
      timetable,
      nodes,
      run,
      disrupted
    );
    if (!this.modified.get(key)?.[1].push(entry)) {
      this.modified.set(key, [pattern, [entry]]);
    }
  }
}
