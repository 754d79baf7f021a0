import type { Feature, ServerContext } from './feature';

export type TimetableFeature = Feature;
export async function openTimetable(
  _context: ServerContext
): Promise<TimetableFeature> {
  return { endpoints: [] };
}
export function hasTimetable(_dataDir: string): boolean {
  return false;
}
