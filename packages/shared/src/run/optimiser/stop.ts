// One stop: its jobs in walking order, and when it can legally be made.
import type { Problem } from './problem';

const MINUTE = 60;

export interface Stop {
  zone: number;
  jobs: readonly number[];
  /** Its length if no door has to be waited for. */
  length: number;
  /** Doors that open late keep the van here until then. */
  heldUntil: number;
  /** Parking after this makes a job late. */
  onTimeUntil: number;
}

/** Follows the driver from door to door; returns when the van can leave. */
export function walkDoors(
  { jobs: all, stopping }: Problem,
  { zone, jobs }: Pick<Stop, 'zone' | 'jobs'>,
  parksAt: number,
  atEachDoor: (job: number, reachedAt: number) => void
): number {
  let clock = parksAt + stopping;
  let door = -1;
  let walkBack = 0;
  for (let index = 0; index < jobs.length; index++) {
    const job = all[jobs[index]];
    if (job.door !== door) {
      clock += walkBack + job.walks[zone];
      door = job.door;
      walkBack = job.walks[zone];
    }
    if (clock < job.earliest) clock = job.earliest;
    atEachDoor(jobs[index], clock);
    clock += job.atDoor;
  }
  return clock + walkBack;
}

/** Null if it is longer than the zone allows, or a door is out of reach. */
export function stopAt(
  { jobs: all, kerbs, stopping }: Problem,
  zone: number,
  jobs: readonly number[]
): Stop | null {
  let length = stopping;
  let door = -1;
  let walkBack = 0;
  // The latest parking time that a closed door would turn into waiting.
  let idleUntil = -Infinity;
  let onTimeUntil = Infinity;
  for (let index = 0; index < jobs.length; index++) {
    const job = all[jobs[index]];
    if (job.door !== door) {
      length += walkBack + job.walks[zone];
      door = job.door;
      walkBack = job.walks[zone];
    }
    if (job.earliest - length > idleUntil) idleUntil = job.earliest - length;
    const lastChance = job.latest - length;
    if (lastChance < idleUntil) onTimeUntil = -Infinity;
    else if (lastChance < onTimeUntil) onTimeUntil = lastChance;
    length += job.atDoor;
  }
  length += walkBack;
  if (length > kerbs[zone].stayLimit) return null;
  return { zone, jobs, length, heldUntil: idleUntil + length, onTimeUntil };
}

/** When to park, for a van that could be there at `readyAt`; Infinity if never. */
export function parkingTime(
  { kerbs }: Problem,
  stop: Stop,
  readyAt: number
): number {
  const { stayLimit, spans } = kerbs[stop.zone];
  const { length, heldUntil } = stop;
  let wanted = readyAt;
  // Waiting at the kerb uses up the stay, so only a deadline is worth it.
  if (heldUntil > readyAt + length)
    wanted = Math.max(readyAt, Math.min(heldUntil - length, stop.onTimeUntil));
  for (let index = 0; index < spans.length; index++) {
    const { from, to } = spans[index];
    let parksAt = wanted > from ? wanted : from;
    let leavesAt = parksAt + length > heldUntil ? parksAt + length : heldUntil;
    // A stay limit counts from the start of the minute of arrival.
    if (leavesAt > parksAt - (parksAt % MINUTE) + stayLimit) {
      parksAt = Math.ceil((leavesAt - stayLimit) / MINUTE) * MINUTE;
      leavesAt = Math.max(parksAt + length, heldUntil);
    }
    if (leavesAt <= to) return parksAt;
  }
  return Infinity;
}

export function latenessOf(
  problem: Problem,
  stop: Stop,
  parksAt: number
): number {
  let lateness = 0;
  walkDoors(problem, stop, parksAt, (job, reachedAt) => {
    lateness += Math.max(0, reachedAt - problem.jobs[job].latest);
  });
  return lateness;
}
