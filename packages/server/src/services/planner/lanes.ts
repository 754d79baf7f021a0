// Deals runs that make the same calls into lanes, and packs them for a sheet.
import { packLists } from '../timetable/packed';
import { IntList } from './intList';
import type { Sheet } from './sheet';

/** The calls that some runs share. */
export interface Course {
  kind: number;
  nodes: ArrayLike<number>;
  flags: ArrayLike<number>;
}

/** A run's entries in the sheet's columns of the same names. */
export interface SheetRun {
  start: number;
  timing: number;
  source: number;
}

type Lanes = Omit<
  Sheet,
  'origin' | 'firstDay' | 'dayCount' | 'liveRows' | 'runNext' | 'runPrevious'
>;

export class LanePacker {
  private readonly laneKind = new IntList();
  private readonly laneCalls = new IntList();
  private readonly laneRuns = new IntList();
  private readonly callNode = new IntList();
  private readonly callFlags = new IntList();
  private readonly callLane = new IntList();
  private readonly runStart = new IntList();
  private readonly runTiming = new IntList();
  private readonly runSource = new IntList();

  constructor(
    private readonly timings: Int32Array,
    private readonly liveTimings: Int32Array
  ) {
    this.laneCalls.push(0);
    this.laneRuns.push(0);
  }

  add(course: Course, runs: SheetRun[]): void {
    const slots = course.nodes.length * 2;
    let waiting = runs.sort((a, b) => a.start - b.start);
    while (waiting.length > 0) {
      const overtaking: SheetRun[] = [];
      let last: SheetRun | undefined;
      for (const run of waiting) {
        if (last && this.overtakes(run, last, slots)) {
          overtaking.push(run);
          continue;
        }
        last = run;
        this.runStart.push(run.start);
        this.runTiming.push(run.timing);
        this.runSource.push(run.source);
      }
      this.closeLane(course);
      waiting = overtaking;
    }
  }

  finish(nodeCount: number): Lanes {
    const callNode = this.callNode.toArray();
    return {
      laneKind: new Uint8Array(this.laneKind.toArray()),
      laneCalls: this.laneCalls.toArray(),
      laneRuns: this.laneRuns.toArray(),
      callNode,
      callFlags: new Uint8Array(this.callFlags.toArray()),
      callLane: this.callLane.toArray(),
      nodeCalls: packLists(nodeCount, add => {
        for (let call = 0; call < callNode.length; call++) {
          add(callNode[call], call);
        }
      }),
      runStart: this.runStart.toArray(),
      runTiming: this.runTiming.toArray(),
      runSource: this.runSource.toArray(),
      timings: this.timings,
      liveTimings: this.liveTimings,
    };
  }

  /** Whether `run`, which starts no earlier, is anywhere ahead of `other`. */
  private overtakes(run: SheetRun, other: SheetRun, slots: number): boolean {
    if (run.timing === other.timing) return false;
    const times = run.timing < 0 ? this.liveTimings : this.timings;
    const others = other.timing < 0 ? this.liveTimings : this.timings;
    const at = run.timing < 0 ? ~run.timing : run.timing;
    const otherAt = other.timing < 0 ? ~other.timing : other.timing;
    const headway = run.start - other.start;
    for (let slot = 0; slot < slots; slot++) {
      if (times[at + slot] + headway < others[otherAt + slot]) return true;
    }
    return false;
  }

  private closeLane({ kind, nodes, flags }: Course): void {
    for (let position = 0; position < nodes.length; position++) {
      this.callNode.push(nodes[position]);
      this.callFlags.push(flags[position]);
      this.callLane.push(this.laneKind.length);
    }
    this.laneKind.push(kind);
    this.laneCalls.push(this.callNode.length);
    this.laneRuns.push(this.runStart.length);
  }
}
