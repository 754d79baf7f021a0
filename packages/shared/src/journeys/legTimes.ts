// When a leg is expected to start and end: its estimate, or else its plan.
import type { Leg } from '../model/transit';

export const isRide = (leg: Leg): boolean => leg.mode !== 'walk';

export function legDeparture(leg: Leg): number {
  return Date.parse(leg.estimatedDep ?? leg.plannedDep);
}

export function legArrival(leg: Leg): number {
  return Date.parse(leg.estimatedArr ?? leg.plannedArr);
}
