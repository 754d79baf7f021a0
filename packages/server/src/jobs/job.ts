// What an import or a sync is given to work with.
import type { Clock } from '../config/clock';
import type { Progress } from '../services/files/progress';

export interface JobContext {
  /** Exists by the time a job runs. */
  dataDir: string;
  clock: Clock;
  /** Tells the operator one line of what was done or skipped. */
  report(line: string): void;
  startProgress(label: string): Progress;
}

const unseenProgress: Progress = { update() {}, finish() {} };

/** For a job that nobody watches on a terminal. */
export function backgroundJob(
  { dataDir, clock }: Pick<JobContext, 'dataDir' | 'clock'>,
  report: (line: string) => void = () => {}
): JobContext {
  return { dataDir, clock, report, startProgress: () => unseenProgress };
}
