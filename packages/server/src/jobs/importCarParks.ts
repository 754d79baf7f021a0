import type { JobContext } from './job';
export async function importCarParks(
  _file: string,
  _job: JobContext
): Promise<void> {
  throw new Error('Not built yet');
}
