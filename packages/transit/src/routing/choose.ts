// Picks, from the journeys that the search finds, those worth offering.
import { MAX_JOURNEYS, type Journey } from '@sydney-transit/shared';
import type { TimeSign } from './direction';
import type { Itinerary } from './optimiseTransfers';

/** A change that gains no more than this many seconds is not made. */
const MIN_TRANSFER_GAIN = 3 * 60;
/** In generalised cost, a change counts as this many seconds of travel. */
const TRANSFER_COST = 8 * 60;
/** With no extra change, a journey must be this much longer to be pointless. */
const LONG_WAY_ROUND = 60 * 60;

export interface RatedItinerary extends Itinerary {
  /** The seconds that it must save to be worth its flaws. */
  penalty: number;
}

const durationOf = ({ departure, arrival }: Itinerary): number =>
  arrival - departure;

const toTheSecond = (time: number): number => time;
const asShown = (time: number): number => Math.floor(time / 60) * 60;

function dominates(a: Itinerary, b: Itinerary): boolean {
  return (
    asShown(a.departure) >= asShown(b.departure) &&
    asShown(a.arrival) <= asShown(b.arrival) &&
    a.rides.length <= b.rides.length
  );
}

/** How much later `b` leaves than `a`, plus how much sooner it arrives. */
function gainOver(a: Itinerary, b: Itinerary, read = asShown): number {
  return (
    Math.max(0, read(b.departure) - read(a.departure)) +
    Math.max(0, read(a.arrival) - read(b.arrival))
  );
}

/** The most time that it would give up for a direct ride with no flaws. */
const allowanceOf = ({ rides, penalty }: RatedItinerary): number =>
  (rides.length - 1) * MIN_TRANSFER_GAIN + penalty;

/** Whether `a` is the simpler, and `b` gains too little to make up for that. */
function displaces(a: RatedItinerary, b: RatedItinerary): boolean {
  const allowance = allowanceOf(b) - allowanceOf(a);
  const gain = Math.min(gainOver(a, b), gainOver(a, b, toTheSecond));
  return allowance > 0 && gain <= allowance;
}

/** Whether `b` adds over twice as much generalised cost as the time it gains. */
function costsFarLess(a: RatedItinerary, b: RatedItinerary): boolean {
  const extraChanges = b.rides.length - a.rides.length;
  const extraCost =
    durationOf(b) -
    durationOf(a) +
    extraChanges * TRANSFER_COST +
    b.penalty -
    a.penalty;
  return (
    extraCost > 2 * gainOver(a, b) + (extraChanges > 0 ? 0 : LONG_WAY_ROUND)
  );
}

export class Shortlist {
  /** Best first: by earliest arrival, or for Arrive By, latest departure. */
  private kept: RatedItinerary[] = [];

  /** A ride must be quicker than `walkSeconds`, the walk the whole way. */
  constructor(
    private readonly sign: TimeSign,
    private readonly walkSeconds = Infinity
  ) {}

  get best(): RatedItinerary[] {
    return this.kept.slice(0, MAX_JOURNEYS);
  }

  /** The soonest is kept unless it is displaced. */
  offer(next: RatedItinerary): void {
    if (durationOf(next) + next.penalty >= this.walkSeconds) return;
    const rivals = this.kept.filter(kept => !displaces(next, kept));
    const isBeaten = rivals.some(
      kept =>
        displaces(kept, next) ||
        dominates(kept, next) ||
        costsFarLess(kept, next)
    );
    if (isBeaten) return;
    this.kept = rivals
      .filter((kept, i) => {
        const isSoonest = i === 0 && this.rankOf(kept) < this.rankOf(next);
        return (
          isSoonest || !(dominates(next, kept) || costsFarLess(next, kept))
        );
      })
      .concat(next)
      .sort((a, b) => this.rankOf(a) - this.rankOf(b));
  }

  /** Whether no journey of this rank or worse could change `best`. */
  isSettledBefore(rank: number): boolean {
    return (
      this.kept.length >= MAX_JOURNEYS &&
      this.best.every(kept => rank > this.rankOf(kept) + allowanceOf(kept) + 60)
    );
  }

  /** Its arrival on the search's forward clock. */
  private rankOf({ departure, arrival }: Itinerary): number {
    return this.sign === 1 ? arrival : -departure;
  }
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
