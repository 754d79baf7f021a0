// Keeps the decoding of feeds off the thread that answers calls.
import type {
  FeedKind,
  FeedSnapshots,
  RawFeed,
  Timetable,
} from '@sydney-transit/transit';
import { openThreads, type Threads } from '../threads';

export class RealtimeWorkers {
  private readonly pools = new Map<Timetable, Threads<RawFeed, unknown>>();

  /** Rejects on garbage. */
  apply<Kind extends FeedKind>(
    timetable: Timetable,
    feed: RawFeed<Kind>
  ): Promise<FeedSnapshots[Kind]> {
    const threads =
      this.pools.get(timetable) ??
      openThreads('realtime', {
        workerData: timetable.data,
        // So that a small feed need not wait behind the buses'.
        maxThreads: 2,
        // Each entity is garbage at once, so a larger nursery only costs memory.
        resourceLimits: { maxYoungGenerationSizeMb: 8 },
      });
    this.pools.set(timetable, threads);
    return threads.run(feed) as Promise<FeedSnapshots[Kind]>;
  }

  /** Ends a timetable's threads once they are idle, or with none named, all. */
  release(timetable?: Timetable): void {
    for (const [held, threads] of this.pools) {
      if (timetable && held !== timetable) continue;
      this.pools.delete(held);
      void threads.close();
    }
  }
}
