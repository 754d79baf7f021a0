// Builds the sheet for a date from the timetable and the live feeds.
import { DAY, HOUR, SECOND, fromWallTime } from '@sydney-transit/shared';
import type { PatternIndex, RouteIndex, TripIndex } from '../timetable/layout';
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
import { appendExpectedTimes } from './expectedTimes';
import { IntList } from './intList';
import { LanePacker, type Course, type SheetRun } from './lanes';
import type { Nodes } from './nodes';
import { DISRUPTED, type LiveRow, type Sheet } from './sheet';
import { linkThroughRuns } from './throughRuns';
import { modeBits } from './walking';

/** A sheet covers its date and this long on either side, in seconds. */
const MARGIN = (42 * HOUR) / SECOND;
const DAY_SECONDS = DAY / SECOND;
/** Service days on either side that may reach into it, in any time zone. */
const DAYS_BEFORE = 6;
const DAYS_AFTER = 3;

class SheetBuilder {
  private readonly origin: number;
  private readonly firstDay: number;
  private readonly dayCount = DAYS_BEFORE + 1 + DAYS_AFTER;
  private readonly liveTimings = new IntList();
  private readonly liveRows: LiveRow[] = [];
  /** The live runs that keep to their pattern's calls, by pattern. */
  private readonly liveOnPattern = new Map<number, SheetRun[]>();
  /** The runs that do not, by the calls that they make instead. */
  private readonly strays = new Map<string, Course & { runs: SheetRun[] }>();
  /** By source: 1 for a timetabled run that a live feed speaks for. */
  private readonly isLive: Uint8Array;
  /** For each day, 1 for each service that runs. */
  private readonly running: Uint8Array[];

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes,
    day: number
  ) {
    this.origin = fromWallTime({ day, minute: 0 });
    this.firstDay = day - DAYS_BEFORE;
    this.isLive = new Uint8Array(timetable.tripCount * this.dayCount);
    this.running = Array.from({ length: this.dayCount }, (_, days) =>
      timetable.data.serviceWeekdays.map((_, service) =>
        Number(timetable.serviceRunsOn(service, this.firstDay + days))
      )
    );
  }

  addLive(feed: LiveFeedData, row: number): void {
    const run = readRun(feed, row);
    const days = run.day - this.firstDay;
    if (days < 0 || days >= this.dayCount) return;
    if (typeof run.trip === 'number') {
      if (this.isLive[run.trip * this.dayCount + days] === 1) return;
      this.isLive[run.trip * this.dayCount + days] = 1;
    }
    if (run.calls.length < 2) return;
    const entry = this.timeLiveRun(run, ~this.liveRows.length);
    this.liveRows.push({ feed, row });

    const skips = run.calls.some(call => (call.flags & SKIPPED) !== 0);
    if (run.cancelled || skips) this.addStray(run, entry, DISRUPTED);
    if (run.cancelled) return;
    const { trip } = run;
    if (skips || typeof trip !== 'number' || !this.keepsPattern(trip, run)) {
      this.addStray(run, entry, 0);
      return;
    }
    const pattern = this.timetable.tripPattern(trip);
    const others = this.liveOnPattern.get(pattern);
    if (others) others.push(entry);
    else this.liveOnPattern.set(pattern, [entry]);
  }

  finish(): Sheet {
    const { timetable, origin, firstDay, dayCount, liveRows } = this;
    const packer = new LanePacker(
      timetable.data.timings,
      this.liveTimings.toArray()
    );
    const dayStarts = timetable.networks.map(network =>
      this.running.map(
        (_, days) =>
          (timetable.dayStart(network, firstDay + days) - origin) / SECOND
      )
    );
    for (let p = 0 as PatternIndex; p < timetable.patternCount; p++) {
      const { network } = timetable.routes[timetable.patternRoute(p)];
      const runs = this.liveOnPattern.get(p) ?? [];
      dayStarts[network].forEach((dayStart, days) =>
        this.addPlanned(p, days, dayStart, runs)
      );
      if (runs.length > 0) packer.add(this.courseOf(p), runs);
    }
    for (const stray of this.strays.values()) packer.add(stray, stray.runs);
    const unlinked = new Int32Array(0);
    return linkThroughRuns(timetable, this.nodes, {
      ...packer.finish(this.nodes.count),
      ...{ origin, firstDay, dayCount, liveRows },
      ...{ runNext: unlinked, runPrevious: unlinked },
    });
  }

  private timeLiveRun(run: Run, source: number): SheetRun {
    const { liveTimings } = this;
    const at = liveTimings.length;
    appendExpectedTimes(run.calls, liveTimings);
    const { items, length } = liveTimings;
    const leaves = items[at + 1];
    for (let slot = at; slot < length; slot++) items[slot] -= leaves;
    const dayStart = (runDayStart(this.timetable, run) - this.origin) / SECOND;
    return { start: dayStart + leaves, timing: ~at, source };
  }

  private keepsPattern(trip: TripIndex, { rerouted }: Run): boolean {
    return !rerouted && !this.nodes.singledOut.has(trip);
  }

  private addPlanned(
    pattern: PatternIndex,
    days: number,
    dayStart: number,
    runs: SheetRun[]
  ): void {
    const { timetable } = this;
    const { tripService, tripStart, tripTiming, timings } = timetable.data;
    const { first, end } = timetable.patternTrips(pattern);
    const lastSlot = timetable.callCount(pattern) * 2 - 1;
    const running = this.running[days];
    for (let trip = first; trip < end; trip++) {
      if (running[tripService[trip]] === 0) continue;
      const start = dayStart + tripStart[trip];
      if (start > DAY_SECONDS + MARGIN) return;
      const timing = tripTiming[trip];
      const source = trip * this.dayCount + days;
      const isOver = start + timings[timing + lastSlot] < -MARGIN;
      if (isOver || this.isLive[source] === 1) continue;
      if (this.nodes.singledOut.has(trip)) {
        const run = plannedRun(timetable, trip, this.firstDay + days);
        this.addStray(run, { start, timing, source }, 0);
      } else runs.push({ start, timing, source });
    }
  }

  private kindOf(route: RouteIndex): number {
    return modeBits([this.timetable.routes[route].mode]);
  }

  private courseOf(pattern: PatternIndex): Course {
    const { patternCalls, callStop, callFlags } = this.timetable.data;
    const calls = [patternCalls[pattern], patternCalls[pattern + 1]];
    const route = this.timetable.patternRoute(pattern);
    return {
      kind: this.kindOf(route),
      nodes: callStop
        .subarray(...calls)
        .map(stop => this.nodes.forCall(stop, route)),
      flags: callFlags.subarray(...calls),
    };
  }

  private addStray(run: Run, entry: SheetRun, disrupted: number): void {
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
    else this.strays.set(key, { kind, nodes, flags, runs: [entry] });
  }
}

/** `day` is a date in Sydney. */
export function buildSheet(
  timetable: Timetable,
  nodes: Nodes,
  day: number,
  feeds: readonly LiveFeedData[]
): Sheet {
  const builder = new SheetBuilder(timetable, nodes, day);
  for (const feed of feeds) {
    for (let row = 0; row < feed.runs.length; row += RUN.size) {
      builder.addLive(feed, row);
    }
  }
  return builder.finish();
}
