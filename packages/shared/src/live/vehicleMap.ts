// How much of the live map one request covers.
import type { Bounds } from '../model/places';

/** Newcastle to Wollongong fits. A wider box would call on every feed. */
export const MAX_VEHICLE_BOX_DEGREES = 3;

export function fitsVehicleBox({ south, west, north, east }: Bounds): boolean {
  return Math.max(north - south, east - west) <= MAX_VEHICLE_BOX_DEGREES;
}
