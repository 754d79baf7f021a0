import type { JobContext } from './job';
export async function importPlaces(
  _file: string,
  _job: JobContext
): Promise<void> {
  throw new Error('Not built yet');
}
