// Groups runs with the same stop pattern into routes, and packs them.
import { packLists } from '../collections/packed';
import { IntList } from '../collections/pools';
import type { RaptorData } from './raptorData';

/** The calls that some runs share. */
export interface StopPattern {
  /** In the timetable, or NONE for a modified pattern. */
  index: number;
  kind: number;
  nodes: ArrayLike<number>;
  flags: ArrayLike<number>;
}

export interface PackedRun {
  start: number;
  timing: number;
  source: number;
}

/** The parts of the data that are known before its routes are. */
export type DataFrame = Pick<
  RaptorData,
  'origin' | 'firstDay' | 'dayCount' | 'timings' | 'liveTimings' | 'liveRows'
>;

const byStart = (a: PackedRun, b: PackedRun): number => a.start - b.start;

function packedRunAt(data: RaptorData, run: number): PackedRun {
  return {
    start: data.runStart[run],
    timing: data.runTiming[run],
    source: data.runSource[run],
  };
}

export class RoutePacker {
  private readonly routeKind = new IntList();
  private readonly routePattern = new IntList();
  private readonly routeCalls = new IntList();
  private readonly routeRuns = new IntList();
  private readonly callNode = new IntList();
  private readonly callFlags = new IntList();
  private readonly callRoute = new IntList();
  private readonly runStart = new IntList();
  private readonly runTiming = new IntList();
  private readonly runSource = new IntList();

  constructor(private readonly frame: DataFrame) {
    this.routeCalls.push(0);
    this.routeRuns.push(0);
  }

  /** Opens as many routes as it takes to keep the runs from overtaking. */
  add(pattern: StopPattern, runs: PackedRun[]): void {
    let waiting = runs.sort(byStart);
    while (waiting.length > 0) {
      const overtaking: PackedRun[] = [];
      let last: PackedRun | undefined;
      for (const run of waiting) {
        if (last && this.overtakes(pattern, run, last)) overtaking.push(run);
        else this.push((last = run));
      }
      this.closeRoute(pattern);
      waiting = overtaking;
    }
  }

  /**
   * Copies a route of `data` without the sources marked in `isReplaced`, and
   * slots `extras` into it. Any that would overtake get routes of their own.
   */
  copy(
    data: RaptorData,
    route: number,
    isReplaced: Uint8Array,
    extras: PackedRun[]
  ): void {
    const calls = [data.routeCalls[route], data.routeCalls[route + 1]];
    const pattern = {
      index: data.routePattern[route],
      kind: data.routeKind[route],
      nodes: data.callNode.subarray(...calls),
      flags: data.callFlags.subarray(...calls),
    };
    const waiting = extras.sort(byStart);
    const misfits: PackedRun[] = [];
    let next = 0;
    let last: PackedRun | undefined;
    for (let at = data.routeRuns[route]; at < data.routeRuns[route + 1]; at++) {
      if (isReplaced[data.runSource[at]] === 1) continue;
      const run = packedRunAt(data, at);
      for (
        ;
        next < waiting.length && waiting[next].start <= run.start;
        next++
      ) {
        const extra = waiting[next];
        const fits =
          !(last && this.overtakes(pattern, extra, last)) &&
          !this.overtakes(pattern, run, extra);
        if (fits) this.push((last = extra));
        else misfits.push(extra);
      }
      this.push((last = run));
    }
    if (last) this.closeRoute(pattern);
    this.add(pattern, [...misfits, ...waiting.slice(next)]);
  }

  finish(nodeCount: number): RaptorData {
    const callNode = this.callNode.view().slice();
    const unlinked = new Int32Array(0);
    // Named one by one, so that every copy has one shape for the optimiser.
    const { origin, firstDay, dayCount, timings, liveTimings, liveRows } =
      this.frame;
    return {
      origin,
      firstDay,
      dayCount,
      timings,
      liveTimings,
      liveRows,
      routeKind: new Uint8Array(this.routeKind.view()),
      routePattern: this.routePattern.view().slice(),
      routeCalls: this.routeCalls.view().slice(),
      routeRuns: this.routeRuns.view().slice(),
      callNode,
      callFlags: new Uint8Array(this.callFlags.view()),
      callRoute: this.callRoute.view().slice(),
      nodeCalls: packLists(nodeCount, add => {
        for (let call = 0; call < callNode.length; call++) {
          add(callNode[call], call);
        }
      }),
      runStart: this.runStart.view().slice(),
      runTiming: this.runTiming.view().slice(),
      runSource: this.runSource.view().slice(),
      runNext: unlinked,
      runPrevious: unlinked,
    };
  }

  /** Whether `run`, which starts no earlier, is anywhere ahead of `other`. */
  private overtakes(
    pattern: StopPattern,
    run: PackedRun,
    other: PackedRun
  ): boolean {
    if (run.timing === other.timing) return false;
    const { timings, liveTimings } = this.frame;
    const times = run.timing < 0 ? liveTimings : timings;
    const others = other.timing < 0 ? liveTimings : timings;
    const at = run.timing < 0 ? ~run.timing : run.timing;
    const otherAt = other.timing < 0 ? ~other.timing : other.timing;
    const headway = run.start - other.start;
    const slots = pattern.nodes.length * 2;
    for (let slot = 0; slot < slots; slot++) {
      if (times[at + slot] + headway < others[otherAt + slot]) return true;
    }
    return false;
  }

  private push({ start, timing, source }: PackedRun): void {
    this.runStart.push(start);
    this.runTiming.push(timing);
    this.runSource.push(source);
  }

  private closeRoute({ index, kind, nodes, flags }: StopPattern): void {
    for (let position = 0; position < nodes.length; position++) {
      this.callNode.push(nodes[position]);
      this.callFlags.push(flags[position]);
      this.callRoute.push(this.routeKind.length);
    }
    this.routeKind.push(kind);
    this.routePattern.push(index);
    this.routeCalls.push(this.callNode.length);
    this.routeRuns.push(this.runStart.length);
  }
}
