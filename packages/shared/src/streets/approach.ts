// The way in to a zone, as a driver would give it.
import {
  isFlag,
  isNumber,
  isText,
  oneOf,
  orNull,
  shaped,
} from '../helpers/guards';
import { HANDS, type Approach } from '../model/zones';
import { directionOf, mayDrive, type StreetGraph } from './graph';
import { kerbOf, type Kerbside } from './kerb';
import { USE } from './streetData';
import { shortStreetName } from './streetNames';
import { turnsOf } from './turns';

export const isApproach = shaped<Approach>({
  bearing: isNumber,
  from: orNull(isText),
  hand: oneOf(HANDS),
  oneWay: isFlag,
  turnsAtEnd: isFlag,
});

const LOOK_BACK_METRES = 600;
const HEADINGS = ['north', 'east', 'south', 'west'];
const DIAGONALS = ['north-east', 'south-east', 'south-west', 'north-west'];
/** Degrees from a diagonal within which neither of its neighbours would do. */
const DIAGONAL_WITHIN = 15;

/** Looks back up the street. A lane is named only where no street leads straight in. */
function wayIn(
  graph: StreetGraph,
  berthArc: number
): Pick<Approach, 'from' | 'turnsAtEnd'> {
  const { names, name, use, metres } = graph;
  const own = name[berthArc >> 1];
  const isOwn = (arc: number): boolean => [own, 0].includes(name[arc >> 1]);
  const isMinor = (arc: number): boolean =>
    (use[arc >> 1] & (USE.lane | USE.localOnly)) !== 0;
  let byLane: ReturnType<typeof wayIn> | undefined;
  const seen = new Set([berthArc]);
  const queue = [{ arc: berthArc, back: 0, turnsAtEnd: false }];
  for (let step = queue.shift(); step; step = queue.shift()) {
    const { back, turnsAtEnd } = step;
    for (const arc of turnsOf(graph).from[step.arc]) {
      if (seen.has(arc)) continue;
      seen.add(arc);
      const way = { from: names[name[arc >> 1]], turnsAtEnd };
      if (!isOwn(arc) && !isMinor(arc))
        return turnsAtEnd && byLane?.turnsAtEnd === false ? byLane : way;
      if (!isOwn(arc)) byLane ??= way;
      else if (back < LOOK_BACK_METRES)
        queue.push({
          arc,
          back: back + metres[arc >> 1],
          turnsAtEnd: turnsAtEnd || arc === (step.arc ^ 1),
        });
    }
    queue.sort((a, b) => a.back - b.back);
  }
  return byLane ?? { from: null, turnsAtEnd: false };
}

/** Null where no road reaches the zone. */
export function approachTo(
  graph: StreetGraph,
  zone: Kerbside
): Approach | null {
  const { berth, hand } = kerbOf(graph, zone);
  if (!berth) return null;
  const { x, y } = directionOf(graph, berth.arc);
  return {
    bearing: Math.round((Math.atan2(x, y) * 180) / Math.PI + 360) % 360,
    hand,
    oneWay: !mayDrive(graph, berth.arc ^ 1),
    ...wayIn(graph, berth.arc),
  };
}

/** "From King St, heading south · on your right". */
export function describeApproach(approach: Approach): string {
  const { bearing, from, hand, turnsAtEnd } = approach;
  const heading =
    Math.abs((bearing % 90) - 45) < DIAGONAL_WITHIN
      ? DIAGONALS[Math.floor(bearing / 90)]
      : HEADINGS[Math.round(bearing / 90) % HEADINGS.length];
  const side = `${heading} · on your ${hand}`;
  if (from === null) return `Heading ${side}`;
  const onward = turnsAtEnd ? 'turn at the end and head' : 'heading';
  return `From ${shortStreetName(from)}, ${onward} ${side}`;
}
