// Runs a script of `workers/` on a pool of threads.
import { Piscina } from 'piscina';
import { workerFile } from '../config/paths';

export type Threads<Task, Result> = Piscina<Task, Result>;

export function openThreads<Task, Result>(
  name: string,
  options: ConstructorParameters<typeof Piscina>[0]
): Threads<Task, Result> {
  const threads = new Piscina<Task, Result>({
    filename: workerFile(name),
    minThreads: 1,
    maxThreads: 1,
    idleTimeout: Infinity,
    recordTiming: false,
    // The thread that answers calls goes first when cores are short.
    niceIncrement: 2,
    ...options,
  });
  // A crash rejects the task that was running, and the thread is replaced.
  return threads.on('error', () => {});
}

interface Errand {
  signal?: AbortSignal;
  /** Is given what the script posts to its parent port. */
  report?: (line: string) => void;
}

/**
 * On a thread of its own, which takes the task's garbage away with it, and gets
 * only the time that calls and plans leave.
 */
export function runOnce<Result>(
  name: string,
  task: unknown,
  { signal, report }: Errand = {}
): Promise<Result> {
  const threads = openThreads<unknown, Result>(name, {
    niceIncrement: 15,
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  if (report) threads.on('message', report);
  return threads.run(task, { signal }).finally(() => threads.destroy());
}
