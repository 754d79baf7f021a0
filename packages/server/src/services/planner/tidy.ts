// The search takes the first stops that work. This keeps its vehicles, and
// moves to the stops that a person would use: less walking, easier changes.
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { changeSeconds, type Changes } from './changes';
import type { EndWalk } from './raptor';
import {
  arrivalAt,
  callOf,
  departureAt,
  type Ride,
  type Sheet,
  type Stretch,
  lastPosition,
} from './sheet';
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
  sheet: Sheet;
  changes: Changes;
  maxWalk: number;
  /** By node. */
  firstWalks: Map<number, EndWalk>;
  lastWalks: Map<number, EndWalk>;
}

/** The times within which the journey must stay. */
export interface Span {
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
  const { sheet, changes, maxWalk } = setting;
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

export function tidy(setting: Setting, found: Ride[], span: Span): Itinerary {
  const { sheet, firstWalks, lastWalks } = setting;
  const rides = found.map(ride => ride.map(stretch => ({ ...stretch })));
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
