import type { Feature, ServerContext } from '../../features/feature';
export interface Providers extends Feature {
  expireCopies(): void;
}
export async function openProviders(
  _context: ServerContext
): Promise<Providers> {
  return { endpoints: [], expireCopies() {} };
}
