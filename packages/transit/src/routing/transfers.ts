// Every transfer from one service to another: at the same stop, by one walk, or
// as transfers.txt lists it.
import {
  CAN_BOARD,
  type StopIndex,
  type TransferRule,
} from '../timetable/layout';
import { packLists, type PackedLists } from '../collections/packed';
import type { Timetable } from '../timetable/timetable';
import { IntList } from '../collections/pools';
import { endsOfRule, type NodeKey, type Nodes } from './nodes';
import { walkMetres, walkSeconds, type Walking } from './walking';

/** Allowed on top of any walk, to get off one vehicle and onto the next. */
const TRANSFER_SLACK = 60;
/** Stops this near are always linked. */
const NEARBY_METRES = 100;
/** Out to here, a stop is linked if it is the nearest of some pattern. */
const MAX_TRANSFER_METRES = 800;

/** Offsets in one transfer. A node's list holds its transfers end to end. */
export const TRANSFER = {
  node: 0,
  seconds: 1,
  /** Zero where the walking limit does not apply. */
  metres: 2,
  size: 3,
} as const;

export interface Transfers {
  /** By the node alighted at. */
  onward: PackedLists;
  /** By the node boarded at. */
  inward: PackedLists;
}

/** GTFS ranks trips above routes; after that a platform outranks its station. */
function precision(timetable: Timetable, end: NodeKey, key: NodeKey): number {
  const applies =
    (end.stop === key.stop || end.stop === timetable.stationOf(key.stop)) &&
    (end.route === undefined || end.route === key.route) &&
    (end.trip === undefined || end.trip === key.trip);
  if (!applies) return -Infinity;
  const service = end.trip !== undefined ? 9 : end.route !== undefined ? 3 : 0;
  return service + Number(end.stop === key.stop);
}

class TransferFinder {
  /** The node left, followed by the fields of TRANSFER. */
  readonly rows = new IntList();
  private readonly rulesFrom = new Map<number, TransferRule[]>();
  /** For each pattern, the last stop from which it was found within reach. */
  private readonly reachedFrom: Int32Array;

  constructor(
    private readonly timetable: Timetable,
    private readonly walking: Walking,
    private readonly nodes: Nodes
  ) {
    this.reachedFrom = new Int32Array(timetable.patternCount).fill(-1);
    for (const rule of timetable.data.transfers) {
      for (const stop of timetable.stopsWithin(rule.from)) {
        const rules = this.rulesFrom.get(stop);
        if (rules) rules.push(rule);
        else this.rulesFrom.set(stop, [rule]);
      }
    }
  }

  addTransfersFrom(from: StopIndex): void {
    const { timetable, nodes } = this;
    const walks = this.walksFrom(from);
    const listed = (this.rulesFrom.get(from) ?? []).flatMap(rule =>
      timetable.stopsWithin(rule.to)
    );
    for (const to of new Set([...walks.keys(), ...listed])) {
      for (const left of nodes.at(from)) {
        for (const joined of nodes.at(to)) {
          this.addTransfer(left, joined, walks.get(to));
        }
      }
    }
  }

  /** The metres that count against the walking limit, by stop. */
  private walksFrom(from: StopIndex): Map<StopIndex, number> {
    const { timetable, walking } = this;
    const spot = walking.spotOf(from);
    const walks = new Map<StopIndex, number>();
    for (const near of walking.stopsAround(spot, MAX_TRANSFER_METRES)) {
      const { stop, metres } = near;
      if (metres > NEARBY_METRES && !this.hasNewPattern(from, stop)) continue;
      if (!walking.isPossible(spot, walking.spotOf(stop), metres)) continue;
      this.notePatterns(from, stop);
      walks.set(stop, metres);
    }
    for (const stop of timetable.stopsWithin(timetable.stationOf(from))) {
      walks.set(stop, 0);
    }
    return walks;
  }

  private isBoardable(call: number): boolean {
    const { callFlags, callPattern } = this.timetable.data;
    const isLast = callPattern[call + 1] !== callPattern[call];
    return !isLast && (callFlags[call] & CAN_BOARD) !== 0;
  }

  private hasNewPattern(from: StopIndex, stop: StopIndex): boolean {
    const { stopCalls, callPattern } = this.timetable.data;
    for (let i = stopCalls.start[stop]; i < stopCalls.start[stop + 1]; i++) {
      const call = stopCalls.items[i];
      const isNew = this.reachedFrom[callPattern[call]] !== from;
      if (isNew && this.isBoardable(call)) return true;
    }
    return false;
  }

  private notePatterns(from: StopIndex, stop: StopIndex): void {
    const { stopCalls, callPattern } = this.timetable.data;
    for (let i = stopCalls.start[stop]; i < stopCalls.start[stop + 1]; i++) {
      const call = stopCalls.items[i];
      if (this.isBoardable(call)) this.reachedFrom[callPattern[call]] = from;
    }
  }

  private ruleFor(from: NodeKey, to: NodeKey): TransferRule | undefined {
    let best: TransferRule | undefined;
    let bestScore = -1;
    for (const rule of this.rulesFrom.get(from.stop) ?? []) {
      const [ruleFrom, ruleTo] = endsOfRule(rule);
      const score =
        precision(this.timetable, ruleFrom, from) +
        precision(this.timetable, ruleTo, to);
      if (score > bestScore) [best, bestScore] = [rule, score];
    }
    return best;
  }

  private addTransfer(left: number, joined: number, walked?: number): void {
    const { timetable, nodes, rows } = this;
    const from = nodes.keyOf(left);
    const to = nodes.keyOf(joined);
    const rule = this.ruleFor(from, to);
    if (rule ? rule.kind === 'forbidden' : walked === undefined) return;
    const metres =
      walked ||
      walkMetres(timetable.stopPoint(from.stop), timetable.stopPoint(to.stop));
    const usual =
      rule?.kind === 'timed' ? 0 : TRANSFER_SLACK + walkSeconds(metres);
    rows.push(left);
    rows.push(joined);
    rows.push(rule?.seconds ?? usual);
    rows.push(rule ? 0 : (walked ?? 0));
  }
}

export function findTransfers(
  timetable: Timetable,
  walking: Walking,
  nodes: Nodes
): Transfers {
  const finder = new TransferFinder(timetable, walking, nodes);
  for (let stop = 0 as StopIndex; stop < timetable.stopCount; stop++) {
    finder.addTransfersFrom(stop);
  }
  const { values, length } = finder.rows;
  const listBy = (end: 0 | 1): PackedLists =>
    packLists(nodes.count, add => {
      for (let row = 0; row < length; row += 1 + TRANSFER.size) {
        const node = values[row + end];
        add(node, values[row + 1 - end]);
        add(node, values[row + 1 + TRANSFER.seconds]);
        add(node, values[row + 1 + TRANSFER.metres]);
      }
    });
  return { onward: listBy(0), inward: listBy(1) };
}

/** The time that a transfer takes, or undefined where there is none. */
export function transferSeconds(
  { onward: { start, items } }: Transfers,
  from: number,
  to: number,
  maxWalk: number
): number | undefined {
  for (let at = start[from]; at < start[from + 1]; at += TRANSFER.size) {
    if (
      items[at + TRANSFER.node] === to &&
      items[at + TRANSFER.metres] <= maxWalk
    ) {
      return items[at + TRANSFER.seconds];
    }
  }
  return undefined;
}
