// How punctual a leg or a whole journey is.
import {
  delaySecondsOf,
  punctualityOf,
  punctualityOfDelay,
  type Punctuality,
} from '../live/delay';
import type { Journey, Leg } from '../model/transit';

export function isJourneyCancelled({ legs }: Journey): boolean {
  return legs.some(leg => leg.cancelled);
}

/** At boarding, as on the stop's board; failing that, at alighting. */
function legDelaySeconds(leg: Leg): number | null {
  return (
    delaySecondsOf(leg.plannedDep, leg.estimatedDep) ??
    delaySecondsOf(leg.plannedArr, leg.estimatedArr)
  );
}

export function legBadge(leg: Leg): Punctuality {
  return leg.cancelled
    ? punctualityOf({ plannedTime: '', estimatedTime: null, cancelled: true })
    : punctualityOfDelay(legDelaySeconds(leg));
}

/** Leaving early can be missed, so it outranks running to time. */
const CONCERN = ['scheduled', 'onTime', 'early', 'late', 'cancelled'];

/** That of its most worrying ride. Null for a plain walk. */
export function journeyBadge({ legs }: Journey): Punctuality | null {
  const badges = legs
    .filter(leg => leg.mode !== 'walk')
    .map(legBadge)
    .sort(
      (a, b) =>
        CONCERN.indexOf(b.state) - CONCERN.indexOf(a.state) ||
        Math.abs(b.delayMinutes ?? 0) - Math.abs(a.delayMinutes ?? 0)
    );
  return badges.length > 0 ? badges[0] : null;
}
