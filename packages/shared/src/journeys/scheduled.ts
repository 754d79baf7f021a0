// A journey as it is shown once its live times can no longer be vouched for.
import { withoutEstimate } from '../live/delay';
import type { Journey } from '../model/transit';
import { journeyMinutes } from './duration';

export function journeyAsScheduled(journey: Journey): Journey {
  const legs = journey.legs.map(leg => ({
    ...leg,
    estimatedDep: null,
    estimatedArr: null,
    stops: leg.stops.map(withoutEstimate),
  }));
  const departAt = legs[0].plannedDep;
  const arriveAt = legs[legs.length - 1].plannedArr;
  const durationMin = journeyMinutes(
    Date.parse(departAt),
    Date.parse(arriveAt)
  );
  return { ...journey, departAt, arriveAt, durationMin, legs };
}
