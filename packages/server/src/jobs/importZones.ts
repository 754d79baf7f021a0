// `import zones`: replaces the zones with another edition, keeping each kerb's
// id and corrections.
import { isDeepStrictEqual } from 'node:util';
import { sightingDate, toIso } from '@sydney-transit/shared';
import { removedIds } from '../services/zones/applyCorrections';
import { describeChanges } from '../services/zones/changes';
import type { Kerb } from '../services/zones/formats';
import { matchKerbs } from '../services/zones/matchKerbs';
import { BUNDLED_EDITION, ZoneStore } from '../services/zones/zoneStore';
import { readZonesFile } from '../services/zones/zonesFile';
import type { JobContext } from './job';

/** The file's name does not matter, so it may be a download. `vet` may throw to refuse it. */
export async function importZones(
  file: string,
  job: JobContext,
  vet?: (stored: Kerb[], offered: Kerb[]) => void
): Promise<void> {
  const today = sightingDate(job.clock.now());
  const incoming = await readZonesFile(file, today, line => job.report(line));
  const store = new ZoneStore(job.dataDir);
  const { edition, corrections, added, zones } = store.readWhatIsSound();
  vet?.(edition.kerbs, incoming);
  const known = [...edition.kerbs, ...edition.retired];
  const kerbs = matchKerbs(
    incoming,
    [...new Set([...BUNDLED_EDITION.kerbs, ...known, ...added])],
    removedIds(corrections)
  );
  const isDamaged = store.editionFile.problems().length > 0;
  // Writing an unchanged edition would make every phone download it again.
  if (isDamaged || !isDeepStrictEqual(kerbs, edition.kerbs)) {
    const ids = new Set(kerbs.map(({ id }) => id));
    await store.editionFile.write({
      updatedAt: toIso(job.clock.now()),
      kerbs,
      retired: known.filter(({ id }) => !ids.has(id)),
    });
  }
  for (const line of describeChanges(zones, store.readWhatIsSound().zones))
    job.report(line);
}
