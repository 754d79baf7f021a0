// What a zone's row and detail tell the driver.
import {
  describeStatus,
  describeStop,
  type StatusWording,
  type ZoneMatch,
} from '@sydney-transit/shared';
import { useStored } from '../../../stores/stored';
import { lookOf, type ZoneLook } from './zoneLook';

export function useZoneAnswer(
  { zone, status }: Pick<ZoneMatch, 'zone' | 'status'>,
  at: number,
  now: number
): StatusWording & { look: ZoneLook } {
  const stop = useStored('stopTimer');
  const look = lookOf(status);
  // A status is for a stay that starts now; one under way ends sooner.
  const isUnderWay =
    stop?.zoneId === zone.id &&
    at === now &&
    status.leaveBy !== null &&
    stop.endsAt <= status.leaveBy;
  return isUnderWay
    ? { ...describeStop(stop, now), look: now < stop.endsAt ? look : 'closing' }
    : { ...describeStatus(status, at, now), look };
}
