// How punctual a leg or a whole journey is.
import { punctualityOf, type Punctuality } from '../live/delay';
import type { Journey, Leg } from '../model/transit';
import { isRide } from './legTimes';

export function isJourneyCancelled({ legs }: Journey): boolean {
  return legs.some(leg => leg.cancelled);
}

export function arrivalBadge(leg: Leg): Punctuality {
  const { plannedArr, estimatedArr, cancelled } = leg;
  return punctualityOf({
    plannedTime: plannedArr,
    estimatedTime: estimatedArr,
    cancelled,
  });
}

/** At boarding, as on the stop's board; failing that, at alighting. */
export function legBadge(leg: Leg): Punctuality {
  const { plannedDep, estimatedDep, cancelled } = leg;
  if (estimatedDep === null) return arrivalBadge(leg);
  return punctualityOf({
    plannedTime: plannedDep,
    estimatedTime: estimatedDep,
    cancelled,
  });
}

/** "On time" is a promise, so any doubt outranks it. Leaving early can be missed. */
const CONCERN = ['onTime', 'scheduled', 'early', 'late', 'cancelled'];

/** The most worrying of its rides' departures and late arrivals. Null for a plain walk. */
export function journeyBadge({ legs }: Journey): Punctuality | null {
  const rides = legs.filter(isRide);
  const badges = [
    ...rides.map(legBadge),
    ...rides.map(arrivalBadge).filter(({ state }) => state === 'late'),
  ].sort(
    (a, b) =>
      CONCERN.indexOf(b.state) - CONCERN.indexOf(a.state) ||
      Math.abs(b.delayMinutes ?? 0) - Math.abs(a.delayMinutes ?? 0)
  );
  return badges.length > 0 ? badges[0] : null;
}
