// `import rest-areas`: replaces the rest areas with those in a file.
import { formatCount, toIso } from '@sydney-transit/shared';
import { StoredJson } from '../services/files/storedJson';
import { readRestAreas } from '../services/drive/restAreaFile';
import { REST_AREAS } from '../services/drive/restAreaStore';
import type { JobContext } from './job';

export async function importRestAreas(
  file: string,
  job: JobContext
): Promise<void> {
  const areas = await readRestAreas(file, line => job.report(line));
  const importedAt = toIso(job.clock.now());
  await new StoredJson(job.dataDir, REST_AREAS).write({ importedAt, areas });
  job.report(`Imported ${formatCount(areas.length, 'rest area')}.`);
}
