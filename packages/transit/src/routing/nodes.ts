// The search keeps its times by node. A stop is a node, with the same index.
// Where transfers.txt singles out a route or a trip at a stop, those calls get
// a node of their own, so that a transfer depends only on its two nodes.
import type {
  RouteIndex,
  StopIndex,
  TransferRule,
  TripIndex,
} from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';

/** Transfers at a stop grow with the square of its nodes. */
const MAX_NODES_AT_STOP = 64;

export interface NodeKey {
  stop: StopIndex;
  route?: RouteIndex;
  trip?: TripIndex;
}

export function endsOfRule(rule: TransferRule): [NodeKey, NodeKey] {
  return [
    { stop: rule.from, route: rule.fromRoute, trip: rule.fromTrip },
    { stop: rule.to, route: rule.toRoute, trip: rule.toTrip },
  ];
}

export class Nodes {
  /** The trips that have a node of their own somewhere. */
  readonly tripsWithNodes = new Set<number>();
  private readonly extraKeys: NodeKey[] = [];
  private readonly extrasAt = new Map<number, number[]>();

  constructor(private readonly timetable: Timetable) {
    for (const end of timetable.data.transfers.flatMap(endsOfRule)) {
      const { trip } = end;
      const route =
        trip === undefined
          ? end.route
          : timetable.patternRoute(timetable.tripPattern(trip));
      if (route === undefined) continue;
      for (const stop of timetable.stopsWithin(end.stop)) {
        this.add({ stop, route, trip });
      }
    }
  }

  get count(): number {
    return this.timetable.stopCount + this.extraKeys.length;
  }

  keyOf(node: number): NodeKey {
    const extra = node - this.timetable.stopCount;
    return extra < 0 ? { stop: node as StopIndex } : this.extraKeys[extra];
  }

  at(stop: StopIndex): number[] {
    return [stop, ...(this.extrasAt.get(stop) ?? [])];
  }

  forCall(stop: number, route: RouteIndex, trip?: TripIndex): number {
    if (!this.extrasAt.has(stop)) return stop;
    return this.find(stop, route, trip) ?? this.find(stop, route) ?? stop;
  }

  private find(
    stop: number,
    route?: RouteIndex,
    trip?: TripIndex
  ): number | undefined {
    return this.extrasAt.get(stop)?.find(node => {
      const key = this.keyOf(node);
      return key.route === route && key.trip === trip;
    });
  }

  private add(key: NodeKey): void {
    const extras = this.extrasAt.get(key.stop) ?? [];
    const isKnown = this.find(key.stop, key.route, key.trip) !== undefined;
    if (isKnown || extras.length >= MAX_NODES_AT_STOP) return;
    this.extrasAt.set(key.stop, [...extras, this.count]);
    this.extraKeys.push(key);
    if (key.trip !== undefined) this.tripsWithNodes.add(key.trip);
  }
}
