import type { JobContext } from './job';
export async function importGtfs(
  _file: string,
  _network: string,
  _job: JobContext
): Promise<void> {
  throw new Error('Not built yet');
}
