// Keeps the decoding of large feeds off the thread that answers requests.
import type { Worker } from 'node:worker_threads';
import {
  applyFeed,
  type FeedKind,
  type RawFeed,
  type FeedSnapshots,
  type Timetable,
} from '@sydney-transit/transit';
import { releaseSharedMemorySoon } from '../releaseSharedMemory';
import { startWorker } from '../startWorker';

/** A few milliseconds' work, which should not queue behind the bus feed. */
const SMALL_FEED_BYTES = 128 * 1024;

/** Each entity is garbage at once, so a larger nursery only costs memory. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8 };

interface Thread {
  timetable: Timetable;
  worker: Worker;
  /** In the order asked, which is the order answered. Null is a failure. */
  waiting: ((snapshot: unknown) => void)[];
}

export class LayingThread {
  private thread: Thread | null = null;

  /** Rejects on garbage. */
  async lay<Kind extends FeedKind>(
    timetable: Timetable,
    feed: RawFeed<Kind>
  ): Promise<FeedSnapshots[Kind]> {
    if (feed.bytes.length <= SMALL_FEED_BYTES)
      return applyFeed(timetable, feed);
    if (this.thread?.timetable !== timetable) this.retire();
    const { worker, waiting } = (this.thread ??= this.start(timetable));
    const snapshot = await new Promise(resolve => {
      waiting.push(resolve);
      worker.postMessage(feed);
      releaseSharedMemorySoon();
    });
    if (!snapshot) throw new Error('The feed could not be decoded');
    return snapshot as FeedSnapshots[Kind];
  }

  /** Ends the thread once it is idle, which frees its hold on the timetable. */
  retire(): void {
    if (this.thread?.waiting.length === 0) void this.thread.worker.terminate();
    this.thread = null;
  }

  private start(timetable: Timetable): Thread {
    const worker = startWorker('realtime', {
      workerData: timetable.data,
      resourceLimits: RESOURCE_LIMITS,
    });
    const thread: Thread = { timetable, worker, waiting: [] };
    const abandon = (): void => {
      if (this.thread === thread) this.thread = null;
      for (const settle of thread.waiting.splice(0)) settle(null);
    };
    worker.on('error', abandon).on('exit', abandon);
    worker.on('message', snapshot => {
      thread.waiting.shift()?.(snapshot);
      const isDone = this.thread !== thread && thread.waiting.length === 0;
      if (isDone) void worker.terminate();
    });
    return thread;
  }
}
