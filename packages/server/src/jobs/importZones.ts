import type { JobContext } from './job';
export async function importZones(
  _file: string,
  _job: JobContext
): Promise<void> {
  throw new Error('Not built yet');
}
