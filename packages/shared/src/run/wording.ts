// What a driver reads about a run.
import { formatDistance } from '../geo/distance';
import { describeTravel, shortStreetName } from '../streets';
import {
  formatClockFrom,
  formatCount,
  formatDuration,
  formatMinuteOfDay,
} from '../time/format';
import type { LoadingZone } from '../zones';
import { readTimes, type DocketTimes } from './dockets/times';
import {
  CLOSE_WALK_METRES,
  type RunDelivery,
  type Docket,
  type DocketWalk,
  type RunPlan,
  type RunStop,
} from './model';

export const RUN_WORDING = {
  estimate: 'Times are estimates.',
  noAddress: 'No address was found in that text.',
} as const;

const NUMBER_NAMES = 'One Two Three Four Five Six Seven Eight Nine'.split(' ');

/** "after 09:00", "by 10:30", "20 min". */
export function describeTimes({
  earliest,
  latest,
  minutes,
}: DocketTimes): string[] {
  return [
    earliest === null ? '' : `after ${formatMinuteOfDay(earliest)}`,
    latest === null ? '' : `by ${formatMinuteOfDay(latest)}`,
    minutes === null ? '' : `${minutes} min`,
  ].filter(Boolean);
}

/** Warns of the hours when a docket's words say that its door is shut. */
export function describeClosures({ text }: Docket): string | null {
  const hours = readTimes(text).closures.map(range =>
    range.map(formatMinuteOfDay).join('–')
  );
  return hours.length > 0
    ? `Closed ${hours.join(' and ')}: the plan does not avoid this`
    : null;
}

/** "from George St, on your left"; empty where the way in is not known. */
export function describeWayIn({ approach }: LoadingZone): string {
  if (!approach) return '';
  const { from, hand, turnsAtEnd } = approach;
  return [
    from && `from ${shortStreetName(from)}`,
    turnsAtEnd && 'turn at the end',
    `on your ${hand}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Three doors", or "Two doors, 3 dockets" where some share one. */
export function describeDoors(dockets: readonly Docket[]): string {
  const doors = new Set(dockets.map(({ door }) => `${door?.lat},${door?.lon}`));
  const count = formatCount(doors.size, 'door').replace(
    /^\d\b/,
    digit => NUMBER_NAMES[Number(digit) - 1] ?? 'No'
  );
  return doors.size < dockets.length
    ? `${count}, ${dockets.length} dockets`
    : count;
}

/** "Park on Essex St, from George St, on your left. Three doors. Leave by 08:30." */
export function describeRunStop(
  { arriveAt, leaveBy }: RunStop,
  zone: LoadingZone,
  dockets: readonly Docket[]
): string {
  const where = [shortStreetName(zone.street), describeWayIn(zone)];
  return `Park on ${where.filter(Boolean).join(', ')}. ${describeDoors(dockets)}. Leave by ${formatClockFrom(leaveBy, arriveAt)}.`;
}

/** Null for a stop with no wait before it. */
export function describeWait(
  { wait, arriveAt }: RunStop,
  now: number
): string | null {
  if (!wait) return null;
  const until = formatClockFrom(arriveAt, now);
  const cause =
    wait.cause === 'zone'
      ? `the zone can be used from ${until}`
      : `park at ${until}, in time for a door to open`;
  return `Wait ${formatDuration(wait.minutes)} first: ${cause}`;
}

export function describeWalk({ walkMetres, isStraight }: DocketWalk): string {
  const walk = describeTravel({ by: 'walk', metres: walkMetres, isStraight });
  return walkMetres > CLOSE_WALK_METRES
    ? `${walk}: no usable zone within ${formatDistance(CLOSE_WALK_METRES)}`
    : walk;
}

export function describeLateness({ lateMin }: RunDelivery): string | null {
  return lateMin > 0 ? `${formatDuration(lateMin)} late` : null;
}

/** "6 stops · 12 dockets". */
export function describeSize({ stops }: RunPlan): string {
  const dockets = stops.flatMap(({ deliveries }) => deliveries);
  return `${formatCount(stops.length, 'stop')} · ${formatCount(dockets.length, 'docket')}`;
}
