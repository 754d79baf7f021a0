// The order of trip results, and how many there are.
import type { Journey, TimeMode } from '../model/transit';
import { isJourneyCancelled } from './badge';

export const MAX_JOURNEYS = 6;

const departure = (journey: Journey): number => Date.parse(journey.departAt);
const arrival = (journey: Journey): number => Date.parse(journey.arriveAt);

const BY_TIME: Record<TimeMode, (a: Journey, b: Journey) => number> = {
  depart: (a, b) => departure(a) - departure(b) || arrival(a) - arrival(b),
  arrive: (a, b) => arrival(b) - arrival(a) || departure(b) - departure(a),
};

/** Earliest departure or latest arrival first, and cancelled ones last. */
export function orderJourneys<Item extends Journey>(
  journeys: readonly Item[],
  timeMode: TimeMode
): Item[] {
  return [...journeys]
    .sort(
      (a, b) =>
        Number(isJourneyCancelled(a)) - Number(isJourneyCancelled(b)) ||
        BY_TIME[timeMode](a, b)
    )
    .slice(0, MAX_JOURNEYS);
}
