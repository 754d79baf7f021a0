// Why a docket cannot be planned.
import { formatClockFrom, formatDuration } from '../time/format';
import { toWallTime } from '../time/sydney';
import { stayLimitMin } from '../model/vehicles';
import { ZONE_WORDING, holidayOn, isInCbd, zoneStatus } from '../zones';
import { CLOSE_WALK_METRES, RUN_TIMING, type RunRequest } from './model';
import type { Errand } from './survey';

export const NOT_FOUND = 'Address not found';
export const OUTSIDE_CBD = `Outside the CBD. ${ZONE_WORDING.outsideCbd}`;

export function whyLeftOut(
  { zones, routes, vehicle, startsAt, lastZoneId, fullUntil = {} }: RunRequest,
  { door, job, options }: Errand,
  earliest: number
): string {
  if (options.length > 0) {
    const ids = options.map(({ zone }) => zones[zone].id);
    if (ids.some(id => id in fullUntil))
      return 'The zones within reach are full. It is tried again in a few minutes';
    return ids.every(id => id === lastZoneId)
      ? 'Its only zone is the one just used, and a stay cannot be renewed on the spot'
      : 'There is no time left for it in the zones within reach';
  }
  const { metres } = routes.walksFrom(door, CLOSE_WALK_METRES);
  const near = zones
    .map((zone, index) => ({
      zone,
      needed:
        RUN_TIMING.stoppingMin +
        job.atDoor / 60 +
        (2 * metres[index]) / RUN_TIMING.walkMetresPerMin,
    }))
    .filter((_, index) => metres[index] <= CLOSE_WALK_METRES);
  if (near.length === 0)
    return isInCbd(door)
      ? 'No usable loading zone is within reach'
      : OUTSIDE_CBD;

  const longEnough = near.filter(
    ({ zone, needed }) => needed <= stayLimitMin(zone, vehicle)
  );
  if (longEnough.length === 0) {
    const needed = Math.ceil(Math.min(...near.map(option => option.needed)));
    const limit = Math.max(
      ...near.map(({ zone }) => stayLimitMin(zone, vehicle))
    );
    return `It needs a stop of ${formatDuration(needed)}, longer than the zones near it allow (${formatDuration(limit)} at most)`;
  }
  const opensAt = Math.min(
    ...longEnough.map(
      ({ zone }) => zoneStatus(zone, vehicle, earliest).nextOpenAt ?? Infinity
    )
  );
  const holiday = holidayOn(toWallTime(earliest).day);
  const cause = holiday
    ? `${holiday.name} is a public holiday, and no zone within reach is open`
    : 'No zone within reach is open for long enough';
  return opensAt < Infinity
    ? `${cause}. Loading from ${formatClockFrom(opensAt, startsAt)}`
    : cause;
}
