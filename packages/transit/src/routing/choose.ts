// Picks, from the journeys that the search finds, those worth offering.
import { MAX_JOURNEYS, type Journey } from '@sydney-transit/shared';
import type { Itinerary } from './optimiseTransfers';

/** A change is as unwelcome as this many more seconds of travel. */
const TRANSFER_COST = 8 * 60;
/** With no extra change, a journey must be this much longer to be pointless. */
const LONG_WAY_ROUND = 60 * 60;
/** The search stops here even if too few journeys were worth offering. */
const MAX_CONSIDERED = 4 * MAX_JOURNEYS;

const durationOf = ({ departure, arrival }: Itinerary): number =>
  arrival - departure;

const toTheSecond = (time: number): number => time;
const asShown = (time: number): number => Math.floor(time / 60);

function dominates(a: Itinerary, b: Itinerary, read = asShown): boolean {
  return (
    read(a.departure) >= read(b.departure) &&
    read(a.arrival) <= read(b.arrival) &&
    a.rides.length <= b.rides.length
  );
}

/** Whether `b` adds over twice as much generalised cost as the time it gains. */
function costsFarLess(a: Itinerary, b: Itinerary): boolean {
  const extraChanges = b.rides.length - a.rides.length;
  const gain =
    Math.max(0, b.departure - a.departure) + Math.max(0, a.arrival - b.arrival);
  const extraCost =
    durationOf(b) - durationOf(a) + extraChanges * TRANSFER_COST;
  return extraCost > 2 * gain + (extraChanges > 0 ? 0 : LONG_WAY_ROUND);
}

/**
 * `candidates` come best first, and the first is kept unless it is beaten to
 * the second. A ride that is no quicker than walking the whole way is left out.
 */
export function chooseItineraries(
  candidates: Iterable<Itinerary>,
  walkSeconds: number | undefined
): Itinerary[] {
  let chosen: Itinerary[] = [];
  let considered = 0;
  for (const next of candidates) {
    const isWorthwhile =
      durationOf(next) < (walkSeconds ?? Infinity) &&
      !chosen.some(kept => dominates(kept, next) || costsFarLess(kept, next));
    if (isWorthwhile) {
      chosen = chosen.filter((kept, i) =>
        i === 0
          ? !dominates(next, kept, toTheSecond)
          : !dominates(next, kept) && !costsFarLess(next, kept)
      );
      chosen.push(next);
    }
    if (chosen.length === MAX_JOURNEYS || ++considered === MAX_CONSIDERED)
      break;
  }
  return chosen;
}

/** The plain walk comes first, unless a direct ride starts and ends within it. */
export function withWalk(walk: Journey, journeys: Journey[]): Journey[] {
  const isBeaten = journeys.some(
    ({ departAt, arriveAt, changes }) =>
      changes === 0 &&
      Date.parse(departAt) >= Date.parse(walk.departAt) &&
      Date.parse(arriveAt) <= Date.parse(walk.arriveAt)
  );
  return isBeaten ? journeys : [walk, ...journeys];
}
