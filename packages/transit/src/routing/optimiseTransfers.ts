// The search takes the first stops that work. This moves a journey to the
// stops that a person would use: less walking, and easier changes.
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { NONE, listAt } from '../collections/packed';
import { findTransfer, type Transfers } from './transfers';
import type { AccessEgress } from './raptor';
import {
  arrivalAt,
  callOf,
  departureAt,
  type Ride,
  type RaptorData,
  type TripSegment,
  lastPosition,
} from './raptorData';
import type { Direction } from './direction';
import { walkSeconds } from './walking';

/** Spare time beyond this makes a change no safer. */
const AMPLE_SECONDS = 180;

/** A journey, in seconds after the data's origin. */
export interface Itinerary {
  departure: number;
  arrival: number;
  access: AccessEgress;
  rides: Ride[];
  egress: AccessEgress;
}

export interface TransferContext {
  /** Of the services that do run. */
  forwards: Direction;
  transfers: Transfers;
  /** By node. */
  access: Map<number, AccessEgress>;
  egress: Map<number, AccessEgress>;
}

/** The times within which the journey must stay. */
interface TimeWindow {
  earliest: number;
  latest: number;
}

interface StopOption {
  position: number;
  node: number;
  time: number;
}

function optionsOn(
  data: RaptorData,
  { run, from, to }: TripSegment,
  flag: typeof CAN_BOARD | typeof CAN_ALIGHT
): StopOption[] {
  const [first, last, timeOf] =
    flag === CAN_BOARD
      ? [0, to - 1, departureAt]
      : [from + 1, lastPosition(data, run), arrivalAt];
  const firstCall = callOf(data, run, 0);
  const options: StopOption[] = [];
  for (let position = first; position <= last; position++) {
    if ((data.callFlags[firstCall + position] & flag) === 0) continue;
    const node = data.callNode[firstCall + position];
    options.push({ position, node, time: timeOf(data, run, position) });
  }
  return options;
}

/**
 * The best stop at one end, where a minute on foot costs as much as two aboard.
 * `outwards` is 1 at the journey's end and -1 at its start.
 */
function bestEnd(
  options: StopOption[],
  walks: Map<number, AccessEgress>,
  outwards: number,
  limit: number
): { position: number; walk: AccessEgress; time: number } {
  const [best] = options
    .flatMap(({ position, node, time: aboard }) => {
      const walk = walks.get(node);
      if (!walk) return [];
      const time = aboard + outwards * walk.seconds;
      const cost = outwards * time + walkSeconds(walk.metres);
      return outwards * (time - limit) > 0
        ? []
        : { position, walk, time, cost };
    })
    .sort((a, b) => a.cost - b.cost);
  return best;
}

function chooseTransferStops(
  context: TransferContext,
  left: TripSegment,
  joined: TripSegment
): void {
  const { transfers } = context;
  const { data, maxWalk } = context.forwards;
  const boardings = optionsOn(data, joined, CAN_BOARD);
  let bestCost = Infinity;
  for (const off of optionsOn(data, left, CAN_ALIGHT)) {
    for (const on of boardings) {
      if (on.time < off.time) continue;
      const transfer = findTransfer(transfers, off.node, on.node);
      if (!transfer || transfer.metres > maxWalk) continue;
      const spare = on.time - off.time - transfer.seconds;
      if (spare < 0) continue;
      const effort = transfer.seconds + walkSeconds(transfer.metres) / 2;
      const cost = effort - Math.min(spare, AMPLE_SECONDS) / 4;
      if (cost >= bestCost) continue;
      [bestCost, left.to, joined.from] = [cost, off.position, on.position];
    }
  }
}

/**
 * Working backwards finds the last service that will do. Between two changes,
 * a person takes the first one, and keeps the spare time in hand.
 */
function takeFirstService(
  { forwards, transfers }: TransferContext,
  left: TripSegment,
  found: TripSegment
): TripSegment {
  const { data } = forwards;
  const { callNode, callFlags, callRoute, routeCalls, nodeCalls } = data;
  const off = callNode[callOf(data, left.run, left.to)];
  const on = callNode[callOf(data, found.run, found.from)];
  const goal = callNode[callOf(data, found.run, found.to)];
  const ready =
    arrivalAt(data, left.run, left.to) +
    (findTransfer(transfers, off, on)?.seconds ?? 0);
  let best = found;
  for (const call of listAt(nodeCalls, on)) {
    const route = callRoute[call];
    if (!forwards.allows(route) || (callFlags[call] & CAN_BOARD) === 0)
      continue;
    const from = call - routeCalls[route];
    const nodes = callNode.subarray(routeCalls[route], routeCalls[route + 1]);
    const to = nodes.indexOf(goal, from + 1);
    if (to === NONE || (callFlags[call + to - from] & CAN_ALIGHT) === 0)
      continue;
    const run = forwards.earliestRun(route, from, ready);
    if (run === NONE) continue;
    if (arrivalAt(data, run, to) < arrivalAt(data, best.run, best.to)) {
      best = { run, from, to };
    }
  }
  return best;
}

export function optimiseTransfers(
  context: TransferContext,
  found: Ride[],
  window: TimeWindow
): Itinerary {
  const { access, egress } = context;
  const { data } = context.forwards;
  const rides = found.map(ride => ride.map(segment => ({ ...segment })));
  for (let i = 1; i < rides.length - 1; i++) {
    if (rides[i].length > 1) continue;
    const left = rides[i - 1][rides[i - 1].length - 1];
    rides[i] = [takeFirstService(context, left, rides[i][0])];
  }
  const segments = rides.flat();
  const [first, last] = [segments[0], segments[segments.length - 1]];

  const boardings = optionsOn(data, first, CAN_BOARD);
  const start = bestEnd(boardings, access, -1, window.earliest);
  first.from = start.position;
  const alightings = optionsOn(data, last, CAN_ALIGHT);
  const end = bestEnd(alightings, egress, 1, window.latest);
  last.to = end.position;
  rides.slice(1).forEach(([joined], i) => {
    chooseTransferStops(context, rides[i][rides[i].length - 1], joined);
  });
  return {
    departure: start.time,
    arrival: end.time,
    access: start.walk,
    rides,
    egress: end.walk,
  };
}
