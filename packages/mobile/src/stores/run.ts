// The driver's delivery run, and its latest plan.
import type { LatLon, Run, RunPlan, RunRequest } from '@sydney-transit/shared';
import { createInstallStore } from './perInstall';
import { setStored, updateStored } from './stored';

/** A plan with what was asked. It is made again from the stored order after a restart. */
export interface Planned {
  request: RunRequest;
  plan: RunPlan;
  /** The drive to each stop; empty where the run starts at its first. */
  drives: LatLon[][];
}

export const usePlanned = createInstallStore<{ planned: Planned | null }>({
  planned: null,
});

export function changeRun(change: (run: Run) => Run): void {
  updateStored('run', run => run && change(run));
}

export function setRunFields(fields: Partial<Run>): void {
  changeRun(run => ({ ...run, ...fields }));
}

export function replaceRun(run: Run | null): void {
  usePlanned.setState({ planned: null });
  setStored('run', run);
  setStored('isRunShown', run !== null);
}
