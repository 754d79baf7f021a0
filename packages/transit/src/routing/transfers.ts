// Every transfer from one service to another: at the same stop, by one walk, or
// as transfers.txt lists it.
import {
  TIGHT_CHANGE_MS,
  SECOND,
  distanceMetres,
} from '@sydney-transit/shared';
import { NONE, packLists, type PackedLists } from '../collections/packed';
import { IntList } from '../collections/pools';
import {
  CAN_BOARD,
  type StopIndex,
  type TransferRule,
} from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import { endsOfRule, type NodeKey, type Nodes } from './nodes';
import { walkMetres, walkSeconds, type Walking } from './walking';

/** Allowed on top of any walk, to get off one vehicle and onto the next. */
const TRANSFER_SLACK = 60;
/** Stairs, gates and crossings do not show in a straight line. */
const MIN_SECONDS_BETWEEN_STOPS = TIGHT_CHANGE_MS / SECOND;
/** Consecutive platforms this close are the two sides of one island. */
const CROSS_PLATFORM_METRES = 15;
/** Stops this near are always linked. */
const NEARBY_METRES = 100;
/** Out to here, a stop is linked if it is the nearest of some pattern. */
const MAX_TRANSFER_METRES = 800;
/** About what a node has on average. */
const USUAL_TRANSFERS = 6;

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

function isCrossPlatform(
  timetable: Timetable,
  a: StopIndex,
  b: StopIndex
): boolean {
  const numberOf = (stop: StopIndex): number =>
    Number(timetable.stopPlatform(stop) ?? NaN);
  return (
    timetable.stationOf(a) === timetable.stationOf(b) &&
    distanceMetres(timetable.stopPoint(a), timetable.stopPoint(b)) <=
      CROSS_PLATFORM_METRES &&
    Math.abs(numberOf(a) - numberOf(b)) === 1
  );
}

class TransferFinder {
  /** Lists for the nodes in order, as in `Transfers.onward`. */
  readonly items: IntList;
  private readonly rulesFrom = new Map<number, TransferRule[]>();
  /** For each pattern, the last node from which it was found within reach. */
  private readonly reachedFrom: Int32Array;
  /** For each stop, the patterns that can be boarded there. */
  private readonly boardable: PackedLists;

  constructor(
    private readonly timetable: Timetable,
    private readonly walking: Walking,
    private readonly nodes: Nodes
  ) {
    this.items = new IntList(nodes.count * USUAL_TRANSFERS * TRANSFER.size);
    this.reachedFrom = new Int32Array(timetable.patternCount).fill(NONE);
    const { callStop, callPattern, callFlags, patternCalls } = timetable.data;
    this.boardable = packLists(timetable.stopCount, add =>
      callPattern.forEach((pattern, call) => {
        const isLast = call + 1 === patternCalls[pattern + 1];
        if (!isLast && callFlags[call] & CAN_BOARD)
          add(callStop[call], pattern);
      })
    );
    for (const rule of timetable.data.transfers) {
      for (const stop of timetable.stopsWithin(rule.from)) {
        if (!this.rulesFrom.get(stop)?.push(rule))
          this.rulesFrom.set(stop, [rule]);
      }
    }
  }

  addTransfersFrom(node: number): void {
    const { timetable, nodes } = this;
    const from = nodes.keyOf(node);
    if (!this.walking.isInUse(from.stop)) return;
    const walks = this.walksFrom(from.stop, node);
    const rules = (this.rulesFrom.get(from.stop) ?? []).filter(
      rule => precision(timetable, endsOfRule(rule)[0], from) >= 0
    );
    for (const stop of rules.flatMap(rule => timetable.stopsWithin(rule.to))) {
      if (!walks.has(stop)) walks.set(stop, NONE);
    }
    walks.forEach((metres, stop) => {
      for (const joined of nodes.at(stop)) {
        const rule =
          rules.length > 0 ? this.bestRule(rules, from, joined) : undefined;
        if (rule ? rule.kind === 'forbidden' : metres === NONE) continue;
        this.items.push(joined);
        this.items.push(
          rule?.seconds ??
            (rule?.kind === 'timed'
              ? 0
              : this.usualSeconds(from.stop, stop, metres))
        );
        this.items.push(rule ? 0 : metres);
      }
    });
  }

