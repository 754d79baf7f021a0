// Deals runs that make the same calls into lanes, and packs them for a sheet.
import { packLists } from '../collections/packed';
import { IntList } from '../collections/pools';
import type { Sheet } from './raptorData';

/** A lane's entries in the sheet's columns. */
export interface Course {
  pattern: number;
  kind: number;
  nodes: ArrayLike<number>;
  flags: ArrayLike<number>;
}

/** A run's entries in the sheet's columns. */
export interface SheetRun {
  start: number;
  timing: number;
  source: number;
}

/** The parts of a sheet that are known before its lanes are. */
export type Frame = Pick<
  Sheet,
  'origin' | 'firstDay' | 'dayCount' | 'timings' | 'liveTimings' | 'liveRows'
>;

const byStart = (a: SheetRun, b: SheetRun): number => a.start - b.start;

function sheetRunAt(sheet: Sheet, run: number): SheetRun {
  return {
    start: sheet.runStart[run],
    timing: sheet.runTiming[run],
    source: sheet.runSource[run],
  };
}

export class LanePacker {
  private readonly laneKind = new IntList();
  private readonly lanePattern = new IntList();
  private readonly laneCalls = new IntList();
  private readonly laneRuns = new IntList();
  private readonly callNode = new IntList();
  private readonly callFlags = new IntList();
  private readonly callLane = new IntList();
  private readonly runStart = new IntList();
  private readonly runTiming = new IntList();
  private readonly runSource = new IntList();

  constructor(private readonly frame: Frame) {
    this.laneCalls.push(0);
    this.laneRuns.push(0);
  }

  /** Opens as many lanes as it takes to keep the runs from overtaking. */
  add(course: Course, runs: SheetRun[]): void {
    let waiting = runs.sort(byStart);
    while (waiting.length > 0) {
      const overtaking: SheetRun[] = [];
      let last: SheetRun | undefined;
      for (const run of waiting) {
        if (last && this.overtakes(course, run, last)) overtaking.push(run);
        else this.push((last = run));
      }
      this.closeLane(course);
      waiting = overtaking;
    }
  }

  /**
   * Copies a lane of `sheet` without the sources marked in `isReplaced`, and
   * slots `extras` into it. Any that would overtake get lanes of their own.
   */
  copy(
    sheet: Sheet,
    lane: number,
    isReplaced: Uint8Array,
    extras: SheetRun[]
  ): void {
    const calls = [sheet.laneCalls[lane], sheet.laneCalls[lane + 1]];
    const course = {
      pattern: sheet.lanePattern[lane],
      kind: sheet.laneKind[lane],
      nodes: sheet.callNode.subarray(...calls),
      flags: sheet.callFlags.subarray(...calls),
    };
    const waiting = extras.sort(byStart);
    const misfits: SheetRun[] = [];
    let next = 0;
    let last: SheetRun | undefined;
    for (let at = sheet.laneRuns[lane]; at < sheet.laneRuns[lane + 1]; at++) {
      if (isReplaced[sheet.runSource[at]] === 1) continue;
      const run = sheetRunAt(sheet, at);
      for (
        ;
        next < waiting.length && waiting[next].start <= run.start;
        next++
      ) {
        const extra = waiting[next];
        const fits =
          !(last && this.overtakes(course, extra, last)) &&
          !this.overtakes(course, run, extra);
        if (fits) this.push((last = extra));
        else misfits.push(extra);
      }
      this.push((last = run));
    }
    if (last) this.closeLane(course);
    this.add(course, [...misfits, ...waiting.slice(next)]);
  }

  finish(nodeCount: number): Sheet {
    const callNode = this.callNode.view().slice();
    const unlinked = new Int32Array(0);
    // Named one by one, so that every sheet has one shape for the optimiser.
    const { origin, firstDay, dayCount, timings, liveTimings, liveRows } =
      this.frame;
    return {
      origin,
      firstDay,
      dayCount,
      timings,
      liveTimings,
      liveRows,
      laneKind: new Uint8Array(this.laneKind.view()),
      lanePattern: this.lanePattern.view().slice(),
      laneCalls: this.laneCalls.view().slice(),
      laneRuns: this.laneRuns.view().slice(),
      callNode,
      callFlags: new Uint8Array(this.callFlags.view()),
      callLane: this.callLane.view().slice(),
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
  private overtakes(course: Course, run: SheetRun, other: SheetRun): boolean {
    if (run.timing === other.timing) return false;
    const { timings, liveTimings } = this.frame;
    const times = run.timing < 0 ? liveTimings : timings;
    const others = other.timing < 0 ? liveTimings : timings;
    const at = run.timing < 0 ? ~run.timing : run.timing;
    const otherAt = other.timing < 0 ? ~other.timing : other.timing;
    const headway = run.start - other.start;
    const slots = course.nodes.length * 2;
    for (let slot = 0; slot < slots; slot++) {
      if (times[at + slot] + headway < others[otherAt + slot]) return true;
    }
    return false;
  }

  private push({ start, timing, source }: SheetRun): void {
    this.runStart.push(start);
    this.runTiming.push(timing);
    this.runSource.push(source);
  }

  private closeLane({ pattern, kind, nodes, flags }: Course): void {
    for (let position = 0; position < nodes.length; position++) {
      this.callNode.push(nodes[position]);
      this.callFlags.push(flags[position]);
      this.callLane.push(this.laneKind.length);
    }
    this.laneKind.push(kind);
    this.lanePattern.push(pattern);
    this.laneCalls.push(this.callNode.length);
    this.laneRuns.push(this.runStart.length);
  }
}
