// Holds the timetable in use, and swaps in a new one when its files change.
import { SECOND } from '@sydney-transit/shared';
import { Timetable } from '@sydney-transit/transit';
import { elapsedSince } from '../../config/clock';
import type { ServerContext } from '../../config/context';
import { messageOf } from '../errors';
import { StopFinder } from '../search/stopFinder';
import type { StopIndexData } from '../search/stopIndex';
import { runOnce } from '../threads';
import type { Loaded } from './load';
import { listNetworkFiles, type NetworkFile } from './networkFiles';
import { isSyncUnderWay } from '../files/syncLock';

const RETRY_AFTER_MS = 10 * SECOND;

export interface LoadedTimetable {
  timetable: Timetable;
  stops: StopFinder;
}

export type SwapListener = (timetable: Timetable) => unknown;

async function load(files: NetworkFile[]): Promise<Loaded> {
  if (files.length === 0) return { data: null, problems: [] };
  return runOnce('loadTimetable', files);
}

export class TimetableStore {
  loaded: LoadedTimetable | null = null;
  /** Why any stored network is not in use. */
  problems: string[] = [];
  /** Given the next timetable, which waits for them before it comes into use. */
  readonly preparers: SwapListener[] = [];
  /** Given the timetable that has just gone out of use. */
  readonly releasers: SwapListener[] = [];
  private stamps = '';
  private crashedAt = -Infinity;
  private queue = Promise.resolve();

  constructor(private readonly context: ServerContext) {}

  /** Resolves once the files as they are now have been tried. Never rejects. */
  refresh(): Promise<void> {
    return (this.queue = this.queue
      .then(() => this.swapIfChanged())
      .catch((error: unknown) => this.noteCrash(error)));
  }

  settled(): Promise<void> {
    return this.queue;
  }

  private async swapIfChanged(): Promise<void> {
    const { dataDir, clock, log } = this.context;
    if (elapsedSince(this.crashedAt, clock) < RETRY_AFTER_MS) return;
    const files = listNetworkFiles(dataDir);
    const stamps = files.map(file => file.stamp).join('\n');
    if (stamps === this.stamps) return;
    // A sync replaces dozens of files, which are taken up together at its end.
    if (this.loaded && isSyncUnderWay(dataDir)) return;

    const { data, problems } = await load(files);
    this.stamps = stamps;
    this.problems = problems;
    for (const problem of problems) log.error(problem);
    // What is in memory outlasts damaged files, but not deleted ones.
    if (!data && files.length > 0) return;
    const old = this.loaded;
    this.loaded = data && (await this.prepare(new Timetable(data)));
    if (old) await this.tell(this.releasers, old.timetable);
  }

  private async prepare(timetable: Timetable): Promise<LoadedTimetable> {
    const preparing = this.tell(this.preparers, timetable);
    try {
      const index = await runOnce<StopIndexData>('indexStops', timetable.data);
      const stops = new StopFinder(timetable, index);
      await preparing;
      return { timetable, stops };
    } catch (error) {
      await preparing;
      await this.tell(this.releasers, timetable);
      throw error;
    }
  }

  private async tell(
    listeners: SwapListener[],
    timetable: Timetable
  ): Promise<void> {
    await Promise.all(
      listeners.map(listener =>
        Promise.resolve(timetable)
          .then(listener)
          .catch((error: unknown) =>
            this.context.log.error(`Changing timetables: ${messageOf(error)}`)
          )
      )
    );
  }

  private noteCrash(error: unknown): void {
    const problem = `Loading the timetables failed, and will be tried again: ${messageOf(error)}`;
    if (this.problems[0] !== problem) this.context.log.error(problem);
    this.problems = [problem];
    this.stamps = 'unknown';
    this.crashedAt = this.context.clock.now();
  }
}
