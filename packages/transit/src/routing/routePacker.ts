// Groups runs with the same stop pattern into routes, and packs them.
import type { PackedLists } from '../collections/packed';
import { IntList, withRoom } from '../collections/pools';
import type { TimetableData } from '../timetable/layout';
import type { RaptorData } from './raptorData';

/** The calls that some runs share. */
export interface StopPattern {
  kind: number;
  nodes: ArrayLike<number>;
  flags: ArrayLike<number>;
}

/** The parts of the data that are known before its routes are. */
type DataHeader = Pick<
  RaptorData,
  'origin' | 'firstDay' | 'dayCount' | 'liveRows'
>;

/** That many zeros, in the list's own memory. */
function zerosIn(list: IntList, count: number): Int32Array {
  if (list.values.length < count) list.values = new Int32Array(withRoom(count));
  return list.values.subarray(0, count).fill(0);
}

/** The data that it gives lies in its lists, and lasts until it packs again. */
export class RoutePacker {
  readonly liveTimings = new IntList();
  private readonly routeKind = new IntList();
  private readonly routeCalls = new IntList();
  private readonly routeRuns = new IntList();
  private readonly callNode: IntList;
  private readonly callFlags: IntList;
  private readonly callRoute: IntList;
  private readonly runStart: IntList;
  private readonly runTiming: IntList;
  private readonly runSource: IntList;
  private readonly runNext = new IntList();
  private readonly runPrevious = new IntList();
  private readonly nodeStart = new IntList();
  private readonly nodeItems = new IntList();
  /** The start, timing and source of each run not yet packed, earliest first. */
  private readonly waiting = new IntList();

  private readonly timings: RaptorData['timings'];

  constructor({ timings, callStop, tripStart }: TimetableData) {
    this.timings = timings;
    [this.callNode, this.callFlags, this.callRoute] = [1, 2, 3].map(
      () => new IntList(callStop.length)
    );
    [this.runStart, this.runTiming, this.runSource] = [1, 2, 3].map(
      () => new IntList(2 * tripStart.length)
    );
  }

  /** Runs come nearly in order, so an insertion sort has little to move. */
  addRun(start: number, timing: number, source: number): void {
    const { waiting } = this;
    let at = waiting.extend(3);
    const { values } = waiting;
    for (; at > 0 && values[at - 3] > start; at -= 3) {
      for (let i = at; i < at + 3; i++) values[i] = values[i - 3];
    }
    values[at] = start;
    values[at + 1] = timing;
    values[at + 2] = source;
  }

  get hasRuns(): boolean {
    return this.waiting.length > 0;
  }

  /** Packs the runs added, in as many routes as keeps them from overtaking. */
  pack(pattern: StopPattern): void {
    while (this.hasRuns) {
      this.routeCalls.push(this.callNode.length);
      this.routeRuns.push(this.runStart.length);
      this.packCalls(pattern);
      this.routeKind.push(pattern.kind);
      this.packRuns(pattern.nodes.length);
    }
  }

  finish(
    { origin, firstDay, dayCount, liveRows }: DataHeader,
    nodeCount: number
  ): RaptorData {
    const runCount = this.runStart.length;
    this.routeCalls.push(this.callNode.length);
    this.routeRuns.push(runCount);
    const take = (list: IntList): Int32Array => {
      const values = list.view();
      list.length = 0;
      return values;
    };
    return {
      origin,
      firstDay,
      dayCount,
      liveRows,
      timings: this.timings,
      liveTimings: take(this.liveTimings),
      nodeCalls: this.callsByNode(nodeCount),
      routeKind: take(this.routeKind),
      routeCalls: take(this.routeCalls),
      routeRuns: take(this.routeRuns),
      callNode: take(this.callNode),
      callFlags: new Uint8Array(take(this.callFlags)),
      callRoute: take(this.callRoute),
      runStart: take(this.runStart),
      runTiming: take(this.runTiming),
      runSource: take(this.runSource),
      runNext: zerosIn(this.runNext, runCount),
      runPrevious: zerosIn(this.runPrevious, runCount),
    };
  }

  private callsByNode(nodeCount: number): PackedLists {
    const callNode = this.callNode.view();
    const start = zerosIn(this.nodeStart, nodeCount + 1);
    const items = zerosIn(this.nodeItems, callNode.length);
    for (let call = 0; call < items.length; call++) start[callNode[call]]++;
    for (let node = 0; node < nodeCount; node++) start[node + 1] += start[node];
    for (let call = items.length - 1; call >= 0; call--) {
      items[--start[callNode[call]]] = call;
    }
    return { start, items };
  }

  private packCalls({ nodes, flags }: StopPattern): void {
    const { callNode, callFlags, callRoute } = this;
    const first = callNode.extend(nodes.length);
    callFlags.extend(nodes.length);
    callRoute.extend(nodes.length);
    callNode.values.set(nodes, first);
    callFlags.values.set(flags, first);
    callRoute.values.fill(this.routeKind.length, first, callRoute.length);
  }

  /** Leaves waiting those that would overtake the one before. */
  private packRuns(calls: number): void {
    const { waiting, runStart, runTiming, runSource } = this;
    const { values, length } = waiting;
    let left = 0;
    let lastStart = values[0];
    let lastTiming = values[1];
    for (let at = 0; at < length; at += 3) {
      const start = values[at];
      const timing = values[at + 1];
      if (
        timing !== lastTiming &&
        this.overtakes(timing, lastTiming, start - lastStart, calls)
      ) {
        for (let i = 0; i < 3; i++) values[left++] = values[at + i];
        continue;
      }
      runStart.push((lastStart = start));
      runTiming.push((lastTiming = timing));
      runSource.push(values[at + 2]);
    }
    waiting.length = left;
  }

  /** Whether a run is anywhere ahead of another, which left `headway` before. */
  private overtakes(
    timing: number,
    other: number,
    headway: number,
    calls: number
  ): boolean {
    const times = timing < 0 ? this.liveTimings.values : this.timings;
    const others = other < 0 ? this.liveTimings.values : this.timings;
    const at = timing < 0 ? ~timing : timing;
    const otherAt = other < 0 ? ~other : other;
    const otherEnd = others[otherAt + calls * 2 - 1];
    for (let slot = 0; slot < calls * 2; slot++) {
      const time = times[at + slot] + headway;
      if (time >= otherEnd) return false;
      if (time < others[otherAt + slot]) return true;
    }
    return false;
  }
}
