import type { Feature, ServerContext } from './feature';
import type { TimetableFeature } from './timetable';
import type { ZonesFeature } from './zones';
export type PlacesFeature = Feature;
export async function openPlaces(
  _context: ServerContext,
  _uses: { zones: ZonesFeature; timetable: TimetableFeature }
): Promise<PlacesFeature> {
  return { endpoints: [] };
}
