import type { Feature, ServerContext } from './feature';
import type { Providers } from '../services/providers/providers';
export type DriveFeature = Feature;
export async function openDrive(
  _context: ServerContext,
  _uses: { providers: Providers }
): Promise<DriveFeature> {
  return { endpoints: [] };
}
