// The search takes the first stops that work. This moves a journey to the
// stops that a person would use: less walking, and easier changes.
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { NONE, listAt } from '../collections/packed';
import { changeSeconds, type Changes } from './transfers';
import type { EndWalk } from './raptor';
import {
  arrivalAt,
  callOf,
  departureAt,
  type Ride,
  type Sheet,
  type Stretch,
  lastPosition,
} from './raptorData';
import type { View } from './direction';
import { walkSeconds } from './walking';

/** Spare time beyond this makes a change no safer. */
const AMPLE_SECONDS = 180;

/** A journey on the sheet's clock. */
export interface Itinerary {
  departure: number;
  arrival: number;
  firstWalk: EndWalk;
  rides: Ride[];
  lastWalk: EndWalk;
}

export interface Setting {
  /** Of the services that do run. */
  forwards: View;
  changes: Changes;
  /** By node. */
  firstWalks: Map<number, EndWalk>;
  lastWalks: Map<number, EndWalk>;
}

/** The times within which the journey must stay. */
interface Span {
  earliest: number;
  latest: number;
}

interface Option {
  position: number;
  node: number;
  time: number;
}

function optionsOn(
  sheet: Sheet,
  { run, from, to }: Stretch,
  flag: typeof CAN_BOARD | typeof CAN_ALIGHT
): Option[] {
  const [first, last, timeOf] =
    flag === CAN_BOARD
      ? [0, to - 1, departureAt]
      : [from + 1, lastPosition(sheet, run), arrivalAt];
  const firstCall = callOf(sheet, run, 0);
  const options: Option[] = [];
  for (let position = first; position <= last; position++) {
    if ((sheet.callFlags[firstCall + position] & flag) === 0) continue;
    const node = sheet.callNode[firstCall + position];
    options.push({ position, node, time: timeOf(sheet, run, position) });
  }
  return options;
}

/**
 * The best stop at one end, where a minute on foot costs as much as two aboard.
 * `outwards` is 1 at the journey's end and -1 at its start.
 */
function bestEnd(
  options: Option[],
  walks: Map<number, EndWalk>,
  outwards: number,
  limit: number
): { position: number; walk: EndWalk; time: number } {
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

function easeChange(setting: Setting, left: Stretch, joined: Stretch): void {
  const { changes } = setting;
  const { sheet, maxWalk } = setting.forwards;
  const boardings = optionsOn(sheet, joined, CAN_BOARD);
  let bestCost = Infinity;
  for (const off of optionsOn(sheet, left, CAN_ALIGHT)) {
    for (const on of boardings) {
      if (on.time < off.time) continue;
      const needed = changeSeconds(changes, off.node, on.node, maxWalk);
      if (needed === undefined || on.time - off.time < needed) continue;
      const spare = Math.min(on.time - off.time - needed, AMPLE_SECONDS);
      const cost = needed - spare / 4;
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
  { forwards, changes }: Setting,
  left: Stretch,
  found: Stretch
): Stretch {
  const { sheet, maxWalk } = forwards;
  const { callNode, callFlags, callLane, laneCalls, nodeCalls } = sheet;
  const off = callNode[callOf(sheet, left.run, left.to)];
  const on = callNode[callOf(sheet, found.run, found.from)];
  const goal = callNode[callOf(sheet, found.run, found.to)];
  const ready =
    arrivalAt(sheet, left.run, left.to) +
    (changeSeconds(changes, off, on, maxWalk) ?? 0);
  let best = found;
  for (const call of listAt(nodeCalls, on)) {
    const lane = callLane[call];
    if (!forwards.allows(lane) || (callFlags[call] & CAN_BOARD) === 0) continue;
    const from = call - laneCalls[lane];
    const nodes = callNode.subarray(laneCalls[lane], laneCalls[lane + 1]);
    const to = nodes.indexOf(goal, from + 1);
    if (to === NONE || (callFlags[call + to - from] & CAN_ALIGHT) === 0)
      continue;
    const run = forwards.firstRunFrom(lane, from, ready);
    if (run === NONE) continue;
    if (arrivalAt(sheet, run, to) < arrivalAt(sheet, best.run, best.to)) {
      best = { run, from, to };
    }
  }
  return best;
}

export function tidy(setting: Setting, found: Ride[], span: Span): Itinerary {
  const { firstWalks, lastWalks } = setting;
  const { sheet } = setting.forwards;
  const rides = found.map(ride => ride.map(stretch => ({ ...stretch })));
  for (let i = 1; i < rides.length - 1; i++) {
    if (rides[i].length > 1) continue;
    const left = rides[i - 1][rides[i - 1].length - 1];
    rides[i] = [takeFirstService(setting, left, rides[i][0])];
  }
  const stretches = rides.flat();
  const [first, last] = [stretches[0], stretches[stretches.length - 1]];

  const boardings = optionsOn(sheet, first, CAN_BOARD);
  const start = bestEnd(boardings, firstWalks, -1, span.earliest);
  first.from = start.position;
  const alightings = optionsOn(sheet, last, CAN_ALIGHT);
  const end = bestEnd(alightings, lastWalks, 1, span.latest);
  last.to = end.position;
  rides.slice(1).forEach(([joined], i) => {
    easeChange(setting, rides[i][rides[i].length - 1], joined);
  });
  return {
    departure: start.time,
    arrival: end.time,
    firstWalk: start.walk,
    rides,
    lastWalk: end.walk,
  };
}
