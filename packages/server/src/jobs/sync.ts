import type { ServerContext } from '../features/feature';
import type { Providers } from '../services/providers/providers';
import type { JobContext } from './job';
export async function syncOnce(
  _context: ServerContext,
  _job: JobContext
): Promise<void> {
  throw new Error('Not built yet');
}
export function syncDaily(
  _context: ServerContext,
  _providers: Providers
): () => Promise<void> {
  return async () => {};
}
