import type { Feature, ServerContext } from './feature';

export type ZonesFeature = Feature;
export async function openZones(
  _context: ServerContext
): Promise<ZonesFeature> {
  return { endpoints: [] };
}
