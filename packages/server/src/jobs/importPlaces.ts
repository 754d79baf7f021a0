// `import places`: adds a file's addresses, suburbs or landmarks to the gazetteer.
// `undo places` takes them out again.
import { InputError } from '../services/errors';
import { readTable } from '../services/files/table';
import {
  restoreGazetteer,
  updateGazetteer,
} from '../services/search/gazetteerFile';
import {
  addPlaceRow,
  PLACE_TABLE,
  type RowOutcome,
} from '../services/search/placeRows';
import type { JobContext } from './job';

/** G-NAF Core, for all of Australia, is under half of this. */
const MAX_MEGABYTES = 8192;

const figure = (count: number): string => count.toLocaleString('en-AU');

export async function importPlaces(
  file: string,
  job: JobContext
): Promise<void> {
  const counts = new Map<RowOutcome, number>();
  const skipped = (): string[] =>
    [...counts]
      .filter(([outcome]) => outcome !== 'added')
      .map(([outcome, count]) => `Rows left out ${outcome}: ${figure(count)}.`);

  const progress = job.startProgress('Reading places');
  const totals = await updateGazetteer(job, async writer => {
    const options = {
      ...PLACE_TABLE,
      maxMegabytes: MAX_MEGABYTES,
      progress,
      report(line: string) {
        progress.finish();
        job.report(line);
      },
    };
    await readTable(file, options, row => {
      const outcome = addPlaceRow(row, writer);
      counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
    });
    if (!counts.has('added'))
      throw new InputError(
        [`${file}: no row names a place in NSW or the ACT.`, ...skipped()].join(
          ' '
        )
      );
  }).finally(() => progress.finish());

  job.report(`Rows read: ${figure(counts.get('added') ?? 0)}.`);
  skipped().forEach(line => job.report(line));
  job.report(
    `Now in the gazetteer: addresses ${figure(totals.addresses)}; streets, suburbs and landmarks ${figure(totals.entries)}.`
  );
}

export async function undoPlaces(job: JobContext): Promise<void> {
  await restoreGazetteer(job.dataDir);
  job.report('The gazetteer is as it was before the last import.');
}
