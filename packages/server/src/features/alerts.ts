import type { Feature, ServerContext } from './feature';
import type { TimetableFeature } from './timetable';
import type { Providers } from '../services/providers/providers';
export type AlertsFeature = Feature;
export async function openAlerts(
  _context: ServerContext,
  _uses: { providers: Providers; timetable: TimetableFeature }
): Promise<AlertsFeature> {
  return { endpoints: [] };
}
