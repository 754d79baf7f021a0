// `import corrections`: adds an operator's corrections to those in force.
import { isDeepStrictEqual } from 'node:util';
import {
  formatSourceDate,
  toIso,
  sightingDate,
  type Correction,
} from '@sydney-transit/shared';
import { outdatedRows } from '../services/zones/applyCorrections';
import { describeChanges } from '../services/zones/changes';
import { readCorrectionsFile } from '../services/zones/correctionsFile';
import type { Kerb } from '../services/zones/formats';
import { BUNDLED_CORRECTIONS, ZoneStore } from '../services/zones/zoneStore';
import type { JobContext } from './job';

const keyOf = ({ zoneId, effect, date, source, sign }: Correction): string =>
  JSON.stringify([zoneId, effect, date, source, sign]);

/** A repeated row counts once, at its latest place; a bundled one is in force. */
function withoutRepeats(rows: Correction[]): Correction[] {
  const unique = new Map<string, Correction>();
  for (const row of rows) {
    unique.delete(keyOf(row));
    unique.set(keyOf(row), row);
  }
  for (const row of BUNDLED_CORRECTIONS) unique.delete(keyOf(row));
  return [...unique.values()];
}

export async function importCorrections(
  file: string,
  job: JobContext
): Promise<void> {
  const store = new ZoneStore(job.dataDir);
  const { edition, added, zones } = store.read();
  const kerbs = [...edition.kerbs, ...added];
  const served = new Set(zones.map(({ id }) => id));
  const { corrections: rows, added: newKerbs } = await readCorrectionsFile(
    file,
    {
      ids: new Set([...kerbs, ...edition.retired].map(({ id }) => id)),
      kerbs: kerbs.filter(kerb => served.has(kerb.id) || added.includes(kerb)),
      today: sightingDate(job.clock.now()),
    },
    line => job.report(line)
  );
  store.correctionsFile.update(() => {
    const earlier = store.correctionsFile.read() ?? {
      corrections: [],
      added: [],
    };
    const corrections = withoutRepeats([...earlier.corrections, ...rows]);
    if (isDeepStrictEqual(corrections, earlier.corrections)) return null;
    const isNew = ({ id }: Kerb): boolean =>
      !earlier.added.some(kerb => kerb.id === id);
    return {
      updatedAt: toIso(job.clock.now()),
      corrections,
      added: [...earlier.added, ...newKerbs.filter(isNew)],
    };
  });
  const after = store.read();
  for (const { row, later } of outdatedRows(rows, after.corrections))
    job.report(
      `${row.zoneId}: "${row.effect}" of ${formatSourceDate(row.date)} gives way to "${later.effect}" of ${formatSourceDate(later.date)}.`
    );
  for (const line of describeChanges(zones, after.zones)) job.report(line);
}
