// The changes between a journey's vehicles, judged on its current times.
import type { Journey, Leg } from '../model/transit';
import { HOUR, MINUTE } from '../time/sydney';
import { isRide, legArrival, legDeparture } from './legTimes';

export const TIGHT_CHANGE_MS = 3 * MINUTE;
const LONG_WAIT_MS = HOUR;

export interface Change {
  left: Leg;
  joined: Leg;
  /** From getting off to the next ride's leaving; negative if that is first. */
  gapMs: number;
  state: 'easy' | 'tight' | 'longWait' | 'lost';
}

function stateOf(gapMs: number, walkMs: number): Change['state'] {
  if (gapMs < walkMs) return 'lost';
  if (gapMs < TIGHT_CHANGE_MS) return 'tight';
  return gapMs - walkMs > LONG_WAIT_MS ? 'longWait' : 'easy';
}

export function changesOf({ legs }: Pick<Journey, 'legs'>): Change[] {
  return legs.flatMap((joined, index) => {
    const before = legs.slice(0, index);
    const left = before.filter(isRide).pop();
    if (!left || !isRide(joined) || joined.staysAboard) return [];
    if (left.cancelled || joined.cancelled) return [];
    const walk = before[index - 1];
    const walkMs = isRide(walk) ? 0 : legArrival(walk) - legDeparture(walk);
    const gapMs = legDeparture(joined) - legArrival(left);
    return { left, joined, gapMs, state: stateOf(gapMs, walkMs) };
  });
}

/** Where a journey can no longer be made as it was planned. */
export interface Breakage {
  /** `doubtful`: it is missed at timetable times, and live ones are unknown. */
  cause: 'cancelled' | 'missed' | 'doubtful';
  /** The ride that cannot be taken. */
  ride: Leg;
  /** The last ride that can; null when the first cannot. */
  lastGood: Leg | null;
}

export function breakageOf(journey: Journey): Breakage | null {
  const missed = changesOf(journey).find(({ state }) => state === 'lost');
  const rides = journey.legs.filter(isRide);
  const index = rides.findIndex(leg => leg.cancelled || leg === missed?.joined);
  if (index < 0) return null;
  const ride = rides[index];
  return {
    cause: ride.cancelled ? 'cancelled' : 'missed',
    ride,
    lastGood: rides[index - 1] ?? null,
  };
}

/** With live times lost, what they last showed stands, and the timetable only raises a doubt. */
export function breakageWithoutLive(
  lastLive: Journey,
  shown: Journey
): Breakage | null {
  const planned = breakageOf(shown);
  return (
    breakageOf(lastLive) ??
    (planned?.cause === 'missed' ? { ...planned, cause: 'doubtful' } : planned)
  );
}
