// One trip as it stands now: its stops to come, its shape and its vehicle.
import type { TripProgress } from '@sydney-transit/shared';
import { nextPosition, remainingStops } from '../realtime/progress';
import { locatedRun, type TransitSnapshot } from '../realtime/snapshot';
import { vehicleOn } from '../realtime/vehicles';
import {
  headsignOfRun,
  lineOfRun,
  publicTripId,
  referencedRun,
  type TripReference,
} from '../timetable/runs';
import { shapeBetween } from '../timetable/shapes';

/** Null when neither the timetable nor a feed has the trip. */
export function tripProgress(
  snapshot: TransitSnapshot,
  reference: TripReference
): TripProgress | null {
  const { timetable, live, now } = snapshot;
  const current = referencedRun(timetable, live, reference);
  if (!current) return null;
  const run = locatedRun(snapshot, current);
  const last = run.calls.length - 1;
  return {
    tripId: publicTripId(timetable, run),
    ...lineOfRun(timetable, run),
    headsign: headsignOfRun(
      timetable,
      run,
      nextPosition(timetable, run, now) ?? last
    ),
    cancelled: run.cancelled,
    remainingStops: remainingStops(timetable, run, now),
    encodedShape: shapeBetween(timetable, run, 0, last),
    vehicle: vehicleOn(snapshot, run),
  };
}
