// What a zone's row and detail tell the driver.
import {
  formatClockFrom,
  stopStanding,
  zoneAnswer,
  type StopStanding,
  type ZoneAnswer,
  type ZoneMatch,
} from '@sydney-transit/shared';
import { useStored } from '../../../stores/stored';
import { lookOf, type ZoneLook } from './zoneLook';

const STOP_LOOKS: Record<StopStanding['level'], ZoneLook> = {
  clear: 'open',
  doubtful: 'unknown',
  endingSoon: 'closing',
  banned: 'notPermitted',
  over: 'notPermitted',
};

/** A status is for a stay that starts then, so the zone stopped in answers with the timer. */
export function useZoneAnswer(
  { zone, status }: Pick<ZoneMatch, 'zone' | 'status'>,
  at: number,
  now: number
): ZoneAnswer & { look: ZoneLook } {
  const stop = useStored('stopTimer');
  const lead = useStored('warningLeadMin');
  if (stop?.zoneId !== zone.id || at !== now)
    return { ...zoneAnswer(zone, status, at, now), look: lookOf(status) };

  const { headline, level, caution } = stopStanding(stop, now, lead);
  const end = formatClockFrom(stop.endsAt, now);
  const isOver = level === 'over';
  const short = isOver ? headline : `Stopped · leave by ${end}`;
  return {
    headline: short,
    short,
    detail: isOver
      ? `Your stop ended at ${end}`
      : `Here since ${formatClockFrom(stop.startedAt, now)}`,
    kerb: caution,
    look: STOP_LOOKS[level],
  };
}
