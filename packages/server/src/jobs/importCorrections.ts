// `import corrections`: adds an operator's corrections to those in force.
import { isDeepStrictEqual } from 'node:util';
import { toIso } from '@sydney-transit/shared';
import { outdatedRows } from '../services/zones/applyCorrections';
import { describeChanges } from '../services/zones/changes';
import { readCorrectionsFile } from '../services/zones/correctionsFile';
import type { Correction } from '../services/zones/formats';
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
  const { edition, zones } = store.read();
  const ids = new Set(
    [...edition.kerbs, ...edition.retired].map(({ id }) => id)
  );
  const rows = await readCorrectionsFile(file, ids, line => job.report(line));
  store.correctionsFile.update(() => {
    const earlier = store.correctionsFile.read()?.corrections ?? [];
    const corrections = withoutRepeats([...earlier, ...rows]);
    return isDeepStrictEqual(corrections, earlier)
      ? null
      : { updatedAt: toIso(job.clock.now()), corrections };
  });
  const after = store.read();
  for (const { row, later } of outdatedRows(rows, after.corrections))
    job.report(
      `${row.zoneId}: "${row.effect}" of ${row.date} gives way to "${later.effect}" of ${later.date}.`
    );
  for (const line of describeChanges(zones, after.zones)) job.report(line);
}
