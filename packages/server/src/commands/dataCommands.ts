// `import` and `sync`, which fill the data folder.
import { mkdir, readdir, rmdir } from 'node:fs/promises';
import { Presets, SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import type { ServerContext } from '../config/context';
import { importCarParks } from '../jobs/importCarParks';
import { importCorrections } from '../jobs/importCorrections';
import { importGtfs } from '../jobs/importGtfs';
import { importPlaces, undoPlaces } from '../jobs/importPlaces';
import { importRestAreas } from '../jobs/importRestAreas';
import { importZones } from '../jobs/importZones';
import type { JobContext } from '../jobs/job';
import { syncOnce } from '../jobs/sync';
import { removeUnfinishedWrites } from '../services/files/leftovers';
import type { Progress } from '../services/files/progress';
import { contextOf } from './context';

const FILE_IMPORTS = [
  ['zones', "loading zones: TfNSW's zip or Esri JSON, or GeoJSON", importZones],
  [
    'corrections',
    'a CSV of changes to zones, on top of the bundled ones',
    importCorrections,
  ],
  [
    'places',
    'G-NAF Core or a CSV of places, added to the gazetteer',
    importPlaces,
  ],
  ['rest-areas', "TfNSW's rest areas CSV", importRestAreas],
  ['car-parks', "TfNSW's off-street parking CSV", importCarParks],
] as const;

function startProgress(label: string): Progress {
  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {label}',
      clearOnComplete: true,
      linewrap: true,
      noTTYOutput: true,
      notTTYSchedule: 10_000,
    },
    Presets.shades_classic
  );
  return {
    update(done, total) {
      if (!bar.isActive) bar.start(total, done, { label });
      bar.setTotal(total);
      bar.update(done);
    },
    finish: () => bar.stop(),
  };
}

async function runJob(
  command: Command,
  run: (job: JobContext, context: ServerContext) => Promise<unknown>
): Promise<void> {
  const context = contextOf(command);
  const { dataDir, clock } = context;
  const isNewFolder = await mkdir(dataDir, { recursive: true });
  await removeUnfinishedWrites(dataDir);
  try {
    await run({ dataDir, clock, report: console.log, startProgress }, context);
  } catch (error) {
    if (isNewFolder && (await readdir(dataDir)).length === 0)
      await rmdir(dataDir);
    throw error;
  }
}

export function addDataCommands(program: Command): void {
  const imports = program
    .command('import')
    .description('read a file into the data folder');
  imports
    .command('gtfs <file>')
    .description('a GTFS timetable, as a zip or a folder')
    .requiredOption(
      '--network <name>',
      "TfNSW's path for it (metro, sydneytrains, buses/GSBC001…), or any other word for one with no realtime"
    )
    .action((file: string, options: { network: string }, command: Command) =>
      runJob(command, job => importGtfs(file, options.network, job))
    );
  for (const [kind, description, run] of FILE_IMPORTS) {
    imports
      .command(`${kind} <file>`)
      .description(description)
      .action((file: string, _options: object, command: Command) =>
        runJob(command, job => run(file, job))
      );
  }
  program
    .command('undo')
    .description('take an import back')
    .command('places')
    .description('put the gazetteer back as it was before the last import')
    .action((_options: object, command: Command) =>
      runJob(command, undoPlaces)
    );
  program
    .command('sync')
    .description('download and import what the providers publish')
    .action((_options: object, command: Command) =>
      runJob(command, (job, context) => syncOnce(context, job))
    );
}
