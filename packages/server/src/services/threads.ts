// Runs a script of `workers/` on a pool of threads.
import { Piscina } from 'piscina';
import { workerFile } from '../config/paths';

export type Threads<Task, Result> = Piscina<Task, Result> & {
  /** How many have loaded their script. */
  startedCount(): number;
};

/** When cores are short, the thread that answers calls goes first. */
const NICENESS = { usual: 5, low: 13 };

export function openThreads<Task, Result>(
  name: string,
  options: ConstructorParameters<typeof Piscina>[0]
): Threads<Task, Result> {
  const started = new Set<number>();
  const threads = new Piscina<Task, Result>({
    filename: workerFile(name),
    minThreads: 1,
    maxThreads: 1,
    idleTimeout: Infinity,
    recordTiming: false,
    niceIncrement: NICENESS.usual,
    // Piscina would sooner give a waiting task to a thread that is still starting.
    loadBalancer(_, workers) {
      const idle = workers.filter(({ currentUsage }) => currentUsage === 0);
      return idle.find(({ id }) => started.has(id)) ?? idle.at(0) ?? null;
    },
    ...options,
  });
  // A crash rejects the task that was running, and the thread is replaced.
  threads.on('error', () => {});
  threads.on('workerCreate', ({ id }: { id: number }) => started.add(id));
  return Object.assign(threads, {
    startedCount: () =>
      threads.threads.filter(({ threadId }) => started.has(threadId)).length,
  });
}

interface Errand {
  priority?: keyof typeof NICENESS;
  signal?: AbortSignal;
  /** Is given what the script posts to its parent port. */
  report?: (line: string) => void;
}

/** On a thread of its own, which takes the task's garbage away with it. */
export function runOnce<Result>(
  name: string,
  task: unknown,
  { priority = 'usual', signal, report }: Errand = {}
): Promise<Result> {
  const threads = openThreads<unknown, Result>(name, {
    niceIncrement: NICENESS[priority],
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  if (report) threads.on('message', report);
  return threads.run(task, { signal }).finally(() => threads.destroy());
}
