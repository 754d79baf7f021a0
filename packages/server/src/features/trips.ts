import type { Feature, ServerContext } from './feature';
import type { TimetableFeature } from './timetable';
import type { RealtimeFeature } from './realtime';
import type { AlertsFeature } from './alerts';
export type TripsFeature = Feature;
export async function openTrips(
  _context: ServerContext,
  _uses: {
    timetable: TimetableFeature;
    realtime: RealtimeFeature;
    alerts: AlertsFeature;
  }
): Promise<TripsFeature> {
  return { endpoints: [] };
}
