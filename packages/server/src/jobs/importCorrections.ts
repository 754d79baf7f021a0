import type { JobContext } from './job';
export async function importCorrections(
  _file: string,
  _job: JobContext
): Promise<void> {
  throw new Error('Not built yet');
}
