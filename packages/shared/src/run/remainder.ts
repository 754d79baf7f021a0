// What is left of a run to plan: from where, from when, and keeping clear of what.
import type { Point } from '../model/places';
import { HOUR, MINUTE } from '../time/sydney';
import { FULL_FOR, hasMovedOn, zoneStatus } from '../zones';
import { RUN_TIMING, type RunPlan, type RunRequest } from './model';
import type { Run } from './progress';

/** A run that has stood this long is taken up as a new day's. */
const LAPSES_AFTER = 10 * HOUR;

interface Circumstances extends Pick<
  RunRequest,
  'zones' | 'routes' | 'vehicle'
> {
  now: number;
  position: Point | null;
  /** Oldest first. */
  fullZones: readonly { zoneId: string; until: number }[];
}

export function remainderOf(
  {
    dockets,
    driving,
    chosenStart,
    doorMin,
  }: Pick<Run, 'dockets' | 'driving' | 'chosenStart' | 'doorMin'>,
  { now, position, fullZones, ...given }: Circumstances
): RunRequest {
  const visit = driving?.visit;
  const startsAt = Math.max(now, visit?.leaveAt ?? chosenStart ?? now);
  const full = fullZones.filter(({ until }) => until > now);
  const request = {
    ...given,
    dockets: dockets.filter(
      ({ id }) => !visit?.doors.some(({ docket }) => docket === id)
    ),
    startsAt,
    doorMin,
    from: startsAt === now ? position : null,
    fullUntil: Object.fromEntries(full.map(each => [each.zoneId, each.until])),
  };
  if (!driving || now - driving.movedAt > LAPSES_AFTER) return request;
  const { beganAt, movedAt, lastZoneId } = driving;
  if (visit)
    return {
      ...request,
      beganAt,
      lastZoneId: visit.zoneId,
      from: visit.zoneId,
    };

  // The van was last at a kerb that it left or found full, facing the way that it runs.
  const foundFull = fullZones.filter(
    ({ until }) => until - FULL_FOR >= movedAt
  );
  const kerbId = foundFull.at(-1)?.zoneId ?? lastZoneId;
  const kerb = given.zones.find(({ id }) => id === kerbId);
  const from = kerb && !hasMovedOn(kerb, position) ? kerb.id : position;
  return { ...request, beganAt, lastZoneId, from };
}

/** Whether a plan made a moment ago still sends the van somewhere that it may stop. */
export function isNextStopSound(plan: RunPlan, request: RunRequest): boolean {
  const next = plan.stops.at(0);
  if (!next) return true;
  const zone = request.zones.find(({ id }) => id === next.zoneId);
  const delay = request.startsAt - plan.startsAt;
  const arriveAt = next.arriveAt + delay;
  if (!zone || request.fullUntil?.[zone.id]) return false;
  const { leaveBy, changesAt } = zoneStatus(zone, request.vehicle, arriveAt);
  const leaveAt = next.leaveAt + delay;
  return (
    leaveAt <= (leaveBy ?? 0) &&
    leaveAt + RUN_TIMING.spareMin * MINUTE <= (changesAt ?? Infinity)
  );
}
