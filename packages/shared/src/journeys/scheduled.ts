// A journey as it is shown once its live times can no longer be vouched for.
import { withoutEstimate } from '../live/delay';
import type { Journey } from '../model/transit';
import { withRides } from './following';

export function journeyAsScheduled(journey: Journey): Journey {
  return withRides(journey, ride => ({
    ...ride,
    estimatedDep: null,
    estimatedArr: null,
    stops: ride.stops.map(withoutEstimate),
  }));
}
