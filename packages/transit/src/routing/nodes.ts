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

const textOf = ({ stop, route, trip }: NodeKey): string =>
  `${stop} ${route} ${trip}`;

export class Nodes {
  readonly tripsWithNodes = new Set<number>();
  /** For each of the timetable's calls, its node unless the trip has its own. */
  readonly ofCalls: Int32Array;
  private readonly extraKeys: NodeKey[] = [];
  private readonly extras = new Map<string, number>();
  private readonly nodesAt = new Map<number, number[]>();

  constructor(private readonly timetable: Timetable) {
    const { transfers, callStop, callPattern, patternRoute } = timetable.data;
    for (const end of transfers.flatMap(endsOfRule)) this.addNodesFor(end);
    this.ofCalls =
      this.extras.size === 0
        ? callStop
        : callStop.map((stop, call) =>
            this.forCall(
              stop as StopIndex,
              patternRoute[callPattern[call]] as RouteIndex
            )
          );
  }

  get count(): number {
    return this.timetable.stopCount + this.extraKeys.length;
  }

  keyOf(node: number): NodeKey {
    const extra = node - this.timetable.stopCount;
    return extra < 0 ? { stop: node as StopIndex } : this.extraKeys[extra];
  }

  at(stop: StopIndex): number[] {
    return this.nodesAt.get(stop) ?? [stop];
  }

  forCall(stop: StopIndex, route: RouteIndex, trip?: TripIndex): number {
    if (!this.nodesAt.has(stop)) return stop;
    return (
      this.extras.get(textOf({ stop, route, trip })) ??
      this.extras.get(textOf({ stop, route })) ??
      stop
    );
  }

  /** Transfers grow with the square of nodes, so a trip gets few. */
  private addNodesFor({ stop: named, route, trip }: NodeKey): void {
    const { timetable } = this;
    for (const stop of timetable.stopsWithin(named)) {
      if (trip !== undefined) {
        const pattern = timetable.tripPattern(trip);
        if (!timetable.patternsAt(stop).some(at => at.pattern === pattern))
          continue;
        this.add({ stop, route: timetable.patternRoute(pattern), trip });
        this.tripsWithNodes.add(trip);
      } else if (route !== undefined) this.add({ stop, route });
    }
  }

  private add(key: NodeKey): void {
    if (this.extras.has(textOf(key))) return;
    this.extras.set(textOf(key), this.count);
    this.nodesAt.set(key.stop, [...this.at(key.stop), this.count]);
    this.extraKeys.push(key);
  }
}
