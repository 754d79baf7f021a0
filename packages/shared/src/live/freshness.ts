// How often live screens refresh, and when a position is too old to trust.
import type { VehiclePosition } from '../model/transit';
import { SECOND } from '../time/sydney';

export const BOARD_REFRESH_MS = 30 * SECOND;
export const VEHICLE_REFRESH_MS = 15 * SECOND;

export const STALE_POSITION_MS = 120 * SECOND;

/** `now` is the server's clock, which the timestamp also follows. */
export function isPositionStale(
  { timestamp }: Pick<VehiclePosition, 'timestamp'>,
  now: number
): boolean {
  return now - Date.parse(timestamp) > STALE_POSITION_MS;
}
