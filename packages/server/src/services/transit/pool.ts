// Runs plans for one timetable on a few threads, behind a short queue.
import { availableParallelism } from 'node:os';
import type { Worker } from 'node:worker_threads';
import type {
  LiveFeedData,
  Plan,
  PlanRequest,
  Timetable,
} from '@sydney-transit/transit';
import { ServiceError } from '../errors';
import { startWorker } from '../startWorker';

/** One core is left for the main thread; memory sets the upper limit. */
const THREADS = Math.max(1, Math.min(2, availableParallelism() - 1));
const MAX_WAITING = 32;
/** A plan needs little heap, and with a low ceiling garbage goes sooner. */
const RESOURCE_LIMITS = {
  maxYoungGenerationSizeMb: 3,
  maxOldGenerationSizeMb: 512,
};

export interface PlanOrder {
  request: PlanRequest;
  feeds: readonly LiveFeedData[];
}

interface Task {
  order: PlanOrder;
  resolve(plan: Plan): void;
  reject(error: unknown): void;
}

function plannerBusy(): ServiceError {
  const message = 'The trip planner is busy. Try again in a moment.';
  return new ServiceError('planner_busy', message, 1);
}

export class PlannerPool {
  /** Each thread, with the task that it is on. */
  private readonly threads = new Map<Worker, Task | null>();
  private readonly waiting: Task[] = [];
  private isRetired = false;

  /** One thread starts now, and the others when plans first overlap. */
  constructor(readonly timetable: Timetable) {
    this.startThread();
  }

  plan(order: PlanOrder): Promise<Plan> {
    return new Promise((resolve, reject) => {
      if (this.waiting.length >= MAX_WAITING) throw plannerBusy();
      this.waiting.push({ order, resolve, reject });
      this.dispatch();
    });
  }

  /** Plans under way are finished, but no thread is kept idle. */
  retire(): void {
    this.isRetired = true;
    this.dispatch();
  }

  private dispatch(): void {
    for (const [thread, task] of this.threads) {
      if (!task) this.giveWork(thread);
    }
    while (this.waiting.length > 0 && this.threads.size < THREADS) {
      this.giveWork(this.startThread());
    }
  }

  private giveWork(thread: Worker): void {
    const task = this.waiting.shift() ?? null;
    this.threads.set(thread, task);
    if (task) thread.postMessage(task.order);
    else if (this.isRetired) {
      this.threads.delete(thread);
      void thread.terminate();
    }
  }

  private startThread(): Worker {
    const thread = startWorker('planner', {
      workerData: this.timetable.data,
      resourceLimits: RESOURCE_LIMITS,
    });
    thread.on('message', (plan: Plan) => {
      this.threads.get(thread)?.resolve(plan);
      this.giveWork(thread);
    });
    thread.on('error', error => {
      this.threads.get(thread)?.reject(error);
      this.threads.delete(thread);
      this.dispatch();
    });
    this.threads.set(thread, null);
    return thread;
  }
}
