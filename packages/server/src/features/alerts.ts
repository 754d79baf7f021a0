import { AlertIndex } from '../services/alerts/alertIndex';
import type { Providers } from '../services/providers/providers';
import type { Feature, ServerContext } from './feature';
import type { TimetableFeature } from './timetable';
export interface AlertsFeature extends Feature {
  /** Never throws; empty when there is no feed. */
  activeAlerts(): Promise<AlertIndex>;
}
export async function openAlerts(
  _context: ServerContext,
  _uses: { providers: Providers; timetable: TimetableFeature }
): Promise<AlertsFeature> {
  return { endpoints: [], activeAlerts: async () => new AlertIndex([]) };
}
