import type { Feature, ServerContext } from './feature';
import type { TimetableFeature } from './timetable';
import type { Providers } from '../services/providers/providers';
export type RealtimeFeature = Feature;
export async function openRealtime(
  _context: ServerContext,
  _uses: { providers: Providers; timetable: TimetableFeature }
): Promise<RealtimeFeature> {
  return { endpoints: [] };
}
