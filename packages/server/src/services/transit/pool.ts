// Plans on the machine's cores, which callers share fairly.
import { availableParallelism } from 'node:os';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import type {
  LiveFeedData,
  Plan,
  PlanRequest,
  Timetable,
  TimetableData,
} from '@sydney-transit/transit';
import type { Clock } from '../../config/clock';
import { ServiceError } from '../errors';
import { FairQueue } from '../fairQueue';
import type { Service } from '../service';
import { openThreads, type Threads } from '../threads';
import type { Timetables } from './timetables';

const MAX_THREADS = availableParallelism();
export const MAX_WAITING_PLANS = Math.max(32, 16 * MAX_THREADS);

/** A plan needs little heap, and with a low ceiling garbage goes sooner. */
const RESOURCE_LIMITS = {
  maxYoungGenerationSizeMb: 3,
  maxOldGenerationSizeMb: 512,
};

/** Time for the calls that hold a replaced timetable to end. */
const RETIRE_AFTER_MS = 10 * SECOND;

/** A thread that was started for a rush gives its memory back after this long. */
const SPARE_FOR_MS = 5 * MINUTE;

export interface PlanOrder {
  request: PlanRequest;
  feeds: readonly LiveFeedData[];
}

/** What `workers/planner.ts` is started with. */
export interface PlannerSetup {
  timetable: TimetableData;
  now: number;
}

export interface PlannerPool {
  timetable: Timetable;
  plan(order: PlanOrder): Promise<Plan>;
}

export interface Planners extends Service {
  /** For the timetable in use, charged to that caller's share. */
  poolFor: (caller: string) => PlannerPool;
}

function plannerBusy(): ServiceError {
  const message = 'The trip planner is busy. Try again in a moment.';
  return new ServiceError('planner_busy', message, 1);
}

export function openPlanners(timetables: Timetables, clock: Clock): Planners {
  const pools = new Map<Timetable, Threads<PlanOrder | null, Plan>>();
  const queue = new FairQueue({
    // One plan beyond the started threads starts another, and takes the first free.
    slots() {
      const timetable = timetables.current();
      const started = timetable && pools.get(timetable)?.startedCount();
      return Math.min(MAX_THREADS, 1 + (started ?? 0));
    },
    maxWaiting: MAX_WAITING_PLANS,
    refusal: plannerBusy,
  });

  function threadsFor(timetable: Timetable): Threads<PlanOrder | null, Plan> {
    const setup: PlannerSetup = { timetable: timetable.data, now: clock.now() };
    const threads =
      pools.get(timetable) ??
      openThreads('planner', {
        workerData: setup,
        maxThreads: MAX_THREADS,
        idleTimeout: SPARE_FOR_MS,
        resourceLimits: RESOURCE_LIMITS,
      });
    pools.set(timetable, threads);
    return threads;
  }

  function retire(timetable: Timetable): void {
    void pools.get(timetable)?.close();
    pools.delete(timetable);
  }

  timetables.beforeSwap(next => threadsFor(next).run(null, { name: 'ready' }));
  timetables.afterSwap(old => setTimeout(retire, RETIRE_AFTER_MS, old).unref());

  return {
    poolFor(caller) {
      const timetable = timetables.required();
      const threads = threadsFor(timetable);
      return {
        timetable,
        plan: order => queue.run(caller, () => threads.run(order)),
      };
    },
    async close() {
      await Promise.all([...pools.values()].map(pool => pool.destroy()));
      pools.clear();
    },
  };
}