  /** The metres that count against the walking limit, by stop. */
  private walksFrom(from: StopIndex, node: number): Map<StopIndex, number> {
    const { timetable, walking } = this;
    const walks = new Map<StopIndex, number>();
    for (const { stop, metres } of walking.walksFrom(
      walking.spotOf(from),
      MAX_TRANSFER_METRES
    )) {
      if (this.reachPatterns(stop, node) || metres <= NEARBY_METRES)
        walks.set(stop, metres);
    }
    for (const stop of timetable.stopsWithin(timetable.stationOf(from))) {
      if (walking.isInUse(stop)) walks.set(stop, 0);
    }
    return walks;
  }

  /** Whether a pattern can be boarded at the stop, and at none nearer the node. */
  private reachPatterns(stop: StopIndex, node: number): boolean {
    const { reachedFrom } = this;
    const { start, items } = this.boardable;
    let isAnyNew = false;
    for (let at = start[stop]; at < start[stop + 1]; at++) {
      if (reachedFrom[items[at]] === node) continue;
      reachedFrom[items[at]] = node;
      isAnyNew = true;
    }
    return isAnyNew;
  }

  private bestRule(
    rules: TransferRule[],
    from: NodeKey,
    joined: number
  ): TransferRule | undefined {
    let best: TransferRule | undefined;
    let bestScore = -1;
    for (const rule of rules) {
      const [ruleFrom, ruleTo] = endsOfRule(rule);
      const score =
        precision(this.timetable, ruleFrom, from) +
        precision(this.timetable, ruleTo, this.nodes.keyOf(joined));
      if (score > bestScore) [best, bestScore] = [rule, score];
    }
    return best;
  }

  /** `metres` is measured again unless it is above zero. */
  private usualSeconds(from: StopIndex, to: StopIndex, metres: number): number {
    const { timetable } = this;
    if (from === to) return TRANSFER_SLACK;
    const walked =
      metres > 0
        ? metres
        : walkMetres(timetable.stopPoint(from), timetable.stopPoint(to));
    const seconds = TRANSFER_SLACK + walkSeconds(walked);
    return isCrossPlatform(timetable, from, to)
      ? seconds
      : Math.max(seconds, MIN_SECONDS_BETWEEN_STOPS);
  }
}

function reversed({ start: from, items: onward }: PackedLists): PackedLists {
  const start = new Int32Array(from.length);
  const items = new Int32Array(onward.length);
  for (let at = 0; at < onward.length; at += TRANSFER.size) {
    start[onward[at + TRANSFER.node]] += TRANSFER.size;
  }
  for (let node = 1; node < start.length; node++)
    start[node] += start[node - 1];
  for (let node = from.length - 2; node >= 0; node--) {
    for (let at = from[node]; at < from[node + 1]; at += TRANSFER.size) {
      const slot = (start[onward[at + TRANSFER.node]] -= TRANSFER.size);
      items[slot + TRANSFER.node] = node;
      items[slot + TRANSFER.seconds] = onward[at + TRANSFER.seconds];
      items[slot + TRANSFER.metres] = onward[at + TRANSFER.metres];
    }
  }
  return { start, items };
}

export function findTransfers(
  timetable: Timetable,
  walking: Walking,
  nodes: Nodes
): Transfers {
  const finder = new TransferFinder(timetable, walking, nodes);
  const start = new Int32Array(nodes.count + 1);
  for (let node = 0; node < nodes.count; node++) {
    finder.addTransfersFrom(node);
    start[node + 1] = finder.items.length;
  }
  const onward = { start, items: finder.items.view() };
  return { onward, inward: reversed(onward) };
}

export function findTransfer(
  { onward: { start, items } }: Transfers,
  from: number,
  to: number
): { seconds: number; metres: number } | undefined {
  for (let at = start[from]; at < start[from + 1]; at += TRANSFER.size) {
    if (items[at + TRANSFER.node] !== to) continue;
    return {
      seconds: items[at + TRANSFER.seconds],
      metres: items[at + TRANSFER.metres],
    };
  }
  return undefined;
}
