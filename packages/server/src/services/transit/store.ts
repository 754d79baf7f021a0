// Holds the timetable in use, and swaps in a new one when its files change.
import { once } from 'node:events';
import { Timetable } from '@sydney-transit/transit';
import type { Logger } from 'pino';
import { messageOf } from '../errors';
import { releaseSharedMemorySoon } from '../releaseSharedMemory';
import { startWorker } from '../startWorker';
import { loadNetworks, type Loaded } from './load';
import { listNetworkFiles, type NetworkFile } from './networkFiles';
import { StopFinder } from '../search/stopFinder';

/** Less than this loads sooner than a thread starts. */
const MAX_INLINE_BYTES = 1024 * 1024;

export interface LoadedTimetable {
  timetable: Timetable;
  stops: StopFinder;
}

async function load(files: NetworkFile[]): Promise<Loaded> {
  const bytes = files.reduce((sum, file) => sum + file.size, 0);
  if (bytes <= MAX_INLINE_BYTES) return loadNetworks(files);
  const worker = startWorker('loadTimetable', {
    workerData: files,
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  const [loaded] = (await once(worker, 'message')) as [Loaded];
  return loaded;
}

export class TimetableStore {
  edition: LoadedTimetable | null = null;
  /** Why any stored network is not in use. */
  problems: string[] = [];
  private stamps = '';
  private queue = Promise.resolve();
  private readonly listeners = new Set<(timetable: Timetable) => unknown>();

  constructor(
    private readonly dataDir: string,
    private readonly log: Logger
  ) {}

  onSwap(listener: (timetable: Timetable) => unknown): void {
    this.listeners.add(listener);
  }

  /** Resolves once the files as they are now have been tried. Never rejects. */
  refresh(): Promise<void> {
    return (this.queue = this.queue
      .then(() => this.swapIfChanged())
      .catch(error => this.complain(error)));
  }

  settled(): Promise<void> {
    return this.queue;
  }

  private async swapIfChanged(): Promise<void> {
    const files = listNetworkFiles(this.dataDir);
    const stamps = files.map(file => file.stamp).join('\n');
    if (stamps === this.stamps) return;
    this.stamps = stamps;
    const { contents, problems } = await load(files);
    this.problems = problems;
    for (const problem of problems) this.log.error(problem);
    if (!contents) return;
    if (this.edition) releaseSharedMemorySoon();
    const timetable = new Timetable(contents.timetable);
    const stops = new StopFinder(timetable, contents.stops);
    this.edition = { timetable, stops };
    // All are told in this turn, so that no request sees a mix of editions.
    await Promise.all(
      [...this.listeners].map(listener =>
        new Promise(resolve => resolve(listener(timetable))).catch(error =>
          this.complain(error)
        )
      )
    );
  }

  private complain(error: unknown): void {
    this.log.error(`Changing timetables failed: ${messageOf(error)}`);
  }
}
