// How soon a journey leaves, or that it has gone.
import type { Journey } from '../model/transit';
import { formatDuration } from '../time/format';
import { floorToMinute } from '../time/sydney';
import { journeyMinutes } from './duration';
import { isRide, legDeparture } from './legTimes';

/** Further off than this, the clock time says enough. */
const COUNTED_MINUTES = 60;

export interface Leaving {
  /** `hurry`: it is past the time to start walking, but the ride has yet to leave. */
  state: 'later' | 'soon' | 'hurry' | 'left';
  /** "Leaves in 4 min", "Left 2 min ago"; null when it is `later`. */
  label: string | null;
}

const inMinutes = (minutes: number): string =>
  minutes === 0 ? 'now' : `in ${formatDuration(minutes)}`;

export function hasJourneyGone({ departAt }: Journey, now: number): boolean {
  return Date.parse(departAt) < floorToMinute(now);
}

export function leavingOf(journey: Journey, now: number): Leaving {
  const toStart = journeyMinutes(now, Date.parse(journey.departAt));
  if (toStart > COUNTED_MINUTES) return { state: 'later', label: null };
  if (toStart >= 0)
    return { state: 'soon', label: `Leaves ${inMinutes(toStart)}` };
  const ride = journey.legs.find(isRide);
  const toRide = ride ? journeyMinutes(now, legDeparture(ride)) : toStart;
  return ride && toRide >= 0
    ? { state: 'hurry', label: `${ride.routeName} leaves ${inMinutes(toRide)}` }
    : { state: 'left', label: `Left ${formatDuration(-toRide)} ago` };
}
