// `import car-parks`: replaces the off-street garages with those in a file.
import { formatCount } from '@sydney-transit/shared';
import { StoredJson } from '../services/files/storedJson';
import { GARAGES, readGarages } from '../services/drive/garages';
import type { JobContext } from './job';

export async function importCarParks(
  file: string,
  job: JobContext
): Promise<void> {
  const garages = await readGarages(file, line => job.report(line));
  await new StoredJson(job.dataDir, GARAGES).write(garages);
  job.report(`Imported ${formatCount(garages.length, 'car park')}.`);
}
